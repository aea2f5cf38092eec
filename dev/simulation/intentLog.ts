/** What each simulated user did and had seen, in logical time. It holds no timestamp of the app or the server. */
import type { Edit } from '@/lib/domain/records';

export interface Intent {
  /** An upsert lists every field that the user meant to set. */
  edit: Edit;
  mutationId: string;
  deviceIndex: number;
  clockOffsetMs: number;
  madeAt: number;
  /** The device had pulled everything that was delivered up to this time. */
  pulledUntil: number;
  /** When the server first received it. */
  deliveredAt: number;
}

export class IntentLog {
  readonly intents: Intent[] = [];
  private time = 0;
  private readonly timeByCursor = new Map<string | null, number>();

  recordIntent(intent: Omit<Intent, 'madeAt' | 'pulledUntil' | 'deliveredAt'>, cursor: string | null): void {
    const pulledUntil = this.timeByCursor.get(cursor) ?? 0;
    this.intents.push({ ...intent, madeAt: ++this.time, pulledUntil, deliveredAt: Infinity });
  }

  recordDelivery(mutationIds: readonly (string | undefined)[], responseCursor: string): void {
    for (const intent of this.intents) {
      if (intent.deliveredAt === Infinity && mutationIds.includes(intent.mutationId))
        intent.deliveredAt = ++this.time;
    }
    if (!this.timeByCursor.has(responseCursor)) this.timeByCursor.set(responseCursor, this.time);
  }
}

/**
 * Returns true when `later` must win over `earlier`: its author had seen `earlier`, or it really came later
 * and no wrong clock can hide that. A fast clock stops mattering once the server has received the edit.
 */
export function mustSupersede(later: Intent, earlier: Intent): boolean {
  if (later.madeAt <= earlier.madeAt) return false;
  const hasSeenEarlier =
    later.deviceIndex === earlier.deviceIndex || earlier.deliveredAt <= later.pulledUntil;
  const isOrderKnown =
    later.clockOffsetMs >= 0 && (earlier.clockOffsetMs <= 0 || earlier.deliveredAt < later.madeAt);
  return hasSeenEarlier || isOrderKnown;
}
