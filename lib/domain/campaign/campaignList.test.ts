import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';

import { getCampaignList, getNextEvent, type CampaignFilter } from './campaignList';
import { toInstant } from '../dates';
import { CAMPAIGN_STATUSES } from '../records';

const TODAY = '2027-06-15';
const awaitingPayment = buildCampaign({
  title: 'awaiting payment',
  status: 'published',
  deadline: '2027-06-01',
});
const records = buildRecordSet({
  campaign: [
    buildCampaign({ title: 'cancelled', status: 'cancelled', deadline: '2027-03-01' }),
    buildCampaign({ title: 'settled', status: 'settled', deadline: '2027-05-01', kind: 'article' }),
    buildCampaign({ title: 'nothing to collect', status: 'published', deadline: '2027-04-01' }),
    awaitingPayment,
    buildCampaign({ title: 'undated', status: 'applied' }),
    buildCampaign({ title: 'next week', status: 'selected', deadline: '2027-06-22', kind: 'article' }),
    buildCampaign({ title: 'today', status: 'visited', deadline: TODAY }),
    buildCampaign({ title: 'overdue', status: 'written', deadline: '2027-06-14' }),
  ],
  settlement: [buildSettlement({ campaignId: awaitingPayment.id, amount: 50_000 })],
});

function getList(filter: Partial<CampaignFilter>) {
  return getCampaignList(records, TODAY, { query: '', status: 'all', kind: null, ...filter });
}

function listTitles(filter: Partial<CampaignFilter>): string[] {
  return getList(filter).campaigns.map((campaign) => campaign.title);
}

test('active campaigns are ordered by urgency', () => {
  expect(listTitles({ status: 'active' })).toEqual([
    'overdue',
    'today',
    'next week',
    'undated',
    'awaiting payment',
  ]);
});

test('closed campaigns follow the active ones, most recent first', () => {
  expect(listTitles({}).slice(5)).toEqual(['settled', 'nothing to collect', 'cancelled']);
});

test('a published campaign with nothing to collect is finished', () => {
  expect(listTitles({ status: 'finished' })).toEqual(['settled', 'nothing to collect']);
});

test.each(CAMPAIGN_STATUSES)('the %s filter lists only that status', (status) => {
  expect(new Set(getList({ status }).campaigns.map((campaign) => campaign.status))).toEqual(
    new Set([status]),
  );
});

test('the kind filter and the query combine', () => {
  expect(listTitles({ kind: 'article', query: 'ne' })).toEqual(['next week']);
});

test('the counts follow the kind filter but not the status filter', () => {
  expect(getList({ kind: 'article', status: 'cancelled' }).counts).toEqual({
    active: 1,
    applied: 0,
    finished: 1,
  });
});

test('the next event skips a past visit in favour of the deadline', () => {
  const campaign = buildCampaign({ visitAt: toInstant('2027-06-10'), deadline: '2027-06-17' });
  expect(getNextEvent(buildRecordSet({ campaign: [campaign] }), campaign, TODAY)?.type).toBe('deadline');
});
