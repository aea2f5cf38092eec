import type { router } from 'expo-router';

import type { IncomingShare } from '@/lib/dependencies';
import type { Services } from '@/lib/store/services';

import type { StandIns } from './standIns/createStandIns';

declare global {
  interface Window {
    /** Set by a test before the page loads. */
    duedamApiBaseUrl?: string;
    /** Set before the app loads, to start it as another app's share sheet does. */
    duedamLaunchShare?: IncomingShare;
    /** Available once the preview has started, for tests and the browser console. */
    duedam: { services: Services; standIns: StandIns; router: typeof router };
  }
}
