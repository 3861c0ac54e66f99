import type { Decimal } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import { convertQuantity } from '@/lib/units/convert';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineModeInput, defineNumberInput, defineOptionalInput, defineQuantityInput } from '../inputs';
import type { NumberInput } from '../inputs/input';
import { createGeometryOutput } from './math-outputs';
import { calculateSine } from './trigonometry';

type Measure = 'radius' | 'diameter' | 'circumference' | 'area';

function defineValueInputs(measure: Measure): { knownValue: NumberInput<Decimal> } {
  return { knownValue: defineNumberInput({ min: 1e-9, max: 1e15, example: 5, labelKey: measure }) };
}

function calculateRadius(measure: Measure, value: Decimal): Decimal {
  switch (measure) {
    case 'radius':
      return value;
    case 'diameter':
      return value.dividedBy(2);
    case 'circumference':
      return value.dividedBy(Math.PI).dividedBy(2);
    case 'area':
      return value.dividedBy(Math.PI).sqrt();
  }
}

function createSectorOutputs(radius: Decimal, degrees: Decimal): Record<string, NumberOutput> {
  const arcLength = radius.times(convertQuantity(degrees, 'degree', 'radian'));
  return {
    arcLength: createGeometryOutput(arcLength),
    chordLength: createGeometryOutput(radius.times(2).times(calculateSine(degrees.dividedBy(2)))),
    sectorArea: createGeometryOutput(radius.times(arcLength).dividedBy(2)),
  };
}

export const circle = defineCalculator({
  inputs: {
    knownMeasure: defineModeInput({
      modes: {
        radius: defineValueInputs('radius'),
        diameter: defineValueInputs('diameter'),
        circumference: defineValueInputs('circumference'),
        area: defineValueInputs('area'),
      },
      getOptionLabel: (measure) => createMessage(`inputs.${measure}`),
    }),
    centralAngle: defineOptionalInput(
      defineQuantityInput({
        units: ['degree', 'radian'],
        min: 0,
        max: 360,
        belowMinErrorKey: 'angleRange',
        aboveMaxErrorKey: 'angleRange',
      }),
    ),
  },
  compute({ knownMeasure: { id: knownMeasure, knownValue }, centralAngle }) {
    if (centralAngle?.isZero()) return createFieldError('centralAngle', 'angleRange');

    const radius = calculateRadius(knownMeasure, knownValue);
    const outputs = {
      area: createGeometryOutput(radius.pow(2).times(Math.PI)),
      radius: createGeometryOutput(radius),
      diameter: createGeometryOutput(radius.times(2)),
      circumference: createGeometryOutput(radius.times(2).times(Math.PI)),
      [knownMeasure]: createGeometryOutput(knownValue),
    };
    const sectorOutputs = centralAngle ? createSectorOutputs(radius, centralAngle) : {};
    const sector = centralAngle && {
      degrees: centralAngle.toNumber(),
      valueText: createGeometryOutput(centralAngle, 'degree'),
    };
    return {
      primaryKey: knownMeasure === 'area' ? 'radius' : 'area',
      outputs: { ...outputs, ...sectorOutputs },
      summary: createMessage(`summaries.${knownMeasure}`, { value: outputs[knownMeasure] }),
      detailKeys: ['diameter', 'circumference', ...Object.keys(sectorOutputs)],
      getVisuals: () => [{ type: 'circleSector', radius: outputs.radius, sector }],
    };
  },
});
