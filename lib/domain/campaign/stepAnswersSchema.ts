import { z } from 'zod';

import { pickChangedFields } from './campaignEdits';
import type { DateString } from '../dates';
import { optionalDateSchema, optionalUrlSchema, requiredDateSchema } from '../fieldSchemas';
import { findPlatformPost } from './platformPosts';
import { PLATFORMS, type Platform, type RecordSet } from '../records';
import type { StepAnswers, StepChange } from './stepChange';

export const stepAnswersSchema = z.object({
  startDate: requiredDateSchema,
  paidDate: requiredDateSchema,
  expectedPaymentDate: optionalDateSchema,
  postUrl: optionalUrlSchema,
  platformUrls: z.record(z.enum(PLATFORMS), optionalUrlSchema),
});

export type StepAnswerValues = z.input<typeof stepAnswersSchema>;
export type StepAnswerOutput = z.output<typeof stepAnswersSchema>;

export function createStepAnswerValues(
  records: RecordSet,
  change: StepChange,
  today: DateString,
): StepAnswerValues {
  const { campaign, automaticSettlement } = change;
  const getUrl = (platform: Platform): string =>
    findPlatformPost(records, campaign.id, platform)?.postUrl ?? '';
  return {
    startDate: today,
    paidDate: today,
    expectedPaymentDate: automaticSettlement?.expectedDate ?? null,
    postUrl: campaign.postUrl ?? '',
    platformUrls: {
      blog: getUrl('blog'),
      instagram: getUrl('instagram'),
      youtube: getUrl('youtube'),
      other: getUrl('other'),
    },
  };
}

/** Omits the stored values that the user left alone. */
export function getStepAnswers(initialValues: StepAnswerValues, output: StepAnswerOutput): StepAnswers {
  const { startDate, paidDate, expectedPaymentDate, postUrl, platformUrls } = output;
  const baseline = stepAnswersSchema.safeParse(initialValues).data;
  return {
    startDate,
    paidDate,
    ...pickChangedFields(baseline ?? {}, { expectedPaymentDate, postUrl }),
    platformUrls: pickChangedFields(baseline?.platformUrls ?? {}, platformUrls),
  };
}
