import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { MAX_LONG_TEXT_LENGTH } from '@/lib/domain/limits';
import { formatNumber } from '@/lib/i18n/formatters';
import type { AiDraft } from '@/lib/store/aiDraftStorage';
import { SPACING } from '@/lib/theme/metrics';

/** Where the text came from, and its length against the limit. */
export function SourceHeader({
  source,
  length,
}: {
  source: AiDraft['source'];
  length: number;
}): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.row}>
      <Text variant="caption" color="mutedText" style={styles.label}>
        {length === 0 ? t('aiImport.textLabel') : t(`aiImport.source_${source}`)}
      </Text>
      <Text variant="caption" color={length > MAX_LONG_TEXT_LENGTH ? 'danger' : 'mutedText'} isTabular>
        {formatNumber(length)} / {formatNumber(MAX_LONG_TEXT_LENGTH)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm }, label: { flex: 1 } });
