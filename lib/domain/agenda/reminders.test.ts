import {
  buildCampaign,
  buildRecordSet,
  buildSettings,
  buildSettlement,
  buildWeddingItem,
} from '@/dev/testing/recordBuilders';

import { addDays, getSeoulDate, getSeoulTime, toEpochMs, toInstant } from '../dates';
import type { Campaign, RecordSet, ReminderLeadHours } from '../records';
import { planReminders } from './reminders';

const NOW = toEpochMs('2027-06-15', '10:30');

function buildRecords(fields: Partial<Campaign>, reminderLeadHours: ReminderLeadHours = 24): RecordSet {
  return buildRecordSet({
    campaign: [buildCampaign({ id: 'campaign', status: 'selected', ...fields })],
    settings: [buildSettings({ reminderLeadHours })],
  });
}

function listFireTimes(
  records: RecordSet,
  now = NOW,
  previousFireTimes = new Map<string, number>(),
): string[] {
  const { upcoming } = planReminders(records, now, previousFireTimes);
  return upcoming.map(({ fireAt }) => `${getSeoulDate(fireAt)} ${getSeoulTime(fireAt)}`);
}

function getFireTimesById(records: RecordSet): Map<string, number> {
  return new Map(planReminders(records, NOW, new Map()).upcoming.map(({ id, fireAt }) => [id, fireAt]));
}

test.each<[ReminderLeadHours, string]>([
  [1, '2027-06-20 17:00'],
  [3, '2027-06-20 15:00'],
  [24, '2027-06-19 18:00'],
  [48, '2027-06-18 18:00'],
  [72, '2027-06-17 18:00'],
])('a deadline counts %d hours back from 18:00', (leadHours, expected) => {
  expect(listFireTimes(buildRecords({ deadline: '2027-06-20' }, leadHours))).toEqual([expected]);
});

test.each<[string, Partial<Campaign>, string[]]>([
  ['a timed visit counts from its time', { visitAt: toInstant('2027-06-20', '14:30') }, ['2027-06-19 14:30']],
  [
    'an all-day visit counts from 12:00',
    { visitAt: toInstant('2027-06-20'), visitAllDay: true },
    ['2027-06-19 12:00'],
  ],
  ['a publication counts from 18:00', { publishDate: '2027-06-20' }, ['2027-06-19 18:00']],
  [
    'a visit window reminds three days before its end',
    { visitWindowEnd: '2027-06-25' },
    ['2027-06-22 10:00'],
  ],
  [
    'a visit window that ends sooner reminds the next morning',
    { visitWindowEnd: '2027-06-17' },
    ['2027-06-16 10:00'],
  ],
  ['a passed lead time falls back to the next shorter one', { deadline: '2027-06-15' }, ['2027-06-15 15:00']],
  ['a visit in under an hour has no reminder', { visitAt: toInstant('2027-06-15', '11:00') }, []],
  ['an overdue deadline has no reminder', { deadline: '2027-06-14' }, []],
  ['a published campaign has no reminder', { status: 'published', deadline: '2027-06-20' }, []],
  ['a cancelled campaign has no reminder', { status: 'cancelled', deadline: '2027-06-20' }, []],
])('%s', (_description, fields, expected) => {
  expect(listFireTimes(buildRecords(fields))).toEqual(expected);
});

test.each([
  [null, ['2027-06-21 10:00']],
  ['2027-06-20', []],
])('a payment expected on 20 June with the paid date %s reminds at %j', (paidDate, expected) => {
  const campaign = buildCampaign({ status: 'published' });
  const settlement = buildSettlement({
    campaignId: campaign.id,
    amount: 1000,
    expectedDate: '2027-06-20',
    paidDate,
  });
  const records = buildRecordSet({ campaign: [campaign], settlement: [settlement] });
  expect(listFireTimes(records, toEpochMs('2027-06-21', '09:00'))).toEqual(expected);
});

test('a wedding task has no reminder', () => {
  const weddingItem = [buildWeddingItem({ categoryId: 'hall', dueDate: '2027-06-20' })];
  expect(listFireTimes(buildRecordSet({ weddingItem }))).toEqual([]);
});

test('only the soonest 60 reminders are planned', () => {
  const campaign = Array.from({ length: 70 }, (_, index) =>
    buildCampaign({ deadline: addDays('2027-09-01', -index) }),
  );
  const fireTimes = listFireTimes(buildRecordSet({ campaign }));
  expect([fireTimes.length, fireTimes[0], fireTimes.at(-1)]).toEqual([
    60,
    '2027-06-23 18:00',
    '2027-08-21 18:00',
  ]);
});

describe('after a reminder has fired', () => {
  const visitAt = toInstant('2027-06-20', '14:00');
  const previousFireTimes = getFireTimesById(buildRecords({ visitAt }));
  const now = toEpochMs('2027-06-19', '20:00');

  test('it does not repeat at a shorter lead time', () => {
    expect(listFireTimes(buildRecords({ visitAt }), now, previousFireTimes)).toEqual([]);
  });

  test('choosing a shorter lead time plans it again', () => {
    expect(listFireTimes(buildRecords({ visitAt }, 1), now, previousFireTimes)).toEqual(['2027-06-20 13:00']);
  });

  test('rebooking the visit plans it again', () => {
    const records = buildRecords({ visitAt: toInstant('2027-06-20', '16:00') });
    expect(listFireTimes(records, now, previousFireTimes)).toEqual(['2027-06-20 13:00']);
  });
});
