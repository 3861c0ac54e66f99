import { Decimal } from '@/lib/numbers/decimal';
import { createMessage, type DurationOutput } from '@/lib/text/display-text';
import { createDurationOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { ComparisonBars } from '../charts';
import { defineCalculator } from '../define-calculator';
import { defineDurationInput, defineModeInput, definePercentInput, defineQuantityInput } from '../inputs';
import type { ParsedValues } from '../inputs/input';
import { createBitRateOutput, createScaledOutput } from './data-outputs';

/** `bitsPerSecond` is the nominal rate, before the efficiency applies. */
type Transfer = { bitCount: Decimal; bitsPerSecond: Decimal; seconds: Decimal };

const COMPARISON_BITS_PER_SECOND = [10e6, 100e6, 1000e6];

const dataSize = defineQuantityInput({
  units: [
    'byte',
    'kilobyte',
    'megabyte',
    'gigabyte',
    'terabyte',
    'kibibyte',
    'mebibyte',
    'gibibyte',
    'tebibyte',
    'megabit',
    'gigabit',
  ],
  min: 1,
  max: 1e18,
  example: 10,
  exampleUnit: 'gigabyte',
});
const transferRate = defineQuantityInput({
  units: [
    'bit-per-second',
    'kilobit-per-second',
    'megabit-per-second',
    'gigabit-per-second',
    'kilobyte-per-second',
    'megabyte-per-second',
    'mebibyte-per-second',
  ],
  min: 1,
  max: 1e15,
  example: 100,
  exampleUnit: 'megabit-per-second',
});
const transferTime = defineDurationInput({ minSeconds: 1, maxSeconds: 10_000 * 3600, example: '1:00:00' });

const inputs = {
  solveFor: defineModeInput({
    modes: {
      transferTime: { dataSize, transferRate },
      transferRate: { dataSize, transferTime },
      dataSize: { transferRate, transferTime },
    },
  }),
  efficiencyPercent: definePercentInput({ min: 1, max: 100, example: 100 }),
};

function solveTransfer(known: ParsedValues<typeof inputs>['solveFor'], efficiency: Decimal): Transfer {
  if (known.id === 'dataSize') {
    const seconds = new Decimal(known.transferTime);
    const bitsPerSecond = known.transferRate;
    return { bitCount: bitsPerSecond.times(efficiency).times(seconds), bitsPerSecond, seconds };
  }
  const bitCount = convertQuantity(known.dataSize, 'byte', 'bit');
  if (known.id === 'transferRate') {
    const seconds = new Decimal(known.transferTime);
    return { bitCount, bitsPerSecond: bitCount.dividedBy(seconds.times(efficiency)), seconds };
  }
  const bitsPerSecond = known.transferRate;
  return { bitCount, bitsPerSecond, seconds: bitCount.dividedBy(bitsPerSecond.times(efficiency)) };
}

function createTransferTimeOutput(seconds: Decimal): DurationOutput {
  return createDurationOutput(seconds, { format: 'largestUnits' });
}

function createTimeComparison(bitCount: Decimal, effectiveRate: Decimal): ComparisonBars {
  const otherRates = COMPARISON_BITS_PER_SECOND.filter((rate) => !effectiveRate.equals(rate));
  const rates = [effectiveRate, ...otherRates.map((rate) => new Decimal(rate))];
  return {
    type: 'comparisonBars',
    title: createMessage('labels.timeBySpeed'),
    bars: rates
      .sort((first, second) => first.comparedTo(second))
      .map((rate) => {
        const seconds = bitCount.dividedBy(rate);
        const isHighlighted = rate === effectiveRate;
        const speed = createBitRateOutput(rate);
        return {
          label: isHighlighted ? createMessage('labels.yourSpeed', { speed }) : speed,
          value: seconds.toNumber(),
          valueText: createTransferTimeOutput(seconds),
          isHighlighted,
        };
      }),
  };
}

export const bandwidth = defineCalculator({
  inputs,
  compute({ solveFor, efficiencyPercent }) {
    const efficiency = efficiencyPercent.dividedBy(100);
    const { bitCount, bitsPerSecond, seconds } = solveTransfer(solveFor, efficiency);
    const effectiveRate = bitsPerSecond.times(efficiency);
    const outputs = {
      transferTime: createTransferTimeOutput(seconds),
      transferRate: createBitRateOutput(bitsPerSecond),
      dataSize: createScaledOutput(convertQuantity(bitCount, 'bit', 'gigabyte'), 'gigabyte', [
        'terabyte',
        'gigabyte',
        'megabyte',
        'kilobyte',
        'byte',
      ]),
      effectiveByteRate: createScaledOutput(
        convertQuantity(effectiveRate, 'bit-per-second', 'megabyte-per-second'),
        'megabyte-per-second',
        ['megabyte-per-second', 'kilobyte-per-second'],
      ),
    };
    const summary = createMessage(`summaries.${solveFor.id}`, {
      size: outputs.dataSize,
      speed: outputs.transferRate,
      time: outputs.transferTime,
    });

    return {
      primaryKey: solveFor.id,
      outputs,
      summary,
      cardDetail: summary,
      detailKeys: ['effectiveByteRate'],
      getVisuals: () => [createTimeComparison(bitCount, effectiveRate)],
    };
  },
});
