/** `npm run dev`: starts the server's dev entry point and the browser preview. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

if (existsSync('.env')) process.loadEnvFile();

if (spawnSync('go', ['version']).error) {
  console.error('Go is not on PATH. Install Go 1.26 or later.');
  process.exit(1);
}

const previewPort = process.env.PREVIEW_PORT || '8090';
const serverAddress = (process.env.HTTP_ADDR || '127.0.0.1:8080').replace(/^(0\.0\.0\.0)?:/, '127.0.0.1:');

console.log(`Preview: http://localhost:${previewPort}`);
console.log('Compiling the server; the first run takes about two minutes.');
const { result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev' },
    {
      name: 'app',
      command: `expo start dev --web --port ${previewPort}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_BASE_URL: `http://${serverAddress}` },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['blue', 'magenta'] },
);
result.catch(() => process.exit(1));
