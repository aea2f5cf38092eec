import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/SectionHeading';
import { ValueRow } from '@/components/ui/ValueRow';
import { useServerData } from '@/hooks/data/useServerData';
import { useServices } from '@/hooks/data/useServices';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getAccount } from '@/lib/api/account';

import { AccountActions } from './AccountActions';
import { DataCopyRow } from './DataCopyRow';
import { LanguageRow } from './LanguageRow';
import { ReminderSettings } from './ReminderSettings';
import { ServerDataStatus } from './ServerDataStatus';
import { SummarySettings } from './SummarySettings';
import { SyncStatusCard } from './SyncStatusCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslator();
  const { api } = useServices();
  const account = useServerData(useCallback(() => getAccount(api), [api]));

  return (
    <ScrollScreen title={t('settings.title')}>
      <SyncStatusCard />
      <ReminderSettings />
      <Section title={t('summary.title')}>
        {account.data ? (
          <SummarySettings account={account.data} onChange={account.setData} />
        ) : (
          <ServerDataStatus {...account} />
        )}
      </Section>
      <Section title={t('settings.general')}>
        <RowsCard>
          <ListRow
            icon="widgets-outline"
            title={t('settings.widget')}
            detail={t('settings.widgetDetail')}
            hasChevron
            onPress={() => router.push('/settings/widget')}
          />
          <LanguageRow />
        </RowsCard>
      </Section>
      <Section title={t('settings.data')}>
        <RowsCard>
          <ListRow
            icon="file-excel-outline"
            title={t('settings.export')}
            detail={t('settings.exportDetail')}
            hasChevron
            onPress={() => router.push('/export')}
          />
          {account.data?.capabilities.dataCopy && <DataCopyRow />}
        </RowsCard>
      </Section>
      <Section title={t('settings.about')}>
        <RowsCard>
          <ValueRow label={t('settings.version')} value={Constants.expoConfig?.version} />
          <ValueRow
            label={t('settings.licenses')}
            hasChevron
            onPress={() => router.push('/settings/licenses')}
          />
        </RowsCard>
      </Section>
      <AccountActions />
    </ScrollScreen>
  );
}
