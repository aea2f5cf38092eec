import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';
import { toInstant } from '@/lib/domain/dates';
import type { Campaign, Settlement } from '@/lib/domain/records';

import { getMonthRange } from './exportRange';
import { selectExportRows, type ExportRows } from './selectRows';

const MAY = getMonthRange('2027-05');

function selectMayRows(...campaigns: Partial<Campaign>[]): ExportRows {
  return selectExportRows(
    buildRecordSet({ campaign: campaigns.map((fields) => buildCampaign(fields)) }),
    MAY,
  );
}

test.each<[Partial<Campaign>, number]>([
  [{ selectedDate: '2027-05-01', deadline: '2027-06-10' }, 1],
  [{ deadline: '2027-05-31' }, 1],
  [{ publishDate: '2027-05-15' }, 1],
  [{ visitAt: toInstant('2027-05-01', '00:30') }, 1],
  [{ visitAt: toInstant('2027-06-01', '00:30') }, 0],
  [{ selectedDate: '2027-04-30', deadline: '2027-06-01' }, 0],
  [{ createdAt: toInstant('2027-05-01', '08:00') }, 1],
  [{ createdAt: toInstant('2027-05-10'), deadline: '2027-06-10' }, 0],
  [{ deadline: '2027-05-10', status: 'cancelled' }, 1],
])('the campaign %j has %d rows in May', (fields, rowCount) => {
  expect(selectMayRows(fields).campaigns).toHaveLength(rowCount);
});

test('campaigns are ordered by activity date', () => {
  const rows = selectMayRows(
    { title: 'later', deadline: '2027-05-20' },
    { title: 'earlier', deadline: '2027-05-02' },
  );
  expect(rows.campaigns.map((campaign) => campaign.title)).toEqual(['earlier', 'later']);
});

test.each<[Partial<Campaign>, (string | null)[]]>([
  [{ platforms: ['blog', 'instagram'] }, ['blog', 'instagram']],
  [{ platforms: [] }, [null]],
  [{ platforms: ['blog'], status: 'cancelled' }, []],
])('the campaign %j has progress rows for %j', (fields, expectedPlatforms) => {
  const { progress } = selectMayRows({ deadline: '2027-05-10', ...fields });
  expect(progress.map((row) => row.platform)).toEqual(expectedPlatforms);
});

test.each<[Partial<Settlement>, string, number]>([
  [{ paidDate: '2027-05-10', expectedDate: '2027-04-30' }, '2027-03-01', 1],
  [{ paidDate: '2027-06-01', expectedDate: '2027-05-31' }, '2027-05-01', 0],
  [{ expectedDate: '2027-05-31' }, '2027-03-01', 1],
  [{ expectedDate: '2027-06-01' }, '2027-05-01', 0],
  [{}, '2027-05-01', 1],
  [{}, '2027-03-01', 0],
  [{ amount: 0 }, '2027-05-01', 0],
])('the settlement %j of a campaign due %s has %d rows in May', (fields, deadline, rowCount) => {
  const campaign = buildCampaign({ status: 'published', deadline });
  const settlement = buildSettlement({ campaignId: campaign.id, amount: 50_000, ...fields });
  const records = buildRecordSet({ campaign: [campaign], settlement: [settlement] });
  expect(selectExportRows(records, MAY).settlements).toHaveLength(rowCount);
});
