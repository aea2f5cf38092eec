import { defineMessages } from '../defineMessages';

export const campaignDetail = defineMessages({
  ko: {},
  en: {},
});

export const disclosure = defineMessages({
  ko: {
    withSponsor: '[광고] 이 글은 %{sponsor}에서 %{benefits}%{particle} 제공받아 작성했습니다.',
    withoutSponsor: '[광고] 이 글은 업체에서 %{benefits}%{particle} 제공받아 작성했습니다.',
    benefit_product: '제품',
    benefit_service: '서비스',
    benefit_fee: '광고비',
    benefit_manuscriptFee: '원고료',
    benefit_reimbursement: '구매 비용',
  },
  en: {
    withSponsor: '[Ad] I received %{benefits} from %{sponsor} for this post.',
    withoutSponsor: '[Ad] I received %{benefits} from the advertiser for this post.',
    benefit_product: 'a free product',
    benefit_service: 'a free service',
    benefit_fee: 'a sponsorship fee',
    benefit_manuscriptFee: 'a writing fee',
    benefit_reimbursement: 'a refund of my purchase',
  },
});
