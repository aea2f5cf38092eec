import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';

import {
  getDuplicateFields,
  getFeeChangeOffer,
  planBooking,
  planCampaignUpdate,
  planNewCampaign,
  type NewCampaign,
} from './campaignEdits';
import { toInstant } from '../dates';
import { listPlatformDeadlines } from './platformPosts';
import { getAutomaticSettlementId } from '../recordIds';
import type { Campaign, Settlement } from '../records';
import { applyEdits } from '../reducer/applyEdits';

const { id } = buildCampaign();

function createCampaign(newCampaign: Omit<NewCampaign, 'id'>) {
  const records = applyEdits(buildRecordSet(), planNewCampaign(buildRecordSet(), { id, ...newCampaign }));
  return { records, campaign: records.campaign.get(id)! };
}

function buildPublishedCampaign(settlementFields: Partial<Settlement> = {}) {
  const campaign = buildCampaign({ status: 'published', fee: 30_000, manuscriptFee: 20_000 });
  const settlement = buildSettlement({
    id: getAutomaticSettlementId(campaign.id),
    campaignId: campaign.id,
    isAutomatic: true,
    amount: 50_000,
    ...settlementFields,
  });
  return {
    campaign,
    settlement,
    records: buildRecordSet({ campaign: [campaign], settlement: [settlement] }),
  };
}

describe('planNewCampaign', () => {
  test('sends only the fields that differ from their defaults', () => {
    expect(
      planNewCampaign(buildRecordSet(), { id, fields: { title: '카페', fee: 0, keywords: [] } }),
    ).toEqual([{ entity: 'campaign', id, operation: 'upsert', fields: { title: '카페' } }]);
  });

  test.each<[Omit<NewCampaign, 'id'>, Campaign['status']]>([
    [{ fields: { title: '카페' } }, 'applied'],
    [{ fields: { title: '카페', selectedDate: '2027-06-15' } }, 'selected'],
    [{ fields: { title: '카페' }, isSelectionNotice: true }, 'selected'],
  ])('starts %j at %s', (newCampaign, expected) => {
    expect(createCampaign(newCampaign).campaign.status).toBe(expected);
  });

  test('counts a relative deadline from the day of the visit in Seoul', () => {
    const fields = { title: '카페', visitAt: toInstant('2027-06-20', '08:00'), deadlineOffsetDays: 7 };
    expect(createCampaign({ fields }).campaign.deadline).toBe('2027-06-27');
  });

  test('stores the deadline of a platform that has its own', () => {
    const { records, campaign } = createCampaign({
      fields: { title: '카페', platforms: ['blog', 'instagram'], deadline: '2027-06-27' },
      platformDeadlines: { blog: null, instagram: '2027-06-22' },
    });
    expect(listPlatformDeadlines(records, campaign).map(({ deadline }) => deadline)).toEqual([
      '2027-06-27',
      '2027-06-22',
    ]);
  });
});

describe('planCampaignUpdate', () => {
  test('is empty without changes', () => {
    expect(planCampaignUpdate(buildRecordSet(), buildCampaign(), {})).toEqual([]);
  });

  test('moves the unpaid automatic settlement with the promised payment date', () => {
    const { records, campaign, settlement } = buildPublishedCampaign();
    const edits = planCampaignUpdate(records, campaign, { expectedPaymentDate: '2027-07-10' });
    expect(applyEdits(records, edits).settlement.get(settlement.id)?.expectedDate).toBe('2027-07-10');
  });
});

describe('getFeeChangeOffer', () => {
  test('offers the new sum of the fees', () => {
    const { records, campaign, settlement } = buildPublishedCampaign();
    const offer = getFeeChangeOffer(records, campaign, { fee: 60_000 });
    expect(applyEdits(records, offer?.edits ?? []).settlement.get(settlement.id)?.amount).toBe(80_000);
  });

  test('offers nothing when the sum of the fees is unchanged', () => {
    const { records, campaign } = buildPublishedCampaign({ amount: 45_000 });
    expect(getFeeChangeOffer(records, campaign, { fee: 20_000, manuscriptFee: 30_000 })).toBeNull();
  });

  test('offers nothing once the settlement is paid', () => {
    const { records, campaign } = buildPublishedCampaign({ paidDate: '2027-06-15' });
    expect(getFeeChangeOffer(records, campaign, { fee: 60_000 })).toBeNull();
  });
});

describe('planBooking', () => {
  function book(campaign: Campaign, time: string | null) {
    const records = buildRecordSet({ campaign: [campaign] });
    return applyEdits(records, planBooking(campaign, '2027-06-20', time)).campaign.get(campaign.id);
  }

  test('moves a relative deadline with the visit', () => {
    const campaign = buildCampaign({ deadlineOffsetDays: 7, deadline: '2027-06-25' });
    expect(book(campaign, '14:00')?.deadline).toBe('2027-06-27');
  });

  test('keeps a fixed deadline', () => {
    expect(book(buildCampaign({ deadline: '2027-06-25' }), '14:00')?.deadline).toBe('2027-06-25');
  });

  test('books the whole day without a time', () => {
    expect(book(buildCampaign(), null)).toMatchObject({
      visitAt: toInstant('2027-06-20'),
      visitAllDay: true,
    });
  });
});

test('a duplicate keeps the terms and drops dates, progress and links', () => {
  const original = buildCampaign({
    status: 'published',
    fee: 30_000,
    selectedDate: '2027-06-01',
    deadline: '2027-06-10',
    postUrl: 'https://example.com/post',
    weddingItemId: id,
  });
  expect(createCampaign({ fields: getDuplicateFields(original) }).campaign).toMatchObject({
    status: 'applied',
    fee: 30_000,
    selectedDate: null,
    deadline: null,
    postUrl: null,
    weddingItemId: null,
  });
});
