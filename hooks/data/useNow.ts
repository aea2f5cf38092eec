import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns epoch milliseconds, refreshed each minute and on foreground. */
export function useNow(): number {
  return useStore(useServices().clock, (state) => state.now);
}
