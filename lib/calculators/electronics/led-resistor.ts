import type { DecimalValue } from '@/lib/numbers/decimal';
import { createMessage, createTextList, type NumberOutput } from '@/lib/text/display-text';
import { createIntegerOutput, createNumberOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineIntegerInput, defineQuantityInput } from '../inputs';
import { encodeResistance } from './color-code';
import { PREFERRED_SERIES, roundUpToSeries } from './preferred-values';
import { createPrefixedOutput } from './si-prefix';

const RATINGS_IN_WATTS = [0.125, 0.25, 0.5, 1, 2, 3, 5, 10, 25, 50, 100];
const RATING_SAFETY_FACTOR = 2;
const MIN_HEADROOM_SHARE = 0.1;
const MAX_EFFICIENT_WATTS = 1;

function createResultOutput(value: DecimalValue, unit: UnitId): NumberOutput {
  return createPrefixedOutput(value, unit, 3);
}

export const ledResistor = defineCalculator({
  inputs: {
    supplyVoltage: defineQuantityInput({
      units: ['volt'],
      min: 0.1,
      max: 1000,
      example: 5,
      isHalfWidth: true,
    }),
    ledCount: defineIntegerInput({ min: 1, max: 100, example: 1, isHalfWidth: true }),
    forwardVoltage: defineQuantityInput({ units: ['volt'], min: 0.1, max: 100, example: 2.1 }),
    forwardCurrent: defineQuantityInput({
      units: ['milliampere', 'ampere'],
      min: 0.01,
      max: 10000,
      example: 20,
    }),
    resistorSeries: defineChoiceInput({ options: ['e12', 'e24', 'e96'] }),
  },
  compute({ supplyVoltage, ledCount, forwardVoltage, forwardCurrent, resistorSeries }) {
    const stringVoltage = forwardVoltage.times(ledCount);
    const headroom = supplyVoltage.minus(stringVoltage);
    if (headroom.lte(0)) {
      return createFieldError('supplyVoltage', 'supplyTooLow', {
        count: ledCount,
        voltage: createNumberOutput(stringVoltage, { unit: 'volt', significantDigits: 6 }),
      });
    }

    const series = PREFERRED_SERIES[resistorSeries];
    const exactOhms = headroom.dividedBy(convertQuantity(forwardCurrent, 'milliampere', 'ampere'));
    const ohms = roundUpToSeries(exactOhms, series);
    const watts = headroom.pow(2).dividedBy(ohms);
    const rating = RATINGS_IN_WATTS.find((candidate) => watts.times(RATING_SAFETY_FACTOR).lte(candidate));
    const outputs = {
      standardResistance: createResultOutput(ohms, 'ohm'),
      exactResistance: createResultOutput(exactOhms, 'ohm'),
      actualCurrent: createResultOutput(
        convertQuantity(headroom.dividedBy(ohms), 'ampere', 'milliampere'),
        'milliampere',
      ),
      resistorPower: createResultOutput(watts, 'watt'),
      recommendedPowerRating:
        rating === undefined ? undefined : createNumberOutput(rating, { unit: 'watt', significantDigits: 3 }),
    };
    const needsDriver =
      headroom.lessThan(supplyVoltage.times(MIN_HEADROOM_SHARE)) || watts.greaterThan(MAX_EFFICIENT_WATTS);
    const valueColors = encodeResistance(ohms, series.digitCount);
    const ledVoltage = createPrefixedOutput(forwardVoltage, 'volt');

    return {
      primaryKey: 'standardResistance',
      outputs,
      summary: createMessage('labels.ledCurrent', { count: ledCount, current: outputs.actualCurrent }),
      detailKeys: ['resistorPower', 'recommendedPowerRating', 'exactResistance'],
      notes: needsDriver ? [createNote('warning', 'useDriver')] : [],
      getVisuals: () => [
        {
          type: 'ledCircuit',
          supplyVoltage: createPrefixedOutput(supplyVoltage, 'volt'),
          resistance: outputs.standardResistance,
          current: outputs.actualCurrent,
          ledCount,
          ledVoltage: createTextList([createIntegerOutput(ledCount), ledVoltage], ' × '),
          bandColors: valueColors ? [...valueColors, series.toleranceColor] : [],
        },
      ],
    };
  },
});
