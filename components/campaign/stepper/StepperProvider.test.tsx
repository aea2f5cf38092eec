import { fireEvent, screen } from '@testing-library/react-native';

import {
  CAMPAIGN_ID,
  pickValue,
  pressControl,
  renderWithCampaign,
  typeText,
  type OtherRecords,
} from '@/dev/testing/campaignScreens';
import { buildDelete } from '@/dev/testing/editBuilders';
import { buildSettlement } from '@/dev/testing/recordBuilders';
import type { Campaign } from '@/lib/domain/records';
import { getUnpaidSummary } from '@/lib/domain/settlement/settlements';

const TODAY = '2027-06-15';

function renderDetail(fields: Partial<Campaign>, otherRecords?: OtherRecords) {
  return renderWithCampaign(`/campaign/${CAMPAIGN_ID}`, fields, otherRecords);
}

test('the pinned button advances one step with haptic feedback', async () => {
  const device = await renderDetail({ status: 'applied' });
  await pressControl('선정으로 표시');
  expect(screen.getByRole('radio', { name: '선정', checked: true })).toBeOnTheScreen();
  expect(device.dependencies.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('a double tap on the pinned button advances one step', async () => {
  const device = await renderDetail({ status: 'applied', kind: 'product' });
  await pressControl('선정으로 표시');
  await pressControl('제품 수령으로 표시');
  expect(device.getCampaign()?.status).toBe('selected');
});

test('a published campaign with nothing to collect has no pinned button', async () => {
  await renderDetail({ status: 'published' });
  expect(screen.queryByRole('button', { name: '정산 완료로 표시' })).toBeNull();
});

test('a step of a cancelled campaign restores it there', async () => {
  const device = await renderDetail({ status: 'cancelled' });
  await pressControl('작성 완료', 'radio');
  expect(device.getCampaign()?.status).toBe('written');
});

test('receiving a product fills in the relative deadline', async () => {
  const device = await renderDetail({ kind: 'product', status: 'selected', deadlineOffsetDays: 7 });
  await pressControl('제품 수령으로 표시');
  await pickValue('받은 날', '2027-06-14');
  await pressControl('제품 수령으로 표시');
  expect(device.getCampaign()).toMatchObject({ status: 'visited', deadline: '2027-06-21' });
});

describe('publishing', () => {
  async function openPublishSheet(fields: Partial<Campaign> = {}) {
    const device = await renderDetail({ status: 'written', fee: 30_000, ...fields });
    await pressControl('발행 완료로 표시');
    return device;
  }

  test('stores the pasted link and the expected payment date', async () => {
    const device = await openPublishSheet();
    device.dependencies.clipboard.text = '[블로그] 성수 카페 후기 https://blog.example.com/1';
    await pressControl('포스트 링크 붙여 넣기');
    await pressControl('입금 예정일: 이달 말');
    await pressControl('발행 완료로 표시');
    expect(device.getCampaign()?.postUrl).toBe('https://blog.example.com/1');
    expect([...device.getRecords().settlement.values()]).toMatchObject([{ expectedDate: '2027-06-30' }]);
  });

  test('waits while the link is invalid', async () => {
    const device = await openPublishSheet();
    await typeText('포스트 링크', '내 블로그');
    await pressControl('발행 완료로 표시');
    expect(screen.getByText(/웹 주소를 입력해 주세요/)).toBeOnTheScreen();
    expect(device.getCampaign()?.status).toBe('written');
  });

  test('asks before a typed link is discarded', async () => {
    await openPublishSheet();
    await typeText('포스트 링크', 'blog.example.com/1');
    await pressControl('아직이에요');
    expect(screen.getByText('저장하지 않고 나갈까요?')).toBeOnTheScreen();
  });

  test('names the unticked platforms', async () => {
    await openPublishSheet({ platforms: ['blog', 'youtube'] });
    expect(screen.getByText(/아직 체크하지 않은 플랫폼\(블로그, 유튜브\)/)).toBeOnTheScreen();
  });

  test('can be undone, which restores the unpaid total', async () => {
    const device = await openPublishSheet();
    await pressControl('발행 완료로 표시');
    await pressControl('되돌리기');
    expect(device.getCampaign()?.status).toBe('written');
    expect(getUnpaidSummary(device.getRecords(), TODAY).amount).toBe(0);
  });
});

describe('settling', () => {
  test('by hand marks the remaining settlement paid on the chosen date', async () => {
    const settlement = buildSettlement({ campaignId: CAMPAIGN_ID, amount: 50_000 });
    const device = await renderDetail({ status: 'published' }, { settlement: [settlement] });
    await pressControl('정산 완료로 표시');
    await pickValue('입금일', '2027-06-12');
    await pressControl('정산 완료로 표시');
    expect(device.getCampaign()?.status).toBe('settled');
    expect(device.getRecords().settlement.get(settlement.id)?.paidDate).toBe('2027-06-12');
  });

  test('warns about a paid date in the future', async () => {
    const settlement = buildSettlement({ campaignId: CAMPAIGN_ID, amount: 50_000 });
    await renderDetail({ status: 'published' }, { settlement: [settlement] });
    await pressControl('정산 완료로 표시');
    await pickValue('입금일', '2027-06-16');
    expect(screen.getByText(/아직 오지 않은 날짜예요/)).toBeOnTheScreen();
  });

  test('is reversed by clearing the paid date', async () => {
    const settlement = buildSettlement({ campaignId: CAMPAIGN_ID, amount: 50_000, paidDate: TODAY });
    const device = await renderDetail({ status: 'settled' }, { settlement: [settlement] });
    await pressControl('발행 완료', 'radio');
    await pressControl('입금일 지우고 되돌리기');
    expect(device.getCampaign()?.status).toBe('published');
    expect(device.getRecords().settlement.get(settlement.id)?.paidDate).toBeNull();
  });
});

describe('the sheet of a row', () => {
  async function openSheetFromHome() {
    const device = await renderWithCampaign('/', { status: 'visited', deadline: TODAY });
    fireEvent(screen.getByRole('button', { name: /성수 카페/ }), 'longPress');
    await screen.findByRole('button', { name: '자세히 보기' });
    return device;
  }

  test('advances the campaign without leaving the list', async () => {
    const device = await openSheetFromHome();
    await pressControl('작성 완료로 표시');
    expect(device.getCampaign()?.status).toBe('written');
    expect(screen).toHavePathname('/');
  });

  test('closes when another device deletes the campaign', async () => {
    const device = await openSheetFromHome();
    await device.editOnOtherDevice([buildDelete('campaign', CAMPAIGN_ID)]);
    expect(screen.queryByRole('button', { name: '자세히 보기' })).toBeNull();
  });
});
