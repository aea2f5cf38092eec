import { buildCampaign, buildPlatformPost, buildRecordSet } from '@/dev/testing/recordBuilders';

import { getMonthEvents, NO_CALENDAR_FILTER, type CalendarFilter } from './calendarMonth';
import { toInstant } from '../dates';
import type { RecordSet } from '../records';

function listEventDates(records: RecordSet, filter: Partial<CalendarFilter> = {}): string[] {
  return [...getMonthEvents(records, '2027-06', { ...NO_CALENDAR_FILTER, ...filter }).keys()];
}

test("the month includes the adjacent months' days of its grid", () => {
  const deadlines = ['2027-05-29', '2027-05-30', '2027-07-03', '2027-07-04'];
  const records = buildRecordSet({ campaign: deadlines.map((deadline) => buildCampaign({ deadline })) });
  expect(listEventDates(records)).toEqual(['2027-05-30', '2027-07-03']);
});

test('closed events are included', () => {
  const records = buildRecordSet({
    campaign: [buildCampaign({ status: 'settled', deadline: '2027-06-03' })],
  });
  expect(listEventDates(records)).toEqual(['2027-06-03']);
});

test('the visit category includes the last day of a visit window', () => {
  const campaign = [
    buildCampaign({ visitAt: toInstant('2027-06-10'), deadline: '2027-06-17' }),
    buildCampaign({ status: 'selected', visitWindowEnd: '2027-06-25' }),
  ];
  expect(listEventDates(buildRecordSet({ campaign }), { categories: ['visit'] })).toEqual([
    '2027-06-10',
    '2027-06-25',
  ]);
});

test("the platform filter keeps only that platform's deadline", () => {
  const campaign = buildCampaign({ platforms: ['blog', 'instagram'], deadline: '2027-06-22' });
  const post = buildPlatformPost({ campaignId: campaign.id, platform: 'instagram', deadline: '2027-06-15' });
  const records = buildRecordSet({ campaign: [campaign], platformPost: [post] });
  expect(listEventDates(records, { platform: 'instagram' })).toEqual(['2027-06-15']);
});
