import { Decimal } from '@/lib/numbers/decimal';
import { createMessage, createTextList, type NumberOutput } from '@/lib/text/display-text';
import { createNumberOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import type { Table } from '../charts';
import { createFieldError, defineCalculator, type Calculation } from '../define-calculator';
import { defineChoiceInput, defineModeInput, defineNumberInput, defineQuantityInput } from '../inputs';
import { createCentimeterOutput, createSystemRows, NEIGHBOR_HEADERS, roundToSizeStep } from './size-table';

/** Relates a foot length in centimeters to an unrounded size (ISO 19407). */
type Scale = { getSize: (length: Decimal) => Decimal; getLength: (size: Decimal) => Decimal };

const PARIS_POINT_SCALE: Scale = {
  getSize: (length) => length.times(1.5).plus(2),
  getLength: (size) => size.minus(2).dividedBy(1.5),
};
const BARLEYCORN_SCALE: Scale = {
  getSize: (length) => convertQuantity(length.times(3), 'centimeter', 'inch').minus(23),
  getLength: (size) => convertQuantity(size.plus(23), 'inch', 'centimeter').dividedBy(3),
};
const CENTIMETER_SCALE: Scale = { getSize: (length) => length, getLength: (size) => size };

const SYSTEMS = {
  europe: { scale: PARIS_POINT_SCALE, offset: 0, step: 0.5 },
  unitedKingdom: { scale: BARLEYCORN_SCALE, offset: 0, step: 0.5 },
  unitedStatesMen: { scale: BARLEYCORN_SCALE, offset: 1, step: 0.5 },
  unitedStatesWomen: { scale: BARLEYCORN_SCALE, offset: 2, step: 0.5 },
  japan: { scale: CENTIMETER_SCALE, offset: 0, step: 0.5 },
  russia: { scale: PARIS_POINT_SCALE, offset: -1, step: 0.5 },
  brazil: { scale: PARIS_POINT_SCALE, offset: -2, step: 1 },
};
type SystemId = keyof typeof SYSTEMS;
const SYSTEM_IDS = Object.keys(SYSTEMS) as SystemId[];

const MIN_LENGTH = new Decimal(21);
const MAX_LENGTH = new Decimal(33);
const NEIGHBOR_LENGTH_OFFSETS = [-0.5, 0, 0.5];

function getUnroundedSize(systemId: SystemId, length: Decimal): Decimal {
  const { scale, offset } = SYSTEMS[systemId];
  return scale.getSize(length).plus(offset);
}

/** Rounds to a half size; a system of whole sizes then rounds that up. */
function createSizeOutput(systemId: SystemId, length: Decimal): NumberOutput {
  const halfSize = roundToSizeStep(getUnroundedSize(systemId, length), 0.5);
  return createNumberOutput(halfSize.toNearest(SYSTEMS[systemId].step, Decimal.ROUND_CEIL), {
    maxFractionDigits: 1,
  });
}

/** Returns the foot length of `size`, or undefined when it is not an adult size of that system. */
function findFootLength(systemId: SystemId, size: Decimal): Decimal | undefined {
  const { scale, offset, step } = SYSTEMS[systemId];
  const length = scale.getLength(size.minus(offset));
  return size.mod(step).isZero() && length.gte(MIN_LENGTH) && length.lte(MAX_LENGTH) ? length : undefined;
}

function describeSizeRange(systemId: SystemId): { min: NumberOutput; max: NumberOutput } {
  const { step } = SYSTEMS[systemId];
  return {
    min: createNumberOutput(getUnroundedSize(systemId, MIN_LENGTH).toNearest(step, Decimal.ROUND_CEIL)),
    max: createNumberOutput(getUnroundedSize(systemId, MAX_LENGTH).toNearest(step, Decimal.ROUND_FLOOR)),
  };
}

function createSystemTable(length: Decimal, targetId: SystemId, lengthUnit: UnitId): Table {
  const lengths = NEIGHBOR_LENGTH_OFFSETS.map((offset) => length.plus(offset));
  return {
    type: 'table',
    headers: NEIGHBOR_HEADERS,
    getRows: () => [
      ...createSystemRows(SYSTEM_IDS, targetId, (systemId) =>
        lengths.map((value) => createSizeOutput(systemId, value)),
      ),
      {
        cells: [
          createMessage('inputs.footLength'),
          ...lengths.map((value) => createCentimeterOutput(value, lengthUnit)),
        ],
      },
    ],
  };
}

function convertFootLength(length: Decimal, targetId: SystemId, lengthUnit: UnitId): Calculation {
  const referenceFootLength = createCentimeterOutput(length, lengthUnit);
  const targetName = createMessage(`options.${targetId}`);
  return {
    primaryKey: 'convertedSize',
    outputs: {
      convertedSize: createSizeOutput(targetId, length),
      referenceFootLength,
      europeSize: createSizeOutput('europe', length),
      unitedKingdomSize: createSizeOutput('unitedKingdom', length),
      unitedStatesMenSize: createSizeOutput('unitedStatesMen', length),
      unitedStatesWomenSize: createSizeOutput('unitedStatesWomen', length),
      japanSize: createSizeOutput('japan', length),
      russiaSize: createSizeOutput('russia', length),
      brazilSize: createSizeOutput('brazil', length),
    },
    summary: createTextList([targetName, createMessage('summary', { length: referenceFootLength })]),
    cardDetail: targetName,
    detailKeys: [],
    getVisuals: () => [createSystemTable(length, targetId, lengthUnit)],
  };
}

function defineSizeInputs(example: number) {
  return {
    size: defineNumberInput({
      min: 1,
      max: 55,
      belowMinErrorKey: 'adultSizesOnly',
      aboveMaxErrorKey: 'adultSizesOnly',
      example,
    }),
  };
}

export const shoeSize = defineCalculator({
  inputs: {
    sourceSystem: defineModeInput({
      example: 'europe',
      modes: {
        footLength: {
          footLength: defineQuantityInput({
            units: ['centimeter', 'millimeter', 'inch'],
            min: MIN_LENGTH.toNumber(),
            max: MAX_LENGTH.toNumber(),
            example: 26.5,
            usUnit: 'inch',
            usExample: 10.5,
          }),
        },
        europe: defineSizeInputs(42),
        unitedKingdom: defineSizeInputs(8.5),
        unitedStatesMen: defineSizeInputs(9.5),
        unitedStatesWomen: defineSizeInputs(8),
        japan: defineSizeInputs(26.5),
        russia: defineSizeInputs(41),
        brazil: defineSizeInputs(40),
      },
    }),
    targetSystem: defineChoiceInput({ options: SYSTEM_IDS, example: 'unitedStatesMen' }),
  },
  compute({ sourceSystem, targetSystem }, { getUnit, measurementSystem }) {
    if (sourceSystem.id === 'footLength')
      return convertFootLength(sourceSystem.footLength, targetSystem, getUnit('footLength'));

    const length = findFootLength(sourceSystem.id, sourceSystem.size);
    if (length)
      return convertFootLength(length, targetSystem, measurementSystem === 'us' ? 'inch' : 'centimeter');
    const errorKey = SYSTEMS[sourceSystem.id].step === 1 ? 'wholeSizeRange' : 'halfSizeRange';
    return createFieldError('size', errorKey, describeSizeRange(sourceSystem.id));
  },
});
