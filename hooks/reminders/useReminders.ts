import { router } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useRecords } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/data/useServices';
import { useSession } from '@/hooks/data/useSession';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { listOpenEvents } from '@/lib/domain/agenda/events';
import { createReminderScheduler } from '@/lib/reminders/reminderScheduler';

import { useNotificationPermission } from './useNotificationPermission';
import { usePushToken } from './usePushToken';

/** Keeps the work out of the frame that shows an edit, and merges a burst of edits into one pass. */
const RECONCILE_DELAY_MS = 200;
const HAS_PROMPTED_KEY = 'user:hasPromptedForReminders';
const APP_LINK_PREFIX = 'duedam://';

function useReminderScheduling(isGranted: boolean): void {
  const services = useServices();
  const translator = useTranslator();
  const userId = useSession((session) => session.user?.id);
  const scheduler = useMemo(() => createReminderScheduler(services.dependencies), [services]);

  useEffect(() => services.onLocalDataCleared(() => scheduler.clear()), [scheduler, services]);

  useEffect(() => {
    if (userId === undefined || !isGranted) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function reconcileNow(): void {
      clearTimeout(timer);
      timer = undefined;
      // The next edit or foreground tries again after a failure.
      scheduler.reconcile(services.records.getState().records, translator).catch(() => undefined);
    }
    function requestReconciliation(): void {
      timer ??= setTimeout(reconcileNow, RECONCILE_DELAY_MS);
    }

    requestReconciliation();
    const unsubscribeFromRecords = services.records.subscribe((state, previousState) => {
      if (state.records !== previousState.records) requestReconciliation();
    });
    const unsubscribeFromForeground = services.dependencies.foreground.subscribe((isForeground) => {
      if (isForeground) requestReconciliation();
      // Timers stop in the background.
      else if (timer !== undefined) reconcileNow();
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromRecords();
      unsubscribeFromForeground();
    };
  }, [isGranted, scheduler, services, translator, userId]);
}

/** Explains the permission once, as soon as there is a dated campaign: saved here or synced from another phone. */
function usePermissionPrompt(canPrompt: boolean, requestPermission: () => Promise<void>): void {
  const { storage } = useServices().dependencies;
  const { t } = useTranslator();
  const requestConfirmation = useConfirm();
  const shouldPrompt = useRecords(
    (records) => canPrompt && listOpenEvents(records).some((event) => event.campaign !== null),
  );

  const promptOnce = useEffectEvent(async () => {
    if ((await storage.getItem(HAS_PROMPTED_KEY)) !== null) return;
    await storage.setItem(HAS_PROMPTED_KEY, 'true');
    const isAccepted = await requestConfirmation({
      title: t('reminders.promptTitle'),
      message: t('reminders.promptMessage'),
      confirmLabel: t('reminders.enable'),
      cancelLabel: t('reminders.later'),
    });
    if (isAccepted) await requestPermission();
  });

  useEffect(() => {
    // After a storage failure, Settings still offers to turn reminders on.
    if (shouldPrompt) promptOnce().catch(() => undefined);
  }, [shouldPrompt]);
}

function useNotificationTaps(isSignedIn: boolean): void {
  const { pushGateway } = useServices().dependencies;
  useEffect(() => {
    if (!isSignedIn) return;
    return pushGateway.subscribeToTaps((url) => {
      const path = url.startsWith(APP_LINK_PREFIX) ? url.slice(APP_LINK_PREFIX.length) : 'home';
      router.navigate(`/${path.replace(/^\/+/, '')}`);
    });
  }, [isSignedIn, pushGateway]);
}

/** Runs reminders and push notifications for as long as the app is open. */
export function useReminders(): void {
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const { permission, requestPermission } = useNotificationPermission();
  useReminderScheduling(permission === 'granted');
  usePermissionPrompt(isSignedIn && permission === 'undetermined', requestPermission);
  usePushToken(permission === 'granted');
  useNotificationTaps(isSignedIn);
}
