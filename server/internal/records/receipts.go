package records

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"duedam/server/internal/api"
	"duedam/server/internal/database"
	"duedam/server/internal/fastjson"
)

// ReceiptLifetime is how long a repeated mutationId returns its first result.
const ReceiptLifetime = 30 * 24 * time.Hour

// receipts maps a mutationId to its first result.
type receipts map[string]api.MutationResult

func loadReceipts(tx *gorm.DB, userID uuid.UUID, mutations []api.Mutation) (receipts, error) {
	var mutationIDs []string
	for _, mutation := range mutations {
		if mutation.MutationID != "" {
			mutationIDs = append(mutationIDs, mutation.MutationID)
		}
	}
	loaded := receipts{}
	if len(mutationIDs) == 0 {
		return loaded, nil
	}

	var rows []struct {
		MutationID string
		Result     api.MutationResult `gorm:"serializer:json"`
	}
	// OFFSET 0 forces one index lookup per id, as in queryRelatedRows.
	err := tx.Raw(`
		SELECT found.* FROM unnest(?::text[]) AS requested (mutation_id), LATERAL (
			SELECT mutation_id, result FROM mutation_receipts
			WHERE user_id = ? AND mutation_id = requested.mutation_id OFFSET 0) AS found`,
		database.NewArray(mutationIDs), userID,
	).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load mutation receipts: %w", err)
	}
	for _, row := range rows {
		loaded[row.MutationID] = row.Result
	}
	return loaded, nil
}

func saveReceipts(tx *gorm.DB, userID uuid.UUID, newReceipts receipts, now time.Time) error {
	if len(newReceipts) == 0 {
		return nil
	}
	mutationIDs, results := make([]string, 0, len(newReceipts)), make([][]byte, 0, len(newReceipts))
	for mutationID, result := range newReceipts {
		encoded, err := fastjson.Codec.Marshal(result)
		if err != nil {
			return fmt.Errorf("encode mutation result: %w", err)
		}
		mutationIDs, results = append(mutationIDs, mutationID), append(results, encoded)
	}

	err := tx.Exec(`
		INSERT INTO mutation_receipts (user_id, created_at, mutation_id, result)
		SELECT ?, ?, * FROM unnest(?::text[], ?::json[])`,
		userID, now, database.NewArray(mutationIDs), database.NewArray(results),
	).Error
	if err != nil {
		return fmt.Errorf("save mutation receipts: %w", err)
	}
	return nil
}

// DeleteExpiredReceipts removes the receipts older than ReceiptLifetime.
func (s *Service) DeleteExpiredReceipts(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM mutation_receipts WHERE created_at < ?", s.now().Add(-ReceiptLifetime)).Error
}
