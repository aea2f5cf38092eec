import type { ApiClient } from './client';
import type { Schemas } from './types';

/** A full batch or page is several megabytes, which takes longer than other requests on a slow link. */
const SYNC_TIMEOUT_MS = 60_000;

export async function postSync(
  api: ApiClient,
  request: Schemas['SyncRequest'],
  signal?: AbortSignal,
): Promise<Schemas['SyncResponse']> {
  const config = { signal, timeout: SYNC_TIMEOUT_MS };
  return (await api.post<Schemas['SyncResponse']>('/sync', request, config)).data;
}
