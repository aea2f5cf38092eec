import { randomUUID } from 'node:crypto';

import type { Session, User } from '@/lib/api/types';
import type { Clock } from '@/lib/dependencies';

import { HttpError } from './router';
import { UserRecords } from './userRecords';

export interface Account {
  user: User;
  records: UserRecords;
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export class Accounts {
  readonly revocationListeners = new Set<(token: string) => void>();
  private readonly accountsByEmail = new Map<string, Account>();
  private readonly accountsByToken = new Map<string, Account>();
  /** The error code for each token whose account no longer exists. */
  private readonly errorCodesByToken = new Map<string | null, string>();

  constructor(private readonly clock: Clock) {}

  /** Creates the account on first use. */
  getAccount(email: string): Account {
    const address = normalizeEmail(email);
    const account = this.accountsByEmail.get(address) ?? this.createAccount(address);
    this.accountsByEmail.set(address, account);
    return account;
  }

  createSession(email: string): Session {
    const account = this.getAccount(email);
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return { token, user: account.user };
  }

  findAccount(token: string | null): Account | undefined {
    return this.accountsByToken.get(token ?? '');
  }

  /** Throws a 401 unless `token` names a live session. */
  authenticate(token: string | null): Account {
    const account = this.findAccount(token);
    if (!account) throw new HttpError(401, this.errorCodesByToken.get(token) ?? 'unauthorized');
    return account;
  }

  revokeSession(token: string): void {
    this.accountsByToken.delete(token);
    this.revocationListeners.forEach((listener) => listener(token));
  }

  revokeAllSessions(email: string): void {
    for (const [token, { user }] of this.accountsByToken) {
      if (user.email === normalizeEmail(email)) this.revokeSession(token);
    }
  }

  deleteAccount(email: string): void {
    this.removeAccount(email, 'account_deleted');
  }

  /** Removes the account as restoring an older backup does. */
  loseAccount(email: string): void {
    this.removeAccount(email, 'account_lost');
  }

  private removeAccount(email: string, errorCode: string): void {
    for (const [token, { user }] of this.accountsByToken) {
      if (user.email === normalizeEmail(email)) this.errorCodesByToken.set(token, errorCode);
    }
    this.revokeAllSessions(email);
    this.accountsByEmail.delete(normalizeEmail(email));
  }

  private createAccount(email: string): Account {
    const id = randomUUID();
    const createdAt = new Date(this.clock.getTime()).toISOString();
    const user = {
      id,
      email,
      timezone: 'Asia/Seoul',
      createdAt,
    };
    return { user, records: new UserRecords(id, this.clock) };
  }
}
