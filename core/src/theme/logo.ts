/** The Sidehill mark as SVG paths: a peak, cut by the trail that contours across its slope. */
export const LOGO = {
  viewBox: '0 0 64 64',
  paths: [
    'M26 9 36.5 27 42 20.5 47.2 29.6C36 30.4 23 35.2 8.8 41.8Z',
    'M50.2 34.8 61 54H2.4L4.9 49.2C21 41.3 37 35.4 50.2 34.8Z',
  ],
} as const;
