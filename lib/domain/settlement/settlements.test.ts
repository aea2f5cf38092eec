import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';

import type { Campaign, Settlement } from '../records';
import {
  getSettlementDisplayStatus,
  getUnpaidSummary,
  isAutomaticSettlementAhead,
  isCampaignFinished,
  isSettlementCounted,
  listCampaignSettlements,
} from './settlements';

const TODAY = '2027-06-15';
const published = buildCampaign({ status: 'published' });

function buildFee(overrides: Partial<Settlement> = {}): Settlement {
  return buildSettlement({ campaignId: published.id, amount: 50_000, ...overrides });
}

describe('isSettlementCounted', () => {
  test.each([
    ['written', false],
    ['published', true],
    ['settled', true],
    ['cancelled', false],
  ] as const)('an unpaid automatic settlement of a %s campaign: %s', (status, isCounted) => {
    expect(isSettlementCounted(buildFee({ isAutomatic: true }), { status })).toBe(isCounted);
  });

  test('a paid automatic settlement counts before publication', () => {
    const settlement = buildFee({ isAutomatic: true, paidDate: TODAY });
    expect(isSettlementCounted(settlement, { status: 'written' })).toBe(true);
  });

  test('a manual settlement counts before publication', () => {
    expect(isSettlementCounted(buildFee(), { status: 'selected' })).toBe(true);
  });

  test('a settlement of 0 won never counts', () => {
    expect(isSettlementCounted(buildFee({ amount: 0, paidDate: TODAY }), published)).toBe(false);
  });
});

test.each<[Partial<Settlement>, string]>([
  [{ expectedDate: null }, 'pending'],
  [{ expectedDate: TODAY }, 'pending'],
  [{ expectedDate: TODAY, status: 'invoiced' }, 'invoiced'],
  [{ expectedDate: '2027-06-14' }, 'overdue'],
  [{ expectedDate: '2027-06-14', status: 'invoiced' }, 'overdue'],
  [{ expectedDate: '2027-06-14', paidDate: TODAY }, 'paid'],
  [{ expectedDate: '2027-06-14', amount: 0 }, 'pending'],
])('the display status of %j is %s', (fields, expectedStatus) => {
  expect(getSettlementDisplayStatus(buildFee(fields), published, TODAY)).toBe(expectedStatus);
});

test('the unpaid summary adds the gross amounts of unpaid fees and reimbursements', () => {
  const records = buildRecordSet({
    campaign: [published],
    settlement: [
      buildFee({ withholdingType: 'business3Percent' }),
      buildFee({ type: 'reimbursement', amount: 12_000, expectedDate: '2027-06-01' }),
      buildFee({ paidDate: TODAY }),
      buildFee({ amount: 0 }),
    ],
  });
  expect(getUnpaidSummary(records, TODAY)).toEqual({
    amount: 62_000,
    count: 2,
    overdueAmount: 12_000,
    overdueCount: 1,
  });
});

test('lists only the settlements of the given campaign', () => {
  const settlement = buildFee();
  const records = buildRecordSet({ settlement: [settlement, buildFee({ campaignId: 'other' })] });
  expect(listCampaignSettlements(records, published.id)).toEqual([settlement]);
});

test.each<[Partial<Campaign>, Settlement['type'][], boolean]>([
  [{ status: 'written', manuscriptFee: 1000 }, [], true],
  [{ status: 'written', fee: 1000 }, ['reimbursement'], true],
  [{ status: 'written', fee: 1000 }, ['fee'], false],
  [{ status: 'written' }, [], false],
  [{ status: 'published', fee: 1000 }, [], false],
  [{ status: 'cancelled', fee: 1000 }, [], false],
])('an automatic settlement is ahead for %j with %j: %s', (fields, types, isAhead) => {
  const settlements = types.map((type) => buildFee({ type }));
  expect(isAutomaticSettlementAhead(buildCampaign(fields), settlements)).toBe(isAhead);
});

describe('isCampaignFinished', () => {
  test('a published campaign with nothing to collect is finished', () => {
    expect(isCampaignFinished(buildRecordSet({ settlement: [buildFee({ amount: 0 })] }), published)).toBe(
      true,
    );
  });

  test('a published campaign with an unpaid settlement is not finished', () => {
    expect(isCampaignFinished(buildRecordSet({ settlement: [buildFee()] }), published)).toBe(false);
  });

  test.each([
    ['written', false],
    ['settled', true],
    ['cancelled', false],
  ] as const)('a %s campaign: %s', (status, isFinished) => {
    expect(isCampaignFinished(buildRecordSet(), buildCampaign({ status }))).toBe(isFinished);
  });
});
