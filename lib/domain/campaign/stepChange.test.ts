import {
  buildCampaign,
  buildPlatformPost,
  buildRecordSet,
  buildSettlement,
} from '@/dev/testing/recordBuilders';

import { toInstant } from '../dates';
import { listPlatformDeadlines } from './platformPosts';
import type { Campaign, CampaignStep, RecordSet, Settlement } from '../records';
import {
  describeStepChange,
  isLastUntickedPlatform,
  needsAnswers,
  planStepChange,
  type StepAnswers,
} from './stepChange';
import { applyEdits } from '../reducer/applyEdits';

const TODAY = '2027-06-15';
const { id } = buildCampaign();

function buildRecords(fields: Partial<Campaign>, settlements: Partial<Settlement>[] = []): RecordSet {
  return buildRecordSet({
    campaign: [buildCampaign({ id, ...fields })],
    settlement: settlements.map((settlement) =>
      buildSettlement({ campaignId: id, amount: 10_000, ...settlement }),
    ),
  });
}

function getCampaign(records: RecordSet): Campaign {
  return records.campaign.get(id)!;
}

function moveToStep(records: RecordSet, step: CampaignStep, answers?: StepAnswers): RecordSet {
  const change = describeStepChange(records, getCampaign(records), step);
  return applyEdits(records, planStepChange(records, change, TODAY, answers));
}

function listPaidDates(records: RecordSet): (string | null)[] {
  return [...records.settlement.values()].map(({ paidDate }) => paidDate);
}

test.each<[Partial<Campaign>, CampaignStep, boolean]>([
  [{ status: 'applied' }, 'selected', false],
  [{ status: 'selected' }, 'visited', false],
  [{ status: 'selected', deadlineOffsetDays: 7 }, 'visited', true],
  [{ status: 'selected', deadlineOffsetDays: 7, visitAt: toInstant(TODAY) }, 'visited', false],
  [{ status: 'cancelled', deadlineOffsetDays: 7, deadline: TODAY }, 'written', false],
  [{ status: 'written' }, 'published', true],
  [{ status: 'published' }, 'written', false],
  [{ status: 'published' }, 'settled', false],
  [{ status: 'settled' }, 'published', false],
])('moving %j to %s needs answers: %s', (fields, step, expected) => {
  const records = buildRecords(fields);
  expect(needsAnswers(describeStepChange(records, getCampaign(records), step))).toBe(expected);
});

describe('a relative deadline', () => {
  test('is counted from the delivery', () => {
    const records = buildRecords({ kind: 'product', status: 'selected', deadlineOffsetDays: 7 });
    expect(getCampaign(moveToStep(records, 'visited', { startDate: '2027-06-14' }))).toMatchObject({
      deadline: '2027-06-21',
      visitAt: null,
    });
  });

  test('records the day of a visit that was never booked', () => {
    const records = buildRecords({ kind: 'visit', status: 'selected', deadlineOffsetDays: 7 });
    expect(getCampaign(moveToStep(records, 'visited'))).toMatchObject({
      deadline: '2027-06-22',
      visitAt: toInstant(TODAY),
    });
  });

  test('is counted from the booked visit, not from the day of stepping', () => {
    const records = buildRecords({
      status: 'selected',
      deadlineOffsetDays: 7,
      visitAt: toInstant('2027-06-10'),
    });
    expect(getCampaign(moveToStep(records, 'visited')).deadline).toBe('2027-06-17');
  });

  test('stays when the stepper goes back to received', () => {
    const records = buildRecords({ status: 'written', deadlineOffsetDays: 7, deadline: '2027-06-16' });
    expect(getCampaign(moveToStep(records, 'visited')).deadline).toBe('2027-06-16');
  });
});

describe('publishing', () => {
  const fields: Partial<Campaign> = { status: 'written', fee: 30_000, platforms: ['blog', 'instagram'] };

  test('gives the automatic settlement the entered payment date', () => {
    const records = moveToStep(buildRecords(fields), 'published', { expectedPaymentDate: '2027-07-10' });
    expect([...records.settlement.values()]).toMatchObject([{ amount: 30_000, expectedDate: '2027-07-10' }]);
  });

  test('again updates the payment date of the settlement that already exists', () => {
    const unpublished = moveToStep(moveToStep(buildRecords(fields), 'published'), 'written');
    const records = moveToStep(unpublished, 'published', { expectedPaymentDate: '2027-07-10' });
    expect([...records.settlement.values()]).toMatchObject([{ expectedDate: '2027-07-10' }]);
  });

  test('ticks the remaining platforms and stores their URLs', () => {
    const records = moveToStep(buildRecords(fields), 'published', {
      platformUrls: { blog: 'https://example.com/1' },
    });
    expect(listPlatformDeadlines(records, getCampaign(records))).toMatchObject([
      { completedDate: TODAY, postUrl: 'https://example.com/1' },
      { completedDate: TODAY, postUrl: null },
    ]);
  });

  test('has no settlement to date when there is nothing to collect', () => {
    const records = buildRecords({ status: 'written' });
    expect(describeStepChange(records, getCampaign(records), 'published').automaticSettlement).toBeNull();
  });
});

describe('settling by hand', () => {
  test('pays only the remaining settlements', () => {
    const records = buildRecords({ status: 'published' }, [{ paidDate: '2027-06-01' }, {}, { amount: 0 }]);
    expect(listPaidDates(moveToStep(records, 'settled', { paidDate: '2027-06-14' }))).toEqual([
      '2027-06-01',
      '2027-06-14',
      null,
    ]);
  });

  test('from an early step pays the automatic settlement that it creates', () => {
    const records = moveToStep(buildRecords({ status: 'selected', fee: 30_000 }), 'settled');
    expect([getCampaign(records).status, listPaidDates(records)]).toEqual(['settled', [TODAY]]);
  });

  test('works with nothing to collect', () => {
    expect(getCampaign(moveToStep(buildRecords({ status: 'written' }), 'settled')).status).toBe('settled');
  });
});

describe('stepping back from settled', () => {
  const records = buildRecords({ status: 'settled' }, [
    { paidDate: '2027-06-01' },
    { paidDate: '2027-06-10' },
    { paidDate: '2027-06-12', amount: 0 },
  ]);

  test('clears the latest paid date above 0 won', () => {
    expect(listPaidDates(moveToStep(records, 'published'))).toEqual(['2027-06-01', null, '2027-06-12']);
  });

  test('does not settle again at once', () => {
    expect(getCampaign(moveToStep(records, 'published', { shouldKeepPayment: true })).status).toBe(
      'published',
    );
  });

  test('can keep a payment in advance', () => {
    expect(listPaidDates(moveToStep(records, 'written', { shouldKeepPayment: true }))).toEqual(
      listPaidDates(records),
    );
  });
});

test.each([
  ['written', true],
  ['published', false],
  ['cancelled', false],
] as const)('ticking the last platform of a %s campaign offers Published: %s', (status, expected) => {
  const campaign = buildCampaign({ status, platforms: ['blog', 'instagram'] });
  const post = buildPlatformPost({ campaignId: campaign.id, platform: 'blog', completedDate: TODAY });
  expect(isLastUntickedPlatform(buildRecordSet({ platformPost: [post] }), campaign, 'instagram')).toBe(
    expected,
  );
});
