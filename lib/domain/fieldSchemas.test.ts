import type { ZodType } from 'zod';

import {
  amountSchema,
  emailSchema,
  keywordsSchema,
  optionalAmountSchema,
  optionalDateSchema,
  optionalDayCountSchema,
  optionalLongTextSchema,
  optionalNameSchema,
  requiredAmountSchema,
  requiredNameSchema,
} from './fieldSchemas';

function listErrors(schema: ZodType, text: string): string[] {
  return schema.safeParse(text).error?.issues.map((issue) => issue.message) ?? [];
}

describe('names', () => {
  test('become one trimmed NFC line', () => {
    expect(requiredNameSchema.parse(' 성수\r\n\t카페 '.normalize('NFD'))).toBe('성수 카페');
  });

  test('lose NUL and lone surrogates but keep joined emoji', () => {
    expect(requiredNameSchema.parse('a\u0000\uD83D👩‍🍳')).toBe('a👩‍🍳');
  });

  test.each(['', '  ', '\u200B', '\u3164'])('count %j as missing', (text) => {
    expect(listErrors(requiredNameSchema, text)).toEqual(['form.required']);
  });

  test('may have 100 code points', () => {
    expect(listErrors(requiredNameSchema, '😀'.repeat(100))).toEqual([]);
  });

  test('may not have 101 code points', () => {
    expect(listErrors(requiredNameSchema, '가'.repeat(101))).toEqual(['form.nameTooLong']);
  });

  test('are null when optional and empty', () => {
    expect(optionalNameSchema.parse(' ')).toBeNull();
  });
});

describe('long text', () => {
  test('keeps its line breaks', () => {
    expect(optionalLongTextSchema.parse('사진 15장\r\n\r\n지도 첨부\n')).toBe('사진 15장\n\n지도 첨부');
  });

  test('may not exceed 8,000 code points', () => {
    expect(listErrors(optionalLongTextSchema, 'a'.repeat(8001))).toEqual(['form.textTooLong']);
  });
});

describe('an empty amount', () => {
  test('is 0 by default', () => expect(amountSchema.parse('')).toBe(0));
  test('is null when optional', () => expect(optionalAmountSchema.parse('')).toBeNull());
  test('is refused when required', () =>
    expect(listErrors(requiredAmountSchema, '')).toEqual(['form.required']));
});

test('an invalid required value reports only its cause', () => {
  expect(listErrors(emailSchema, 'me')).toEqual(['form.emailInvalid']);
});

test.each([
  ['0', 0],
  ['７', 7],
  ['7일 이내', 7],
  ['2주', 14],
  ['10 days', 10],
])('the day count %j is %i', (text, expected) => {
  expect(optionalDayCountSchema.parse(text)).toBe(expected);
});

test.each(['366', '-1', '1.5', '곧'])('the day count %j is refused', (text) => {
  expect(listErrors(optionalDayCountSchema, text)).toEqual(['form.dayCountInvalid']);
});

test.each(['2027-02-29', '1899-12-31', '3000-01-01', '6/20'])('the date %s is refused', (text) => {
  expect(listErrors(optionalDateSchema, text)).toEqual(['form.dateInvalid']);
});

describe('keywords', () => {
  test('split at commas, line breaks and hashes, without duplicates', () => {
    expect(keywordsSchema.parse('성수 맛집, #파스타 #데이트\n파스타')).toEqual([
      '성수 맛집',
      '파스타',
      '데이트',
    ]);
  });

  test('may not number more than 50', () => {
    const text = Array.from({ length: 51 }, (_, index) => `#${index}`).join(' ');
    expect(listErrors(keywordsSchema, text)).toEqual(['form.keywordsTooMany']);
  });
});
