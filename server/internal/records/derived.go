package records

import (
	"slices"

	"duedam/server/internal/api"
)

// Derived changes always apply and raise updatedAt, but set no field timestamp, so a user's edit of the
// same field always wins over them. lib/domain/reducer/derivedChanges.ts computes the same ones.

const maxAmount = 10_000_000_000

// campaignState holds the values whose change triggers a derived change.
type campaignState struct {
	status        api.CampaignStatus
	weddingItemID string
}

func getCampaignState(campaign *record) campaignState {
	return campaignState{api.CampaignStatus(campaign.getString("status")), campaign.getString("weddingItemId")}
}

func hasReachedPublished(status api.CampaignStatus) bool {
	return status == api.CampaignStatusPublished || status == api.CampaignStatusSettled
}

func isPaid(settlement *record) bool {
	return settlement.fields["paidDate"] != nil
}

func isOutstanding(settlement *record) bool {
	return !isPaid(settlement) && settlement.getNumber("amount") > 0
}

func (s *recordSet) setDerivedField(target *record, name string, value any, changedAt timestamp) {
	target.fields[name] = value
	s.saveRecord(target, changedAt)
}

// deriveFromCampaign takes a zero previous for a new campaign.
func (s *recordSet) deriveFromCampaign(campaign *record, previous campaignState, changedAt timestamp, isReupload bool) {
	current := getCampaignState(campaign)
	if current.weddingItemID != previous.weddingItemID {
		s.deriveWeddingLink(campaign, changedAt)
	}
	if current.status == previous.status || !hasReachedPublished(current.status) {
		return
	}
	// A re-upload brings the campaign's own settlements in later mutations.
	if !hasReachedPublished(previous.status) && !isReupload {
		s.createAutomaticSettlement(campaign, changedAt)
	}
	s.deriveCampaignStatus(campaign, changedAt)
}

// deriveFromSettlement makes a settlement paid exactly when it has a paid date. A written "overdue" becomes pending.
func (s *recordSet) deriveFromSettlement(settlement *record, changedAt timestamp) {
	status := api.SettlementStatusPending
	if isPaid(settlement) {
		status = api.SettlementStatusPaid
	} else if settlement.getString("status") == string(api.SettlementStatusInvoiced) {
		status = api.SettlementStatusInvoiced
	}
	s.setDerivedField(settlement, "status", string(status), changedAt)

	campaignKey, _ := getReference(settlement.entity, settlement.fields)
	s.deriveCampaignStatus(s.getLive(campaignKey), changedAt)
}

// deriveCampaignStatus moves a published campaign to settled, or a settled one back, according to its settlements.
func (s *recordSet) deriveCampaignStatus(campaign *record, changedAt timestamp) {
	settlements := s.listReferrers(api.EntitySettlement, campaign.recordKey)
	hasOutstanding := slices.ContainsFunc(settlements, isOutstanding)

	switch status := getCampaignState(campaign).status; {
	case status == api.CampaignStatusPublished && !hasOutstanding && slices.ContainsFunc(settlements, isPaid):
		s.setDerivedField(campaign, "status", string(api.CampaignStatusSettled), changedAt)
	case status == api.CampaignStatusSettled && hasOutstanding:
		s.setDerivedField(campaign, "status", string(api.CampaignStatusPublished), changedAt)
	}
}

func (s *recordSet) buildAutomaticSettlement(campaign *record, createdAt timestamp) *record {
	settlement := s.schemas.newRecord(recordKey{api.EntitySettlement, GetAutomaticSettlementID(campaign.id)}, createdAt)
	settlement.fields["campaignId"] = campaign.id.String()
	settlement.fields["amount"] = min(campaign.getNumber("fee")+campaign.getNumber("manuscriptFee"), maxAmount)
	settlement.fields["expectedDate"] = campaign.fields["expectedPaymentDate"]
	settlement.fields["isAutomatic"] = true
	return settlement
}

func (s *recordSet) createAutomaticSettlement(campaign *record, createdAt timestamp) {
	isFee := func(settlement *record) bool { return settlement.getString("type") == string(api.SettlementTypeFee) }
	if slices.ContainsFunc(s.listReferrers(api.EntitySettlement, campaign.recordKey), isFee) {
		return
	}
	if settlement := s.buildAutomaticSettlement(campaign, createdAt); s.records[settlement.recordKey] == nil {
		s.saveRecord(settlement, createdAt)
	}
}

// deriveWeddingLink clears a link to a missing item, and otherwise takes the item from any other campaign.
func (s *recordSet) deriveWeddingLink(campaign *record, changedAt timestamp) {
	itemKey, isLinked := getReference(campaign.entity, campaign.fields)
	if !isLinked {
		return
	}
	if s.getLive(itemKey) == nil {
		s.setDerivedField(campaign, "weddingItemId", nil, changedAt)
		return
	}
	for _, linked := range s.listReferrers(api.EntityCampaign, itemKey) {
		if linked != campaign {
			s.setDerivedField(linked, "weddingItemId", nil, changedAt)
		}
	}
}

// deleteWithCascade deletes a record and its children, and updates the records that depend on them.
func (s *recordSet) deleteWithCascade(key recordKey, deletedAt timestamp) {
	var parent *record
	if existing := s.getLive(key); existing != nil {
		parentKey, _ := getReference(key.entity, existing.fields)
		parent = s.getLive(parentKey)
	}
	s.saveTombstone(key, deletedAt)

	switch key.entity {
	case api.EntityCampaign:
		s.deleteChildren(api.EntityPlatformPost, key, deletedAt)
		s.deleteChildren(api.EntitySettlement, key, deletedAt)
	case api.EntityWeddingCategory:
		s.deleteChildren(api.EntityWeddingItem, key, deletedAt)
	case api.EntityWeddingItem:
		for _, campaign := range s.listReferrers(api.EntityCampaign, key) {
			s.setDerivedField(campaign, "weddingItemId", nil, deletedAt)
		}
	case api.EntitySettlement:
		if parent != nil {
			s.deriveCampaignStatus(parent, deletedAt)
		}
	default:
	}
}

func (s *recordSet) deleteChildren(entity api.Entity, parent recordKey, deletedAt timestamp) {
	for _, child := range s.listReferrers(entity, parent) {
		s.deleteWithCascade(child.recordKey, deletedAt)
	}
}
