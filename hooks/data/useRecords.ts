import { useStore } from 'zustand';

import type { Entity, RecordSet } from '@/lib/domain/records';

import { useServices } from './useServices';

/** `selector` must return the same value for the same records: derive new arrays with `useMemo` instead. */
export function useRecords(): RecordSet;
export function useRecords<T>(selector: (records: RecordSet) => T): T;
export function useRecords<T>(selector?: (records: RecordSet) => T): T | RecordSet {
  return useStore(useServices().records, ({ records }) => (selector ? selector(records) : records));
}

/** Returns true when there is local data or the first pull has finished. */
export function useHasLoaded(): boolean {
  return useStore(useServices().records, (state) => state.hasLoaded);
}

export function useIsDeleted(entity: Entity, id: string): boolean {
  return useStore(useServices().records, (state) => state.tombstones[entity].has(id));
}
