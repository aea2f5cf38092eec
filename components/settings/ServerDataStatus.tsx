import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { ServerData } from '@/hooks/data/useServerData';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { SPACING } from '@/lib/theme/metrics';

/** Stands where server data will be, while it loads or after it failed to. */
export function ServerDataStatus({
  error,
  reload,
}: Pick<ServerData<unknown>, 'error' | 'reload'>): ReactElement {
  const { t } = useTranslator();
  if (error)
    return (
      <Notice
        severity="info"
        icon="cloud-off-outline"
        message={error}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    );
  return (
    <Card style={styles.loading}>
      <ActivityIndicator aria-label={t('common.loading')} />
    </Card>
  );
}

const styles = StyleSheet.create({ loading: { paddingVertical: SPACING.xxl } });
