import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/data/useServices';
import { useSession } from '@/hooks/data/useSession';

/** Opens AI import while a share is waiting. A share received while signed out waits for the sign-in. */
export function useShareNavigation(): void {
  const { incomingShares } = useServices().dependencies;
  const isSignedIn = useSession((session) => session.status === 'signedIn');

  useEffect(() => {
    if (!isSignedIn) return;
    function openImportIfShared(): void {
      if (incomingShares.readShare() !== null) router.navigate('/import', { withAnchor: true });
    }
    return incomingShares.subscribe(openImportIfShared);
  }, [incomingShares, isSignedIn]);
}
