import type { NotificationPermission, PushGateway, PushToken, Reminder } from '@/lib/reminders/pushGateway';

export interface FakePushGateway extends PushGateway {
  permission: NotificationPermission;
  /** What the user answers when the system prompt is shown. */
  promptAnswer: NotificationPermission;
  pushToken: PushToken | null;
  /** Makes `schedule` and `cancel` reject. */
  isFailing: boolean;
  readonly scheduledReminders: Map<string, Reminder>;
  /** The calls that change something, oldest first. */
  readonly calls: {
    method: 'requestPermission' | 'unregisterToken' | 'schedule' | 'cancel' | 'cancelAll';
    id?: string;
  }[];
  tapNotification(url: string): void;
}

export function createFakePushGateway(): FakePushGateway {
  const tapListeners = new Set<(url: string) => void>();

  function recordCall(method: 'schedule' | 'cancel', id: string): void {
    gateway.calls.push({ method, id });
    if (gateway.isFailing) throw new Error(`${method} failed for reminder ${id}`);
  }

  const gateway: FakePushGateway = {
    permission: 'granted',
    promptAnswer: 'granted',
    pushToken: null,
    isFailing: false,
    scheduledReminders: new Map(),
    calls: [],
    tapNotification: (url) => tapListeners.forEach((listener) => listener(url)),

    getPermission: async () => gateway.permission,
    async requestPermission() {
      gateway.calls.push({ method: 'requestPermission' });
      if (gateway.permission === 'undetermined') gateway.permission = gateway.promptAnswer;
      return gateway.permission;
    },
    registerToken: async () => gateway.pushToken,
    unregisterToken: async () => void gateway.calls.push({ method: 'unregisterToken' }),
    async schedule(reminder) {
      recordCall('schedule', reminder.id);
      gateway.scheduledReminders.set(reminder.id, reminder);
    },
    async cancel(id) {
      recordCall('cancel', id);
      gateway.scheduledReminders.delete(id);
    },
    async cancelAll() {
      gateway.calls.push({ method: 'cancelAll' });
      gateway.scheduledReminders.clear();
    },
    listScheduledIds: async () => [...gateway.scheduledReminders.keys()],
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
  return gateway;
}
