import { useStore } from 'zustand';

import type { SessionState } from '@/lib/store/sessionStore';

import { useServices } from './useServices';

export function useSession<T>(selector: (state: SessionState) => T): T {
  return useStore(useServices().session, selector);
}
