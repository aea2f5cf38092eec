package records

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"duedam/server/internal/database"
	"duedam/server/internal/fastjson"
)

// saveChangedRecords writes the set's changes in one statement, numbering them from lastRevision + 1.
// It returns the user's new revision.
func saveChangedRecords(tx *gorm.DB, set *recordSet, lastRevision int64) (int64, error) {
	count := len(set.changedRecords)
	if count == 0 {
		return lastRevision, nil
	}

	entities, ids, referenceIDs := make([]string, count), make([]pgtype.UUID, count), make([]pgtype.UUID, count)
	updateTimes, deletedFlags := make([]time.Time, count), make([]bool, count)
	fields, fieldTimestamps := make([][]byte, count), make([][]byte, count)
	for index, changed := range set.changedRecords {
		reference, hasReference := getReference(changed.entity, changed.fields)
		entities[index], ids[index] = string(changed.entity), pgtype.UUID{Bytes: changed.id, Valid: true}
		referenceIDs[index] = pgtype.UUID{Bytes: reference.id, Valid: hasReference}
		updateTimes[index], deletedFlags[index] = changed.updatedAt.toTime(), changed.isDeleted

		var err error
		if fields[index], err = fastjson.Codec.Marshal(changed.fields); err != nil {
			return 0, fmt.Errorf("encode fields of %s %s: %w", changed.entity, changed.id, err)
		}
		if fieldTimestamps[index], err = fastjson.Codec.Marshal(changed.fieldUpdatedAt); err != nil {
			return 0, fmt.Errorf("encode field timestamps of %s %s: %w", changed.entity, changed.id, err)
		}
	}

	newRevision := lastRevision + int64(count)
	err := tx.Exec(`
		WITH advanced AS (UPDATE users SET revision = ? WHERE id = ?)
		INSERT INTO records (user_id, revision, entity, id, reference_id, updated_at, is_deleted, fields, field_updated_at)
		SELECT ?, ? + ordinality, entity, id, reference_id, updated_at, is_deleted, fields, field_updated_at
		FROM unnest(?::text[], ?::uuid[], ?::uuid[], ?::timestamptz[], ?::boolean[], ?::json[], ?::json[]) WITH ORDINALITY
			AS changed (entity, id, reference_id, updated_at, is_deleted, fields, field_updated_at)
		ON CONFLICT (user_id, entity, id) DO UPDATE SET
			revision = excluded.revision, reference_id = excluded.reference_id, updated_at = excluded.updated_at,
			is_deleted = excluded.is_deleted, fields = excluded.fields, field_updated_at = excluded.field_updated_at`,
		newRevision, set.userID, set.userID, lastRevision,
		database.NewArray(entities), database.NewArray(ids), database.NewArray(referenceIDs), database.NewArray(updateTimes),
		database.NewArray(deletedFlags), database.NewArray(fields), database.NewArray(fieldTimestamps),
	).Error
	if err != nil {
		return 0, fmt.Errorf("save records: %w", err)
	}
	return newRevision, nil
}
