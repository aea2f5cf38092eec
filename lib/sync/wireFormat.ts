/** Converts between the app's types, whose times are epoch milliseconds, and the JSON of `/sync`. */
import type { Schemas } from '@/lib/api/types';
import type { Entity, EntityRecord } from '@/lib/domain/records';
import type { Mutation } from '@/lib/domain/reducer/mutations';
import {
  ENTITIES,
  ENTITIES_CHILDREN_FIRST,
  getFields,
  getFieldTimestamps,
  type FieldTimestamps,
  type RecordChange,
  type RecordState,
} from '@/lib/domain/reducer/recordState';

export type WireMutation = Schemas['Mutation'];
export type WireChange = Schemas['Change'];

export function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function formatFieldTimestamps(timestamps: FieldTimestamps): Record<string, string> {
  return Object.fromEntries(Object.entries(timestamps).map(([name, time]) => [name, formatTimestamp(time)]));
}

/** Fields that were saved together share an instant, so a repeated one is not parsed again. */
function parseFieldTimestamps(instants: Record<string, string>): FieldTimestamps {
  const timestamps: Record<string, number> = {};
  let instant = '';
  let epochMs = NaN;
  for (const name in instants) {
    if (instants[name] !== instant) {
      instant = instants[name] ?? '';
      epochMs = Date.parse(instant);
    }
    timestamps[name] = epochMs;
  }
  return timestamps;
}

export function toWireMutation(mutation: Mutation & { mutationId?: string }): WireMutation {
  return { ...mutation, updatedAt: formatTimestamp(mutation.updatedAt) };
}

export function fromWireChange(change: WireChange): RecordChange {
  const { entity, id } = change;
  const updatedAt = Date.parse(change.updatedAt);
  if (change.deleted) return { entity, id, record: null, deletedAt: updatedAt };
  const record = { ...change.fields, id, updatedAt } as EntityRecord<Entity>;
  return {
    entity,
    id,
    record,
    fieldTimestampsJson: JSON.stringify(parseFieldTimestamps(change.fieldUpdatedAt)),
  };
}

/** Lists the mutations that bring `state` back to a restored server: records parents first, then tombstones. */
export function listReuploadMutations(state: RecordState): WireMutation[] {
  const upserts = ENTITIES.flatMap((entity) =>
    Array.from<EntityRecord<Entity>, WireMutation>(state.records[entity].values(), (record) => ({
      entity,
      id: record.id,
      operation: 'upsert',
      updatedAt: formatTimestamp(record.updatedAt),
      fields: getFields(record),
      fieldUpdatedAt: formatFieldTimestamps(getFieldTimestamps(state, entity, record.id)),
      isReupload: true,
    })),
  );
  const deletes = ENTITIES_CHILDREN_FIRST.flatMap((entity) =>
    Array.from(state.tombstones[entity], ([id, deletedAt]): WireMutation => ({
      entity,
      id,
      operation: 'delete',
      updatedAt: formatTimestamp(deletedAt),
      isReupload: true,
    })),
  );
  return [...upserts, ...deletes];
}
