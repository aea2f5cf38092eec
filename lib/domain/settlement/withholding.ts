import type { DateString } from '../dates';
import type { Settlement, WithholdingType } from '../records';

export interface WithholdingEstimate {
  incomeTax: number;
  localTax: number;
  netAmount: number;
}

/** Other income is taxed at 20% of 40% of the gross amount. */
const INCOME_TAX_PERCENT: Record<WithholdingType, number> = {
  none: 0,
  business2Percent: 2,
  business3Percent: 3,
  otherIncome: 8,
};
const LOCAL_TAX_PERCENT = 10;
const OTHER_INCOME_EXEMPT_MAX_AMOUNT = 125_000;
/** The first payment date on which business income is withheld at 2% instead of 3%. */
const BUSINESS_2_PERCENT_START_DATE = '2027-01-01';

/** Returns `percent` of `amount`, rounded down to 10 won. */
function calculateTax(amount: number, percent: number): number {
  return Math.floor((amount * percent) / 1000) * 10;
}

export function estimateWithholding(grossAmount: number, type: WithholdingType): WithholdingEstimate {
  const isExempt = type === 'otherIncome' && grossAmount <= OTHER_INCOME_EXEMPT_MAX_AMOUNT;
  const incomeTax = isExempt ? 0 : calculateTax(grossAmount, INCOME_TAX_PERCENT[type]);
  const localTax = calculateTax(incomeTax, LOCAL_TAX_PERCENT);
  return { incomeTax, localTax, netAmount: grossAmount - incomeTax - localTax };
}

type TaxFields = Pick<Settlement, 'type' | 'amount' | 'withholdingType' | 'netAmount'>;

/**
 * Returns the actual net amount if it was entered, else the estimate. A reimbursement is not income,
 * so nothing is withheld from it. The result never exceeds `amount`, which another device may have lowered.
 */
export function getNetAmount({ type, amount, withholdingType, netAmount }: TaxFields): number {
  if (type === 'reimbursement') return amount;
  if (netAmount !== null) return Math.min(netAmount, amount);
  return withholdingType === 'none' ? amount : estimateWithholding(amount, withholdingType).netAmount;
}

export function isNetAmountEstimated({ type, withholdingType, netAmount }: TaxFields): boolean {
  return type === 'fee' && withholdingType !== 'none' && netAmount === null;
}

export function getTaxWithheld(settlement: TaxFields): number {
  return settlement.amount - getNetAmount(settlement);
}

/** Returns every withholding type, with the business rate in force on `paymentDate` before the other one. */
export function listWithholdingTypes(paymentDate: DateString): WithholdingType[] {
  return paymentDate >= BUSINESS_2_PERCENT_START_DATE
    ? ['none', 'business2Percent', 'business3Percent', 'otherIncome']
    : ['none', 'business3Percent', 'business2Percent', 'otherIncome'];
}
