import { openDatabaseAsync } from 'expo-sqlite';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import { readCursor, writePullResult } from '@/lib/db/queries';

import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Implements the expo-sqlite calls that Drizzle's driver makes, on a real SQLite. */
function createExpoClient(sqlite: Database) {
  const prepareSync = (source: string) => ({
    executeSync(params: SqlValue[]) {
      sqlite.run(source, params);
      return { changes: sqlite.getRowsModified() };
    },
    executeForRawResultSync: (params: SqlValue[]) => ({
      getAllSync: () => sqlite.exec(source, params)[0]?.values ?? [],
    }),
  });
  return { execAsync: async (source: string) => sqlite.run(source), prepareSync };
}

test('a second launch keeps the data and runs no migration again', async () => {
  const client = createExpoClient(new (await initSqlJs()).Database());
  jest.mocked(openDatabaseAsync).mockResolvedValue(client as never);
  writePullResult(await openDatabase(), { changes: [], cursor: 'stored', isComplete: true });

  expect(readCursor(await openDatabase())).toBe('stored');
});
