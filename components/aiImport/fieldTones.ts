import type { SourceSpan } from '@/lib/domain/aiImport/analysis';
import type { Tone } from '@/lib/theme/palette';

/** The same colours as the dots of the form's rows. Other fields are neutral. */
export const FIELD_TONES: Partial<Record<SourceSpan['field'], Tone>> = {
  visitAt: 'visit',
  visitWindow: 'visit',
  visitWindowStart: 'visit',
  visitWindowEnd: 'visit',
  deadline: 'deadline',
  deadlineOffsetDays: 'deadline',
  publishDate: 'publication',
  expectedPaymentDate: 'payment',
  fee: 'payment',
  manuscriptFee: 'payment',
  goodsValue: 'payment',
};
