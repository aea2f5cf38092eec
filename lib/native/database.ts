import { drizzle } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { openDatabaseAsync } from 'expo-sqlite';

import migrations from '@/lib/db/migrations/migrations';
import type { LocalDatabase } from '@/lib/dependencies';

const DATABASE_NAME = 'duedam.db';

export async function openDatabase(): Promise<LocalDatabase> {
  const client = await openDatabaseAsync(DATABASE_NAME);
  // secure_delete overwrites deleted rows, so that sign-out leaves no content in free pages.
  await client.execAsync('PRAGMA secure_delete = ON');
  const database = drizzle(client);
  await migrate(database, migrations);
  return database;
}
