export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { button: 10, card: 12, input: 15, panel: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const TRANSITION_MS = 200;

/** Text follows the system font scale up to this factor. */
export const MAX_FONT_SCALE = 2;
/** A header never scrolls away and shares its row with controls, so its text grows less. */
export const MAX_HEADER_FONT_SCALE = 1.2;

/** One family with every weight, so that the system's Japanese fallback takes the same weight. */
export const FONT_FAMILY = 'Mulish';

export const fontWeights = { regular: '400', semibold: '600', bold: '700', extraBold: '800' } as const;

export const fontSizes = {
  caption: { fontSize: 12, lineHeight: 17 },
  small: { fontSize: 13, lineHeight: 19 },
  body: { fontSize: 15, lineHeight: 22 },
  large: { fontSize: 17, lineHeight: 24 },
  title: { fontSize: 20, lineHeight: 27 },
  display: { fontSize: 30, lineHeight: 38 },
} as const;
