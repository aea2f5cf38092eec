import type { Schemas } from '@/lib/api/types';
import type { Socket } from '@/lib/dependencies';

import type { Accounts } from './accounts';

const NORMAL_CLOSE_CODE = 1000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

type SocketEvent = { data?: unknown; code?: number };

/** Both ends of a `/live` connection. Events are delivered asynchronously, as by a real socket. */
export class InMemoryLiveSocket implements Socket {
  isClosed = false;
  private readonly listeners: { type: string; listener: (event: SocketEvent) => void }[] = [];
  private unsubscribe = () => {};

  constructor(private readonly accounts: Accounts) {
    this.emitEvent('open', {});
  }

  addEventListener(type: string, listener: (event: SocketEvent) => void): void {
    this.listeners.push({ type, listener });
  }

  send(data: string): void {
    if (this.isClosed) return;
    const { token }: Schemas['LiveAuthentication'] = JSON.parse(data);
    const records = this.accounts.findAccount(token)?.records;
    if (!records) return this.close(UNAUTHORIZED_CLOSE_CODE);

    const sendCursor = () => this.emitEvent('message', { data: JSON.stringify({ cursor: records.cursor }) });
    const closeIfRevoked = (revokedToken: string) => {
      if (revokedToken === token) this.close(UNAUTHORIZED_CLOSE_CODE);
    };
    records.changeListeners.add(sendCursor);
    this.accounts.revocationListeners.add(closeIfRevoked);
    this.unsubscribe = () => {
      records.changeListeners.delete(sendCursor);
      this.accounts.revocationListeners.delete(closeIfRevoked);
    };
    sendCursor();
  }

  close(code = NORMAL_CLOSE_CODE): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.unsubscribe();
    this.emitEvent('close', { code });
  }

  private emitEvent(type: string, event: SocketEvent): void {
    void Promise.resolve().then(() => {
      for (const entry of this.listeners) if (entry.type === type) entry.listener(event);
    });
  }
}
