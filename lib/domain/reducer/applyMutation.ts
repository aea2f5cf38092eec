/** The merge rules. The server implements the same ones; both run server/internal/records/testdata/rule_cases.json. */
import { DEFAULT_FIELDS } from '../defaults';
import {
  buildAutomaticSettlement,
  deleteWithCascade,
  deriveFromCampaignUpsert,
  deriveFromSettlementUpsert,
} from './derivedChanges';
import {
  IDENTITY_FIELDS,
  READ_ONLY_FIELDS,
  type DeleteMutation,
  type Mutation,
  type MutationResult,
  type UpsertMutation,
} from './mutations';
import { RecordDraft } from './recordDraft';
import { getAutomaticSettlementId, getPlatformPostId } from '../recordIds';
import type { Campaign, Entity, EntityRecord, Settlement } from '../records';
import { getFields, type RecordState } from './recordState';

const APPLIED: MutationResult = { status: 'applied' };
const STALE: MutationResult = { status: 'stale' };

const FIELDS_REQUIRED_ON_CREATE: Record<Entity, readonly string[]> = {
  ...IDENTITY_FIELDS,
  campaign: ['title'],
  weddingItem: ['categoryId', 'title'],
};

function rejectMutation(code: string, message: string): MutationResult {
  return { status: 'rejected', error: { code, message } };
}

/** Returns the record that `mutation` would create if it carried only its identity fields. */
export function buildInitialRecord(draft: RecordDraft, mutation: UpsertMutation): EntityRecord<Entity> {
  const { entity, id, updatedAt } = mutation;
  const fields: Record<string, unknown> = mutation.fields;
  if (entity === 'settlement') {
    const campaign = draft.getRecord('campaign', String(fields.campaignId));
    if (campaign && id === getAutomaticSettlementId(campaign.id)) {
      return buildAutomaticSettlement(campaign, updatedAt);
    }
  }
  const record: Record<string, unknown> = { ...DEFAULT_FIELDS[entity], id, updatedAt };
  if (entity === 'campaign') record.createdAt = new Date(updatedAt).toISOString();
  for (const name of IDENTITY_FIELDS[entity]) record[name] = fields[name];
  return record as unknown as EntityRecord<Entity>;
}

function checkFields(mutation: UpsertMutation, existing?: EntityRecord<Entity>): MutationResult | undefined {
  const fields: Record<string, unknown> = mutation.fields;
  if (existing) {
    const changedName = IDENTITY_FIELDS[mutation.entity].find(
      (name) => name in fields && fields[name] !== getFields(existing)[name],
    );
    return changedName ? rejectMutation('invalid_request', `${changedName} cannot be changed`) : undefined;
  }
  const missingName = FIELDS_REQUIRED_ON_CREATE[mutation.entity].find((name) => !(name in fields));
  if (missingName) return rejectMutation('invalid_request', `${missingName} is required on creation`);
  if (mutation.entity !== 'platformPost') return undefined;
  const { campaignId, platform } = mutation.fields;
  return campaignId && platform && mutation.id === getPlatformPostId(campaignId, platform)
    ? undefined
    : rejectMutation('invalid_request', 'id must be derived from campaignId and platform');
}

function checkParent(draft: RecordDraft, { fields }: UpsertMutation): MutationResult | undefined {
  if ('campaignId' in fields && !draft.getRecord('campaign', String(fields.campaignId))) {
    return rejectMutation('missing_parent', `campaign ${fields.campaignId} does not exist`);
  }
  if ('categoryId' in fields && !draft.getRecord('weddingCategory', String(fields.categoryId))) {
    return rejectMutation('missing_parent', `weddingCategory ${fields.categoryId} does not exist`);
  }
  return undefined;
}

function applyUpsert(draft: RecordDraft, mutation: UpsertMutation): MutationResult {
  const { entity, id, updatedAt } = mutation;
  const existing = draft.getRecord(entity, id);
  const rejection = checkFields(mutation, existing) ?? checkParent(draft, mutation);
  if (rejection) return rejection;

  const fieldTimestamps = { ...draft.getFieldTimestamps(entity, id) };
  const winningFields = Object.entries(mutation.fields).filter(
    ([name]) =>
      !IDENTITY_FIELDS[entity].includes(name) &&
      !READ_ONLY_FIELDS.includes(name) &&
      updatedAt > (fieldTimestamps[name] ?? -Infinity),
  );
  if (existing && winningFields.length === 0) return STALE;

  const base = existing ?? buildInitialRecord(draft, mutation);
  const record = {
    ...base,
    ...Object.fromEntries(winningFields),
    updatedAt: Math.max(base.updatedAt, updatedAt),
  };
  for (const [name] of winningFields) fieldTimestamps[name] = updatedAt;
  draft.putRecord(entity, record, fieldTimestamps);

  if (entity === 'campaign') {
    deriveFromCampaignUpsert(draft, existing as Campaign | undefined, record as Campaign, updatedAt);
  } else if (entity === 'settlement') {
    deriveFromSettlementUpsert(draft, record as Settlement, updatedAt);
  }
  return APPLIED;
}

function checkDeletable(draft: RecordDraft, { entity, id }: DeleteMutation): MutationResult | undefined {
  if (entity === 'platformPost' || entity === 'settings') {
    return rejectMutation('not_deletable', `${entity} records cannot be deleted`);
  }
  if (entity === 'settlement' && draft.getRecord(entity, id)?.isAutomatic) {
    return rejectMutation('not_deletable', `settlement ${id} is automatic`);
  }
  const isDefaultCategory = entity === 'weddingCategory' && draft.getRecord(entity, id)?.isDefault;
  if (isDefaultCategory && draft.listReferencing('weddingItem', id).length > 0) {
    return rejectMutation('category_not_empty', `default weddingCategory ${id} holds items`);
  }
  return undefined;
}

function applyDelete(draft: RecordDraft, mutation: DeleteMutation): MutationResult {
  const { entity, id, updatedAt } = mutation;
  const rejection = checkDeletable(draft, mutation);
  if (rejection) return rejection;
  if (updatedAt < (draft.getRecord(entity, id)?.updatedAt ?? -Infinity)) return STALE;
  deleteWithCascade(draft, entity, id, updatedAt);
  return APPLIED;
}

/** Applies `mutation` and its derived changes to `draft`, which is unchanged unless the result is `applied`. */
export function applyMutation(draft: RecordDraft, mutation: Mutation): MutationResult {
  if (draft.isDeleted(mutation.entity, mutation.id)) return STALE;
  return mutation.operation === 'upsert' ? applyUpsert(draft, mutation) : applyDelete(draft, mutation);
}

/** Returns `state` with `mutations` applied in order. Maps and records that they leave unchanged keep their identity. */
export function replayMutations(state: RecordState, mutations: readonly Mutation[]): RecordState {
  const draft = new RecordDraft(state);
  for (const mutation of mutations) applyMutation(draft, mutation);
  return draft.toState();
}
