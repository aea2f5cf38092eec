import isEqual from 'fast-deep-equal';

import { applyEdits } from './applyEdits';
import { buildInitialRecord } from './applyMutation';
import type { UpsertMutation } from './mutations';
import { RecordDraft } from './recordDraft';
import type { Edit, Entity, EntityRecord, RecordSet } from '../records';
import { EMPTY_RECORD_STATE, ENTITIES_CHILDREN_FIRST, getFields } from './recordState';

function listRestoringEdits(
  entity: Entity,
  record: EntityRecord<Entity>,
  target: EntityRecord<Entity>,
): Edit[] {
  const currentFields = getFields(record);
  const changedFields = Object.entries(getFields(target)).filter(
    ([name, value]) => !isEqual(value, currentFields[name]),
  );
  if (changedFields.length === 0) return [];
  return [{ entity, id: record.id, operation: 'upsert', fields: Object.fromEntries(changedFields) }];
}

/** A record with a deterministic id is never deleted by an undo: its tombstone would block that id for good. */
function invertCreation(records: RecordSet, entity: Entity, record: EntityRecord<Entity>): Edit[] {
  if ('isDefault' in record && record.isDefault) return [];
  const isAutomatic = 'isAutomatic' in record && record.isAutomatic;
  if (!isAutomatic && entity !== 'platformPost' && entity !== 'settings') {
    return [{ entity, id: record.id, operation: 'delete' }];
  }
  const creation = {
    entity,
    id: record.id,
    operation: 'upsert',
    fields: record,
    updatedAt: record.updatedAt,
  };
  const draft = new RecordDraft({ ...EMPTY_RECORD_STATE, records });
  return listRestoringEdits(entity, record, buildInitialRecord(draft, creation as UpsertMutation));
}

/**
 * Returns the edits that undo `edits` and their derived changes. `records` is the state before `edits`
 * are saved. Deletes have no inverse. Throws `EditRejectedError` if `edits` cannot apply to `records`.
 */
export function getInverseEdits(records: RecordSet, edits: readonly Edit[]): Edit[] {
  const editedRecords = applyEdits(records, edits);
  const inverseEdits: Edit[] = [];
  // Settlements come before campaigns, because a campaign's status is derived from them.
  for (const entity of ENTITIES_CHILDREN_FIRST) {
    const previousRecords = records[entity];
    if (editedRecords[entity] === previousRecords) continue;
    editedRecords[entity].forEach((record, id) => {
      const previous = previousRecords.get(id);
      if (previous === record) return;
      inverseEdits.push(
        ...(previous
          ? listRestoringEdits(entity, record, previous)
          : invertCreation(editedRecords, entity, record)),
      );
    });
  }
  return inverseEdits;
}
