import { z } from 'zod';

import type { Dependencies } from '@/lib/dependencies';
import { planReminders } from '@/lib/domain/agenda/reminders';
import type { RecordSet } from '@/lib/domain/records';
import type { Translator } from '@/lib/i18n/translator';
import { createMutex } from '@/lib/sync/mutex';

import { createReminder } from './reminderText';

const FIRE_TIMES_KEY = 'user:reminderFireTimes';
const fireTimesSchema = z.array(z.tuple([z.string(), z.number()]));

export interface ReminderScheduler {
  /** Makes the pending notifications match `records`. A reminder that fails is tried again on the next call. */
  reconcile(records: RecordSet, translator: Translator): Promise<void>;
  clear(): Promise<void>;
}

/** A damaged value is treated as empty: at worst, one reminder repeats. */
function parseFireTimes(json: string | null): Map<string, number> {
  try {
    return new Map(fireTimesSchema.parse(JSON.parse(json ?? '[]')));
  } catch {
    return new Map();
  }
}

export function createReminderScheduler({
  pushGateway,
  storage,
  clock,
}: Pick<Dependencies, 'pushGateway' | 'storage' | 'clock'>): ReminderScheduler {
  const runExclusive = createMutex();
  /**
   * The JSON of each reminder that this process has scheduled, by id. It starts empty so that a launch
   * schedules everything again: Android drops the alarms of a force-stopped app but still lists them.
   */
  let scheduledJsonById = new Map<string, string>();

  async function reconcile(records: RecordSet, translator: Translator): Promise<void> {
    if ((await pushGateway.getPermission()) !== 'granted') return cancelAll();

    const storedJson = await storage.getItem(FIRE_TIMES_KEY);
    const pendingIds = new Set(await pushGateway.listScheduledIds());
    const { upcoming, elapsed } = planReminders(records, clock.getTime(), parseFireTimes(storedJson));

    // An elapsed reminder can still be pending, because Android may deliver an alarm late.
    const plannedIds = new Set([...upcoming, ...elapsed].map(({ id }) => id));
    const obsoleteIds = [...pendingIds].filter((id) => !plannedIds.has(id));
    await Promise.allSettled(obsoleteIds.map((id) => pushGateway.cancel(id)));

    const nextJsonById = new Map<string, string>();
    await Promise.allSettled(
      upcoming.map(async (plannedReminder) => {
        const reminder = createReminder(plannedReminder, translator);
        const json = JSON.stringify(reminder);
        const isCurrent = pendingIds.has(reminder.id) && scheduledJsonById.get(reminder.id) === json;
        if (!isCurrent) await pushGateway.schedule(reminder);
        nextJsonById.set(reminder.id, json);
      }),
    );
    scheduledJsonById = nextJsonById;

    const recorded = [...elapsed, ...upcoming.filter(({ id }) => nextJsonById.has(id))];
    const json = JSON.stringify(recorded.map(({ id, fireAt }) => [id, fireAt]));
    if (json !== (storedJson ?? '[]')) await storage.setItem(FIRE_TIMES_KEY, json);
  }

  async function cancelAll(): Promise<void> {
    await pushGateway.cancelAll();
    await storage.removeItem(FIRE_TIMES_KEY);
  }

  return {
    reconcile: (records, translator) => runExclusive(() => reconcile(records, translator)),
    clear: () => runExclusive(cancelAll),
  };
}
