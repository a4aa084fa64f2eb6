/** Sizes are in points on the phone and CSS pixels on the desktop. */
export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  sheet: 20,
  xl: 24,
  xxl: 32,
} as const;

export const RADII = { xs: 6, sm: 10, md: 14, lg: 18, sheet: 24, pill: 999 } as const;

/** `field` is for actions that are used with gloves on. */
export const TOUCH_TARGETS = { minimum: 48, field: 56 } as const;

export const TYPE_SCALE = {
  display: { fontSize: 36, lineHeight: 42 },
  title: { fontSize: 28, lineHeight: 34 },
  heading: { fontSize: 21, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 17 },
  smallest: { fontSize: 11, lineHeight: 15 },
} as const;
