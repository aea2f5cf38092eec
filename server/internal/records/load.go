package records

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"duedam/server/internal/api"
	"duedam/server/internal/database"
	"duedam/server/internal/fastjson"
)

// recordRow is a row of the records table.
type recordRow struct {
	Entity         api.Entity
	ID             uuid.UUID
	UpdatedAt      time.Time
	IsDeleted      bool
	Fields         []byte
	FieldUpdatedAt []byte
}

func (recordRow) TableName() string {
	return "records"
}

func (r recordRow) toRecord() (*record, error) {
	decoded := &record{recordKey: recordKey{r.Entity, r.ID}, updatedAt: newTimestamp(r.UpdatedAt), isDeleted: r.IsDeleted, isStored: true}
	err := errors.Join(
		fastjson.Codec.Unmarshal(r.Fields, &decoded.fields),
		fastjson.Codec.Unmarshal(r.FieldUpdatedAt, &decoded.fieldUpdatedAt),
	)
	if err != nil {
		return nil, fmt.Errorf("decode %s %s: %w", r.Entity, r.ID, err)
	}
	return decoded, nil
}

// relatedKeys collects the keys that the next query must load, and remembers those already requested.
type relatedKeys struct {
	isRequested map[recordKey]bool
	entities    []string
	// ids are plain bytes because pgx would encode each uuid.UUID through its text form.
	ids [][16]byte
	// referencedIDs are the records whose referrers must be loaded.
	referencedIDs [][16]byte
}

func (k *relatedKeys) addKey(key recordKey) {
	if k.isRequested[key] {
		return
	}
	k.isRequested[key] = true
	k.entities, k.ids = append(k.entities, string(key.entity)), append(k.ids, key.id)
	// A category's items matter only when it is deleted; addMutation handles that case.
	if key.entity == api.EntityCampaign || key.entity == api.EntityWeddingItem {
		k.referencedIDs = append(k.referencedIDs, key.id)
	}
}

func (k *relatedKeys) addRecord(key recordKey, fields Fields) {
	k.addKey(key)
	if reference, isSet := getReference(key.entity, fields); isSet {
		k.addKey(reference)
	}
}

func (k *relatedKeys) addMutation(mutation api.Mutation) {
	k.addRecord(recordKey{mutation.Entity, mutation.ID}, mutation.Fields)
	if mutation.Entity == api.EntityWeddingCategory && mutation.Operation == api.MutationOperationDelete {
		k.referencedIDs = append(k.referencedIDs, mutation.ID)
	}
	// A tombstone has no reference, so the automatic settlement is also looked up by its id.
	if status, _ := mutation.Fields["status"].(string); mutation.Entity == api.EntityCampaign &&
		hasReachedPublished(api.CampaignStatus(status)) {
		k.addKey(recordKey{api.EntitySettlement, GetAutomaticSettlementID(mutation.ID)})
	}
}

// loadRelatedRecords loads every record that mutations can read or change, following references in both
// directions. Each round is one query, and a typical batch needs one or two.
func loadRelatedRecords(tx *gorm.DB, set *recordSet, mutations []api.Mutation) error {
	keys := &relatedKeys{isRequested: map[recordKey]bool{}}
	for _, mutation := range mutations {
		keys.addMutation(mutation)
	}

	for len(keys.ids) > 0 {
		rows, err := queryRelatedRows(tx, set.userID, keys)
		if err != nil {
			return fmt.Errorf("load records: %w", err)
		}
		keys = &relatedKeys{isRequested: keys.isRequested}
		for _, row := range rows {
			if set.records[recordKey{row.Entity, row.ID}] != nil {
				continue
			}
			loaded, err := row.toRecord()
			if err != nil {
				return err
			}
			set.indexRecord(loaded)
			keys.addRecord(loaded.recordKey, loaded.fields)
		}
	}
	return nil
}

// queryRelatedRows does one index lookup per key. OFFSET 0 stops the planner from scanning all of the user's
// rows instead, which it prefers when its statistics assume a user with few records.
func queryRelatedRows(tx *gorm.DB, userID uuid.UUID, keys *relatedKeys) ([]recordRow, error) {
	var rows []recordRow
	err := tx.Raw(`
		SELECT found.* FROM unnest(?::text[], ?::uuid[]) AS requested (entity, id), LATERAL (
			SELECT entity, id, updated_at, is_deleted, fields, field_updated_at FROM records
			WHERE user_id = ? AND entity = requested.entity AND id = requested.id OFFSET 0) AS found
		UNION ALL
		SELECT found.* FROM unnest(?::uuid[]) AS requested (id), LATERAL (
			SELECT entity, id, updated_at, is_deleted, fields, field_updated_at FROM records
			WHERE user_id = ? AND reference_id = requested.id OFFSET 0) AS found`,
		database.NewArray(keys.entities), database.NewArray(keys.ids), userID,
		database.NewArray(keys.referencedIDs), userID,
	).Find(&rows).Error
	return rows, err
}

func loadLiveCounts(tx *gorm.DB, set *recordSet) error {
	var rows []struct {
		Entity    api.Entity
		LiveCount int
	}
	err := tx.Model(&recordRow{}).Select("entity, count(*) AS live_count").
		Where("user_id = ? AND NOT is_deleted", set.userID).Group("entity").Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("count records: %w", err)
	}
	for _, row := range rows {
		set.liveCounts[row.Entity] = row.LiveCount
	}
	return nil
}
