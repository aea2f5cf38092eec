import { getDataCopy, requestDataCopy } from './account';
import type { ApiClient } from './client';

const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 60;

/** Has the server build the archive. Resolves to its link, or null when the job failed or timed out. */
export async function createDataCopyUrl(api: ApiClient): Promise<string | null> {
  let dataCopy = await requestDataCopy(api);
  for (let pollCount = 0; dataCopy.status === 'pending' && pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    dataCopy = await getDataCopy(api);
  }
  return dataCopy.url;
}
