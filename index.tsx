import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import { AppRoot } from '@/components/shell/AppRoot';
import { getTranslator, resolveLanguage } from '@/lib/i18n/translator';
import { openDatabase } from '@/lib/native/database';
import { dateTimePicker } from '@/lib/native/dateTimePicker';
import { clipboard, createNetworkMonitor, foreground, haptics, links } from '@/lib/native/device';
import { fileSharer } from '@/lib/native/fileSharer';
import { incomingShares } from '@/lib/native/incomingShares';
import { createPushGateway } from '@/lib/native/pushGateway';
import { createSocialAuthorizer } from '@/lib/native/socialAuthorizer';
import { tokenStore } from '@/lib/native/tokenStore';
import { createWidgetUpdater } from '@/lib/native/widgetUpdater';
import { createServices, type Services } from '@/lib/store/services';

const clock = { getTime: Date.now };
// Created at module level, because Android runs the widget's task without mounting the app.
const widget = createWidgetUpdater(clock);

async function createNativeServices(): Promise<Services> {
  const { t } = getTranslator(resolveLanguage(getLocales().map((locale) => locale.languageCode)));
  return createServices({
    apiBaseUrl: Constants.expoConfig?.extra?.apiBaseUrl,
    createSocket: (url) => new WebSocket(url),
    database: await openDatabase(),
    storage: AsyncStorage,
    tokenStore,
    clock,
    createId: randomUUID,
    network: createNetworkMonitor(),
    foreground,
    clipboard,
    haptics,
    links,
    dateTimePicker,
    widget,
    pushGateway: createPushGateway(t('reminders.title')),
    fileSharer,
    socialAuthorizer: createSocialAuthorizer(),
    incomingShares,
  });
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <AppRoot createServices={createNativeServices} />);
