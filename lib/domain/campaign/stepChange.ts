import {
  createCampaignEdit,
  createPlatformPostEdit,
  createVisit,
  getRelativeDeadline,
  pickChangedFields,
  planCampaignUpdate,
  type PlatformPostValues,
} from './campaignEdits';
import { isAwaitingStep } from './campaignSteps';
import { getSeoulDate, type DateString } from '../dates';
import { findPlatformPost, hasPlatformDeadlines, listPlatformDeadlines } from './platformPosts';
import type {
  Campaign,
  CampaignFields,
  CampaignStep,
  Edit,
  Platform,
  RecordSet,
  Settlement,
} from '../records';
import { applyEdits } from '../reducer/applyEdits';
import { isSettlementPaid, listCampaignSettlements } from '../settlement/settlements';
import { hasReachedStep, hasVenueVisit } from '../status';

/** What moving a campaign to `step` involves, and so what the user has to be asked. */
export interface StepChange {
  campaign: Campaign;
  step: CampaignStep;
  /** A relative deadline starts now, and no booked visit gives its first day. */
  needsStartDate: boolean;
  isPublishing: boolean;
  /** Publishing ticks these off. */
  untickedPlatforms: Platform[];
  /** The unpaid automatic settlement as it will be once the campaign is published. */
  automaticSettlement: Settlement | null;
  settlementsToPay: Settlement[];
  /** The latest payments of a campaign that leaves settled. */
  settlementsToReopen: Settlement[];
}

/** An omitted answer leaves the stored value as it is. */
export interface StepAnswers {
  /** The day of the visit or delivery. Defaults to today. */
  startDate?: DateString;
  postUrl?: string | null;
  platformUrls?: Partial<Record<Platform, string | null>>;
  expectedPaymentDate?: DateString | null;
  /** Defaults to today. */
  paidDate?: DateString;
  /** Ignored when the step is published, because a paid, published campaign settles again at once. */
  shouldKeepPayment?: boolean;
}

function isEnteringStep(campaign: Campaign, target: CampaignStep, step: CampaignStep): boolean {
  return !hasReachedStep(campaign.status, step) && hasReachedStep(target, step);
}

/** Restoring a cancelled campaign keeps the deadline that it already has. */
function isStartingRelativeDeadline(campaign: Campaign, step: CampaignStep): boolean {
  const isRestoringDeadline = campaign.status === 'cancelled' && campaign.deadline !== null;
  return (
    campaign.deadlineOffsetDays !== null &&
    isEnteringStep(campaign, step, 'visited') &&
    !hasReachedStep(step, 'published') &&
    !isRestoringDeadline
  );
}

function listUnpaidAfterPublishing(records: RecordSet, campaign: Campaign): Settlement[] {
  const publishedRecords = applyEdits(records, [createCampaignEdit(campaign.id, { status: 'published' })]);
  return listCampaignSettlements(publishedRecords, campaign.id).filter(
    (settlement) => settlement.amount > 0 && !isSettlementPaid(settlement),
  );
}

/** Prefers payments above 0 won, since only an unpaid one of those reopens the campaign. */
function listLatestPayments(records: RecordSet, campaign: Campaign): Settlement[] {
  const payments = listCampaignSettlements(records, campaign.id).filter(isSettlementPaid);
  const nonZeroPayments = payments.filter(({ amount }) => amount > 0);
  if (nonZeroPayments.length === 0) return payments;

  const latestDate = nonZeroPayments
    .map(({ paidDate }) => paidDate)
    .sort()
    .at(-1);
  return nonZeroPayments.filter(({ paidDate }) => paidDate === latestDate);
}

function listUntickedPlatforms(records: RecordSet, campaign: Campaign): Platform[] {
  if (!hasPlatformDeadlines(records, campaign)) return [];
  return listPlatformDeadlines(records, campaign)
    .filter(({ completedDate }) => completedDate === null)
    .map(({ platform }) => platform);
}

export function describeStepChange(records: RecordSet, campaign: Campaign, step: CampaignStep): StepChange {
  const isPublishing = isEnteringStep(campaign, step, 'published');
  const unpaidSettlements = hasReachedStep(step, 'published')
    ? listUnpaidAfterPublishing(records, campaign)
    : [];
  const isLeavingSettled = campaign.status === 'settled' && step !== 'settled';
  return {
    campaign,
    step,
    needsStartDate: isStartingRelativeDeadline(campaign, step) && campaign.visitAt === null,
    isPublishing,
    untickedPlatforms: isPublishing ? listUntickedPlatforms(records, campaign) : [],
    automaticSettlement: unpaidSettlements.find(({ isAutomatic }) => isAutomatic) ?? null,
    settlementsToPay: step === 'settled' ? unpaidSettlements : [],
    settlementsToReopen: isLeavingSettled ? listLatestPayments(records, campaign) : [],
  };
}

export function needsAnswers(change: StepChange): boolean {
  const { needsStartDate, isPublishing, settlementsToPay, settlementsToReopen } = change;
  return needsStartDate || isPublishing || settlementsToPay.length > 0 || settlementsToReopen.length > 0;
}

function getStartFields(change: StepChange, startDate: DateString): Partial<CampaignFields> {
  const { campaign, step } = change;
  if (!isStartingRelativeDeadline(campaign, step)) return {};
  if (campaign.visitAt !== null) {
    const visitDate = getSeoulDate(campaign.visitAt);
    return { deadline: campaign.deadline ?? getRelativeDeadline(visitDate, campaign.deadlineOffsetDays) };
  }
  const deadline = getRelativeDeadline(startDate, campaign.deadlineOffsetDays);
  return hasVenueVisit(campaign) ? { deadline, ...createVisit(startDate, null) } : { deadline };
}

function planPlatformPosts(
  records: RecordSet,
  change: StepChange,
  answers: StepAnswers,
  today: DateString,
): Edit[] {
  const { campaign, untickedPlatforms } = change;
  return campaign.platforms.flatMap((platform) => {
    const stored = { postUrl: null, ...findPlatformPost(records, campaign.id, platform) };
    const values = pickChangedFields<Partial<PlatformPostValues>>(stored, {
      postUrl: answers.platformUrls?.[platform],
      completedDate: untickedPlatforms.includes(platform) ? today : undefined,
    });
    return Object.keys(values).length > 0 ? [createPlatformPostEdit(campaign.id, platform, values)] : [];
  });
}

function createPaymentEdit({ id, campaignId }: Settlement, paidDate: DateString | null): Edit {
  return { entity: 'settlement', id, operation: 'upsert', fields: { campaignId, paidDate } };
}

/**
 * Payments are cleared before the status changes and are marked after it. In the other order the
 * derived rules would settle or reopen the campaign in between.
 */
export function planStepChange(
  records: RecordSet,
  change: StepChange,
  today: DateString,
  answers: StepAnswers = {},
): Edit[] {
  const { campaign, step } = change;
  const { startDate = today, paidDate = today, postUrl, expectedPaymentDate } = answers;
  const isKeepingPayment = answers.shouldKeepPayment && step !== 'published';
  const changes = {
    status: step,
    ...getStartFields(change, startDate),
    postUrl,
    expectedPaymentDate,
  };
  return [
    ...(isKeepingPayment
      ? []
      : change.settlementsToReopen.map((settlement) => createPaymentEdit(settlement, null))),
    ...planPlatformPosts(records, change, answers, today),
    ...planCampaignUpdate(records, campaign, changes),
    ...change.settlementsToPay.map((settlement) => createPaymentEdit(settlement, paidDate)),
  ];
}

export function planPlatformTick(
  campaign: Campaign,
  platform: Platform,
  completedDate: DateString | null,
): Edit[] {
  return [createPlatformPostEdit(campaign.id, platform, { completedDate })];
}

/** Returns true when ticking `platform` leaves nothing to post, so that Published is offered. */
export function isLastUntickedPlatform(records: RecordSet, campaign: Campaign, platform: Platform): boolean {
  const untickedPlatforms = listUntickedPlatforms(records, campaign);
  const isInProgress = isAwaitingStep(campaign.status, 'published');
  return isInProgress && untickedPlatforms.length === 1 && untickedPlatforms[0] === platform;
}

export function sumAmounts(settlements: readonly Settlement[]): number {
  return settlements.reduce((sum, { amount }) => sum + amount, 0);
}
