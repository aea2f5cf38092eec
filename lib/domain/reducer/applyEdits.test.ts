import { buildDelete, buildUpsert } from '@/dev/testing/editBuilders';
import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';

import { applyEdits, createMutations } from './applyEdits';
import { getAutomaticSettlementId, getDefaultWeddingCategoryId } from '../recordIds';
import type { Edit } from '../records';
import { EMPTY_RECORD_STATE } from './recordState';

const campaign = buildCampaign({ title: '카페', fee: 30_000, visitAt: '2027-06-20T05:00:00.000Z' });
const settlement = buildSettlement({ campaignId: campaign.id, type: 'reimbursement', amount: 5000 });
const records = buildRecordSet({ campaign: [campaign], settlement: [settlement] });
const NOW = campaign.updatedAt + 60_000;

function listMutations(edits: Edit[], now = NOW) {
  return createMutations({ ...EMPTY_RECORD_STATE, records }, edits, now).mutations;
}

function getSentFields(edit: Edit) {
  const [mutation] = listMutations([edit]);
  return mutation?.operation === 'upsert' ? mutation.fields : undefined;
}

describe('the fields of a mutation', () => {
  test('are only those that change', () => {
    const edit = buildUpsert('campaign', campaign.id, { title: '카페', platforms: [], fee: 1 });
    expect(getSentFields(edit)).toEqual({ fee: 1 });
  });

  test('leave out an undefined value', () => {
    const edit = buildUpsert('campaign', campaign.id, { title: undefined, fee: 1 });
    expect(getSentFields(edit)).toStrictEqual({ fee: 1 });
  });

  test('include visitAt when only visitAllDay changes', () => {
    const edit = buildUpsert('campaign', campaign.id, { visitAllDay: true });
    expect(getSentFields(edit)).toEqual({ visitAt: campaign.visitAt, visitAllDay: true });
  });

  test('include visitAllDay when only visitAt changes', () => {
    const edit = buildUpsert('campaign', campaign.id, { visitAt: null });
    expect(getSentFields(edit)).toEqual({ visitAt: null, visitAllDay: false });
  });

  test("always name a settlement's campaign", () => {
    const edit = buildUpsert('settlement', settlement.id, { amount: 1 });
    expect(getSentFields(edit)).toEqual({ amount: 1, campaignId: campaign.id });
  });

  test("leave out defaults on creation, so that they cannot overwrite another device's edit", () => {
    const id = getDefaultWeddingCategoryId('hall');
    const edit = buildUpsert('weddingCategory', id, { name: null, order: 0, isDefault: true });
    expect(getSentFields(edit)).toEqual({ isDefault: true });
  });

  test("keep an amount of 0 for a new automatic settlement, whose default is the campaign's fee", () => {
    const id = getAutomaticSettlementId(campaign.id);
    const edit = buildUpsert('settlement', id, { campaignId: campaign.id, amount: 0 });
    expect(getSentFields(edit)).toEqual({ campaignId: campaign.id, amount: 0 });
  });
});

describe('the timestamp of a mutation', () => {
  const edit = buildUpsert('campaign', campaign.id, { fee: 1 });

  test('is the current time', () => {
    expect(listMutations([edit])[0]?.updatedAt).toBe(NOW);
  });

  test('is 1 ms after the visible record when the clock is slow', () => {
    expect(listMutations([edit], campaign.updatedAt - 5000)[0]?.updatedAt).toBe(campaign.updatedAt + 1);
  });

  test('increases for each edit of one record within an action', () => {
    const mutations = listMutations([edit, buildUpsert('campaign', campaign.id, { fee: 2 })]);
    expect(mutations.map(({ updatedAt }) => updatedAt)).toEqual([NOW, NOW + 1]);
  });
});

test('an edit that changes nothing creates no mutation', () => {
  expect(listMutations([buildUpsert('campaign', campaign.id, { fee: campaign.fee })])).toEqual([]);
});

test('derived changes are applied but not queued', () => {
  const edits = [buildUpsert('campaign', campaign.id, { status: 'published' })];
  expect([listMutations(edits).length, applyEdits(records, edits).settlement.size]).toEqual([1, 2]);
});

test('deleting a child after its parent creates no second mutation', () => {
  const edits = [buildDelete('campaign', campaign.id), buildDelete('settlement', settlement.id)];
  expect(listMutations(edits)).toHaveLength(1);
});

test('an edit of a deleted record throws', () => {
  const edits = [buildDelete('campaign', campaign.id), buildUpsert('campaign', campaign.id, { fee: 1 })];
  expect(() => listMutations(edits)).toThrow(expect.objectContaining({ code: 'record_deleted' }));
});

test('an edit without a live parent throws', () => {
  const edits = [buildUpsert('weddingItem', 'item', { categoryId: 'missing', title: '투어' })];
  expect(() => listMutations(edits)).toThrow(expect.objectContaining({ code: 'missing_parent' }));
});

test('applyEdits leaves its input unchanged', () => {
  applyEdits(records, [buildDelete('campaign', campaign.id)]);
  expect([records.campaign.size, records.settlement.size]).toEqual([1, 1]);
});

test('applyEdits keeps the identity of the maps that it does not change', () => {
  const edited = applyEdits(records, [buildUpsert('campaign', campaign.id, { fee: 1 })]);
  expect(edited.settlement).toBe(records.settlement);
});
