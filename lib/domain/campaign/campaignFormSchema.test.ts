import { buildCampaign } from '@/dev/testing/recordBuilders';

import {
  campaignFormSchema,
  createCampaignFormValues,
  getCampaignFormChanges,
  type CampaignFormValues,
} from './campaignFormSchema';
import { toInstant } from '../dates';

function parseForm(values: Partial<CampaignFormValues>) {
  return campaignFormSchema.safeParse({ ...createCampaignFormValues({ title: '카페' }), ...values });
}

test('a campaign survives a round trip through the form', () => {
  const campaign = buildCampaign({
    platforms: ['blog', 'other'],
    visitAt: toInstant('2027-06-20', '00:00'),
    deadlineOffsetDays: 0,
    fee: 30_000,
    keywords: ['성수 맛집', '파스타'],
    contactPhone: '02-123-4567',
  });
  expect(campaign).toMatchObject(campaignFormSchema.parse(createCampaignFormValues(campaign)).fields);
});

test('a visit without a time is all-day', () => {
  expect(parseForm({ visitDate: '2027-06-20' }).data?.fields).toMatchObject({
    visitAt: toInstant('2027-06-20'),
    visitAllDay: true,
  });
});

test('a window that ends before it starts is refused together with other errors', () => {
  const result = parseForm({ fee: '협의', visitWindowStart: '2027-06-20', visitWindowEnd: '2027-06-19' });
  expect(result.error?.issues.map(({ path }) => path)).toEqual([['fee'], ['visitWindowEnd']]);
});

test('a one-day window is accepted', () => {
  expect(parseForm({ visitWindowStart: '2027-06-20', visitWindowEnd: '2027-06-20' }).success).toBe(true);
});

test('the changes leave out untouched fields that the schema would normalize', () => {
  const initialValues = createCampaignFormValues({
    title: '성수  카페',
    platforms: ['youtube', 'blog'],
    fee: 30_000,
  });
  const output = campaignFormSchema.parse({ ...initialValues, fee: '3만', notes: '주차 가능' });
  expect(getCampaignFormChanges({}, initialValues, output)).toEqual({
    fields: { notes: '주차 가능' },
    platformDeadlines: {},
  });
});

test('correcting a stored value that the form refuses changes only that field', () => {
  const campaign = buildCampaign({ contactPhone: '카톡 문의', expectedPaymentDate: '2027-07-10' });
  const initialValues = createCampaignFormValues(campaign);
  const output = campaignFormSchema.parse({ ...initialValues, contactPhone: '' });
  expect(getCampaignFormChanges(campaign, initialValues, output).fields).toEqual({ contactPhone: null });
});
