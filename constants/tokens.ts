export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { field: 12, card: 16, panel: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Content is centered at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export type FontWeight = 'regular' | 'medium' | 'bold';

type TextVariantSpec = { size: number; lineHeight: number; weight: FontWeight; letterSpacing?: number };

export const TEXT_VARIANTS = {
  result: { size: 40, lineHeight: 48, weight: 'bold', letterSpacing: -1 },
  tabTitle: { size: 28, lineHeight: 34, weight: 'bold', letterSpacing: -0.6 },
  cardValue: { size: 24, lineHeight: 30, weight: 'bold', letterSpacing: -0.5 },
  title: { size: 19, lineHeight: 25, weight: 'bold', letterSpacing: -0.2 },
  section: { size: 17, lineHeight: 23, weight: 'bold' },
  body: { size: 15, lineHeight: 21, weight: 'regular' },
  strong: { size: 15, lineHeight: 21, weight: 'bold' },
  label: { size: 13, lineHeight: 18, weight: 'medium' },
  caption: { size: 12, lineHeight: 16, weight: 'regular' },
  overline: { size: 12, lineHeight: 16, weight: 'bold', letterSpacing: 0.8 },
} satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
