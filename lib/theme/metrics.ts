export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 12, card: 20, pill: 999 } as const;
export const PAGE_PADDING = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 60;
