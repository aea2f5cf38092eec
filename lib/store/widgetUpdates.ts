import type { Unsubscribe } from '@/lib/dependencies';
import type { Language } from '@/lib/domain/records';
import { buildWidgetSnapshot, type WidgetSnapshot } from '@/lib/widget/snapshot';

import type { Services } from './services';

function getSnapshot({ session, records, dependencies }: Services, language: Language): WidgetSnapshot {
  if (session.getState().status !== 'signedIn') return { status: 'signedOut', language };
  const { hasLoaded, records: recordSet } = records.getState();
  if (!hasLoaded) return { status: 'unavailable', language };
  return buildWidgetSnapshot(recordSet, dependencies.clock.getTime(), language);
}

/** Writes the widget's snapshot now, after every change, at midnight and on foreground. */
export function startWidgetUpdates(services: Services, language: Language): Unsubscribe {
  const { session, records, clock, dependencies } = services;
  let isForeground = true;
  let cancelPendingWrite: (() => void) | null = null;

  function writeSnapshot(): void {
    cancelPendingWrite?.();
    cancelPendingWrite = null;
    if (session.getState().status === 'loading') return;
    // The next change or foreground retries; until then the widget shows its previous snapshot.
    dependencies.widget
      .writeSnapshot(getSnapshot(services, language))
      .catch((error: unknown) => console.warn('widget.writeSnapshot failed:', error));
  }

  /** Defers the write until the change has been drawn. In the background there are no frames to wait for. */
  function scheduleWrite(): void {
    if (!isForeground) return writeSnapshot();
    if (cancelPendingWrite) return;
    const frameId = requestAnimationFrame(() => {
      const timer = setTimeout(writeSnapshot);
      cancelPendingWrite = () => clearTimeout(timer);
    });
    cancelPendingWrite = () => cancelAnimationFrame(frameId);
  }

  const subscriptions = [
    session.subscribe((state, previous) => {
      if (state.status !== previous.status) scheduleWrite();
    }),
    records.subscribe((state, previous) => {
      if (state.records !== previous.records || state.hasLoaded !== previous.hasLoaded) scheduleWrite();
    }),
    clock.subscribe((state, previous) => {
      if (state.today !== previous.today) scheduleWrite();
    }),
    dependencies.foreground.subscribe((isNowForeground) => {
      isForeground = isNowForeground;
      if (isForeground || cancelPendingWrite) scheduleWrite();
    }),
  ];
  scheduleWrite();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    cancelPendingWrite?.();
  };
}
