import { useCallback } from 'react';

import { useSnackbar } from '@/hooks/ui/useSnackbar';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { Edit } from '@/lib/domain/records';
import { EditRejectedError } from '@/lib/domain/reducer/applyEdits';
import { getInverseEdits } from '@/lib/domain/reducer/inverseEdits';
import { getRejectionMessageKey } from '@/lib/i18n/errorMessages';

import { useServices } from './useServices';

export interface SaveOptions {
  /** Confirms the save with a snackbar and haptic feedback. */
  message?: string;
  /** Adds an undo action to the snackbar. */
  canUndo?: boolean;
}

/** Saves one user action. Resolves to false, after telling the user why, when nothing was saved. */
export type SaveEdits = (edits: Edit[], options?: SaveOptions) => Promise<boolean>;

export function useSaveEdits(): SaveEdits {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const { t } = useTranslator();

  return useCallback(
    async function saveWithFeedback(edits: Edit[], { message, canUndo }: SaveOptions = {}): Promise<boolean> {
      const { records, saveEdits } = services.records.getState();
      try {
        const undoEdits = canUndo ? getInverseEdits(records, edits) : [];
        await saveEdits(edits);
        if (message) {
          services.dependencies.haptics.playSuccess();
          const undoAction = { label: t('common.undo'), onPress: () => saveWithFeedback(undoEdits) };
          showSnackbar(message, undoEdits.length > 0 ? undoAction : undefined);
        }
        return true;
      } catch (error) {
        showSnackbar(
          t(error instanceof EditRejectedError ? getRejectionMessageKey(error.code) : 'common.saveFailed'),
        );
        return false;
      }
    },
    [services, showSnackbar, t],
  );
}
