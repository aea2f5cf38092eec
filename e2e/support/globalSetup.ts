import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { EXPO_ENVIRONMENT } from '@/dev/expoEnvironment';
import { startDevServer } from '@/dev/testing/startDevServer';

const PREVIEW_DIRECTORY = path.resolve('build/preview');

async function exportPreview(): Promise<void> {
  const exportArguments = [
    'expo',
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    PREVIEW_DIRECTORY,
  ];
  await promisify(execFile)('npx', exportArguments, {
    cwd: 'dev',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}

/** Serves a production-mode build of the dev entry point and starts the Go dev server on a temporary database. */
export default async function startTestServers(): Promise<() => Promise<void>> {
  if (!process.env.E2E_REUSE_PREVIEW) await exportPreview();
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  const previewUrl = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;
  const apiServer = await startDevServer();

  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_API_URL = apiServer.baseUrl;
  return async () => {
    previewServer.close();
    await apiServer.stop();
  };
}
