import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';

import { reuseEqualRecords } from './recordIdentity';

const first = buildCampaign({ platforms: ['blog'] });
const second = buildCampaign();
const previous = buildRecordSet({ campaign: [first, second] });

test('an equal record set is replaced by the previous one', () => {
  const next = buildRecordSet({ campaign: [{ ...first, platforms: ['blog'] }, { ...second }] });
  expect(reuseEqualRecords(previous, next)).toBe(previous);
});

test('an unchanged record keeps its identity when another changes', () => {
  const next = buildRecordSet({ campaign: [{ ...first }, { ...second, fee: 1 }] });
  const merged = reuseEqualRecords(previous, next);
  expect(merged).toEqual(next);
  expect(merged.campaign.get(first.id)).toBe(first);
});

test('a removed record stays removed', () => {
  expect(reuseEqualRecords(previous, buildRecordSet({ campaign: [first] })).campaign.size).toBe(1);
});
