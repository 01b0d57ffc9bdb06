export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const RADII = {
  badge: 8,
  iconSquare: 12,
  input: 14,
  button: 18,
  card: 20,
  cartBar: 26,
  sheet: 30,
};

export const TOUCH_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 54;

/** The maximum width of a screen's content. */
export const CONTENT_WIDTHS = {form: 640, wide: 1120, full: undefined};
