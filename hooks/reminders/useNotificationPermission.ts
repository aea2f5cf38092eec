import { useCallback, useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useServices } from '@/hooks/data/useServices';
import type { NotificationPermission, PushGateway } from '@/lib/reminders/pushGateway';

interface PermissionState {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
}

/** One store per gateway, so that a permission granted in Settings reaches the background hooks. */
const storesByGateway = new WeakMap<PushGateway, StoreApi<PermissionState>>();

function getPermissionStore(gateway: PushGateway): StoreApi<PermissionState> {
  const store = storesByGateway.get(gateway) ?? createStore<PermissionState>(() => ({ permission: null }));
  storesByGateway.set(gateway, store);
  return store;
}

/** The permission is read again on foreground, because the user can change it in the system settings. */
export function useNotificationPermission(): PermissionState & { requestPermission(): Promise<void> } {
  const { pushGateway, foreground } = useServices().dependencies;
  const store = getPermissionStore(pushGateway);

  useEffect(() => {
    const readPermission = async (): Promise<void> =>
      store.setState({ permission: await pushGateway.getPermission() });
    void readPermission();
    return foreground.subscribe((isForeground) => isForeground && readPermission());
  }, [foreground, pushGateway, store]);

  const requestPermission = useCallback(async () => {
    // Android allows a second prompt after a refusal, but the user has just answered.
    const isGranted = (await pushGateway.requestPermission()) === 'granted';
    store.setState({ permission: isGranted ? 'granted' : 'denied' });
  }, [pushGateway, store]);

  return { permission: useStore(store, (state) => state.permission), requestPermission };
}
