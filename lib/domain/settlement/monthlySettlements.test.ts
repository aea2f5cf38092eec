import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';

import {
  getLaterUnpaidTotal,
  getMonthlySettlements,
  listSettlementMonths,
  type SettlementEntry,
} from './monthlySettlements';
import type { RecordSet, Settlement } from '../records';

const TODAY = '2027-06-15';
const campaign = buildCampaign({ status: 'written' });

function buildRecords(...settlements: Partial<Settlement>[]): RecordSet {
  return buildRecordSet({
    campaign: [campaign],
    settlement: settlements.map((fields) =>
      buildSettlement({ campaignId: campaign.id, amount: 10_000, ...fields }),
    ),
  });
}

function listIds(entries: SettlementEntry[]): string[] {
  return entries.map(({ settlement }) => settlement.id);
}

describe('getMonthlySettlements', () => {
  test.each<[string, Partial<Settlement>, string[]]>([
    ['paid in another month than expected', { expectedDate: '2027-05-31', paidDate: '2027-07-01' }, ['07']],
    ['paid in the past', { paidDate: '2027-05-31' }, ['05']],
    ['expected next month', { expectedDate: '2027-07-01' }, ['07']],
    ['overdue since last month', { expectedDate: '2027-05-31' }, ['05', '06']],
    ['undated', {}, ['06']],
    ['of 0 won', { amount: 0, expectedDate: TODAY }, []],
    ['that is automatic and not yet published', { isAutomatic: true, expectedDate: TODAY }, []],
  ])('the months of a settlement %s', (_, fields, expectedMonths) => {
    const records = buildRecords(fields);
    const months = ['05', '06', '07'].filter((month) => {
      const { paid, unpaid } = getMonthlySettlements(records, TODAY, `2027-${month}`);
      return paid.length + unpaid.length === 1;
    });
    expect(months).toEqual(expectedMonths);
  });

  test('orders unpaid settlements by expected date, undated ones last', () => {
    const records = buildRecords(
      { id: 'undated' },
      { id: 'upcoming', expectedDate: '2027-06-25' },
      { id: 'overdue', expectedDate: '2027-04-01' },
    );
    const { unpaid } = getMonthlySettlements(records, TODAY, '2027-06');
    expect(listIds(unpaid)).toEqual(['overdue', 'upcoming', 'undated']);
  });

  test('orders paid settlements latest first', () => {
    const records = buildRecords({ id: 'earlier', paidDate: '2027-06-01' }, { id: 'later', paidDate: TODAY });
    expect(listIds(getMonthlySettlements(records, TODAY, '2027-06').paid)).toEqual(['later', 'earlier']);
  });

  test('totals pending and overdue settlements separately', () => {
    const records = buildRecords(
      { amount: 80_000, expectedDate: '2027-06-14' },
      { amount: 200_000, expectedDate: TODAY },
      { amount: 35_000, type: 'reimbursement' },
      { amount: 1_000, paidDate: TODAY },
    );
    expect(getMonthlySettlements(records, TODAY, '2027-06')).toMatchObject({
      pending: { amount: 235_000, count: 2 },
      overdue: { amount: 80_000, count: 1 },
    });
  });
});

describe('getLaterUnpaidTotal', () => {
  test('totals the unpaid settlements after the month and names the first of their months', () => {
    const records = buildRecords(
      { expectedDate: '2027-06-30' },
      { expectedDate: '2027-10-01' },
      { expectedDate: '2027-08-31' },
      { expectedDate: '2027-07-01', paidDate: TODAY },
    );
    expect(getLaterUnpaidTotal(records, '2027-06')).toEqual({
      amount: 20_000,
      count: 2,
      firstMonth: '2027-08',
    });
  });

  test('is null when nothing is expected later', () => {
    expect(getLaterUnpaidTotal(buildRecords({}), '2027-06')).toBeNull();
  });
});

describe('listSettlementMonths', () => {
  test('lists the last twelve months and the next one without any settlement', () => {
    const months = listSettlementMonths(buildRecords(), TODAY);
    expect([months[0], months.at(-1), months.length]).toEqual(['2026-07', '2027-07', 13]);
  });

  test('adds distant months that have a settlement, without the empty months between', () => {
    const months = listSettlementMonths(
      buildRecords({ expectedDate: '2999-12-31' }, { paidDate: '2020-01-05' }),
      TODAY,
    );
    expect([months[0], months.at(-1), months.length]).toEqual(['2020-01', '2999-12', 15]);
  });
});
