import type { ReactElement } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useRequest } from '@/hooks/data/useRequest';
import { useServices } from '@/hooks/data/useServices';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { deleteAccount } from '@/lib/api/account';

export function AccountActions(): ReactElement {
  const { t } = useTranslator();
  const { api, session, sync } = useServices();
  const confirm = useConfirm();
  const { error, isPending, runRequest } = useRequest();

  async function confirmSignOut(): Promise<void> {
    const { pendingCount } = sync.getState();
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message:
        pendingCount > 0
          ? t('settings.signOutUnsynced', { count: pendingCount })
          : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) await runRequest(session.getState().signOut);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.deleteTitle'),
      message: t('settings.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runRequest(async () => {
      await deleteAccount(api);
      await session.getState().clearLocalSession();
    });
  }

  return (
    <>
      {!!error && <Notice severity="error" message={error} />}
      <RowsCard>
        <ListRow icon="logout" title={t('settings.signOut')} disabled={isPending} onPress={confirmSignOut} />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          titleColor="danger"
          title={t('settings.deleteAccount')}
          disabled={isPending}
          onPress={confirmDeletion}
        />
      </RowsCard>
    </>
  );
}
