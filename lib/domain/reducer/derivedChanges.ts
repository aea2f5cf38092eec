/**
 * Changes that follow from a mutation. The server computes the same ones, so they are never queued.
 * They always apply and raise `updatedAt`, but set no field timestamp.
 */
import { DEFAULT_FIELDS } from '../defaults';
import { MAX_AMOUNT } from '../limits';
import type { RecordDraft } from './recordDraft';
import { getAutomaticSettlementId } from '../recordIds';
import type { Campaign, CampaignFields, Entity, Settlement } from '../records';
import { hasReachedStep } from '../status';

export function buildAutomaticSettlement(campaign: Campaign, updatedAt: number): Settlement {
  return {
    ...DEFAULT_FIELDS.settlement,
    id: getAutomaticSettlementId(campaign.id),
    campaignId: campaign.id,
    amount: Math.min(campaign.fee + campaign.manuscriptFee, MAX_AMOUNT),
    expectedDate: campaign.expectedPaymentDate,
    isAutomatic: true,
    updatedAt,
  };
}

function updateCampaign(
  draft: RecordDraft,
  campaign: Campaign,
  fields: Partial<CampaignFields>,
  time: number,
): void {
  draft.putRecord('campaign', { ...campaign, ...fields, updatedAt: Math.max(campaign.updatedAt, time) });
}

/** Moves a published campaign to settled, or a settled one back, according to its settlements. */
function deriveCampaignStatus(draft: RecordDraft, campaignId: string, time: number): void {
  const campaign = draft.getRecord('campaign', campaignId);
  if (!campaign || !hasReachedStep(campaign.status, 'published')) return;
  const settlements = draft.listReferencing('settlement', campaignId);
  const hasPaid = settlements.some(({ paidDate }) => paidDate !== null);
  const hasUnpaid = settlements.some(({ paidDate, amount }) => paidDate === null && amount > 0);
  if (campaign.status === 'published' && hasPaid && !hasUnpaid) {
    updateCampaign(draft, campaign, { status: 'settled' }, time);
  } else if (campaign.status === 'settled' && hasUnpaid) {
    updateCampaign(draft, campaign, { status: 'published' }, time);
  }
}

function createAutomaticSettlement(draft: RecordDraft, campaign: Campaign, time: number): void {
  const settlements = draft.listReferencing('settlement', campaign.id);
  if (settlements.some(({ type, isAutomatic }) => type === 'fee' || isAutomatic)) return;
  const settlement = buildAutomaticSettlement(campaign, time);
  if (!draft.isDeleted('settlement', settlement.id)) draft.putRecord('settlement', settlement);
}

function unlinkWeddingItem(draft: RecordDraft, itemId: string, time: number, keptCampaignId?: string): void {
  for (const campaign of draft.listReferencing('campaign', itemId)) {
    if (campaign.id !== keptCampaignId) updateCampaign(draft, campaign, { weddingItemId: null }, time);
  }
}

/** A link to a missing item becomes null, and an item is linked to at most one campaign. */
function deriveWeddingLink(draft: RecordDraft, campaign: Campaign, time: number): void {
  if (campaign.weddingItemId === null) return;
  if (draft.getRecord('weddingItem', campaign.weddingItemId)) {
    unlinkWeddingItem(draft, campaign.weddingItemId, time, campaign.id);
  } else {
    updateCampaign(draft, campaign, { weddingItemId: null }, time);
  }
}

/** `previous` is undefined when the upsert created the campaign. */
export function deriveFromCampaignUpsert(
  draft: RecordDraft,
  previous: Campaign | undefined,
  campaign: Campaign,
  time: number,
): void {
  if (campaign.weddingItemId !== previous?.weddingItemId) deriveWeddingLink(draft, campaign, time);
  if (campaign.status === previous?.status || !hasReachedStep(campaign.status, 'published')) return;
  if (!previous || !hasReachedStep(previous.status, 'published')) {
    createAutomaticSettlement(draft, campaign, time);
  }
  deriveCampaignStatus(draft, campaign.id, time);
}

/** A settlement is paid exactly when it has a paid date. */
export function deriveFromSettlementUpsert(draft: RecordDraft, settlement: Settlement, time: number): void {
  const unpaidStatus = settlement.status === 'invoiced' ? 'invoiced' : 'pending';
  const status = settlement.paidDate === null ? unpaidStatus : 'paid';
  if (status !== settlement.status) draft.putRecord('settlement', { ...settlement, status });
  deriveCampaignStatus(draft, settlement.campaignId, time);
}

/** Deletes a record and its children, and updates the records that depend on them. */
export function deleteWithCascade(draft: RecordDraft, entity: Entity, id: string, time: number): void {
  const settlement = entity === 'settlement' ? draft.getRecord(entity, id) : undefined;
  draft.putTombstone(entity, id, Math.max(draft.getRecord(entity, id)?.updatedAt ?? time, time));

  const deleteChildren = (childEntity: 'platformPost' | 'settlement' | 'weddingItem') => {
    for (const child of draft.listReferencing(childEntity, id)) {
      deleteWithCascade(draft, childEntity, child.id, time);
    }
  };
  if (entity === 'campaign') {
    deleteChildren('platformPost');
    deleteChildren('settlement');
  } else if (entity === 'weddingCategory') {
    deleteChildren('weddingItem');
  } else if (entity === 'weddingItem') {
    unlinkWeddingItem(draft, id, time);
  } else if (settlement) {
    deriveCampaignStatus(draft, settlement.campaignId, time);
  }
}
