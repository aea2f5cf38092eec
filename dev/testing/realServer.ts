/** Helpers for `*.server.test.ts` files, which run against the Go dev server. */
import axios from 'axios';
import WebSocket from 'ws';

import { createApiClient } from '@/lib/api/client';
import type { Session } from '@/lib/api/types';
import type { Socket } from '@/lib/dependencies';
import { RecordDraft } from '@/lib/domain/reducer/recordDraft';
import { EMPTY_RECORD_STATE, type RecordState } from '@/lib/domain/reducer/recordState';
import { createServices, type Services } from '@/lib/store/services';
import { exchangeChanges } from '@/lib/sync/exchange';
import { EMPTY_REPLICA_STATE } from '@/lib/sync/replica';

import { createTestDependencies } from './createTestDependencies';
import type { FakeNetwork } from './fakeDevice';

/** Returns the address of the server that the Jest project's global setup started. */
export function getDevServerUrl(): string {
  const url = process.env.DEV_SERVER_URL;
  if (!url) throw new Error('DEV_SERVER_URL is not set; name the file *.server.test.ts');
  return url;
}

/** Node 20 has no global WebSocket. */
export function createNodeSocket(url: string): Socket {
  // Unlike a phone's socket, this one throws an error event that has no listener. A close event follows it.
  return new WebSocket(url).on('error', () => {});
}

export async function createDevSession(baseUrl: string, email: string): Promise<Session> {
  return (await axios.post<Session>(`${baseUrl}/dev/sessions`, { email })).data;
}

/** Creates an offline device's stand-ins, with in-memory storage, a real connection and the real clock. */
export async function createRealServerDependencies(baseUrl: string) {
  const { server, httpAdapter, ...standIns } = await createTestDependencies();
  standIns.network.setOnline(false);
  return { ...standIns, apiBaseUrl: baseUrl, createSocket: createNodeSocket, clock: { getTime: Date.now } };
}

/** Goes online for one sync, and returns when the device is offline with no request in flight. */
export async function syncOnce(services: Services, network: FakeNetwork): Promise<void> {
  const { syncNow } = services.sync.getState();
  network.setOnline(true);
  await syncNow();
  network.setOnline(false);
  await syncNow();
}

export type RealServerDevice = Awaited<ReturnType<typeof startRealServerDevice>>;

/** Starts an offline device that is signed in as `email`. The caller stops its services. */
export async function startRealServerDevice(baseUrl: string, email: string) {
  const dependencies = await createRealServerDependencies(baseUrl);
  const services = createServices(dependencies);
  await services.start();
  await services.session.getState().startSession(await createDevSession(baseUrl, email));
  return {
    dependencies,
    services,
    getRecords: () => services.records.getState().records,
    saveEdits: services.records.getState().saveEdits,
    syncOnce: () => syncOnce(services, dependencies.network),
  };
}

/** Returns everything that the server holds for `email`, as a new device would pull it. */
export async function pullServerState(baseUrl: string, email: string): Promise<RecordState> {
  const { token, user } = await createDevSession(baseUrl, email);
  const api = createApiClient({ baseUrl, getToken: () => token, onUnauthorized() {} });
  const { changes } = await exchangeChanges(api, user.id, EMPTY_REPLICA_STATE, new AbortController().signal);
  const draft = new RecordDraft(EMPTY_RECORD_STATE);
  for (const change of changes) draft.putChange(change);
  return draft.toState();
}
