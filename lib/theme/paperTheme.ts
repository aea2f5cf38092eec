import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { PALETTES, type ColorScheme } from './palette';
import { FONT_FAMILIES } from './typography';

export function createPaperTheme(colorScheme: ColorScheme): MD3Theme {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[colorScheme];
  const { surface, primary, onPrimary } = palette;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary,
      onPrimary,
      primaryContainer: primary,
      onPrimaryContainer: onPrimary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: palette.pressed,
      onSecondaryContainer: palette.text,
      background: palette.background,
      onBackground: palette.text,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.pressed,
      onSurfaceVariant: palette.mutedText,
      inverseSurface: primary,
      inverseOnSurface: onPrimary,
      inversePrimary: PALETTES[colorScheme === 'dark' ? 'light' : 'dark'].tones.visit.foreground,
      outline: palette.controlOutline,
      outlineVariant: palette.outline,
      error: palette.tones.danger.foreground,
      errorContainer: palette.tones.danger.container,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
