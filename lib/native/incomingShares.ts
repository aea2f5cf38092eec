import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import type { IncomingShares } from '@/lib/dependencies';

/** `useIncomingShare` is not used, because it downloads every shared URL to learn its content type. */
export const incomingShares: IncomingShares = {
  readShare() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    // iOS passes a selection and its page's address as separate payloads.
    const texts = payloads.filter(({ shareType }) => shareType === 'text' || shareType === 'url');
    if (texts.length === 0) return { type: 'file' };
    return { type: 'text', text: texts.map(({ value }) => value).join('\n') };
  },

  clearShare: clearSharedPayloads,

  // Both platforms deliver a share to the running app as a link.
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', listener);
    listener();
    return () => subscription.remove();
  },
};
