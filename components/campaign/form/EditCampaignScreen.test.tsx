import { screen } from '@testing-library/react-native';

import {
  CAMPAIGN_ID,
  pickValue,
  pressControl,
  renderWithCampaign,
  typeText,
  type OtherRecords,
} from '@/dev/testing/campaignScreens';
import { buildDelete, buildUpsert } from '@/dev/testing/editBuilders';
import { buildSettlement } from '@/dev/testing/recordBuilders';
import { toInstant } from '@/lib/domain/dates';
import { getAutomaticSettlementId, getPlatformPostId } from '@/lib/domain/recordIds';
import type { Campaign } from '@/lib/domain/records';

async function renderEditForm(fields: Partial<Campaign> = {}, otherRecords?: OtherRecords) {
  const device = await renderWithCampaign(`/campaign/${CAMPAIGN_ID}`, fields, otherRecords);
  await pressControl('캠페인 수정');
  return device;
}

test('saving returns to the detail screen with the change', async () => {
  await renderEditForm();
  await typeText('제목', '연남 브런치');
  await pressControl('저장');
  expect(screen.getByRole('heading', { name: '연남 브런치' })).toBeOnTheScreen();
});

test('leaving with unsaved edits asks first', async () => {
  await renderEditForm();
  await typeText('제목', '연남 브런치');
  await pressControl('뒤로');
  await pressControl('계속 쓰기');
  expect(screen.getByDisplayValue('연남 브런치')).toBeOnTheScreen();
});

test('leaving without edits does not ask', async () => {
  await renderEditForm({ fee: 30_000 });
  await pressControl('뒤로');
  expect(screen).toHavePathname(`/campaign/${CAMPAIGN_ID}`);
});

test('a platform can be given its own deadline', async () => {
  const device = await renderEditForm({ platforms: ['blog', 'instagram'], deadline: '2027-06-27' });
  await pickValue('인스타그램 마감', '2027-06-20');
  await pressControl('저장');
  expect([...device.getRecords().platformPost.values()]).toMatchObject([
    { id: getPlatformPostId(CAMPAIGN_ID, 'instagram'), deadline: '2027-06-20' },
  ]);
});

test('the own deadline of the only remaining platform stays visible', async () => {
  await renderEditForm({ platforms: ['blog', 'instagram'], deadline: '2027-06-27' });
  await pickValue('인스타그램 마감', '2027-06-20');
  await pressControl('블로그', 'checkbox');
  expect(screen.getByText('6월 20일 (일)')).toBeOnTheScreen();
});

describe('a relative deadline', () => {
  const fields = { deadline: '2027-06-20', deadlineOffsetDays: 7 };

  test('moves when the days after a delivery are extended', async () => {
    const device = await renderEditForm({ ...fields, kind: 'product', status: 'visited' });
    await typeText('수령 후 마감까지', '10');
    await pressControl('저장');
    expect(device.getCampaign()).toMatchObject({ deadline: '2027-06-23', deadlineOffsetDays: 10 });
  });

  test('is cleared with its visit', async () => {
    const device = await renderEditForm({ ...fields, kind: 'visit', visitAt: toInstant('2027-06-13') });
    await pressControl('방문일 지우기');
    await pressControl('저장');
    expect(device.getCampaign()).toMatchObject({ visitAt: null, deadline: null, deadlineOffsetDays: 7 });
  });
});

test('a fixed deadline stays when the visit is cleared', async () => {
  const device = await renderEditForm({ deadline: '2027-06-20', visitAt: toInstant('2027-06-13') });
  await pressControl('방문일 지우기');
  await pressControl('저장');
  expect(device.getCampaign()).toMatchObject({ visitAt: null, deadline: '2027-06-20' });
});

test.each([
  ['바꾸기', 80_000],
  ['그대로 두기', 50_000],
])('answering "%s" after a fee change leaves the settlement at %i', async (answer, expectedAmount) => {
  const id = getAutomaticSettlementId(CAMPAIGN_ID);
  const settlement = buildSettlement({ id, campaignId: CAMPAIGN_ID, isAutomatic: true, amount: 50_000 });
  const device = await renderEditForm({ status: 'published', fee: 50_000 }, { settlement: [settlement] });
  await typeText('협찬비', '8만');
  await pressControl('저장');
  await pressControl(answer);
  expect(device.getCampaign()?.fee).toBe(80_000);
  expect(device.getRecords().settlement.get(id)?.amount).toBe(expectedAmount);
});

describe('while another device changes the campaign', () => {
  test('the typed text stays and a notice appears', async () => {
    const device = await renderEditForm();
    await typeText('제목', '연남 브런');
    await device.editOnOtherDevice([buildUpsert('campaign', CAMPAIGN_ID, { title: '다른 제목' })]);
    expect(screen.getByDisplayValue('연남 브런')).toBeOnTheScreen();
    expect(screen.getByText(/다른 기기에서 이 캠페인을 수정했어요/)).toBeOnTheScreen();
  });

  test('edits to different fields both survive', async () => {
    const device = await renderEditForm();
    await typeText('제목', '연남 브런치');
    await device.editOnOtherDevice([buildUpsert('campaign', CAMPAIGN_ID, { deadline: '2027-06-30' })]);
    await pressControl('저장');
    expect(device.getCampaign()).toMatchObject({ title: '연남 브런치', deadline: '2027-06-30' });
  });

  test('a deleted campaign can be saved as a new one', async () => {
    const device = await renderEditForm({ fee: 30_000 });
    await typeText('제목', '연남 브런치');
    await device.editOnOtherDevice([buildDelete('campaign', CAMPAIGN_ID)]);
    await pressControl('새 캠페인으로 저장');
    expect([...device.getRecords().campaign.values()]).toMatchObject([{ title: '연남 브런치', fee: 30_000 }]);
  });
});
