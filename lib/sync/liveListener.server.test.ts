import { randomUUID } from 'node:crypto';

import type { StoreApi } from 'zustand/vanilla';

import { buildUpsert } from '@/dev/testing/editBuilders';
import { pullServerState, startRealServerDevice, type RealServerDevice } from '@/dev/testing/realServer';
import { startDevServer, type DevServer } from '@/dev/testing/startDevServer';
import { createTemporaryDatabaseUrl, dropDatabase } from '@/dev/testing/temporaryDatabase';
import { revokeSession } from '@/lib/api/auth';

const databaseUrl = createTemporaryDatabaseUrl();
let server: DevServer;
let email: string;
let phone: RealServerDevice;
let tablet: RealServerDevice;

function waitForState<State>(store: StoreApi<State>, isExpected: (state: State) => boolean): Promise<State> {
  return new Promise((resolve) => {
    const checkState = (state: State) => void (isExpected(state) && resolve(state));
    store.subscribe(checkState);
    checkState(store.getState());
  });
}

function createCampaigns(count: number) {
  return Array.from({ length: count }, () => buildUpsert('campaign', randomUUID(), { title: '카페' }));
}

beforeAll(async () => {
  server = await startDevServer({ databaseUrl });
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  phone = await startRealServerDevice(server.baseUrl, email);
  tablet = await startRealServerDevice(server.baseUrl, email);
  for (const { dependencies } of [phone, tablet]) dependencies.network.setOnline(true);
  await tablet.services.sync.getState().syncNow();
});

afterEach(() => {
  for (const { services } of [phone, tablet]) services.stop();
});

test('an edit on one device reaches another without a manual sync', async () => {
  await phone.saveEdits(createCampaigns(1));
  await waitForState(tablet.services.records, ({ records }) => records.campaign.size > 0);
  expect(tablet.getRecords().campaign).toEqual(phone.getRecords().campaign);
});

test('revoking a session signs its idle device out', async () => {
  await revokeSession(tablet.services.api);
  const session = await waitForState(tablet.services.session, ({ status }) => status === 'signedOut');
  expect(session.isExpired).toBe(true);
});

test('after the server is killed between two batches, both devices recover by themselves', async () => {
  const { interceptors } = phone.services.api;
  const killed = new Promise<void>((resolve) => {
    const interceptorId = interceptors.response.use(async (response) => {
      if (response.data.results.length === 0) return response;
      interceptors.response.eject(interceptorId);
      await server.stop('SIGKILL');
      resolve();
      return response;
    });
  });
  await phone.saveEdits(createCampaigns(600));
  await killed;
  await waitForState(phone.services.sync, ({ hasFailed }) => hasFailed);

  server = await startDevServer({ databaseUrl, env: { HTTP_ADDR: new URL(server.baseUrl).host } });
  await waitForState(tablet.services.records, ({ records }) => records.campaign.size === 600);

  expect(tablet.getRecords()).toEqual((await pullServerState(server.baseUrl, email)).records);
});
