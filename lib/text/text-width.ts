const NARROW_CHARACTER_PATTERN = /[ \u00A0.,:;'’|!ijlIt()/]/;
const WIDE_CHARACTER_PATTERN = /[\u2E80-\uFFEF—%mwMWЖШЩМЮжшщмю]/;

/** Estimates the width of bold text in multiples of its font size, erring on the wide side. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    if (NARROW_CHARACTER_PATTERN.test(character)) width += 0.33;
    else width += WIDE_CHARACTER_PATTERN.test(character) ? 1 : 0.62;
  }
  return width;
}

/** Returns the largest whole font size, from `minSize` to `maxSize`, at which text fits `availableWidth`. */
export function fitFontSize(
  textWidth: number,
  availableWidth: number,
  minSize: number,
  maxSize: number,
): number {
  if (availableWidth === 0) return maxSize;
  return Math.max(minSize, Math.min(maxSize, Math.floor(availableWidth / textWidth)));
}
