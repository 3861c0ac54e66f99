import type Fraction from 'fraction.js';
import { convertDecimalToFraction, convertFractionToDecimal, Decimal } from '@/lib/numbers/decimal';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { MAX_NUMBER_TEXT_LENGTH } from '@/lib/numbers/parse-number';
import { getUnitFactor } from './unit-scale';
import type { UnitId } from './unit-table';

export type CompoundFailure =
  | { reason: 'compoundNotSupported' }
  | { reason: 'compoundFormat' }
  /** The part in `unitId` must be less than `limit`. */
  | { reason: 'compoundPartTooLarge'; unitId: UnitId; limit: number };

export type ParsedCompoundAmount =
  { isValid: true; value: Fraction } | { isValid: false; failure: CompoundFailure };

export type CompoundAmount = { isNegative: boolean; parts: { unitId: UnitId; value: Decimal }[] };

const COMPOUND_UNITS: Partial<Record<UnitId, UnitId[]>> = {
  foot: ['foot', 'inch'],
  stone: ['stone', 'pound'],
  pound: ['pound', 'ounce'],
  day: ['day', 'hour', 'minute'],
  hour: ['hour', 'minute', 'second'],
  minute: ['minute', 'second'],
  'minute-per-kilometer': ['minute', 'second'],
  'minute-per-mile': ['minute', 'second'],
  'minute-per-100-meter': ['minute', 'second'],
  'minute-per-100-yard': ['minute', 'second'],
  'minute-per-500-meter': ['minute', 'second'],
  degree: ['degree', 'arc-minute', 'arc-second'],
};

const COLON_FORM_PATTERN = /^-?(?:\d+:)+\d+(?:\.\d+)?$/;
const FEET_AND_INCHES_PATTERN = /^(-?\d+)['′] ?(\d{1,2}(?:[.,]\d+)?)["″”]?$/;

/** Returns the units of the parts, largest first, or undefined when `unitId` has no compound form. */
export function getCompoundUnits(unitId: UnitId): UnitId[] | undefined {
  return COMPOUND_UNITS[unitId];
}

function getUnitRatio(numeratorUnit: UnitId, denominatorUnit: UnitId): Fraction {
  return getUnitFactor(numeratorUnit).div(getUnitFactor(denominatorUnit));
}

function sumParts(partValues: Fraction[], partUnits: UnitId[]): ParsedCompoundAmount {
  let total = partValues[0];
  for (let index = 1; index < partValues.length; index += 1) {
    const unitId = partUnits[index];
    const limit = getUnitRatio(partUnits[index - 1], unitId);
    if (partValues[index].gte(limit)) {
      return { isValid: false, failure: { reason: 'compoundPartTooLarge', unitId, limit: limit.valueOf() } };
    }
    total = total.add(partValues[index].mul(getUnitRatio(unitId, partUnits[0])));
  }
  return { isValid: true, value: total };
}

/** Returns a compound amount with colons and a decimal dot, or undefined when `text` has another form. */
export function normalizeCompoundText(text: string, unitId: UnitId): string | undefined {
  const normalizedText = normalizeCharacters(text);
  const colonText =
    unitId === 'foot' ? normalizedText.replace(FEET_AND_INCHES_PATTERN, '$1:$2') : normalizedText;
  return colonText.includes(':') ? colonText.replace(',', '.') : undefined;
}

/** Reads "5:11", "-33:51:35.9" or 5'11" as an amount in `unitId`. Returns undefined for any other form. */
export function parseCompoundAmount(text: string, unitId: UnitId): ParsedCompoundAmount | undefined {
  const colonText = normalizeCompoundText(text, unitId);
  if (colonText === undefined) return undefined;

  const partUnits = getCompoundUnits(unitId);
  if (!partUnits) return { isValid: false, failure: { reason: 'compoundNotSupported' } };

  const partTexts = colonText.replace('-', '').split(':');
  const isWellFormed =
    colonText.length <= MAX_NUMBER_TEXT_LENGTH &&
    COLON_FORM_PATTERN.test(colonText) &&
    partTexts.length <= partUnits.length;
  if (!isWellFormed) return { isValid: false, failure: { reason: 'compoundFormat' } };

  const partValues = partTexts.map((partText) => convertDecimalToFraction(new Decimal(partText)));
  const magnitude = sumParts(partValues, partUnits);
  return magnitude.isValid && colonText.startsWith('-')
    ? { isValid: true, value: magnitude.value.neg() }
    : magnitude;
}

/**
 * Splits `value` into non-negative parts. The last part is rounded half-up before the split, so that
 * "5 ft 12 in" cannot occur. A unit without a compound form has one part.
 */
export function splitCompoundAmount(value: Fraction, unitId: UnitId, fractionDigits: number): CompoundAmount {
  const partUnits = getCompoundUnits(unitId);
  if (!partUnits) {
    const magnitude = value.abs().round(fractionDigits);
    return {
      isNegative: value.lt(0) && magnitude.gt(0),
      parts: [{ unitId, value: convertFractionToDecimal(magnitude) }],
    };
  }

  const lastUnit = partUnits[partUnits.length - 1];
  const total = value.abs().mul(getUnitRatio(partUnits[0], lastUnit)).round(fractionDigits);
  let remainder = total;
  const parts = partUnits.map((partUnit) => {
    const partSize = getUnitRatio(partUnit, lastUnit);
    const partValue = partUnit === lastUnit ? remainder : remainder.div(partSize).floor();
    remainder = remainder.sub(partValue.mul(partSize));
    return { unitId: partUnit, value: convertFractionToDecimal(partValue) };
  });
  return { isNegative: value.lt(0) && total.gt(0), parts };
}
