import { useEffect, useState } from 'react';

import { useTranslator } from '@/hooks/ui/useTranslator';
import { getRequestErrorKey } from '@/lib/i18n/errorMessages';

import { useSyncState } from './useSyncState';

export interface ServerData<Data> {
  /** Undefined until the first successful load. */
  data: Data | undefined;
  /** Set when there is no data and none is on its way. */
  error: string | undefined;
  setData(data: Data): void;
  reload(): void;
}

/** Loads data that is not synced to the phone, and again on reconnection. `loadData` must be stable. */
export function useServerData<Data>(loadData: () => Promise<Data>): ServerData<Data> {
  const { t } = useTranslator();
  const isOnline = useSyncState((sync) => sync.isOnline);
  const [data, setData] = useState<Data>();
  const [failure, setFailure] = useState<unknown>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    loadData().then(
      (loadedData) => isCurrent && setData(loadedData),
      (error: unknown) => isCurrent && setFailure(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [attempt, isOnline, loadData]);

  function getError(): string | undefined {
    if (data !== undefined) return undefined;
    if (!isOnline) return t('common.needsConnection');
    return failure ? t(getRequestErrorKey(failure)) : undefined;
  }

  function reload(): void {
    setFailure(undefined);
    setAttempt(attempt + 1);
  }

  return { data, error: getError(), setData, reload };
}
