import { createFormatters, formatDDay } from './formatters';

const korean = createFormatters('ko');
const english = createFormatters('en');

test('dates show the weekday', () => {
  expect([korean.formatDate('2027-06-15'), english.formatDate('2027-06-15')]).toEqual([
    '6월 15일 (화)',
    'Tue, Jun 15',
  ]);
});

test('times use the 12-hour clock', () => {
  expect([korean.formatTime('14:00'), english.formatTime('14:00')]).toEqual(['오후 2:00', '2:00 PM']);
});

test('amounts are grouped by thousands', () => {
  expect([korean.formatAmount(1234500), english.formatAmount(1234500)]).toEqual([
    '1,234,500원',
    '₩1,234,500',
  ]);
});

test('a short amount is never rounded', () => {
  expect([korean.formatShortAmount(150000), korean.formatShortAmount(35000)]).toEqual(['15만원', '35,000원']);
});

test.each([
  ['2027-06-18', 'D-3'],
  ['2027-06-15', 'D-day'],
  ['2027-06-14', 'D+1'],
])('formatDDay(%s) is %s', (date, expected) => {
  expect(formatDDay(date, '2027-06-15')).toBe(expected);
});
