import { acceptValue, rejectInput, type ParseResult } from './parseResult';
import { normalizeInput } from './text';

/** Spaces, dots, parentheses and the Unicode dashes that word processors substitute for hyphens. */
const SEPARATORS = /[\s.()\-\u2010-\u2015\u2212]/g;
/** +82, 0082 or 82, with or without the trunk prefix 0. */
const KOREAN_COUNTRY_CODE = /^(?:\+|00)?820?(?=\d{8,})/;
const FOREIGN_NUMBER = /^\+(?!82)[1-9]\d{6,14}$/;

/** The capture groups of each pattern are the hyphen-separated groups of the number. */
const MOBILE_PATTERNS = [/^(010)(\d{4})(\d{4})$/, /^(01[16-9])(\d{3,4})(\d{4})$/];
const SERVICE_PATTERN = /^0?(1[568]\d{2})(\d{4})$/;
const KOREAN_PATTERNS = [
  ...MOBILE_PATTERNS,
  /^(02|03[1-3]|04[1-4]|05[1-5]|06[1-4]|0[78]0)(\d{3,4})(\d{4})$/,
  /^(050\d)(\d{3,4})(\d{4})$/,
  SERVICE_PATTERN,
];

/** Returns a Korean number in national form and any other number unchanged, both without separators. */
function normalizeNumber(text: string): string {
  return normalizeInput(text).replace(/^tel:/i, '').replace(SEPARATORS, '').replace(KOREAN_COUNTRY_CODE, '0');
}

function formatKoreanNumber(nationalNumber: string): string | undefined {
  const match = KOREAN_PATTERNS.map((pattern) => pattern.exec(nationalNumber)).find(Boolean);
  return match?.slice(1).join('-');
}

/** Parses any number that can be dialled. Korean numbers are hyphenated; others are in E.164 form. */
export function parseContactPhone(text: string): ParseResult<string> {
  const number = normalizeNumber(text);
  const formattedNumber = FOREIGN_NUMBER.test(number) ? number : formatKoreanNumber(number);
  return formattedNumber === undefined ? rejectInput('form.phoneInvalid') : acceptValue(formattedNumber);
}

/** Parses a Korean mobile number into E.164 form, such as `+821012345678`. */
export function parseMobilePhone(text: string): ParseResult<string> {
  const number = normalizeNumber(text);
  if (MOBILE_PATTERNS.some((pattern) => pattern.test(number))) return acceptValue(`+82${number.slice(1)}`);
  return rejectInput(parseContactPhone(text).isValid ? 'form.phoneNotMobile' : 'form.phoneInvalid');
}

/** Returns `010-1234-5678` for `+821012345678`, and `phone` itself when it cannot be parsed. */
export function formatPhone(phone: string): string {
  const result = parseContactPhone(phone);
  return result.isValid ? result.value : phone;
}

/** Keeps only digits and a leading plus, so that a stored value cannot inject dialler codes. */
export function getTelUrl(phone: string): string {
  return `tel:${normalizeInput(phone).replace(/(?!^\+)\D/g, '')}`;
}
