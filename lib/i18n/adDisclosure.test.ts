import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';
import type { Campaign } from '@/lib/domain/records';

import { formatAdDisclosure } from './adDisclosure';
import { getTranslator } from './translator';

test.each<[Partial<Campaign>, string]>([
  [{ kind: 'product', brand: '클린웨이브' }, '[광고] 이 글은 클린웨이브에서 제품을 제공받아 작성했습니다.'],
  [{ kind: 'product', manuscriptFee: 1 }, '[광고] 이 글은 업체에서 제품과 원고료를 제공받아 작성했습니다.'],
  [{ kind: 'visit', fee: 1 }, '[광고] 이 글은 업체에서 서비스와 광고비를 제공받아 작성했습니다.'],
  [{ kind: 'article' }, '[광고] 이 글은 업체에서 원고료를 제공받아 작성했습니다.'],
  [{ brand: "$& %{benefits} $'" }, "[광고] 이 글은 $& %{benefits} $'에서 제품을 제공받아 작성했습니다."],
])('the Korean disclosure of %j', (fields, expected) => {
  expect(formatAdDisclosure(getTranslator('ko'), buildRecordSet(), buildCampaign(fields))).toBe(expected);
});

test('the English disclosure lists every benefit, a reimbursement included', () => {
  const campaign = buildCampaign({ brand: 'Acme', fee: 1 });
  const settlement = buildSettlement({ campaignId: campaign.id, type: 'reimbursement', amount: 1 });
  expect(
    formatAdDisclosure(getTranslator('en'), buildRecordSet({ settlement: [settlement] }), campaign),
  ).toBe(
    '[Ad] I received a free product, a sponsorship fee and a refund of my purchase from Acme for this post.',
  );
});
