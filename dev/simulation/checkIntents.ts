/** Compares the final records with what the users intended. Each function returns its violations. */
import isEqual from 'fast-deep-equal';

import { IDENTITY_FIELDS } from '@/lib/domain/reducer/mutations';
import { getFields, type RecordState } from '@/lib/domain/reducer/recordState';

import { mustSupersede, type Intent } from './intentLog';

export interface Outcome {
  intents: readonly Intent[];
  state: RecordState;
  /** The mutations whose rejection a device has reported to its user. */
  reportedMutationIds: ReadonlySet<string>;
}

const isDelete = ({ edit }: Intent) => edit.operation === 'delete';
const getIntendedFields = ({ edit }: Intent): Record<string, unknown> =>
  'fields' in edit ? edit.fields : {};
const describeIntent = (intent: Intent) => JSON.stringify(intent);

/** Returns a field's value as users judge it: a visit is one value, and settled is derived from published. */
function getComparableValue(fields: Record<string, unknown>, name: string): unknown {
  if (name === 'visitAt') return [fields.visitAt, fields.visitAllDay];
  return fields[name] === 'settled' ? 'published' : fields[name];
}

/** A link may be cleared because its item was deleted or another campaign took it. */
function mayLoseWeddingLink(link: Intent, { intents, state }: Outcome): boolean {
  const itemId = getIntendedFields(link).weddingItemId;
  const isTaken = intents.some(
    (other) =>
      other.edit.id !== link.edit.id &&
      other.deliveredAt > link.deliveredAt &&
      getIntendedFields(other).weddingItemId === itemId,
  );
  return isTaken || !state.records.weddingItem.has(String(itemId));
}

/** A field ends with the value of an edit that no other edit of that field must supersede. */
function checkFieldValues(intent: Intent, accepted: readonly Intent[], outcome: Outcome): string[] {
  const { entity, id } = intent.edit;
  const record = outcome.state.records[entity].get(id);
  if (!record) return [];
  const names = Object.keys(getIntendedFields(intent)).filter(
    (name) => !IDENTITY_FIELDS[entity].includes(name),
  );
  return names.flatMap((name) => {
    const writes = accepted.filter((other) => other.edit.id === id && name in getIntendedFields(other));
    const winners = writes.filter((write) => !writes.some((other) => mustSupersede(other, write)));
    const actual = getComparableValue(getFields(record), name);
    const isExpected = winners.some(
      (winner) =>
        isEqual(getComparableValue(getIntendedFields(winner), name), actual) ||
        (name === 'weddingItemId' && actual === null && mayLoseWeddingLink(winner, outcome)),
    );
    return isExpected
      ? []
      : [`Lost edit: ${name} is ${actual}; expected one of ${winners.map(describeIntent)}`];
  });
}

/** Returns true when `intent` changes the record that `deletion` names, directly or by a derived change. */
function mayChangeRecord(intent: Intent, deletion: Intent, { intents }: Outcome): boolean {
  const { entity, id } = deletion.edit;
  if (intent.edit.id === id) return true;
  if (entity !== 'campaign') return false;
  const isChild = intents.some(
    (other) => other.edit.id === intent.edit.id && getIntendedFields(other).campaignId === id,
  );
  const mayUnlink =
    'weddingItemId' in getIntendedFields(intent) ||
    (isDelete(intent) && intent.edit.entity.startsWith('wedding'));
  return isChild || mayUnlink;
}

/** A delete takes effect unless the server already had an edit that may be newer. */
function checkDeleteApplied(deletion: Intent, accepted: readonly Intent[], outcome: Outcome): string[] {
  if (!outcome.state.records[deletion.edit.entity].has(deletion.edit.id)) return [];
  const hasRival = accepted.some(
    (other) =>
      other.deliveredAt < deletion.deliveredAt &&
      !mustSupersede(deletion, other) &&
      mayChangeRecord(other, deletion, outcome),
  );
  return hasRival ? [] : [`Lost delete: ${describeIntent(deletion)}`];
}

/** A record is gone only because a user deleted it or its parent, and never by a delete older than its last edit. */
function checkAbsenceIntended(intent: Intent, accepted: readonly Intent[], { state }: Outcome): string[] {
  const { entity, id } = intent.edit;
  if (state.records[entity].has(id)) return [];
  if (!state.tombstones[entity].has(id)) return [`Unreported loss: ${describeIntent(intent)}`];
  const upserts = accepted.filter((other) => other.edit.id === id && !isDelete(other));
  const parentIds = upserts.map(getIntendedFields).map((fields) => fields.campaignId ?? fields.categoryId);
  const isStale = (deletion: Intent) =>
    upserts.some((upsert) => upsert.deliveredAt < deletion.deliveredAt && mustSupersede(upsert, deletion));
  const hasCause = accepted
    .filter(isDelete)
    .some(
      (deletion) => parentIds.includes(deletion.edit.id) || (deletion.edit.id === id && !isStale(deletion)),
    );
  return hasCause ? [] : [`Unintended delete: ${describeIntent(intent)}`];
}

/** An edit is rejected only when its record or its parent is gone, or when it deletes a default category. */
function checkRejectionJustified(intent: Intent, { state }: Outcome): string[] {
  const { entity, id } = intent.edit;
  const { categoryId } = getIntendedFields(intent);
  const isJustified =
    !state.records[entity].has(id) ||
    (typeof categoryId === 'string' && !state.records.weddingCategory.has(categoryId)) ||
    (isDelete(intent) && state.records.weddingCategory.get(id)?.isDefault);
  return isJustified ? [] : [`Unjustified rejection: ${describeIntent(intent)}`];
}

export function checkIntents(outcome: Outcome): string[] {
  const isRejected = ({ mutationId }: Intent) => outcome.reportedMutationIds.has(mutationId);
  const accepted = outcome.intents.filter((intent) => !isRejected(intent));
  const violations = outcome.intents.flatMap((intent) => {
    if (intent.deliveredAt === Infinity) return [`Never sent: ${describeIntent(intent)}`];
    if (isRejected(intent)) return checkRejectionJustified(intent, outcome);
    if (isDelete(intent)) return checkDeleteApplied(intent, accepted, outcome);
    return [
      ...checkFieldValues(intent, accepted, outcome),
      ...checkAbsenceIntended(intent, accepted, outcome),
    ];
  });
  return [...new Set(violations)];
}
