import { Decimal } from '@/lib/numbers/decimal';
import { createMessage, createTextList, type NumberOutput } from '@/lib/text/display-text';
import { createNumberOutput, createQuantityOutput, createVerdictOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import { createNote, defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineQuantityInput } from '../inputs';
import { createCentimeterOutput } from './size-table';
import { CIRCLE_FRACTIONS, layOutOnNarrowFabric, layOutOnWideFabric } from './skirt-layout';

const LENGTH_OPTIONS = { units: ['centimeter', 'inch'], usUnit: 'inch', isHalfWidth: true } as const;

function createLengthOutput(centimeters: Decimal, displayUnit: UnitId): NumberOutput {
  const fractionDigits = displayUnit === 'inch' ? 2 : 1;
  return createQuantityOutput(centimeters, { unit: 'centimeter', displayUnit, fractionDigits });
}

/** Rounds up to a tenth of a meter, and shows yards, also rounded up, for fabric measured in inches. */
function createFabricLengthOutput(centimeters: number, fabricUnit: UnitId): NumberOutput {
  const roundUpIn = (unit: UnitId): NumberOutput => {
    const length = convertQuantity(centimeters, 'centimeter', unit).toDecimalPlaces(1, Decimal.ROUND_CEIL);
    return createNumberOutput(length, { unit, fractionDigits: 1 });
  };
  return { ...roundUpIn('meter'), display: fabricUnit === 'inch' ? roundUpIn('yard') : undefined };
}

export const circleSkirt = defineCalculator({
  inputs: {
    skirtType: defineChoiceInput({ options: ['full', 'threeQuarter', 'half', 'quarter'] }),
    waist: defineQuantityInput({ ...LENGTH_OPTIONS, min: 40, max: 200, example: 72, usExample: 28 }),
    skirtLength: defineQuantityInput({ ...LENGTH_OPTIONS, min: 10, max: 150, example: 55, usExample: 22 }),
    fabricWidth: defineQuantityInput({
      ...LENGTH_OPTIONS,
      isHalfWidth: false,
      min: 50,
      max: 320,
      example: 150,
      usExample: 60,
    }),
    seamAllowance: defineQuantityInput({ ...LENGTH_OPTIONS, min: 0, max: 3, example: 1.5, usExample: 0.5 }),
    hemAllowance: defineQuantityInput({ ...LENGTH_OPTIONS, min: 0, max: 10, example: 2, usExample: 1 }),
  },
  compute({ skirtType, waist, skirtLength, fabricWidth, seamAllowance, hemAllowance }, { getUnit }) {
    const sweepRadians = 2 * Math.PI * CIRCLE_FRACTIONS[skirtType];
    const sewingRadius = waist.dividedBy(sweepRadians);
    const innerRadius = sewingRadius.minus(seamAllowance);
    const outerRadius = sewingRadius.plus(skirtLength).plus(hemAllowance);
    const span = outerRadius.plus(seamAllowance).toNumber();

    const layOutPieces = fabricWidth.gte(2 * span) ? layOutOnWideFabric : layOutOnNarrowFabric;
    const { length, pieces } = layOutPieces(skirtType, { span, seam: seamAllowance.toNumber() });
    const doesFit = fabricWidth.gte(span);
    const pieceLayoutId = pieces.length === 1 ? 'onePiece' : 'twoPieces';
    const outputs = {
      waistCuttingRadius: createLengthOutput(innerRadius, getUnit('waist')),
      outerCuttingRadius: createLengthOutput(outerRadius, getUnit('waist')),
      fabricLength: doesFit ? createFabricLengthOutput(length, getUnit('fabricWidth')) : undefined,
      hemLength: createLengthOutput(sewingRadius.plus(skirtLength).times(sweepRadians), getUnit('waist')),
      cuttingLayout: createVerdictOutput(doesFit ? pieceLayoutId : 'fabricTooNarrow'),
    };
    const fabricText = outputs.fabricLength && createMessage('summary', { length: outputs.fabricLength });

    return {
      primaryKey: 'waistCuttingRadius',
      outputs,
      summary: fabricText ? createTextList([fabricText, outputs.cuttingLayout]) : outputs.cuttingLayout,
      cardDetail: fabricText ?? outputs.cuttingLayout,
      detailKeys: ['hemLength'],
      notes: doesFit ? [] : [createNote('warning', 'fabricTooNarrow')],
      getVisuals: () => [
        {
          type: 'skirtLayout',
          fabricWidth: fabricWidth.toNumber(),
          fabricLength: length,
          innerRadius: innerRadius.toNumber(),
          outerRadius: outerRadius.toNumber(),
          pieces,
          fabricWidthText: createCentimeterOutput(fabricWidth, getUnit('fabricWidth')),
          fabricLengthText: outputs.fabricLength,
          innerRadiusText: outputs.waistCuttingRadius,
          outerRadiusText: outputs.outerCuttingRadius,
        },
      ],
    };
  },
});
