import { parseYear } from './year';

test.each([
  ['2027', 2027],
  ['27', null],
  ['3000', null],
  ['abcd', null],
  [undefined, null],
])('%j is parsed as %j', (text, expectedYear) => {
  expect(parseYear(text)).toBe(expectedYear);
});
