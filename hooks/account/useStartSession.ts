import { useServices } from '@/hooks/data/useServices';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { Session } from '@/lib/api/types';
import { ownsLocalData } from '@/lib/store/sessionStore';

/** Starts a session, asking first when that would discard another user's unsynced edits. */
export function useStartSession(): (session: Session) => Promise<void> {
  const services = useServices();
  const confirm = useConfirm();
  const { t } = useTranslator();

  return async (session) => {
    const sessionState = services.session.getState();
    const { user: previousUser, startSession } = sessionState;
    const { pendingCount } = services.sync.getState();
    if (previousUser && !ownsLocalData(sessionState, session.user) && pendingCount > 0) {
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
