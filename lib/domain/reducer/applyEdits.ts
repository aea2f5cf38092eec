import isEqual from 'fast-deep-equal';

import { applyMutation, buildInitialRecord } from './applyMutation';
import { IDENTITY_FIELDS, READ_ONLY_FIELDS, type Mutation, type UpsertMutation } from './mutations';
import { RecordDraft } from './recordDraft';
import type { Edit, RecordSet } from '../records';
import { EMPTY_RECORD_STATE, getFields, type RecordState } from './recordState';

/** Merging these separately could combine one device's time with another's all-day flag. */
const VISIT_FIELDS = ['visitAt', 'visitAllDay'];

/** An edit that cannot apply to the visible records, for example because its record was deleted. */
export class EditRejectedError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'EditRejectedError';
  }
}

/** Reduces an upsert to the fields that it changes. Returns null when it changes nothing. */
function keepChangedFields(draft: RecordDraft, mutation: UpsertMutation): UpsertMutation | null {
  const { entity, id } = mutation;
  const existing = draft.getRecord(entity, id);
  const currentFields = getFields(existing ?? buildInitialRecord(draft, mutation));
  const fields: Record<string, unknown> = Object.fromEntries(
    Object.entries(mutation.fields).filter(
      ([name, value]) =>
        value !== undefined && !READ_ONLY_FIELDS.includes(name) && !isEqual(value, currentFields[name]),
    ),
  );
  if (existing && Object.keys(fields).length === 0) return null;

  const hasVisitChange = VISIT_FIELDS.some((name) => name in fields);
  for (const name of hasVisitChange ? VISIT_FIELDS : IDENTITY_FIELDS[entity]) {
    if (!(name in fields) && currentFields[name] !== undefined) fields[name] = currentFields[name];
  }
  return { ...mutation, fields };
}

function createMutation(draft: RecordDraft, edit: Edit, now: number): Mutation | null {
  if (draft.isDeleted(edit.entity, edit.id)) {
    if (edit.operation === 'delete') return null;
    throw new EditRejectedError('record_deleted', `${edit.entity} ${edit.id} is deleted`);
  }
  // An edit must win over everything that its author has seen, even when the device's clock is slow.
  const visibleUpdatedAt = draft.getRecord(edit.entity, edit.id)?.updatedAt ?? -Infinity;
  const mutation = { ...edit, updatedAt: Math.max(now, visibleUpdatedAt + 1) };
  return mutation.operation === 'upsert' ? keepChangedFields(draft, mutation) : mutation;
}

/**
 * Converts one user action to the mutations to queue, and returns the state that results from them.
 * Throws `EditRejectedError` if any edit cannot apply.
 */
export function createMutations(
  state: RecordState,
  edits: readonly Edit[],
  now: number,
): { mutations: Mutation[]; state: RecordState } {
  const draft = new RecordDraft(state);
  const mutations: Mutation[] = [];
  for (const edit of edits) {
    const mutation = createMutation(draft, edit, now);
    if (mutation === null) continue;
    const result = applyMutation(draft, mutation);
    if (result.status === 'rejected') throw new EditRejectedError(result.error.code, result.error.message);
    mutations.push(mutation);
  }
  return { mutations, state: draft.toState() };
}

/** Returns the records as they will be after `edits` are saved, derived changes included. */
export function applyEdits(records: RecordSet, edits: readonly Edit[], now = 0): RecordSet {
  return createMutations({ ...EMPTY_RECORD_STATE, records }, edits, now).state.records;
}
