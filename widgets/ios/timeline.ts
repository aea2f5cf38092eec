import type { WidgetFamily, WidgetTimelineEntry } from 'expo-widgets';

import { addDays, getSeoulDate, listDates, toEpochMs } from '@/lib/domain/dates';
import { PALETTES, type ColorScheme, type Palette } from '@/lib/theme/palette';
import type { WidgetSnapshot } from '@/lib/widget/snapshot';
import { createWidgetView, SNAPSHOT_MAX_AGE_MS, type WidgetView } from '@/lib/widget/view';

/** WidgetKit renders every entry in advance, within the extension's memory limit. */
export const TIMELINE_DAY_COUNT = 14;

/**
 * Stored in UserDefaults, which cannot hold null. The fields are optional because WidgetKit
 * renders its placeholder, and a widget without a timeline, with empty props.
 */
export interface IosWidgetProps {
  views?: Partial<Record<WidgetFamily, WidgetView>>;
  palettes?: Record<ColorScheme, Palette>;
}

export type IosTimelineEntry = WidgetTimelineEntry<IosWidgetProps>;

/** The line counts fit the smallest widgets of iOS 16: 148 pt high, and 324 pt for the large family. */
function createEntry(snapshot: WidgetSnapshot, time: number): IosTimelineEntry {
  const views = {
    systemSmall: createWidgetView(snapshot, time, { size: 'small', lineCount: 3 }),
    systemMedium: createWidgetView(snapshot, time, { size: 'medium', lineCount: 4 }),
    systemLarge: createWidgetView(snapshot, time, { size: 'large', lineCount: 3 }),
  };
  return { date: new Date(time), props: { views, palettes: PALETTES } };
}

/** Returns an entry for `now`, for the moment the snapshot turns stale and for each midnight in Seoul. */
export function buildIosTimeline(snapshot: WidgetSnapshot, now: number): IosTimelineEntry[] {
  if (snapshot.status !== 'ready') return [createEntry(snapshot, now)];

  const tomorrow = addDays(getSeoulDate(now), 1);
  const midnights = listDates(tomorrow, TIMELINE_DAY_COUNT).map((date) => toEpochMs(date));
  const staleAt = snapshot.writtenAt + SNAPSHOT_MAX_AGE_MS + 1;
  const times = [now, staleAt, ...midnights].sort((first, second) => first - second);
  // The last entry stays on screen indefinitely, so it must not name a day.
  const lastEntry = createEntry(
    { status: 'unavailable', language: snapshot.language },
    toEpochMs(addDays(tomorrow, TIMELINE_DAY_COUNT)),
  );
  return [...times.map((time) => createEntry(snapshot, time)), lastEntry];
}
