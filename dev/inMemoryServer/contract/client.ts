import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@/lib/api/client';
import type { Session } from '@/lib/api/types';
import type { Socket } from '@/lib/dependencies';

export interface Connection {
  api: ApiClient;
  openLiveSocket(): Socket;
}

export type ConnectToServer = (token: string | null) => Connection;

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

export async function signInAsNewUser(connect: ConnectToServer): Promise<Connection & Session> {
  const { data } = await connect(null).api.post<Session>('/dev/sessions', { email: createEmailAddress() });
  return { ...connect(data.token), ...data };
}
