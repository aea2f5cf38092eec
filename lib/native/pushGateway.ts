import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, PushGateway } from '@/lib/reminders/pushGateway';

const CHANNEL_ID = 'reminders';

/** Android 13 reports the status `denied` before its first prompt, so only `canAskAgain` is reliable. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** `channelName` labels the reminders in Android's notification settings. */
export function createPushGateway(channelName: string): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  /** Android shows no permission prompt until a channel exists. Creating it again has no effect. */
  async function createChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async registerToken() {
      try {
        const { type, data } = await Notifications.getDevicePushTokenAsync();
        return type === 'ios' || type === 'android' ? { token: data, platform: type } : null;
      } catch {
        // The call rejects without Firebase credentials or the push entitlement, and while offline.
        return null;
      }
    },

    unregisterToken: () => Notifications.unregisterForNotificationsAsync(),

    async schedule({ id, fireAt, title, body, url }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { url } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response === null) return;
        // The module keeps the last response, which the next subscriber would open again.
        Notifications.clearLastNotificationResponse();
        const url = response.notification.request.content.data?.url;
        if (typeof url === 'string') listener(url);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
