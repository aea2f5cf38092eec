package records

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
	"duedam/server/internal/seoul"
)

var errDeleted = apperror.New(http.StatusGone, "deleted", "the record was deleted and its id cannot be used again")

// toBody returns the REST representation: the fields, id and updatedAt.
func (r *record) toBody() Fields {
	body := maps.Clone(r.fields)
	body["id"], body["updatedAt"] = r.id.String(), r.updatedAt.String()
	return body
}

// putRecord upserts a record from its REST representation and returns the merged record.
func (s *Service) putRecord(ctx context.Context, userID uuid.UUID, key recordKey, body Fields) (Fields, error) {
	mutation := api.Mutation{Entity: key.entity, ID: key.id, Operation: api.MutationOperationUpsert, Fields: maps.Clone(body)}
	delete(mutation.Fields, "id")
	delete(mutation.Fields, "updatedAt")
	if updatedAt, isSent := body["updatedAt"].(string); isSent {
		if err := mutation.UpdatedAt.UnmarshalText([]byte(updatedAt)); err != nil {
			return nil, apperror.NewInvalidField("updatedAt", "must be an RFC 3339 instant")
		}
	}

	merged, err := s.writeOne(ctx, userID, mutation)
	if err != nil {
		return nil, err
	}
	if merged.isDeleted {
		return nil, errDeleted
	}
	bodies, err := s.buildBodies(ctx, userID, []*record{merged})
	if err != nil {
		return nil, err
	}
	return bodies[0], nil
}

func (s *Service) deleteRecord(ctx context.Context, userID uuid.UUID, key recordKey) error {
	_, err := s.writeOne(ctx, userID, api.Mutation{Entity: key.entity, ID: key.id, Operation: api.MutationOperationDelete})
	return err
}

// writeOne applies one mutation and returns a rejection as an error. Without a time, the mutation is the newest edit.
func (s *Service) writeOne(ctx context.Context, userID uuid.UUID, mutation api.Mutation) (*record, error) {
	key := recordKey{mutation.Entity, mutation.ID}
	var result outcome
	var merged *record
	err := s.runTransaction(ctx, userID, func(transaction *userTransaction) error {
		return s.write(transaction, []api.Mutation{mutation}, func(set *recordSet) {
			now := s.now()
			if mutation.UpdatedAt.IsZero() {
				// applyMutation clamps this to the earliest time that beats the stored record.
				mutation.UpdatedAt = now.Add(time.Hour)
			}
			result = set.applyMutation(mutation, newTimestamp(now))
			merged = set.records[key]
		})
	})
	if err == nil && result.rejection != nil {
		return nil, result.rejection
	}
	return merged, err
}

func (s *Service) getRecord(ctx context.Context, userID uuid.UUID, key recordKey) (Fields, error) {
	found, err := findRecords(selectLive(s.db.WithContext(ctx), userID, key.entity).Where("id = ?", key.id))
	if err != nil {
		return nil, err
	}
	if len(found) == 0 {
		return nil, apperror.ErrNotFound
	}
	bodies, err := s.buildBodies(ctx, userID, found)
	if err != nil {
		return nil, err
	}
	return bodies[0], nil
}

// listRecords returns up to limit live records whose id follows afterID, and whether more follow.
func (s *Service) listRecords(
	ctx context.Context, userID uuid.UUID, entity api.Entity, afterID *uuid.UUID, limit int,
) (bodies []Fields, hasMore bool, err error) {
	query := selectLive(s.db.WithContext(ctx), userID, entity).Limit(limit + 1)
	if afterID != nil {
		query = query.Where("id > ?", *afterID)
	}
	found, err := findRecords(query)
	if err != nil {
		return nil, false, err
	}
	bodies, err = s.buildBodies(ctx, userID, found[:min(len(found), limit)])
	return bodies, len(found) > limit, err
}

// buildBodies returns the REST representations of found, with the status "overdue" where it applies.
func (s *Service) buildBodies(ctx context.Context, userID uuid.UUID, found []*record) ([]Fields, error) {
	today := seoul.FormatDate(s.now())
	bodies := make([]Fields, len(found))
	// An unpaid automatic settlement counts only while its campaign is published.
	automaticBodiesByCampaign := map[uuid.UUID]Fields{}
	var campaignIDs []uuid.UUID
	for index, current := range found {
		bodies[index] = current.toBody()
		expectedDate := current.getString("expectedDate")
		if isPastDue := expectedDate != "" && expectedDate < today && isOutstanding(current); !isPastDue {
			continue
		}
		if campaign, _ := getReference(current.entity, current.fields); current.getBool("isAutomatic") {
			automaticBodiesByCampaign[campaign.id], campaignIDs = bodies[index], append(campaignIDs, campaign.id)
		} else {
			bodies[index]["status"] = api.SettlementStatusOverdue
		}
	}
	if len(campaignIDs) == 0 {
		return bodies, nil
	}

	campaigns, err := findRecords(selectLive(s.db.WithContext(ctx), userID, api.EntityCampaign).Where("id IN ?", campaignIDs))
	for _, campaign := range campaigns {
		if hasReachedPublished(getCampaignState(campaign).status) {
			automaticBodiesByCampaign[campaign.id]["status"] = api.SettlementStatusOverdue
		}
	}
	return bodies, err
}

func selectLive(db *gorm.DB, userID uuid.UUID, entity api.Entity) *gorm.DB {
	return db.Where("user_id = ? AND entity = ? AND NOT is_deleted", userID, entity).Order("id")
}

// findRecords runs query and decodes the fields, leaving out the field timestamps.
func findRecords(query *gorm.DB) ([]*record, error) {
	var rows []recordRow
	if err := query.Select("entity, id, updated_at, fields, '{}'::json AS field_updated_at").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find records: %w", err)
	}
	found := make([]*record, len(rows))
	for index, row := range rows {
		var err error
		if found[index], err = row.toRecord(); err != nil {
			return nil, err
		}
	}
	return found, nil
}
