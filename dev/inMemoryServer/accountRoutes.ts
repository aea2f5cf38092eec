import type { Account, DataCopy } from '@/lib/api/account';
import type { RequestBody } from '@/lib/api/types';
import { mobilePhoneSchema } from '@/lib/domain/fieldSchemas';

import { HttpError, type RouteResponse } from './router';
import type { InMemoryServer } from './server';

const LINK_LIFETIME_MS = 15 * 60_000;
const NO_SUBSCRIPTION = { phone: null, summaryOptIn: false, summaryConsentAt: null };

function normalizePhone(text: string): string {
  const { data: phone } = mobilePhoneSchema.safeParse(text);
  if (!phone) throw new HttpError(400, 'invalid_phone');
  return phone;
}

/** The summary job and its wording exist only in the Go server, so the preview here is always empty. */
export function addAccountRoutes(server: InMemoryServer): void {
  const { accounts, clock, codes, messages } = server;
  const accountsByUserId = new Map<string, Account>();
  const userIdsWithDataCopy = new Set<string>();

  function getUserId(token: string | null): string {
    return accounts.authenticate(token).user.id;
  }

  function getAccount(token: string | null): Account {
    const capabilities = { messaging: true, push: true, dataCopy: true };
    return accountsByUserId.get(getUserId(token)) ?? { capabilities, ...NO_SUBSCRIPTION, lastSummary: null };
  }

  function updateAccount(token: string | null, changes: Partial<Account>): RouteResponse {
    const account = { ...getAccount(token), ...changes };
    accountsByUserId.set(getUserId(token), account);
    return { status: 200, body: account };
  }

  server.addRoute('GET /account', ({ token }) => ({ status: 200, body: getAccount(token) }));

  server.addRoute('DELETE /account', ({ token }) => {
    accounts.deleteAccount(accounts.authenticate(token).user.email);
    return { status: 204 };
  });

  server.addRoute<RequestBody<'requestPhoneCode'>>('POST /account/phone/code', ({ body, token }) => {
    accounts.authenticate(token);
    const to = normalizePhone(body.phone);
    messages.push({ to, text: codes.issueCode(to) });
    return { status: 204 };
  });

  server.addRoute<RequestBody<'verifyPhoneCode'>>('POST /account/phone/verify', ({ body, token }) => {
    const phone = normalizePhone(body.phone);
    codes.consumeCode(phone, body.code);
    return updateAccount(token, { phone });
  });

  server.addRoute('DELETE /account/phone', ({ token }) => updateAccount(token, NO_SUBSCRIPTION));

  server.addRoute<RequestBody<'putSummaryPreferences'>>('PUT /account/summary', ({ body, token }) => {
    const { phone, summaryConsentAt } = getAccount(token);
    const summaryOptIn = body.optIn && body.hasConsent;
    if (summaryOptIn && phone === null) throw new HttpError(409, 'phone_not_verified');
    const consentTime = summaryConsentAt ?? new Date(clock.getTime()).toISOString();
    return updateAccount(token, { summaryOptIn, summaryConsentAt: body.hasConsent ? consentTime : null });
  });

  server.addRoute('GET /account/summary/preview', ({ token }) => {
    accounts.authenticate(token);
    return { status: 200, body: { text: null } };
  });

  for (const method of ['PUT', 'DELETE']) {
    server.addRoute(`${method} /account/push-token`, ({ token }) => {
      accounts.authenticate(token);
      return { status: 204 };
    });
  }

  server.addRoute('POST /account/data-copy', ({ token }) => {
    userIdsWithDataCopy.add(getUserId(token));
    return { status: 202, body: { status: 'pending', url: null, expiresAt: null } satisfies DataCopy };
  });

  server.addRoute('GET /account/data-copy', ({ token }) => {
    const userId = getUserId(token);
    const body: DataCopy = userIdsWithDataCopy.has(userId)
      ? {
          status: 'ready',
          url: `https://storage.duedam.test/data-copies/${userId}.json`,
          expiresAt: new Date(clock.getTime() + LINK_LIFETIME_MS).toISOString(),
        }
      : { status: 'none', url: null, expiresAt: null };
    return { status: 200, body };
  });

  server.addRoute('GET /auth/providers', () => ({ status: 200, body: { items: [] } }));
}
