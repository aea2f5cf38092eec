package summary

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"duedam/server/internal/database"
)

// openCampaignsQuery leaves out notes and guide texts, which are most of a campaign's size.
const openCampaignsQuery = `
	SELECT record.user_id, to_json(campaign) AS campaign, (
		SELECT json_agg(post.fields) FROM records AS post
		WHERE post.user_id = record.user_id AND post.reference_id = record.id
			AND post.entity = 'platformPost' AND NOT post.is_deleted
	) AS platform_posts
	FROM records AS record, json_to_record(record.fields) AS campaign (
		title text, status text, platforms json, "otherPlatformName" text,
		"visitAt" text, "visitAllDay" boolean, deadline text
	)
	WHERE record.user_id = ANY(?) AND record.entity = 'campaign' AND NOT record.is_deleted AND campaign.status IN ?`

// loadOpenCampaigns returns the campaigns that can have an open event, by user id.
func loadOpenCampaigns(ctx context.Context, db *gorm.DB, userIDs []uuid.UUID) (map[uuid.UUID][]*campaign, error) {
	var rows []struct {
		UserID        uuid.UUID
		Campaign      *campaign      `gorm:"serializer:json"`
		PlatformPosts []platformPost `gorm:"serializer:json"`
	}
	err := db.WithContext(ctx).Raw(openCampaignsQuery, database.NewArray(userIDs), statusesBeforePublished).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load open campaigns: %w", err)
	}

	campaignsByUserID := make(map[uuid.UUID][]*campaign, len(userIDs))
	for _, row := range rows {
		row.Campaign.PlatformPosts = row.PlatformPosts
		campaignsByUserID[row.UserID] = append(campaignsByUserID[row.UserID], row.Campaign)
	}
	return campaignsByUserID, nil
}
