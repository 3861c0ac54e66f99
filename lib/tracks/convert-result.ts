import { convertDecimalToFraction, convertFractionToDecimal, Decimal } from '@/lib/numbers/decimal';
import { getCurrencySymbol, roundForDisplay } from '@/lib/numbers/format-number';
import type { ResultSnapshot } from '@/lib/results/saved-result';
import type { NumberOutput } from '@/lib/text/display-text';
import type { Formatter } from '@/lib/text/formatter';
import { convertAmount } from '@/lib/units/convert';
import { areUnitsCompatible, isUnitId, UNIT_IDS, type UnitId } from '@/lib/units/unit-table';
import type { TrackSettings } from './track';
import { getTrackUnit, type TrackUnit } from './track-unit';
import { isValueInRange, MAX_FRACTION_DIGITS } from './track-value';

type Result = Pick<ResultSnapshot, 'primaryOutput' | 'currencyCode'>;

const CONVERTED_FRACTION_DIGITS = 2;

/** Returns the units whose symbol or name is `text`. Case decides only between symbols such as mL and ML. */
function findUnitsByText(text: string, unitIds: readonly UnitId[], { translate }: Formatter): UnitId[] {
  const exactIds = unitIds.filter((unitId) => translate(`units:symbols.${unitId}`) === text);
  if (exactIds.length > 0) return exactIds;
  return unitIds.filter((unitId) =>
    [unitId, translate(`units:symbols.${unitId}`), translate(`units:names.${unitId}`)].some(
      (spelling) => spelling.toLowerCase() === text.toLowerCase(),
    ),
  );
}

function convertUnit(
  value: string,
  fromUnit: UnitId,
  unit: TrackUnit,
  formatter: Formatter,
): Decimal | undefined {
  let toUnit = unit.type === 'physical' ? unit.unitId : undefined;
  if (unit.type === 'text') {
    const compatibleIds = UNIT_IDS.filter((unitId) => areUnitsCompatible(unitId, fromUnit));
    toUnit = findUnitsByText(unit.text, compatibleIds, formatter).at(0);
  }
  const result = toUnit && convertAmount(convertDecimalToFraction(new Decimal(value)), fromUnit, toUnit);
  return result?.isValid ? convertFractionToDecimal(result.value) : undefined;
}

function convertNumber(output: NumberOutput, unit: TrackUnit, formatter: Formatter): Decimal | undefined {
  // An entry covers one day, so a daily rate is that day's amount.
  const fromUnit = output.unit === 'kilocalorie-per-day' ? 'kilocalorie' : output.unit;
  if (fromUnit !== undefined) {
    return isUnitId(fromUnit) ? convertUnit(output.value, fromUnit, unit, formatter) : undefined;
  }
  const acceptsPlainNumber =
    (unit.type === 'count' && unit.key === output.unitLabel) ||
    (unit.type === 'text' && findUnitsByText(unit.text, UNIT_IDS, formatter).length === 0);
  return acceptsPlainNumber ? new Decimal(output.value) : undefined;
}

function isSameCurrency(currencyCode: string, unit: TrackUnit, locale: string): boolean {
  if (unit.type === 'currency') return unit.currencyCode === currencyCode;
  if (unit.type !== 'text') return false;
  return unit.text.toUpperCase() === currencyCode || unit.text === getCurrencySymbol(locale, currencyCode);
}

function convertOutput(result: Result, unit: TrackUnit, formatter: Formatter): Decimal | undefined {
  const output = result.primaryOutput;
  switch (output.type) {
    case 'number': {
      const value = convertNumber(output, unit, formatter);
      if (value?.equals(output.value)) return new Decimal(roundForDisplay(value, output));
      return value?.toDecimalPlaces(CONVERTED_FRACTION_DIGITS);
    }
    case 'duration':
      return convertUnit(output.value, 'second', unit, formatter)?.toDecimalPlaces(CONVERTED_FRACTION_DIGITS);
    case 'money': {
      const isAccepted = isSameCurrency(output.currencyCode ?? result.currencyCode, unit, formatter.locale);
      return isAccepted ? new Decimal(output.value) : undefined;
    }
    default:
      return undefined;
  }
}

/** Returns the primary output of `result` in the unit of `track`, or undefined when it cannot be logged there. */
export function convertResultToTrackValue(
  result: Result,
  track: Pick<TrackSettings, 'unit' | 'template'>,
  formatter: Formatter,
): number | undefined {
  const converted = convertOutput(result, getTrackUnit(track), formatter);
  const value = converted?.toDecimalPlaces(MAX_FRACTION_DIGITS).toNumber();
  return value !== undefined && isValueInRange(value) ? value : undefined;
}
