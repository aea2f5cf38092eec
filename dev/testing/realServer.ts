/** Helpers for `*.server.test.ts` files, which run against the Go dev server. */
import axios from 'axios';
import WebSocket from 'ws';

import type { Session } from '@/lib/api/types';
import type { Socket } from '@/lib/dependencies';

import { createTestDependencies, type TestDependencies } from './createTestDependencies';

/** Returns the address of the server that the Jest project's global setup started. */
export function getDevServerUrl(): string {
  const url = process.env.DEV_SERVER_URL;
  if (!url) throw new Error('DEV_SERVER_URL is not set; name the file *.server.test.ts');
  return url;
}

/** Node 20 has no global WebSocket. */
export function createNodeSocket(url: string): Socket {
  // Unlike a phone's socket, this one throws an error event that has no listener. A close event follows it.
  return new WebSocket(url).on('error', () => {});
}

export async function createDevSession(baseUrl: string, email: string): Promise<Session> {
  return (await axios.post<Session>(`${baseUrl}/dev/sessions`, { email })).data;
}

/** Creates a device with in-memory storage, a real connection and a clock that starts at the real time. */
export async function createRealServerDependencies(baseUrl: string) {
  const { server, httpAdapter, ...standIns }: TestDependencies = await createTestDependencies({
    now: Date.now(),
  });
  return { ...standIns, apiBaseUrl: baseUrl, createSocket: createNodeSocket };
}
