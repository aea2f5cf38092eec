import { createCampaignLookup } from '../campaignLookup';
import type { DateString } from '../dates';
import type { Campaign, RecordSet, Settlement, SettlementStatus } from '../records';
import { hasReachedStep } from '../status';

export type SettlementDisplayStatus = SettlementStatus | 'overdue';

export interface UnpaidSummary {
  /** Gross amount in won, reimbursements and overdue settlements included. */
  amount: number;
  count: number;
  overdueAmount: number;
  overdueCount: number;
}

type CampaignState = Pick<Campaign, 'status'>;

export function isSettlementPaid(settlement: Pick<Settlement, 'paidDate'>): boolean {
  return settlement.paidDate !== null;
}

/**
 * Returns true when the settlement belongs in lists, counts and totals. An unpaid automatic
 * settlement counts only from the published step on, so undoing that step restores the totals.
 */
export function isSettlementCounted(settlement: Settlement, campaign: CampaignState): boolean {
  if (settlement.amount === 0) return false;
  return (
    isSettlementPaid(settlement) || !settlement.isAutomatic || hasReachedStep(campaign.status, 'published')
  );
}

export function isSettlementUnpaid(settlement: Settlement, campaign: CampaignState): boolean {
  return !isSettlementPaid(settlement) && isSettlementCounted(settlement, campaign);
}

export function isSettlementOverdue(
  settlement: Settlement,
  campaign: CampaignState,
  today: DateString,
): boolean {
  const { expectedDate } = settlement;
  return expectedDate !== null && expectedDate < today && isSettlementUnpaid(settlement, campaign);
}

export function getSettlementDisplayStatus(
  settlement: Settlement,
  campaign: CampaignState,
  today: DateString,
): SettlementDisplayStatus {
  return isSettlementOverdue(settlement, campaign, today) ? 'overdue' : settlement.status;
}

/** Returns true when publishing the campaign will create an automatic settlement above 0 won. */
export function isAutomaticSettlementAhead(campaign: Campaign, settlements: readonly Settlement[]): boolean {
  return (
    campaign.fee + campaign.manuscriptFee > 0 &&
    campaign.status !== 'cancelled' &&
    !hasReachedStep(campaign.status, 'published') &&
    !settlements.some((settlement) => settlement.type === 'fee')
  );
}

export function hasCountedSettlement(records: RecordSet): boolean {
  for (const settlement of records.settlement.values()) {
    const campaign = records.campaign.get(settlement.campaignId);
    if (campaign && isSettlementCounted(settlement, campaign)) return true;
  }
  return false;
}

export function getUnpaidSummary(records: RecordSet, today: DateString): UnpaidSummary {
  const summary = { amount: 0, count: 0, overdueAmount: 0, overdueCount: 0 };
  for (const settlement of records.settlement.values()) {
    if (isSettlementPaid(settlement)) continue;
    const campaign = records.campaign.get(settlement.campaignId);
    if (!campaign || !isSettlementUnpaid(settlement, campaign)) continue;
    summary.amount += settlement.amount;
    summary.count += 1;
    if (isSettlementOverdue(settlement, campaign, today)) {
      summary.overdueAmount += settlement.amount;
      summary.overdueCount += 1;
    }
  }
  return summary;
}

const lookUpSettlements = createCampaignLookup<Settlement>();

/** Returns all of a campaign's settlements, counted or not. The array is stable until a settlement changes. */
export function listCampaignSettlements(records: RecordSet, campaignId: string): readonly Settlement[] {
  return lookUpSettlements(records.settlement, campaignId);
}

const unpaidCampaignIdsCache = new WeakMap<RecordSet['settlement'], Set<string>>();

/** Returns the ids of the campaigns that have an unpaid settlement above 0 won, counted or not. */
function getUnpaidCampaignIds(settlements: RecordSet['settlement']): Set<string> {
  let campaignIds = unpaidCampaignIdsCache.get(settlements);
  if (!campaignIds) {
    campaignIds = new Set();
    for (const { campaignId, amount, paidDate } of settlements.values()) {
      if (paidDate === null && amount > 0) campaignIds.add(campaignId);
    }
    unpaidCampaignIdsCache.set(settlements, campaignIds);
  }
  return campaignIds;
}

/** Returns true for a settled campaign and for a published one with nothing to collect; false if cancelled. */
export function isCampaignFinished(records: RecordSet, campaign: Campaign): boolean {
  if (campaign.status !== 'published') return campaign.status === 'settled';
  return !getUnpaidCampaignIds(records.settlement).has(campaign.id);
}
