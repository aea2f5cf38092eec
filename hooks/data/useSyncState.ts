import { useStore } from 'zustand';

import type { SyncState } from '@/lib/store/syncStore';

import { useServices } from './useServices';

export function useSyncState<T>(selector: (state: SyncState) => T): T {
  return useStore(useServices().sync, selector);
}
