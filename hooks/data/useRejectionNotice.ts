import { useEffect, useEffectEvent, useRef } from 'react';

import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getRejectionMessageKey } from '@/lib/i18n/errorMessages';
import { joinDetails } from '@/lib/i18n/labels';

import { useSyncState } from './useSyncState';

const MAX_LISTED_REJECTIONS = 5;

/** Tells the user which queued edits the server rejected. They stay stored until the notice is closed. */
export function useRejectionNotice(): void {
  const { t } = useTranslator();
  const confirm = useConfirm();
  const rejections = useSyncState((sync) => sync.rejections);
  const dismissRejections = useSyncState((sync) => sync.dismissRejections);
  const isShowing = useRef(false);

  const showNotice = useEffectEvent(async () => {
    const lines = rejections
      .slice(0, MAX_LISTED_REJECTIONS)
      .map(({ title, code }) => joinDetails(title, t(getRejectionMessageKey(code))));
    if (rejections.length > lines.length)
      lines.push(t('sync.rejectedMore', { count: rejections.length - lines.length }));
    isShowing.current = true;
    await confirm({
      title: t('sync.rejectedTitle'),
      message: lines.join('\n'),
      confirmLabel: t('common.confirm'),
      cancelLabel: null,
    });
    isShowing.current = false;
    dismissRejections(rejections);
  });

  useEffect(() => {
    if (rejections.length > 0 && !isShowing.current) void showNotice();
  }, [rejections]);
}
