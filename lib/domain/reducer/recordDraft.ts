import type { Entity, EntityRecord } from '../records';
import { getFieldTimestamps, type FieldTimestamps, type RecordChange, type RecordState } from './recordState';

/** The field by which each entity references another record. */
const REFERENCE_FIELDS = {
  campaign: 'weddingItemId',
  platformPost: 'campaignId',
  settlement: 'campaignId',
  weddingItem: 'categoryId',
} as const;

type ReferencingEntity = keyof typeof REFERENCE_FIELDS;
/** Ids of the referencing records, by referenced id. */
type ReferenceIndex = Map<string, string[]>;

function getReferencedId(entity: Entity, record: EntityRecord<Entity> | undefined): string | null {
  const field = REFERENCE_FIELDS[entity as ReferencingEntity];
  return (record as Record<string, string | null> | undefined)?.[field] ?? null;
}

function addToIndex(index: ReferenceIndex, referencedId: string | null, id: string): void {
  if (referencedId === null) return;
  const ids = index.get(referencedId);
  if (ids === undefined) index.set(referencedId, [id]);
  else if (!ids.includes(id)) ids.push(id);
}

/**
 * A copy-on-write view of a `RecordState`. Each map is copied and each index is built at most once,
 * so applying `m` mutations to `n` records costs O(n + m). The base state is never modified.
 */
export class RecordDraft {
  private readonly copiedMaps = new Set<ReadonlyMap<string, unknown>>();
  private readonly referenceIndexes = new Map<Entity, ReferenceIndex>();

  constructor(private state: RecordState) {}

  getRecord<E extends Entity>(entity: E, id: string): EntityRecord<E> | undefined {
    return this.state.records[entity].get(id);
  }

  getFieldTimestamps(entity: Entity, id: string): FieldTimestamps {
    return getFieldTimestamps(this.state, entity, id);
  }

  isDeleted(entity: Entity, id: string): boolean {
    return this.state.tombstones[entity].has(id);
  }

  /** Lists the live records of `entity` whose reference field equals `referencedId`. */
  listReferencing<E extends ReferencingEntity>(entity: E, referencedId: string): EntityRecord<E>[] {
    // The index is append-only, so it can list records that have since been moved or deleted.
    return (this.getReferenceIndex(entity).get(referencedId) ?? [])
      .map((id) => this.getRecord(entity, id))
      .filter((record): record is EntityRecord<E> => getReferencedId(entity, record) === referencedId);
  }

  /** Leaves the record's field timestamps unchanged when `fieldTimestamps` is omitted. */
  putRecord<E extends Entity>(entity: E, record: EntityRecord<E>, fieldTimestamps?: FieldTimestamps): void {
    this.getWritableMap('records', entity).set(record.id, record);
    if (fieldTimestamps) {
      this.getWritableMap('fieldTimestampsJson', entity).set(record.id, JSON.stringify(fieldTimestamps));
    }
    const index = this.referenceIndexes.get(entity);
    if (index) addToIndex(index, getReferencedId(entity, record), record.id);
  }

  putTombstone(entity: Entity, id: string, deletedAt: number): void {
    if (this.state.records[entity].has(id)) {
      this.getWritableMap('records', entity).delete(id);
      this.getWritableMap('fieldTimestampsJson', entity).delete(id);
    }
    this.getWritableMap('tombstones', entity).set(id, deletedAt);
  }

  putChange(change: RecordChange): void {
    if (change.record === null) {
      this.putTombstone(change.entity, change.id, change.deletedAt);
    } else {
      this.putRecord(change.entity, change.record);
      this.getWritableMap('fieldTimestampsJson', change.entity).set(change.id, change.fieldTimestampsJson);
    }
  }

  /** Returns the current state. Later writes to the draft do not affect it. */
  toState(): RecordState {
    this.copiedMaps.clear();
    return this.state;
  }

  private getWritableMap(part: keyof RecordState, entity: Entity): Map<string, unknown> {
    const map: ReadonlyMap<string, unknown> = this.state[part][entity];
    if (this.copiedMaps.has(map)) return map as Map<string, unknown>;
    const copy = new Map(map);
    this.copiedMaps.add(copy);
    this.state = { ...this.state, [part]: { ...this.state[part], [entity]: copy } };
    return copy;
  }

  private getReferenceIndex(entity: ReferencingEntity): ReferenceIndex {
    const cachedIndex = this.referenceIndexes.get(entity);
    if (cachedIndex) return cachedIndex;
    const index: ReferenceIndex = new Map();
    this.state.records[entity].forEach((record, id) =>
      addToIndex(index, getReferencedId(entity, record), id),
    );
    this.referenceIndexes.set(entity, index);
    return index;
  }
}
