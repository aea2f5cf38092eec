import { useEffect } from 'react';

import { useServices } from '@/hooks/data/useServices';
import { useSession } from '@/hooks/data/useSession';
import { useSyncState } from '@/hooks/data/useSyncState';
import { putPushToken } from '@/lib/api/account';

/** Gives the server this device's push token, which the morning summary falls back to. */
export function usePushToken(isPermissionGranted: boolean): void {
  const services = useServices();
  const sessionToken = useSession((session) => session.token);
  const isOnline = useSyncState((sync) => sync.isOnline);

  // The server stores the push token with the session, so every new session sends it again.
  useEffect(() => {
    if (!isPermissionGranted || sessionToken === null || !isOnline) return;
    const { pushGateway, foreground } = services.dependencies;
    let isActive = true;
    let sentToken: string | null = null;

    async function sendToken(): Promise<void> {
      try {
        const pushToken = await pushGateway.registerToken();
        if (!isActive || pushToken === null || pushToken.token === sentToken) return;
        await putPushToken(services.api, pushToken);
        sentToken = pushToken.token;
      } catch {
        // The next foreground or reconnection tries again.
      }
    }

    void sendToken();
    const unsubscribe = foreground.subscribe((isForeground) => isForeground && sendToken());
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [isOnline, isPermissionGranted, services, sessionToken]);

  // The server deletes the token with the session, but an offline sign-out never reaches it.
  useEffect(
    () =>
      services.onBeforeSignOut(() => {
        // Not awaited: the push service may not answer without a connection.
        services.dependencies.pushGateway.unregisterToken().catch(() => undefined);
      }),
    [services],
  );
}
