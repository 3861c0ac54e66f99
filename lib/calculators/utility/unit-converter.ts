import type Fraction from 'fraction.js';
import { convertDecimalToFraction, Decimal } from '@/lib/numbers/decimal';
import { createMessage, createUnitSymbol, type Message, type TextOutput } from '@/lib/text/display-text';
import { createCompoundText, createNumberOutput, createTextOutput } from '@/lib/text/outputs';
import { getCompoundUnits, splitCompoundAmount } from '@/lib/units/compound-units';
import { convertAmount, type ConversionFailure } from '@/lib/units/convert';
import { createAmountOutput } from '@/lib/units/equations';
import {
  CONVERTER_UNIT_IDS,
  isUnitId,
  type ConverterUnitId,
  type DimensionId,
  type UnitId,
} from '@/lib/units/unit-table';
import {
  createFieldError,
  createNote,
  defineCalculator,
  type InvalidEvaluation,
  type Note,
} from '../define-calculator';
import { getFieldText } from '../form-values';
import { defineChoiceInput, defineModeInput } from '../inputs';
import type { TextInput } from '../inputs/input';
import { defineAmountInput, isCompoundPace } from './unit-converter-amount';
import { describeConversionRule } from './unit-converter-rule';

const COMPOUND_FRACTION_DIGITS = 2;
/** The decimals of a compound's last part that a 40-digit output below the magnitude limit determines. */
const RELIABLE_FRACTION_DIGITS = 26;
const COMPOUND_MAGNITUDE_LIMIT = 1e9;
const AVERAGE_YEAR_UNITS: UnitId[] = ['month', 'quarter', 'year', 'decade', 'century'];

/** Each source unit is a mode with its own `amount`, because the unit decides how "5:11" is read and shown. */
const SOURCE_MODES = Object.fromEntries(
  CONVERTER_UNIT_IDS.map((unitId) => [unitId, { amount: defineAmountInput(unitId) }]),
) as Record<ConverterUnitId, { amount: TextInput<Fraction> }>;

export function createUnitName(unitId: string): Message {
  return createMessage(`units:names.${unitId}`);
}

export function createDimensionName(dimensionId: DimensionId): Message {
  return createMessage(`units:dimensions.${dimensionId}`);
}

/** Whether the compound form of the output value `amountText` is displayed rounded. */
export function isCompoundRounded(amountText: string, unitId: UnitId): boolean {
  const amount = convertDecimalToFraction(new Decimal(amountText));
  const { parts } = splitCompoundAmount(amount, unitId, RELIABLE_FRACTION_DIGITS);
  return parts.some((part) => part.value.decimalPlaces() > COMPOUND_FRACTION_DIGITS);
}

function describeFailure(failure: ConversionFailure): InvalidEvaluation {
  switch (failure.reason) {
    case 'incompatibleUnits':
      return createFieldError('toUnit', failure.reason);
    case 'belowAbsoluteZero':
      return createFieldError('amount', failure.reason, {
        min: createNumberOutput(failure.min, { unit: failure.unitId }),
      });
    case 'outsideFormulaRange':
      return createFieldError('amount', failure.reason, {
        unit: createUnitName(failure.unitId),
        min: failure.min,
        max: failure.max,
      });
    default:
      return createFieldError('amount', failure.reason);
  }
}

function createCompoundOutput(amount: Fraction, unitId: UnitId): TextOutput | undefined {
  if (!getCompoundUnits(unitId) || amount.abs().gte(COMPOUND_MAGNITUDE_LIMIT)) return undefined;
  const { isNegative, parts } = splitCompoundAmount(amount, unitId, COMPOUND_FRACTION_DIGITS);
  if (parts.every((part) => part.value.isZero())) return undefined;
  const text = parts.map((part) => `${part.value.toFixed()} ${part.unitId}`).join(' ');
  return createTextOutput(isNegative ? `-${text}` : text, {
    display: createCompoundText(amount, unitId, COMPOUND_FRACTION_DIGITS),
  });
}

function listNotes(result: Fraction, fromUnit: UnitId, toUnit: UnitId): Note[] {
  if (toUnit === 'beaufort')
    return [createNote('info', 'beaufortForce', { force: result.round().valueOf() })];
  const dependsOnYearLength = AVERAGE_YEAR_UNITS.includes(fromUnit) !== AVERAGE_YEAR_UNITS.includes(toUnit);
  return dependsOnYearLength ? [createNote('info', 'averageYear')] : [];
}

export const unitConverter = defineCalculator({
  inputs: {
    // History leaves out both units, since the amount and the result name them; only a pace's parts do not.
    fromUnit: {
      ...defineModeInput({ modes: SOURCE_MODES, example: 'centimeter', getOptionLabel: createUnitName }),
      describe: () => undefined,
    },
    toUnit: {
      ...defineChoiceInput({ options: CONVERTER_UNIT_IDS, example: 'foot', getOptionLabel: createUnitName }),
      describe(storedValue) {
        const unitId = getFieldText(storedValue);
        return isUnitId(unitId) && isCompoundPace(unitId) ? createUnitSymbol(unitId) : undefined;
      },
    },
  },
  compute({ fromUnit: { id: fromUnit, amount }, toUnit }) {
    const result = convertAmount(amount, fromUnit, toUnit);
    if (!result.isValid) return describeFailure(result.failure);

    const compoundAmount = createCompoundOutput(result.value, toUnit);
    return {
      primaryKey: compoundAmount ? 'compoundAmount' : 'convertedAmount',
      outputs: { compoundAmount, convertedAmount: createAmountOutput(result.value, toUnit) },
      summary: describeConversionRule(fromUnit, toUnit),
      notes: listNotes(result.value, fromUnit, toUnit),
      cardDetail: createMessage('labels.fromAmount', { amount: createAmountOutput(amount, fromUnit) }),
    };
  },
});
