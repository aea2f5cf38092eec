import {
  clearDatabase,
  readCursor,
  readRecordState,
  writePullResult,
  type PullResult,
} from '@/lib/db/queries';
import type { Dependencies } from '@/lib/dependencies';
import type { Edit } from '@/lib/domain/records';
import { createMutations } from '@/lib/domain/reducer/applyEdits';
import { replayMutations } from '@/lib/domain/reducer/applyMutation';
import { RecordDraft } from '@/lib/domain/reducer/recordDraft';
import { reuseEqualRecords } from '@/lib/domain/reducer/recordIdentity';
import { EMPTY_RECORD_STATE, type RecordState } from '@/lib/domain/reducer/recordState';

import { listQueuedMutations, readQueue, writeNextAction, type QueuedAction } from './mutationQueue';
import { createMutex } from './mutex';

/** Storage keys with this prefix belong to the signed-in user and are removed with the user's data. */
const USER_KEY_PREFIX = 'user:';

export interface ReplicaState {
  /** The server's records as of `cursor`. */
  confirmed: RecordState;
  /** Null until the first pull has finished. */
  cursor: string | null;
  queue: readonly QueuedAction[];
  /** `queue` replayed over `confirmed`. */
  visible: RecordState;
}

export const EMPTY_REPLICA_STATE: ReplicaState = {
  confirmed: EMPTY_RECORD_STATE,
  cursor: null,
  queue: [],
  visible: EMPTY_RECORD_STATE,
};

type ReplicaDependencies = Pick<Dependencies, 'database' | 'storage' | 'clock' | 'createId'>;

/** One user's data on this device. Operations run one at a time and write to storage before they change `state`. */
export class Replica {
  private currentState = EMPTY_REPLICA_STATE;
  private readonly runExclusive = createMutex();

  constructor(
    private readonly dependencies: ReplicaDependencies,
    private readonly onChange: (state: ReplicaState) => void,
  ) {}

  get state(): ReplicaState {
    return this.currentState;
  }

  load(): Promise<void> {
    return this.runExclusive(async () => {
      const { database, storage } = this.dependencies;
      const queue = await readQueue(storage);
      this.setReplayedState(readRecordState(database), readCursor(database), queue);
    });
  }

  /** Queues one user action. Rejects, changing nothing, if an edit cannot apply or the write fails. */
  saveEdits(edits: readonly Edit[]): Promise<void> {
    return this.runExclusive(async () => {
      const { storage, clock, createId } = this.dependencies;
      const { queue, visible } = this.state;
      const { mutations, state } = createMutations(visible, edits, clock.getTime());
      if (mutations.length === 0) return;
      const queuedMutations = mutations.map((mutation) => ({ ...mutation, mutationId: createId() }));
      const action = await writeNextAction(storage, queue, queuedMutations);
      this.setState({ ...this.state, queue: [...queue, action], visible: state });
    });
  }

  /** Stores a sync's result and then dequeues the oldest `sentActionCount` actions, unless `signal` is aborted. */
  commitSync(pull: PullResult, sentActionCount: number, signal: AbortSignal): Promise<void> {
    return this.runExclusive(async () => {
      const { database, storage } = this.dependencies;
      const { confirmed, cursor, queue } = this.state;
      const hasNewRevision = pull.cursor !== cursor;
      if (signal.aborted || (!hasNewRevision && sentActionCount === 0)) return;

      if (hasNewRevision) writePullResult(database, pull);
      const draft = new RecordDraft(pull.isComplete ? EMPTY_RECORD_STATE : confirmed);
      for (const change of pull.changes) draft.putChange(change);

      // Removing oldest first leaves a suffix of the queue after a crash. It is sent again and deduplicated.
      let removedCount = 0;
      try {
        for (const action of queue.slice(0, sentActionCount)) {
          await storage.removeItem(action.key);
          removedCount += 1;
        }
      } finally {
        this.setReplayedState(draft.toState(), pull.cursor, queue.slice(removedCount));
      }
    });
  }

  /** Removes the records, the queue and every other storage key that starts with `user:`. */
  clear(): Promise<void> {
    return this.runExclusive(async () => {
      const { database, storage } = this.dependencies;
      this.setState(EMPTY_REPLICA_STATE);
      clearDatabase(database);
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(USER_KEY_PREFIX));
      if (keys.length > 0) await storage.multiRemove(keys);
    });
  }

  private setReplayedState(
    confirmed: RecordState,
    cursor: string | null,
    queue: readonly QueuedAction[],
  ): void {
    const replayed = replayMutations(confirmed, listQueuedMutations(queue));
    const previousRecords = this.state.visible.records;
    const records =
      previousRecords === EMPTY_RECORD_STATE.records
        ? replayed.records
        : reuseEqualRecords(previousRecords, replayed.records);
    const visible = { ...replayed, records };
    // With an empty queue both states are equal. Sharing the objects keeps later comparisons shallow.
    this.setState({ confirmed: queue.length === 0 ? visible : confirmed, cursor, queue, visible });
  }

  private setState(state: ReplicaState): void {
    this.currentState = state;
    this.onChange(state);
  }
}
