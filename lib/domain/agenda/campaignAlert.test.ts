import { buildCampaign, buildRecordSet, buildSettlement } from '@/dev/testing/recordBuilders';

import { getCampaignAlert } from './campaignAlert';
import type { Campaign } from '../records';

const TODAY = '2027-06-15';

test.each<[Partial<Campaign>, object | null]>([
  [
    { status: 'written', deadline: '2027-06-14' },
    { type: 'event', eventType: 'deadline', date: '2027-06-14', isOverdue: true },
  ],
  [{ status: 'selected', visitWindowEnd: '2027-06-25' }, { type: 'needsBooking' }],
  [
    { status: 'selected', visitWindowEnd: '2027-06-14' },
    { type: 'event', eventType: 'visitWindowEnd', date: '2027-06-14', isOverdue: true },
  ],
  [{ status: 'visited' }, { type: 'needsDate' }],
  [{ status: 'applied' }, null],
  [{ status: 'published', deadline: '2027-06-14' }, null],
  [{ status: 'cancelled', deadline: '2027-06-14' }, null],
])('%j has the alert %j', (fields, expected) => {
  const campaign = buildCampaign(fields);
  expect(getCampaignAlert(buildRecordSet({ campaign: [campaign] }), campaign, TODAY)).toEqual(expected);
});

test.each([
  [null, 'awaitingPayment'],
  [TODAY, 'awaitingPayment'],
  ['2027-06-14', 'latePayment'],
])('a published campaign with a payment expected on %s has the alert %s', (expectedDate, type) => {
  const campaign = buildCampaign({ status: 'published' });
  const settlement = buildSettlement({ campaignId: campaign.id, amount: 1000, expectedDate });
  const records = buildRecordSet({ campaign: [campaign], settlement: [settlement] });
  expect(getCampaignAlert(records, campaign, TODAY)).toEqual({ type });
});
