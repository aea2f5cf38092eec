import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/data/useServices';
import { useSyncState } from '@/hooks/data/useSyncState';
import { listSocialProviders, type SocialProvider } from '@/lib/api/socialSignIn';

const RETRY_DELAY_MS = 10_000;

/** Returns the server's providers, or none until they have loaded. A failure is silent, since e-mail still works. */
export function useSocialProviders(): SocialProvider[] {
  const { api } = useServices();
  const isOnline = useSyncState((sync) => sync.isOnline);
  const [providers, setProviders] = useState<SocialProvider[]>([]);

  useEffect(() => {
    if (!isOnline) return;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadProviders(): Promise<void> {
      try {
        const items = await listSocialProviders(api);
        if (isActive) setProviders(items);
      } catch {
        if (isActive) retryTimer = setTimeout(loadProviders, RETRY_DELAY_MS);
      }
    }

    void loadProviders();
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [api, isOnline]);

  return providers;
}
