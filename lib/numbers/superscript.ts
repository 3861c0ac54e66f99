const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export function formatSuperscript(exponent: number | string): string {
  return String(exponent).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}
