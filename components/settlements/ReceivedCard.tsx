import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRecords } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/data/useToday';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getMonth, getYear, type MonthString } from '@/lib/domain/dates';
import { CHART_MONTH_COUNT, getChartEndMonth, listMonthlyCash } from '@/lib/domain/settlement/income';
import { formatCompactAmount } from '@/lib/i18n/formatCompactAmount';
import { joinDetails } from '@/lib/i18n/labels';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { BarChart, type ChartBar } from './BarChart';
import { HeadlineAmount } from './HeadlineAmount';

interface ReceivedCardProps {
  month: MonthString;
  monthLabel: string;
  onSelectMonth(month: MonthString): void;
}

/** The fees received in `month`, above a six-month chart whose bars select a month. */
export function ReceivedCard({ month, monthLabel, onSelectMonth }: ReceivedCardProps): ReactElement {
  const { t, language, formatAmount, formatMonth } = useTranslator();
  const palette = usePalette();
  const records = useRecords();
  const endMonth = getChartEndMonth(month, getMonth(useToday()));
  const chartMonths = useMemo(
    () => listMonthlyCash(records, endMonth, CHART_MONTH_COUNT),
    [records, endMonth],
  );
  const {
    cashAmount = 0,
    taxWithheld = 0,
    reimbursedAmount = 0,
  } = chartMonths.find((cash) => cash.month === month) ?? {};

  const detail = joinDetails(
    taxWithheld > 0 && t('settlements.netAfterTax', { amount: formatAmount(cashAmount - taxWithheld) }),
    reimbursedAmount > 0 && t('settlements.reimbursedSeparately', { amount: formatAmount(reimbursedAmount) }),
  );
  const bars = chartMonths.map((cash): ChartBar => {
    const isSelected = cash.month === month;
    return {
      label: formatMonth(cash.month, 'month'),
      accessibilityLabel: `${formatMonth(cash.month)}, ${formatAmount(cash.cashAmount)}`,
      valueLabel: cash.cashAmount > 0 ? formatCompactAmount(cash.cashAmount, language) : undefined,
      segments: [{ value: cash.cashAmount, color: isSelected ? palette.tones.payment.dot : palette.outline }],
      isSelected,
      onPress: () => onSelectMonth(cash.month),
    };
  });

  return (
    <Card>
      <View>
        <View style={styles.labelRow}>
          <Text variant="caption" color="mutedText" style={styles.label}>
            {t('settlements.receivedIn', { month: monthLabel })}
          </Text>
          <Touchable onPress={() => router.push(`/income?year=${getYear(month)}`)} style={styles.link}>
            <Text variant="label" color="mutedText">
              {t('income.title')}
            </Text>
            <Icon name="chevron-right" size={18} color="mutedText" />
          </Touchable>
        </View>
        <HeadlineAmount testID="received-total" amount={cashAmount} />
        <Text variant="caption" color="mutedText" style={styles.detail}>
          {detail}
        </Text>
      </View>
      <BarChart bars={bars} />
    </Card>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  label: { flex: 1 },
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
  // The line keeps its height while empty, so the bars stay under the finger when the month changes.
  detail: { minHeight: 18 },
});
