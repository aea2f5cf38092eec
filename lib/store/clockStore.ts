import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock, Unsubscribe } from '@/lib/dependencies';
import { getSeoulDate, type DateString } from '@/lib/domain/dates';

const MINUTE_MS = 60_000;

export interface ClockState {
  /** Epoch milliseconds, refreshed each minute and on foreground. */
  now: number;
  /** The date in Seoul. */
  today: DateString;
}

export type ClockStore = StoreApi<ClockState>;

function readClock(clock: Clock): ClockState {
  const now = clock.getTime();
  return { now, today: getSeoulDate(now) };
}

export function createClockStore(clock: Clock): ClockStore {
  return createStore(() => readClock(clock));
}

/** Refreshes `store` now and at the start of every minute, so that `today` advances exactly at midnight. */
export function startClockTicks(store: ClockStore, clock: Clock): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function refreshClock(): void {
    store.setState(readClock(clock));
    timer = setTimeout(refreshClock, MINUTE_MS - (store.getState().now % MINUTE_MS));
  }
  refreshClock();
  return () => clearTimeout(timer);
}
