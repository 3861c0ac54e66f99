import { Decimal } from '@/lib/numbers/decimal';
import { createMessage, createTextList, type NumberOutput } from '@/lib/text/display-text';
import {
  createIntegerOutput,
  createNumberOutput,
  createPercentOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import type { Donut, Table } from '../charts';
import { createFieldError, createNote, defineCalculator, type Note } from '../define-calculator';
import { optionalBodyWeightInput } from '../formulas/body-inputs';
import { defineIntegerInput, defineModeInput, definePercentInput, defineQuantityInput } from '../inputs';

/** `minPercent` and `maxPercent` are the reference range of the share of energy. */
const NUTRIENTS = [
  { id: 'protein', caloriesPerGram: 4, minPercent: 10, maxPercent: 35, color: 'accent' },
  { id: 'carbohydrate', caloriesPerGram: 4, minPercent: 45, maxPercent: 65, color: 'amber' },
  { id: 'fat', caloriesPerGram: 9, minPercent: 20, maxPercent: 35, color: 'teal' },
] as const;

/** Carbohydrate supplies the rest of the energy. */
const PRESETS = {
  balanced: { proteinPercent: 20, fatPercent: 30 },
  highProtein: { proteinPercent: 30, fatPercent: 25 },
  lowCarbohydrate: { proteinPercent: 30, fatPercent: 45 },
  ketogenic: { proteinPercent: 20, fatPercent: 75 },
};

const MIN_PROTEIN_PER_KILOGRAM = 0.8;

type Portion = (typeof NUTRIENTS)[number] & { percent: Decimal; grams: Decimal };

function createGramOutput(grams: Decimal): NumberOutput {
  return createIntegerOutput(grams, { unit: 'gram' });
}

function createShareDonut(portions: Portion[]): Donut {
  return {
    type: 'donut',
    title: createMessage('labels.shareOfCalories'),
    slices: portions.map(({ id, color, percent }) => ({
      label: createMessage(`outputs.${id}`),
      color,
      value: percent.toNumber(),
      valueText: createPercentOutput(percent, 1),
    })),
  };
}

function createGramTable(portions: Portion[], mealCount: number): Table {
  return {
    type: 'table',
    headers: ['nutrient', 'perDay', 'perMeal'].map((key) => createMessage(`labels.${key}`)),
    getRows: () =>
      portions.map(({ id, color, grams }) => ({
        color,
        cells: [
          createMessage(`outputs.${id}`),
          createGramOutput(grams),
          createGramOutput(grams.dividedBy(mealCount)),
        ],
      })),
  };
}

export const macroSplit = defineCalculator({
  inputs: {
    dailyCalories: defineQuantityInput({
      units: ['kilocalorie', 'kilojoule'],
      min: 1200,
      max: 8000,
      example: 2000,
      belowMinErrorKey: 'needsSupervision',
    }),
    macroPreset: defineModeInput({
      modes: {
        balanced: {},
        highProtein: {},
        lowCarbohydrate: {},
        ketogenic: {},
        custom: {
          proteinPercent: definePercentInput({ min: 10, max: 50, example: 25, isHalfWidth: true }),
          fatPercent: definePercentInput({ min: 15, max: 85, example: 30, isHalfWidth: true }),
        },
      },
    }),
    mealCount: defineIntegerInput({ min: 1, max: 8, example: 3 }),
    weight: optionalBodyWeightInput,
  },
  compute({ dailyCalories, macroPreset, mealCount, weight }) {
    const { proteinPercent, fatPercent } =
      macroPreset.id === 'custom' ? macroPreset : PRESETS[macroPreset.id];
    const percents = {
      protein: new Decimal(proteinPercent),
      carbohydrate: Decimal.sub(100, proteinPercent).minus(fatPercent),
      fat: new Decimal(fatPercent),
    };
    if (percents.carbohydrate.lessThan(0)) return createFieldError('fatPercent', 'sharesAboveTotal');

    const portions = NUTRIENTS.map((nutrient): Portion => {
      const percent = percents[nutrient.id];
      return {
        ...nutrient,
        percent,
        grams: dailyCalories.times(percent).dividedBy(100 * nutrient.caloriesPerGram),
      };
    });
    const [protein, carbohydrate, fat] = portions.map(({ grams }) => createGramOutput(grams));
    const proteinGrams = portions[0].grams;
    const proteinPerKilogram = weight && proteinGrams.dividedBy(weight);
    const isWithinRanges = portions.every(
      ({ percent, minPercent, maxPercent }) => percent.gte(minPercent) && percent.lte(maxPercent),
    );

    const notes: Note[] = [];
    if (!isWithinRanges) notes.push(createNote('warning', 'outsideReferenceRanges'));
    if (proteinPerKilogram?.toDecimalPlaces(2).lessThan(MIN_PROTEIN_PER_KILOGRAM)) {
      notes.push(createNote('warning', 'lowProtein'));
    }

    return {
      primaryKey: 'protein',
      outputs: {
        protein: { ...protein, unitLabel: 'perDay' },
        carbohydrate,
        fat,
        proteinPerMeal: createGramOutput(proteinGrams.dividedBy(mealCount)),
        proteinPerKilogram:
          proteinPerKilogram && createNumberOutput(proteinPerKilogram, { fractionDigits: 2 }),
        rangeStatus: createVerdictOutput(isWithinRanges ? 'withinReferenceRanges' : 'outsideReferenceRanges'),
      },
      summary: createMessage('summary', { carbohydrate, fat }),
      detailKeys: ['proteinPerKilogram', 'rangeStatus'],
      notes,
      insight: createMessage('insight', { protein, carbohydrate, fat }),
      cardDetail: createTextList([
        createMessage('outputs.protein'),
        createMessage(`options.${macroPreset.id}`),
      ]),
      getVisuals: () => [createShareDonut(portions), createGramTable(portions, mealCount)],
    };
  },
});
