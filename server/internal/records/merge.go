package records

import (
	"fmt"
	"net/http"
	"slices"

	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
)

// MaxRecordsPerEntity is the most live records of one entity that a user may have.
const MaxRecordsPerEntity = 50_000

var (
	errNotDeletable = apperror.New(http.StatusConflict, "not_deletable",
		"automatic settlements, platform posts and settings cannot be deleted on their own")
	errCategoryNotEmpty = apperror.New(http.StatusConflict, "category_not_empty",
		"a default category cannot be deleted while it holds items")
	errRecordLimit = apperror.New(http.StatusConflict, "record_limit",
		fmt.Sprintf("a user may have at most %d records of one entity", MaxRecordsPerEntity))
)

// outcome is the result of one mutation. rejection is set only when status is "rejected".
type outcome struct {
	status    api.MutationResultStatus
	rejection *apperror.Error
}

var (
	outcomeApplied = outcome{status: api.MutationResultStatusApplied}
	outcomeStale   = outcome{status: api.MutationResultStatusStale}
)

func rejectMutation(rejection *apperror.Error) outcome {
	return outcome{status: api.MutationResultStatusRejected, rejection: rejection}
}

func (o outcome) toResult() api.MutationResult {
	if o.rejection == nil {
		return api.MutationResult{Status: o.status}
	}
	return api.MutationResult{Status: o.status, Error: new(o.rejection.ToBody())}
}

// applyMutation merges mutation and its derived changes. The set changes only when the outcome is "applied".
// lib/domain/reducer/applyMutation.ts implements the same rules; both run testdata/rule_cases.json.
func (s *recordSet) applyMutation(mutation api.Mutation, now timestamp) outcome {
	key := recordKey{mutation.Entity, mutation.ID}
	existing := s.records[key]

	// Clamping stops a device whose clock runs ahead from winning every later conflict.
	latestAllowed := now
	if existing != nil {
		latestAllowed = max(now, existing.updatedAt+1)
	}
	changedAt := min(newTimestamp(mutation.UpdatedAt), latestAllowed)

	if mutation.Operation == api.MutationOperationDelete {
		return s.applyDelete(key, changedAt, mutation.IsReupload)
	}
	return s.applyUpsert(key, mutation, changedAt)
}

func (s *recordSet) applyUpsert(key recordKey, mutation api.Mutation, changedAt timestamp) outcome {
	fields, rejection := s.schemas.parseFields(key.entity, mutation.Fields)
	if rejection != nil {
		return rejectMutation(rejection)
	}
	target := s.records[key]
	if target != nil && target.isDeleted {
		return outcomeStale
	}
	if rejection := s.checkUpsert(key, target, fields); rejection != nil {
		return rejectMutation(rejection)
	}

	isNew := target == nil
	var previous campaignState
	if isNew {
		target = s.buildInitialRecord(key, fields, changedAt)
	} else {
		previous = getCampaignState(target)
	}
	if hasWinner := mergeFields(target, fields, mutation, changedAt, isNew); !hasWinner && !isNew {
		return outcomeStale
	}
	s.saveRecord(target, changedAt)

	switch key.entity {
	case api.EntityCampaign:
		s.deriveFromCampaign(target, previous, changedAt, mutation.IsReupload)
	case api.EntitySettlement:
		s.deriveFromSettlement(target, changedAt)
	default:
	}
	return outcomeApplied
}

// mergeFields writes each field that is newer than target's value and reports whether there was one.
func mergeFields(target *record, fields Fields, mutation api.Mutation, changedAt timestamp, isNew bool) bool {
	// Derived values have no timestamp of their own, so a re-uploaded copy of a newer record wins ties.
	winsTies := mutation.IsReupload && (isNew || changedAt > target.updatedAt)
	identityFields := entityDefinitions[target.entity].identityFields

	hasWinner := false
	sentAt := changedAt.String()
	for name, value := range fields {
		if mutation.IsReupload {
			sentAt = getReuploadedTimestamp(mutation, name, changedAt)
		}
		storedAt := target.fieldUpdatedAt[name]
		if wins := sentAt > storedAt || (sentAt == storedAt && winsTies); !wins || slices.Contains(identityFields, name) {
			continue
		}
		hasWinner = true
		target.fields[name] = value
		if sentAt != "" {
			target.fieldUpdatedAt[name] = sentAt
		}
	}
	return hasWinner
}

// getReuploadedTimestamp returns "" for a default or derived value.
func getReuploadedTimestamp(mutation api.Mutation, fieldName string, changedAt timestamp) string {
	writtenAt, hasTimestamp := mutation.FieldUpdatedAt[fieldName]
	if !hasTimestamp {
		return ""
	}
	return min(newTimestamp(writtenAt), changedAt).String()
}

// buildInitialRecord returns the record as it is before the sent fields are merged into it.
func (s *recordSet) buildInitialRecord(key recordKey, fields Fields, createdAt timestamp) *record {
	if parent, isSet := getReference(key.entity, fields); isSet &&
		key.entity == api.EntitySettlement && key.id == GetAutomaticSettlementID(parent.id) {
		return s.buildAutomaticSettlement(s.getLive(parent), createdAt)
	}
	created := s.schemas.newRecord(key, createdAt)
	for _, name := range entityDefinitions[key.entity].identityFields {
		created.fields[name] = fields[name]
	}
	if key.entity == api.EntityCampaign {
		created.fields["createdAt"] = createdAt.String()
	}
	return created
}

// checkUpsert applies the rules that depend on stored records. existing is nil on creation.
func (s *recordSet) checkUpsert(key recordKey, existing *record, fields Fields) *apperror.Error {
	definition := entityDefinitions[key.entity]
	if existing == nil {
		if rejection := s.checkCreation(key, fields); rejection != nil {
			return rejection
		}
	} else {
		for _, name := range definition.identityFields {
			if value, isSent := fields[name]; isSent && value != existing.fields[name] {
				return apperror.NewInvalidField(name, "cannot be changed")
			}
		}
	}

	if parent, isSent := getReference(key.entity, fields); isSent && definition.hasParent && s.getLive(parent) == nil {
		rejection := apperror.New(http.StatusConflict, "missing_parent", fmt.Sprintf("%s %s does not exist", parent.entity, parent.id))
		rejection.Fields = map[string]string{definition.referenceField: "must name an existing record"}
		return rejection
	}
	return nil
}

func (s *recordSet) checkCreation(key recordKey, fields Fields) *apperror.Error {
	for _, name := range entityDefinitions[key.entity].requiredFields {
		if _, isSent := fields[name]; !isSent {
			return apperror.NewInvalidField(name, "is required on creation")
		}
	}
	if key.entity == api.EntitySettings && key.id != s.userID {
		return apperror.NewInvalidField("id", "must be the user id")
	}
	if key.entity == api.EntityPlatformPost {
		campaign, _ := getReference(key.entity, fields)
		if platform, _ := fields["platform"].(string); key.id != GetPlatformPostID(campaign.id, platform) {
			return apperror.NewInvalidField("id", "must be derived from campaignId and platform")
		}
	}
	if s.liveCounts[key.entity] >= MaxRecordsPerEntity {
		return errRecordLimit
	}
	return nil
}

// applyDelete skips its checks for a re-uploaded tombstone, which passed them before the restore.
func (s *recordSet) applyDelete(key recordKey, deletedAt timestamp, isReupload bool) outcome {
	existing := s.records[key]
	if !isReupload {
		if existing != nil && existing.isDeleted {
			return outcomeStale
		}
		if rejection := s.checkDeletion(key, existing); rejection != nil {
			return rejectMutation(rejection)
		}
		if existing != nil && deletedAt < existing.updatedAt {
			return outcomeStale
		}
	}
	if existing == nil || !existing.isDeleted {
		s.deleteWithCascade(key, deletedAt)
	}
	return outcomeApplied
}

func (s *recordSet) checkDeletion(key recordKey, existing *record) *apperror.Error {
	switch {
	case key.entity == api.EntityPlatformPost, key.entity == api.EntitySettings:
		return errNotDeletable
	case existing == nil:
		return nil
	case existing.getBool("isAutomatic"):
		return errNotDeletable
	case existing.getBool("isDefault") && len(s.listReferrers(api.EntityWeddingItem, key)) > 0:
		return errCategoryNotEmpty
	default:
		return nil
	}
}
