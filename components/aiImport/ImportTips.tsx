import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { SPACING } from '@/lib/theme/metrics';

export function ImportTips(): ReactElement {
  const { t } = useTranslator();
  return (
    <Section title={t('aiImport.tipsTitle')}>
      <RowsCard>
        <ListRow
          icon="content-copy"
          tone="visit"
          title={t('aiImport.tipCopyTitle')}
          detail={t('aiImport.tipCopyDetail')}
        />
        <ListRow
          icon="share-variant-outline"
          tone="publication"
          title={t('aiImport.tipShareTitle')}
          detail={t('aiImport.tipShareDetail')}
        />
        <ListRow
          icon="calendar-sync-outline"
          tone="deadline"
          title={t('aiImport.tipUpdateTitle')}
          detail={t('aiImport.tipUpdateDetail')}
        />
      </RowsCard>
      <Text variant="caption" color="mutedText" style={styles.note}>
        {t('aiImport.privacyNote')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
