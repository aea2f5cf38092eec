import isEqual from 'fast-deep-equal';

import { addDays, getSeoulDate, getSeoulTime, toInstant, type DateString, type TimeString } from '../dates';
import { DEFAULT_FIELDS } from '../defaults';
import { MAX_AMOUNT, MAX_DATE } from '../limits';
import { findPlatformPost } from './platformPosts';
import { getPlatformPostId } from '../recordIds';
import {
  PLATFORMS,
  type Campaign,
  type CampaignFields,
  type Edit,
  type Platform,
  type PlatformPostFields,
  type RecordSet,
  type Settlement,
} from '../records';
import type { Visit } from './visitConflicts';
import { isSettlementPaid, listCampaignSettlements } from '../settlement/settlements';
import { hasReachedStep } from '../status';

export type PlatformPostValues = Omit<PlatformPostFields, 'campaignId' | 'platform'>;

/** A platform's own deadline. Null means the campaign's deadline. */
export type DeadlinesByPlatform = Partial<Record<Platform, DateString | null>>;

export type NewCampaignFields = Partial<Omit<CampaignFields, 'status' | 'createdAt'>> & { title: string };

export interface NewCampaign {
  id: string;
  fields: NewCampaignFields;
  platformDeadlines?: DeadlinesByPlatform;
  isSelectionNotice?: boolean;
}

export interface FeeChangeOffer {
  previousAmount: number;
  amount: number;
  edits: Edit[];
}

export function createCampaignEdit(id: string, fields: Partial<CampaignFields>): Edit {
  return { entity: 'campaign', id, operation: 'upsert', fields };
}

export function createPlatformPostEdit(
  campaignId: string,
  platform: Platform,
  values: Partial<PlatformPostValues>,
): Edit {
  const id = getPlatformPostId(campaignId, platform);
  return { entity: 'platformPost', id, operation: 'upsert', fields: { campaignId, platform, ...values } };
}

export function createVisit(date: DateString | null, time: TimeString | null): Visit {
  if (date === null) return { visitAt: null, visitAllDay: false };
  return { visitAt: toInstant(date, time ?? undefined), visitAllDay: time === null };
}

/** The inverse of `createVisit`. */
export function splitVisit({ visitAt, visitAllDay }: Visit): {
  visitDate: DateString | null;
  visitTime: TimeString | null;
} {
  return {
    visitDate: visitAt && getSeoulDate(visitAt),
    visitTime: visitAt && !visitAllDay ? getSeoulTime(visitAt) : null,
  };
}

/** Returns the day `offsetDays` after the visit or delivery, or null when either is unknown. */
export function getRelativeDeadline(
  startDate: DateString | null,
  offsetDays: number | null,
): DateString | null {
  if (startDate === null || offsetDays === null) return null;
  const deadline = addDays(startDate, offsetDays);
  return deadline > MAX_DATE ? MAX_DATE : deadline;
}

/** The delivery date is not stored, so it is computed from the relative deadline of a received campaign. */
export function getDeliveryDate(fields: Partial<CampaignFields>): DateString | null {
  const { status = 'applied', visitAt, deadline, deadlineOffsetDays = null } = fields;
  if (!hasReachedStep(status, 'visited') || visitAt || !deadline || deadlineOffsetDays === null) return null;
  return addDays(deadline, -deadlineOffsetDays);
}

/** Returns the stated deadline, else the one that follows from the visit and `deadlineOffsetDays`. */
export function getInitialDeadline(fields: Partial<CampaignFields>): DateString | null {
  const visitDate = fields.visitAt ? getSeoulDate(fields.visitAt) : null;
  return fields.deadline ?? getRelativeDeadline(visitDate, fields.deadlineOffsetDays ?? null);
}

/** Returns the defined entries of `values` that differ from `baseline`. Arrays are compared by content. */
export function pickChangedFields<Values extends object>(
  baseline: Partial<Values>,
  values: Values,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([key, value]) => value !== undefined && !isEqual(value, baseline[key as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

export function getOwnDeadlines(records: RecordSet, campaignId: string): DeadlinesByPlatform {
  return Object.fromEntries(
    PLATFORMS.map((platform) => [
      platform,
      findPlatformPost(records, campaignId, platform)?.deadline ?? null,
    ]),
  );
}

export function planPlatformDeadlines(
  records: RecordSet,
  campaignId: string,
  deadlines: DeadlinesByPlatform,
): Edit[] {
  const changes = pickChangedFields(getOwnDeadlines(records, campaignId), deadlines);
  return PLATFORMS.filter((platform) => platform in changes).map((platform) =>
    createPlatformPostEdit(campaignId, platform, { deadline: changes[platform] }),
  );
}

export function planNewCampaign(records: RecordSet, newCampaign: NewCampaign): Edit[] {
  const { id, fields, platformDeadlines = {}, isSelectionNotice = false } = newCampaign;
  const status = isSelectionNotice || fields.selectedDate ? 'selected' : 'applied';
  const values: Partial<CampaignFields> = { ...fields, status, deadline: getInitialDeadline(fields) };
  return [
    createCampaignEdit(id, pickChangedFields(DEFAULT_FIELDS.campaign, values)),
    ...planPlatformDeadlines(records, id, platformDeadlines),
  ];
}

function findUnpaidAutomaticSettlement(records: RecordSet, campaignId: string): Settlement | undefined {
  return listCampaignSettlements(records, campaignId).find(
    (settlement) => settlement.isAutomatic && !isSettlementPaid(settlement),
  );
}

/** A changed `expectedPaymentDate` also moves the unpaid automatic settlement. */
export function planCampaignUpdate(
  records: RecordSet,
  campaign: Campaign,
  changes: Partial<CampaignFields>,
): Edit[] {
  if (Object.keys(changes).length === 0) return [];

  const edits = [createCampaignEdit(campaign.id, changes)];
  const settlement = findUnpaidAutomaticSettlement(records, campaign.id);
  if (settlement && changes.expectedPaymentDate !== undefined) {
    const fields = { expectedDate: changes.expectedPaymentDate };
    edits.push({ entity: 'settlement', id: settlement.id, operation: 'upsert', fields });
  }
  return edits;
}

/** Returns the offer to bring the unpaid automatic settlement in line with changed fees, if one applies. */
export function getFeeChangeOffer(
  records: RecordSet,
  campaign: Campaign,
  changes: Partial<CampaignFields>,
): FeeChangeOffer | null {
  const settlement = findUnpaidAutomaticSettlement(records, campaign.id);
  const { fee, manuscriptFee } = { ...campaign, ...changes };
  const hasTotalChanged = fee + manuscriptFee !== campaign.fee + campaign.manuscriptFee;
  const amount = Math.min(fee + manuscriptFee, MAX_AMOUNT);
  if (!settlement || !hasTotalChanged || amount === settlement.amount) return null;

  return {
    previousAmount: settlement.amount,
    amount,
    edits: [{ entity: 'settlement', id: settlement.id, operation: 'upsert', fields: { amount } }],
  };
}

/** Books or rebooks the visit and moves a relative deadline with it. */
export function planBooking(campaign: Campaign, date: DateString, time: TimeString | null): Edit[] {
  const deadline = getRelativeDeadline(date, campaign.deadlineOffsetDays);
  return [createCampaignEdit(campaign.id, { ...createVisit(date, time), ...(deadline && { deadline }) })];
}

/** A deadline chosen by hand replaces the relative rule, which would otherwise overwrite it later. */
export function planFixedDeadline(campaign: Campaign, deadline: DateString): Edit[] {
  return [createCampaignEdit(campaign.id, { deadline, deadlineOffsetDays: null })];
}

/** Returns the terms that repeat in another round of a campaign: no date, progress, post or link. */
export function getDuplicateFields(campaign: Campaign): NewCampaignFields {
  return {
    title: campaign.title,
    brand: campaign.brand,
    agency: campaign.agency,
    kind: campaign.kind,
    platforms: campaign.platforms,
    otherPlatformName: campaign.otherPlatformName,
    deadlineOffsetDays: campaign.deadlineOffsetDays,
    fee: campaign.fee,
    manuscriptFee: campaign.manuscriptFee,
    goodsValue: campaign.goodsValue,
    expenseAmount: campaign.expenseAmount,
    notes: campaign.notes,
    contactPhone: campaign.contactPhone,
    guideUrl: campaign.guideUrl,
    guideText: campaign.guideText,
    keywords: campaign.keywords,
  };
}
