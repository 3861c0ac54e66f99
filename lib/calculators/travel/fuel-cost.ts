import { removeRoundingError, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput, createQuantityOutput } from '@/lib/text/outputs';
import { defineCalculator } from '../define-calculator';
import { createCostDonuts } from '../formulas/cost-donut';
import {
  calculateConsumedAmount,
  calculateFuelCost,
  defineFuelConsumptionInput,
  FUEL_PRICE_UNITS,
} from '../formulas/fuel';
import {
  defineChoiceInput,
  defineIntegerInput,
  defineMoneyInput,
  defineOptionalInput,
  defineQuantityInput,
  defineToggleInput,
} from '../inputs';

export const fuelCost = defineCalculator({
  inputs: {
    distance: defineQuantityInput({
      units: ['kilometer', 'mile'],
      min: 0.1,
      max: 100_000,
      example: 350,
      usUnit: 'mile',
      usExample: 220,
    }),
    isRoundTrip: defineToggleInput(),
    consumption: defineFuelConsumptionInput({ example: 6.5, usExample: 35 }),
    fuelPrice: defineMoneyInput({ min: 0.001, max: 1e6, example: 1.75, usExample: 3.5 }),
    priceUnit: defineChoiceInput({
      options: ['perLiter', 'perGallon', 'perImperialGallon'],
      usExample: 'perGallon',
    }),
    travelerCount: defineIntegerInput({ min: 1, max: 60, example: 1 }),
    extraCosts: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
  },
  compute(
    { distance, isRoundTrip, consumption, fuelPrice, priceUnit, travelerCount, extraCosts = ZERO },
    { getUnit },
  ) {
    const kilometers = distance.times(isRoundTrip ? 2 : 1);
    const liters = calculateConsumedAmount(kilometers, consumption);
    const costOfFuel = calculateFuelCost(liters, { amount: fuelPrice, unitId: priceUnit });
    const total = costOfFuel.plus(extraCosts);
    const costPerPerson = createMoneyOutput(total.dividedBy(travelerCount));
    const fuelVolume = createQuantityOutput(removeRoundingError(liters), {
      unit: 'liter',
      displayUnit: FUEL_PRICE_UNITS[priceUnit],
      maxFractionDigits: 2,
    });
    const totalDistance = createQuantityOutput(kilometers, {
      unit: 'kilometer',
      displayUnit: getUnit('distance'),
      maxFractionDigits: 1,
    });

    return {
      primaryKey: 'totalCost',
      outputs: {
        totalCost: createMoneyOutput(total),
        fuelCost: createMoneyOutput(costOfFuel),
        fuelVolume,
        costPerPerson,
        totalDistance,
      },
      summary: createMessage('summary', { fuelVolume, totalDistance }),
      detailKeys: [],
      cardDetail: totalDistance,
      getVisuals: () =>
        createCostDonuts(
          [
            { labelKey: 'outputs.fuelCost', color: 'accent', amount: costOfFuel },
            { labelKey: 'inputs.extraCosts', color: 'amber', amount: extraCosts },
          ],
          {
            title: createMessage('labels.shares', { count: travelerCount, costPerPerson }),
            centerText: costPerPerson,
          },
        ),
    };
  },
});
