import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { RowsCard } from '@/components/ui/Card';
import { ControlledAmountField } from '@/components/ui/form/ControlledFields';
import { OptionSheet } from '@/components/ui/layout/OptionSheet';
import { Section } from '@/components/ui/SectionHeading';
import { ValueRow } from '@/components/ui/ValueRow';
import { useToday } from '@/hooks/data/useToday';
import type { SettlementFormControl } from '@/hooks/settlement/useSettlementForm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { optionalAmountSchema } from '@/lib/domain/fieldSchemas';
import { estimateWithholding, listWithholdingTypes } from '@/lib/domain/settlement/withholding';

/** Returns null while the text is empty or not yet a valid amount. */
function readAmount(text: string): number | null {
  return optionalAmountSchema.safeParse(text).data ?? null;
}

export function WithholdingSection({ control }: { control: SettlementFormControl }): ReactElement {
  const { t, formatAmount } = useTranslator();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field } = useController({ control, name: 'withholdingType' });
  const [amountText, netAmountText, expectedDate, paidDate] = useWatch({
    control,
    name: ['amount', 'netAmount', 'expectedDate', 'paidDate'],
  });
  const amount = readAmount(amountText) ?? 0;
  const netAmount = readAmount(netAmountText);
  const estimate = estimateWithholding(amount, field.value);
  const hasEstimate = field.value !== 'none';

  function getNetAmountHint(): string | undefined {
    if (netAmount !== null && netAmount <= amount) {
      return t('settlementEditor.actualTaxHint', { amount: formatAmount(amount - netAmount) });
    }
    if (!hasEstimate) return undefined;
    return t('settlementEditor.estimateHint', {
      incomeTax: formatAmount(estimate.incomeTax),
      localTax: formatAmount(estimate.localTax),
    });
  }

  return (
    <Section title={t('settlementEditor.tax')}>
      <RowsCard>
        <ValueRow
          label={t('settlementEditor.withholding')}
          value={t(`withholdingType.${field.value}`)}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
        {hasEstimate && (
          <ValueRow
            label={t('settlementEditor.estimatedNet')}
            value={formatAmount(estimate.netAmount)}
            valueColor="payment"
          />
        )}
        <ControlledAmountField
          control={control}
          name="netAmount"
          label={t('settlements.actualNet')}
          placeholder={t('settlementEditor.netAmountPlaceholder')}
          {...(netAmountText === '' && { trailing: null })}
          warning={
            netAmount !== null && paidDate === null ? t('settlementEditor.netAmountUnpaid') : undefined
          }
          hint={getNetAmountHint()}
        />
      </RowsCard>
      {isSheetOpen && (
        <OptionSheet
          title={t('settlementEditor.withholding')}
          message={t('settlementEditor.withholdingMessage')}
          options={listWithholdingTypes(paidDate ?? expectedDate ?? today).map((type) => ({
            value: type,
            label: t(`withholdingType.${type}`),
            detail: t('settlementEditor.estimatedNetDetail', {
              amount: formatAmount(estimateWithholding(amount, type).netAmount),
            }),
          }))}
          value={field.value}
          onChange={field.onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
