import { Decimal, type DecimalValue } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import { createNumberOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import type { Table } from '../charts';
import { defineCalculator, type Calculation } from '../define-calculator';
import { defineChoiceInput, defineModeInput, defineNumberInput, defineQuantityInput } from '../inputs';
import { createPrefixedOutput } from './si-prefix';

const REFERENCE_LEVELS = [-20, -10, -6, -3, 0, 3, 6, 10, 20];
const DBM_PER_WATT = 30;
const VALUE_OPTIONS = { min: 1e-15, max: 1e15, isHalfWidth: true };

function convertToDecibels(powerRatio: Decimal): Decimal {
  return new Decimal(Math.log10(powerRatio.toNumber())).times(10);
}

function convertToPowerRatio(decibels: DecimalValue): Decimal {
  // The last digit of a double's power is noise: 10 ** -5 is 0.000009999999999999999.
  return new Decimal(10 ** (Number(decibels) / 10)).toSignificantDigits(15);
}

function convertDbmToWatts(dbm: DecimalValue): Decimal {
  return convertQuantity(convertToPowerRatio(dbm), 'milliwatt', 'watt');
}

function createLevelOutput(level: DecimalValue, unit: UnitId): NumberOutput {
  return createNumberOutput(level, { unit, fractionDigits: 2, isSigned: true });
}

function createRatioOutputs(powerRatio: Decimal): [power: NumberOutput, amplitude: NumberOutput] {
  const precision = { significantDigits: 4 };
  return [
    createNumberOutput(powerRatio, precision),
    createNumberOutput(Math.sqrt(powerRatio.toNumber()), precision),
  ];
}

/** Lists the reference levels with `resultLevel` in order; it replaces a level that would look the same. */
function createLevelTable(
  resultLevel: Decimal,
  headerKeys: string[],
  getCells: (level: number) => NumberOutput[],
): Table {
  const result = resultLevel.toNumber();
  const otherLevels = REFERENCE_LEVELS.filter((level) => !resultLevel.toDecimalPlaces(2).equals(level));
  return {
    type: 'table',
    headers: headerKeys.map((key) => createMessage(key)),
    getRows: () =>
      [...otherLevels, result]
        .sort((a, b) => a - b)
        .map((level) => ({ cells: getCells(level), isHighlighted: level === result })),
  };
}

function describeGain(decibels: Decimal, ratio: Decimal, primaryKey: string): Calculation {
  const [powerRatio, amplitudeRatio] = createRatioOutputs(ratio);
  const change = {
    decibels: createNumberOutput(decibels.abs(), { unit: 'decibel', fractionDigits: 2 }),
    ratio: powerRatio,
  };
  const changeKey = decibels.isNegative() ? 'labels.loss' : 'labels.gain';
  return {
    primaryKey,
    outputs: { gainDecibels: createLevelOutput(decibels, 'decibel'), powerRatio, amplitudeRatio },
    summary: decibels.isZero() ? createMessage('labels.noChange') : createMessage(changeKey, change),
    detailKeys: [],
    getVisuals: () => [
      createLevelTable(
        decibels,
        ['labels.level', 'outputs.powerRatio', 'outputs.amplitudeRatio'],
        (level) => [createLevelOutput(level, 'decibel'), ...createRatioOutputs(convertToPowerRatio(level))],
      ),
    ],
  };
}

function describePowerLevel(dbm: Decimal, watts: Decimal, primaryKey: string): Calculation {
  const levelDbm = createLevelOutput(dbm, 'decibel-milliwatt');
  const power = createPrefixedOutput(watts, 'watt');
  return {
    primaryKey,
    outputs: { levelDbm, levelDbw: createLevelOutput(dbm.minus(DBM_PER_WATT), 'decibel-watt'), power },
    summary: createMessage('labels.powerLevel', { level: levelDbm, power }),
    detailKeys: ['levelDbw'],
    getVisuals: () => [
      createLevelTable(dbm, ['labels.level', 'outputs.power'], (level) => [
        createLevelOutput(level, 'decibel-milliwatt'),
        createPrefixedOutput(convertDbmToWatts(level), 'watt'),
      ]),
    ],
  };
}

export const decibelRatio = defineCalculator({
  inputs: {
    mode: defineModeInput({
      modes: {
        ratioToDecibels: {
          quantityType: defineChoiceInput({ options: ['power', 'amplitude'] }),
          referenceValue: defineNumberInput({ ...VALUE_OPTIONS, example: 1 }),
          measuredValue: defineNumberInput({ ...VALUE_OPTIONS, example: 2 }),
        },
        decibelsToRatio: {
          gainDecibels: defineNumberInput({ min: -300, max: 300, example: 6, unit: 'decibel' }),
        },
        powerToDbm: {
          power: defineQuantityInput({
            units: ['watt', 'milliwatt', 'microwatt', 'kilowatt'],
            min: 1e-21,
            max: 1e9,
            example: 100,
            exampleUnit: 'milliwatt',
          }),
        },
        dbmToPower: {
          levelDbm: defineNumberInput({ min: -180, max: 120, example: 20, unit: 'decibel-milliwatt' }),
        },
      },
    }),
  },
  compute({ mode }) {
    switch (mode.id) {
      case 'ratioToDecibels': {
        const ratio = mode.measuredValue.dividedBy(mode.referenceValue);
        const powerRatio = mode.quantityType === 'power' ? ratio : ratio.pow(2);
        return describeGain(convertToDecibels(powerRatio), powerRatio, 'gainDecibels');
      }
      case 'decibelsToRatio':
        return describeGain(mode.gainDecibels, convertToPowerRatio(mode.gainDecibels), 'powerRatio');
      case 'powerToDbm':
        return describePowerLevel(convertToDecibels(mode.power).plus(DBM_PER_WATT), mode.power, 'levelDbm');
      case 'dbmToPower':
        return describePowerLevel(mode.levelDbm, convertDbmToWatts(mode.levelDbm), 'power');
    }
  },
});
