/** Text limits count Unicode code points, as the server does. */
export const MAX_NAME_LENGTH = 100;
export const MAX_LONG_TEXT_LENGTH = 8000;
export const MAX_URL_LENGTH = 2000;
export const MAX_KEYWORD_COUNT = 50;
export const MAX_DEADLINE_OFFSET_DAYS = 365;
export const MAX_AMOUNT = 10_000_000_000;
export const MAX_RECORDS_PER_ENTITY = 50_000;
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2999-12-31';

export function countCodePoints(text: string): number {
  return [...text].length;
}
