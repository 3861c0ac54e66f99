import { roundToCents, sumDecimals, ZERO, type Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput, createNumberOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import { createFieldError, defineCalculator } from '../define-calculator';
import { createCostDonuts } from '../formulas/cost-donut';
import {
  calculateConsumedAmount,
  calculateFuelCost,
  defineFuelConsumptionInput,
  ELECTRICITY_PRICE_INPUT,
} from '../formulas/fuel';
import { MONTHS_PER_YEAR } from '../formulas/time-units';
import {
  defineChoiceInput,
  defineModeInput,
  defineMoneyInput,
  defineNumberInput,
  defineOptionalInput,
  defineQuantityInput,
} from '../inputs';
import type { ParsedValues } from '../inputs/input';
import { defineEnergyConsumptionInput } from './shared-inputs';

const INPUTS = {
  purchasePrice: defineMoneyInput({ min: 0, max: 1e10, example: 30000, isHalfWidth: true }),
  resaleValue: defineMoneyInput({ min: 0, max: 1e10, example: 13000, isHalfWidth: true }),
  ownershipYears: defineNumberInput({ min: 0.25, max: 50, example: 5, unitLabel: 'years' }),
  annualDistance: defineQuantityInput({
    units: ['kilometer', 'mile'],
    min: 1,
    max: 500_000,
    example: 15000,
    usUnit: 'mile',
    usExample: 12000,
  }),
  powertrain: defineModeInput({
    modes: {
      combustion: {
        fuelConsumption: defineFuelConsumptionInput({ example: 7, usExample: 30 }),
        fuelPrice: defineMoneyInput({ min: 0, max: 100_000, example: 1.7, usExample: 3.5 }),
        fuelPriceUnit: defineChoiceInput({
          options: ['perLiter', 'perUsGallon', 'perImperialGallon'],
          usExample: 'perUsGallon',
        }),
      },
      electric: {
        energyConsumption: defineEnergyConsumptionInput({ example: 18, usExample: 3.5 }),
        pricePerKilowattHour: ELECTRICITY_PRICE_INPUT,
      },
    },
  }),
  annualInsurance: defineOptionalInput(
    defineMoneyInput({ min: 0, max: 1e9, example: 900, isHalfWidth: true }),
  ),
  annualMaintenance: defineOptionalInput(
    defineMoneyInput({ min: 0, max: 1e9, example: 600, isHalfWidth: true }),
  ),
  annualOtherCosts: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
  totalLoanInterest: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e10 })),
};

function calculateEnergyCost(
  kilometers: Decimal,
  powertrain: ParsedValues<typeof INPUTS>['powertrain'],
): Decimal {
  if (powertrain.id === 'electric') {
    const kilowattHours = calculateConsumedAmount(kilometers, powertrain.energyConsumption);
    return roundToCents(kilowattHours.times(powertrain.pricePerKilowattHour));
  }
  const liters = calculateConsumedAmount(kilometers, powertrain.fuelConsumption);
  return calculateFuelCost(liters, { amount: powertrain.fuelPrice, unitId: powertrain.fuelPriceUnit });
}

export const ownershipCost = defineCalculator({
  inputs: INPUTS,
  compute(values, { getUnit }) {
    const { purchasePrice, resaleValue, ownershipYears, annualDistance, powertrain } = values;
    if (resaleValue.greaterThan(purchasePrice)) return createFieldError('resaleValue', 'abovePurchasePrice');

    const totalDepreciation = purchasePrice.minus(resaleValue);
    const annualEnergyCost = calculateEnergyCost(annualDistance, powertrain);
    const sumOverYears = (annualCost = ZERO): Decimal => annualCost.times(ownershipYears);
    const energyLabelKey = powertrain.id === 'electric' ? 'labels.electricity' : 'labels.fuel';
    const costs = [
      { labelKey: 'labels.depreciation', color: 'accent', amount: totalDepreciation },
      { labelKey: energyLabelKey, color: 'amber', amount: sumOverYears(annualEnergyCost) },
      { labelKey: 'labels.insurance', color: 'teal', amount: sumOverYears(values.annualInsurance) },
      { labelKey: 'labels.maintenance', color: 'violet', amount: sumOverYears(values.annualMaintenance) },
      { labelKey: 'schedule.interest', color: 'red', amount: values.totalLoanInterest ?? ZERO },
      { labelKey: 'labels.other', color: 'gray', amount: sumOverYears(values.annualOtherCosts) },
    ] as const;
    const total = roundToCents(sumDecimals(costs.map((cost) => cost.amount)));
    const monthlyCost = createMoneyOutput(total.dividedBy(ownershipYears.times(MONTHS_PER_YEAR)));
    const totalKilometers = annualDistance.times(ownershipYears);
    const outputs = {
      monthlyCost: { ...monthlyCost, unitLabel: 'perMonth' },
      totalCost: createMoneyOutput(total),
      costPerKilometer: createMoneyOutput(total.dividedBy(totalKilometers)),
      costPerMile: createMoneyOutput(total.dividedBy(convertQuantity(totalKilometers, 'kilometer', 'mile'))),
      annualEnergyCost: createMoneyOutput(annualEnergyCost),
      totalDepreciation: createMoneyOutput(totalDepreciation),
    };
    const distanceCostKey = getUnit('annualDistance') === 'mile' ? 'costPerMile' : 'costPerKilometer';

    return {
      primaryKey: 'monthlyCost',
      outputs,
      summary: createMessage('summary', {
        count: ownershipYears.toDecimalPlaces(2).toNumber(),
        years: createNumberOutput(ownershipYears, { maxFractionDigits: 2 }),
        total: outputs.totalCost,
      }),
      detailKeys: [distanceCostKey, 'annualEnergyCost'],
      insight: createMessage(`insights.${distanceCostKey}`, {
        monthlyCost,
        distanceCost: outputs[distanceCostKey],
      }),
      getVisuals: () => createCostDonuts(costs),
    };
  },
});
