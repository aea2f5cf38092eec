import { buildCampaign, buildRecordSet, buildWeddingItem } from '@/dev/testing/recordBuilders';
import { toEpochMs } from '@/lib/domain/dates';
import { buildWidgetSnapshot } from '@/lib/widget/snapshot';

import { buildIosTimeline } from './timeline';

const NOW = toEpochMs('2027-06-15', '23:50');
const records = buildRecordSet({
  campaign: [buildCampaign({ deadline: '2027-06-16' })],
  weddingItem: [buildWeddingItem({ categoryId: 'hall', dueDate: '2027-06-17' })],
});
const timeline = buildIosTimeline(buildWidgetSnapshot(records, NOW, 'en'), NOW);

function listLeafValues(value: unknown): unknown[] {
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listLeafValues) : [value];
}

it('has entries for now, each midnight and the moment the snapshot turns stale', () => {
  expect(timeline.slice(0, 4).map((entry) => entry.date.getTime())).toEqual([
    NOW,
    toEpochMs('2027-06-16'),
    toEpochMs('2027-06-16', '23:50') + 1,
    toEpochMs('2027-06-17'),
  ]);
});

it('ends with an entry that names no day', () => {
  expect(timeline.at(-1)?.props.views?.systemLarge).toMatchObject({
    title: 'Duedam',
    message: 'Open app to sync',
    weeks: [],
  });
});

it('holds only values that UserDefaults can store', () => {
  const valueTypes = listLeafValues(timeline.map((entry) => entry.props)).map((value) => typeof value);
  expect(new Set(valueTypes)).toEqual(new Set(['string', 'boolean']));
});
