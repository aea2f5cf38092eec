import { WebBrowserResultType } from 'expo-web-browser';

import type { OpenAuthSession } from '@/lib/native/socialAuthorizer';

const UNVERIFIED_PREFIX = 'unverified';

/**
 * Replaces the phone's browser, which a web page cannot watch for a `duedam://` redirect. It asks for an address
 * and lets the dev server sign in to its in-process provider as that user.
 */
export function createTestProviderBrowser(apiBaseUrl: string): OpenAuthSession {
  return async (authorizationUrl) => {
    const email = window.prompt(
      `Sign in to the test provider as (an address that starts with "${UNVERIFIED_PREFIX}" is not verified):`,
      'demo@duedam.test',
    );
    if (email === null) return { type: WebBrowserResultType.CANCEL };

    const response = await fetch(`${apiBaseUrl}/dev/authorizations`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        authorizationUrl,
        email,
        isEmailVerified: !email.startsWith(UNVERIFIED_PREFIX),
      }),
    });
    if (!response.ok) throw new Error(`POST /dev/authorizations responded with status ${response.status}`);
    const { returnUrl } = (await response.json()) as { returnUrl: string };
    return { type: 'success', url: returnUrl };
  };
}
