import { listPaymentShortcuts, listVisitShortcuts } from './dateShortcuts';
import { getTranslator } from './translator';

const { t } = getTranslator('ko');

test.each([
  ['2027-06-13', ['2027-06-13', '2027-06-14', '2027-06-19']],
  ['2027-06-18', ['2027-06-18', '2027-06-19']],
  ['2027-06-19', ['2027-06-19', '2027-06-20']],
])('the visit shortcuts on %s offer no day twice', (today, expected) => {
  expect(listVisitShortcuts(t, today).map(({ value }) => value)).toEqual(expected);
});

test('the payment shortcuts follow the length of each month', () => {
  expect(listPaymentShortcuts(t, '2028-01-31').map(({ value }) => value)).toEqual([
    '2028-02-07',
    '2028-01-31',
    '2028-02-29',
  ]);
});
