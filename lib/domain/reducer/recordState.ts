import type { Entity, EntityRecord, RecordSet } from '../records';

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
  /** Each record's `FieldTimestamps` as JSON. Few are ever read, so parsing them all would only slow the launch. */
  readonly fieldTimestampsJson: MapByEntity<string>;
  /** The deletion time of each deleted record, in epoch milliseconds. */
  readonly tombstones: MapByEntity<number>;
}

/** A record's complete state, as the server reports it and the local database stores it. */
export type RecordChange =
  | { entity: Entity; id: string; record: EntityRecord<Entity>; fieldTimestampsJson: string }
  | { entity: Entity; id: string; record: null; deletedAt: number };

interface MutableRecordState {
  records: { [E in Entity]: Map<string, EntityRecord<E>> };
  fieldTimestampsJson: Record<Entity, Map<string, string>>;
  tombstones: Record<Entity, Map<string, number>>;
}

export function createEmptyRecordState(): MutableRecordState {
  const createMaps = () =>
    Object.fromEntries(ENTITIES.map((entity) => [entity, new Map()])) as Record<Entity, Map<string, never>>;
  return { records: createMaps(), fieldTimestampsJson: createMaps(), tombstones: createMaps() };
}

export const EMPTY_RECORD_STATE: RecordState = createEmptyRecordState();

export function getFieldTimestamps(state: RecordState, entity: Entity, id: string): FieldTimestamps {
  return JSON.parse(state.fieldTimestampsJson[entity].get(id) ?? '{}');
}

/** Returns a record's fields by name, for code that treats all entities alike. */
export function getFields(record: EntityRecord<Entity>): Record<string, unknown> {
  const { id, updatedAt, ...fields } = record;
  return fields;
}
