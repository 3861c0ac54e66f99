import { removeRoundingError, type Decimal } from '@/lib/numbers/decimal';
import {
  createMessage,
  createUnitSymbol,
  type DisplayText,
  type NumberOutput,
} from '@/lib/text/display-text';
import {
  createIntegerOutput,
  createPercentOutput,
  createQuantityOutput,
  createTextOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import type { Table } from '../charts';
import { createNote, defineCalculator } from '../define-calculator';
import { calculateChangePercent } from '../formulas/shares';
import { defineTextInput } from '../inputs';
import type { TyreDrawing } from './diagrams';
import { parseTyreSize, type TyreSize } from './parse-tyre-size';
import { SPEED_INPUT } from './shared-inputs';

const TOLERANCE_PERCENT = 3;
const SIZE_OPTIONS = { keyboard: 'code', parseText: parseTyreSize, isHalfWidth: true } as const;

function createLengthOutput(millimeters: Decimal, displayUnit: UnitId, isSigned = false): NumberOutput {
  const maxFractionDigits = displayUnit === 'inch' ? 2 : 1;
  return createQuantityOutput(millimeters, { unit: 'millimeter', displayUnit, maxFractionDigits, isSigned });
}

function createDrawing({ designation, diameter, rimDiameter }: TyreSize, lengthUnit: UnitId): TyreDrawing {
  return {
    label: createTextOutput(designation),
    diameterText: createLengthOutput(diameter, lengthUnit),
    diameter: diameter.toNumber(),
    rimDiameter: rimDiameter.toNumber(),
  };
}

function createDimensionTable(sizes: TyreSize[], lengthUnit: UnitId, distanceUnit: UnitId): Table {
  const distanceMillimeters = convertQuantity(1, distanceUnit, 'millimeter');
  const getCircumference = (size: TyreSize): Decimal => size.diameter.times(Math.PI);
  const createRow = (labelKey: string, describeSize: (size: TyreSize) => DisplayText) => ({
    cells: [createMessage(labelKey, { unit: createUnitSymbol(distanceUnit) }), ...sizes.map(describeSize)],
  });
  return {
    type: 'table',
    headers: ['labels.dimension', 'labels.currentTyre', 'labels.newTyre'].map((key) => createMessage(key)),
    getRows: () => [
      createRow('labels.width', (size) => createLengthOutput(size.width, lengthUnit)),
      createRow('labels.sidewall', (size) =>
        createLengthOutput(size.diameter.minus(size.rimDiameter).dividedBy(2), lengthUnit),
      ),
      createRow('labels.circumference', (size) => createLengthOutput(getCircumference(size), lengthUnit)),
      createRow('labels.revolutions', (size) =>
        createIntegerOutput(distanceMillimeters.dividedBy(getCircumference(size))),
      ),
    ],
  };
}

function classifyDirection(changePercent: Decimal): 'same' | 'smaller' | 'larger' {
  if (changePercent.isZero()) return 'same';
  return changePercent.isNegative() ? 'smaller' : 'larger';
}

export const tyreSize = defineCalculator({
  inputs: {
    currentSize: defineTextInput({ ...SIZE_OPTIONS, example: '205/55R16' }),
    newSize: defineTextInput({ ...SIZE_OPTIONS, example: '225/45R17' }),
    indicatedSpeed: SPEED_INPUT,
  },
  compute({ currentSize, newSize, indicatedSpeed }, { getUnit, measurementSystem }) {
    const lengthUnit = measurementSystem === 'us' ? 'inch' : 'millimeter';
    const speedUnit = getUnit('indicatedSpeed');
    const ratio = newSize.diameter.dividedBy(currentSize.diameter);
    const changePercent = calculateChangePercent(newSize.diameter, currentSize.diameter);
    const direction = classifyDirection(changePercent);
    const statusId = changePercent.abs().lte(TOLERANCE_PERCENT) ? 'withinTolerance' : 'outsideTolerance';
    const toleranceStatus = createVerdictOutput(statusId);
    const heightChange = newSize.diameter.minus(currentSize.diameter).dividedBy(2);

    return {
      primaryKey: 'diameterChangePercent',
      outputs: {
        diameterChangePercent: { ...createPercentOutput(changePercent), isSigned: true },
        currentDiameter: createLengthOutput(currentSize.diameter, lengthUnit),
        newDiameter: createLengthOutput(newSize.diameter, lengthUnit),
        actualSpeed: createQuantityOutput(removeRoundingError(indicatedSpeed.times(ratio)), {
          unit: 'kilometer-per-hour',
          displayUnit: speedUnit,
          fractionDigits: 1,
        }),
        rideHeightChange: createLengthOutput(heightChange, lengthUnit, true),
        toleranceStatus,
      },
      summary: toleranceStatus,
      detailKeys: ['actualSpeed', 'rideHeightChange'],
      notes: direction === 'larger' ? [createNote('warning', 'speedometerReadsLow')] : [],
      insight: createMessage(`insights.${statusId}.${direction}`, {
        size: newSize.designation,
        change: createPercentOutput(changePercent.abs()),
      }),
      cardDetail: createTextOutput(newSize.designation),
      getVisuals: () => [
        {
          type: 'tyreComparison',
          currentTyre: createDrawing(currentSize, lengthUnit),
          newTyre: createDrawing(newSize, lengthUnit),
        },
        createDimensionTable(
          [currentSize, newSize],
          lengthUnit,
          speedUnit === 'mile-per-hour' ? 'mile' : 'kilometer',
        ),
      ],
    };
  },
});
