import { addMonths, getLastDateOfMonth, getMonth, type DateString, type MonthString } from '../dates';
import type { Campaign, RecordSet, Settlement } from '../records';
import {
  isSettlementCounted,
  isSettlementOverdue,
  isSettlementPaid,
  isSettlementUnpaid,
} from './settlements';

export interface SettlementEntry {
  settlement: Settlement;
  campaign: Campaign;
}

export interface SettlementTotal {
  /** Gross amount in won. */
  amount: number;
  count: number;
}

export interface LaterUnpaidTotal extends SettlementTotal {
  firstMonth: MonthString;
}

export interface MonthlySettlements {
  /** Earliest expected date first, so overdue entries lead and undated ones come last. */
  unpaid: SettlementEntry[];
  /** Latest paid date first. */
  paid: SettlementEntry[];
  /** The unpaid entries that are not overdue. */
  pending: SettlementTotal;
  overdue: SettlementTotal;
}

const DEFAULT_PAST_MONTH_COUNT = 11;
const DEFAULT_FUTURE_MONTH_COUNT = 1;
/** Sorts after every valid date. */
const UNDATED_SORT_KEY = '9999';

/** Returns the date that decides the settlement's month, or null for an undated one. */
export function getSettlementDate(settlement: Settlement): DateString | null {
  return settlement.paidDate ?? settlement.expectedDate;
}

function compareByDate(first: SettlementEntry, second: SettlementEntry): number {
  const firstDate = getSettlementDate(first.settlement) ?? UNDATED_SORT_KEY;
  const secondDate = getSettlementDate(second.settlement) ?? UNDATED_SORT_KEY;
  if (firstDate !== secondDate) return firstDate < secondDate ? -1 : 1;
  return first.settlement.id < second.settlement.id ? -1 : 1;
}

/** Returns the counted settlements of `month`. The current month also has the overdue and undated ones. */
export function getMonthlySettlements(
  records: RecordSet,
  today: DateString,
  month: MonthString,
): MonthlySettlements {
  const isCurrentMonth = month === getMonth(today);
  const paid: SettlementEntry[] = [];
  const unpaid: SettlementEntry[] = [];
  const pending = { amount: 0, count: 0 };
  const overdue = { amount: 0, count: 0 };

  for (const settlement of records.settlement.values()) {
    const date = getSettlementDate(settlement);
    const isPaid = isSettlementPaid(settlement);
    const isCarriedOver = isCurrentMonth && !isPaid && (date === null || date < today);
    if (!isCarriedOver && !date?.startsWith(month)) continue;

    const campaign = records.campaign.get(settlement.campaignId);
    if (!campaign || !isSettlementCounted(settlement, campaign)) continue;

    if (isPaid) {
      paid.push({ settlement, campaign });
    } else {
      unpaid.push({ settlement, campaign });
      const total = isSettlementOverdue(settlement, campaign, today) ? overdue : pending;
      total.amount += settlement.amount;
      total.count += 1;
    }
  }
  return { unpaid: unpaid.sort(compareByDate), paid: paid.sort(compareByDate).reverse(), pending, overdue };
}

/** Returns the total of the unpaid settlements that are expected after `month`, or null without any. */
export function getLaterUnpaidTotal(records: RecordSet, month: MonthString): LaterUnpaidTotal | null {
  const lastDate = getLastDateOfMonth(month);
  const total = { amount: 0, count: 0 };
  let firstDate = UNDATED_SORT_KEY;
  for (const settlement of records.settlement.values()) {
    const { expectedDate } = settlement;
    if (expectedDate === null || expectedDate <= lastDate) continue;
    const campaign = records.campaign.get(settlement.campaignId);
    if (!campaign || !isSettlementUnpaid(settlement, campaign)) continue;
    total.amount += settlement.amount;
    total.count += 1;
    if (expectedDate < firstDate) firstDate = expectedDate;
  }
  return total.count === 0 ? null : { ...total, firstMonth: getMonth(firstDate) };
}

/** Returns, in order, the last twelve months, the next one, and every other month with a dated settlement. */
export function listSettlementMonths(records: RecordSet, today: DateString): MonthString[] {
  const months = new Set<MonthString>();
  for (let offset = -DEFAULT_PAST_MONTH_COUNT; offset <= DEFAULT_FUTURE_MONTH_COUNT; offset += 1) {
    months.add(addMonths(getMonth(today), offset));
  }
  for (const settlement of records.settlement.values()) {
    const date = getSettlementDate(settlement);
    if (date !== null && settlement.amount > 0) months.add(getMonth(date));
  }
  return [...months].sort();
}
