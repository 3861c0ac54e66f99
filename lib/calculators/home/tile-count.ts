import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput, createPercentOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { increaseByPercent } from '../formulas/shares';
import {
  defineIntegerInput,
  defineMoneyInput,
  defineOptionalInput,
  definePercentInput,
  defineQuantityInput,
} from '../inputs';
import { convertCentimetersToMeters, countPieces, createAreaOutput, defineLengthInput } from './measurements';
import { createTileDrawing, layOutRun } from './tile-layout';

const TILE_SIZE = {
  units: ['centimeter', 'millimeter', 'inch'],
  usUnit: 'inch',
  min: 1,
  max: 400,
  isHalfWidth: true,
} as const;

export const tileCount = defineCalculator({
  inputs: {
    surfaceLength: defineLengthInput({ min: 0.05, max: 500, example: 4, usExample: 13 }),
    surfaceWidth: defineLengthInput({ min: 0.05, max: 500, example: 3, usExample: 10 }),
    tileLength: defineQuantityInput({ ...TILE_SIZE, example: 60, usExample: 24 }),
    tileWidth: defineQuantityInput({ ...TILE_SIZE, example: 30, usExample: 12 }),
    jointWidth: defineQuantityInput({
      units: ['millimeter', 'inch'],
      min: 0,
      max: 30,
      example: 3,
      usUnit: 'inch',
      usExample: 0.125,
    }),
    wastePercent: definePercentInput({ min: 0, max: 50, example: 10 }),
    tilesPerBox: defineOptionalInput(defineIntegerInput({ min: 1, max: 1000 })),
    pricePerBox: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
  },
  compute({ surfaceLength, surfaceWidth, wastePercent, tilesPerBox, pricePerBox, ...values }, { getUnit }) {
    if (pricePerBox && tilesPerBox === undefined) return createFieldError('tilesPerBox', 'boxSizeRequired');

    const joint = convertQuantity(values.jointWidth, 'millimeter', 'meter');
    const columns = layOutRun(
      surfaceLength,
      getUnit('surfaceLength'),
      convertCentimetersToMeters(values.tileLength),
      joint,
    );
    const rows = layOutRun(
      surfaceWidth,
      getUnit('surfaceWidth'),
      convertCentimetersToMeters(values.tileWidth),
      joint,
    );
    const surfaceArea = surfaceLength.times(surfaceWidth);
    const orderCount = countPieces(
      increaseByPercent(surfaceArea, wastePercent),
      columns.pitch.times(rows.pitch),
    );
    const layoutCount = columns.pieceCount * rows.pieceCount;
    const boxCount = tilesPerBox === undefined ? undefined : countPieces(orderCount, tilesPerBox);
    const tiles = createIntegerOutput(orderCount, { unitLabel: 'tiles' });
    const layoutTiles = createIntegerOutput(layoutCount, { unitLabel: 'tiles' });
    const area = createAreaOutput(surfaceArea, columns.unit);
    return {
      primaryKey: 'tileCount',
      outputs: {
        tileCount: tiles,
        surfaceArea: area,
        layoutTileCount: layoutTiles,
        boxCount: boxCount && createIntegerOutput(boxCount),
        totalCost: boxCount && pricePerBox && createMoneyOutput(boxCount.times(pricePerBox)),
      },
      summary: createMessage('summary', { area, waste: createPercentOutput(wastePercent) }),
      detailKeys: ['layoutTileCount', 'boxCount', 'totalCost'],
      notes: orderCount.lessThan(layoutCount)
        ? [createNote('warning', 'reuseOffcuts', { tiles: layoutTiles })]
        : [],
      insight: createMessage('insight', { tiles, area }),
      getVisuals: () => [createTileDrawing(columns, rows)],
    };
  },
});
