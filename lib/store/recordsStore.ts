import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Edit, RecordSet } from '@/lib/domain/records';
import { ENTITIES, EMPTY_RECORD_STATE, type RecordState } from '@/lib/domain/reducer/recordState';
import type { ReplicaState } from '@/lib/sync/replica';

export interface RecordsState {
  /** The confirmed records with the queued edits applied. */
  records: RecordSet;
  tombstones: RecordState['tombstones'];
  /** True when there is local data or the first pull has finished. */
  hasLoaded: boolean;
  /** Saves one user action. Rejects, changing nothing, if an edit cannot apply or the queue write fails. */
  saveEdits(edits: readonly Edit[]): Promise<void>;
}

export type RecordsStore = StoreApi<RecordsState>;

export function createRecordsStore(saveEdits: RecordsState['saveEdits']): RecordsStore {
  return createStore<RecordsState>(() => ({
    records: EMPTY_RECORD_STATE.records,
    tombstones: EMPTY_RECORD_STATE.tombstones,
    hasLoaded: false,
    saveEdits,
  }));
}

export function publishRecords(store: RecordsStore, { visible, cursor }: ReplicaState): void {
  const { records, tombstones } = visible;
  const hasLoaded = cursor !== null || ENTITIES.some((entity) => records[entity].size > 0);
  store.setState({ records, tombstones, hasLoaded });
}
