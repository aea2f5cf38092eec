import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ExportState } from '@/hooks/export/useWorkbookExport';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { formatNumber } from '@/lib/i18n/formatters';
import { SPACING } from '@/lib/theme/metrics';

interface ExportFooterProps {
  state: ExportState;
  sheetCount: number;
  rowCount: number;
  onExport(): void;
  onCancel(): void;
}

export function ExportFooter({
  state,
  sheetCount,
  rowCount,
  onExport,
  onCancel,
}: ExportFooterProps): ReactElement {
  const { t } = useTranslator();

  if (state.status === 'writing') {
    return (
      <>
        <View style={styles.progress}>
          <View style={styles.progressLabels}>
            <Text variant="label" style={styles.progressTitle}>
              {t('excelExport.writing')}
            </Text>
            <Text variant="label" color="mutedText" isTabular>
              {Math.round(state.progress * 100)}%
            </Text>
          </View>
          <ProgressBar label={t('excelExport.writing')} progress={state.progress} color="payment" />
        </View>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </>
    );
  }

  if (rowCount === 0) {
    return (
      <>
        <Notice
          severity="info"
          message={t(sheetCount === 0 ? 'excelExport.noSheetSelected' : 'excelExport.nothingToExport')}
        />
        <Button isDisabled icon="tray-arrow-up" label={t('excelExport.exportDisabled')} onPress={onExport} />
      </>
    );
  }

  if (state.status === 'writeFailed' || state.status === 'shareFailed') {
    return (
      <>
        <Notice
          severity="error"
          message={t(state.status === 'writeFailed' ? 'excelExport.writeFailed' : 'excelExport.shareFailed')}
        />
        <Button icon="refresh" label={t('common.retry')} onPress={onExport} />
      </>
    );
  }

  return (
    <Button
      icon="tray-arrow-up"
      label={t('excelExport.export', { count: rowCount, formattedCount: formatNumber(rowCount) })}
      isLoading={state.status === 'sharing'}
      onPress={onExport}
    />
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  progressLabels: { flexDirection: 'row', gap: SPACING.sm },
  progressTitle: { flex: 1 },
});
