import type { Schemas } from '@/lib/api/types';
import type { Dependencies, Socket, Unsubscribe } from '@/lib/dependencies';

import { getBackoffDelayMs } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

interface LiveListenerOptions extends Pick<Dependencies, 'apiBaseUrl' | 'createSocket'> {
  token: string;
  /** Receives the server's newest cursor on connection and after every change. */
  onCursor(cursor: string): void;
  onUnauthorized(): void;
}

function parseCursor(data: unknown): string | undefined {
  try {
    return (JSON.parse(String(data)) as Schemas['LiveUpdate']).cursor;
  } catch {
    return undefined;
  }
}

/** Keeps a WebSocket to `/live` open, reconnecting with backoff, until the returned function is called. */
export function listenForChanges(options: LiveListenerOptions): Unsubscribe {
  const url = `${options.apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function connect(): void {
    socket = options.createSocket(url);
    socket.addEventListener('open', () => {
      // The token is sent as a message because proxies log URLs.
      socket.send(JSON.stringify({ token: options.token } satisfies Schemas['LiveAuthentication']));
    });
    socket.addEventListener('message', ({ data }) => {
      const cursor = parseCursor(data);
      if (isStopped || cursor === undefined) return;
      failureCount = 0;
      options.onCursor(cursor);
    });
    socket.addEventListener('close', ({ code }) => {
      if (isStopped) return;
      failureCount += 1;
      reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
      if (code === UNAUTHORIZED_CLOSE_CODE) options.onUnauthorized();
    });
  }

  connect();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
