import type { Edit, Entity } from '../records';

/** An edit with its time, in epoch milliseconds. */
export type Mutation = Edit & { updatedAt: number };
export type UpsertMutation = Extract<Mutation, { operation: 'upsert' }>;
export type DeleteMutation = Extract<Mutation, { operation: 'delete' }>;

export interface MutationError {
  code: string;
  message: string;
}

/** `applied` means that the record was created or deleted, or that at least one field won. */
export type MutationResult = { status: 'applied' | 'stale' } | { status: 'rejected'; error: MutationError };

/** Fields that are fixed at creation and that every upsert repeats, so that any upsert can create the record. */
export const IDENTITY_FIELDS: Record<Entity, readonly string[]> = {
  campaign: [],
  platformPost: ['campaignId', 'platform'],
  settlement: ['campaignId'],
  weddingCategory: [],
  weddingItem: [],
  settings: [],
};

/** Fields that are derived from the record's id and ignored when sent. */
export const READ_ONLY_FIELDS: readonly string[] = ['isAutomatic'];
