import { Decimal, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createVerdictOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { ComparisonBars } from '../charts';
import { createNote, defineCalculator, type Note } from '../define-calculator';
import { defineIntegerInput, defineOptionalInput, definePercentInput, defineQuantityInput } from '../inputs';
import { createBitRateOutput, createScaledOutput } from './data-outputs';

type Limit = { factorId: 'link' | 'window' | 'packetLoss'; bitsPerSecond: Decimal };

/** 40 bytes of IPv4 and TCP headers and 38 of Ethernet framing. */
const OVERHEAD_BYTES_PER_SEGMENT = 78;
const MAX_MODELED_LOSS_PERCENT = 1;
const LIMIT_OUTPUT_KEYS = { link: 'linkLimit', window: 'windowLimit', packetLoss: 'lossLimit' };

/** The Mathis model, in bits per second. */
function calculateLossLimit(segmentBytes: number, roundTripSeconds: Decimal, lossPercent: Decimal): Decimal {
  const segmentsPerRoundTrip = new Decimal(1.5).dividedBy(lossPercent.dividedBy(100)).sqrt();
  return convertQuantity(segmentBytes, 'byte', 'bit').times(segmentsPerRoundTrip).dividedBy(roundTripSeconds);
}

function listLossNotes(lossPercent: Decimal): Note[] {
  if (lossPercent.isZero()) return [];
  const modelNote = createNote('info', 'renoModel');
  return lossPercent.greaterThan(MAX_MODELED_LOSS_PERCENT)
    ? [createNote('warning', 'highLoss'), modelNote]
    : [modelNote];
}

function createLimitBars(limits: Limit[], bindingLimit: Limit): ComparisonBars {
  return {
    type: 'comparisonBars',
    title: createMessage('labels.limits'),
    bars: limits.map((limit) => ({
      label: createMessage(`outputs.${LIMIT_OUTPUT_KEYS[limit.factorId]}`),
      value: limit.bitsPerSecond.toNumber(),
      valueText: createBitRateOutput(limit.bitsPerSecond),
      isHighlighted: limit === bindingLimit,
    })),
  };
}

export const tcpThroughput = defineCalculator({
  inputs: {
    linkRate: defineQuantityInput({
      units: ['megabit-per-second', 'kilobit-per-second', 'gigabit-per-second'],
      min: 0.001,
      max: 1e7,
      example: 1000,
    }),
    roundTripTime: defineQuantityInput({
      units: ['millisecond', 'second'],
      min: 0.001,
      max: 1e5,
      example: 40,
      isHalfWidth: true,
    }),
    windowSize: defineQuantityInput({
      units: ['byte', 'kibibyte', 'mebibyte'],
      min: 1,
      max: 2 ** 30,
      example: 64,
      exampleUnit: 'kibibyte',
      isHalfWidth: true,
    }),
    maximumSegmentSize: defineIntegerInput({ min: 88, max: 65_495, example: 1460, unit: 'byte' }),
    packetLossPercent: defineOptionalInput(definePercentInput({ min: 0, max: 10 })),
  },
  compute({ linkRate, roundTripTime, windowSize, maximumSegmentSize, packetLossPercent = ZERO }) {
    const linkBitsPerSecond = convertQuantity(linkRate, 'megabit-per-second', 'bit-per-second');
    const roundTripSeconds = convertQuantity(roundTripTime, 'millisecond', 'second');
    const linkLimit = linkBitsPerSecond
      .times(maximumSegmentSize)
      .dividedBy(maximumSegmentSize + OVERHEAD_BYTES_PER_SEGMENT);
    const windowLimit = convertQuantity(windowSize, 'byte', 'bit').dividedBy(roundTripSeconds);
    const lossLimit = packetLossPercent.isZero()
      ? undefined
      : calculateLossLimit(maximumSegmentSize, roundTripSeconds, packetLossPercent);

    const limits: Limit[] = [
      { factorId: 'link', bitsPerSecond: linkLimit },
      { factorId: 'window', bitsPerSecond: windowLimit },
    ];
    if (lossLimit) limits.push({ factorId: 'packetLoss', bitsPerSecond: lossLimit });
    const bindingLimit = limits.reduce((lowest, limit) =>
      limit.bitsPerSecond.lessThan(lowest.bitsPerSecond) ? limit : lowest,
    );
    const limitingFactor = createVerdictOutput(bindingLimit.factorId);
    const bytesInFlight = convertQuantity(linkBitsPerSecond.times(roundTripSeconds), 'bit', 'byte');

    return {
      primaryKey: 'maximumThroughput',
      outputs: {
        maximumThroughput: createBitRateOutput(bindingLimit.bitsPerSecond),
        limitingFactor,
        bandwidthDelayProduct: createScaledOutput(bytesInFlight, 'byte', ['mebibyte', 'kibibyte', 'byte']),
        linkLimit: createBitRateOutput(linkLimit),
        windowLimit: createBitRateOutput(windowLimit),
        lossLimit: lossLimit && createBitRateOutput(lossLimit),
      },
      summary: limitingFactor,
      cardDetail: limitingFactor,
      detailKeys: ['bandwidthDelayProduct'],
      notes: listLossNotes(packetLossPercent),
      getVisuals: () => [createLimitBars(limits, bindingLimit)],
    };
  },
});
