import fc from 'fast-check';

import { formatPhone, getTelUrl, parseContactPhone, parseMobilePhone } from './phone';

const PROPERTY_OPTIONS = { seed: 20270615, numRuns: 500 };

describe('parseContactPhone', () => {
  test.each([
    ['01012345678', '010-1234-5678'],
    ['010 1234 5678', '010-1234-5678'],
    ['010.1234.5678', '010-1234-5678'],
    ['０１０－１２３４－５６７８', '010-1234-5678'],
    ['\u202A+82 10\u20111234\u20115678\u202C', '010-1234-5678'],
    ['+82 (0)2 123 4567', '02-123-4567'],
    ['02)1234-5678', '02-1234-5678'],
    ['tel:0311234567', '031-123-4567'],
    ['050712345678', '0507-1234-5678'],
    ['1588 1234', '1588-1234'],
    ['+82 1588 1234', '1588-1234'],
    ['+81 3 1234 5678', '+81312345678'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseContactPhone(text)).toEqual({ isValid: true, value: expected });
  });

  test.each([
    '',
    '1234-5678',
    '010-123-4567',
    '010-1234-56789',
    '+82 99 1234 5678',
    '*21*01012345678#',
    '카톡 문의',
  ])('refuses %j', (text) => {
    expect(parseContactPhone(text)).toEqual({ isValid: false, error: 'form.phoneInvalid' });
  });

  test('reads its own output unchanged, whatever the input', () => {
    const prefixes = fc.constantFrom('', '0', '02', '010', '0507', '15', '+', '+82', '82', '0082');
    const phoneLikeText = fc.string({
      unit: fc.constantFrom(...'0123456789- '),
      minLength: 6,
      maxLength: 12,
    });
    fc.assert(
      fc.property(prefixes, fc.oneof(phoneLikeText, fc.string({ unit: 'binary' })), (prefix, text) => {
        const result = parseContactPhone(prefix + text);
        if (result.isValid) expect(parseContactPhone(result.value)).toEqual(result);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 5000 },
    );
  });
});

describe('parseMobilePhone', () => {
  test('yields the same E.164 number for every notation', () => {
    const prefixes = fc.constantFrom('010', '+8210', '+82 10', '+82-010', '82 10', '008210', '(010)');
    const separators = fc.constantFrom('', '-', ' ', '.', ' - ', '\u2013');
    const groups = fc.stringMatching(/^\d{4}$/);
    fc.assert(
      fc.property(prefixes, separators, groups, groups, (prefix, separator, firstGroup, secondGroup) => {
        const text = [prefix, firstGroup, secondGroup].join(separator);
        expect(parseMobilePhone(text)).toEqual({ isValid: true, value: `+8210${firstGroup}${secondGroup}` });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(['02-1234-5678', '+1 415 555 0100'])('says that %s is not a Korean mobile number', (text) => {
    expect(parseMobilePhone(text)).toEqual({ isValid: false, error: 'form.phoneNotMobile' });
  });
});

test('formatPhone shows an E.164 number in national form', () => {
  expect(formatPhone('+821012345678')).toBe('010-1234-5678');
});

test('getTelUrl drops everything but digits and the leading plus', () => {
  expect(getTelUrl('+82 *21#10-1234+5678')).toBe('tel:+82211012345678');
});
