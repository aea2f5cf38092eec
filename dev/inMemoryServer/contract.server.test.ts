/** The contract that both servers must meet, so that tests on the in-memory one hold for the Go one. */
import { createApiClient } from '@/lib/api/client';

import { describeAuthContract } from './contract/auth';
import type { ConnectToServer } from './contract/client';
import { describeRecordsContract } from './contract/records';
import { describeSyncContract } from './contract/sync';
import { InMemoryServer } from './server';
import { createNodeSocket, getDevServerUrl } from '../testing/realServer';

const inMemoryServer = new InMemoryServer({ getTime: Date.now });

const connectInMemory: ConnectToServer = (token) => ({
  api: createApiClient({
    baseUrl: '',
    adapter: inMemoryServer.adapter,
    getToken: () => token,
    onUnauthorized() {},
  }),
  openLiveSocket: () => inMemoryServer.createSocket(),
});

const connectToGo: ConnectToServer = (token) => ({
  api: createApiClient({ baseUrl: getDevServerUrl(), getToken: () => token, onUnauthorized() {} }),
  openLiveSocket: () => createNodeSocket(`${getDevServerUrl().replace('http', 'ws')}/live`),
});

describe.each([
  ['the in-memory server', connectInMemory],
  ['the Go server', connectToGo],
])('%s', (_, connect) => {
  describeAuthContract(connect);
  describeRecordsContract(connect);
  describeSyncContract(connect);
});
