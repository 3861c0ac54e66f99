import { Decimal, roundToCents, sumDecimals, ZERO } from '@/lib/numbers/decimal';
import { createMessage, type Message } from '@/lib/text/display-text';
import { createMoneyOutput } from '@/lib/text/outputs';
import { createNote, defineCalculator } from '../define-calculator';
import { createCostDonuts } from '../formulas/cost-donut';
import { calculateShare, removePercentIncrease } from '../formulas/shares';
import { defineIntegerInput, defineMoneyInput, defineOptionalInput, definePercentInput } from '../inputs';

const COST_RANGE = { min: 0, max: 1e9 };

function describeRemainingBudget(remainingBudget: Decimal): Message {
  return createMessage(remainingBudget.lessThan(0) ? 'summaries.overBudget' : 'summaries.withinBudget', {
    amount: createMoneyOutput(remainingBudget.abs()),
  });
}

export const tripBudget = defineCalculator({
  inputs: {
    travelerCount: defineIntegerInput({ min: 1, max: 100, example: 2, isHalfWidth: true }),
    nightCount: defineIntegerInput({ min: 0, max: 730, example: 6, isHalfWidth: true }),
    transportPerPerson: defineMoneyInput({ ...COST_RANGE, example: 300 }),
    lodgingPerNight: defineMoneyInput({ ...COST_RANGE, example: 110 }),
    dailySpendingPerPerson: defineMoneyInput({ ...COST_RANGE, example: 60 }),
    contingencyPercent: definePercentInput({ min: 0, max: 100, example: 10 }),
    otherCosts: defineOptionalInput(defineMoneyInput(COST_RANGE)),
    availableBudget: defineOptionalInput(defineMoneyInput({ min: 0.01, max: 1e12 })),
  },
  compute({ travelerCount, nightCount, contingencyPercent, otherCosts = ZERO, availableBudget, ...prices }) {
    const dayCount = nightCount + 1;
    const personDayCount = travelerCount * dayCount;
    const transport = prices.transportPerPerson.times(travelerCount);
    const lodging = prices.lodgingPerNight.times(nightCount);
    const spending = prices.dailySpendingPerPerson.times(personDayCount);
    const fixedCosts = sumDecimals([transport, lodging, otherCosts]);
    const subtotal = fixedCosts.plus(spending);
    const contingency = roundToCents(calculateShare(subtotal, contingencyPercent));
    const total = subtotal.plus(contingency);

    const remainingBudget = availableBudget?.minus(total);
    const spendableAmount =
      availableBudget && removePercentIncrease(availableBudget, contingencyPercent).minus(fixedCosts);
    const affordableSpending =
      spendableAmount &&
      Decimal.max(spendableAmount, 0).dividedBy(personDayCount).toDecimalPlaces(2, Decimal.ROUND_DOWN);
    const costPerPerson = createMoneyOutput(total.dividedBy(travelerCount));
    const summary = remainingBudget
      ? describeRemainingBudget(remainingBudget)
      : createMessage('summaries.tripLength', { count: dayCount, costPerPerson });

    return {
      primaryKey: 'totalCost',
      outputs: {
        totalCost: createMoneyOutput(total),
        costPerPerson,
        costPerDay: createMoneyOutput(total.dividedBy(dayCount)),
        contingencyAmount: createMoneyOutput(contingency),
        remainingBudget: remainingBudget && createMoneyOutput(remainingBudget),
        affordableDailySpending: affordableSpending && createMoneyOutput(affordableSpending),
      },
      summary,
      detailKeys: ['costPerPerson', 'costPerDay', 'affordableDailySpending'],
      notes: spendableAmount?.lessThan(0) ? [createNote('warning', 'fixedCostsOverBudget')] : [],
      cardDetail: summary,
      getVisuals: () =>
        createCostDonuts([
          { labelKey: 'labels.transport', color: 'accent', amount: transport },
          { labelKey: 'labels.lodging', color: 'violet', amount: lodging },
          { labelKey: 'labels.spending', color: 'teal', amount: spending },
          { labelKey: 'inputs.otherCosts', color: 'gray', amount: otherCosts },
          { labelKey: 'outputs.contingencyAmount', color: 'amber', amount: contingency },
        ]),
    };
  },
});
