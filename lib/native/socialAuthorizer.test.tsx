import { createHash } from 'node:crypto';

import { WebBrowserResultType } from 'expo-web-browser';

import { createSocialAuthorizer } from './socialAuthorizer';

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const REQUEST = {
  authorizationEndpoint: 'https://id.example.com/authorize',
  clientId: 'client-1',
  redirectUri: 'https://api.example.com/auth/social/callback',
  scopes: ['openid', 'email'],
  nonce: 'nonce-1',
  extraParams: { response_mode: 'form_post' },
};

/** The browser returns `returnParams`, and the request's `state` unless they override it. */
async function authorize(returnParams: Record<string, string>) {
  let sentParams: Record<string, string> = {};
  const grant = await createSocialAuthorizer(async (url, returnUrl) => {
    sentParams = Object.fromEntries(new URL(url).searchParams);
    const query = new URLSearchParams({ state: sentParams.state!, ...returnParams });
    return { type: 'success', url: `${returnUrl}?${query}` };
  }).authorize(REQUEST);
  return { grant, sentParams };
}

test('the browser is asked for a code, with the nonce and the relay as redirect URI', async () => {
  const { sentParams } = await authorize({ code: 'code-1' });
  expect(sentParams).toMatchObject({
    response_type: 'code',
    response_mode: 'form_post',
    client_id: 'client-1',
    redirect_uri: REQUEST.redirectUri,
    scope: 'openid email',
    nonce: 'nonce-1',
  });
});

test('the code is returned with the verifier of the S256 challenge', async () => {
  const { grant, sentParams } = await authorize({ code: 'code-1' });
  expect(grant?.code).toBe('code-1');
  expect(sentParams).toMatchObject({
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(grant!.codeVerifier).digest('base64url'),
  });
});

test('a return URL with another state is refused', async () => {
  await expect(authorize({ code: 'code-1', state: 'other' })).rejects.toMatchObject({
    code: 'state_mismatch',
  });
});

test('a return URL without a code is refused', async () => {
  await expect(authorize({})).rejects.toThrow('no authorization code');
});

test('an error from the provider rejects', async () => {
  await expect(authorize({ error: 'server_error' })).rejects.toMatchObject({ code: 'server_error' });
});

test('declining at the provider counts as cancelling', async () => {
  expect((await authorize({ error: 'access_denied' })).grant).toBeNull();
});

test('closing the browser counts as cancelling', async () => {
  const authorizer = createSocialAuthorizer(async () => ({ type: WebBrowserResultType.CANCEL }));
  expect(await authorizer.authorize(REQUEST)).toBeNull();
});
