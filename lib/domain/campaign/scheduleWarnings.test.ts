import { buildCampaign, buildPlatformPost, buildRecordSet } from '@/dev/testing/recordBuilders';

import { toInstant } from '../dates';
import { hasDeadlineBeforeVisit, isOutsideVisitWindow } from './scheduleWarnings';

test.each([
  ['2027-06-10', '2027-06-20', '2027-06-20', false],
  ['2027-06-10', '2027-06-20', '2027-06-21', true],
  ['2027-06-10', null, '2027-06-09', true],
  [null, '2027-06-20', '2027-01-01', false],
])('with a window from %s to %s, %s is outside: %s', (visitWindowStart, visitWindowEnd, date, expected) => {
  expect(isOutsideVisitWindow({ visitWindowStart, visitWindowEnd }, date)).toBe(expected);
});

test.each([
  ['2027-06-19', true],
  ['2027-06-20', false],
])('a platform deadline on %s is before a visit on 2027-06-20: %s', (deadline, expected) => {
  const campaign = buildCampaign({ platforms: ['blog'], visitAt: toInstant('2027-06-20', '08:00') });
  const post = buildPlatformPost({ campaignId: campaign.id, platform: 'blog', deadline });
  expect(hasDeadlineBeforeVisit(buildRecordSet({ platformPost: [post] }), campaign)).toBe(expected);
});
