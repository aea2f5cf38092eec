import { findRangePreset, getPresetRange } from './exportRange';

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['thisYear', '2027-06-15', '2027-01-01', '2027-12-31'],
  ['lastYear', '2027-06-15', '2026-01-01', '2026-12-31'],
] as const)('%s on %s is %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});

test.each([
  ['2027-05-31', 'lastMonth'],
  ['2027-05-30', undefined],
])('the preset from 1 May to %s is %s', (endDate, expectedPreset) => {
  expect(findRangePreset({ startDate: '2027-05-01', endDate }, '2027-06-15')).toBe(expectedPreset);
});
