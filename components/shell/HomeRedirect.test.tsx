import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressControl, typeText } from '@/dev/testing/campaignScreens';
import { renderApp } from '@/dev/testing/renderApp';

async function openLink(path: string) {
  await act(async () => router.navigate(path));
}

async function openEditedForm() {
  await renderApp('/');
  await openLink('/campaign/new');
  await typeText('제목', '연남 브런치');
}

describe.each(['/home', '/unknown/path'])('the link %s', (path) => {
  it('opens Home on a cold start', async () => {
    await renderApp(path);
    expect(screen).toHavePathname('/');
  });

  it('opens sign-in while signed out', async () => {
    const { services } = await renderApp('/');
    await act(() => services.session.getState().signOut());
    await openLink(path);
    expect(screen).toHavePathname('/sign-in');
  });

  it('opens Home from another tab', async () => {
    await renderApp('/calendar');
    await openLink(path);
    expect(screen).toHavePathname('/');
  });

  it('opens Home from a screen above another tab', async () => {
    await renderApp('/calendar');
    await openLink('/wedding');
    await openLink(path);
    expect(screen).toHavePathname('/');
  });

  it('leaves no screen under Home', async () => {
    await renderApp('/wedding');
    await openLink(path);
    expect(router.canGoBack()).toBe(false);
  });

  it('returns to an edited form when the user keeps editing', async () => {
    await openEditedForm();
    await openLink(path);
    await pressControl('계속 쓰기');
    expect(screen).toHavePathname('/campaign/new');
  });

  it('opens Home when the user discards an edited form', async () => {
    await openEditedForm();
    await openLink(path);
    await pressControl('나가기');
    expect(screen).toHavePathname('/');
  });
});
