import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/lib/store/services';

import { startSignedInDevice, type SignedInDeviceOptions, type TestDevice } from './testServices';

/** Renders the real routes at `path`, in Korean. It switches the test to fake timers. */
export async function renderRoutes(services: Services, path: string): Promise<void> {
  function Providers({ children }: { children: ReactNode }): ReactElement {
    return <AppProviders services={services}>{children}</AppProviders>;
  }
  renderRouter('./app', { initialUrl: path, wrapper: Providers });
  await act(async () => {});
}

/** Renders the app at `path` for a user who is signed in to the in-memory server. */
export async function renderApp(path: string, options?: SignedInDeviceOptions): Promise<TestDevice> {
  const device = await startSignedInDevice(options);
  await renderRoutes(device.services, path);
  return device;
}
