import { getAutomaticSettlementId } from '@/lib/domain/recordIds';
import type { Campaign, RecordSet } from '@/lib/domain/records';

function checkCampaign(records: RecordSet, { id, status, weddingItemId }: Campaign): string[] {
  const settlements = [...records.settlement.values()].filter(({ campaignId }) => campaignId === id);
  const hasPaid = settlements.some(({ paidDate }) => paidDate !== null);
  const hasUnpaid = settlements.some(({ paidDate, amount }) => paidDate === null && amount > 0);
  const linkCount = [...records.campaign.values()].filter(
    (other) => other.weddingItemId === weddingItemId,
  ).length;
  const violations = {
    'Doubled automatic settlement': settlements.some(
      (settlement) => settlement.isAutomatic !== (settlement.id === getAutomaticSettlementId(id)),
    ),
    'Wrong settlement status': settlements.some(
      (entry) => (entry.status === 'paid') !== (entry.paidDate !== null),
    ),
    'Settled while unpaid': status === 'settled' && hasUnpaid,
    'Paid but not settled': status === 'published' && hasPaid && !hasUnpaid,
    'Dangling wedding link': weddingItemId !== null && !records.weddingItem.has(weddingItemId),
    'Shared wedding item': weddingItemId !== null && linkCount > 1,
  };
  return Object.entries(violations).flatMap(([name, isViolated]) =>
    isViolated ? [`${name}: campaign ${id}`] : [],
  );
}

/** Returns the violations of rules that hold for any records, whatever edits led to them. */
export function checkInvariants(records: RecordSet): string[] {
  const orphans = [
    ...[...records.settlement.values(), ...records.platformPost.values()].filter(
      ({ campaignId }) => !records.campaign.has(campaignId),
    ),
    ...[...records.weddingItem.values()].filter(({ categoryId }) => !records.weddingCategory.has(categoryId)),
  ];
  return [
    ...orphans.map(({ id }) => `Orphan: ${id}`),
    ...[...records.campaign.values()].flatMap((campaign) => checkCampaign(records, campaign)),
  ];
}
