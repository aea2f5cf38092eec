import { buildCampaign, buildSettlement } from '@/dev/testing/recordBuilders';

import {
  planSettlementUpdate,
  settlementFormSchema,
  suggestNewSettlement,
  type SettlementFormValues,
} from './settlementForm';

const VALUES: SettlementFormValues = {
  type: 'fee',
  amount: '5만',
  expectedDate: null,
  paidDate: null,
  status: 'pending',
  withholdingType: 'business2Percent',
  netAmount: '',
};

describe('settlementFormSchema', () => {
  test('parses typed amounts', () => {
    expect(settlementFormSchema.parse({ ...VALUES, netAmount: '48,900원' })).toMatchObject({
      amount: 50_000,
      netAmount: 48_900,
    });
  });

  test.each([
    [{ amount: '' }, 'amount', 'form.required'],
    [{ amount: '-1' }, 'amount', 'form.amountNegative'],
    [{ amount: 'abc', netAmount: '100' }, 'amount', 'form.amountInvalid'],
    [{ netAmount: '50,001' }, 'netAmount', 'settlementEditor.netAmountTooLarge'],
  ])('refuses %j at %s only', (values, fieldName, message) => {
    expect(settlementFormSchema.safeParse({ ...VALUES, ...values }).error?.issues).toMatchObject([
      { path: [fieldName], message },
    ]);
  });

  test('resets the hidden tax fields of a reimbursement', () => {
    expect(settlementFormSchema.parse({ ...VALUES, type: 'reimbursement', netAmount: 'abc' })).toMatchObject({
      withholdingType: 'none',
      netAmount: null,
    });
  });
});

describe('suggestNewSettlement', () => {
  const campaign = buildCampaign({ fee: 30_000, manuscriptFee: 20_000, expectedPaymentDate: '2027-07-10' });

  test('suggests the fees and the promised date when no fee settlement exists', () => {
    expect(suggestNewSettlement(campaign, [])).toMatchObject({
      type: 'fee',
      amount: 50_000,
      expectedDate: '2027-07-10',
    });
  });

  test('suggests no amount when the fees already have a settlement', () => {
    expect(suggestNewSettlement(campaign, [buildSettlement({ campaignId: campaign.id })]).amount).toBe(0);
  });

  test('suggests a reimbursement of the own cost', () => {
    expect(suggestNewSettlement({ ...campaign, expenseAmount: 35_000 }, [])).toMatchObject({
      type: 'reimbursement',
      amount: 35_000,
    });
  });
});

describe('planSettlementUpdate', () => {
  const fields = settlementFormSchema.parse(VALUES);

  test('sends only the changed fields', () => {
    expect(planSettlementUpdate('a', fields, { ...fields, amount: 60_000 })).toEqual([
      { entity: 'settlement', id: 'a', operation: 'upsert', fields: { amount: 60_000 } },
    ]);
  });

  test('sends nothing when nothing changed', () => {
    expect(planSettlementUpdate('a', fields, { ...fields })).toEqual([]);
  });
});
