import { openInMemoryDatabase } from '@/dev/standIns/database';
import { buildCampaign } from '@/dev/testing/recordBuilders';
import type { LocalDatabase } from '@/lib/dependencies';
import type { Campaign } from '@/lib/domain/records';
import { EMPTY_RECORD_STATE, getFieldTimestamps, type RecordChange } from '@/lib/domain/reducer/recordState';

import { clearDatabase, readCursor, readRecordState, writePullResult } from './queries';

const campaign = buildCampaign({ title: `'; DROP TABLE records; -- "카페" 🍰` });
let database: LocalDatabase;

function toChange(record: Campaign): RecordChange {
  return { entity: 'campaign', id: record.id, record, fieldTimestampsJson: '{"title":7}' };
}

function writeChanges(changes: RecordChange[], isComplete = false): void {
  writePullResult(database, { changes, cursor: 'second', isComplete });
}

beforeEach(async () => {
  database = await openInMemoryDatabase();
  writePullResult(database, { changes: [toChange(campaign)], cursor: 'first', isComplete: true });
});

test('a record and its field timestamps are read back unchanged', () => {
  const state = readRecordState(database);
  expect(state.records.campaign.get(campaign.id)).toEqual(campaign);
  expect(getFieldTimestamps(state, 'campaign', campaign.id)).toEqual({ title: 7 });
});

test('a later pull replaces the record and the cursor', () => {
  writeChanges([toChange({ ...campaign, fee: 1 })]);
  expect(readRecordState(database).records.campaign.get(campaign.id)?.fee).toBe(1);
  expect(readCursor(database)).toBe('second');
});

test('a tombstone replaces its record', () => {
  writeChanges([{ entity: 'campaign', id: campaign.id, record: null, deletedAt: 9 }]);
  const { records, tombstones } = readRecordState(database);
  expect([records.campaign.size, tombstones.campaign.get(campaign.id)]).toEqual([0, 9]);
});

test('a complete pull removes the records that it lacks', () => {
  const other = buildCampaign();
  writeChanges([toChange(other)], true);
  expect([...readRecordState(database).records.campaign.keys()]).toEqual([other.id]);
});

test("a pull larger than SQLite's parameter limit is stored whole", () => {
  writeChanges(Array.from({ length: 9000 }, () => toChange(buildCampaign())));
  expect(readRecordState(database).records.campaign.size).toBe(9001);
});

test('a failed pull changes neither the records nor the cursor', () => {
  const invalidChange = { entity: 'campaign', id: 'id', record: null, deletedAt: null };
  const changes = [toChange({ ...campaign, fee: 1 }), invalidChange as unknown as RecordChange];
  expect(() => writeChanges(changes)).toThrow();
  expect([readRecordState(database).records.campaign.get(campaign.id), readCursor(database)]).toEqual([
    campaign,
    'first',
  ]);
});

test('clearDatabase removes the records and the cursor', () => {
  clearDatabase(database);
  expect([readRecordState(database), readCursor(database)]).toEqual([EMPTY_RECORD_STATE, null]);
});
