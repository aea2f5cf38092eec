import type { WidgetInfo } from 'react-native-android-widget';

import { PALETTES, type ColorScheme } from '@/lib/theme/palette';
import type { WidgetSnapshot } from '@/lib/widget/snapshot';
import { createWidgetView, type WidgetSize } from '@/lib/widget/view';

import {
  AndroidWidgetLayout,
  COUNT_HEIGHT,
  HEADER_HEIGHT,
  LINE_HEIGHT,
  PADDING,
} from './AndroidWidgetLayout';

/** The receiver names declared in app.config.ts. */
export const ANDROID_WIDGET_SIZES: Record<string, WidgetSize> = {
  TodayCount: 'small',
  TodayList: 'medium',
  MonthCalendar: 'large',
};

/** The weekday row and six weeks. */
const MIN_GRID_HEIGHT = 220;
/** The height between the header and the list. */
const LEADING_CONTENT_HEIGHTS = { small: COUNT_HEIGHT, medium: 0, large: MIN_GRID_HEIGHT };
const MIN_LINE_COUNT = 2;

/** Returns the light and dark elements of a widget, with as many lines as its height holds. */
export function renderAndroidWidget(
  snapshot: WidgetSnapshot,
  now: number,
  { widgetName, height }: Pick<WidgetInfo, 'widgetName' | 'height'>,
): Record<ColorScheme, React.JSX.Element> {
  const size = ANDROID_WIDGET_SIZES[widgetName] ?? 'medium';
  const listHeight = height - 2 * PADDING - HEADER_HEIGHT - LEADING_CONTENT_HEIGHTS[size];
  const lineCount = Math.max(MIN_LINE_COUNT, Math.floor(listHeight / LINE_HEIGHT));
  const view = createWidgetView(snapshot, now, { size, lineCount });
  return {
    light: <AndroidWidgetLayout view={view} size={size} palette={PALETTES.light} />,
    dark: <AndroidWidgetLayout view={view} size={size} palette={PALETTES.dark} />,
  };
}
