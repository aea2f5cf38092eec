import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildUpsert } from '@/dev/testing/editBuilders';
import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { renderRoutes } from '@/dev/testing/renderApp';
import { startSignedInDevice } from '@/dev/testing/testServices';
import type { Account } from '@/lib/api/account';

const ACCOUNT: Account = {
  capabilities: { messaging: true, push: true, dataCopy: true },
  phone: null,
  summaryOptIn: false,
  summaryConsentAt: null,
  lastSummary: null,
};
const campaign = buildCampaign();

async function renderSettings(account: Partial<Account> = {}) {
  const device = await startSignedInDevice({ records: buildRecordSet({ campaign: [campaign] }) });
  device.server.addRoute('GET /account', () => ({ status: 200, body: { ...ACCOUNT, ...account } }));
  await renderRoutes(device.services, '/settings');
  return device;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function confirmDialog(title: string, name: string) {
  fireEvent.press(within(screen.getByLabelText(title)).getByRole('button', { name }));
}

test('choosing English changes the language at once', async () => {
  await renderSettings();
  pressButton(/언어/);
  fireEvent.press(screen.getByRole('radio', { name: 'English' }));
  expect(await screen.findByText('Settings')).toBeOnTheScreen();
});

test('without a messaging gateway there is a notice and no switch', async () => {
  await renderSettings({ capabilities: { ...ACCOUNT.capabilities, messaging: false } });
  expect(await screen.findByText(/아침 요약 메시지를 보낼 수 없어요/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('without object storage the data copy is hidden', async () => {
  await renderSettings({ capabilities: { ...ACCOUNT.capabilities, dataCopy: false } });
  await screen.findByRole('switch');
  expect(screen.queryByText('내 데이터 내려받기')).toBeNull();
});

test('a malformed phone number is refused at the field', async () => {
  await renderSettings();
  fireEvent.press(await screen.findByRole('switch'));
  fireEvent.changeText(screen.getByPlaceholderText('010-0000-0000'), '02-123-4567');
  pressButton('인증번호 받기');
  expect(screen.getByText('국내 휴대폰 번호를 입력해 주세요')).toBeOnTheScreen();
});

test('signing out warns about unsynced edits', async () => {
  const device = await renderSettings();
  await act(async () => {
    device.dependencies.network.setOnline(false);
    await device.saveEdits([buildUpsert('campaign', campaign.id, { title: '새 제목' })]);
  });
  pressButton('로그아웃');
  expect(screen.getByText(/동기화하지 못한 수정 1건이 사라져요/)).toBeOnTheScreen();
});

test('deleting the account wipes the local records', async () => {
  const device = await renderSettings();
  device.server.addRoute('DELETE /account', () => ({ status: 204 }));
  pressButton('계정과 데이터 삭제');
  confirmDialog('계정을 삭제할까요?', '삭제');
  await waitFor(() => expect(device.getRecords().campaign.size).toBe(0));
});

test('deleting the account offline keeps the records and says why', async () => {
  const device = await renderSettings();
  await screen.findByRole('switch');
  act(() => device.dependencies.network.setOnline(false));
  pressButton('계정과 데이터 삭제');
  confirmDialog('계정을 삭제할까요?', '삭제');
  expect(await screen.findByText('인터넷 연결이 필요해요')).toBeOnTheScreen();
  expect(device.getRecords().campaign.size).toBe(1);
});
