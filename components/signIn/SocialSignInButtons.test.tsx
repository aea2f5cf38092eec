import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '@/dev/inMemoryServer/router';
import { createTestDependencies } from '@/dev/testing/createTestDependencies';
import { renderRoutes } from '@/dev/testing/renderApp';
import { startServices, TEST_EMAIL } from '@/dev/testing/testServices';

const BUTTON = { name: '카카오 계정으로 계속하기' };

async function createDeviceWithProvider() {
  const dependencies = await createTestDependencies();
  const { server, socialAuthorizer } = dependencies;
  server.addRoute('GET /auth/providers', () => ({
    status: 200,
    body: { items: [{ id: 'kakao', label: '카카오' }] },
  }));
  server.addRoute('POST /auth/social/start', () => ({ status: 200, body: { nonce: 'nonce-1' } }));
  server.addRoute('POST /auth/social/exchange', () => ({ status: 200, body: { idToken: 'token-1' } }));
  server.addRoute('POST /auth/social', () => ({
    status: 200,
    body: server.accounts.createSession(TEST_EMAIL),
  }));
  socialAuthorizer.authorize.mockResolvedValue({ code: 'code-1', codeVerifier: 'verifier-1' });
  return { ...dependencies, services: await startServices(dependencies) };
}

async function renderSignInWithProvider() {
  const device = await createDeviceWithProvider();
  await renderRoutes(device.services, '/sign-in');
  return device;
}

async function pressProviderButton() {
  const button = await screen.findByRole('button', BUTTON);
  await act(async () => fireEvent.press(button));
}

test('a server without providers shows no social sign-in', async () => {
  await renderRoutes(await startServices(await createTestDependencies()), '/sign-in');
  expect(screen.queryByText('또는')).toBeNull();
});

test('a provider’s button signs the user in', async () => {
  const { services } = await renderSignInWithProvider();
  await pressProviderButton();
  await waitFor(() => expect(services.session.getState().user?.email).toBe(TEST_EMAIL));
});

test('the code and the identity token are each sent with the nonce', async () => {
  const { server } = await renderSignInWithProvider();
  await pressProviderButton();
  expect(
    server.requests.filter(({ route }) => route.startsWith('POST /auth/social')).map(({ body }) => body),
  ).toEqual([
    { provider: 'kakao' },
    { provider: 'kakao', nonce: 'nonce-1', code: 'code-1', codeVerifier: 'verifier-1' },
    { provider: 'kakao', nonce: 'nonce-1', idToken: 'token-1' },
  ]);
});

test('cancelling in the browser shows no error', async () => {
  const { socialAuthorizer } = await renderSignInWithProvider();
  socialAuthorizer.authorize.mockResolvedValue(null);
  await pressProviderButton();
  expect(screen.getByRole('button', BUTTON)).toBeEnabled();
  expect(screen.queryByText(/못했어요/)).toBeNull();
});

test('a failure in the browser asks to try again', async () => {
  const { socialAuthorizer } = await renderSignInWithProvider();
  socialAuthorizer.authorize.mockRejectedValue(new Error('state_mismatch'));
  await pressProviderButton();
  expect(screen.getByText('로그인을 마치지 못했어요. 다시 시도해 주세요.')).toBeOnTheScreen();
});

test.each([
  ['email_not_verified', /인증된 이메일이 없어요/],
  ['invalid_nonce', /로그인을 마치지 못했어요/],
  ['provider_unavailable', /이 방법으로 로그인할 수 없어요/],
])('the refusal %s is explained', async (code, expectedMessage) => {
  const { server } = await renderSignInWithProvider();
  server.addRoute('POST /auth/social', () => {
    throw new HttpError(400, code);
  });
  await pressProviderButton();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the buttons appear when the connection returns', async () => {
  const { network, services } = await createDeviceWithProvider();
  network.setOnline(false);
  await renderRoutes(services, '/sign-in');
  await act(async () => network.setOnline(true));
  expect(await screen.findByRole('button', BUTTON)).toBeOnTheScreen();
});

test('the buttons appear after a failed request is retried', async () => {
  const { server, services } = await createDeviceWithProvider();
  const removeFailingRoute = server.addRoute('GET /auth/providers', () => ({ status: 503 }));
  await renderRoutes(services, '/sign-in');
  removeFailingRoute();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByRole('button', BUTTON)).toBeOnTheScreen();
});
