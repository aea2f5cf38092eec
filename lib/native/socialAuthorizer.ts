import { AuthRequest } from 'expo-auth-session';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import type { SocialAuthorizer } from '@/lib/dependencies';

/** Where the server's relay sends the browser. */
const APP_RETURN_URL = 'duedam://sign-in';
/** The first is OAuth's own code; Apple sends the second. */
const CANCELLATION_ERROR_CODES = ['access_denied', 'user_cancelled_authorize'];

export type OpenAuthSession = (url: string, returnUrl: string) => Promise<WebBrowserAuthSessionResult>;

export function createSocialAuthorizer(
  openAuthSession: OpenAuthSession = openAuthSessionAsync,
): SocialAuthorizer {
  return {
    async authorize({ authorizationEndpoint, clientId, redirectUri, scopes, nonce, extraParams }) {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes,
        usePKCE: true,
        extraParams: { ...extraParams, nonce },
      });
      // `promptAsync` would wait for `redirectUri`, which is the relay and not the app.
      const browserResult = await openAuthSession(
        await request.makeAuthUrlAsync({ authorizationEndpoint }),
        APP_RETURN_URL,
      );
      if (browserResult.type !== 'success') return null;

      const result = request.parseReturnUrl(browserResult.url);
      if (result.type === 'error' && CANCELLATION_ERROR_CODES.includes(result.error?.code ?? '')) return null;
      if (result.type === 'error') throw result.error;
      if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
        throw new Error('The return URL holds no authorization code');
      }
      return { code: result.params.code, codeVerifier: request.codeVerifier };
    },
  };
}
