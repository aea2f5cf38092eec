import { act, renderHook, screen } from '@testing-library/react-native';

import { AppProviders } from '@/components/shell/AppProviders';
import { startSignedInDevice } from '@/dev/testing/testServices';

import { useOpenLink } from './useOpenLink';

async function openLink(url: string) {
  const { services, dependencies } = await startSignedInDevice();
  jest.useFakeTimers();
  const { result } = renderHook(useOpenLink, {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await act(() => result.current(url));
  return dependencies.links.openUrl;
}

test.each(['https://blog.example.com/1', 'HTTP://example.com', 'tel:0212345678'])('opens %s', async (url) => {
  expect(await openLink(url)).toHaveBeenCalledWith(url);
});

test.each(['javascript:alert(1)', 'intent://scan', 'file:///data'])('refuses to open %s', async (url) => {
  expect(await openLink(url)).not.toHaveBeenCalled();
  expect(screen.getByText('링크를 열지 못했어요')).toBeOnTheScreen();
});
