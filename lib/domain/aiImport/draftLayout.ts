import { DRAFT_DATE_FIELDS, listFilledFields, type FieldName } from '../campaign/campaignFormLayout';
import type { CampaignFormValues } from '../campaign/campaignFormSchema';

/** The title is rendered apart, and the guide text is the source text shown above the fields. */
const OMITTED_FIELDS: readonly FieldName[] = ['title', 'guideText'];

/** What the reader checks first comes first, whatever its place in the campaign form. */
const LEADING_FIELDS: readonly FieldName[] = [
  'platforms',
  'otherPlatformName',
  'visitDate',
  'visitTime',
  'visitWindowStart',
  'visitWindowEnd',
  'deadline',
  'publishDate',
  'fee',
  'manuscriptFee',
];

export interface DraftLayout {
  summaryFields: FieldName[];
  /** Shown under "more". */
  otherFields: FieldName[];
}

/** Splits the form's `fields` into those that had a value when the draft opened, with the main dates, and the rest. */
export function getDraftLayout(fields: readonly FieldName[], initialValues: CampaignFormValues): DraftLayout {
  const filledFields = listFilledFields(initialValues);
  const summary = new Set<FieldName>([
    ...DRAFT_DATE_FIELDS,
    ...filledFields,
    'platforms',
    'otherPlatformName',
    'visitTime',
  ]);
  if (!summary.has('manuscriptFee')) summary.add('fee');

  const orderedFields = [...new Set([...LEADING_FIELDS, ...fields])].filter(
    (name) => fields.includes(name) && !OMITTED_FIELDS.includes(name),
  );
  return {
    summaryFields: orderedFields.filter((name) => summary.has(name)),
    otherFields: orderedFields.filter((name) => !summary.has(name)),
  };
}
