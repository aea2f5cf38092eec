import { useRef, useState } from 'react';

import { useTranslator } from '@/hooks/ui/useTranslator';
import { getRequestErrorKey } from '@/lib/i18n/errorMessages';
import type { MessageKey } from '@/lib/i18n/translator';

import { useServices } from './useServices';

export interface RequestState {
  isPending: boolean;
  /** Why the last request failed, in the user's language. */
  error: string | undefined;
  clearError(): void;
  /** Runs one online action at a time. Resolves to false when it did not succeed. */
  runRequest(action: () => Promise<unknown>): Promise<boolean>;
}

export function useRequest(): RequestState {
  const { sync } = useServices();
  const { t } = useTranslator();
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorKey, setErrorKey] = useState<MessageKey>();

  async function runRequest(action: () => Promise<unknown>): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setErrorKey(undefined);
    try {
      await action();
      return true;
    } catch (error) {
      setErrorKey(sync.getState().isOnline ? getRequestErrorKey(error) : 'common.needsConnection');
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { isPending, error: errorKey && t(errorKey), clearError: () => setErrorKey(undefined), runRequest };
}
