import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { chooseMenuAction } from '@/dev/testing/actionMenu';
import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';
import { renderApp } from '@/dev/testing/renderApp';

const bakery = buildCampaign({ title: '비건 베이커리', status: 'published' });
const hotel = buildCampaign({ title: '제주 숙소', status: 'published' });
const cafe = buildCampaign({ title: '연남 카페', status: 'settled' });
const overdueFee = buildSettlement({
  campaignId: bakery.id,
  amount: 80_000,
  expectedDate: '2027-06-10',
  status: 'invoiced',
});
const records = buildRecordSet({
  campaign: [bakery, hotel, cafe],
  settlement: [
    overdueFee,
    buildSettlement({ campaignId: hotel.id, amount: 200_000, expectedDate: '2027-06-25' }),
    buildSettlement({ campaignId: hotel.id, amount: 70_000, expectedDate: '2027-09-01' }),
    buildSettlement({
      campaignId: cafe.id,
      amount: 50_000,
      paidDate: '2027-06-02',
      withholdingType: 'business2Percent',
    }),
    buildSettlement({ campaignId: cafe.id, amount: 35_000, paidDate: '2027-06-03', type: 'reimbursement' }),
    buildSettlement({ campaignId: cafe.id, amount: 120_000, paidDate: '2027-05-20' }),
  ],
});

const getRow = (title: string) => screen.getByRole('button', { name: new RegExp(title) });
const getReceivedTotal = () => screen.getByTestId('received-total');

async function markOverdueFeePaid(): Promise<void> {
  await act(async () =>
    fireEvent(getRow('비건 베이커리'), 'accessibilityAction', { nativeEvent: { actionName: 'markPaid' } }),
  );
}

test('a first run explains where settlements come from', async () => {
  await renderApp('/settlements');
  expect(screen.getByText('받을 돈을 챙겨 드릴게요')).toBeOnTheScreen();
});

test('the received total is gross fees, with tax and reimbursements beneath it', async () => {
  await renderApp('/settlements', { records });
  expect(getReceivedTotal()).toHaveTextContent('50,000원');
  expect(screen.getByText('세금 빼고 48,900원 · 페이백 35,000원 별도')).toBeOnTheScreen();
});

test('pending and overdue settlements are counted separately', async () => {
  await renderApp('/settlements', { records });
  expect(screen.getByText('입금 대기 1건')).toBeOnTheScreen();
  expect(screen.getByText('지연 1건')).toBeOnTheScreen();
});

test('an overdue row says how late it is', async () => {
  await renderApp('/settlements', { records });
  expect(getRow('비건 베이커리')).toHaveTextContent(/6월 10일 예정.*80,000원.*5일 지연/);
});

test('a bar of the chart selects its month', async () => {
  await renderApp('/settlements', { records });
  fireEvent.press(screen.getByRole('button', { name: '2027년 5월, 120,000원' }));
  expect(getReceivedTotal()).toHaveTextContent('120,000원');
});

test('a month without settlements says so', async () => {
  await renderApp('/settlements', { records });
  fireEvent.press(screen.getByRole('radio', { name: '2026년 12월' }));
  expect(screen.getByText('2026년 12월에는 정산이 없어요')).toBeOnTheScreen();
});

test('money expected later leads to its first month', async () => {
  await renderApp('/settlements', { records });
  fireEvent.press(getRow('이후에 받을 돈 1건'));
  expect(screen.getByRole('radio', { name: '2027년 9월' })).toBeChecked();
});

test('a long press offers to mark a settlement paid today', async () => {
  const device = await renderApp('/settlements', { records });
  fireEvent(getRow('비건 베이커리'), 'longPress');
  await chooseMenuAction('입금 완료로 표시');
  await waitFor(() => expect(device.getRecords().settlement.get(overdueFee.id)?.paidDate).toBe('2027-06-15'));
});

test('marking a settlement paid adds it to the received total', async () => {
  await renderApp('/settlements', { records });
  await markOverdueFeePaid();
  expect(getReceivedTotal()).toHaveTextContent('130,000원');
});

test('undo restores the statuses of the settlement and its campaign', async () => {
  const device = await renderApp('/settlements', { records });
  await markOverdueFeePaid();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: '되돌리기' })));
  const { settlement, campaign } = device.getRecords();
  expect(settlement.get(overdueFee.id)).toMatchObject({ status: 'invoiced', paidDate: null });
  expect(campaign.get(bakery.id)?.status).toBe('published');
});

test('a month of 5,000 settlements renders only the rows near the screen', async () => {
  const settlement = Array.from({ length: 5000 }, () =>
    buildSettlement({ campaignId: hotel.id, amount: 1000 }),
  );
  await renderApp('/settlements', { records: buildRecordSet({ campaign: [hotel], settlement }) });
  expect(screen.getAllByText('제주 숙소').length).toBeLessThan(50);
});
