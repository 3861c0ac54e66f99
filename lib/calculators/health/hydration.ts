import { Decimal } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import { createIntegerOutput, createQuantityOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { UnitId } from '@/lib/units/unit-table';
import { createNote, defineCalculator } from '../define-calculator';
import { bodyWeightInput, defineSexInput } from '../formulas/body-inputs';
import { defineChoiceInput, defineIntegerInput, defineQuantityInput } from '../inputs';
import type { GlassRow } from './diagrams';

// All volumes are in milliliters.
const FLUID_PER_KILOGRAM = 30;
const MIN_BASE_FLUID = { female: 1600, male: 2000 };
const MAX_BASE_FLUID = 3500;
const FLUID_PER_EXERCISE_MINUTE = 10;
const CLIMATE_FLUID = { temperate: 0, hot: 500 };
const LIFE_STAGE_FLUID = { standard: 0, pregnant: 300, breastfeeding: 700 };
const ROUNDING_STEP = 50;
const MAX_DAILY_FLUID = 6000;

function createFluidOutput(milliliters: Decimal, displayUnit: UnitId): NumberOutput {
  const maxFractionDigits = displayUnit === 'liter' ? 2 : 0;
  return createQuantityOutput(milliliters, { unit: 'milliliter', displayUnit, maxFractionDigits });
}

export const hydration = defineCalculator({
  inputs: {
    sex: defineSexInput('female'),
    weight: bodyWeightInput,
    exerciseMinutes: defineIntegerInput({ min: 0, max: 300, example: 30, unit: 'minute' }),
    climate: defineChoiceInput({ options: ['temperate', 'hot'] }),
    lifeStage: defineChoiceInput({
      options: ['standard', 'pregnant', 'breastfeeding'],
      isShown: ({ sex }) => sex !== 'male',
    }),
    glassSize: defineQuantityInput({
      units: ['milliliter', 'fluid-ounce'],
      min: 100,
      max: 2000,
      example: 250,
      usUnit: 'fluid-ounce',
      usExample: 8,
    }),
  },
  compute({ sex, weight, exerciseMinutes, climate, lifeStage, glassSize }, { getUnit }) {
    const base = weight.times(FLUID_PER_KILOGRAM).clamp(MIN_BASE_FLUID[sex], MAX_BASE_FLUID);
    const additional = new Decimal(
      exerciseMinutes * FLUID_PER_EXERCISE_MINUTE + CLIMATE_FLUID[climate] + LIFE_STAGE_FLUID[lifeStage],
    );
    const roundedTotal = base.plus(additional).toNearest(ROUNDING_STEP);
    const isCapped = roundedTotal.greaterThan(MAX_DAILY_FLUID);
    const total = Decimal.min(roundedTotal, MAX_DAILY_FLUID);
    const glassCount = total.dividedBy(glassSize).ceil().toNumber();

    const glassUnit = getUnit('glassSize');
    const displayUnit = glassUnit === 'milliliter' ? 'liter' : glassUnit;
    const dailyFluid = createFluidOutput(total, displayUnit);
    const summary = createMessage('summary', {
      count: glassCount,
      size: createQuantityOutput(glassSize, {
        unit: 'milliliter',
        displayUnit: glassUnit,
        maxFractionDigits: 1,
      }),
    });

    function createGlassRow(): GlassRow {
      // The shares add up to `total`: the rounding changes the base, and the cap shortens the addition.
      const baseShare = roundedTotal.minus(additional);
      const shares = [
        { outputKey: 'baseFluid', color: 'blue', fluid: baseShare },
        { outputKey: 'additionalFluid', color: 'teal', fluid: total.minus(baseShare) },
      ] as const;
      return {
        type: 'glassRow',
        title: summary,
        glassCount,
        shares: shares
          .filter(({ fluid }) => !fluid.isZero())
          .map(({ outputKey, color, fluid }) => ({
            label: createMessage(`outputs.${outputKey}`),
            color,
            amount: fluid.dividedBy(glassSize).toNumber(),
            valueText: createFluidOutput(fluid, displayUnit),
          })),
      };
    }

    return {
      primaryKey: 'dailyFluid',
      outputs: {
        dailyFluid,
        glassCount: createIntegerOutput(glassCount),
        baseFluid: createFluidOutput(base, displayUnit),
        additionalFluid: createFluidOutput(additional, displayUnit),
        limitStatus: createVerdictOutput(isCapped ? 'capped' : 'withinLimit'),
      },
      summary,
      detailKeys: isCapped ? ['limitStatus'] : [],
      notes: isCapped ? [createNote('warning', 'capped')] : [],
      insight: createMessage('insight', { fluid: dailyFluid }),
      getVisuals: () => [createGlassRow()],
    };
  },
});
