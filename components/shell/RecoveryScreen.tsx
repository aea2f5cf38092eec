import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTranslator } from '@/hooks/ui/useTranslator';

interface RecoveryScreenProps {
  cause: 'start' | 'render';
  onRetry(): void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslator();
  return (
    <StateMessage
      tiles={[{ icon: 'lifebuoy', tone: 'deadline' }]}
      title={t(cause === 'start' ? 'shell.startFailedTitle' : 'shell.crashTitle')}
      message={t(cause === 'start' ? 'shell.startFailedMessage' : 'shell.crashMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </StateMessage>
  );
}

export function RenderErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <RecoveryScreen cause="render" onRetry={retry} />;
}
