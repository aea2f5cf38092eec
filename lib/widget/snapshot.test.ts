import fc from 'fast-check';

import {
  buildCampaign,
  buildRecordSet,
  buildSettlement,
  buildWeddingItem,
} from '@/dev/testing/recordBuilders';
import { toEpochMs, toInstant } from '@/lib/domain/dates';
import type { Campaign } from '@/lib/domain/records';

import { buildWidgetSnapshot, parseWidgetSnapshot } from './snapshot';

const NOW = toEpochMs('2027-06-15', '09:00');
const UNAVAILABLE = { status: 'unavailable', language: 'en' };

function buildSnapshot(...campaigns: Partial<Campaign>[]) {
  return buildWidgetSnapshot(buildRecordSet({ campaign: campaigns.map(buildCampaign) }), NOW, 'ko');
}

describe('buildWidgetSnapshot', () => {
  it('ends with the last day of next month', () => {
    const { events } = buildSnapshot({ deadline: '2027-07-31' }, { deadline: '2027-08-01' });
    expect(events.map((event) => event.date)).toEqual(['2027-07-31']);
  });

  it('keeps an overdue deadline of any age', () => {
    expect(buildSnapshot({ deadline: '2025-01-01' }).events).toHaveLength(1);
  });

  it('omits a visit of an earlier month', () => {
    expect(buildSnapshot({ visitAt: toInstant('2027-05-31', '14:00') }).events).toEqual([]);
  });

  it('omits closed events', () => {
    expect(buildSnapshot({ deadline: '2027-06-15', status: 'published' }).events).toEqual([]);
  });

  it('holds neither payments nor amounts', () => {
    const campaign = buildCampaign({ title: '카페', deadline: '2027-06-20', fee: 50_000 });
    const settlement = buildSettlement({
      campaignId: campaign.id,
      amount: 50_000,
      expectedDate: '2027-06-15',
    });
    const records = buildRecordSet({ campaign: [campaign], settlement: [settlement] });
    expect(buildWidgetSnapshot(records, NOW, 'ko').events).toEqual([
      { type: 'deadline', date: '2027-06-20', time: null, title: '카페', campaignId: campaign.id },
    ]);
  });

  it('includes dated wedding tasks', () => {
    const records = buildRecordSet({
      weddingItem: [buildWeddingItem({ categoryId: 'hall', dueDate: '2027-06-20' })],
    });
    expect(buildWidgetSnapshot(records, NOW, 'ko').events).toMatchObject([
      { type: 'weddingTask', campaignId: null },
    ]);
  });
});

describe('parseWidgetSnapshot', () => {
  const snapshot = buildSnapshot({ visitAt: toInstant('2027-06-15', '14:00'), deadline: '2027-06-20' });
  const text = JSON.stringify(snapshot);

  it('restores a serialized snapshot', () => {
    expect(parseWidgetSnapshot(text, 'en')).toEqual(snapshot);
  });

  it('treats a truncated snapshot as unavailable', () => {
    fc.assert(
      fc.property(fc.nat(text.length - 1), (length) => {
        expect(parseWidgetSnapshot(text.slice(0, length), 'en')).toEqual(UNAVAILABLE);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['null', 'null'],
    ['an impossible date', text.replace('2027-06-20', '2027-02-30')],
    ['an unknown event type', text.replace('deadline', 'meeting')],
    ['an unknown language', text.replace('"ko"', '"fr"')],
  ])('treats %s as unavailable', (_, corruptText) => {
    expect(parseWidgetSnapshot(corruptText, 'en')).toEqual(UNAVAILABLE);
  });
});
