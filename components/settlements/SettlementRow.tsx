import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useToday } from '@/hooks/data/useToday';
import { useActionMenu } from '@/hooks/ui/useActionMenu';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { countDaysBetween, type DateString } from '@/lib/domain/dates';
import type { Settlement } from '@/lib/domain/records';
import { getSettlementDate, type SettlementEntry } from '@/lib/domain/settlement/monthlySettlements';
import {
  getSettlementDisplayStatus,
  isSettlementCounted,
  isSettlementPaid,
  isSettlementUnpaid,
  type SettlementDisplayStatus,
} from '@/lib/domain/settlement/settlements';
import { joinDetails } from '@/lib/i18n/labels';
import type { Translator } from '@/lib/i18n/translator';
import type { Tone } from '@/lib/theme/palette';

const STATUS_APPEARANCE: Record<SettlementDisplayStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'cash', tone: 'payment' },
  invoiced: { icon: 'file-document-outline', tone: 'payment' },
  overdue: { icon: 'clock-alert-outline', tone: 'danger' },
  paid: { icon: 'check', tone: 'neutral' },
};

/** Dates within this many days of today are shown without their year. */
const OBVIOUS_YEAR_DAY_COUNT = 180;

function getDateLabel(settlement: Settlement, today: DateString, { t, formatDate }: Translator): string {
  const date = getSettlementDate(settlement);
  if (date === null) return t('settlements.noExpectedDate');
  const isYearObvious = Math.abs(countDaysBetween(date, today)) <= OBVIOUS_YEAR_DAY_COUNT;
  return t(isSettlementPaid(settlement) ? 'settlements.paidOn' : 'settlements.expectedOn', {
    date: formatDate(date, isYearObvious ? 'short' : 'full'),
  });
}

function getStatusText(
  { settlement, campaign }: SettlementEntry,
  today: DateString,
  { t }: Translator,
): string {
  if (!isSettlementCounted(settlement, campaign)) return t('settlements.countsAfterPublication');
  const status = getSettlementDisplayStatus(settlement, campaign, today);
  if (status !== 'overdue') return t(`settlementStatus.${status}`);
  return t('settlements.daysOverdue', { count: countDaysBetween(settlement.expectedDate ?? today, today) });
}

interface SettlementRowProps extends SettlementEntry {
  /** `type` suits a list within one campaign. */
  titleSource: 'campaign' | 'type';
}

/** Opens the editor. An unpaid settlement is marked paid by a swipe, a long press or an accessibility action. */
export function SettlementRow({ settlement, campaign, titleSource }: SettlementRowProps): ReactElement {
  const translator = useTranslator();
  const { t, formatAmount } = translator;
  const today = useToday();
  const saveEdits = useSaveEdits();
  const showActionMenu = useActionMenu();

  const status = getSettlementDisplayStatus(settlement, campaign, today);
  const { icon, tone } = STATUS_APPEARANCE[status];
  const isReimbursement = settlement.type === 'reimbursement';
  const typeLabel = t(`settlementType.${settlement.type}`);
  const title = titleSource === 'campaign' ? campaign.title : typeLabel;
  const amount = formatAmount(settlement.amount);

  const openEditor = (): void => router.push(`/settlement/${settlement.id}`);
  const markPaid = (): void =>
    void saveEdits(
      [{ entity: 'settlement', id: settlement.id, operation: 'upsert', fields: { paidDate: today } }],
      {
        message: t('settlements.markedPaid', { amount }),
        canUndo: true,
      },
    );

  if (settlement.amount === 0) {
    return (
      <ListRow icon="cash-off" title={t('settlements.nothingToCollect')} hasChevron onPress={openEditor} />
    );
  }

  const isUnpaid = isSettlementUnpaid(settlement, campaign);
  const markPaidAction = { label: t('settlements.markPaid'), icon: 'check' } as const;
  const unpaidProps = isUnpaid && {
    accessibilityActions: [{ name: 'markPaid', label: markPaidAction.label }],
    onAccessibilityAction: markPaid,
    onLongPress: () =>
      showActionMenu(
        [
          { ...markPaidAction, onPress: markPaid },
          { label: t('common.edit'), icon: 'pencil-outline', onPress: openEditor },
        ],
        joinDetails(title, amount),
      ),
  };

  return (
    <SwipeRow action={isUnpaid ? { ...markPaidAction, tone: 'payment', onTrigger: markPaid } : null}>
      <ListRow
        {...unpaidProps}
        icon={isReimbursement && tone === 'payment' ? 'cash-refund' : icon}
        tone={tone}
        title={title}
        detail={joinDetails(
          getDateLabel(settlement, today, translator),
          isReimbursement && titleSource === 'campaign' && typeLabel,
        )}
        onPress={openEditor}
        trailing={
          <View style={styles.trailing}>
            <Text variant="strong" align="right" isTabular maxFontSizeMultiplier={1.3}>
              {amount}
            </Text>
            <Text
              variant="caption"
              color={status === 'overdue' ? 'danger' : 'mutedText'}
              align="right"
              maxFontSizeMultiplier={1.3}
            >
              {getStatusText({ settlement, campaign }, today, translator)}
            </Text>
          </View>
        }
      />
    </SwipeRow>
  );
}

const styles = StyleSheet.create({ trailing: { gap: 2 } });
