import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv, promisify } from 'node:util';

const ENV_FILE_PATH = join(__dirname, '../../.env');
const DEFAULT_DATABASE_URL = 'postgres:///duedam_dev';

/** Returns `DATABASE_URL`, from the environment or `.env`, with `name` as its database. */
function getDatabaseUrl(name: string): string {
  const envFile: NodeJS.Dict<string> = existsSync(ENV_FILE_PATH)
    ? parseEnv(readFileSync(ENV_FILE_PATH, 'utf8'))
    : {};
  const url = new URL(process.env.DATABASE_URL || envFile.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

async function runStatement(statement: string): Promise<void> {
  await promisify(execFile)('psql', ['--no-psqlrc', '--command', statement, getDatabaseUrl('postgres')]);
}

/** Returns the URL of a database that does not exist yet. The dev server creates it. */
export function createTemporaryDatabaseUrl(): string {
  return getDatabaseUrl(`duedam_test_${randomUUID().replaceAll('-', '')}`);
}

/** Copies a database that has no connections, and returns the URL of the copy. */
export async function copyDatabase(sourceUrl: string): Promise<string> {
  const copyUrl = createTemporaryDatabaseUrl();
  await runStatement(`CREATE DATABASE ${getDatabaseName(copyUrl)} TEMPLATE ${getDatabaseName(sourceUrl)}`);
  return copyUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(`DROP DATABASE IF EXISTS ${getDatabaseName(databaseUrl)} WITH (FORCE)`);
}
