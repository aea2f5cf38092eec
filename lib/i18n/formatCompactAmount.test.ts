import { formatCompactAmount } from './formatCompactAmount';

test.each([
  [900, '900', '900'],
  [5_000, '5천', '5K'],
  [48_900, '4.8만', '48.9K'],
  [420_000, '42만', '420K'],
  [999_999, '99.9만', '999K'],
  [1_250_000, '125만', '1.2M'],
  [10_000_000_000, '100억', '10B'],
])('%d won is %s or %s', (amount, korean, english) => {
  expect([formatCompactAmount(amount, 'ko'), formatCompactAmount(amount, 'en')]).toEqual([korean, english]);
});
