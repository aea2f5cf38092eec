import type { Dependencies, Unsubscribe } from '@/lib/dependencies';
import { listenForChanges } from '@/lib/sync/liveListener';
import type { Replica } from '@/lib/sync/replica';
import type { SyncScheduler } from '@/lib/sync/syncScheduler';

import { startClockTicks, type ClockStore } from './clockStore';
import type { SessionStore } from './sessionStore';
import type { SyncStore } from './syncStore';

interface BackgroundWorkOptions {
  dependencies: Dependencies;
  session: SessionStore;
  sync: SyncStore;
  clock: ClockStore;
  replica: Replica;
  scheduler: SyncScheduler;
}

/**
 * Runs the clock, sync and the live socket according to the session, the network and the app's state.
 * Sync needs a session and a connection; the socket also needs the foreground.
 */
export function startBackgroundWork(options: BackgroundWorkOptions): Unsubscribe {
  const { dependencies, session, sync, clock, replica, scheduler } = options;
  let isForeground = true;
  let live: { token: string; stop: Unsubscribe } | null = null;
  let stopClockTicks = startClockTicks(clock, dependencies.clock);

  function setLiveToken(token: string | null): void {
    if (token === (live?.token ?? null)) return;
    live?.stop();
    live = null;
    if (token === null) return;
    const stop = listenForChanges({
      apiBaseUrl: dependencies.apiBaseUrl,
      createSocket: dependencies.createSocket,
      token,
      // The notification of this device's own push usually arrives before the response to that push.
      onCursor: (cursor) => void scheduler.requestSyncUnless(() => cursor === replica.state.cursor),
      // The sync's 401 ends the session, so that there is one code path for expiry.
      onUnauthorized: () => void scheduler.requestSync(),
    });
    live = { token, stop };
  }

  function updateConnections(): void {
    const token = sync.getState().isOnline ? session.getState().token : null;
    scheduler.setEnabled(token !== null);
    setLiveToken(isForeground ? token : null);
  }

  const subscriptions = [
    dependencies.network.subscribe((isOnline) => {
      sync.setState({ isOnline });
      updateConnections();
    }),
    dependencies.foreground.subscribe((isNowForeground) => {
      isForeground = isNowForeground;
      updateConnections();
      if (!isForeground) return;
      stopClockTicks();
      stopClockTicks = startClockTicks(clock, dependencies.clock);
      void scheduler.requestSync();
    }),
    session.subscribe(updateConnections),
  ];
  updateConnections();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    stopClockTicks();
    scheduler.setEnabled(false);
    setLiveToken(null);
  };
}
