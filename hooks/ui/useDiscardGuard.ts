import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useConfirm } from './useConfirm';
import { useTranslator } from './useTranslator';

function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslator();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('shell.discardTitle'),
      message: t('shell.discardMessage'),
      confirmLabel: t('shell.discard'),
      cancelLabel: t('shell.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before the screen closes while `isDirty`. Call the returned function after saving, before navigating. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const confirmDiscard = useDiscardConfirmation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}

/** The same guard for a sheet: returns a function that calls `onDismiss`, after asking while `isDirty`. */
export function useGuardedDismiss(isDirty: boolean, onDismiss: () => void): () => Promise<void> {
  const confirmDiscard = useDiscardConfirmation();
  return async () => {
    if (!isDirty || (await confirmDiscard())) onDismiss();
  };
}
