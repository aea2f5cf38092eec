import { getSeoulDate, type DateString } from './dates';
import { CAMPAIGN_STEPS, type Campaign, type CampaignStatus, type CampaignStep } from './records';

/** Returns false for a cancelled campaign, which is at no step. */
export function hasReachedStep(status: CampaignStatus, step: CampaignStep): boolean {
  return status !== 'cancelled' && CAMPAIGN_STEPS.indexOf(status) >= CAMPAIGN_STEPS.indexOf(step);
}

/** Returns the date to which a campaign's goods value and expense are attributed. */
export function getActivityDate(campaign: Campaign): DateString {
  return (
    campaign.publishDate ??
    campaign.deadline ??
    (campaign.visitAt === null ? null : getSeoulDate(campaign.visitAt)) ??
    campaign.selectedDate ??
    getSeoulDate(campaign.createdAt)
  );
}

/** Returns true when the third step means "visited" rather than "received". */
export function hasVenueVisit(
  campaign: Pick<Campaign, 'kind' | 'visitAt' | 'visitWindowStart' | 'visitWindowEnd'>,
): boolean {
  const { kind, visitAt, visitWindowStart, visitWindowEnd } = campaign;
  return kind === 'visit' || visitAt !== null || visitWindowStart !== null || visitWindowEnd !== null;
}
