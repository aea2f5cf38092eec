import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestDependencies } from '@/dev/testing/createTestDependencies';
import type { FakeFileSharer } from '@/dev/testing/fakeFileSharer';
import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { renderApp, renderRoutes } from '@/dev/testing/renderApp';
import { startServices } from '@/dev/testing/testServices';

const records = buildRecordSet({
  campaign: [
    buildCampaign({ deadline: '2027-05-10', platforms: ['blog', 'instagram'] }),
    buildCampaign({ deadline: '2027-06-10' }),
  ],
});
const longRecords = buildRecordSet({ campaign: Array.from({ length: 500 }, () => buildCampaign()) });

async function openExport(recordSet = records): Promise<FakeFileSharer> {
  const { dependencies } = await renderApp('/settlements', { records: recordSet });
  await act(async () => router.push('/export'));
  return dependencies.fileSharer;
}

async function pressButton(name: string | RegExp): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

const getSheetRow = (name: string) => screen.getByRole('checkbox', { name: new RegExp(name) });

test('row counts follow the range', async () => {
  await openExport();
  fireEvent.press(screen.getByRole('radio', { name: '지난달' }));
  expect(getSheetRow('캠페인')).toHaveTextContent(/1행/);
  expect(getSheetRow('협찬 진행 현황')).toHaveTextContent(/2행/);
});

test('a range without rows has nothing to export', async () => {
  await openExport();
  fireEvent.press(screen.getByRole('radio', { name: '작년' }));
  expect(screen.getByText('이 기간에는 내보낼 내용이 없어요')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '내보내기' })).toBeDisabled();
});

test('without a sheet it asks for one', async () => {
  await openExport();
  for (const checkbox of screen.getAllByRole('checkbox')) fireEvent.press(checkbox);
  expect(screen.getByText('시트를 하나 이상 골라 주세요')).toBeOnTheScreen();
});

test('a range that ends before it starts is refused at the field', async () => {
  await openExport();
  await pressButton(/^종료일/);
  fireEvent(screen.getByTestId('date-time-picker'), 'change', '2026-12-31');
  expect(screen.getByText('시작일과 같거나 더 늦은 날짜를 골라 주세요')).toBeOnTheScreen();
});

test('the shared file is named after the range', async () => {
  const fileSharer = await openExport();
  await pressButton('5행 내보내기');
  expect(fileSharer.sharedFiles).toMatchObject([{ fileName: 'duedam_2027-01-01_2027-12-31.xlsx' }]);
});

describe.each([
  ['write', /파일을 만들지 못했어요/],
  ['share', /공유 화면을 열지 못했어요/],
] as const)('a failed %s', (failingStep, expectedMessage) => {
  async function failExport(): Promise<FakeFileSharer> {
    const fileSharer = await openExport();
    fileSharer.failingStep = failingStep;
    await pressButton('5행 내보내기');
    return fileSharer;
  }

  test('says so and leaves no file', async () => {
    const fileSharer = await failExport();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(fileSharer.temporaryFiles.size).toBe(0);
  });

  test('can be retried', async () => {
    const fileSharer = await failExport();
    fileSharer.failingStep = null;
    await pressButton('다시 시도');
    expect(fileSharer.sharedFiles).toHaveLength(1);
  });
});

test('a long export shows its progress', async () => {
  await openExport(longRecords);
  await pressButton('1,000행 내보내기');
  expect(screen.getByRole('progressbar', { name: '엑셀 파일을 만들고 있어요' })).toBeOnTheScreen();
});

test('a cancelled export shares nothing', async () => {
  const fileSharer = await openExport(longRecords);
  await pressButton('1,000행 내보내기');
  await pressButton('취소');
  await screen.findByRole('button', { name: '1,000행 내보내기' });
  expect(fileSharer.sharedFiles).toEqual([]);
});

test('a shared file stays readable until the screen closes', async () => {
  const fileSharer = await openExport();
  await pressButton('5행 내보내기');
  expect(fileSharer.temporaryFiles.size).toBe(1);
  await pressButton('뒤로');
  await waitFor(() => expect(fileSharer.temporaryFiles.size).toBe(0));
});

test('a file left by a killed app is deleted at launch', async () => {
  const dependencies = await createTestDependencies();
  await dependencies.fileSharer.writeTemporaryFile('left.xlsx', Uint8Array.of(1));
  await renderRoutes(await startServices(dependencies), '/sign-in');
  expect(dependencies.fileSharer.temporaryFiles.size).toBe(0);
});
