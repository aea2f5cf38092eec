import { useServices } from '@/hooks/data/useServices';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { Session } from '@/lib/api/types';

/** Starts a session, asking first when that would discard another user's unsynced edits. */
export function useStartSession(): (session: Session) => Promise<void> {
  const services = useServices();
  const confirm = useConfirm();
  const { t } = useTranslator();

  return async (session) => {
    const { user: previousUser, startSession } = services.session.getState();
    const { pendingCount } = services.sync.getState();
    if (previousUser && previousUser.id !== session.user.id && pendingCount > 0) {
      const isConfirmed = await confirm({
        title: t('signIn.switchAccountTitle'),
        message: t('signIn.switchAccountMessage', { email: previousUser.email, count: pendingCount }),
        confirmLabel: t('signIn.switchAccount'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await startSession(session);
  };
}
