import { defineMessages } from '../defineMessages';

export const settlementStatus = defineMessages({
  ko: { pending: '입금 대기', invoiced: '청구함', paid: '입금 완료', overdue: '지연' },
  en: { pending: 'Pending', invoiced: 'Invoiced', paid: 'Paid', overdue: 'Overdue' },
});

export const settlementType = defineMessages({
  ko: { fee: '협찬비·원고료', reimbursement: '페이백' },
  en: { fee: 'Fee', reimbursement: 'Reimbursement' },
});

/** The rates include local tax. */
export const withholdingType = defineMessages({
  ko: {
    none: '공제 없음',
    business2Percent: '사업소득 2.2%',
    business3Percent: '사업소득 3.3%',
    otherIncome: '기타소득 8.8%',
  },
  en: {
    none: 'None',
    business2Percent: 'Business 2.2%',
    business3Percent: 'Business 3.3%',
    otherIncome: 'Other income 8.8%',
  },
});

export const settlements = defineMessages({
  ko: { nothingToCollect: '받을 돈 없음' },
  en: { nothingToCollect: 'Nothing to collect' },
});
