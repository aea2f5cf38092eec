import type { WidgetUpdater } from '@/lib/dependencies';
import type { WidgetSnapshot } from '@/lib/widget/snapshot';

export interface FakeWidgetUpdater extends WidgetUpdater {
  /** Every snapshot written, oldest first. */
  snapshots: WidgetSnapshot[];
  isFailing: boolean;
}

export function createFakeWidgetUpdater(): FakeWidgetUpdater {
  const updater: FakeWidgetUpdater = {
    snapshots: [],
    isFailing: false,
    async writeSnapshot(snapshot) {
      if (updater.isFailing) throw new Error('writeSnapshot failed because isFailing is true');
      updater.snapshots.push(snapshot);
    },
  };
  return updater;
}
