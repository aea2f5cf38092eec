import { AxiosError } from 'axios';

import type { InMemoryServer } from '@/dev/inMemoryServer/server';
import type { Schemas } from '@/lib/api/types';

export function listSyncRequests(server: InMemoryServer): Schemas['SyncRequest'][] {
  return server.requests
    .filter(({ route }) => route === 'POST /sync')
    .map(({ body }) => body as Schemas['SyncRequest']);
}

/** The server applies the next `/sync` request, and the connection drops before the response arrives. */
export function dropNextSyncResponse(server: InMemoryServer): void {
  server.interceptNextResponse('POST /sync', () => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });
}

/** Resolves when the server has handled the next `/sync` request, with a function that delivers the response. */
export function holdNextSyncResponse(server: InMemoryServer): Promise<() => void> {
  return new Promise((resolveHandled) => {
    server.interceptNextResponse('POST /sync', () => new Promise((release) => resolveHandled(release)));
  });
}
