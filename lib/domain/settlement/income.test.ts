import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';

import { getChartEndMonth, getYearlyIncome, listMonthlyCash } from './income';
import type { Campaign, RecordSet, Settlement } from '../records';

function buildPayments(...settlements: Partial<Settlement>[]): RecordSet {
  return buildRecordSet({
    settlement: settlements.map((fields) => buildSettlement({ campaignId: 'a', ...fields })),
  });
}

function buildCampaigns(...campaigns: Partial<Campaign>[]): RecordSet {
  return buildRecordSet({
    campaign: campaigns.map((fields) => buildCampaign({ status: 'published', ...fields })),
  });
}

test.each([
  ['2027-08', '2027-08'],
  ['2027-06', '2027-06'],
  ['2027-01', '2027-06'],
  ['2026-12', '2026-12'],
  ['2026-05', '2026-06'],
])('in June 2027 the chart for %s ends with %s', (month, expectedEndMonth) => {
  expect(getChartEndMonth(month, '2027-06')).toBe(expectedEndMonth);
});

describe('listMonthlyCash', () => {
  test('sums paid fees by the month of the paid date, across a year boundary', () => {
    const records = buildPayments(
      { amount: 1_000, paidDate: '2026-10-31' },
      { amount: 20_000, paidDate: '2026-11-01' },
      { amount: 30_000, paidDate: '2027-01-31', expectedDate: '2026-12-15' },
      { amount: 5_000, paidDate: '2027-01-01' },
      { amount: 9_000, expectedDate: '2027-01-10' },
    );
    const amounts = listMonthlyCash(records, '2027-01', 3).map((cash) => [cash.month, cash.cashAmount]);
    expect(amounts).toEqual([
      ['2026-11', 20_000],
      ['2026-12', 0],
      ['2027-01', 35_000],
    ]);
  });

  test('keeps reimbursements out of cash income', () => {
    const records = buildPayments({ type: 'reimbursement', amount: 35_000, paidDate: '2027-06-01' });
    expect(listMonthlyCash(records, '2027-06', 1)).toMatchObject([
      { cashAmount: 0, reimbursedAmount: 35_000 },
    ]);
  });
});

describe('getYearlyIncome', () => {
  test('sums actual and estimated tax while cash stays gross', () => {
    const records = buildPayments(
      { amount: 50_000, paidDate: '2027-01-01', withholdingType: 'business2Percent' },
      { amount: 50_000, paidDate: '2027-12-31', withholdingType: 'business2Percent', netAmount: 48_350 },
      { amount: 50_000, paidDate: '2028-01-01', withholdingType: 'business2Percent' },
    );
    expect(getYearlyIncome(records, 2027).totals).toMatchObject({ cashAmount: 100_000, taxWithheld: 2_750 });
  });

  test('attributes goods and expenses to the activity date', () => {
    const records = buildCampaigns({
      goodsValue: 42_000,
      expenseAmount: 3_000,
      deadline: '2026-12-28',
      publishDate: '2027-01-02',
    });
    expect(getYearlyIncome(records, 2027).months[0]).toMatchObject({
      month: '2027-01',
      goodsValue: 42_000,
      expenseAmount: 3_000,
    });
  });

  test.each([
    ['applied', 0],
    ['selected', 42_000],
    ['cancelled', 0],
  ] as const)('the goods value of a %s campaign is %d', (status, expectedValue) => {
    const records = buildCampaigns({ status, goodsValue: 42_000, deadline: '2027-03-01' });
    expect(getYearlyIncome(records, 2027).totals.goodsValue).toBe(expectedValue);
  });
});
