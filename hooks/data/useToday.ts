import { useStore } from 'zustand';

import type { DateString } from '@/lib/domain/dates';

import { useServices } from './useServices';

/** Returns the date in Seoul. It advances at midnight and on foreground. */
export function useToday(): DateString {
  return useStore(useServices().clock, (state) => state.today);
}
