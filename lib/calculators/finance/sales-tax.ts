import { roundToCents, type Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput, createPercentOutput } from '@/lib/text/outputs';
import { defineCalculator } from '../define-calculator';
import { calculateShare, removePercentIncrease } from '../formulas/shares';
import { defineModeInput, defineMoneyInput, definePercentInput } from '../inputs';

type Receipt = { net: Decimal; tax: Decimal };

function addTax(net: Decimal, ratePercent: Decimal): Receipt {
  return { net, tax: roundToCents(calculateShare(net, ratePercent)) };
}

function removeTax(gross: Decimal, ratePercent: Decimal): Receipt {
  const net = roundToCents(removePercentIncrease(gross, ratePercent));
  return { net, tax: roundToCents(gross).minus(net) };
}

const definePriceInput = (labelKey: string) =>
  defineMoneyInput({ min: 0.01, max: 1e12, example: 100, labelKey });

export const salesTax = defineCalculator({
  inputs: {
    mode: defineModeInput({
      modes: {
        addTax: { amount: definePriceInput('netPrice') },
        removeTax: { amount: definePriceInput('grossPrice') },
      },
    }),
    taxRatePercent: definePercentInput({ min: 0, max: 100, example: 20 }),
  },
  compute({ mode, taxRatePercent }) {
    const createReceipt = mode.id === 'addTax' ? addTax : removeTax;
    const receipt = createReceipt(mode.amount, taxRatePercent);
    const net = createMoneyOutput(receipt.net);
    const tax = createMoneyOutput(receipt.tax);
    const gross = createMoneyOutput(receipt.net.plus(receipt.tax));
    const summary = createMessage(`summaries.${mode.id}`, { net, gross });
    return {
      primaryKey: 'taxAmount',
      outputs: { taxAmount: tax, netAmount: net, grossAmount: gross },
      summary,
      cardDetail: summary,
      detailKeys: [],
      insight: createMessage('insight', { gross, tax }),
      getVisuals: () => [
        {
          type: 'table',
          title: createMessage('labels.receipt'),
          getRows: () => [
            { cells: [createMessage('outputs.netAmount'), net] },
            {
              cells: [
                createMessage('labels.taxAtRate', { rate: createPercentOutput(taxRatePercent, 6) }),
                tax,
              ],
            },
            { cells: [createMessage('outputs.grossAmount'), gross], isHighlighted: true },
          ],
        },
      ],
    };
  },
});
