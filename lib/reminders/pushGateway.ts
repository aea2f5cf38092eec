/** `undetermined` means that the system will still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
  /** The `duedam://` link that a tap opens. */
  url: string;
}

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to null when the build has no push credentials. Local reminders do not need a token. */
  registerToken(): Promise<PushToken | null>;
  /** Stops remote notifications on this device, whether or not the server can be told. */
  unregisterToken(): Promise<void>;
  /** Replaces a pending reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every pending reminder and removes the delivered ones from the notification centre. */
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Calls `listener` with the link of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}
