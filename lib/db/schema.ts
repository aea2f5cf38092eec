import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Entity, EntityRecord } from '@/lib/domain/records';

/** Live records as the server last reported them. They are read once at launch, so fields need no columns. */
export const records = sqliteTable(
  'records',
  {
    entity: text('entity').$type<Entity>().notNull(),
    id: text('id').notNull(),
    record: text('record', { mode: 'json' }).$type<EntityRecord<Entity>>().notNull(),
    fieldTimestampsJson: text('field_timestamps').notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.id] })],
);

export const tombstones = sqliteTable(
  'tombstones',
  {
    entity: text('entity').$type<Entity>().notNull(),
    id: text('id').notNull(),
    deletedAt: integer('deleted_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.id] })],
);

/** Holds one row once the first pull has finished. */
export const syncCursor = sqliteTable('sync_cursor', {
  cursor: text('cursor').notNull(),
});
