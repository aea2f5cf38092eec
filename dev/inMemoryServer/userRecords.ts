import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';
import type { Clock } from '@/lib/dependencies';
import type { Edit, Entity, EntityRecord, RecordSet } from '@/lib/domain/records';
import { createMutations } from '@/lib/domain/reducer/applyEdits';
import { applyMutation } from '@/lib/domain/reducer/applyMutation';
import type { Mutation } from '@/lib/domain/reducer/mutations';
import { RecordDraft } from '@/lib/domain/reducer/recordDraft';
import {
  EMPTY_RECORD_STATE,
  ENTITIES,
  getFields,
  getFieldTimestamps,
  type RecordState,
} from '@/lib/domain/reducer/recordState';
import {
  formatFieldTimestamps,
  formatTimestamp,
  type WireChange,
  type WireMutation,
} from '@/lib/sync/wireFormat';

import { HttpError } from './router';
import { findFieldError } from './validation';

const PAGE_SIZE = 1000;
const INSTANT_FIELDS = ['visitAt', 'createdAt'];

type MutationResult = Schemas['MutationResult'];

function normalizeField(name: string, value: unknown): unknown {
  if (INSTANT_FIELDS.includes(name) && typeof value === 'string') return formatTimestamp(Date.parse(value));
  return name === 'status' && value === 'overdue' ? 'pending' : value;
}

/** One user's records on the in-memory server. It merges with the app's own reducer. */
export class UserRecords {
  state = EMPTY_RECORD_STATE;
  readonly changeListeners = new Set<() => void>();
  private readonly epoch = randomUUID();
  private revision = 0;
  /** The latest revision of each record, in ascending order. */
  private readonly changeLog = new Map<string, { entity: Entity; id: string; revision: number }>();
  private readonly resultsByMutationId = new Map<string, MutationResult>();

  constructor(
    private readonly userId: string,
    private readonly clock: Clock,
  ) {}

  get cursor(): string {
    return `${this.epoch}:${this.revision}`;
  }

  /** Stores `records` as they are, without validation or derived changes. */
  putRecords(records: RecordSet): void {
    const draft = new RecordDraft(this.state);
    for (const entity of ENTITIES) {
      records[entity].forEach((record: EntityRecord<Entity>) => {
        draft.putRecord(entity, entity === 'settings' ? { ...record, id: this.userId } : record, {});
      });
    }
    this.commitState(draft.toState());
  }

  /** Saves `edits` as another of the user's devices would. */
  saveEdits(edits: readonly Edit[]): void {
    this.commitState(createMutations(this.state, edits, this.clock.getTime()).state);
  }

  applyMutations(mutations: readonly WireMutation[]): MutationResult[] {
    const draft = new RecordDraft(this.state);
    const results = mutations.map((mutation) => {
      const { mutationId } = mutation;
      const result =
        this.resultsByMutationId.get(mutationId ?? '') ?? this.applyWireMutation(draft, mutation);
      if (mutationId) this.resultsByMutationId.set(mutationId, result);
      return result;
    });
    this.commitState(draft.toState());
    return results;
  }

  /** Returns the cursor's revision, or throws a 409 if this server did not issue it. */
  parseCursor(cursor: string | null): number {
    if (cursor === null) return 0;
    const [epoch, revision] = cursor.split(':');
    if (epoch !== this.epoch || !(Number(revision) <= this.revision))
      throw new HttpError(409, 'unknown_cursor');
    return Number(revision);
  }

  listChanges(afterRevision: number): Omit<Schemas['SyncResponse'], 'results'> {
    const entries = [...this.changeLog.values()].filter(({ revision }) => revision > afterRevision);
    const page = entries.slice(0, PAGE_SIZE);
    return {
      changes: page.map(({ entity, id }) => this.getChange(entity, id)),
      cursor: `${this.epoch}:${page.at(-1)?.revision ?? this.revision}`,
      hasMore: entries.length > PAGE_SIZE,
    };
  }

  private applyWireMutation(draft: RecordDraft, wireMutation: WireMutation): MutationResult {
    const { entity, id, operation, fields: wireFields = {} } = wireMutation;
    const isForeignSettings = entity === 'settings' && id !== this.userId;
    const error = isForeignSettings
      ? new HttpError(400, 'invalid_request', 'The id of settings must be the user id')
      : findFieldError(entity, wireFields);
    if (error) return { status: 'rejected', error: error.toBody() };

    const latestAllowedTime = Math.max(
      this.clock.getTime(),
      (draft.getRecord(entity, id)?.updatedAt ?? 0) + 1,
    );
    const updatedAt = Math.min(Date.parse(wireMutation.updatedAt), latestAllowedTime);
    const fields = Object.fromEntries(
      Object.entries(wireFields).map(([name, value]) => [name, normalizeField(name, value)]),
    );
    return applyMutation(draft, { entity, id, operation, updatedAt, fields } as Mutation);
  }

  private getChange(entity: Entity, id: string): WireChange {
    const record = this.state.records[entity].get(id);
    return {
      entity,
      id,
      updatedAt: formatTimestamp(record?.updatedAt ?? this.state.tombstones[entity].get(id) ?? 0),
      deleted: record === undefined,
      fields: record ? getFields(record) : {},
      fieldUpdatedAt: formatFieldTimestamps(getFieldTimestamps(this.state, entity, id)),
    };
  }

  private commitState(state: RecordState): void {
    const previousRevision = this.revision;
    for (const part of ['records', 'tombstones'] as const) {
      for (const entity of ENTITIES) {
        for (const [id, value] of state[part][entity]) {
          if (this.state[part][entity].get(id) === value) continue;
          this.revision += 1;
          this.changeLog.delete(`${entity}:${id}`);
          this.changeLog.set(`${entity}:${id}`, { entity, id, revision: this.revision });
        }
      }
    }
    this.state = state;
    if (this.revision > previousRevision) this.changeListeners.forEach((listener) => listener());
  }
}
