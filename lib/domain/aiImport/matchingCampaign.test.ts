import { buildCampaign } from '@/dev/testing/recordBuilders';

import { toInstant } from '../dates';
import type { Campaign } from '../records';
import { findMatchingCampaign, getGuideChanges, getNoticeChanges } from './matchingCampaign';

const NOTICE = '포근솜 경추베개 체험단 리뷰 마감을 23일로 변경합니다';

function findTitle(campaigns: Partial<Campaign>[], brand: string | null = null): string | undefined {
  const records = campaigns.map((fields) => buildCampaign(fields));
  return findMatchingCampaign(new Map(records.map((record) => [record.id, record])), NOTICE, brand)?.title;
}

describe('findMatchingCampaign', () => {
  test('matches a title whatever its spacing', () => {
    expect(findTitle([{ title: '포근솜경추 베개' }])).toBe('포근솜경추 베개');
  });

  test('matches the saved brand', () => {
    expect(findTitle([{ title: '9월 베개', brand: '포근솜' }])).toBe('9월 베개');
  });

  test('matches the extracted brand inside a title', () => {
    expect(findTitle([{ title: '포근솜 베개 2차' }], '포근솜')).toBe('포근솜 베개 2차');
  });

  test('prefers the longer match', () => {
    expect(findTitle([{ title: '이불', brand: '포근솜' }, { title: '포근솜 경추베개' }])).toBe(
      '포근솜 경추베개',
    );
  });

  test('ignores a short, generic title', () => {
    expect(findTitle([{ title: '체험단' }])).toBeUndefined();
  });

  test.each(['published', 'settled', 'cancelled'] as const)('ignores a %s campaign', (status) => {
    expect(findTitle([{ title: '포근솜 경추베개', status }])).toBeUndefined();
  });
});

describe('getNoticeChanges', () => {
  const visitAt = toInstant('2027-06-20', '14:00');

  test('keeps what the notice omits or repeats', () => {
    const campaign = buildCampaign({ deadline: '2027-06-20', fee: 30_000, publishDate: '2027-07-01' });
    const notice = { deadline: '2027-06-23', fee: 0, publishDate: '2027-07-01', visitAt: null };
    expect(getNoticeChanges(campaign, notice)).toEqual({ deadline: '2027-06-23' });
  });

  test('does not add the saved fee again as a manuscript fee', () => {
    expect(getNoticeChanges(buildCampaign({ fee: 50_000 }), { fee: 0, manuscriptFee: 50_000 })).toEqual({});
  });

  test('moves a relative deadline with the visit', () => {
    const campaign = buildCampaign({ deadlineOffsetDays: 7 });
    expect(getNoticeChanges(campaign, { visitAt, visitAllDay: false })).toEqual({
      visitAt,
      visitAllDay: false,
      deadline: '2027-06-27',
    });
  });

  test('counts a new offset from the booked visit', () => {
    expect(getNoticeChanges(buildCampaign({ visitAt }), { deadlineOffsetDays: 3 })).toEqual({
      deadlineOffsetDays: 3,
      deadline: '2027-06-23',
    });
  });

  test('counts a new offset from the delivery', () => {
    const campaign = buildCampaign({ status: 'visited', deadline: '2027-06-20', deadlineOffsetDays: 7 });
    expect(getNoticeChanges(campaign, { deadlineOffsetDays: 10 }).deadline).toBe('2027-06-23');
  });

  test('replaces a relative deadline with the stated date', () => {
    expect(getNoticeChanges(buildCampaign({ deadlineOffsetDays: 7 }), { deadline: '2027-06-30' })).toEqual({
      deadline: '2027-06-30',
      deadlineOffsetDays: null,
    });
  });

  test('keeps the booked time when the notice names only the day', () => {
    const notice = { visitAt: toInstant('2027-06-20'), visitAllDay: true };
    expect(getNoticeChanges(buildCampaign({ visitAt }), notice)).toEqual({});
  });
});

describe('getGuideChanges', () => {
  test('puts the notice above the earlier guide', () => {
    expect(getGuideChanges(buildCampaign({ guideText: '처음' }), { guideText: '연장' })).toEqual({
      guideText: '연장\n\n처음',
    });
  });

  test('keeps the earlier guide whole when both do not fit', () => {
    expect(getGuideChanges(buildCampaign({ guideText: '가'.repeat(8000) }), { guideText: '연장' })).toEqual(
      {},
    );
  });

  test('does not replace a saved phone number', () => {
    const campaign = buildCampaign({ contactPhone: '+8220000614' });
    expect(getGuideChanges(campaign, { contactPhone: '+8215880000' })).toEqual({});
  });
});
