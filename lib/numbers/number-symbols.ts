import { memoize } from '@/lib/memoize';

export type NumberSymbols = {
  decimalSeparator: string;
  groupSeparator: string;
  /** Digits per group after the rightmost group: 2 in India, otherwise 3. */
  secondaryGroupSize: number;
  /** Whether 1234 is grouped; Spanish and Italian start at five digits. */
  groupsFourDigits: boolean;
};

export const NO_BREAK_SPACE = '\u00A0';

/** Space Grotesk has no glyph for U+202F, which Intl uses in French numbers and English times. */
export function replaceNarrowSpaces(text: string): string {
  return text.replace(/\u202F/g, NO_BREAK_SPACE);
}

/** Reads the symbols from formatted samples, because iOS has no NumberFormat.formatToParts. */
export const getNumberSymbols = memoize((locale: string): NumberSymbols => {
  const numberFormat = new Intl.NumberFormat(locale);
  const sample = replaceNarrowSpaces(numberFormat.format(1234567.5));
  const separators = sample.replace(/\d/g, '');
  const groupSeparator = separators[0];
  return {
    decimalSeparator: separators[separators.length - 1],
    groupSeparator,
    secondaryGroupSize: sample.split(groupSeparator)[1].length,
    groupsFourDigits: numberFormat.format(1234).length > 4,
  };
});
