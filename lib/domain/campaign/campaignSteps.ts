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

/** Returns null for a settled or cancelled campaign. */
export function getNextStep(status: CampaignStatus): CampaignStep | null {
  return status === 'cancelled' ? null : (CAMPAIGN_STEPS[CAMPAIGN_STEPS.indexOf(status) + 1] ?? null);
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
