package summary

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"duedam/server/internal/database"
	"duedam/server/internal/fastjson"
)

// openCampaignsQuery returns one row per user, with the open campaigns by id and an array of their platform posts.
// The scalar subqueries force index lookups, whatever the planner assumes of a user's size.
const openCampaignsQuery = `
	SELECT requested.user_id, (
		SELECT coalesce(json_object_agg(id, open_schedule), '{}') FROM records
		WHERE user_id = requested.user_id AND entity = 'campaign' AND open_schedule IS NOT NULL
	) AS campaigns, (
		SELECT coalesce(json_agg(post.fields), '[]') FROM records AS post
		WHERE post.user_id = requested.user_id AND post.entity = 'platformPost' AND (
			SELECT open_schedule IS NOT NULL FROM records WHERE user_id = post.user_id AND entity = 'campaign' AND id = post.reference_id)
	) AS platform_posts
	FROM unnest(?::uuid[]) AS requested (user_id)`

type openCampaignsRow struct {
	UserID        uuid.UUID
	Campaigns     []byte
	PlatformPosts []byte
}

// loadOpenCampaigns returns the campaigns that can have an open event, by user id.
func loadOpenCampaigns(ctx context.Context, db *gorm.DB, userIDs []uuid.UUID) (map[uuid.UUID][]*campaign, error) {
	var rows []openCampaignsRow
	err := db.WithContext(ctx).Raw(openCampaignsQuery, database.NewArray(userIDs)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load open campaigns: %w", err)
	}

	campaignsByUserID := make(map[uuid.UUID][]*campaign, len(rows))
	for _, row := range rows {
		if campaignsByUserID[row.UserID], err = row.decodeCampaigns(); err != nil {
			return nil, fmt.Errorf("decode open campaigns: %w", err)
		}
	}
	return campaignsByUserID, nil
}

func (r openCampaignsRow) decodeCampaigns() ([]*campaign, error) {
	var campaignsByID map[string]*campaign
	var posts []struct {
		platformPost
		CampaignID string
	}
	if err := errors.Join(fastjson.Codec.Unmarshal(r.Campaigns, &campaignsByID), fastjson.Codec.Unmarshal(r.PlatformPosts, &posts)); err != nil {
		return nil, err
	}
	for _, post := range posts {
		parent := campaignsByID[post.CampaignID]
		parent.PlatformPosts = append(parent.PlatformPosts, post.platformPost)
	}
	return slices.Collect(maps.Values(campaignsByID)), nil
}
