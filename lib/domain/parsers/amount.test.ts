import fc from 'fast-check';

import { MAX_AMOUNT } from '../limits';
import { parseAmount } from './amount';

const PROPERTY_OPTIONS = { seed: 20270615, numRuns: 500 };
const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });

function convertToFullWidth(text: string): string {
  return text.replace(/[\d,]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

describe('parseAmount', () => {
  test.each([
    ['0', 0],
    ['50000', 50_000],
    ['50,000', 50_000],
    ['50,0000', 500_000],
    ['50 000', 50_000],
    ['50000.00', 50_000],
    ['₩50,000', 50_000],
    ['￦ 50,000', 50_000],
    ['\\50,000', 50_000],
    ['KRW 50,000', 50_000],
    ['50,000 won', 50_000],
    ['50k', 50_000],
    ['５０，０００원', 50_000],
    ['\u200B50,000\u00A0원\n', 50_000],
    ['5만', 50_000],
    ['5만'.normalize('NFD'), 50_000],
    ['3만 5천원', 35_000],
    ['3만 5,000원', 35_000],
    ['3만 500', 30_500],
    ['1.1만', 11_000],
    ['만원', 10_000],
    ['만 오천 원', 15_000],
    ['십이만 오천원', 125_000],
    ['2,400만원', 24_000_000],
    ['1억 2천만', 120_000_000],
    ['100억', MAX_AMOUNT],
  ])('reads %j as %i', (text, expected) => {
    expect(parseAmount(text)).toEqual({ isValid: true, value: expected });
  });

  test.each([
    ['', 'form.amountInvalid'],
    ['원', 'form.amountInvalid'],
    ['협의', 'form.amountInvalid'],
    ['$50', 'form.amountInvalid'],
    ['1e5', 'form.amountInvalid'],
    ['0x10', 'form.amountInvalid'],
    ['3~5만', 'form.amountInvalid'],
    ['이삼만원', 'form.amountInvalid'],
    ['30000 20000', 'form.amountInvalid'],
    ['30,000 20,000', 'form.amountInvalid'],
    ['100,000 200,000', 'form.amountInvalid'],
    ['100000 200', 'form.amountInvalid'],
    ['30,000, 200,000', 'form.amountInvalid'],
    ['5만 3만', 'form.amountInvalid'],
    ['5만 50000', 'form.amountInvalid'],
    ['3만5', 'form.amountAmbiguous'],
    ['1억 2천', 'form.amountAmbiguous'],
    ['50.000', 'form.amountAmbiguous'],
    ['1,5만', 'form.amountAmbiguous'],
    ['-5000', 'form.amountNegative'],
    ['-₩5,000', 'form.amountNegative'],
    ['10.5', 'form.amountFractional'],
    ['10000000001', 'form.amountTooLarge'],
    ['9'.repeat(40), 'form.amountTooLarge'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseAmount(text)).toEqual({ isValid: false, error });
  });

  test('reads back any amount written in digits', () => {
    const notations = fc.constantFrom<(amount: number) => string>(
      String,
      (amount) => `₩${amount.toLocaleString('en-US')}`,
      (amount) => ` ${convertToFullWidth(amount.toLocaleString('en-US'))} 원`,
    );
    fc.assert(
      fc.property(amounts, notations, (amount, formatAmount) => {
        expect(parseAmount(formatAmount(amount))).toEqual({ isValid: true, value: amount });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reads any combination of 만 and 천', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: 9 }), (man, cheon) => {
        const expected = man * 10_000 + cheon * 1000;
        expect(parseAmount(`${man}만 ${cheon}천원`)).toEqual({ isValid: true, value: expected });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('accepts only whole amounts within the limit, whatever the input', () => {
    const numeralLikeText = fc.string({ unit: fc.constantFrom(...'0159,. -₩억만천백십오k원e') });
    fc.assert(
      fc.property(fc.oneof(numeralLikeText, fc.string({ unit: 'binary' })), (text) => {
        const result = parseAmount(text);
        return (
          !result.isValid ||
          (Number.isInteger(result.value) && result.value >= 0 && result.value <= MAX_AMOUNT)
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 5000 },
    );
  });
});
