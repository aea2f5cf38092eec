/** Writes the licence list that Settings shows, from the app's dependencies and bundled fonts. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import packageJson from '../../package.json';

function readLicense(name: string): { name: string; license: string; text: string | null } {
  const directory = `node_modules/${name}`;
  const { license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')) as { license: string };
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  return { name, license, text: fileName ? readFileSync(`${directory}/${fileName}`, 'utf8').trim() : null };
}

const licenses = [
  { name: 'Pretendard', license: 'OFL-1.1', text: readFileSync('assets/fonts/LICENSE.txt', 'utf8').trim() },
  { name: 'Material Design Icons', license: 'Apache-2.0', text: null },
  ...Object.keys(packageJson.dependencies).map(readLicense),
];
writeFileSync('assets/licenses.gen.json', `${JSON.stringify(licenses, null, 2)}\n`);
