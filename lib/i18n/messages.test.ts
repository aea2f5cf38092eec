import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Message } from './defineMessages';
import * as messages from './messages';

const entries = Object.entries(messages).flatMap(([scope, { ko, en }]) =>
  Object.entries<string>(ko).map(([name, korean]) => ({
    key: `${scope}.${name}`,
    korean,
    english: (en as Record<string, Message>)[name],
  })),
);

function readProductSource() {
  const paths = execFileSync(
    'git',
    ['ls-files', '-co', '--exclude-standard', 'app', 'components', 'hooks', 'lib', 'widgets', 'index.tsx'],
    { encoding: 'utf8' },
  );
  return paths
    .split('\n')
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('.test.'))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

/** `count` is left out, because a plural form may select by it without showing it. */
function listParameters(message: Message | undefined) {
  const text = typeof message === 'object' ? message.other : (message ?? '');
  return [...new Set(text.match(/%\{\w+\}/g))].filter((name) => name !== '%{count}').sort();
}

test('every message has text in both languages', () => {
  expect(entries.filter(({ korean, english }) => !korean || !english)).toEqual([]);
});

test('both languages use the same parameters', () => {
  const mismatches = entries.filter(
    ({ korean, english }) => String(listParameters(korean)) !== String(listParameters(english)),
  );
  expect(mismatches).toEqual([]);
});

test('every message is used', () => {
  const source = readProductSource();
  const templatePrefixes = Array.from(source.matchAll(/`(\w+\.\w*)\$\{/g), (match) => match[1]!);
  const isUsed = (key: string) =>
    source.includes(`'${key}'`) || templatePrefixes.some((prefix) => key.startsWith(prefix));
  expect(entries.map(({ key }) => key).filter((key) => !isUsed(key))).toEqual([]);
});
