export const MIN_BASE = 2;
export const MAX_BASE = 36;
export const BASES = Array.from({ length: MAX_BASE - MIN_BASE + 1 }, (_, index) => MIN_BASE + index);
export const COMMON_BASES = [2, 8, 10, 16];
export const DIGIT_CHARACTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A number as written in one base, with upper-case digits: −1.2(34) repeats "34" after the "2". */
export type Numeral = {
  base: number;
  isNegative: boolean;
  integerDigits: string;
  fractionDigits: string;
  repeatingDigits: string;
  /** Whether further digits follow `fractionDigits` that are not written. */
  isTruncated: boolean;
};

export function countDigits({ integerDigits, fractionDigits, repeatingDigits }: Numeral): number {
  return integerDigits.length + fractionDigits.length + repeatingDigits.length;
}

/** Returns locale-neutral text without grouping: "-1.2(34)" or "0.0001…". `prefix` follows the sign. */
export function formatNumeral(numeral: Numeral, prefix = ''): string {
  const { isNegative, integerDigits, fractionDigits, repeatingDigits, isTruncated } = numeral;
  const fractionText =
    fractionDigits + (repeatingDigits && `(${repeatingDigits})`) + (isTruncated ? '…' : '');
  return (isNegative ? '-' : '') + prefix + integerDigits + (fractionText && `.${fractionText}`);
}

/** The inverse of formatNumeral without a prefix. It validates nothing; typed text goes to parseNumeral. */
export function splitNumeralText(text: string, base: number): Numeral {
  const [integerText, fractionText = ''] = text.split('.');
  const [fractionDigits, repeatingDigits = ''] = fractionText.replace(/[)…]$/, '').split('(');
  return {
    base,
    isNegative: text.startsWith('-'),
    integerDigits: integerText.replace('-', ''),
    fractionDigits,
    repeatingDigits,
    isTruncated: text.endsWith('…'),
  };
}
