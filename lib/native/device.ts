import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import * as NativeHaptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import type { Clipboard, ForegroundMonitor, Haptics, LinkOpener, NetworkMonitor } from '@/lib/dependencies';

/** NetInfo's reachability probe contacts a third party; a failed sync reports the same fact. */
export function createNetworkMonitor(): NetworkMonitor {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

/** iOS reports `inactive` under system dialogs and the app switcher, which counts as neither state. */
export const foreground: ForegroundMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

export const clipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: async (text) => NativeClipboard.setString(text),
};

export const haptics: Haptics = {
  playSelection: () => void NativeHaptics.selectionAsync(),
  playSuccess: () => void NativeHaptics.notificationAsync(NativeHaptics.NotificationFeedbackType.Success),
};

export const links: LinkOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
