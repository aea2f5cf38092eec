import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useConfirm } from './useConfirm';
import { useTranslator } from './useTranslator';

/** Asks before the screen closes while `isDirty`. Call the returned function after saving, before navigating. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useTranslator();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: t('shell.discardTitle'),
        message: t('shell.discardMessage'),
        confirmLabel: t('shell.discard'),
        cancelLabel: t('shell.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
