import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/hooks/data/useSession';

/** A blank screen of the root stack. It returns to the existing Home screen instead of stacking a second one. */
export function HomeRedirect(): null {
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const navigation = useNavigation();

  useEffect(() => {
    const appRoute = navigation.getState()?.routes.find((route) => route.name === '(app)');
    if (!appRoute) return router.dismissTo(isSignedIn ? '/' : '/sign-in');
    // This screen closes in a step of its own, because an edited form under it can refuse the next one.
    router.back();
    const hasScreenAboveTabs = (appRoute.state?.routes.length ?? 0) > 1;
    if (hasScreenAboveTabs) router.dismissTo('/');
    else router.navigate('/');
  }, [isSignedIn, navigation]);

  return null;
}
