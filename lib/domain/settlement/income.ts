import { addMonths, getMonth, type MonthString } from '../dates';
import type { RecordSet } from '../records';
import { getActivityDate, hasReachedStep } from '../status';
import { getTaxWithheld } from './withholding';

export interface CashTotals {
  /** Gross amount of the paid fees. Reimbursements are not income. */
  cashAmount: number;
  taxWithheld: number;
  reimbursedAmount: number;
}

export interface IncomeTotals extends CashTotals {
  goodsValue: number;
  expenseAmount: number;
}

export type MonthlyCash = CashTotals & { month: MonthString };
export type MonthlyIncome = IncomeTotals & { month: MonthString };

export interface YearlyIncome {
  totals: IncomeTotals;
  /** January to December. */
  months: MonthlyIncome[];
}

export const CHART_MONTH_COUNT = 6;

/**
 * Returns the last month of the chart that shows `month`. Past months are paged from `currentMonth`,
 * so selecting one of the visible bars does not shift the others.
 */
export function getChartEndMonth(month: MonthString, currentMonth: MonthString): MonthString {
  if (month > currentMonth) return month;
  let endMonth = currentMonth;
  while (addMonths(endMonth, -CHART_MONTH_COUNT) >= month) endMonth = addMonths(endMonth, -CHART_MONTH_COUNT);
  return endMonth;
}

function indexByMonth<T extends { month: MonthString }>(entries: T[]): Map<MonthString, T> {
  return new Map(entries.map((entry) => [entry.month, entry]));
}

/** Returns the payments received in each of the `monthCount` months that end with `lastMonth`. */
export function listMonthlyCash(
  records: RecordSet,
  lastMonth: MonthString,
  monthCount: number,
): MonthlyCash[] {
  const months = Array.from({ length: monthCount }, (_, index) => ({
    month: addMonths(lastMonth, index - monthCount + 1),
    cashAmount: 0,
    taxWithheld: 0,
    reimbursedAmount: 0,
  }));
  const totalsByMonth = indexByMonth(months);

  for (const settlement of records.settlement.values()) {
    if (settlement.paidDate === null) continue;
    const totals = totalsByMonth.get(getMonth(settlement.paidDate));
    if (!totals) continue;
    if (settlement.type === 'reimbursement') {
      totals.reimbursedAmount += settlement.amount;
    } else {
      totals.cashAmount += settlement.amount;
      totals.taxWithheld += getTaxWithheld(settlement);
    }
  }
  return months;
}

/** Goods and expenses count from the selected step on: an application or a cancelled campaign has neither. */
export function getYearlyIncome(records: RecordSet, year: number): YearlyIncome {
  const months = listMonthlyCash(records, `${year}-12`, 12).map((cash) => ({
    ...cash,
    goodsValue: 0,
    expenseAmount: 0,
  }));
  const totalsByMonth = indexByMonth(months);

  for (const campaign of records.campaign.values()) {
    if (campaign.goodsValue === 0 && campaign.expenseAmount === 0) continue;
    const totals = totalsByMonth.get(getMonth(getActivityDate(campaign)));
    if (!totals || !hasReachedStep(campaign.status, 'selected')) continue;
    totals.goodsValue += campaign.goodsValue;
    totals.expenseAmount += campaign.expenseAmount;
  }

  const sumMonths = (key: keyof IncomeTotals): number => months.reduce((sum, month) => sum + month[key], 0);
  return {
    months,
    totals: {
      cashAmount: sumMonths('cashAmount'),
      taxWithheld: sumMonths('taxWithheld'),
      reimbursedAmount: sumMonths('reimbursedAmount'),
      goodsValue: sumMonths('goodsValue'),
      expenseAmount: sumMonths('expenseAmount'),
    },
  };
}
