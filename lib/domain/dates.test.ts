import {
  addDays,
  addMonths,
  countDaysBetween,
  getLastDateOfMonth,
  getSeoulDate,
  getSeoulTime,
  listMonthWeeks,
  toInstant,
} from './dates';

test('the Seoul date advances at 15:00 UTC', () => {
  expect(getSeoulDate('2027-06-14T14:59:59Z')).toBe('2027-06-14');
  expect(getSeoulDate('2027-06-14T15:00:00Z')).toBe('2027-06-15');
});

test('a Seoul wall-clock time round-trips through an instant', () => {
  expect(getSeoulTime(toInstant('2027-06-15', '00:30'))).toBe('00:30');
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('addMonths crosses a year boundary backwards', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test('countDaysBetween is negative for an earlier end date', () => {
  expect(countDaysBetween('2027-06-15', '2027-06-12')).toBe(-3);
});

test('getLastDateOfMonth handles February', () => {
  expect(getLastDateOfMonth('2027-02')).toBe('2027-02-28');
});

test.each([
  ['2026-02', 4, '2026-02-01'],
  ['2027-06', 5, '2027-05-30'],
  ['2027-01', 6, '2026-12-27'],
])('the grid of %s has %i weeks starting on %s', (month, weekCount, firstDate) => {
  const weeks = listMonthWeeks(month);
  expect([weeks.length, weeks[0]?.[0]]).toEqual([weekCount, firstDate]);
});
