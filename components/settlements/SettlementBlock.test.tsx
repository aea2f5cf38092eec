import { screen } from '@testing-library/react-native';

import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';
import { renderApp } from '@/dev/testing/renderApp';
import { getAutomaticSettlementId } from '@/lib/domain/recordIds';
import type { Campaign, Settlement } from '@/lib/domain/records';

async function renderDetail(
  campaignFields: Partial<Campaign>,
  automaticFields?: Partial<Settlement>,
): Promise<void> {
  const campaign = buildCampaign(campaignFields);
  const identity = { id: getAutomaticSettlementId(campaign.id), campaignId: campaign.id, isAutomatic: true };
  const settlement = automaticFields ? [buildSettlement({ ...identity, ...automaticFields })] : [];
  await renderApp(`/campaign/${campaign.id}`, {
    records: buildRecordSet({ campaign: [campaign], settlement }),
  });
}

test('before publication it announces the automatic settlement', async () => {
  await renderDetail({ status: 'written', fee: 30_000, manuscriptFee: 20_000 });
  expect(screen.getByText(/50,000원 정산이 자동으로 만들어져요/)).toBeOnTheScreen();
});

test('a settlement of 0 won reads "nothing to collect"', async () => {
  await renderDetail({ status: 'published' }, { amount: 0 });
  expect(screen.getByRole('button', { name: /받을 돈 없음/ })).toBeOnTheScreen();
});

test('a settlement with withholding shows its estimated net amount', async () => {
  await renderDetail({ status: 'published' }, { amount: 150_000, withholdingType: 'business2Percent' });
  expect(screen.getByText('146,700원')).toBeOnTheScreen();
});

test('after publication is undone, the automatic settlement is not overdue', async () => {
  await renderDetail({ status: 'written' }, { amount: 50_000, expectedDate: '2027-06-01' });
  expect(screen.getByText('발행 후 정산')).toBeOnTheScreen();
});
