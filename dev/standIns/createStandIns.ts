import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Dependencies } from '@/lib/dependencies';
import { createSocialAuthorizer } from '@/lib/native/socialAuthorizer';

import { openBrowserDatabase } from './browserDatabase';
import { browserDateTimePicker } from './browserDateTimePicker';
import { clipboard, createLinkRecorder, foreground, haptics, network, tokenStore } from './browserDevice';
import { createBrowserFileSharer } from './browserFileSharer';
import { createFakeIncomingShares } from './fakeIncomingShares';
import { createFakePushGateway } from './fakePushGateway';
import { createFakeWidgetUpdater } from './fakeWidgetUpdater';
import { createTestProviderBrowser } from './testProviderBrowser';

/** The inferred type keeps each stand-in's recorded calls and controls visible to tests. */
export type StandIns = Awaited<ReturnType<typeof createStandIns>>;

export async function createStandIns(apiBaseUrl: string) {
  return {
    apiBaseUrl,
    createSocket: (url) => new WebSocket(url),
    database: await openBrowserDatabase(),
    storage: AsyncStorage,
    tokenStore,
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    network,
    foreground,
    clipboard,
    haptics,
    links: createLinkRecorder(),
    dateTimePicker: browserDateTimePicker,
    widget: createFakeWidgetUpdater(),
    pushGateway: createFakePushGateway(),
    fileSharer: createBrowserFileSharer(),
    incomingShares: createFakeIncomingShares(window.duedamLaunchShare),
    socialAuthorizer: createSocialAuthorizer(createTestProviderBrowser(apiBaseUrl)),
  } satisfies Dependencies;
}
