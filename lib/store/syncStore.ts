import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/client';
import type { Dependencies } from '@/lib/dependencies';
import { exchangeChanges } from '@/lib/sync/exchange';
import { listRejections, writeRejections, type Rejection } from '@/lib/sync/rejections';
import type { Replica } from '@/lib/sync/replica';
import { SyncScheduler } from '@/lib/sync/syncScheduler';

export interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  /** The number of user actions that the server has not acknowledged. */
  pendingCount: number;
  /** Epoch milliseconds; null until the first successful sync since launch. */
  lastSyncedAt: number | null;
  /** True when the last sync failed. It is retried with backoff. */
  hasFailed: boolean;
  rejections: readonly Rejection[];
  dismissRejections(dismissed: readonly Rejection[]): void;
  /** Never rejects: read `hasFailed` afterwards. Does nothing while offline or signed out. */
  syncNow(): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

export const INITIAL_USER_SYNC_STATE = { lastSyncedAt: null, hasFailed: false, rejections: [] };

export function createSyncStore(
  { storage, clock }: Pick<Dependencies, 'storage' | 'clock'>,
  api: ApiClient,
  replica: Replica,
  getUserId: () => string | undefined,
): { store: SyncStore; scheduler: SyncScheduler } {
  const scheduler = new SyncScheduler(runSync, (progress) => store.setState(progress));
  const store = createStore<SyncState>((setState, getState) => ({
    ...INITIAL_USER_SYNC_STATE,
    isOnline: true,
    isSyncing: false,
    pendingCount: 0,
    syncNow: () => scheduler.requestSync(),
    dismissRejections(dismissed) {
      const dismissedIds = new Set(dismissed.map(({ mutationId }) => mutationId));
      const rejections = getState().rejections.filter(({ mutationId }) => !dismissedIds.has(mutationId));
      setState({ rejections });
      // If the write fails, the notice only reappears at the next launch.
      writeRejections(storage, rejections).catch(() => undefined);
    },
  }));

  /** A mutation that is sent twice is rejected twice, and is reported once. */
  async function addRejections(newRejections: readonly Rejection[], signal: AbortSignal): Promise<void> {
    const allRejections = [...store.getState().rejections, ...newRejections];
    const rejections = [...new Map(allRejections.map((entry) => [entry.mutationId, entry])).values()];
    await writeRejections(storage, rejections);
    if (!signal.aborted) store.setState({ rejections });
  }

  async function runSync(signal: AbortSignal): Promise<void> {
    const userId = getUserId();
    if (userId === undefined) return;
    const sentState = replica.state;
    const result = await exchangeChanges(api, userId, sentState, signal);
    if (signal.aborted) return;
    // Rejections are stored before their mutations are dequeued, so that a crash cannot hide them.
    const rejections = listRejections(sentState, result.results);
    if (rejections.length > 0) await addRejections(rejections, signal);
    await replica.commitSync(result, sentState.queue.length, signal);
    if (!signal.aborted) store.setState({ lastSyncedAt: clock.getTime() });
  }

  return { store, scheduler };
}
