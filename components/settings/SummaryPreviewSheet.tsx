import { useCallback, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useServerData } from '@/hooks/data/useServerData';
import { useServices } from '@/hooks/data/useServices';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getSummaryPreview } from '@/lib/api/account';

import { ServerDataStatus } from './ServerDataStatus';

export function SummaryPreviewSheet({ onDismiss }: { onDismiss(): void }): ReactElement {
  const { t, language } = useTranslator();
  const { api } = useServices();
  const preview = useServerData(useCallback(() => getSummaryPreview(api, language), [api, language]));
  return (
    <Sheet title={t('summary.preview')} onDismiss={onDismiss}>
      {preview.data === undefined && <ServerDataStatus {...preview} />}
      {preview.data === null && <Notice severity="info" message={t('summary.previewEmpty')} />}
      {!!preview.data && (
        <Card>
          <Text>{preview.data}</Text>
        </Card>
      )}
    </Sheet>
  );
}
