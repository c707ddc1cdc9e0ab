export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const FONT_SIZES = {
  caption: 12,
  label: 14,
  body: 16,
  subtitle: 18,
  title: 22,
  heading: 26,
  display: 36,
  hero: 48,
} as const;

/** Minimum side of a touch target, in points. */
export const TOUCH_TARGETS = { standard: 44, driving: 52 } as const;

/** Width at which text content stops growing in landscape, in points. */
export const MAX_CONTENT_WIDTH = 520;

/** Height of the tab bar above the bottom safe-area inset, in points. */
export const TAB_BAR_HEIGHT = 58;
