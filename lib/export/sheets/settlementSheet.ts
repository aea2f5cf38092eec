import type { SettlementEntry } from '@/lib/domain/settlement/monthlySettlements';
import { getSettlementDisplayStatus } from '@/lib/domain/settlement/settlements';
import { getNetAmount, getTaxWithheld, isNetAmountEstimated } from '@/lib/domain/settlement/withholding';

import {
  defineDateColumn,
  defineNumberColumn,
  defineSheet,
  defineTextColumn,
  type SheetContext,
} from './defineSheet';
import type { Sheet } from '../xlsx/sheet';

/** Gross income and reimbursements have separate columns, so that the sum of either needs no filter. */
export function buildSettlementSheet(rows: readonly SettlementEntry[], { t, today }: SheetContext): Sheet {
  return defineSheet(t('excelSheet.settlements'), rows, [
    defineTextColumn(t('excelColumn.campaign'), 34, ({ campaign }) => campaign.title),
    defineTextColumn(t('excelColumn.brand'), 20, ({ campaign }) => campaign.brand),
    defineTextColumn(t('excelColumn.agency'), 18, ({ campaign }) => campaign.agency),
    defineTextColumn(t('excelColumn.settlementType'), 18, ({ settlement }) =>
      t(`settlementType.${settlement.type}`),
    ),
    defineDateColumn(t('excelColumn.expectedDate'), ({ settlement }) => settlement.expectedDate),
    defineDateColumn(t('excelColumn.paidDate'), ({ settlement }) => settlement.paidDate),
    defineTextColumn(t('excelColumn.status'), 13, ({ settlement, campaign }) =>
      t(`settlementStatus.${getSettlementDisplayStatus(settlement, campaign, today)}`),
    ),
    defineNumberColumn(t('excelColumn.grossIncome'), ({ settlement }) =>
      settlement.type === 'fee' ? settlement.amount : null,
    ),
    defineNumberColumn(t('excelColumn.reimbursement'), ({ settlement }) =>
      settlement.type === 'reimbursement' ? settlement.amount : null,
    ),
    defineNumberColumn(t('excelColumn.taxWithheld'), ({ settlement }) => getTaxWithheld(settlement)),
    defineNumberColumn(t('excelColumn.netAmount'), ({ settlement }) => getNetAmount(settlement)),
    defineTextColumn(t('excelColumn.withholdingType'), 22, ({ settlement }) =>
      settlement.type === 'fee' && settlement.withholdingType !== 'none'
        ? t(`withholdingType.${settlement.withholdingType}`)
        : null,
    ),
    defineTextColumn(t('excelColumn.taxBasis'), 14, ({ settlement }) => {
      if (getTaxWithheld(settlement) === 0) return null;
      return t(isNetAmountEstimated(settlement) ? 'excelColumn.estimated' : 'excelColumn.actual');
    }),
  ]);
}
