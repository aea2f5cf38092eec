import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { ControlledAmountField, ControlledDateField } from '@/components/ui/form/ControlledFields';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { ListRow } from '@/components/ui/ListRow';
import { PillSelector } from '@/components/ui/PillSelector';
import { Section } from '@/components/ui/SectionHeading';
import { useRecords } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/data/useToday';
import { useSettlementForm, type SettlementForm } from '@/hooks/settlement/useSettlementForm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { countDaysBetween } from '@/lib/domain/dates';
import { SETTLEMENT_TYPES, type Campaign, type Settlement } from '@/lib/domain/records';
import { SETTLEMENT_STATUSES } from '@/lib/domain/settlement/settlementForm';
import { isAutomaticSettlementAhead, listCampaignSettlements } from '@/lib/domain/settlement/settlements';
import { listPaymentShortcuts } from '@/lib/i18n/dateShortcuts';
import { getStatusLabel, joinDetails } from '@/lib/i18n/labels';
import { TYPOGRAPHY } from '@/lib/theme/typography';

import { Footnote } from '../Footnote';
import { WithholdingSection } from './WithholdingSection';

function PaymentSection({ form }: { form: SettlementForm }): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const { control } = form;
  const [status, expectedDate, paidDate] = useWatch({
    control,
    name: ['status', 'expectedDate', 'paidDate'],
  });
  const overdueDayCount = expectedDate && !paidDate ? countDaysBetween(expectedDate, today) : 0;

  return (
    <Section title={t('settlementEditor.status')}>
      <PillSelector
        label={t('settlementEditor.status')}
        options={SETTLEMENT_STATUSES.map((value) => ({ value, label: t(`settlementStatus.${value}`) }))}
        value={status}
        onChange={form.selectStatus}
      />
      <RowsCard>
        <ControlledDateField
          control={control}
          name="expectedDate"
          label={t('settlementEditor.expectedDate')}
          shortcuts={paidDate ? [] : listPaymentShortcuts(t, today)}
          warning={
            overdueDayCount > 0 ? t('settlementEditor.overdueWarning', { count: overdueDayCount }) : undefined
          }
        />
        <ControlledDateField
          control={control}
          name="paidDate"
          label={t('settlementEditor.paidDate')}
          warning={paidDate && paidDate > today ? t('settlementEditor.paidDateInFuture') : undefined}
          onChange={form.followPaidDate}
        />
      </RowsCard>
    </Section>
  );
}

interface SettlementEditorProps {
  campaign: Campaign;
  /** Undefined for a new settlement. */
  settlement?: Settlement;
}

export function SettlementEditor({ campaign, settlement }: SettlementEditorProps): ReactElement {
  const { t } = useTranslator();
  const form = useSettlementForm(campaign, settlement);
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const isAutomaticAhead = useRecords((records) =>
    isAutomaticSettlementAhead(campaign, listCampaignSettlements(records, campaign.id)),
  );
  const isFee = typeField.value === 'fee';
  const feeHint = isAutomaticAhead ? t('settlementEditor.replacesAutomaticHint') : undefined;
  const canDelete = settlement !== undefined && !settlement.isAutomatic;

  return (
    <ScrollScreen
      title={t(settlement ? 'settlementEditor.editTitle' : 'settlements.add')}
      rightAction={
        canDelete
          ? { icon: 'trash-can-outline', label: t('common.delete'), onPress: form.deleteSettlement }
          : undefined
      }
      footer={<Button label={t('common.save')} isLoading={form.isSaving} onPress={form.saveSettlement} />}
    >
      <RowsCard>
        <ListRow
          icon="bullhorn-outline"
          title={campaign.title}
          detail={joinDetails(
            campaign.agency ?? campaign.brand,
            getStatusLabel(t, campaign, campaign.status),
          )}
          accessibilityHint={t('settlements.openCampaign')}
          hasChevron
          onPress={() => router.push(`/campaign/${campaign.id}`)}
        />
      </RowsCard>
      {!settlement?.isAutomatic && (
        <PillSelector
          label={t('settlementEditor.type')}
          options={SETTLEMENT_TYPES.map((value) => ({ value, label: t(`settlementType.${value}`) }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      )}
      <RowsCard>
        <ControlledAmountField
          control={form.control}
          name="amount"
          style={styles.amount}
          maxFontSizeMultiplier={1.2}
          label={t(isFee ? 'settlementEditor.grossAmount' : 'settlementEditor.amount')}
          hint={isFee ? feeHint : t('settlementEditor.reimbursementHint')}
        />
      </RowsCard>
      <PaymentSection form={form} />
      {isFee && <WithholdingSection control={form.control} />}
      {settlement?.isAutomatic && <Footnote text={t('settlementEditor.automaticHint')} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 64, fontFamily: TYPOGRAPHY.title.fontFamily, fontSize: TYPOGRAPHY.title.fontSize },
});
