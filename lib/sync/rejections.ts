import type { Schemas } from '@/lib/api/types';
import type { KeyValueStorage } from '@/lib/dependencies';
import type { Entity, RecordSet } from '@/lib/domain/records';

import { listQueuedMutations, type QueuedMutation } from './mutationQueue';
import type { ReplicaState } from './replica';
import { parseStoredArray } from './storedArray';

const STORAGE_KEY = 'user:rejections';

/** An edit that the server refused. It is kept until the user dismisses it. */
export interface Rejection {
  mutationId: string;
  entity: Entity;
  id: string;
  /** The name by which the user knows the record: its own title, or its campaign's. */
  title: string | null;
  /** `invalid_request`, `missing_parent`, `not_deletable`, `category_not_empty` or `record_limit`. */
  code: string;
}

function findTitle(records: RecordSet, mutation: QueuedMutation): string | undefined {
  const record = records[mutation.entity].get(mutation.id);
  if (!record) return undefined;
  if ('campaignId' in record) return records.campaign.get(record.campaignId)?.title;
  if ('name' in record) return record.name ?? undefined;
  return 'title' in record ? record.title : undefined;
}

/** `results` holds one result per mutation of `sentState.queue`. */
export function listRejections(
  sentState: ReplicaState,
  results: readonly Schemas['MutationResult'][],
): Rejection[] {
  return listQueuedMutations(sentState.queue).flatMap((mutation, index) => {
    const result = results[index];
    if (result?.status !== 'rejected') return [];
    const { mutationId, entity, id } = mutation;
    const title =
      findTitle(sentState.visible.records, mutation) ??
      findTitle(sentState.confirmed.records, mutation) ??
      null;
    return [{ mutationId, entity, id, title, code: result.error?.code ?? 'invalid_request' }];
  });
}

export async function readRejections(storage: KeyValueStorage): Promise<Rejection[]> {
  return parseStoredArray(await storage.getItem(STORAGE_KEY));
}

export async function writeRejections(
  storage: KeyValueStorage,
  rejections: readonly Rejection[],
): Promise<void> {
  await storage.setItem(STORAGE_KEY, JSON.stringify(rejections));
}
