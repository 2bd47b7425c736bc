export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 };

export const MIN_TOUCH_TARGET = 44;

/** The maximum width of a single content column. */
export const MAX_CONTENT_WIDTH = 640;

/** The window width from which a screen may use two columns. */
export const TABLET_MIN_WIDTH = 720;

/** The font scale limit for text in fixed-size chrome: headers, tabs, figures and segments. */
export const MAX_CHROME_FONT_SCALE = 1.3;

export const FIGURE_FONT_FAMILY = 'BarlowCondensed_600SemiBold';
