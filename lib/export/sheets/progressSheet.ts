import { countDaysBetween, type DateString } from '@/lib/domain/dates';
import type { Campaign } from '@/lib/domain/records';
import {
  getSettlementDisplayStatus,
  isAutomaticSettlementAhead,
  isSettlementCounted,
  listCampaignSettlements,
} from '@/lib/domain/settlement/settlements';
import { hasReachedStep } from '@/lib/domain/status';
import { getPlatformLabel, getStatusLabel } from '@/lib/i18n/labels';

import type { ProgressRow } from '../selectRows';
import {
  defineDateColumn,
  defineNumberColumn,
  defineSheet,
  defineTextColumn,
  type SheetContext,
} from './defineSheet';
import type { Sheet } from '../xlsx/sheet';

/** A campaign with several settlements shows the first of these that applies to any of them. */
const UNPAID_STATUS_PRIORITY = ['overdue', 'pending', 'invoiced'] as const;

function getCompletionDate({ campaign, completedDate }: ProgressRow): DateString | null {
  return completedDate ?? (hasReachedStep(campaign.status, 'published') ? campaign.publishDate : null);
}

/**
 * Returns null when lateness is unknown. A publication date after the deadline does not prove a
 * delay, because the deadline may have been for submitting a draft.
 */
function countDaysLate(row: ProgressRow, today: DateString): number | null {
  const { campaign, deadline, completedDate } = row;
  if (deadline === null) return null;
  if (completedDate === null && hasReachedStep(campaign.status, 'published')) {
    return campaign.publishDate !== null && campaign.publishDate <= deadline ? 0 : null;
  }
  return Math.max(0, countDaysBetween(deadline, completedDate ?? today));
}

/** "Paid" comes last, because a paid reimbursement must not hide a fee that is still to come. */
function getPaymentStateLabel(campaign: Campaign, { records, today, t }: SheetContext): string {
  const settlements = listCampaignSettlements(records, campaign.id);
  const statuses = settlements
    .filter((settlement) => isSettlementCounted(settlement, campaign))
    .map((settlement) => getSettlementDisplayStatus(settlement, campaign, today));
  const unpaidStatus = UNPAID_STATUS_PRIORITY.find((status) => statuses.includes(status));
  if (unpaidStatus) return t(`settlementStatus.${unpaidStatus}`);

  const isFeeAhead =
    isAutomaticSettlementAhead(campaign, settlements) ||
    settlements.some((settlement) => settlement.amount > 0 && !isSettlementCounted(settlement, campaign));
  if (isFeeAhead) return t('excelColumn.beforePublication');
  return t(statuses.length > 0 ? 'settlementStatus.paid' : 'settlements.nothingToCollect');
}

export function buildProgressSheet(rows: readonly ProgressRow[], context: SheetContext): Sheet {
  const { t, today } = context;
  return defineSheet(t('excelSheet.progress'), rows, [
    defineTextColumn(t('excelColumn.campaign'), 34, ({ campaign }) => campaign.title),
    defineTextColumn(t('excelColumn.brand'), 20, ({ campaign }) => campaign.brand),
    defineTextColumn(t('excelColumn.kind'), 13, ({ campaign }) => t(`kind.${campaign.kind}`)),
    defineTextColumn(
      t('excelColumn.platform'),
      15,
      ({ campaign, platform }) => platform && getPlatformLabel(t, campaign, platform),
    ),
    defineTextColumn(t('excelColumn.step'), 14, ({ campaign }) =>
      getStatusLabel(t, campaign, campaign.status),
    ),
    defineDateColumn(t('excelColumn.deadline'), (row) => row.deadline),
    defineDateColumn(t('excelColumn.completionDate'), getCompletionDate),
    defineNumberColumn(t('excelColumn.daysLate'), (row) => countDaysLate(row, today)),
    defineTextColumn(t('excelColumn.postUrl'), 42, (row) => row.postUrl),
    defineTextColumn(t('excelColumn.paymentState'), 20, ({ campaign }) =>
      getPaymentStateLabel(campaign, context),
    ),
  ]);
}
