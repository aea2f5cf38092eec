import type { IncomingShare, IncomingShares } from '@/lib/dependencies';

export interface FakeIncomingShares extends IncomingShares {
  /** Does what another app's share sheet does. */
  deliverShare(share: IncomingShare): void;
}

/** `launchShare` is the share that started the app. */
export function createFakeIncomingShares(launchShare: IncomingShare | null = null): FakeIncomingShares {
  const listeners = new Set<() => void>();
  let pendingShare = launchShare;
  return {
    readShare: () => pendingShare,
    clearShare() {
      pendingShare = null;
    },
    subscribe(listener) {
      listeners.add(listener);
      listener();
      return () => void listeners.delete(listener);
    },
    deliverShare(share) {
      pendingShare = share;
      listeners.forEach((listener) => listener());
    },
  };
}
