import { MAX_DEADLINE_OFFSET_DAYS } from '../limits';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';
import { normalizeInput } from './text';

const DURATION = /^(\d{1,3})\s*(?:일|days?|(주일?|weeks?))?\s*(?:이?내)?$/i;

/** Parses a number of days from forms such as `7`, `7일 이내` and `2주`. */
export function parseDayCount(text: string): ParseResult<number> {
  const [, digits, weekUnit] = DURATION.exec(normalizeInput(text)) ?? [];
  const dayCount = Number(digits) * (weekUnit ? 7 : 1);
  return dayCount <= MAX_DEADLINE_OFFSET_DAYS ? acceptValue(dayCount) : rejectInput('form.dayCountInvalid');
}
