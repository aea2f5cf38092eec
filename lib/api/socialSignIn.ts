import type { SocialAuthorizer } from '@/lib/dependencies';

import type { ApiClient } from './client';
import type { RequestBody, Schemas, Session } from './types';

export type SocialProvider = Schemas['SocialProvider'];

/** The browser step failed: it could not open, the provider reported an error, or `state` did not match. */
export class SocialAuthorizationError extends Error {}

export async function listSocialProviders(api: ApiClient): Promise<SocialProvider[]> {
  return (await api.get<{ items: SocialProvider[] }>('/auth/providers')).data.items;
}

/** Runs the authorization code flow with `provider`. Resolves to null when the user cancels it. */
export async function signInWithProvider(
  api: ApiClient,
  authorizer: SocialAuthorizer,
  provider: string,
): Promise<Session | null> {
  const startBody: RequestBody<'startSocialSignIn'> = { provider };
  const { data: request } = await api.post<Schemas['SocialAuthorizationRequest']>(
    '/auth/social/start',
    startBody,
  );
  const { nonce } = request;

  const grant = await authorizer.authorize(request).catch((cause: unknown) => {
    throw new SocialAuthorizationError(`Authorization with provider ${provider} failed`, { cause });
  });
  if (grant === null) return null;

  const exchangeBody: RequestBody<'exchangeSocialCode'> = { provider, nonce, ...grant };
  const { idToken } = (await api.post<{ idToken: string }>('/auth/social/exchange', exchangeBody)).data;
  const signInBody: RequestBody<'signInWithIdentityToken'> = { provider, idToken, nonce };
  return (await api.post<Session>('/auth/social', signInBody)).data;
}
