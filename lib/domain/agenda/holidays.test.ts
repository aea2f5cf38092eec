import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';

import { listHolidays } from './holidays';

test.each([
  ['2027-06-06', ['memorial']],
  ['2027-02-08', ['seollal']],
  ['2027-02-09', ['substitute']],
  ['2026-06-03', ['election']],
  ['2025-05-05', ['children', 'buddha']],
])('%s is %j', (date, expected) => {
  expect(listHolidays(date)).toEqual(expected);
});

test('a working day has no holiday', () => {
  expect(listHolidays('2027-06-15')).toEqual([]);
});

test('a year without data has no holidays', () => {
  expect(listHolidays('2999-01-01')).toEqual([]);
});

test('every name in the data set is recognized', () => {
  const dates = Object.values(holidaysByYear).flatMap((year) => Object.keys(year));
  expect(dates.filter((date) => listHolidays(date).includes('other'))).toEqual([]);
});
