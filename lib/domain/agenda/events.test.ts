import fc from 'fast-check';

import {
  buildCampaign,
  buildPlatformPost,
  buildRecordSet,
  buildSettlement,
  buildWeddingItem,
} from '@/dev/testing/recordBuilders';
import eventCases from '@/server/internal/summary/testdata/event_cases.json';

import { addDays, toInstant } from '../dates';
import { isEventOverdue, listEvents, listOpenEvents } from './events';
import {
  CAMPAIGN_STATUSES,
  type Campaign,
  type PlatformPost,
  type RecordSet,
  type Settlement,
} from '../records';

const listJuneEvents = (records: RecordSet) => listEvents(records, '2027-06-01', '2027-06-30');

function buildPaymentRecords(campaignFields: Partial<Campaign>, settlementFields: Partial<Settlement>) {
  const campaign = buildCampaign({ status: 'published', ...campaignFields });
  const settlement = buildSettlement({
    campaignId: campaign.id,
    amount: 50_000,
    expectedDate: '2027-06-10',
    ...settlementFields,
  });
  return buildRecordSet({ campaign: [campaign], settlement: [settlement] });
}

describe('cases shared with the server', () => {
  test.each(eventCases.cases)('$name', ({ campaign: fields, platformPosts, openEvents }) => {
    const campaign = buildCampaign(fields as Partial<Campaign>);
    const platformPost = platformPosts.map((post) =>
      buildPlatformPost({ ...(post as PlatformPost), campaignId: campaign.id }),
    );

    const events = listOpenEvents(buildRecordSet({ campaign: [campaign], platformPost }));

    expect(
      events.map((event) => ({ ...event, isOverdue: isEventOverdue(event, eventCases.today) })),
    ).toMatchObject(openEvents);
  });
});

describe('payments', () => {
  test('an unpaid settlement is open on its expected date', () => {
    expect(listJuneEvents(buildPaymentRecords({}, {}))).toMatchObject([
      { type: 'payment', date: '2027-06-10', isOpen: true },
    ]);
  });

  test('a paid settlement is closed on its paid date', () => {
    const records = buildPaymentRecords({}, { paidDate: '2027-06-12' });
    expect(listJuneEvents(records)).toMatchObject([{ type: 'payment', date: '2027-06-12', isOpen: false }]);
  });

  test.each<[string, Partial<Campaign>, Partial<Settlement>]>([
    ['0 won', {}, { amount: 0 }],
    ['no date', {}, { expectedDate: null }],
    ['a cancelled campaign', { status: 'cancelled' }, {}],
    ['an automatic id and an unpublished campaign', { status: 'written' }, { isAutomatic: true }],
  ])('a settlement with %s has no event', (_description, campaignFields, settlementFields) => {
    expect(listJuneEvents(buildPaymentRecords(campaignFields, settlementFields))).toEqual([]);
  });
});

test('a wedding task is open until it is done', () => {
  const weddingItem = [
    buildWeddingItem({ categoryId: 'hall', title: '투어', dueDate: '2027-06-10', done: true }),
    buildWeddingItem({ categoryId: 'hall', title: '계약', dueDate: '2027-06-20' }),
    buildWeddingItem({ categoryId: 'hall', title: '시식' }),
  ];
  expect(listJuneEvents(buildRecordSet({ weddingItem }))).toMatchObject([
    { title: '투어', isOpen: false },
    { title: '계약', isOpen: true },
  ]);
});

test('a day lists timed visits by time, then all-day visits, then deadlines', () => {
  const campaign = [
    buildCampaign({ title: 'deadline', deadline: '2027-06-15' }),
    buildCampaign({ title: 'all day', visitAt: toInstant('2027-06-15'), visitAllDay: true }),
    buildCampaign({ title: 'evening', visitAt: toInstant('2027-06-15', '19:00') }),
    buildCampaign({ title: 'morning', visitAt: toInstant('2027-06-15', '09:00') }),
  ];
  const titles = listOpenEvents(buildRecordSet({ campaign })).map((event) => event.title);
  expect(titles).toEqual(['morning', 'evening', 'all day', 'deadline']);
});

test('ticking a platform closes the deadline of an unchanged campaign', () => {
  const campaign = buildCampaign({ platforms: ['blog'], deadline: '2027-06-15' });
  const post = buildPlatformPost({ campaignId: campaign.id, platform: 'blog', completedDate: '2027-06-14' });
  expect(listOpenEvents(buildRecordSet({ campaign: [campaign] }))).toHaveLength(1);

  expect(listOpenEvents(buildRecordSet({ campaign: [campaign], platformPost: [post] }))).toEqual([]);
});

describe('for any records', () => {
  const dateArbitrary = fc.integer({ min: -4, max: 4 }).map((offset) => addDays('2027-06-15', offset));
  const recordsArbitrary = fc
    .record({
      status: fc.constantFrom(...CAMPAIGN_STATUSES),
      deadline: fc.option(dateArbitrary),
      publishDate: fc.option(dateArbitrary),
      visitWindowEnd: fc.option(dateArbitrary),
      visitAt: fc.option(
        fc
          .tuple(dateArbitrary, fc.constantFrom('00:00', '23:59'))
          .map(([date, time]) => toInstant(date, time)),
      ),
      postDeadline: fc.option(dateArbitrary),
    })
    .map(({ postDeadline, ...fields }) => {
      const campaign = buildCampaign({ ...fields, platforms: ['blog', 'instagram'] });
      const post = buildPlatformPost({ campaignId: campaign.id, platform: 'blog', deadline: postDeadline });
      return buildRecordSet({ campaign: [campaign], platformPost: [post] });
    });

  test('a one-day range holds exactly the events of that day', () => {
    const property = fc.property(recordsArbitrary, dateArbitrary, (records, date) => {
      const expected = listJuneEvents(records).filter((event) => event.date === date);
      expect(listEvents(records, date, date)).toEqual(expected);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('the open events are the open ones among all events', () => {
    const property = fc.property(recordsArbitrary, (records) => {
      expect(listOpenEvents(records)).toEqual(listJuneEvents(records).filter((event) => event.isOpen));
    });
    fc.assert(property, { seed: 1 });
  });
});
