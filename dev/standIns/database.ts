import type { Logger } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs, { type Database } from 'sql.js';

import migrations from '@/lib/db/migrations/migrations';
import type { LocalDatabase } from '@/lib/dependencies';

/** Wraps a sql.js database and applies the phone's migrations to it. */
export async function migrateSqlJsDatabase(client: Database, logger?: Logger): Promise<LocalDatabase> {
  const database: LocalDatabase = drizzle(client, { logger });
  // The Expo migrator reads bundled SQL instead of files and works with any synchronous SQLite driver.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  return database;
}

export async function openInMemoryDatabase(): Promise<LocalDatabase> {
  const sqlJs = await initSqlJs();
  return migrateSqlJsDatabase(new sqlJs.Database());
}
