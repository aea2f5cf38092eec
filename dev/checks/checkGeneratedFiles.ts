/** Regenerates every generated file and fails if that changed any of them. */
import { execFileSync, execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

function readGeneratedFiles(): Map<string, string> {
  const listArguments = [
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    '*.gen.*',
    'lib/db/migrations',
  ];
  const paths = execFileSync('git', listArguments, { encoding: 'utf8' }).trim().split('\n');
  return new Map(paths.map((path) => [path, readFileSync(path, 'utf8')]));
}

const filesBefore = readGeneratedFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });
const stalePaths = [...readGeneratedFiles()]
  .filter(([path, text]) => filesBefore.get(path) !== text)
  .map(([path]) => path);

if (stalePaths.length > 0) {
  console.error(`These generated files were stale and have been rewritten: ${stalePaths.join(', ')}`);
  process.exit(1);
}
