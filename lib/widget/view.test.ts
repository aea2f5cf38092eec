import fc from 'fast-check';

import { DAY_MS, toEpochMs } from '@/lib/domain/dates';

import type { ReadyWidgetSnapshot, WidgetEvent } from './snapshot';
import { createWidgetView, type WidgetLayout } from './view';

const NOW = toEpochMs('2027-06-15', '09:00');
const SMALL: WidgetLayout = { size: 'small', lineCount: 3 };
const MEDIUM: WidgetLayout = { size: 'medium', lineCount: 4 };
const LARGE: WidgetLayout = { size: 'large', lineCount: 3 };

function buildSnapshot(...events: Partial<WidgetEvent>[]): ReadyWidgetSnapshot {
  const defaults = {
    type: 'deadline',
    date: '2027-06-15',
    time: null,
    title: 'Café',
    campaignId: 'c1',
  } as const;
  return {
    status: 'ready',
    language: 'en',
    writtenAt: NOW,
    endDate: '2027-07-31',
    events: events.map((event) => ({ ...defaults, ...event })),
  };
}

function repeatEvent(count: number, event: Partial<WidgetEvent>): Partial<WidgetEvent>[] {
  return Array.from({ length: count }, () => event);
}

describe('rows', () => {
  it.each<[string, Partial<WidgetEvent>, object]>([
    ['a deadline today', {}, { detail: 'Deadline', tone: 'deadline' }],
    ['a timed visit', { type: 'visit', time: '14:00' }, { detail: '14:00', tone: 'visit' }],
    ['an all-day visit', { type: 'visit' }, { detail: 'Visit', tone: 'visit' }],
    ['an overdue deadline', { date: '2027-06-13' }, { detail: 'D+2', tone: 'danger' }],
    [
      'a wedding task',
      { type: 'weddingTask', campaignId: null },
      { tone: 'wedding', url: 'duedam://wedding' },
    ],
  ])('describes %s', (_, event, expectedRow) => {
    expect(createWidgetView(buildSnapshot(event), NOW, MEDIUM).rows).toMatchObject([expectedRow]);
  });

  it('spells out the delay for screen readers', () => {
    const { rows } = createWidgetView(buildSnapshot({ date: '2027-06-14' }), NOW, MEDIUM);
    expect(rows[0]?.accessibilityLabel).toBe('Café · Deadline · 1 day overdue');
  });

  it('omits a past visit', () => {
    expect(createWidgetView(buildSnapshot({ type: 'visit', date: '2027-06-14' }), NOW, MEDIUM).rows).toEqual(
      [],
    );
  });

  it('lists today’s deadline despite a long backlog', () => {
    const snapshot = buildSnapshot(...repeatEvent(20, { date: '2027-06-10' }), {});
    expect(createWidgetView(snapshot, NOW, MEDIUM).rows.map((row) => row.detail)).toEqual([
      'D+5',
      'D+5',
      'Deadline',
    ]);
  });

  it('keeps the latest overdue event on a full day', () => {
    const snapshot = buildSnapshot({ date: '2027-06-01' }, { date: '2027-06-14' }, ...repeatEvent(9, {}));
    expect(createWidgetView(snapshot, NOW, MEDIUM).rows.map((row) => row.detail)).toEqual([
      'D+1',
      'Deadline',
      'Deadline',
    ]);
  });

  it('lists the next events on a free day', () => {
    const view = createWidgetView(buildSnapshot({ date: '2027-06-18' }), NOW, MEDIUM);
    expect(view).toMatchObject({ message: 'Nothing due today', rows: [{ detail: 'D-3' }] });
  });

  it('either lists or counts every due event, within lineCount', () => {
    const counts = [fc.nat(8), fc.nat(8), fc.integer({ min: 2, max: 10 })] as const;
    fc.assert(
      fc.property(...counts, fc.boolean(), (overdueCount, todayCount, lineCount, isStale) => {
        const events = [...repeatEvent(overdueCount, { date: '2027-06-01' }), ...repeatEvent(todayCount, {})];
        const snapshot = { ...buildSnapshot(...events), writtenAt: isStale ? 0 : NOW };
        const { rows, footer } = createWidgetView(snapshot, NOW, { size: 'medium', lineCount });
        const hiddenCount = Number(/\+(\d+) more/.exec(footer)?.[1] ?? 0);
        expect(rows.length + hiddenCount).toBe(events.length);
        expect(rows.length + (footer ? 1 : 0)).toBeLessThanOrEqual(lineCount);
      }),
      { seed: 1 },
    );
  });
});

describe('counts', () => {
  const snapshot = buildSnapshot({ date: '2027-06-14' }, {}, { date: '2027-06-16' }, { date: '2027-06-17' });

  it('counts overdue and today’s events in the small size', () => {
    expect(createWidgetView(snapshot, NOW, SMALL).count).toBe('2');
  });

  it('counts tomorrow’s events in the caption', () => {
    expect(createWidgetView(snapshot, NOW, MEDIUM).caption).toBe('1 tomorrow');
  });
});

describe('age', () => {
  it('is not stale at exactly 24 hours', () => {
    expect(createWidgetView(buildSnapshot(), NOW + DAY_MS, MEDIUM).footer).toBe('');
  });

  it('is stale after 24 hours', () => {
    expect(createWidgetView(buildSnapshot(), NOW + DAY_MS + 1, MEDIUM).footer).toBe('Open app to sync');
  });

  it('does not call a day free when the snapshot does not cover it', () => {
    expect(createWidgetView(buildSnapshot(), toEpochMs('2027-08-01'), MEDIUM).message).toBe(
      'Open app to sync',
    );
  });
});

describe('month grid', () => {
  function findDay(snapshot: ReadyWidgetSnapshot, label: string, now = NOW) {
    const days = createWidgetView(snapshot, now, LARGE).weeks.flat();
    return days.find((day) => day.label === label);
  }

  it('marks today', () => {
    expect(findDay(buildSnapshot(), '15')?.isToday).toBe(true);
  });

  it('shows one dot per tone', () => {
    expect(findDay(buildSnapshot({ type: 'visit' }, {}, {}), '15')?.dots).toEqual(['visit', 'deadline']);
  });

  it('shows an overdue event as a red dot', () => {
    expect(findDay(buildSnapshot({ date: '2027-06-14' }), '14')?.dots).toEqual(['danger']);
  });

  it('names a holiday in red', () => {
    const day = findDay({ ...buildSnapshot(), language: 'ko' }, '17', toEpochMs('2027-07-01'));
    expect(day).toMatchObject({ color: 'danger', caption: '제헌절' });
  });

  it('advances to the next month with the same snapshot', () => {
    expect(findDay(buildSnapshot({ date: '2027-07-09' }), '9', toEpochMs('2027-07-01'))?.dots).toEqual([
      'deadline',
    ]);
  });
});
