import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export type ShowSnackbar = (message: string, action?: { label: string; onPress(): void }) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);
export const HideSnackbarContext = createContext<(() => void) | null>(null);
export const SnackbarVisibilityContext = createContext(false);

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

export function useHideSnackbar(): () => void {
  return useRequiredContext(HideSnackbarContext, 'SnackbarProvider');
}
