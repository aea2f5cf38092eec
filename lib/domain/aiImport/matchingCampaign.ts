import { getDeliveryDate, getRelativeDeadline, pickChangedFields } from '../campaign/campaignEdits';
import { getSeoulDate } from '../dates';
import { countCodePoints, MAX_LONG_TEXT_LENGTH } from '../limits';
import { normalizeInput } from '../parsers/text';
import type { Campaign, CampaignFields, RecordSet } from '../records';
import { hasReachedStep } from '../status';

const MIN_BRAND_LENGTH = 2;
/** A shorter title, such as "카페", occurs in too many unrelated texts. */
const MIN_TITLE_LENGTH = 4;

/** The terms that a later notice can change. Names, kind and platforms stay as the user saved them. */
export const UPDATABLE_FIELDS = [
  'visitAt',
  'visitWindowStart',
  'visitWindowEnd',
  'deadline',
  'deadlineOffsetDays',
  'publishDate',
  'expectedPaymentDate',
  'fee',
  'manuscriptFee',
  'goodsValue',
] as const;

export type UpdatableField = (typeof UPDATABLE_FIELDS)[number];
export type NoticeChanges = Partial<Pick<CampaignFields, UpdatableField | 'visitAllDay'>>;

function foldText(text: string): string {
  return normalizeInput(text).toLowerCase().replace(/\s/g, '');
}

/** Returns the number of characters by which the text names `campaign`; 0 when it does not. */
function measureMatch(campaign: Campaign, foldedText: string, foldedBrand: string): number {
  const title = foldText(campaign.title);
  const brand = foldText(campaign.brand ?? '');
  return Math.max(
    title.length >= MIN_TITLE_LENGTH && foldedText.includes(title) ? title.length : 0,
    brand.length >= MIN_BRAND_LENGTH && foldedText.includes(brand) ? brand.length : 0,
    foldedBrand.length >= MIN_BRAND_LENGTH && title.includes(foldedBrand) ? foldedBrand.length : 0,
  );
}

/** Returns the open campaign that `text` names most fully, the most recently edited one among equals. */
export function findMatchingCampaign(
  campaigns: RecordSet['campaign'],
  text: string,
  brand: string | null,
): Campaign | undefined {
  const [foldedText, foldedBrand] = [foldText(text), foldText(brand ?? '')];
  return [...campaigns.values()]
    .filter(({ status }) => status !== 'cancelled' && !hasReachedStep(status, 'published'))
    .map((campaign) => ({ campaign, length: measureMatch(campaign, foldedText, foldedBrand) }))
    .filter(({ length }) => length > 0)
    .sort(
      (first, second) => second.length - first.length || second.campaign.updatedAt - first.campaign.updatedAt,
    )[0]?.campaign;
}

/** Returns the terms of `campaign` that the notice changes. A term that the notice omits is kept. */
export function getNoticeChanges(campaign: Campaign, notice: Partial<CampaignFields>): NoticeChanges {
  const statedFields = UPDATABLE_FIELDS.filter(
    (field) =>
      field !== 'visitAt' && (notice[field] || (field === 'deadlineOffsetDays' && notice[field] === 0)),
  ).filter((field) => !(isCashField(field) && isSameCashTotal(campaign, notice)));
  const stated: NoticeChanges = Object.fromEntries(statedFields.map((field) => [field, notice[field]]));

  const visit = getVisitChange(campaign, notice);
  const offsetDays = stated.deadlineOffsetDays ?? campaign.deadlineOffsetDays;
  const visitAt = visit.visitAt ?? campaign.visitAt;
  const hasNewOffset = offsetDays !== campaign.deadlineOffsetDays;
  const startDate = visitAt ? getSeoulDate(visitAt) : getDeliveryDate(campaign);
  const relativeDeadline = getRelativeDeadline(startDate, offsetDays);
  if (stated.deadline && stated.deadline !== relativeDeadline) {
    // The earlier rule would overwrite the stated deadline at the next booking or delivery.
    stated.deadlineOffsetDays ??= null;
  } else if (relativeDeadline && (visit.visitAt || hasNewOffset)) {
    stated.deadline = relativeDeadline;
  }
  return { ...pickChangedFields<NoticeChanges>(campaign, stated), ...visit };
}

function isCashField(field: UpdatableField): boolean {
  return field === 'fee' || field === 'manuscriptFee';
}

/** A reminder may call the saved fee 원고료; adding it under the other name would double the income. */
function isSameCashTotal(
  campaign: Campaign,
  { fee = 0, manuscriptFee = 0 }: Partial<CampaignFields>,
): boolean {
  return fee + manuscriptFee === campaign.fee + campaign.manuscriptFee;
}

/** A reminder that names the booked day without its time does not erase the time. */
function getVisitChange(campaign: Campaign, notice: Partial<CampaignFields>): NoticeChanges {
  const { visitAt, visitAllDay = false } = notice;
  if (!visitAt) return {};
  const isSameVisit =
    campaign.visitAt !== null &&
    (visitAllDay
      ? getSeoulDate(visitAt) === getSeoulDate(campaign.visitAt)
      : !campaign.visitAllDay && Date.parse(visitAt) === Date.parse(campaign.visitAt));
  return isSameVisit ? {} : { visitAt, visitAllDay };
}

/** Returns the guide fields after a notice: its text goes above the earlier guide, and its details fill the gaps. */
export function getGuideChanges(
  campaign: Campaign,
  notice: Partial<CampaignFields>,
): Partial<CampaignFields> {
  const earlierText = campaign.guideText ?? '';
  const guideText = [notice.guideText, earlierText].filter(Boolean).join('\n\n');
  const canAddText =
    !earlierText.includes(notice.guideText ?? '') && countCodePoints(guideText) <= MAX_LONG_TEXT_LENGTH;
  return pickChangedFields<Partial<CampaignFields>>(campaign, {
    guideText: canAddText ? guideText : undefined,
    contactPhone: campaign.contactPhone ?? notice.contactPhone,
    guideUrl: campaign.guideUrl ?? notice.guideUrl,
    keywords: campaign.keywords.length > 0 ? undefined : notice.keywords,
  });
}
