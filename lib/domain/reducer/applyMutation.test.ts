import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildUpsert } from '@/dev/testing/editBuilders';
import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';

import { applyMutation, replayMutations } from './applyMutation';
import type { Mutation } from './mutations';
import { RecordDraft } from './recordDraft';
import type { Entity } from '../records';
import { EMPTY_RECORD_STATE, getFieldTimestamps } from './recordState';

interface RuleCase {
  name: string;
  mutations: (Mutation & { result: string })[];
  records: { entity: Entity; id: string; state: string; fields?: object; updatedAt?: number }[];
}

function readRuleCases(): RuleCase[] {
  const json = readFileSync(
    join(__dirname, '../../../server/internal/records/testdata/rule_cases.json'),
    'utf8',
  );
  const { ids } = JSON.parse(json);
  return JSON.parse(json, (_, value) => (typeof value === 'string' ? (ids[value] ?? value) : value)).cases;
}

test.each(readRuleCases())('$name', ({ mutations, records }) => {
  const draft = new RecordDraft(EMPTY_RECORD_STATE);

  const results = mutations.map((mutation) => {
    const result = applyMutation(draft, mutation);
    return result.status === 'rejected' ? result.error.code : result.status;
  });

  expect(results).toEqual(mutations.map(({ result }) => result));
  const actualRecords = records.map(({ entity, id }) => {
    const record = draft.getRecord(entity, id);
    const deletedAt = draft.toState().tombstones[entity].get(id);
    const absentState = deletedAt === undefined ? 'missing' : 'deleted';
    const updatedAt = record?.updatedAt ?? deletedAt;
    return { entity, id, state: record ? 'live' : absentState, fields: record, updatedAt };
  });
  expect(actualRecords).toMatchObject(records);
});

test('a derived change sets no field timestamp', () => {
  const campaign = buildCampaign();
  const state = replayMutations(
    { ...EMPTY_RECORD_STATE, records: buildRecordSet({ campaign: [campaign] }) },
    [{ ...buildUpsert('campaign', campaign.id, { status: 'published' }), updatedAt: 1 }],
  );
  const [settlementId] = state.records.settlement.keys();
  expect([settlementId, getFieldTimestamps(state, 'settlement', String(settlementId))]).toEqual([
    expect.any(String),
    {},
  ]);
});
