import { sumDecimals, type Decimal } from '@/lib/numbers/decimal';
import {
  createMessage,
  createTextList,
  createUnitSymbol,
  type DisplayText,
  type OutputValue,
} from '@/lib/text/display-text';
import { createNumberOutput, createQuantityOutput, createTextOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { Table } from '../charts';
import { defineCalculator } from '../define-calculator';
import {
  defineChoiceInput,
  defineLabelInput,
  defineModeInput,
  defineNumberInput,
  defineQuantityInput,
  defineRowsInput,
} from '../inputs';
import type { ModeValue } from '../inputs/choice-input';
import { calculateCircleArea } from './measurements';
import { findKitchenFraction, RECIPE_AMOUNT_INPUT, roundRecipeAmount } from './recipe-amount';

const WEIGHT_UNITS = ['gram', 'kilogram', 'ounce', 'pound'] as const;
const FRACTION_UNITS = ['cup', 'tablespoon', 'teaspoon', 'piece'] as const;
const RECIPE_UNITS = [...WEIGHT_UNITS, 'milliliter', 'liter', ...FRACTION_UNITS] as const;
const PAN_WIDTH = { units: ['centimeter', 'inch'], usUnit: 'inch', min: 5, max: 100 } as const;

type Ingredient = { name: string | undefined; amount: Decimal; unit: (typeof RECIPE_UNITS)[number] };

const panShape = defineChoiceInput({ options: ['round', 'square'] });
const SCALE_INPUTS = {
  servings: {
    originalServings: defineNumberInput({ min: 0.25, max: 1000, example: 4, isHalfWidth: true }),
    targetServings: defineNumberInput({ min: 0.25, max: 1000, example: 6, isHalfWidth: true }),
  },
  panSize: {
    originalPanShape: panShape,
    originalPanWidth: defineQuantityInput({ ...PAN_WIDTH, example: 20, usExample: 8 }),
    targetPanShape: panShape,
    targetPanWidth: defineQuantityInput({ ...PAN_WIDTH, example: 26, usExample: 10 }),
  },
};

function calculatePanArea(shape: 'round' | 'square', width: Decimal): Decimal {
  return shape === 'round' ? calculateCircleArea(width) : width.pow(2);
}

function calculateScaleFactor(mode: ModeValue<typeof SCALE_INPUTS>): Decimal {
  if (mode.id === 'servings') return mode.targetServings.dividedBy(mode.originalServings);
  const originalArea = calculatePanArea(mode.originalPanShape, mode.originalPanWidth);
  return calculatePanArea(mode.targetPanShape, mode.targetPanWidth).dividedBy(originalArea);
}

function getUnitLabel(unit: string): DisplayText {
  return unit === 'piece' ? createMessage('options.piece') : createUnitSymbol(unit);
}

function findFraction(amount: Decimal, unit: Ingredient['unit']): OutputValue | undefined {
  return FRACTION_UNITS.some((fractionUnit) => fractionUnit === unit)
    ? findKitchenFraction(amount)
    : undefined;
}

function scaleAmount({ amount, unit }: Ingredient, factor: Decimal): OutputValue {
  const scaledAmount = amount.times(factor);
  return findFraction(scaledAmount, unit) ?? roundRecipeAmount(scaledAmount);
}

function listWeightsInGrams(ingredients: Ingredient[]): Decimal[] {
  return ingredients.flatMap(({ amount, unit }) => {
    const weightUnit = WEIGHT_UNITS.find((candidate) => candidate === unit);
    return weightUnit ? [convertQuantity(amount, weightUnit, 'gram')] : [];
  });
}

function createIngredientTable(ingredients: Ingredient[], scaledAmounts: OutputValue[]): Table {
  return {
    type: 'table',
    headers: ['inputs.name', 'labels.original', 'labels.scaled'].map((key) => createMessage(key)),
    getRows: () =>
      ingredients.map(({ name, amount, unit }, index) => {
        const originalAmount =
          findFraction(amount, unit) ?? createNumberOutput(amount, { significantDigits: 6 });
        return {
          cells: [
            name ? createTextOutput(name) : createMessage('rows.ingredients.title', { number: index + 1 }),
            ...[originalAmount, scaledAmounts[index]].map((value) =>
              createTextList([value, getUnitLabel(unit)], ' '),
            ),
          ],
        };
      }),
  };
}

export const recipeScaler = defineCalculator({
  inputs: {
    scaleMode: defineModeInput({ modes: SCALE_INPUTS }),
    ingredients: defineRowsInput({
      fields: {
        name: defineLabelInput(),
        amount: RECIPE_AMOUNT_INPUT,
        unit: defineChoiceInput({
          options: RECIPE_UNITS,
          usExample: 'cup',
          getOptionLabel: getUnitLabel,
          isHalfWidth: true,
        }),
      },
      minRowCount: 1,
      maxRowCount: 40,
      getExampleRows: ({ translate, measurementSystem }) => [
        {
          name: translate('labels.flour'),
          ...(measurementSystem === 'us' ? { amount: '2', unit: 'cup' } : { amount: '250', unit: 'gram' }),
        },
        { name: translate('labels.milk'), amount: '1½', unit: 'cup' },
        { name: translate('labels.eggs'), amount: '2', unit: 'piece' },
      ],
    }),
  },
  compute({ scaleMode, ingredients }, { measurementSystem }) {
    const scaleFactor = calculateScaleFactor(scaleMode);
    const scaledAmounts = ingredients.map((ingredient) => scaleAmount(ingredient, scaleFactor));
    const weights = listWeightsInGrams(ingredients);
    const factor = createNumberOutput(scaleFactor, { significantDigits: 4 });
    const servings =
      scaleMode.id === 'servings'
        ? createNumberOutput(scaleMode.targetServings, { maxFractionDigits: 2, unitLabel: 'servings' })
        : undefined;
    return {
      primaryKey: 'scaleFactor',
      outputs: {
        scaleFactor: { ...factor, display: createMessage('labels.factor', { factor }) },
        scaledAmountList: createTextOutput(scaledAmounts.map(({ value }) => value).join('; '), {
          hasDecimalPoints: true,
        }),
        scaledTotalWeight:
          weights.length === 0
            ? undefined
            : createQuantityOutput(sumDecimals(weights).times(scaleFactor), {
                unit: 'gram',
                displayUnit: measurementSystem === 'us' ? 'ounce' : 'gram',
                maxFractionDigits: 1,
              }),
      },
      summary: servings
        ? createMessage('summaries.servings', { servings })
        : createMessage('summaries.panSize'),
      cardDetail: servings,
      detailKeys: ['scaledTotalWeight'],
      insight: servings
        ? createMessage('insights.servings', { factor, servings })
        : createMessage('insights.panSize', { factor }),
      getVisuals: () => [createIngredientTable(ingredients, scaledAmounts)],
    };
  },
});
