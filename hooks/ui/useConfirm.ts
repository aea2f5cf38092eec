import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button, for a plain notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Resolves to false when the user cancels or dismisses the dialog. */
export type RequestConfirmation = (request: ConfirmRequest) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
