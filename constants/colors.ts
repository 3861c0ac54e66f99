import type { CategoryId } from './categories';

export type ColorScheme = 'light' | 'dark';

type Accent = {
  light: string;
  dark: string;
  /** Starts the result gradient, which ends at `light` in both schemes. */
  deep: string;
  /** Replaces `light` outside the gradient, where `light` on its own tint has a contrast below 4.5. */
  darkenedLight?: string;
};

export const ACCENTS: Record<CategoryId, Accent> = {
  utility: { light: '#4F46E5', deep: '#312E81', dark: '#A5B4FC' },
  finance: { light: '#047857', deep: '#064E3B', dark: '#34D399', darkenedLight: '#056F51' },
  health: { light: '#BE185D', deep: '#831843', dark: '#F472B6' },
  fitness: { light: '#C2410C', deep: '#7C2D12', dark: '#FB923C', darkenedLight: '#B03C0E' },
  travel: { light: '#0369A1', deep: '#0C4A6E', dark: '#38BDF8' },
  home: { light: '#A16207', deep: '#713F12', dark: '#FACC15', darkenedLight: '#8F560A' },
  vehicle: { light: '#1D4ED8', deep: '#1E3A8A', dark: '#60A5FA' },
  electronics: { light: '#4D7C0F', deep: '#365314', dark: '#A3E635', darkenedLight: '#467010' },
  math: { light: '#6D28D9', deep: '#4C1D95', dark: '#A78BFA' },
  networking: { light: '#0E7490', deep: '#164E63', dark: '#22D3EE', darkenedLight: '#106C87' },
  software: { light: '#475569', deep: '#1E293B', dark: '#94A3B8' },
  fashion: { light: '#86198F', deep: '#581C87', dark: '#E879F9' },
};

export const BRAND_ACCENT_ID: CategoryId = 'utility';

export const SCHEME_COLORS = {
  light: {
    background: '#F1F4F9',
    card: '#FFFFFF',
    field: '#F6F8FC',
    text: '#0B1120',
    secondaryText: '#56647A',
    border: '#0B112014',
    /** The unfilled part of a bar, switch or ring. */
    track: '#E2E8F0',
    onAccent: '#FFFFFF',
    success: '#047857',
    warning: '#B45309',
    error: '#B91C1C',
  },
  dark: {
    background: '#0B1120',
    card: '#17213A',
    field: '#0F1829',
    text: '#F0F4FF',
    secondaryText: '#9AA8C0',
    border: '#FFFFFF17',
    track: '#2A3654',
    onAccent: '#0B1120',
    success: '#34D399',
    warning: '#FBBF24',
    error: '#F87171',
  },
} satisfies Record<ColorScheme, Record<string, string>>;

/** The same in both schemes. */
export const FIXED_COLORS = {
  onGradient: '#FFFFFF',
  /** A control on the gradient. It darkens, because a white tint would lower the text contrast. */
  gradientControl: '#0000002B',
  gradientControlBorder: '#FFFFFF38',
  backdrop: '#020617A6',
};

/** Fills for charts, as [light, dark]; never used for text. */
export const CHART_COLORS = {
  blue: ['#3B82F6', '#60A5FA'],
  teal: ['#0D9488', '#2DD4BF'],
  green: ['#10B981', '#34D399'],
  amber: ['#F59E0B', '#FBBF24'],
  orange: ['#F97316', '#FB923C'],
  red: ['#EF4444', '#F87171'],
  violet: ['#8B5CF6', '#A78BFA'],
  gray: ['#94A3B8', '#64748B'],
} as const;

export type ChartColor = 'accent' | 'mutedAccent' | keyof typeof CHART_COLORS;
