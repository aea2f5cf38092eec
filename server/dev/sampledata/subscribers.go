package sampledata

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// CloneAsSubscribers creates userCount users who are opted in to the summary and hold copies of the records of
// templateUserID. Their numbers count up from +821000000001. It writes SQL directly, so that 100,000 take seconds.
func CloneAsSubscribers(ctx context.Context, db *gorm.DB, templateUserID uuid.UUID, userCount int) error {
	err := db.WithContext(ctx).Exec(`
		WITH clones AS MATERIALIZED (
			SELECT gen_random_uuid() AS id, number FROM generate_series(1, @userCount) AS number ORDER BY 1
		), inserted_users AS (
			INSERT INTO users (id, email, timezone, revision, created_at)
			SELECT clones.id, clones.id || '@duedam.test', timezone, revision, created_at
			FROM clones, users WHERE users.id = @templateUserID
		), inserted_records AS (
			INSERT INTO records (user_id, entity, id, revision, updated_at, is_deleted, reference_id, fields, field_updated_at, open_schedule)
			SELECT clones.id, entity, records.id, revision, updated_at, is_deleted, reference_id, fields, field_updated_at, open_schedule
			FROM clones, records WHERE records.user_id = @templateUserID
		)
		INSERT INTO summary_subscriptions (user_id, phone, is_opted_in, consented_at)
		SELECT id, '+8210' || lpad(number::text, 8, '0'), true, now() FROM clones`,
		map[string]any{"userCount": userCount, "templateUserID": templateUserID},
	).Error
	if err != nil {
		return fmt.Errorf("clone subscribers: %w", err)
	}
	return nil
}
