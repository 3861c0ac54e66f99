import { removeRoundingError, roundToCents, roundUpToCents, ZERO, type Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput } from '@/lib/text/outputs';
import type { Table } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { calculateShare, createShareOutput } from '../formulas/shares';
import {
  defineIntegerInput,
  defineMoneyInput,
  defineOptionalInput,
  definePercentInput,
  defineToggleInput,
} from '../inputs';
import { createPercentShortcuts } from './percent-shortcuts';

type ShareGroup = { personCount: number; share: Decimal };

function createShareTable(groups: ShareGroup[], total: Decimal): Table {
  const groupRows = groups
    .filter(({ personCount }) => personCount > 0)
    .map(({ personCount, share }) => ({
      cells: [
        createMessage('labels.shareGroup', { count: personCount, share: createMoneyOutput(share) }),
        createMoneyOutput(share.times(personCount)),
      ],
    }));
  return {
    type: 'table',
    title: createMessage('labels.shares'),
    getRows: () => [
      ...groupRows,
      { cells: [createMessage('outputs.totalAmount'), createMoneyOutput(total)], isHighlighted: true },
    ],
  };
}

export const tipSplit = defineCalculator({
  inputs: {
    billAmount: defineMoneyInput({ min: 0.01, max: 1e9, example: 86.5 }),
    tipPercent: definePercentInput({
      min: 0,
      max: 100,
      example: 15,
      shortcuts: createPercentShortcuts([10, 15, 18, 20]),
    }),
    personCount: defineIntegerInput({ min: 1, max: 100, example: 3 }),
    includedTax: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
    roundUpShares: defineToggleInput(),
  },
  compute({ billAmount, tipPercent, personCount, includedTax = ZERO, roundUpShares }) {
    const tipBase = billAmount.minus(includedTax);
    if (tipBase.lte(0)) return createFieldError('includedTax', 'taxNotBelowBill');

    const bill = roundToCents(billAmount);
    const amountDue = bill.plus(roundToCents(calculateShare(tipBase, tipPercent)));
    const exactShare = amountDue.dividedBy(personCount);
    const share = roundUpShares ? removeRoundingError(exactShare).ceil() : roundUpToCents(exactShare);
    const total = roundUpShares ? share.times(personCount) : amountDue;
    const tip = total.minus(bill);
    // One person pays a cent less for each cent by which equal shares would exceed the total.
    const lowerShareCount = share.times(personCount).minus(total).times(100).toNumber();
    const lowerShare = share.minus('0.01');
    const parameters = { count: personCount, share: createMoneyOutput(share), tip: createMoneyOutput(tip) };
    const groups = [
      { personCount: lowerShareCount, share: lowerShare },
      { personCount: personCount - lowerShareCount, share },
    ];
    return {
      primaryKey: 'sharePerPerson',
      outputs: {
        sharePerPerson: parameters.share,
        tipAmount: parameters.tip,
        totalAmount: createMoneyOutput(total),
        lowerShare: lowerShareCount > 0 ? createMoneyOutput(lowerShare) : undefined,
        lowerShareCount: createIntegerOutput(lowerShareCount),
        effectiveTipPercent: createShareOutput(tip, tipBase),
      },
      summary: createMessage('summary', { total: createMoneyOutput(total), tip: parameters.tip }),
      cardDetail: createMessage('cardDetail', { count: personCount }),
      detailKeys: ['tipAmount', 'effectiveTipPercent'],
      insight: createMessage('insight', parameters),
      getVisuals: () => [createShareTable(groups, total)],
    };
  },
});
