/**
 * Zod schemas from the text of a form field to the value that is stored. Every error message is a
 * key of the `form` message scope.
 */
import { z } from 'zod';

import {
  countCodePoints,
  MAX_DATE,
  MAX_KEYWORD_COUNT,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MIN_DATE,
} from './limits';
import { parseAmount } from './parsers/amount';
import { parseDayCount } from './parsers/dayCount';
import { parseEmail } from './parsers/email';
import { parseKeywords } from './parsers/keywords';
import type { ParseResult } from './parsers/parseResult';
import { parseContactPhone, parseMobilePhone } from './parsers/phone';
import { cleanMultilineText, cleanSingleLineText, isBlank } from './parsers/text';
import { parseUrl } from './parsers/url';

function createOptionalSchema<Value>(parse: (text: string) => ParseResult<Value>) {
  return z.string().transform((text, context) => {
    if (isBlank(text)) return null;
    const result = parse(text);
    if (result.isValid) return result.value;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
}

function isWithinNameLimit(name: string): boolean {
  return countCodePoints(name) <= MAX_NAME_LENGTH;
}

/** Returns true for an existing calendar day, written `yyyy-mm-dd`, that the server accepts. */
export function isValidDate(text: string): boolean {
  return z.iso.date().safeParse(text).success && text >= MIN_DATE && text <= MAX_DATE;
}

const requiredTextSchema = z.string('form.required');
const nameSchema = z.string().transform(cleanSingleLineText).refine(isWithinNameLimit, 'form.nameTooLong');

/** One line of 1 to 100 characters. */
export const requiredNameSchema = nameSchema.refine((name) => name !== '', 'form.required');
export const optionalNameSchema = nameSchema.transform((name) => name || null);

export const optionalLongTextSchema = z
  .string()
  .transform(cleanMultilineText)
  .refine((text) => countCodePoints(text) <= MAX_LONG_TEXT_LENGTH, 'form.textTooLong')
  .transform((text) => text || null);

export const optionalAmountSchema = createOptionalSchema(parseAmount);
/** An empty field is 0 won. */
export const amountSchema = optionalAmountSchema.transform((amount) => amount ?? 0);
export const requiredAmountSchema = optionalAmountSchema.pipe(z.number('form.required'));

export const optionalDayCountSchema = createOptionalSchema(parseDayCount);
export const optionalUrlSchema = createOptionalSchema(parseUrl);
export const optionalContactPhoneSchema = createOptionalSchema(parseContactPhone);
/** Yields E.164 form. */
export const mobilePhoneSchema = createOptionalSchema(parseMobilePhone).pipe(requiredTextSchema);
export const emailSchema = createOptionalSchema(parseEmail).pipe(requiredTextSchema);

export const optionalDateSchema = z.string().refine(isValidDate, 'form.dateInvalid').nullable();
export const requiredDateSchema = optionalDateSchema.pipe(requiredTextSchema);

export const keywordsSchema = z
  .string()
  .transform(parseKeywords)
  .refine((keywords) => keywords.length <= MAX_KEYWORD_COUNT, 'form.keywordsTooMany')
  .refine((keywords) => keywords.every(isWithinNameLimit), 'form.keywordTooLong');
