import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/hooks/data/useSession';

/** Returns to the existing Home screen instead of stacking a second one. */
export function HomeRedirect(): null {
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  useEffect(() => router.dismissTo(isSignedIn ? '/' : '/sign-in'), [isSignedIn]);
  return null;
}
