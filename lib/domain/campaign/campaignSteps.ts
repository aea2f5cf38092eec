import { createCampaignEdit } from './campaignEdits';
import { listPlatformDeadlines } from './platformPosts';
import {
  CAMPAIGN_STEPS,
  type Campaign,
  type CampaignStatus,
  type CampaignStep,
  type Edit,
  type RecordSet,
} from '../records';
import { hasReachedStep, hasVenueVisit } from '../status';

/** Returns false for an article with no visit, goods or deadline that counts from a delivery. */
function hasVisitOrDelivery(campaign: Campaign): boolean {
  const { kind, goodsValue, deadlineOffsetDays } = campaign;
  return kind !== 'article' || hasVenueVisit(campaign) || goodsValue > 0 || deadlineOffsetDays !== null;
}

/** Returns null for a settled or cancelled campaign. */
export function getNextStep(campaign: Campaign): CampaignStep | null {
  const { status } = campaign;
  if (status === 'selected' && !hasVisitOrDelivery(campaign)) return 'written';
  return CAMPAIGN_STEPS.find((step) => isAwaitingStep(status, step)) ?? null;
}

/** Returns true while `step` is still ahead. Nothing is ahead of a cancelled campaign. */
export function isAwaitingStep(status: CampaignStatus, step: CampaignStep): boolean {
  return status !== 'cancelled' && !hasReachedStep(status, step);
}

/** A trial may be delivered or visited, so a visit can be booked until it reaches that step. */
export function isVisitPossible(campaign: Campaign): boolean {
  return hasVenueVisit(campaign) || (campaign.kind === 'trial' && isAwaitingStep(campaign.status, 'visited'));
}

export function planCancellation(campaign: Campaign): Edit[] {
  return [createCampaignEdit(campaign.id, { status: 'cancelled' })];
}

/**
 * The status before a cancellation is not stored. The result is never past selected, because a
 * guess must not close a visit or a deadline; the stepper restores to any other step.
 */
export function getRestoredStep(records: RecordSet, campaign: Campaign): CampaignStep {
  const hasPosted = listPlatformDeadlines(records, campaign).some(
    ({ postUrl, completedDate }) => postUrl ?? completedDate,
  );
  return campaign.selectedDate || campaign.visitAt || hasPosted ? 'selected' : 'applied';
}
