import type { KeyValueStorage } from '@/lib/dependencies';
import type { Mutation } from '@/lib/domain/reducer/mutations';

import { parseStoredArray } from './storedArray';

const KEY_PREFIX = 'user:queue:';
/** Zero-padding makes the keys' lexical order their chronological order. */
const SEQUENCE_DIGIT_COUNT = 12;

export type QueuedMutation = Mutation & { mutationId: string };

/** The mutations of one user action. They share one storage key, so they are saved together or not at all. */
export interface QueuedAction {
  key: string;
  mutations: readonly QueuedMutation[];
}

/** Returns the stored actions, oldest first. */
export async function readQueue(storage: KeyValueStorage): Promise<QueuedAction[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)).sort();
  if (keys.length === 0) return [];
  const jsonByKey = new Map(await storage.multiGet(keys));
  return keys.map((key) => ({ key, mutations: parseStoredArray(jsonByKey.get(key) ?? null) }));
}

/** Stores `mutations` as the action that follows `queue`. */
export async function writeNextAction(
  storage: KeyValueStorage,
  queue: readonly QueuedAction[],
  mutations: readonly QueuedMutation[],
): Promise<QueuedAction> {
  const lastSequence = Number(queue.at(-1)?.key.slice(KEY_PREFIX.length) ?? 0);
  const key = KEY_PREFIX + String(lastSequence + 1).padStart(SEQUENCE_DIGIT_COUNT, '0');
  await storage.setItem(key, JSON.stringify(mutations));
  return { key, mutations };
}

export function listQueuedMutations(queue: readonly QueuedAction[]): QueuedMutation[] {
  return queue.flatMap((action) => action.mutations);
}
