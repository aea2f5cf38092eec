import { randomInt } from 'node:crypto';

import type { RequestBody } from '@/lib/api/types';
import { emailSchema } from '@/lib/domain/fieldSchemas';

import { normalizeEmail } from './accounts';
import { HttpError } from './router';
import type { InMemoryServer } from './server';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 5;
const MAX_REQUESTS_PER_LIFETIME = 5;

interface IssuedCode {
  code: string;
  issuedAt: number;
  attemptCount: number;
  isUsed: boolean;
}

/** One-time codes by subject: an e-mail address or a phone number. */
export class OneTimeCodes {
  private readonly codesBySubject = new Map<string, IssuedCode[]>();

  constructor(private readonly getTime: () => number) {}

  issueCode(subject: string): string {
    const issuedAt = this.getTime();
    const recentCodes = (this.codesBySubject.get(subject) ?? []).filter(
      (entry) => issuedAt - entry.issuedAt < CODE_LIFETIME_MS,
    );
    if (recentCodes.length >= MAX_REQUESTS_PER_LIFETIME) throw new HttpError(429, 'rate_limited');
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    this.codesBySubject.set(subject, [...recentCodes, { code, issuedAt, attemptCount: 0, isUsed: false }]);
    return code;
  }

  consumeCode(subject: string, code: string): void {
    const entry = this.codesBySubject.get(subject)?.at(-1);

    if (!entry || entry.isUsed || this.getTime() - entry.issuedAt >= CODE_LIFETIME_MS)
      throw new HttpError(400, 'expired_code');
    if (entry.attemptCount >= MAX_ATTEMPT_COUNT) throw new HttpError(429, 'too_many_attempts');
    entry.attemptCount += 1;
    if (entry.code !== code) throw new HttpError(400, 'invalid_code');
    entry.isUsed = true;
  }
}

export function addAuthRoutes(server: InMemoryServer): void {
  const { accounts, codes, mails, messages } = server;

  server.addRoute<RequestBody<'requestSignInCode'>>('POST /auth/code', ({ body }) => {
    if (!emailSchema.safeParse(body.email).success) {
      throw new HttpError(400, 'invalid_request', 'email is invalid', { email: 'must be an e-mail address' });
    }
    const to = normalizeEmail(body.email);
    const code = codes.issueCode(to);
    mails.push({ to, subject: '듀담 로그인 코드', text: code });
    return { status: 204 };
  });

  server.addRoute<RequestBody<'verifySignInCode'>>('POST /auth/verify', ({ body }) => {
    codes.consumeCode(normalizeEmail(body.email), body.code);
    return { status: 200, body: accounts.createSession(body.email) };
  });

  server.addRoute('GET /auth/user', ({ token }) => ({
    status: 200,
    body: accounts.authenticate(token).user,
  }));

  server.addRoute('POST /auth/sign-out', ({ token }) => {
    accounts.authenticate(token);
    accounts.revokeSession(String(token));
    return { status: 204 };
  });

  server.addRoute<{ email: string }>('POST /dev/sessions', ({ body }) => ({
    status: 200,
    body: accounts.createSession(body.email),
  }));

  server.addRoute('GET /dev/outbox', () => ({ status: 200, body: { mails, messages, pushes: [] } }));
}
