export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = {
  inlineField: 10,
  control: 14,
  banner: 16,
  group: 20,
  sheet: 28,
  full: 999,
} as const;

export const TOUCH_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 60;
/** Bottom padding that lets scrolling content clear the floating tab bar. */
export const TAB_BAR_CLEARANCE = 100;

/** Embedded by the expo-font config plugin in weights 400, 500 and 600. */
export const FONT_FAMILY = 'IBM Plex Sans Arabic';

export type FontWeight = '400' | '500' | '600';

interface TextMetrics {
  size: number;
  weight: FontWeight;
  latinLineHeight: number;
  arabicLineHeight: number;
  latinTracking: number;
}

function createMetrics(
  size: number,
  weight: FontWeight,
  [latinLineHeight, arabicLineHeight]: [number, number],
  latinTracking = 0,
): TextMetrics {
  return { size, weight, latinLineHeight, arabicLineHeight, latinTracking };
}

export const TEXT_VARIANTS = {
  clock: createMetrics(88, '500', [96, 96], -3),
  display: createMetrics(44, '600', [52, 52], -1.2),
  largeTitle: createMetrics(32, '600', [40, 48], -0.6),
  title: createMetrics(22, '600', [28, 34], -0.3),
  headline: createMetrics(17, '600', [22, 26]),
  body: createMetrics(16, '400', [22, 25]),
  subhead: createMetrics(14, '400', [20, 22]),
  footnote: createMetrics(13, '400', [18, 20]),
  caption: createMetrics(12, '500', [16, 18]),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
