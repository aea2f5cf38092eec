import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import boldFont from '@/assets/fonts/Pretendard-Bold.otf';
import regularFont from '@/assets/fonts/Pretendard-Regular.otf';
import semiBoldFont from '@/assets/fonts/Pretendard-SemiBold.otf';
import type { Services } from '@/lib/store/services';
import { FONT_FAMILIES } from '@/lib/theme/typography';

import { AppearanceProvider, AppProviders } from './AppProviders';
import { RecoveryScreen } from './RecoveryScreen';

const ROUTES = require.context('../../app');
const FONTS = {
  ...MaterialCommunityIcons.font,
  [FONT_FAMILIES.regular]: regularFont,
  [FONT_FAMILIES.semiBold]: semiBoldFont,
  [FONT_FAMILIES.bold]: boldFont,
};

type StartState = { status: 'starting' | 'failed' } | { status: 'started'; services: Services };

interface AppRootProps {
  /** Each entry point supplies services built on its own dependencies. */
  createServices(): Promise<Services>;
}

async function startServices(createServices: AppRootProps['createServices']): Promise<StartState> {
  let services: Services | undefined;
  try {
    services = await createServices();
    await services.start();
    return { status: 'started', services };
  } catch (error) {
    console.error('Local data could not be opened:', error);
    services?.stop();
    return { status: 'failed' };
  }
}

export function AppRoot({ createServices }: AppRootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [state, setState] = useState<StartState>({ status: 'starting' });
  const isStarting = state.status === 'starting';
  const isReady = !isStarting && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isStarting) void startServices(createServices).then(setState);
  }, [isStarting, createServices]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  const services = state.status === 'started' ? state.services : null;
  useEffect(() => () => services?.stop(), [services]);

  if (!isReady) return null;
  if (services === null) {
    return (
      <AppearanceProvider language={null}>
        <RecoveryScreen cause="start" onRetry={() => setState({ status: 'starting' })} />
      </AppearanceProvider>
    );
  }
  return (
    <AppProviders services={services}>
      <ExpoRoot context={ROUTES} />
    </AppProviders>
  );
}
