import { revokeSession } from '@/lib/api/auth';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import type { Dependencies, Unsubscribe } from '@/lib/dependencies';
import { readRejections } from '@/lib/sync/rejections';
import { Replica } from '@/lib/sync/replica';

import { startBackgroundWork } from './backgroundWork';
import { createClockStore, type ClockStore } from './clockStore';
import { createRecordsStore, publishRecords, type RecordsStore } from './recordsStore';
import { createSessionController, type SessionStore } from './sessionStore';
import { createSyncStore, INITIAL_USER_SYNC_STATE, type SyncStore } from './syncStore';

type Listener = () => void | Promise<void>;

export interface Services {
  dependencies: Dependencies;
  api: ApiClient;
  session: SessionStore;
  records: RecordsStore;
  sync: SyncStore;
  clock: ClockStore;
  /** Resolves once the session and the local data are loaded. It does not wait for the network. */
  start(): Promise<void>;
  stop(): void;
  /** `listener` runs after the local data is cleared: on sign-out or account deletion, and before another user's sign-in. */
  onLocalDataCleared(listener: Listener): Unsubscribe;
  /** `listener` runs at the start of `signOut`, while the token is still valid. */
  onBeforeSignOut(listener: Listener): Unsubscribe;
}

function createListenerSet() {
  const listeners = new Set<Listener>();
  return {
    addListener(listener: Listener): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** A failing listener must not prevent sign-out, so this never rejects. */
    async notifyListeners(): Promise<void> {
      await Promise.allSettled(Array.from(listeners, async (listener) => listener()));
    },
  };
}

export function createServices(dependencies: Dependencies): Services {
  const { storage, tokenStore } = dependencies;
  const dataClearedListeners = createListenerSet();
  const signOutListeners = createListenerSet();
  let stopBackgroundWork: Unsubscribe | undefined;

  const api = createApiClient({
    baseUrl: dependencies.apiBaseUrl,
    adapter: dependencies.httpAdapter,
    getToken: () => session.getState().token,
    onUnauthorized: (code) => handleUnauthorized(code),
  });
  const replica = new Replica(dependencies, (state) => {
    publishRecords(records, state);
    sync.setState({ pendingCount: state.queue.length });
  });
  const { store: sync, scheduler } = createSyncStore(
    dependencies,
    api,
    replica,
    () => session.getState().user?.id,
  );
  const clock = createClockStore(dependencies.clock);

  const records = createRecordsStore(async (edits) => {
    if (session.getState().user === null) throw new Error('saveEdits requires a signed-in user');
    await replica.saveEdits(edits);
    void scheduler.requestSync();
  });

  const {
    store: session,
    restoreSession,
    handleUnauthorized,
  } = createSessionController({
    storage,
    tokenStore,
    async loadUserData() {
      await replica.load();
      sync.setState({ rejections: await readRejections(storage) });
    },
    async clearUserData() {
      sync.setState(INITIAL_USER_SYNC_STATE);
      try {
        await replica.clear();
      } finally {
        await dataClearedListeners.notifyListeners();
      }
    },
    async endRemoteSession() {
      await signOutListeners.notifyListeners();
      // Without a connection the token is only deleted here, and expires on the server unused.
      await revokeSession(api).catch(() => undefined);
    },
  });

  return {
    dependencies,
    api,
    session,
    records,
    sync,
    clock,
    onLocalDataCleared: dataClearedListeners.addListener,
    onBeforeSignOut: signOutListeners.addListener,
    start() {
      stopBackgroundWork ??= startBackgroundWork({ dependencies, session, sync, clock, replica, scheduler });
      return restoreSession();
    },
    stop() {
      stopBackgroundWork?.();
      stopBackgroundWork = undefined;
    },
  };
}
