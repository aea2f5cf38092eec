import { and, eq, sql } from 'drizzle-orm';

import type { LocalDatabase } from '@/lib/dependencies';
import type { Entity } from '@/lib/domain/records';
import {
  createEmptyRecordState,
  type RecordChange,
  type RecordState,
} from '@/lib/domain/reducer/recordState';

import { records, syncCursor, tombstones } from './schema';

export interface PullResult {
  /** At most one change per record. */
  changes: readonly RecordChange[];
  cursor: string;
  /** True when `changes` is the server's whole state and replaces every local row. */
  isComplete: boolean;
}

export function readCursor(database: LocalDatabase): string | null {
  return database.select().from(syncCursor).get()?.cursor ?? null;
}

/** Reads raw rows, because Drizzle's mapping of each row would take longer than parsing the records. */
export function readRecordState(database: LocalDatabase): RecordState {
  const state = createEmptyRecordState();
  const recordRows = database
    .select({
      entity: records.entity,
      record: records.record,
      fieldTimestampsJson: records.fieldTimestampsJson,
    })
    .from(records)
    .values() as [Entity, string, string][];
  for (const [entity, recordJson, fieldTimestampsJson] of recordRows) {
    const record = JSON.parse(recordJson);
    state.records[entity].set(record.id, record);
    state.fieldTimestampsJson[entity].set(record.id, fieldTimestampsJson);
  }
  const tombstoneRows = database.select().from(tombstones).values() as [Entity, string, number][];
  for (const [entity, id, deletedAt] of tombstoneRows) state.tombstones[entity].set(id, deletedAt);
  return state;
}

function deleteAllRows(database: LocalDatabase): void {
  for (const table of [records, tombstones, syncCursor]) database.delete(table).run();
}

/** Prepares each statement once, because building a query costs far more than running it. */
function writeChanges(database: LocalDatabase, changes: readonly RecordChange[]): void {
  const key = { entity: sql.placeholder('entity'), id: sql.placeholder('id') };
  const upsertRecord = database
    .insert(records)
    .values({
      ...key,
      record: sql.placeholder('record'),
      fieldTimestampsJson: sql.placeholder('fieldTimestampsJson'),
    })
    .onConflictDoUpdate({
      target: [records.entity, records.id],
      set: { record: sql`excluded.record`, fieldTimestampsJson: sql`excluded.field_timestamps` },
    })
    .prepare();
  const deleteRecord = database
    .delete(records)
    .where(and(eq(records.entity, key.entity), eq(records.id, key.id)))
    .prepare();
  const insertTombstone = database
    .insert(tombstones)
    .values({ ...key, deletedAt: sql.placeholder('deletedAt') })
    .onConflictDoNothing()
    .prepare();

  for (const change of changes) {
    if (change.record === null) {
      deleteRecord.run(change);
      insertTombstone.run(change);
    } else {
      upsertRecord.run(change);
    }
  }
}

/** Stores the changes and the cursor in one transaction. */
export function writePullResult(database: LocalDatabase, { changes, cursor, isComplete }: PullResult): void {
  database.transaction((transaction) => {
    if (isComplete) deleteAllRows(transaction);
    writeChanges(transaction, changes);
    transaction.delete(syncCursor).run();
    transaction.insert(syncCursor).values({ cursor }).run();
  });
}

export function clearDatabase(database: LocalDatabase): void {
  database.transaction(deleteAllRows);
}
