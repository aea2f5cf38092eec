// Package records stores a user's campaigns, settlements, wedding checklist and settings, and merges edits
// to them. REST writes and /sync share Service.write; the merge rules themselves perform no I/O.
package records

import (
	"time"

	"github.com/google/uuid"

	"duedam/server/internal/api"
)

// timestampLayout matches JavaScript's Date.prototype.toISOString.
const timestampLayout = "2006-01-02T15:04:05.000Z"

// timestamp is milliseconds since the Unix epoch.
type timestamp int64

func newTimestamp(instant time.Time) timestamp {
	return timestamp(instant.UnixMilli())
}

func (t timestamp) toTime() time.Time {
	return time.UnixMilli(int64(t)).UTC()
}

func (t timestamp) String() string {
	return t.toTime().Format(timestampLayout)
}

// Fields holds a record's values as decoded JSON: nil, bool, float64, string or []any.
type Fields = map[string]any

// recordKey identifies a record among those of one user.
type recordKey struct {
	entity api.Entity
	id     uuid.UUID
}

// record is a live record or, when isDeleted is true, a tombstone without fields.
type record struct {
	recordKey
	updatedAt timestamp
	isDeleted bool
	// isStored is false for a record that the current request creates.
	isStored bool
	fields   Fields
	// fieldUpdatedAt holds formatted timestamps, which sort chronologically. Defaults and derived values have no
	// entry, so they read as "", which sorts before every timestamp.
	fieldUpdatedAt map[string]string
}

// getString returns "" for a null field.
func (r *record) getString(name string) string {
	value, _ := r.fields[name].(string)
	return value
}

func (r *record) getNumber(name string) float64 {
	value, _ := r.fields[name].(float64)
	return value
}

func (r *record) getBool(name string) bool {
	value, _ := r.fields[name].(bool)
	return value
}

// getReference returns the record that fields point to: a parent, or a campaign's wedding item.
func getReference(entity api.Entity, fields Fields) (recordKey, bool) {
	definition := entityDefinitions[entity]
	idText, isSet := fields[definition.referenceField].(string)
	if !isSet {
		return recordKey{}, false
	}
	id, err := uuid.Parse(idText)
	return recordKey{definition.referenceEntity, id}, err == nil
}
