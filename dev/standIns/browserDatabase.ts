import { get as readValue, set as writeValue } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { LocalDatabase } from '@/lib/dependencies';

import { migrateSqlJsDatabase } from './database';

const DATABASE_FILE_KEY = 'duedam.db';

/** Opens a sql.js database whose file is saved to IndexedDB, which has no 5 MB limit, after every commit. */
export async function openBrowserDatabase(): Promise<LocalDatabase> {
  const [sqlJs, file] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    readValue<Uint8Array>(DATABASE_FILE_KEY),
  ]);
  const client = new sqlJs.Database(file);
  return migrateSqlJsDatabase(client, {
    logQuery(query) {
      // Drizzle logs a statement before running it, so the export is deferred until after the commit.
      if (query.toLowerCase() === 'commit') {
        queueMicrotask(() => void writeValue(DATABASE_FILE_KEY, client.export()));
      }
    },
  });
}
