import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { FieldMessage } from '@/components/ui/form/FieldMessage';
import { ListRow } from '@/components/ui/ListRow';
import { useRequest } from '@/hooks/data/useRequest';
import { useServices } from '@/hooks/data/useServices';
import { useOpenLink } from '@/hooks/ui/useOpenLink';
import { useSnackbar } from '@/hooks/ui/useSnackbar';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { createDataCopyUrl } from '@/lib/api/dataCopy';

export function DataCopyRow(): ReactElement {
  const { t } = useTranslator();
  const { api, sync } = useServices();
  const openLink = useOpenLink();
  const showSnackbar = useSnackbar();
  const { error, isPending, runRequest } = useRequest();

  async function downloadDataCopy(): Promise<void> {
    await sync.getState().syncNow();
    const url = await createDataCopyUrl(api);
    if (url === null) showSnackbar(t('settings.dataCopyFailed'));
    else await openLink(url);
  }

  return (
    <>
      <ListRow
        icon="tray-arrow-down"
        title={t('settings.dataCopy')}
        detail={t(isPending ? 'settings.dataCopyPending' : 'settings.dataCopyDetail')}
        trailing={isPending && <ActivityIndicator size={20} aria-hidden />}
        hasChevron={!isPending}
        onPress={() => runRequest(downloadDataCopy)}
      />
      <FieldMessage error={error} />
    </>
  );
}
