import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 25, letterSpacing: -0.3 },
  strong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22, letterSpacing: -0.15 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Layouts are designed to hold up to 200% text size. */
export const MAX_FONT_SCALE = 2;
