import { fireEvent, screen } from '@testing-library/react-native';

import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';
import { renderApp } from '@/dev/testing/renderApp';

const campaign = buildCampaign({
  status: 'settled',
  deadline: '2026-03-10',
  goodsValue: 42_000,
  expenseAmount: 3000,
});
const records = buildRecordSet({
  campaign: [campaign],
  settlement: [
    buildSettlement({
      campaignId: campaign.id,
      amount: 50_000,
      paidDate: '2026-04-10',
      withholdingType: 'business3Percent',
    }),
  ],
});

test('the year shows its total, tax withheld and own cost', async () => {
  await renderApp('/income?year=2026', { records });
  for (const amount of ['92,000원', '1,650원', '3,000원']) expect(screen.getByText(amount)).toBeOnTheScreen();
});

test('an invalid year opens the current one, which is empty', async () => {
  await renderApp('/income?year=abc', { records });
  expect(screen.getByText('2027년에는 수입 기록이 없어요')).toBeOnTheScreen();
});

test('the previous year is one tap away', async () => {
  await renderApp('/income', { records });
  fireEvent.press(screen.getByRole('button', { name: '이전 해' }));
  expect(screen.getByText('92,000원')).toBeOnTheScreen();
});

test('the export opens with the shown year as its range', async () => {
  await renderApp('/income?year=2026', { records });
  fireEvent.press(screen.getByRole('button', { name: '2026년 엑셀로 내보내기' }));
  expect(screen.getByRole('radio', { name: '작년' })).toBeChecked();
});
