import type { Campaign, RecordSet } from '../records';
import { listCampaignSettlements } from '../settlement/settlements';
import { hasVenueVisit } from '../status';

export type Benefit = 'product' | 'service' | 'fee' | 'manuscriptFee' | 'reimbursement';

/** Returns what the author received, which a disclosure has to name. The list is never empty. */
export function listBenefits(records: RecordSet, campaign: Campaign): Benefit[] {
  const benefits: Benefit[] = [];
  const hasGoods = campaign.kind !== 'article' || campaign.goodsValue > 0;
  const hasReimbursement = listCampaignSettlements(records, campaign.id).some(
    ({ type, amount }) => type === 'reimbursement' && amount > 0,
  );

  if (hasGoods) benefits.push(hasVenueVisit(campaign) ? 'service' : 'product');
  if (campaign.fee > 0) benefits.push('fee');
  if (campaign.manuscriptFee > 0) benefits.push('manuscriptFee');
  if (hasReimbursement) benefits.push('reimbursement');
  return benefits.length > 0 ? benefits : ['manuscriptFee'];
}
