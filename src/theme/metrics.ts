export const SPACING = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export type SpacingToken = keyof typeof SPACING;

export const RADIUS = {
  small: 8,
  medium: 12,
  field: 16,
  large: 20,
  extraLarge: 28,
  full: 9999,
};

export const SCREEN_PADDING = SPACING.xl;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.4;
