import type { Entity, EntityRecord, RecordSet } from './records';

/** Every entity, ordered so that a record comes after the records that it references. */
export const ENTITIES = [
  'settings',
  'weddingCategory',
  'weddingItem',
  'campaign',
  'platformPost',
  'settlement',
] as const satisfies readonly Entity[];

export const ENTITIES_CHILDREN_FIRST: readonly Entity[] = [...ENTITIES].reverse();

/** The time of each field's last edit, in epoch milliseconds. Defaults and derived values have none. */
export type FieldTimestamps = Readonly<Record<string, number>>;

type MapByEntity<Value> = { readonly [E in Entity]: ReadonlyMap<string, Value> };

/** Records with the metadata that merging needs. Immutable, like `RecordSet`. */
export interface RecordState {
  readonly records: RecordSet;
  readonly fieldTimestamps: MapByEntity<FieldTimestamps>;
  /** The deletion time of each deleted record, in epoch milliseconds. */
  readonly tombstones: MapByEntity<number>;
}

/** A record's complete state, as the server reports it and the local database stores it. */
export type RecordChange =
  | { entity: Entity; id: string; record: EntityRecord<Entity>; fieldTimestamps: FieldTimestamps }
  | { entity: Entity; id: string; record: null; deletedAt: number };

function createEmptyMaps(): MapByEntity<never> {
  return {
    campaign: new Map<string, never>(),
    platformPost: new Map<string, never>(),
    settlement: new Map<string, never>(),
    weddingCategory: new Map<string, never>(),
    weddingItem: new Map<string, never>(),
    settings: new Map<string, never>(),
  };
}

export const EMPTY_RECORD_STATE: RecordState = {
  records: createEmptyMaps(),
  fieldTimestamps: createEmptyMaps(),
  tombstones: createEmptyMaps(),
};

/** Returns a record's fields by name, for code that treats all entities alike. */
export function getFields(record: EntityRecord<Entity>): Record<string, unknown> {
  const { id, updatedAt, ...fields } = record;
  return fields;
}
