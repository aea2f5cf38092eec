import type { CampaignFields } from '../records';

type Found<Field extends keyof CampaignFields> = { [Name in Field]: CampaignFields[Name] | null };

/** What the server read from a text. A null field was not found. */
export type ExtractedFields = Pick<CampaignFields, 'platforms' | 'visitAllDay' | 'keywords'> &
  Found<
    | 'title'
    | 'brand'
    | 'kind'
    | 'visitAt'
    | 'visitWindowStart'
    | 'visitWindowEnd'
    | 'deadline'
    | 'deadlineOffsetDays'
    | 'publishDate'
    | 'expectedPaymentDate'
    | 'fee'
    | 'manuscriptFee'
    | 'goodsValue'
    | 'contactPhone'
    | 'guideUrl'
  > & { isSelected: boolean };

/** The passage that a field came from. `start` and `end` count code points; `end` is exclusive. */
export interface SourceSpan {
  field: keyof ExtractedFields | 'visitWindow';
  start: number;
  end: number;
}

export interface Analysis {
  draft: ExtractedFields;
  sourceSpans: SourceSpan[];
  /** Null when the text was not analysed. */
  extractorType: 'model' | 'rules' | null;
}

export function hasSchedule(fields: ExtractedFields): boolean {
  const { visitAt, visitWindowStart, visitWindowEnd, deadline, deadlineOffsetDays, publishDate } = fields;
  return [visitAt, visitWindowStart, visitWindowEnd, deadline, deadlineOffsetDays, publishDate].some(
    (value) => value !== null,
  );
}

/** The starting point for entering a campaign by hand when its text cannot be analysed. */
export const EMPTY_ANALYSIS: Analysis = {
  draft: {
    title: null,
    brand: null,
    kind: null,
    platforms: [],
    isSelected: false,
    visitAt: null,
    visitAllDay: false,
    visitWindowStart: null,
    visitWindowEnd: null,
    deadline: null,
    deadlineOffsetDays: null,
    publishDate: null,
    expectedPaymentDate: null,
    fee: null,
    manuscriptFee: null,
    goodsValue: null,
    keywords: [],
    contactPhone: null,
    guideUrl: null,
  },
  sourceSpans: [],
  extractorType: null,
};
