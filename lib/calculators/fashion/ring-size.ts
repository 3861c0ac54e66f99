import { Decimal } from '@/lib/numbers/decimal';
import { createMessage, type OutputValue } from '@/lib/text/display-text';
import { createNumberOutput, createQuantityOutput, createTextOutput } from '@/lib/text/outputs';
import type { UnitId } from '@/lib/units/unit-table';
import { createFieldError, defineCalculator, type Calculation } from '../define-calculator';
import { defineChoiceInput, defineModeInput, defineNumberInput, defineQuantityInput } from '../inputs';
import {
  BRITISH_INDEXES_BY_LABEL,
  createRing,
  formatBritishSize,
  getRingOfSize,
  getRingSize,
  getSizeRange,
  isSupportedRing,
  RING_SYSTEM_IDS,
  type Ring,
  type RingSystemId,
} from './ring-scales';
import { defineSizeLabelInput } from './size-label';
import { createSystemRows } from './size-table';

function createSizeOutput(systemId: RingSystemId, ring: Ring): OutputValue {
  const size = getRingSize(systemId, ring);
  return systemId === 'unitedKingdom'
    ? createTextOutput(formatBritishSize(size.toNumber()))
    : createNumberOutput(size, { maxFractionDigits: 2 });
}

function convertRing(ring: Ring, targetId: RingSystemId, displayUnit: UnitId): Calculation {
  const format = {
    unit: 'millimeter',
    displayUnit,
    fractionDigits: displayUnit === 'millimeter' ? 1 : 2,
  } as const;
  const innerDiameter = createQuantityOutput(ring.diameter, format);
  const innerCircumference = createQuantityOutput(ring.circumference, format);
  const targetName = createMessage(`options.${targetId}`);
  return {
    primaryKey: 'convertedSize',
    outputs: {
      convertedSize: createSizeOutput(targetId, ring),
      innerDiameter,
      innerCircumference,
      europeSize: createSizeOutput('europe', ring),
      unitedStatesSize: createSizeOutput('unitedStates', ring),
      unitedKingdomSize: createSizeOutput('unitedKingdom', ring),
      japanSize: createSizeOutput('japan', ring),
      italySize: createSizeOutput('italy', ring),
      brazilSize: createSizeOutput('brazil', ring),
      russiaSize: createSizeOutput('russia', ring),
    },
    summary: targetName,
    cardDetail: targetName,
    detailKeys: [],
    getVisuals: () => [
      {
        type: 'ring',
        diameter: ring.diameter.toNumber(),
        diameterText: innerDiameter,
        circumferenceText: innerCircumference,
      },
      {
        type: 'table',
        getRows: () =>
          createSystemRows(RING_SYSTEM_IDS, targetId, (systemId) => [createSizeOutput(systemId, ring)]),
      },
    ],
  };
}

/** Jewelers measure in millimeters in both measurement systems. */
function defineMeasurementInputs(labelKey: string, example: number) {
  return {
    measurement: defineQuantityInput({
      labelKey,
      units: ['millimeter', 'centimeter', 'inch'],
      min: 10,
      max: 80,
      belowMinErrorKey: 'measurementOutsideRange',
      aboveMaxErrorKey: 'measurementOutsideRange',
      example,
    }),
  };
}

function defineSizeInputs(example: number) {
  return { size: defineNumberInput({ min: 0, max: 80, example }) };
}

export const ringSize = defineCalculator({
  inputs: {
    sourceSystem: defineModeInput({
      example: 'unitedStates',
      modes: {
        diameter: defineMeasurementInputs('diameter', 17.3),
        circumference: defineMeasurementInputs('circumference', 54),
        europe: defineSizeInputs(54),
        unitedStates: defineSizeInputs(7),
        unitedKingdom: { letterSize: defineSizeLabelInput(Object.keys(BRITISH_INDEXES_BY_LABEL), 'N') },
        japan: defineSizeInputs(14),
        italy: defineSizeInputs(14),
        brazil: defineSizeInputs(14),
        russia: defineSizeInputs(17.5),
      },
    }),
    targetSystem: defineChoiceInput({ options: RING_SYSTEM_IDS }),
  },
  compute({ sourceSystem, targetSystem }, { getUnit }) {
    if ('measurement' in sourceSystem) {
      const ring = createRing(sourceSystem.id, sourceSystem.measurement);
      return isSupportedRing(ring)
        ? convertRing(ring, targetSystem, getUnit('measurement'))
        : createFieldError('measurement', 'measurementOutsideRange');
    }

    const size =
      sourceSystem.id === 'unitedKingdom'
        ? new Decimal(BRITISH_INDEXES_BY_LABEL[sourceSystem.letterSize])
        : sourceSystem.size;
    const ring = getRingOfSize(sourceSystem.id, size);
    if (isSupportedRing(ring)) return convertRing(ring, targetSystem, 'millimeter');
    const { min, max } = getSizeRange(sourceSystem.id);
    return createFieldError('size', 'range', { min: createNumberOutput(min), max: createNumberOutput(max) });
  },
});
