import type { CampaignFormValues } from './campaignFormSchema';
import type { CampaignKind } from '../records';

/** Every row of the form, in display order. The kind selector is above the groups. */
const FIELD_GROUPS = [
  { name: 'basics', fields: ['title', 'brand', 'platforms', 'otherPlatformName', 'agency'] },
  {
    name: 'schedule',
    fields: [
      'visitDate',
      'visitTime',
      'deadline',
      'platformDeadlines',
      'deadlineOffsetDays',
      'visitWindowStart',
      'visitWindowEnd',
      'publishDate',
      'selectedDate',
    ],
  },
  { name: 'money', fields: ['fee', 'manuscriptFee', 'goodsValue', 'expenseAmount', 'expectedPaymentDate'] },
  { name: 'guide', fields: ['contactPhone', 'guideUrl', 'keywords', 'guideText'] },
  { name: 'record', fields: ['postUrl', 'notes'] },
] as const;

export type FieldName = Exclude<keyof CampaignFormValues, 'kind'>;

export interface FieldGroup {
  name: (typeof FIELD_GROUPS)[number]['name'];
  fields: FieldName[];
}

export interface FormLayout {
  primaryGroups: FieldGroup[];
  /** Shown under "more". */
  secondaryGroups: FieldGroup[];
}

const ALL_FIELDS: FieldName[] = FIELD_GROUPS.flatMap((group) => group.fields);
const COMMON_FIELDS: FieldName[] = ['title', 'brand', 'platforms', 'deadline', 'selectedDate'];
const FIELDS_BY_KIND: Record<CampaignKind, FieldName[]> = {
  trial: ['visitDate', 'goodsValue'],
  product: ['deadlineOffsetDays', 'fee', 'goodsValue'],
  visit: ['visitDate', 'deadlineOffsetDays', 'visitWindowStart', 'fee', 'goodsValue'],
  article: ['publishDate', 'manuscriptFee'],
};

/** A row that is always displayed next to another one. */
const PARENT_FIELDS: Partial<Record<FieldName, FieldName>> = {
  otherPlatformName: 'platforms',
  platformDeadlines: 'deadline',
  visitTime: 'visitDate',
  visitWindowEnd: 'visitWindowStart',
};

/** The dates that an analysed notice is expected to state. A draft flags those that are missing. */
export const DRAFT_DATE_FIELDS: readonly FieldName[] = ['visitDate', 'deadline', 'publishDate'];

function getParentField(name: FieldName): FieldName {
  return PARENT_FIELDS[name] ?? name;
}

export function listFilledFields(values: CampaignFormValues): FieldName[] {
  return ALL_FIELDS.filter((name) => typeof values[name] === 'string' && values[name] !== '');
}

type LayoutValues = Pick<CampaignFormValues, 'kind' | 'platforms' | 'platformDeadlines' | 'visitDate'>;

function isFieldApplicable(
  name: FieldName,
  { platforms, platformDeadlines, visitDate }: LayoutValues,
): boolean {
  if (name === 'otherPlatformName') return platforms.includes('other');
  if (name === 'platformDeadlines') {
    // A single platform's own deadline overrides the campaign's, so it must not be hidden.
    return platforms.length > 1 || platforms.some((platform) => platformDeadlines[platform] !== null);
  }
  return name !== 'visitTime' || visitDate !== null;
}

/** `pinnedFields` are shown whatever the kind, so that no value hides under "more". */
export function getFormLayout(values: LayoutValues, pinnedFields: readonly FieldName[]): FormLayout {
  const primaryFields = new Set(
    [...COMMON_FIELDS, ...FIELDS_BY_KIND[values.kind], ...pinnedFields].map(getParentField),
  );
  const listGroups = (isPrimary: boolean): FieldGroup[] =>
    FIELD_GROUPS.map(({ name, fields }) => ({
      name,
      fields: fields.filter(
        (field) => isFieldApplicable(field, values) && primaryFields.has(getParentField(field)) === isPrimary,
      ),
    })).filter((group) => group.fields.length > 0);
  return { primaryGroups: listGroups(true), secondaryGroups: listGroups(false) };
}

export function listFieldsInDisplayOrder({ primaryGroups, secondaryGroups }: FormLayout): FieldName[] {
  return [...primaryGroups, ...secondaryGroups].flatMap((group) => group.fields);
}
