import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { listOpenEvents } from '@/lib/domain/agenda/events';
import { toInstant } from '@/lib/domain/dates';
import type { Campaign } from '@/lib/domain/records';

import { formatEventDetail, formatVisitWindow } from './eventLabels';
import { getTranslator } from './translator';

const translator = getTranslator('ko');

test.each<[string, Partial<Campaign>, boolean]>([
  ['오후 2:00 방문 · 블로그', { visitAt: toInstant('2027-06-15', '14:00') }, false],
  ['방문 · 블로그', { visitAt: toInstant('2027-06-15'), visitAllDay: true }, false],
  ['블로그 마감 · 원고료 15만원', { deadline: '2027-06-15', manuscriptFee: 150_000 }, false],
  ['블로그 마감 · 협찬비 5만원', { deadline: '2027-06-15', fee: 30_000, manuscriptFee: 20_000 }, false],
  ['6월 14일 마감 · 블로그', { deadline: '2027-06-14' }, true],
  ['스레드 발행', { publishDate: '2027-06-15', platforms: ['other'], otherPlatformName: '스레드' }, false],
  ['마감 · 선정 전', { deadline: '2027-06-15', platforms: [], status: 'applied' }, false],
  ['방문 기한 · 예약 필요', { visitWindowEnd: '2027-06-15' }, false],
])('an event reads "%s"', (expected, fields, hasDate) => {
  const campaign = buildCampaign({ status: 'selected', platforms: ['blog'], ...fields });
  const events = listOpenEvents(buildRecordSet({ campaign: [campaign] }));
  expect(events.map((event) => formatEventDetail(translator, event, hasDate))).toEqual([expected]);
});

test.each([
  ['방문 기간 6월 14일 ~ 6월 25일', '2027-06-14', '2027-06-25'],
  ['6월 14일부터 방문', '2027-06-14', null],
  ['6월 25일까지 방문', null, '2027-06-25'],
])('a visit window reads "%s"', (expected, visitWindowStart, visitWindowEnd) => {
  expect(formatVisitWindow(translator, buildCampaign({ visitWindowStart, visitWindowEnd }))).toBe(expected);
});
