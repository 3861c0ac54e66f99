import type { Decimal } from '@/lib/numbers/decimal';
import { createMessage, createTextList, type NumberOutput, type TextOutput } from '@/lib/text/display-text';
import { createTextOutput } from '@/lib/text/outputs';
import type { UnitId } from '@/lib/units/unit-table';
import type { Table } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineModeInput, defineQuantityInput } from '../inputs';
import {
  COUNTRY_IDS,
  JACKET_CHART,
  SHIRT_CHART,
  WOMEN_CHART,
  type ClothingChart,
  type CountryId,
} from './clothing-charts';
import { createLabelOutput, defineSizeLabelInput } from './size-label';
import { createCentimeterOutput, createSystemRows, NEIGHBOR_HEADERS } from './size-table';

const CHARTS = { womenTopOrDress: WOMEN_CHART, menJacket: JACKET_CHART, menShirt: SHIRT_CHART };

function defineGarmentInputs({ girthKey, girths, labels, exampleRowIndex }: ClothingChart) {
  const defineSizeInputs = (countryId: CountryId) => ({
    size: defineSizeLabelInput(labels[countryId], labels[countryId][exampleRowIndex]),
  });
  const girth = defineQuantityInput({
    labelKey: girthKey,
    units: ['centimeter', 'inch'],
    min: 30,
    max: 140,
    belowMinErrorKey: 'outsideChart',
    aboveMaxErrorKey: 'outsideChart',
    example: girths[exampleRowIndex],
    usUnit: 'inch',
    usExample: { bust: 35, chest: 41, neck: 16 }[girthKey],
  });
  return {
    sourceSystem: defineModeInput({
      example: 'unitedStates',
      modes: {
        measurement: { girth },
        unitedStates: defineSizeInputs('unitedStates'),
        unitedKingdom: defineSizeInputs('unitedKingdom'),
        germany: defineSizeInputs('germany'),
        france: defineSizeInputs('france'),
        italy: defineSizeInputs('italy'),
        russia: defineSizeInputs('russia'),
        japan: defineSizeInputs('japan'),
        brazil: defineSizeInputs('brazil'),
      },
    }),
  };
}

/** Returns the row with the nearest girth, the larger on a tie, or undefined outside the chart. */
function findRowIndexByGirth({ girths, girthTolerance }: ClothingChart, girth: Decimal): number | undefined {
  const lastIndex = girths.length - 1;
  if (girth.lessThan(girths[0] - girthTolerance) || girth.greaterThan(girths[lastIndex] + girthTolerance))
    return undefined;
  return girths.findIndex(
    (rowGirth, index) => index === lastIndex || girth.lessThan((rowGirth + girths[index + 1]) / 2),
  );
}

function createCountryTable(
  chart: ClothingChart,
  rowIndex: number,
  targetId: CountryId,
  girthUnit: UnitId,
): Table {
  const listNeighborCells = <Value>(column: Value[], describe: (value: Value) => TextOutput | NumberOutput) =>
    [rowIndex - 1, rowIndex, rowIndex + 1].map((index) =>
      index in column ? describe(column[index]) : createTextOutput('—'),
    );
  return {
    type: 'table',
    headers: NEIGHBOR_HEADERS,
    getRows: () => [
      ...createSystemRows(COUNTRY_IDS, targetId, (countryId) =>
        listNeighborCells(chart.labels[countryId], createLabelOutput),
      ),
      {
        cells: [
          createMessage('outputs.letterSize'),
          ...listNeighborCells(chart.letterSizes, createLabelOutput),
        ],
      },
      {
        cells: [
          createMessage(`inputs.${chart.girthKey}`),
          ...listNeighborCells(chart.girths, (girth) => createCentimeterOutput(girth, girthUnit)),
        ],
      },
    ],
  };
}

export const clothingSize = defineCalculator({
  inputs: {
    garment: defineModeInput({
      modes: {
        womenTopOrDress: defineGarmentInputs(WOMEN_CHART),
        menJacket: defineGarmentInputs(JACKET_CHART),
        menShirt: defineGarmentInputs(SHIRT_CHART),
      },
    }),
    targetSystem: defineChoiceInput({ options: COUNTRY_IDS, example: 'germany' }),
  },
  compute({ garment: { id: garmentId, sourceSystem }, targetSystem }, { getUnit, measurementSystem }) {
    const chart = CHARTS[garmentId];
    // A label that stands in two rows selects the larger.
    const rowIndex =
      sourceSystem.id === 'measurement'
        ? findRowIndexByGirth(chart, sourceSystem.girth)
        : chart.labels[sourceSystem.id].lastIndexOf(sourceSystem.size);
    if (rowIndex === undefined) return createFieldError('girth', 'outsideChart');

    const systemUnit = measurementSystem === 'us' ? 'inch' : 'centimeter';
    const girthUnit = sourceSystem.id === 'measurement' ? getUnit('girth') : systemUnit;
    const getSize = (countryId: CountryId): TextOutput =>
      createLabelOutput(chart.labels[countryId][rowIndex]);
    const letterSize = createTextOutput(chart.letterSizes[rowIndex]);
    const targetName = createMessage(`options.${targetSystem}`);
    return {
      primaryKey: 'convertedSize',
      outputs: {
        convertedSize: getSize(targetSystem),
        letterSize,
        referenceGirth: createCentimeterOutput(chart.girths[rowIndex], girthUnit),
        unitedStatesSize: getSize('unitedStates'),
        unitedKingdomSize: getSize('unitedKingdom'),
        germanySize: getSize('germany'),
        franceSize: getSize('france'),
        italySize: getSize('italy'),
        russiaSize: getSize('russia'),
        japanSize: getSize('japan'),
        brazilSize: getSize('brazil'),
      },
      summary: createTextList([targetName, createMessage('summary', { letterSize })]),
      cardDetail: targetName,
      detailKeys: [],
      getVisuals: () => [createCountryTable(chart, rowIndex, targetSystem, girthUnit)],
    };
  },
});
