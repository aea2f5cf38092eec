import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useHasLoaded } from '@/hooks/data/useRecords';
import { useTranslator } from '@/hooks/ui/useTranslator';

/** Replaces an editor whose record was deleted or has not arrived yet. */
export function MissingRecordScreen({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslator();
  const hasLoaded = useHasLoaded();
  return (
    <ScrollScreen title={title}>
      {hasLoaded ? (
        <StateMessage
          tiles={[{ icon: 'trash-can-outline', tone: 'neutral' }]}
          title={message}
          message={t('wedding.missingMessage')}
        >
          <Button label={t('wedding.backToChecklist')} onPress={() => router.dismissTo('/wedding')} />
        </StateMessage>
      ) : (
        <Skeleton />
      )}
    </ScrollScreen>
  );
}
