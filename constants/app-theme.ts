import type { CategoryId } from './categories';
import {
  ACCENTS,
  CHART_COLORS,
  FIXED_COLORS,
  SCHEME_COLORS,
  type ChartColor,
  type ColorScheme,
} from './colors';
import { TYPEFACES, type FontStyles, type TypefaceId } from './fonts';

export type ThemeOptions = { scheme: ColorScheme; accentId: CategoryId; typefaceId: TypefaceId };

export type ColorName =
  | keyof typeof SCHEME_COLORS.light
  | keyof typeof FIXED_COLORS
  | 'accent'
  /** The background of accent text and icons. */
  | 'accentTint'
  /** Text on a white control inside the gradient. */
  | 'deepAccent';

export type Theme = ThemeOptions & {
  colors: Record<ColorName, string>;
  chartColors: Record<ChartColor, string>;
  gradient: readonly [string, string];
  fonts: FontStyles;
};

const themesByKey = new Map<string, Theme>();

/** Appends an alpha channel to a #RRGGBB color. */
export function addOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function createTheme({ scheme, accentId, typefaceId }: ThemeOptions): Theme {
  const { deep, light, dark, darkenedLight = light } = ACCENTS[accentId];
  const isDark = scheme === 'dark';
  const accent = isDark ? dark : darkenedLight;
  const chartEntries = Object.entries(CHART_COLORS).map(([name, pair]) => [name, pair[isDark ? 1 : 0]]);
  return {
    scheme,
    accentId,
    typefaceId,
    colors: {
      ...SCHEME_COLORS[scheme],
      ...FIXED_COLORS,
      accent,
      accentTint: addOpacity(accent, isDark ? 0.14 : 0.1),
      deepAccent: deep,
    },
    chartColors: { ...Object.fromEntries(chartEntries), accent, mutedAccent: addOpacity(accent, 0.35) },
    gradient: [deep, light],
    fonts: TYPEFACES[typefaceId],
  };
}

/** Returns the same object for equal options, so that styles can be cached by theme. */
export function getTheme(options: ThemeOptions): Theme {
  const key = `${options.scheme} ${options.accentId} ${options.typefaceId}`;
  const theme = themesByKey.get(key) ?? createTheme(options);
  themesByKey.set(key, theme);
  return theme;
}
