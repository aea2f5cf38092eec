import { buildSettlement } from '@/dev/testing/recordBuilders';

import { estimateWithholding, getNetAmount, getTaxWithheld, listWithholdingTypes } from './withholding';

describe('estimateWithholding', () => {
  test.each([
    [50_000, 'business2Percent', 1_000, 100, 48_900],
    [50_000, 'business3Percent', 1_500, 150, 48_350],
    [33_333, 'business2Percent', 660, 60, 32_613],
    [125_000, 'otherIncome', 0, 0, 125_000],
    [125_001, 'otherIncome', 10_000, 1_000, 114_001],
    [130_000, 'otherIncome', 10_400, 1_040, 118_560],
    [50_000, 'none', 0, 0, 50_000],
    [10_000_000_000, 'business3Percent', 300_000_000, 30_000_000, 9_670_000_000],
  ] as const)('%d won as %s', (grossAmount, type, incomeTax, localTax, netAmount) => {
    expect(estimateWithholding(grossAmount, type)).toEqual({ incomeTax, localTax, netAmount });
  });
});

describe('net amount and tax withheld', () => {
  const fee = buildSettlement({ campaignId: 'a', amount: 50_000, withholdingType: 'business2Percent' });

  test('the net amount is the estimate until the actual one is entered', () => {
    expect(getNetAmount(fee)).toBe(48_900);
  });

  test('tax withheld is the difference to the actual net amount', () => {
    expect(getTaxWithheld({ ...fee, netAmount: 48_350 })).toBe(1_650);
  });

  test('tax withheld is never negative', () => {
    expect(getTaxWithheld({ ...fee, netAmount: 60_000 })).toBe(0);
  });

  test('nothing is withheld from a reimbursement', () => {
    expect(getTaxWithheld({ ...fee, type: 'reimbursement' })).toBe(0);
  });
});

test.each([
  ['2026-12-31', ['none', 'business3Percent', 'business2Percent', 'otherIncome']],
  ['2027-01-01', ['none', 'business2Percent', 'business3Percent', 'otherIncome']],
])('lists the business rate in force on %s first', (paymentDate, expectedTypes) => {
  expect(listWithholdingTypes(paymentDate)).toEqual(expectedTypes);
});
