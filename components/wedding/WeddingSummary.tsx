import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/components/shell/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StatCard, StatCardRow } from '@/components/ui/StatCard';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRecords } from '@/hooks/data/useRecords';
import { useSettings } from '@/hooks/data/useSettings';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getProgress, getWeddingTotals } from '@/lib/domain/wedding/checklist';
import { getCountdownLabel } from '@/lib/i18n/weddingLabels';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { ProgressRing } from './ProgressRing';

const INTRO_TILES = [
  { icon: 'camera-outline', tone: 'publication' },
  { icon: 'ring', tone: 'wedding' },
  { icon: 'gift-outline', tone: 'deadline' },
] as const;

function Intro(): ReactElement {
  const { t } = useTranslator();
  return (
    <Card hasPadding={false}>
      <StateMessage tiles={INTRO_TILES} title={t('wedding.introTitle')} message={t('wedding.introMessage')}>
        <Button
          label={t('wedding.startWithStarterTasks')}
          icon="playlist-check"
          onPress={() => router.push('/wedding/starter')}
        />
      </StateMessage>
    </Card>
  );
}

function ProgressCard({ onEditDate }: { onEditDate(): void }): ReactElement {
  const { t, formatDate } = useTranslator();
  const today = useToday();
  const { weddingDate } = useSettings();
  const { doneCount, totalCount, percent } = getProgress([...useRecords().weddingItem.values()]);
  const countLabel = t('wedding.progressCount', { done: doneCount, total: totalCount });
  return (
    <Card style={styles.progressCard}>
      <ProgressRing label={t('wedding.progress')} percent={percent} />
      {weddingDate === null ? (
        <View style={styles.undatedTexts}>
          <Text variant="title">{countLabel}</Text>
          <Button isCompact variant="secondary" label={t('wedding.setDate')} onPress={onEditDate} />
        </View>
      ) : (
        <Touchable accessibilityHint={t('wedding.changeDate')} onPress={onEditDate} style={styles.texts}>
          <Text variant="caption" color="mutedText">
            {formatDate(weddingDate, 'full')}
          </Text>
          <Text variant="title">{getCountdownLabel(t, weddingDate, today)}</Text>
          <Text variant="caption" color="mutedText">
            {countLabel}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

function Totals(): ReactElement | null {
  const { t, formatShortAmount } = useTranslator();
  const { budget, actualCost, savedAmount } = getWeddingTotals(useRecords());
  if (budget === 0 && actualCost === 0 && savedAmount === 0) return null;
  const isOverBudget = budget > 0 && actualCost > budget;
  return (
    <>
      <StatCardRow>
        <StatCard
          label={
            budget > 0
              ? t('wedding.budgetLabel', { amount: formatShortAmount(budget) })
              : t('wedding.spendingLabel')
          }
          value={t('wedding.spentValue', { amount: formatShortAmount(actualCost) })}
          valueColor={isOverBudget ? 'danger' : 'text'}
        />
        <StatCard
          label={t('wedding.savedLabel')}
          value={formatShortAmount(savedAmount)}
          valueColor="wedding"
        />
      </StatCardRow>
      {isOverBudget && (
        <Notice
          severity="warning"
          message={t('wedding.overBudget', { amount: formatShortAmount(actualCost - budget) })}
        />
      )}
    </>
  );
}

export function WeddingSummary({ onEditDate }: { onEditDate(): void }): ReactElement {
  const hasItems = useRecords((records) => records.weddingItem.size > 0);
  const { weddingDate } = useSettings();
  return (
    <View style={styles.summary}>
      <SyncBanner style={styles.syncBanner} />
      {(hasItems || weddingDate !== null) && <ProgressCard onEditDate={onEditDate} />}
      {hasItems ? <Totals /> : <Intro />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  syncBanner: { borderRadius: RADIUS.small },
  progressCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  undatedTexts: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
});
