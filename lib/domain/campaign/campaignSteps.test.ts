import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';

import { getNextStep, getRestoredStep } from './campaignSteps';
import type { Campaign } from '../records';

test.each([
  ['applied', 'selected'],
  ['published', 'settled'],
  ['settled', null],
  ['cancelled', null],
] as const)('the step after %s is %s', (status, expected) => {
  expect(getNextStep(buildCampaign({ status }))).toBe(expected);
});

test.each<[Partial<Campaign>, string]>([
  [{}, 'written'],
  [{ goodsValue: 30_000 }, 'visited'],
  [{ deadlineOffsetDays: 7 }, 'visited'],
  [{ visitWindowEnd: '2027-06-20' }, 'visited'],
])('a selected article with %j advances to %s', (fields, expected) => {
  expect(getNextStep(buildCampaign({ kind: 'article', status: 'selected', ...fields }))).toBe(expected);
});

test.each<[Partial<Campaign>, string]>([
  [{ deadline: '2027-06-20' }, 'applied'],
  [{ selectedDate: '2027-06-01' }, 'selected'],
  [{ platforms: ['blog'], postUrl: 'https://example.com/post' }, 'selected'],
])('a cancelled campaign with %j is restored to %s', (fields, expected) => {
  expect(getRestoredStep(buildRecordSet(), buildCampaign({ status: 'cancelled', ...fields }))).toBe(expected);
});
