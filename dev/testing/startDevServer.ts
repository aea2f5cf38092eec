import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { createTemporaryDatabaseUrl, dropDatabase } from './temporaryDatabase';

export const SERVER_DIRECTORY = join(__dirname, '../../server');
const BINARY_PATH = join(__dirname, '../../build/dev-server');
const READY_LINE = /^API:\s+(http:\S+)/;

export interface DevServerOptions {
  /** The caller drops this database. Without it, the server gets a temporary one that `stop` drops. */
  databaseUrl?: string;
  /** Further settings. `HTTP_ADDR` defaults to a free loopback port. */
  env?: Record<string, string>;
}

export interface DevServer {
  baseUrl: string;
  databaseUrl: string;
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<void>;
}

let build: Promise<unknown> | undefined;

/** Builds and starts the Go dev server, and resolves when it accepts connections. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  // `go run` would not pass signals on to the server.
  build ??= promisify(execFile)('go', ['build', '-o', BINARY_PATH, './dev'], { cwd: SERVER_DIRECTORY });
  await build;

  const databaseUrl = options.databaseUrl ?? createTemporaryDatabaseUrl();
  const child = spawn(BINARY_PATH, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HTTP_ADDR: '127.0.0.1:0', DATABASE_URL: databaseUrl, ...options.env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exit;
    if (options.databaseUrl === undefined) await dropDatabase(databaseUrl);
  }

  const baseUrl = await new Promise<string | null>((resolve) => {
    createInterface({ input: child.stdout })
      .on('line', (line) => {
        const url = READY_LINE.exec(line)?.[1];
        if (url) resolve(url);
      })
      .on('close', () => resolve(null));
  });
  if (baseUrl !== null) return { baseUrl, databaseUrl, stop };

  // The server has printed the cause. If that is an unreachable PostgreSQL, the clean-up fails too.
  await stop().catch(() => undefined);
  throw new Error(`The dev server exited with code ${child.exitCode} before it was ready`);
}
