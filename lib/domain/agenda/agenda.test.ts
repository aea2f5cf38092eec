import {
  buildCampaign,
  buildRecordSet,
  buildSettlement,
  buildWeddingItem,
} from '@/dev/testing/recordBuilders';

import { getAgenda } from './agenda';
import { toInstant } from '../dates';
import type { Campaign } from '../records';

const TODAY = '2027-06-15';

function getCampaignAgenda(...campaignFields: Partial<Campaign>[]) {
  return getAgenda(buildRecordSet({ campaign: campaignFields.map(buildCampaign) }), TODAY);
}

test('the days run from today to the seventh day after it', () => {
  const { days } = getCampaignAgenda({ deadline: TODAY }, { deadline: '2027-06-22' });
  expect(days.map((day) => day.events.length)).toEqual([1, 0, 0, 0, 0, 0, 0, 1]);
});

test('the first event after those days is the next later event', () => {
  const agenda = getCampaignAgenda({ deadline: '2027-07-01' }, { deadline: '2027-06-23' });
  expect(agenda.nextLaterEvent?.date).toBe('2027-06-23');
});

test('overdue events are listed most recent first', () => {
  const { overdueEvents } = getCampaignAgenda({ deadline: '2027-06-14' }, { publishDate: '2026-01-01' });
  expect(overdueEvents.map((event) => event.date)).toEqual(['2027-06-14', '2026-01-01']);
});

test('a past visit is unconfirmed, not overdue', () => {
  const agenda = getCampaignAgenda({ status: 'selected', visitAt: toInstant('2027-06-14', '14:00') });
  expect(agenda).toMatchObject({ overdueEvents: [], unconfirmedVisits: [{ type: 'visit' }] });
});

test('an overdue payment is not listed', () => {
  const campaign = buildCampaign({ status: 'published' });
  const settlement = buildSettlement({ campaignId: campaign.id, amount: 1000, expectedDate: '2027-06-01' });
  const records = buildRecordSet({ campaign: [campaign], settlement: [settlement] });
  expect(getAgenda(records, TODAY).overdueEvents).toEqual([]);
});

test('a dated wedding task is listed on its day', () => {
  const weddingItem = [buildWeddingItem({ categoryId: 'hall', dueDate: TODAY })];
  expect(getAgenda(buildRecordSet({ weddingItem }), TODAY).days[0]?.events).toMatchObject([
    { type: 'weddingTask' },
  ]);
});

describe('needs booking', () => {
  test('lists unbooked windows by their end, open-ended ones last', () => {
    const { campaignsNeedingBooking } = getCampaignAgenda(
      { title: 'open-ended', status: 'selected', visitWindowStart: TODAY },
      { title: 'July', status: 'selected', visitWindowEnd: '2027-07-10' },
      { title: 'June', status: 'selected', visitWindowEnd: '2027-06-25' },
    );
    expect(campaignsNeedingBooking.map((campaign) => campaign.title)).toEqual(['June', 'July', 'open-ended']);
  });

  test('a window that ends this week is listed once, on its last day', () => {
    const agenda = getCampaignAgenda({ status: 'selected', visitWindowEnd: '2027-06-16' });
    expect([agenda.days[1]?.events.length, agenda.campaignsNeedingBooking.length]).toEqual([1, 0]);
  });

  test('a booked campaign is not listed', () => {
    const agenda = getCampaignAgenda({
      status: 'selected',
      visitWindowEnd: '2027-06-25',
      visitAt: toInstant('2027-06-24'),
    });
    expect(agenda.campaignsNeedingBooking).toEqual([]);
  });
});

describe('needs a date', () => {
  test.each<[Partial<Campaign>, number]>([
    [{ status: 'selected' }, 1],
    [{ status: 'written' }, 1],
    [{ status: 'visited', visitAt: toInstant('2027-06-10') }, 1],
    [{ status: 'applied' }, 0],
    [{ status: 'published' }, 0],
    [{ status: 'cancelled' }, 0],
    [{ status: 'selected', deadline: '2027-12-01' }, 0],
    [{ status: 'selected', visitWindowStart: TODAY }, 0],
  ])('%j is listed %d time(s)', (fields, expectedCount) => {
    expect(getCampaignAgenda(fields).campaignsNeedingDate).toHaveLength(expectedCount);
  });
});
