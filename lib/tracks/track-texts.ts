import { formatMoney, formatNumber } from '@/lib/numbers/format-number';
import { NO_BREAK_SPACE } from '@/lib/numbers/number-symbols';
import { createMessage, createUnitSymbol } from '@/lib/text/display-text';
import type { Formatter, TextSegment } from '@/lib/text/formatter';
import type { TrackSettings } from './track';
import { getTrackUnit } from './track-unit';
import { MAX_FRACTION_DIGITS } from './track-value';

export type TrackTexts = {
  name: string;
  /** The unit on its own, as a field shows it. */
  unit: string;
  /** Without the unit; money keeps its symbol. */
  formatValue: (value: number) => string;
  /** With the unit. */
  formatAmount: (value: number) => string;
  formatAmountSegments: (value: number) => TextSegment[];
  /** Signed, without the unit: "+250". */
  formatStep: (step: number) => string;
};

/** A count that selects the general plural form in every language. */
const GENERAL_PLURAL_COUNT = 10;

export function createTrackTexts(
  track: Pick<TrackSettings, 'name' | 'unit' | 'template'>,
  { locale, formatText, translate }: Formatter,
): TrackTexts {
  const unit = getTrackUnit(track);
  const precision = { maxFractionDigits: MAX_FRACTION_DIGITS };

  function formatUnit(count: number): string {
    switch (unit.type) {
      case 'physical':
        return formatText(createUnitSymbol(unit.unitId));
      case 'count':
        return formatText(createMessage(`tracks:countUnits.${unit.key}`, { count }));
      case 'currency':
        return unit.currencyCode;
      case 'text':
        return unit.text;
    }
  }

  function formatValue(value: number): string {
    if (unit.type !== 'currency') return formatNumber(value, locale, precision);
    const hasCents = /^\d+\.\d\d?$/.test(String(value));
    return formatMoney(value, locale, unit.currencyCode, hasCents ? { fractionDigits: 2 } : precision);
  }

  function formatAmountSegments(value: number): TextSegment[] {
    const valueSegment = { text: formatValue(value), isUnit: false };
    const unitText = unit.type === 'currency' ? '' : formatUnit(value);
    // A symbol stays with its number; a word may be long, so it can wrap.
    const space = unit.type === 'physical' ? NO_BREAK_SPACE : ' ';
    return unitText ? [valueSegment, { text: space + unitText, isUnit: true }] : [valueSegment];
  }

  return {
    name: track.name ?? (track.template ? translate(`tracks:templates.${track.template.id}`) : ''),
    unit: formatUnit(GENERAL_PLURAL_COUNT),
    formatValue,
    formatAmountSegments,
    formatAmount: (value) =>
      formatAmountSegments(value)
        .map((segment) => segment.text)
        .join(''),
    formatStep: (step) => (step > 0 ? '+' : '') + formatNumber(step, locale, precision),
  };
}
