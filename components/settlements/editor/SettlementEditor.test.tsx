import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pickValue, pressControl, typeText } from '@/dev/testing/campaignScreens';
import { buildDelete, buildUpsert } from '@/dev/testing/editBuilders';
import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';
import { renderApp } from '@/dev/testing/renderApp';
import { TEST_EMAIL, type TestDevice } from '@/dev/testing/testServices';
import { getAutomaticSettlementId } from '@/lib/domain/recordIds';
import type { Edit, Settlement } from '@/lib/domain/records';

const campaign = buildCampaign({ status: 'published', expenseAmount: 35_000 });
const fee = buildSettlement({ campaignId: campaign.id, amount: 50_000 });

async function openEditor(path: string, settlement: Settlement[]): Promise<TestDevice> {
  const device = await renderApp('/settlements', {
    records: buildRecordSet({ campaign: [campaign], settlement }),
  });
  await act(async () => router.push(path));
  return device;
}

function openFee(overrides: Partial<Settlement> = {}): Promise<TestDevice> {
  const settlement = { ...fee, ...overrides };
  return openEditor(`/settlement/${settlement.id}`, [settlement]);
}

async function saveOnOtherDevice(device: TestDevice, edit: Edit): Promise<void> {
  await act(async () => {
    device.server.accounts.getAccount(TEST_EMAIL).records.saveEdits([edit]);
    await device.syncNow();
  });
}

const getFee = (device: TestDevice) => device.getRecords().settlement.get(fee.id);

test('saving stores a typed amount and closes the editor', async () => {
  const device = await openFee();
  await typeText('금액 (세전)', '7만 5천원');
  await pressControl('저장');
  expect(getFee(device)?.amount).toBe(75_000);
  expect(screen).toHavePathname('/settlements');
});

test('the paid status sets today as the paid date', async () => {
  const device = await openFee();
  await pressControl('입금 완료', 'radio');
  await pressControl('저장');
  expect(getFee(device)).toMatchObject({ status: 'paid', paidDate: '2027-06-15' });
});

test('a paid date selects the paid status', async () => {
  await openFee();
  await pickValue('입금일', '2027-06-11');
  expect(screen.getByRole('radio', { name: '입금 완료' })).toBeChecked();
});

test('an unpaid status clears the paid date', async () => {
  const device = await openFee({ status: 'paid', paidDate: '2027-06-11' });
  await pressControl('청구함', 'radio');
  await pressControl('저장');
  expect(getFee(device)).toMatchObject({ status: 'invoiced', paidDate: null });
});

test('the estimate follows the typed amount', async () => {
  await openFee({ withholdingType: 'business2Percent' });
  await typeText('금액 (세전)', '33333');
  expect(screen.getByText('32,613원')).toBeOnTheScreen();
});

test('an actual net amount above the gross amount is refused at the field', async () => {
  const device = await openFee();
  await typeText('실제 입금액', '50001');
  await pressControl('저장');
  expect(screen.getByText('세전 금액보다 클 수 없어요')).toBeOnTheScreen();
  expect(getFee(device)?.netAmount).toBeNull();
});

test('an actual net amount on an unpaid settlement points to the paid status', async () => {
  await openFee();
  await typeText('실제 입금액', '48350');
  expect(screen.getByText(/‘입금 완료’도 골라 주세요/)).toBeOnTheScreen();
});

test('a failed save keeps the typed amount', async () => {
  const device = await openFee();
  device.dependencies.storage.isFailing = true;
  await typeText('금액 (세전)', '60000');
  await pressControl('저장');
  expect(screen.getByText(/저장하지 못했어요/)).toBeOnTheScreen();
  expect(screen.getByLabelText('금액 (세전)')).toHaveDisplayValue('60000');
});

test('a field that another device edits meanwhile survives the save', async () => {
  const device = await openFee();
  await typeText('금액 (세전)', '60000');
  await saveOnOtherDevice(device, buildUpsert('settlement', fee.id, { expectedDate: '2027-07-01' }));
  await pressControl('저장');
  expect(getFee(device)).toMatchObject({ amount: 60_000, expectedDate: '2027-07-01' });
});

test('a settlement deleted on another device says so', async () => {
  const device = await openFee();
  await saveOnOtherDevice(device, buildDelete('settlement', fee.id));
  expect(screen.getByText('정산을 찾을 수 없어요')).toBeOnTheScreen();
});

test('leaving with unsaved edits asks first', async () => {
  await openFee();
  await typeText('금액 (세전)', '60000');
  await pressControl('뒤로');
  expect(screen.getByText('저장하지 않고 나갈까요?')).toBeOnTheScreen();
});

test('a settlement is deleted after a confirmation', async () => {
  const device = await openFee();
  await pressControl('삭제');
  expect(getFee(device)).toBeDefined();
  await pressControl('삭제');
  await waitFor(() => expect(getFee(device)).toBeUndefined());
});

test('the automatic settlement explains that it cannot be deleted', async () => {
  await openFee({ id: getAutomaticSettlementId(campaign.id), isAutomatic: true });
  expect(screen.queryByRole('button', { name: '삭제' })).toBeNull();
  expect(screen.getByText(/삭제할 수 없어요/)).toBeOnTheScreen();
});

test('a new settlement starts as a reimbursement of the own cost', async () => {
  const device = await openEditor(`/settlement/new?campaignId=${campaign.id}`, []);
  await pressControl('저장');
  expect([...device.getRecords().settlement.values()]).toMatchObject([
    { campaignId: campaign.id, type: 'reimbursement', amount: 35_000 },
  ]);
});
