import { buildDelete, buildUpsert } from '@/dev/testing/editBuilders';
import {
  buildCampaign,
  buildRecordSet,
  buildSettlement,
  buildWeddingCategory,
  buildWeddingItem,
} from '@/dev/testing/recordBuilders';

import { applyEdits } from './applyEdits';
import { getInverseEdits } from './inverseEdits';
import { getAutomaticSettlementId, getDefaultWeddingCategoryId, getPlatformPostId } from '../recordIds';
import type { Edit, RecordSet } from '../records';

function applyAndUndo(records: RecordSet, edits: Edit[]): RecordSet {
  return applyEdits(applyEdits(records, edits), getInverseEdits(records, edits));
}

const campaign = buildCampaign({ status: 'written', fee: 30_000 });
const records = buildRecordSet({ campaign: [campaign] });

test('the inverse of an edit restores only the fields that it changed', () => {
  const edits = [buildUpsert('campaign', campaign.id, { status: 'cancelled', fee: campaign.fee })];
  expect(getInverseEdits(records, edits)).toEqual([
    buildUpsert('campaign', campaign.id, { status: 'written' }),
  ]);
});

test('the inverse of a creation is a delete', () => {
  const edits = [buildUpsert('campaign', 'new', { title: '카페' })];
  expect(getInverseEdits(records, edits)).toEqual([buildDelete('campaign', 'new')]);
});

test('a delete has no inverse', () => {
  expect(getInverseEdits(records, [buildDelete('campaign', campaign.id)])).toEqual([]);
});

test('undoing a first tick clears the platform post without deleting it', () => {
  const id = getPlatformPostId(campaign.id, 'blog');
  const tick = buildUpsert('platformPost', id, {
    campaignId: campaign.id,
    platform: 'blog',
    completedDate: '2027-06-15',
  });
  expect(applyAndUndo(records, [tick]).platformPost.get(id)?.completedDate).toBeNull();
});

test('undoing never deletes a default category', () => {
  const creation = buildUpsert('weddingCategory', getDefaultWeddingCategoryId('hall'), { isDefault: true });
  expect(getInverseEdits(records, [creation])).toEqual([]);
});

test('undoing a step to settled restores the status and clears the paid date', () => {
  const settlementId = getAutomaticSettlementId(campaign.id);
  const undone = applyAndUndo(records, [
    buildUpsert('campaign', campaign.id, { status: 'settled' }),
    buildUpsert('settlement', settlementId, { campaignId: campaign.id, paidDate: '2027-06-15' }),
  ]);
  expect(undone.campaign.get(campaign.id)?.status).toBe('written');
  expect(undone.settlement.get(settlementId)).toMatchObject({ paidDate: null, amount: 30_000 });
});

test('undoing a payment restores the invoiced status and reopens the campaign', () => {
  const published = buildCampaign({ status: 'published' });
  const settlement = buildSettlement({ campaignId: published.id, amount: 1000, status: 'invoiced' });
  const undone = applyAndUndo(buildRecordSet({ campaign: [published], settlement: [settlement] }), [
    buildUpsert('settlement', settlement.id, { paidDate: '2027-06-15' }),
  ]);
  expect(undone.settlement.get(settlement.id)?.status).toBe('invoiced');
  expect(undone.campaign.get(published.id)?.status).toBe('published');
});

test('undoing a wedding link returns the item to the campaign that lost it', () => {
  const category = buildWeddingCategory();
  const item = buildWeddingItem({ categoryId: category.id });
  const linked = buildCampaign({ weddingItemId: item.id });
  const undone = applyAndUndo(
    buildRecordSet({ campaign: [linked, campaign], weddingCategory: [category], weddingItem: [item] }),
    [buildUpsert('campaign', campaign.id, { weddingItemId: item.id })],
  );
  expect([...undone.campaign.values()].map(({ weddingItemId }) => weddingItemId)).toEqual([item.id, null]);
});
