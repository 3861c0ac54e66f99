import type { ChartColor } from '@/constants/colors';
import { Decimal, removeRoundingError, sumDecimals } from '@/lib/numbers/decimal';
import { createMessage, type DisplayText, type NumberOutput } from '@/lib/text/display-text';
import {
  createMoneyOutput,
  createPercentOutput,
  createQuantityOutput,
  createTextOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import type { ProgressBar } from '../charts';
import { createNote, defineCalculator } from '../define-calculator';
import type { FormValues } from '../form-values';
import { calculateSharePercent } from '../formulas/shares';
import {
  defineIntegerInput,
  defineLabelInput,
  defineMoneyInput,
  defineOptionalInput,
  defineQuantityInput,
  defineRowsInput,
} from '../inputs';
import type { ExampleContext } from '../inputs/input';

type Load = { label: DisplayText; kilograms: Decimal };

const NEAR_LIMIT_KILOGRAMS = 0.5;
const MAX_BAG_KILOGRAMS = 32;
const WEIGHT_UNITS = ['kilogram', 'gram', 'pound', 'ounce'] as const;
const LOAD_COLORS: ChartColor[] = ['accent', 'amber', 'violet', 'green', 'orange', 'teal'];

const LIMIT_SHORTCUTS = [
  ...['7', '8', '10', '20', '23', '32'].map((value) => ({ value: { value, unit: 'kilogram' } })),
  { value: { value: '50', unit: 'pound' } },
];

const EXAMPLE_ITEMS = [
  {
    nameKey: 'examples.shirts',
    itemCount: '7',
    metric: { value: '200', unit: 'gram' },
    us: { value: '7', unit: 'ounce' },
  },
  {
    nameKey: 'examples.shoes',
    itemCount: '2',
    metric: { value: '900', unit: 'gram' },
    us: { value: '2', unit: 'pound' },
  },
  {
    nameKey: 'examples.laptop',
    itemCount: '1',
    metric: { value: '1.4', unit: 'kilogram' },
    us: { value: '3', unit: 'pound' },
  },
];

function getExampleRows({ translate, measurementSystem }: ExampleContext): FormValues[] {
  return EXAMPLE_ITEMS.map((item) => ({
    itemName: translate(item.nameKey),
    weight: item[measurementSystem],
    itemCount: item.itemCount,
  }));
}

function roundToGrams(kilograms: Decimal): Decimal {
  return removeRoundingError(kilograms).toDecimalPlaces(3);
}

function classifyRemainingWeight(kilograms: Decimal): 'underLimit' | 'nearLimit' | 'overLimit' {
  if (kilograms.lessThan(0)) return 'overLimit';
  return kilograms.lte(NEAR_LIMIT_KILOGRAMS) ? 'nearLimit' : 'underLimit';
}

/** Returns the heaviest loads, one a color, followed by one segment for all the others. */
function createSegments(
  loads: Load[],
  describeWeight: (kilograms: Decimal) => DisplayText,
): ProgressBar['segments'] {
  const sortedLoads = loads
    .filter((load) => !load.kilograms.isZero())
    .sort((first, second) => second.kilograms.comparedTo(first.kilograms));
  const otherLoads = sortedLoads.splice(LOAD_COLORS.length);
  if (otherLoads.length > 0) {
    sortedLoads.push({
      label: createMessage('labels.otherItems'),
      kilograms: sumDecimals(otherLoads.map((load) => load.kilograms)),
    });
  }
  return sortedLoads.map(({ label, kilograms }, index) => ({
    label,
    color: LOAD_COLORS.at(index) ?? 'gray',
    value: kilograms.toNumber(),
    valueText: describeWeight(kilograms),
  }));
}

export const packingWeight = defineCalculator({
  inputs: {
    weightLimit: defineQuantityInput({
      units: ['kilogram', 'pound'],
      min: 1,
      max: 100,
      example: 23,
      usUnit: 'pound',
      usExample: 50,
      shortcuts: LIMIT_SHORTCUTS,
    }),
    bagWeight: defineQuantityInput({
      units: WEIGHT_UNITS,
      min: 0,
      max: 30,
      example: 3.5,
      usUnit: 'pound',
      usExample: 8,
    }),
    items: defineRowsInput({
      minRowCount: 1,
      maxRowCount: 100,
      getExampleRows,
      fields: {
        itemName: defineLabelInput({ labelKey: 'label' }),
        weight: defineQuantityInput({
          units: WEIGHT_UNITS,
          min: 0.001,
          max: 100,
          usUnit: 'pound',
          labelKey: 'pieceWeight',
          isHalfWidth: true,
        }),
        itemCount: defineIntegerInput({ min: 1, max: 999, example: 1, isHalfWidth: true }),
      },
    }),
    feePerKilogram: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e6 })),
  },
  compute({ weightLimit, bagWeight, items, feePerKilogram }, { getUnit }) {
    const itemLoads = items.map(({ itemName, weight, itemCount }, index) => ({
      label: itemName ? createTextOutput(itemName) : createMessage('rows.items.title', { number: index + 1 }),
      kilograms: weight.times(itemCount),
    }));
    const loads = [{ label: createMessage('inputs.bagWeight'), kilograms: bagWeight }, ...itemLoads];
    const total = roundToGrams(sumDecimals(loads.map((load) => load.kilograms)));
    const limit = roundToGrams(weightLimit);
    const remaining = limit.minus(total);
    const statusId = classifyRemainingWeight(remaining);

    // Within 10 g of the limit, two decimals could show an excess as 0.
    const maxFractionDigits = !remaining.isZero() && remaining.abs().lessThan(0.01) ? 3 : 2;
    const createWeightOutput = (kilograms: Decimal): NumberOutput =>
      createQuantityOutput(kilograms, {
        unit: 'kilogram',
        displayUnit: getUnit('weightLimit'),
        maxFractionDigits,
      });
    const usedPercent = createPercentOutput(calculateSharePercent(total, limit), 1);
    const summary = createMessage(statusId === 'overLimit' ? 'summaries.over' : 'summaries.toSpare', {
      weight: createWeightOutput(remaining.abs()),
    });
    const notes = [
      statusId === 'nearLimit' && createNote('warning', 'nearLimit'),
      total.greaterThan(MAX_BAG_KILOGRAMS) && createNote('warning', 'tooHeavyForAirlines'),
    ];

    return {
      primaryKey: 'totalWeight',
      outputs: {
        totalWeight: createWeightOutput(total),
        remainingWeight: createWeightOutput(remaining),
        usedPercent,
        limitStatus: createVerdictOutput(statusId),
        excessFee:
          feePerKilogram &&
          createMoneyOutput(Decimal.max(remaining.negated(), 0).ceil().times(feePerKilogram)),
      },
      summary,
      detailKeys: ['limitStatus', 'excessFee'],
      notes: notes.filter((note) => note !== false),
      cardDetail: summary,
      getVisuals: () => [
        {
          type: 'progressBar',
          title: createMessage('outputs.usedPercent'),
          max: limit.toNumber(),
          segments: createSegments(loads, createWeightOutput),
          valueText: usedPercent,
          marks: [{ value: limit.toNumber(), label: createWeightOutput(weightLimit) }],
        },
      ],
    };
  },
});
