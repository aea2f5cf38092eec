import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { getContentColor, type ContentColor } from '@/lib/theme/palette';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/lib/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'center' | 'right';
  /** Gives digits equal widths, so that amounts line up. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        isTabular && styles.tabular,
        { color: getContentColor(palette, color), textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, tabular: { fontVariant: ['tabular-nums'] } });
