import { MAX_AMOUNT } from '../limits';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';
import { normalizeInput } from './text';

/** Korean Windows fonts draw the backslash as a won sign, so pasted amounts can start with one. */
const CURRENCY_PREFIX = /^(?:₩|\\|krw)/;
const CURRENCY_SUFFIX = /(?:원|won|krw|₩)$/;
const HANGUL_DIGITS = '영일이삼사오육칠팔구';
const MAX_INPUT_LENGTH = 64;

/** In descending order. `k` is the English shorthand for a thousand. */
const UNITS = [
  { symbol: '억', multiplier: 100_000_000 },
  { symbol: '만', multiplier: 10_000 },
  { symbol: '천', multiplier: 1_000 },
  { symbol: 'k', multiplier: 1_000 },
  { symbol: '백', multiplier: 100 },
  { symbol: '십', multiplier: 10 },
];

/**
 * Speech drops the last unit: 3만 5 means 35,000 and 1억 2천 means 120,000,000, but both also have
 * a literal reading. A dot before three digits may be a thousands separator.
 */
const AMBIGUOUS_PATTERNS = [/[만천k]\d$/, /억[^만]+$/, /^\d{1,3}(?:\.\d{3})+$/];

/** Evaluates digits and units by splitting at the largest unit. Returns NaN for any other text. */
function evaluateNumeral(numeral: string, units = UNITS): number {
  const [unit, ...smallerUnits] = units;
  if (unit === undefined) return /^\d+(?:\.\d+)?$/.test(numeral) ? Number(numeral) : NaN;

  const unitIndex = numeral.indexOf(unit.symbol);
  if (unitIndex === -1) return evaluateNumeral(numeral, smallerUnits);

  const head = numeral.slice(0, unitIndex);
  const tail = numeral.slice(unitIndex + 1);
  const coefficient = head === '' ? 1 : evaluateNumeral(head, smallerUnits);
  const remainder = tail === '' ? 0 : evaluateNumeral(tail, smallerUnits);
  const hasOverlappingParts = remainder >= unit.multiplier || (tail !== '' && !Number.isInteger(coefficient));
  // toPrecision removes the binary rounding error of a product such as 1.1 * 10,000.
  return hasOverlappingParts ? NaN : Number((coefficient * unit.multiplier + remainder).toPrecision(15));
}

/** Spaces between digits are allowed only as the thousands separators of a single number. */
function hasTwoNumbers(input: string): boolean {
  const digitRuns = input.match(/\d[\d,\s]*\d/g) ?? [];
  const hasSplitRun = digitRuns.some((run) => /\s/.test(run) && !/^\d{1,3}(?:,? \d{3})+$/.test(run));
  return hasSplitRun || /[영일이삼사오육칠팔구]{2}/.test(input);
}

/** Parses whole won from forms such as `50000`, `₩50,000`, `5만`, `1.5만`, `3만 5천원` and `오만원`. */
export function parseAmount(text: string): ParseResult<number> {
  const input = normalizeInput(text).toLowerCase();
  if (input.length > MAX_INPUT_LENGTH || hasTwoNumbers(input)) return rejectInput('form.amountInvalid');
  // A comma before one digit and a unit may be a decimal comma.
  if (/,\d\s*[억만천k]/.test(input)) return rejectInput('form.amountAmbiguous');

  // Commas may be at any index, because the user edits a formatted value in place.
  const numeral = input
    .replace(/[\s,]/g, '')
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '')
    .replace(/[영일이삼사오육칠팔구]/g, (digit) => String(HANGUL_DIGITS.indexOf(digit)));
  if (/^[-−]₩?\d/.test(numeral)) return rejectInput('form.amountNegative');
  if (numeral.startsWith('k')) return rejectInput('form.amountInvalid');
  if (AMBIGUOUS_PATTERNS.some((pattern) => pattern.test(numeral))) return rejectInput('form.amountAmbiguous');

  const amount = evaluateNumeral(numeral);
  if (Number.isNaN(amount)) return rejectInput('form.amountInvalid');
  if (amount > MAX_AMOUNT) return rejectInput('form.amountTooLarge');
  return Number.isInteger(amount) ? acceptValue(amount) : rejectInput('form.amountFractional');
}
