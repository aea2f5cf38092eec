import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
    .AndroidImportance,
  SchedulableTriggerInputTypes: jest.requireActual('expo-notifications/build/Notifications.types')
    .SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const gateway = createPushGateway('일정 알림');

function buildResponse(data: object): Notifications.NotificationResponse {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );
  expect(await gateway.getPermission()).toBe(expected);
});

test('only Android creates its channel before the permission prompt', async () => {
  let channelCountAtPrompt;
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true } as Notifications.NotificationPermissionsStatus;
  });

  await gateway.requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('a reminder is scheduled under its own id with a date trigger', async () => {
  await gateway.schedule({ id: 'id', fireAt: 1000, title: '제목', body: '내용', url: 'duedam://home' });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { title: '제목', body: '내용', sound: true, data: { url: 'duedam://home' } },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

test('the device token is returned with its platform', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token' });
  expect(await gateway.registerToken()).toEqual({ token: 'token', platform: 'ios' });
});

test('a build without push credentials has no token', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error('Default FirebaseApp is not initialized'),
  );
  expect(await gateway.registerToken()).toBeNull();
});

test('the tap that launched the app is reported and then cleared', () => {
  notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ url: 'duedam://campaign/1' }));
  const listener = jest.fn();

  gateway.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['duedam://campaign/1']]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('later taps are reported only when they carry a link', () => {
  notifications.getLastNotificationResponse.mockReturnValue(null);
  const listener = jest.fn();
  gateway.subscribeToTaps(listener);
  const emitResponse = notifications.addNotificationResponseReceivedListener.mock.calls[0]?.[0];

  emitResponse?.(buildResponse({}));
  emitResponse?.(buildResponse({ url: 'duedam://home' }));

  expect(listener.mock.calls).toEqual([['duedam://home']]);
});
