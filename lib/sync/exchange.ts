import { strToU8 } from 'fflate';

import { ApiError } from '@/lib/api/apiError';
import type { ApiClient } from '@/lib/api/client';
import { postSync } from '@/lib/api/sync';
import type { Schemas } from '@/lib/api/types';
import type { PullResult } from '@/lib/db/queries';
import { ENTITIES, type RecordChange } from '@/lib/domain/reducer/recordState';

import { listQueuedMutations } from './mutationQueue';
import type { ReplicaState } from './replica';
import { fromWireChange, listReuploadMutations, toWireMutation, type WireMutation } from './wireFormat';

const MAX_BATCH_MUTATION_COUNT = 500;
/** A quarter of the server's body limit, so that a batch also uploads within the timeout on a slow link. */
export const MAX_BATCH_BYTES = 1024 * 1024;

export interface ExchangeResult extends PullResult {
  /** One result per queued mutation, in queue order. */
  results: Schemas['MutationResult'][];
}

export function splitIntoBatches(mutations: readonly WireMutation[]): WireMutation[][] {
  const batches: WireMutation[][] = [];
  let batchBytes = 0;
  for (const mutation of mutations) {
    const mutationBytes = strToU8(JSON.stringify(mutation)).length;
    const batch = batches.at(-1);
    if (batch && batch.length < MAX_BATCH_MUTATION_COUNT && batchBytes + mutationBytes <= MAX_BATCH_BYTES) {
      batch.push(mutation);
      batchBytes += mutationBytes;
    } else {
      batches.push([mutation]);
      batchBytes = mutationBytes;
    }
  }
  return batches;
}

/** Sends every batch, then requests pages until the server has no more changes. */
async function pushAndPull(
  api: ApiClient,
  startCursor: string | null,
  mutations: readonly WireMutation[],
  signal: AbortSignal,
): Promise<ExchangeResult> {
  const batches = splitIntoBatches(mutations);
  const results: Schemas['MutationResult'][] = [];
  const changesByKey = new Map<string, RecordChange>();
  let response: Schemas['SyncResponse'] | undefined;
  do {
    const request = { cursor: response?.cursor ?? startCursor, mutations: batches.shift() ?? [] };
    response = await postSync(api, request, signal);
    // A captive portal can answer 200 with another body. That must never count as an acknowledgement.
    if (response.results?.length !== request.mutations.length) {
      throw new Error(`Expected ${request.mutations.length} results in the /sync response`);
    }
    results.push(...response.results);
    for (const change of response.changes) {
      // A newer server can have entities that this version does not know.
      if (!ENTITIES.includes(change.entity)) continue;
      changesByKey.set(`${change.entity}:${change.id}`, fromWireChange(change));
    }
  } while (batches.length > 0 || response.hasMore);
  const changes = [...changesByKey.values()];
  return { results, changes, cursor: response.cursor, isComplete: startCursor === null };
}

/** The id of the settings record is the user id, which changes when an account is lost in a restore. */
function assignSettingsId(mutations: readonly WireMutation[], userId: string): WireMutation[] {
  return mutations.map((mutation) =>
    mutation.entity === 'settings' ? { ...mutation, id: userId } : mutation,
  );
}

/** Sends the queue and collects the server's changes. It stores nothing. */
export async function exchangeChanges(
  api: ApiClient,
  userId: string,
  { confirmed, cursor, queue }: ReplicaState,
  signal: AbortSignal,
): Promise<ExchangeResult> {
  const mutations = assignSettingsId(listQueuedMutations(queue).map(toWireMutation), userId);
  try {
    return await pushAndPull(api, cursor, mutations, signal);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'unknown_cursor')) throw error;
    // The server was restored from a backup, so this device may hold records that the server has lost.
    const reuploads = assignSettingsId(listReuploadMutations(confirmed), userId);
    const result = await pushAndPull(api, null, [...reuploads, ...mutations], signal);
    return { ...result, results: result.results.slice(reuploads.length) };
  }
}
