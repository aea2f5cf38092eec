import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import type { ColorScheme } from '@/lib/theme/palette';
import type { WidgetSnapshot } from '@/lib/widget/snapshot';
import type { WidgetSize } from '@/lib/widget/view';
import { renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';

type Edges<Value = number> = Record<'top' | 'right' | 'bottom' | 'left', Value>;
type Length = number | 'match_parent' | 'wrap_content';

export interface AndroidNode {
  type: string;
  props: {
    width?: Length;
    height?: Length;
    weight?: number;
    orientation?: 'HORIZONTAL' | 'VERTICAL';
    gravity?: number;
    separator?: { size: number };
    padding?: Edges;
    margin?: Edges;
    backgroundColor?: string;
    borderWidth?: Edges;
    borderColor?: Edges<string>;
    borderRadius?: { topLeft: number };
    text?: string;
    color?: string;
    fontSize?: number;
    fontWeight?: string;
    maxLines?: number;
    clickAction?: string;
    clickActionData?: { uri: string };
    accessibilityLabel?: string;
  };
  children: AndroidNode[];
}

/** Typical sizes in dp on a four-column launcher. */
export const ANDROID_WIDGETS = {
  small: { widgetName: 'TodayCount', width: 164, height: 176 },
  medium: { widgetName: 'TodayList', width: 344, height: 176 },
  large: { widgetName: 'MonthCalendar', width: 344, height: 376 },
};

/** Returns the tree that the library passes to its native module. */
export function renderAndroidTree(
  snapshot: WidgetSnapshot,
  now: number,
  size: WidgetSize,
  colorScheme: ColorScheme,
): AndroidNode {
  return buildWidgetTree(
    renderAndroidWidget(snapshot, now, ANDROID_WIDGETS[size])[colorScheme],
  ) as AndroidNode;
}
