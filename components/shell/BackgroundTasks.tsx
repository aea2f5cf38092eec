import { useRejectionNotice } from '@/hooks/useRejectionNotice';

/** Hosts the hooks that run without a screen, signed in or not. It is a leaf, so they re-render nothing else. */
export function BackgroundTasks(): null {
  useRejectionNotice();
  return null;
}
