/** Exports the production iOS and Android bundles and fails if either contains a development module. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { EXPO_ENVIRONMENT } from '../expoEnvironment';

const OUTPUT_DIRECTORY = 'build/production';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE = /^\/?(dev|e2e|bench|node_modules\/(sql\.js|react-native-web))\/|\.test\.tsx?$/;

function listBundledModules(platform: string): string[] {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')).sources);
}

// Expo ships no Hermes compiler for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeArguments,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_NO_DOTENV: '1',
      API_BASE_URL: 'https://api.example.com',
    },
  },
);

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  if (!modules.some((path) => /^\/?lib\/native\//.test(path)))
    throw new Error(`The ${platform} source map lists no module of lib/native.`);
  const developmentModules = modules.filter((path) => DEVELOPMENT_MODULE.test(path));
  if (developmentModules.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}.`);
  console.log(`${platform}: ${modules.length} modules, none from dev/`);
}
