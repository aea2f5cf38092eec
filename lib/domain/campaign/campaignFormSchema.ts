import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import {
  createVisit,
  getRelativeDeadline,
  pickChangedFields,
  splitVisit,
  type DeadlinesByPlatform,
} from './campaignEdits';
import type { DateString } from '../dates';
import { DEFAULT_FIELDS } from '../defaults';
import {
  amountSchema,
  keywordsSchema,
  optionalContactPhoneSchema,
  optionalDateSchema,
  optionalDayCountSchema,
  optionalLongTextSchema,
  optionalNameSchema,
  optionalUrlSchema,
  requiredNameSchema,
} from '../fieldSchemas';
import { CAMPAIGN_KINDS, PLATFORMS, type CampaignFields } from '../records';

const inputSchema = z.object({
  title: requiredNameSchema,
  kind: z.enum(CAMPAIGN_KINDS),
  platforms: z.array(z.enum(PLATFORMS)),
  otherPlatformName: optionalNameSchema,
  brand: optionalNameSchema,
  agency: optionalNameSchema,
  selectedDate: optionalDateSchema,
  visitDate: optionalDateSchema,
  visitTime: z.string().nullable(),
  visitWindowStart: optionalDateSchema,
  visitWindowEnd: optionalDateSchema,
  deadline: optionalDateSchema,
  deadlineOffsetDays: optionalDayCountSchema,
  platformDeadlines: z.record(z.enum(PLATFORMS), optionalDateSchema),
  publishDate: optionalDateSchema,
  fee: amountSchema,
  manuscriptFee: amountSchema,
  goodsValue: amountSchema,
  expenseAmount: amountSchema,
  expectedPaymentDate: optionalDateSchema,
  contactPhone: optionalContactPhoneSchema,
  guideUrl: optionalUrlSchema,
  keywords: keywordsSchema,
  guideText: optionalLongTextSchema,
  postUrl: optionalUrlSchema,
  notes: optionalLongTextSchema,
});

export const campaignFormSchema = inputSchema
  .refine(
    ({ visitWindowStart: start, visitWindowEnd: end }) => start === null || end === null || start <= end,
    {
      path: ['visitWindowEnd'],
      message: 'form.windowEndsBeforeStart',
      // By default a refinement is skipped while any other field is invalid.
      when: () => true,
    },
  )
  .transform(({ visitDate, visitTime, platformDeadlines, platforms, ...otherFields }) => ({
    fields: {
      ...otherFields,
      ...createVisit(visitDate, visitTime),
      platforms: PLATFORMS.filter((platform) => platforms.includes(platform)),
    },
    platformDeadlines,
  }));

export type CampaignFormValues = z.input<typeof campaignFormSchema>;
export type CampaignFormOutput = z.output<typeof campaignFormSchema>;

function formatAmountInput(amount: number): string {
  return amount === 0 ? '' : amount.toLocaleString('en-US');
}

export function createCampaignFormValues(
  initialFields: Partial<CampaignFields>,
  platformDeadlines: DeadlinesByPlatform = {},
): CampaignFormValues {
  const fields: Omit<CampaignFields, 'createdAt'> = {
    title: '',
    ...DEFAULT_FIELDS.campaign,
    ...initialFields,
  };
  return {
    title: fields.title,
    kind: fields.kind,
    platforms: fields.platforms,
    otherPlatformName: fields.otherPlatformName ?? '',
    brand: fields.brand ?? '',
    agency: fields.agency ?? '',
    selectedDate: fields.selectedDate,
    ...splitVisit(fields),
    visitWindowStart: fields.visitWindowStart,
    visitWindowEnd: fields.visitWindowEnd,
    deadline: fields.deadline,
    deadlineOffsetDays: String(fields.deadlineOffsetDays ?? ''),
    platformDeadlines: { blog: null, instagram: null, youtube: null, other: null, ...platformDeadlines },
    publishDate: fields.publishDate,
    fee: formatAmountInput(fields.fee),
    manuscriptFee: formatAmountInput(fields.manuscriptFee),
    goodsValue: formatAmountInput(fields.goodsValue),
    expenseAmount: formatAmountInput(fields.expenseAmount),
    expectedPaymentDate: fields.expectedPaymentDate,
    contactPhone: fields.contactPhone ?? '',
    guideUrl: fields.guideUrl ?? '',
    keywords: fields.keywords.join(', '),
    guideText: fields.guideText ?? '',
    postUrl: fields.postUrl ?? '',
    notes: fields.notes ?? '',
  };
}

/**
 * Returns what the user changed since the form opened. Both sides go through the schema, so that
 * an untouched field is never sent and cannot overwrite an edit from another device. When the stored
 * values do not pass the schema, the comparison is with `initialFields` as they are.
 */
export function getCampaignFormChanges(
  initialFields: Partial<CampaignFields>,
  initialValues: CampaignFormValues,
  output: CampaignFormOutput,
): { fields: Partial<CampaignFields>; platformDeadlines: DeadlinesByPlatform } {
  const baseline = campaignFormSchema.safeParse(initialValues).data;
  return {
    fields: pickChangedFields(baseline?.fields ?? initialFields, output.fields),
    platformDeadlines: pickChangedFields(initialValues.platformDeadlines, output.platformDeadlines),
  };
}

/** Returns the day `deadlineOffsetDays` after the form's visit, else after `deliveryDate`, or null. */
export function getFormRelativeDeadline(
  values: CampaignFormValues,
  deliveryDate: DateString | null,
): DateString | null {
  const offsetDays = optionalDayCountSchema.safeParse(values.deadlineOffsetDays).data ?? null;
  return getRelativeDeadline(values.visitDate ?? deliveryDate, offsetDays);
}

export function hasFormFieldChanged(original: CampaignFields, current: CampaignFields): boolean {
  return !isEqual(createCampaignFormValues(original), createCampaignFormValues(current));
}
