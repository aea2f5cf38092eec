import type { Language } from '@/lib/domain/records';

import type { ApiClient } from './client';
import type { RequestBody, Session } from './types';

/** Sign-out completes locally without the server, so it does not wait for the full request timeout. */
const SIGN_OUT_TIMEOUT_MS = 5000;

export async function requestSignInCode(api: ApiClient, email: string, language?: Language): Promise<void> {
  await api.post('/auth/code', { email, language } satisfies RequestBody<'requestSignInCode'>);
}

export async function verifySignInCode(api: ApiClient, email: string, code: string): Promise<Session> {
  const body: RequestBody<'verifySignInCode'> = { email, code };
  return (await api.post<Session>('/auth/verify', body)).data;
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS });
}
