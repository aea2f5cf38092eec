import { randomUUID } from 'node:crypto';

import { AxiosError, type AxiosAdapter } from 'axios';

import { InMemoryServer } from '@/dev/inMemoryServer/server';
import { openInMemoryDatabase } from '@/dev/standIns/database';
import { createFakeIncomingShares } from '@/dev/standIns/fakeIncomingShares';
import { createFakePushGateway } from '@/dev/standIns/fakePushGateway';
import { createFakeWidgetUpdater } from '@/dev/standIns/fakeWidgetUpdater';
import type { Dependencies, SocialAuthorizer } from '@/lib/dependencies';

import { fakeDateTimePicker } from './fakeDateTimePicker';
import { FakeClock, FakeForeground, FakeNetwork, InMemoryStorage, InMemoryTokenStore } from './fakeDevice';
import { FakeFileSharer } from './fakeFileSharer';

/** 09:00 on Tuesday 15 June 2027 in Seoul. */
export const TEST_TIME = Date.parse('2027-06-15T00:00:00Z');

export interface TestDependencyOptions {
  /** Pass another device's server to put two devices on one server. */
  server?: InMemoryServer;
  /** Epoch milliseconds or an RFC 3339 timestamp. */
  now?: number | string;
}

export type TestDependencies = Awaited<ReturnType<typeof createTestDependencies>>;

/** Creates one device's in-memory stand-ins. `server` is the server that they talk to. */
export async function createTestDependencies(options: TestDependencyOptions = {}) {
  const clock = new FakeClock(new Date(options.now ?? TEST_TIME).getTime());
  const server = options.server ?? new InMemoryServer(clock);
  const network = new FakeNetwork();
  const httpAdapter: AxiosAdapter = (config) =>
    network.isOnline
      ? server.adapter(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  const clipboard = {
    text: '',
    readText: async (): Promise<string> => clipboard.text,
    writeText: async (text: string): Promise<void> => void (clipboard.text = text),
  };

  const dependencies = {
    apiBaseUrl: 'https://api.duedam.test',
    httpAdapter,
    createSocket: () => server.createSocket(),
    database: await openInMemoryDatabase(),
    storage: new InMemoryStorage(),
    tokenStore: new InMemoryTokenStore(),
    clock,
    createId: () => randomUUID(),
    network,
    foreground: new FakeForeground(),
    clipboard,
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    links: {
      openUrl: jest.fn<Promise<void>, [string]>(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    dateTimePicker: fakeDateTimePicker,
    widget: createFakeWidgetUpdater(),
    pushGateway: createFakePushGateway(),
    fileSharer: new FakeFileSharer(),
    incomingShares: createFakeIncomingShares(),
    socialAuthorizer: { authorize: jest.fn<ReturnType<SocialAuthorizer['authorize']>, []>(async () => null) },
  } satisfies Dependencies;
  return { ...dependencies, server };
}
