package records

import (
	"github.com/google/uuid"

	"duedam/server/internal/api"
)

// recordSet is the part of one user's records that a request can affect, held in memory while it is merged.
type recordSet struct {
	userID  uuid.UUID
	schemas entitySchemas
	records map[recordKey]*record
	// referrers indexes every record that has referenced a key; listReferrers drops the outdated entries.
	referrers map[recordKey]map[recordKey]*record
	// liveCounts is the number of live records of each entity. It may omit stored records while no entity
	// can reach MaxRecordsPerEntity.
	liveCounts map[api.Entity]int
	// changedRecords is in order of first change.
	changedRecords []*record
	isChanged      map[recordKey]bool
}

func newRecordSet(userID uuid.UUID, schemas entitySchemas) *recordSet {
	return &recordSet{
		userID:     userID,
		schemas:    schemas,
		records:    map[recordKey]*record{},
		referrers:  map[recordKey]map[recordKey]*record{},
		liveCounts: map[api.Entity]int{},
		isChanged:  map[recordKey]bool{},
	}
}

// getLive returns nil for a missing or deleted record.
func (s *recordSet) getLive(key recordKey) *record {
	if found := s.records[key]; found != nil && !found.isDeleted {
		return found
	}
	return nil
}

// listReferrers returns the live records of entity that reference target, in no particular order.
func (s *recordSet) listReferrers(entity api.Entity, target recordKey) []*record {
	var matches []*record
	for _, candidate := range s.referrers[target] {
		if reference, isSet := getReference(candidate.entity, candidate.fields); isSet &&
			reference == target && candidate.entity == entity {
			matches = append(matches, candidate)
		}
	}
	return matches
}

// indexRecord adds a record without marking it as changed.
func (s *recordSet) indexRecord(added *record) {
	s.records[added.recordKey] = added
	if reference, isSet := getReference(added.entity, added.fields); isSet {
		if s.referrers[reference] == nil {
			s.referrers[reference] = map[recordKey]*record{}
		}
		s.referrers[reference][added.recordKey] = added
	}
}

// saveRecord marks a new or modified record for writing and raises its updatedAt to changedAt.
func (s *recordSet) saveRecord(changed *record, changedAt timestamp) {
	if s.records[changed.recordKey] == nil && !changed.isDeleted {
		s.liveCounts[changed.entity]++
	}
	changed.updatedAt = max(changed.updatedAt, changedAt)
	s.indexRecord(changed)
	if !s.isChanged[changed.recordKey] {
		s.isChanged[changed.recordKey] = true
		s.changedRecords = append(s.changedRecords, changed)
	}
}

// saveTombstone erases the content of the record with key, which need not exist.
func (s *recordSet) saveTombstone(key recordKey, deletedAt timestamp) {
	tombstone := s.records[key]
	if tombstone == nil {
		tombstone = &record{recordKey: key, updatedAt: deletedAt}
	} else if !tombstone.isDeleted {
		s.liveCounts[key.entity]--
	}
	tombstone.isDeleted, tombstone.fields, tombstone.fieldUpdatedAt = true, Fields{}, map[string]string{}
	s.saveRecord(tombstone, deletedAt)
}
