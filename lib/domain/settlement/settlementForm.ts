import { z } from 'zod';

import { pickChangedFields } from '../campaign/campaignEdits';
import { DEFAULT_FIELDS } from '../defaults';
import { optionalAmountSchema, optionalDateSchema, requiredAmountSchema } from '../fieldSchemas';
import { MAX_AMOUNT } from '../limits';
import {
  WITHHOLDING_TYPES,
  type Campaign,
  type Edit,
  type Settlement,
  type SettlementFields,
} from '../records';

export const SETTLEMENT_STATUSES = ['pending', 'invoiced', 'paid'] as const;

export type EditableSettlementFields = Omit<SettlementFields, 'campaignId' | 'isAutomatic'>;

const commonFields = {
  amount: requiredAmountSchema,
  expectedDate: optionalDateSchema,
  paidDate: optionalDateSchema,
  status: z.enum(SETTLEMENT_STATUSES),
};

const feeSchema = z
  .object({
    ...commonFields,
    type: z.literal('fee'),
    withholdingType: z.enum(WITHHOLDING_TYPES),
    netAmount: optionalAmountSchema,
  })
  .refine(({ amount, netAmount }) => netAmount === null || netAmount <= amount, {
    path: ['netAmount'],
    message: 'settlementEditor.netAmountTooLarge',
  });

/** The tax fields are hidden for a reimbursement, so whatever they hold is reset instead of validated. */
const reimbursementSchema = z.object({
  ...commonFields,
  type: z.literal('reimbursement'),
  withholdingType: z.enum(WITHHOLDING_TYPES).transform(() => 'none' as const),
  netAmount: z.string().transform(() => null),
});

export const settlementFormSchema = z.discriminatedUnion('type', [feeSchema, reimbursementSchema]);
export type SettlementFormValues = z.input<typeof settlementFormSchema>;

/** Suggests what the campaign still lacks: a reimbursement of its own cost, else a settlement of its fees. */
export function suggestNewSettlement(
  campaign: Campaign,
  settlements: readonly Settlement[],
): EditableSettlementFields {
  const { isAutomatic, ...defaults } = DEFAULT_FIELDS.settlement;
  const hasType = (type: Settlement['type']): boolean => settlements.some((other) => other.type === type);

  if (campaign.expenseAmount > 0 && !hasType('reimbursement')) {
    return { ...defaults, type: 'reimbursement', amount: campaign.expenseAmount };
  }
  if (hasType('fee')) return defaults;
  return {
    ...defaults,
    amount: Math.min(campaign.fee + campaign.manuscriptFee, MAX_AMOUNT),
    expectedDate: campaign.expectedPaymentDate,
  };
}

/** Returns an upsert of the fields that the user changed, so that another device's edits of the rest survive. */
export function planSettlementUpdate(
  id: string,
  initialFields: EditableSettlementFields,
  fields: EditableSettlementFields,
): Edit[] {
  const changedFields = pickChangedFields(initialFields, fields);
  if (Object.keys(changedFields).length === 0) return [];
  return [{ entity: 'settlement', id, operation: 'upsert', fields: changedFields }];
}
