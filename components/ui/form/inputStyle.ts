import type { TextStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';
import { TYPOGRAPHY } from '@/lib/theme/typography';

/** A bare text input that fills its row. The container draws the border and shows the focus. */
export const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: MIN_TOUCH_SIZE,
  padding: 0,
  fontFamily: TYPOGRAPHY.body.fontFamily,
  fontSize: TYPOGRAPHY.body.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const satisfies TextStyle;
