import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session, User } from '@/lib/api/types';
import type { Dependencies } from '@/lib/dependencies';
import { createMutex } from '@/lib/sync/mutex';

/** Names the owner of the local data. It is written before, and removed after, any of that data. */
const OWNER_KEY = 'session:user';
/** Present while `isAccountLost` is true. */
const ACCOUNT_LOST_KEY = 'user:isAccountLost';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** The owner of the local data. It stays set after the session expires. */
  user: User | null;
  token: string | null;
  /** True after a 401. The local data and the queue are kept for the same user's next sign-in. */
  isExpired: boolean;
  /** True when the server was restored from a backup older than the owner's account. */
  isAccountLost: boolean;
  /** Clears the local data first when it belongs to another user. */
  startSession(session: Session): Promise<void>;
  /** Revokes the session on the server if it is reachable, then clears the local data. */
  signOut(): Promise<void>;
  /** Clears the local data without contacting the server. */
  clearLocalSession(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

interface SessionOptions extends Pick<Dependencies, 'storage' | 'tokenStore'> {
  loadUserData(): Promise<void>;
  clearUserData(): Promise<void>;
  /** Ends the session on the server. It must not reject. */
  endRemoteSession(): Promise<void>;
}

interface SessionController {
  store: SessionStore;
  restoreSession(): Promise<void>;
  /** Ends the session after a 401 with the error code `code`. */
  handleUnauthorized(code: string | undefined): void;
}

/** A lost account's address signs in with a new user id, and that account inherits the local data. */
export function ownsLocalData({ user: owner, isAccountLost }: SessionState, user: User): boolean {
  return owner?.id === user.id || (isAccountLost && owner?.email === user.email);
}

export function createSessionController(options: SessionOptions): SessionController {
  const { storage, tokenStore } = options;
  const runExclusive = createMutex();

  const store = createStore<SessionState>(() => ({
    status: 'loading',
    user: null,
    token: null,
    isExpired: false,
    isAccountLost: false,
    startSession: (session) => runExclusive(() => startSession(session)),
    clearLocalSession: () => runExclusive(clearLocalSession),
    async signOut() {
      await options.endRemoteSession();
      await runExclusive(clearLocalSession);
    },
  }));

  async function clearLocalSession(): Promise<void> {
    store.setState({ status: 'signedOut', user: null, token: null, isExpired: false, isAccountLost: false });
    await tokenStore.deleteToken();
    await options.clearUserData();
    await storage.removeItem(OWNER_KEY);
  }

  async function startSession({ token, user }: Session): Promise<void> {
    if (!ownsLocalData(store.getState(), user)) await clearLocalSession();
    await storage.setItem(OWNER_KEY, JSON.stringify(user));
    if (store.getState().isAccountLost) await storage.removeItem(ACCOUNT_LOST_KEY);
    await tokenStore.writeToken(token);
    store.setState({ status: 'signedIn', user, token, isExpired: false, isAccountLost: false });
  }

  async function restoreSession(): Promise<void> {
    if (store.getState().status !== 'loading') return;
    const [ownerJson, token] = await Promise.all([storage.getItem(OWNER_KEY), tokenStore.readToken()]);
    if (ownerJson === null) {
      // The iOS keychain survives a reinstall, so a token without an owner is left over from an earlier one.
      if (token !== null) await tokenStore.deleteToken();
      store.setState({ status: 'signedOut' });
      return;
    }
    await options.loadUserData();
    const isExpired = token === null;
    const isAccountLost = isExpired && (await storage.getItem(ACCOUNT_LOST_KEY)) !== null;
    store.setState({
      status: isExpired ? 'signedOut' : 'signedIn',
      user: JSON.parse(ownerJson),
      token,
      isExpired,
      isAccountLost,
    });
  }

  async function storeExpiry(): Promise<void> {
    const { isExpired, isAccountLost } = store.getState();
    if (isAccountLost) await storage.setItem(ACCOUNT_LOST_KEY, 'true');
    if (isExpired) await tokenStore.deleteToken();
  }

  function handleUnauthorized(code: string | undefined): void {
    const isAccountDeleted = code === 'account_deleted';
    const isAccountLost = code === 'account_lost';
    store.setState({ status: 'signedOut', token: null, isExpired: !isAccountDeleted, isAccountLost });
    // After a failed write, the next launch gets the same 401 or the next sign-in clears the data.
    runExclusive(isAccountDeleted ? clearLocalSession : storeExpiry).catch(() => undefined);
  }

  return { store, restoreSession: () => runExclusive(restoreSession), handleUnauthorized };
}
