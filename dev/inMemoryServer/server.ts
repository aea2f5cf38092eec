import type { Clock } from '@/lib/dependencies';

import { addAccountRoutes } from './accountRoutes';
import { Accounts } from './accounts';
import { addAuthRoutes, OneTimeCodes } from './authRoutes';
import { InMemoryLiveSocket } from './liveSocket';
import { addRecordRoutes } from './recordRoutes';
import { Router } from './router';

/** Each feature adds its default routes here. A test replaces one with `server.addRoute`. */
const ROUTE_GROUPS = [addAccountRoutes, addAuthRoutes, addRecordRoutes];

/** The API server for Jest. contract.ts checks that it answers as the Go server does. */
export class InMemoryServer extends Router {
  readonly accounts: Accounts;
  readonly codes: OneTimeCodes;
  /** The text of a sign-in mail is its code. */
  readonly mails: { to: string; subject: string; text: string }[] = [];
  /** The text of a verification message is its code. */
  readonly messages: { to: string; text: string }[] = [];
  /** Every socket that has been opened, oldest first. */
  readonly sockets: InMemoryLiveSocket[] = [];

  constructor(readonly clock: Clock) {
    super();
    this.accounts = new Accounts(clock);
    this.codes = new OneTimeCodes(() => clock.getTime());
    for (const addRoutes of ROUTE_GROUPS) addRoutes(this);
  }

  createSocket(): InMemoryLiveSocket {
    const socket = new InMemoryLiveSocket(this.accounts);
    this.sockets.push(socket);
    return socket;
  }
}
