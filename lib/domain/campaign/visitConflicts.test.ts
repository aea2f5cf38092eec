import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';

import { toInstant } from '../dates';
import { findVisitConflicts } from './visitConflicts';

const DATE = '2027-06-20';
const visit = { visitAt: toInstant(DATE, '01:00'), visitAllDay: false };

test.each([
  ['03:00', 1],
  ['03:01', 0],
  ['01:00', 1],
])('a visit at %s has %i conflicts with one at 01:00', (time, expectedCount) => {
  const records = buildRecordSet({ campaign: [buildCampaign({ visitAt: toInstant(DATE, time) })] });
  expect(findVisitConflicts(records, visit)).toHaveLength(expectedCount);
});

test('visits conflict across midnight', () => {
  const earlier = buildCampaign({ visitAt: toInstant('2027-06-19', '23:30') });
  expect(findVisitConflicts(buildRecordSet({ campaign: [earlier] }), visit)).toEqual([earlier]);
});

test('all-day and cancelled visits do not conflict', () => {
  const allDay = buildCampaign({ visitAt: toInstant(DATE), visitAllDay: true });
  const cancelled = buildCampaign({ ...visit, status: 'cancelled' });
  expect(findVisitConflicts(buildRecordSet({ campaign: [allDay, cancelled] }), visit)).toEqual([]);
});

test('a campaign does not conflict with itself', () => {
  const campaign = buildCampaign(visit);
  expect(findVisitConflicts(buildRecordSet({ campaign: [campaign] }), campaign)).toEqual([]);
});
