import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestDependencies } from '@/dev/testing/createTestDependencies';
import {
  ANNOUNCEMENT,
  buildAnalysis,
  pressButton,
  renderDraft,
  renderWithText,
} from '@/dev/testing/importDriver';
import { renderApp, renderRoutes } from '@/dev/testing/renderApp';
import { startServices, startSignedInDevice, TEST_EMAIL, type TestDevice } from '@/dev/testing/testServices';
import type { IncomingShare } from '@/lib/dependencies';

const SHARED_TEXT = '공유한 안내문, 마감은 7/1입니다';
const TEXT_SHARE = { type: 'text', text: SHARED_TEXT } as const;

async function deliverShare({ dependencies }: TestDevice, share: IncomingShare): Promise<void> {
  await act(async () => dependencies.incomingShares.deliverShare(share));
}

async function expectText(text: string): Promise<void> {
  await waitFor(() => expect(screen.getByLabelText('안내문')).toHaveDisplayValue(text));
}

test('a share that starts the app is prefilled', async () => {
  const device = await startSignedInDevice();
  device.dependencies.incomingShares.deliverShare(TEXT_SHARE);
  await renderRoutes(device.services, '/import');
  await expectText(SHARED_TEXT);
});

test('a share to the running app opens the screen', async () => {
  await deliverShare(await renderApp('/calendar'), TEXT_SHARE);
  await expectText(SHARED_TEXT);
});

test('a share waits for the sign-in', async () => {
  const dependencies = await createTestDependencies();
  const services = await startServices(dependencies);
  dependencies.incomingShares.deliverShare(TEXT_SHARE);
  await renderRoutes(services, '/import');
  await act(() =>
    services.session.getState().startSession(dependencies.server.accounts.createSession(TEST_EMAIL)),
  );
  await expectText(SHARED_TEXT);
});

test('a share is taken only once', async () => {
  const device = await renderApp('/');
  await deliverShare(device, TEXT_SHARE);
  await expectText(SHARED_TEXT);
  expect(device.dependencies.incomingShares.readShare()).toBeNull();
});

test('a campaign saved from a share records that source', async () => {
  const device = await renderApp('/import');
  device.server.addRoute('POST /ai/analyse', () => ({ status: 200, body: buildAnalysis() }));
  await deliverShare(device, TEXT_SHARE);
  await pressButton('분석하기');
  await screen.findByText('이렇게 읽었어요');
  await pressButton('저장');
  await waitFor(() =>
    expect([...device.getRecords().campaign.values()]).toMatchObject([{ source: 'ai_share' }]),
  );
});

test('an image is refused and leaves the text alone', async () => {
  await deliverShare(await renderWithText(ANNOUNCEMENT), { type: 'file' });
  expect(screen.getByText('텍스트만 분석할 수 있어요')).toBeOnTheScreen();
  await expectText(ANNOUNCEMENT);
});

test('a share replaces an unsaved draft once that is confirmed', async () => {
  await deliverShare(await renderDraft(), TEXT_SHARE);
  await pressButton('바꾸기');
  await expectText(SHARED_TEXT);
});

test('declining keeps the unsaved draft', async () => {
  await deliverShare(await renderDraft(), TEXT_SHARE);
  await pressButton('초안 유지');
  expect(screen.getByLabelText('제목')).toHaveDisplayValue('카페온도 체험단');
});
