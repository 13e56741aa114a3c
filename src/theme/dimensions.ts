export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export type SpacingName = keyof typeof spacing;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, full: 999 };

export const sizes = {
  touchTarget: 44,
  largeControl: 52,
  header: 52,
  listItem: 56,
  tabBar: 56,
  formWidth: 440,
  readingWidth: 640,
  pageWidth: 1120,
  tabletShortSide: 600,
};

export const motion = { fastMs: 120, normalMs: 200, slowMs: 320, pressScale: 0.97 };
