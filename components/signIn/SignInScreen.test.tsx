import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestDependencies } from '@/dev/testing/createTestDependencies';
import { renderRoutes } from '@/dev/testing/renderApp';
import { startServices } from '@/dev/testing/testServices';

async function renderSignIn() {
  const dependencies = await createTestDependencies();
  const services = await startServices(dependencies);
  await renderRoutes(services, '/sign-in');
  return { ...dependencies, services };
}

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('이메일'), email);
  fireEvent.press(screen.getByRole('button', { name: '인증번호 받기' }));
}

test('the mailed code signs the user in under the normalized address', async () => {
  const { server, services } = await renderSignIn();
  submitEmail(' Reviewer@Example.com ');
  fireEvent.changeText(await screen.findByLabelText('인증번호 6자리'), server.mails[0]!.text);
  await waitFor(() => expect(services.session.getState().user?.email).toBe('reviewer@example.com'));
});

test('a malformed address is refused at the field', async () => {
  await renderSignIn();
  submitEmail('reviewer@');
  expect(screen.getByText('name@example.com 형식으로 입력해 주세요')).toBeOnTheScreen();
});

test('a wrong code is refused at the field', async () => {
  const { server } = await renderSignIn();
  submitEmail('reviewer@example.com');
  const wrongCode = server.mails[0]!.text === '000000' ? '111111' : '000000';
  fireEvent.changeText(await screen.findByLabelText('인증번호 6자리'), wrongCode);
  expect(await screen.findByText(/인증번호가 맞지 않아요/)).toBeOnTheScreen();
});

test('requesting a code offline says that a connection is needed', async () => {
  const { network } = await renderSignIn();
  network.setOnline(false);
  submitEmail('reviewer@example.com');
  expect(await screen.findByText('인터넷 연결이 필요해요')).toBeOnTheScreen();
});
