import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarChart, type ChartBar } from '@/components/settlements/BarChart';
import { Footnote } from '@/components/settlements/Footnote';
import { HeadlineAmount } from '@/components/settlements/HeadlineAmount';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useHasLoaded, useRecords } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/data/useToday';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getYear } from '@/lib/domain/dates';
import { parseYear } from '@/lib/domain/parsers/year';
import { getYearlyIncome, type MonthlyIncome, type YearlyIncome } from '@/lib/domain/settlement/income';
import { joinDetails } from '@/lib/i18n/labels';
import type { Translator } from '@/lib/i18n/translator';
import { RADIUS } from '@/lib/theme/metrics';

const CASH_TONE = 'payment';
const GOODS_TONE = 'neutral';

function describeMonth({ cashAmount, goodsValue }: MonthlyIncome, { t, formatAmount }: Translator): string {
  return joinDetails(
    cashAmount > 0 && t('income.cashPart', { amount: formatAmount(cashAmount) }),
    goodsValue > 0 && t('income.goodsPart', { amount: formatAmount(goodsValue) }),
  );
}

function YearSelector({ year, onChange }: { year: number; onChange(year: number): void }): ReactElement {
  const { t } = useTranslator();
  return (
    <Card hasPadding={false} style={styles.yearSelector}>
      <IconButton icon="chevron-left" label={t('income.previousYear')} onPress={() => onChange(year - 1)} />
      <Text variant="strong" align="center" aria-live="polite" style={styles.year}>
        {t('income.year', { year })}
      </Text>
      <IconButton icon="chevron-right" label={t('income.nextYear')} onPress={() => onChange(year + 1)} />
    </Card>
  );
}

function IncomeSummary({ totals, months }: YearlyIncome): ReactElement {
  const translator = useTranslator();
  const { t, formatAmount, formatMonth } = translator;
  const { tones } = usePalette();
  const activeMonths = months.filter(({ cashAmount, goodsValue }) => cashAmount + goodsValue > 0);
  const bars = months.map((income, index): ChartBar => ({
    label: String(index + 1),
    accessibilityLabel: `${formatMonth(income.month)}, ${describeMonth(income, translator) || formatAmount(0)}`,
    segments: [
      { value: income.cashAmount, color: tones[CASH_TONE].dot },
      { value: income.goodsValue, color: tones[GOODS_TONE].dot },
    ],
  }));

  return (
    <>
      <Card>
        <View>
          <Text variant="caption" color="mutedText">
            {t('income.total')}
          </Text>
          <HeadlineAmount amount={totals.cashAmount + totals.goodsValue} />
        </View>
        <BarChart bars={bars} />
      </Card>
      <RowsCard>
        <ValueRow labelTone={CASH_TONE} label={t('income.cash')} value={formatAmount(totals.cashAmount)} />
        <ValueRow labelTone={GOODS_TONE} label={t('income.goods')} value={formatAmount(totals.goodsValue)} />
      </RowsCard>
      <RowsCard>
        <ValueRow label={t('income.taxWithheld')} value={formatAmount(totals.taxWithheld)} />
        <ValueRow label={t('income.expenses')} value={formatAmount(totals.expenseAmount)} />
        {totals.reimbursedAmount > 0 && (
          <ValueRow label={t('income.reimbursed')} value={formatAmount(totals.reimbursedAmount)} />
        )}
      </RowsCard>
      {activeMonths.length > 0 && (
        <Section title={t('income.byMonth')}>
          <RowsCard>
            {activeMonths.reverse().map((income) => (
              <ListRow
                key={income.month}
                title={formatMonth(income.month, 'month')}
                detail={describeMonth(income, translator)}
                trailing={
                  <Text variant="strong" isTabular maxFontSizeMultiplier={1.3}>
                    {formatAmount(income.cashAmount + income.goodsValue)}
                  </Text>
                }
              />
            ))}
          </RowsCard>
        </Section>
      )}
      <Footnote text={t('income.rule')} />
    </>
  );
}

export function IncomeScreen(): ReactElement {
  const { t } = useTranslator();
  const parameters = useLocalSearchParams<{ year?: string }>();
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(parseYear(parameters.year) ?? currentYear);
  const records = useRecords();
  const hasLoaded = useHasLoaded();
  const income = useMemo(() => getYearlyIncome(records, year), [records, year]);
  const hasIncome = Object.values(income.totals).some((amount) => amount > 0);

  const exportButton = (
    <Button
      icon="tray-arrow-up"
      label={t('income.exportYear', { year })}
      onPress={() => router.push(`/export?year=${year}`)}
    />
  );
  return (
    <ScrollScreen title={t('income.title')} footer={hasIncome && exportButton}>
      <YearSelector year={year} onChange={setYear} />
      {!hasLoaded && <Skeleton />}
      {hasIncome && <IncomeSummary {...income} />}
      {hasLoaded && !hasIncome && (
        <StateMessage
          tiles={[{ icon: 'chart-bar', tone: 'payment' }]}
          title={t('income.emptyTitle', { year })}
          message={t('income.emptyMessage')}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  yearSelector: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  year: { flex: 1 },
});
