import { screen } from '@testing-library/react-native';

import { chooseMenuAction } from '@/dev/testing/actionMenu';
import {
  CAMPAIGN_ID,
  pickValue,
  pressControl,
  renderWithCampaign,
  typeText,
} from '@/dev/testing/campaignScreens';
import { buildDelete } from '@/dev/testing/editBuilders';
import { renderApp } from '@/dev/testing/renderApp';
import { toInstant } from '@/lib/domain/dates';
import type { Campaign } from '@/lib/domain/records';

function renderDetail(fields: Partial<Campaign> = {}) {
  return renderWithCampaign(`/campaign/${CAMPAIGN_ID}`, { status: 'selected', ...fields });
}

describe('booking', () => {
  const visitFields: Partial<Campaign> = {
    kind: 'visit',
    visitWindowEnd: '2027-06-25',
    deadlineOffsetDays: 7,
  };

  test('saves the visit and its relative deadline', async () => {
    const device = await renderDetail(visitFields);
    await pressControl('예약');
    await pickValue('방문일', '2027-06-20');
    await pickValue('방문 시간', '18:30');
    await pressControl('저장');
    expect(device.getCampaign()).toMatchObject({
      visitAt: toInstant('2027-06-20', '18:30'),
      deadline: '2027-06-27',
    });
  });

  test('is offered for a trial that has no visit yet', async () => {
    await renderDetail({ kind: 'trial' });
    expect(screen.getByRole('button', { name: '예약' })).toBeOnTheScreen();
  });

  test('warns about a day outside the window', async () => {
    await renderDetail(visitFields);
    await pressControl('예약');
    await pickValue('방문일', '2027-06-26');
    expect(screen.getByText('방문 기간을 벗어난 날짜예요')).toBeOnTheScreen();
  });
});

test('a deadline chosen on its row replaces the relative rule', async () => {
  const device = await renderDetail({ platforms: ['blog'], deadlineOffsetDays: 7 });
  await pickValue('블로그 마감', '2027-06-30');
  expect(device.getCampaign()).toMatchObject({ deadline: '2027-06-30', deadlineOffsetDays: null });
});

test('one row extends the deadline that the platforms share', async () => {
  await renderDetail({ platforms: ['blog', 'instagram'], deadline: '2027-06-20' });
  await pickValue('캠페인 마감', '2027-06-25');
  expect(screen.getAllByText('D-10')).toHaveLength(2);
});

describe('platform ticks', () => {
  const fields: Partial<Campaign> = { platforms: ['blog', 'instagram'], deadline: '2027-06-20' };

  test('can be undone', async () => {
    await renderDetail(fields);
    await pressControl('블로그 올림', 'checkbox');
    expect(screen.getByText('1 / 2 완료')).toBeOnTheScreen();
    await pressControl('되돌리기');
    expect(screen.getByText('0 / 2 완료')).toBeOnTheScreen();
  });

  test('offer Published after the last one', async () => {
    await renderDetail(fields);
    await pressControl('블로그 올림', 'checkbox');
    await pressControl('인스타그램 올림', 'checkbox');
    expect(screen.getByText('발행을 마치셨나요?')).toBeOnTheScreen();
  });

  test('mean "submitted" when the publication follows the deadline', async () => {
    await renderDetail({ ...fields, platforms: ['blog'], publishDate: '2027-06-25' });
    expect(screen.getByRole('checkbox', { name: '블로그 제출함' })).toBeOnTheScreen();
  });
});

test('a post link without a scheme opens with https', async () => {
  const { dependencies } = await renderDetail();
  await pressControl(/포스트 링크/);
  await typeText('포스트 링크', 'blog.example.com/1');
  await pressControl('저장');
  await pressControl('포스트 열기');
  expect(dependencies.links.openUrl).toHaveBeenCalledWith('https://blog.example.com/1');
});

describe('the guide', () => {
  test('calls the venue', async () => {
    const { dependencies } = await renderDetail({ contactPhone: '02-123-4567' });
    await pressControl(/전화하기/);
    expect(dependencies.links.openUrl).toHaveBeenCalledWith('tel:021234567');
  });

  test('says when a link cannot be opened', async () => {
    const { dependencies } = await renderDetail({ guideUrl: 'https://example.com/guide' });
    jest.mocked(dependencies.links.openUrl).mockRejectedValue(new Error('No handler'));
    await pressControl(/가이드 열기/);
    expect(screen.getByText('링크를 열지 못했어요')).toBeOnTheScreen();
  });

  test('shows the original notice', async () => {
    await renderDetail({ guideText: '사진 15장 이상' });
    await pressControl('원문 보기');
    expect(screen.getByText('사진 15장 이상')).toBeOnTheScreen();
  });

  test.each([
    ['성수 맛집 복사', '성수 맛집'],
    ['모두 복사', '성수 맛집, 파스타'],
    ['해시태그로 복사', '#성수맛집 #파스타'],
    ['광고 표기 문구 복사', '[광고] 이 글은 카페 온도에서 제품을 제공받아 작성했습니다.'],
  ])('"%s" copies %s', async (label, expected) => {
    const { dependencies } = await renderDetail({ brand: '카페 온도', keywords: ['성수 맛집', '파스타'] });
    await pressControl(new RegExp(label));
    expect(dependencies.clipboard.text).toBe(expected);
  });
});

describe('the menu', () => {
  async function chooseAction(label: string) {
    await pressControl('더 보기');
    await chooseMenuAction(label);
  }

  test('cancels, and the pinned button then restores', async () => {
    const device = await renderDetail({ selectedDate: '2027-06-10' });
    await chooseAction('캠페인 취소');
    await pressControl('캠페인 복원');
    expect(device.getCampaign()?.status).toBe('selected');
  });

  test('deletes only after the confirmation', async () => {
    const device = await renderDetail();
    await chooseAction('삭제');
    expect(device.getCampaign()).toBeDefined();
    await pressControl('삭제');
    expect(device.getCampaign()).toBeUndefined();
  });
});

test('a campaign deleted on another device says so', async () => {
  const device = await renderDetail();
  await device.editOnOtherDevice([buildDelete('campaign', CAMPAIGN_ID)]);
  expect(screen.getByText('삭제된 캠페인이에요')).toBeOnTheScreen();
});

test('an unknown id says that the campaign was not found', async () => {
  await renderApp('/campaign/unknown');
  expect(screen.getByText('캠페인을 찾을 수 없어요')).toBeOnTheScreen();
});
