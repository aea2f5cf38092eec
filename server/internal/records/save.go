package records

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"duedam/server/internal/api"
	"duedam/server/internal/database"
	"duedam/server/internal/fastjson"
)

const (
	insertRecordsSQL = `
		WITH advanced AS (UPDATE users SET revision = ? WHERE id = ?)
		INSERT INTO records (
			user_id, revision, entity, id, reference_id, updated_at, is_deleted, fields, field_updated_at, open_schedule)
		SELECT ?, ? + ordinality, entity, id, reference_id, updated_at, is_deleted, fields, field_updated_at, open_schedule
		FROM unnest(?::text[], ?::uuid[], ?::uuid[], ?::timestamptz[], ?::boolean[], ?::json[], ?::json[], ?::json[])
			WITH ORDINALITY AS changed (entity, id, reference_id, updated_at, is_deleted, fields, field_updated_at, open_schedule)`
	// ON CONFLICT costs each new row another index lookup and log record, so a batch of only new records goes without it.
	upsertRecordsSQL = insertRecordsSQL + `
		ON CONFLICT (user_id, entity, id) DO UPDATE SET
			revision = excluded.revision, reference_id = excluded.reference_id, updated_at = excluded.updated_at,
			is_deleted = excluded.is_deleted, fields = excluded.fields, field_updated_at = excluded.field_updated_at,
			open_schedule = excluded.open_schedule`
)

// saveChangedRecords writes the set's changes in one statement, numbering them from lastRevision + 1,
// and returns them in that order.
func saveChangedRecords(tx *gorm.DB, set *recordSet, lastRevision int64) ([]api.Change, error) {
	count := len(set.changedRecords)
	if count == 0 {
		return nil, nil
	}

	changes := make([]api.Change, count)
	entities, ids, referenceIDs := make([]string, count), make([]pgtype.UUID, count), make([]pgtype.UUID, count)
	updateTimes, deletedFlags := make([]time.Time, count), make([]bool, count)
	fields, fieldTimestamps, schedules := make([][]byte, count), make([][]byte, count), make([][]byte, count)
	for index, changed := range set.changedRecords {
		reference, hasReference := getReference(changed.entity, changed.fields)
		entities[index], ids[index] = string(changed.entity), pgtype.UUID{Bytes: changed.id, Valid: true}
		referenceIDs[index] = pgtype.UUID{Bytes: reference.id, Valid: hasReference}
		updateTimes[index], deletedFlags[index] = changed.updatedAt.toTime(), changed.isDeleted

		var changeErr, scheduleErr error
		changes[index], changeErr = changed.toChange()
		schedules[index], scheduleErr = encodeOpenSchedule(changed)
		if err := errors.Join(changeErr, scheduleErr); err != nil {
			return nil, fmt.Errorf("encode %s %s: %w", changed.entity, changed.id, err)
		}
		fields[index], fieldTimestamps[index] = changes[index].Fields, changes[index].FieldUpdatedAt
	}

	statement := insertRecordsSQL
	if slices.ContainsFunc(set.changedRecords, func(changed *record) bool { return changed.isStored }) {
		statement = upsertRecordsSQL
	}
	err := tx.Exec(statement,
		lastRevision+int64(count), set.userID, set.userID, lastRevision,
		database.NewArray(entities), database.NewArray(ids), database.NewArray(referenceIDs), database.NewArray(updateTimes),
		database.NewArray(deletedFlags), database.NewArray(fields), database.NewArray(fieldTimestamps), database.NewArray(schedules),
	).Error
	if err != nil {
		return nil, fmt.Errorf("save records: %w", err)
	}
	return changes, nil
}

func (r *record) toChange() (api.Change, error) {
	fields, fieldsErr := fastjson.Codec.Marshal(r.fields)
	fieldUpdatedAt, timestampsErr := fastjson.Codec.Marshal(r.fieldUpdatedAt)
	return api.Change{
		Entity: r.entity, ID: r.id, UpdatedAt: r.updatedAt.String(), Deleted: r.isDeleted, Fields: fields, FieldUpdatedAt: fieldUpdatedAt,
	}, errors.Join(fieldsErr, timestampsErr)
}
