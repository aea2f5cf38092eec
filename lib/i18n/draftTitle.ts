import type { ExtractedFields } from '@/lib/domain/aiImport/analysis';
import { getLeadingDate } from '@/lib/domain/aiImport/draftFields';
import type { DateString } from '@/lib/domain/dates';
import { countCodePoints, MAX_NAME_LENGTH } from '@/lib/domain/limits';

import type { Translator } from './translator';

/** Returns the title from the text, else one made of the brand or date and the kind, so a draft can always be saved. */
export function proposeTitle(
  { t, formatDate }: Translator,
  fields: ExtractedFields,
  today: DateString,
): string {
  if (fields.title !== null) return fields.title;
  const subject = fields.brand ?? formatDate(getLeadingDate(fields, today), 'short');
  const title = t(`aiImport.titleOf_${fields.kind ?? 'campaign'}`, { subject });
  return countCodePoints(title) <= MAX_NAME_LENGTH ? title : subject;
}
