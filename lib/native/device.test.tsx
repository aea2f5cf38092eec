import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import * as NativeHaptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import { clipboard, createNetworkMonitor, foreground, haptics, links } from './device';

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-haptics');
jest.mock('expo-linking');

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %p is reported as isOnline %p', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as never);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('the third-party reachability probe is turned off', () => {
  createNetworkMonitor();
  expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});

test('the inactive app state is not reported', () => {
  const listener = jest.fn();
  foreground.subscribe(listener);
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  (['inactive', 'background', 'active'] as const).forEach((state) => emitState(state));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('copied text reaches the system clipboard', async () => {
  await clipboard.writeText('#무선청소기');
  expect(NativeClipboard.setString).toHaveBeenCalledWith('#무선청소기');
});

test('success plays the success notification', () => {
  haptics.playSuccess();
  expect(NativeHaptics.notificationAsync).toHaveBeenCalledWith(
    NativeHaptics.NotificationFeedbackType.Success,
  );
});

test('a link is handed to the system', async () => {
  await links.openUrl('tel:0212345678');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:0212345678');
});
