import { Decimal, ZERO } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import { createNumberOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { Donut } from '../charts';
import { defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineIntegerInput, defineOptionalInput, defineQuantityInput } from '../inputs';
import { SIGNIFICANT_DIGITS } from './data-outputs';

/** Milliseconds, one way. */
type Delays = { propagationDelay: Decimal; serializationDelay: Decimal; processingDelay: Decimal };

const SPEED_OF_LIGHT = convertQuantity(1, 'light-speed', 'kilometer-per-second');
const FIBER_REFRACTIVE_INDEX = 1.4682;
const COPPER_VELOCITY_FACTOR = 0.66;
const SIGNAL_SPEEDS = {
  fiber: SPEED_OF_LIGHT.dividedBy(FIBER_REFRACTIVE_INDEX),
  copper: SPEED_OF_LIGHT.times(COPPER_VELOCITY_FACTOR),
  radio: SPEED_OF_LIGHT,
};
const DONUT_SLICES = [
  { key: 'propagationDelay', color: 'accent' },
  { key: 'serializationDelay', color: 'amber' },
  { key: 'processingDelay', color: 'violet' },
] as const;

function createDelayOutput(milliseconds: Decimal): NumberOutput {
  return createNumberOutput(milliseconds, { unit: 'millisecond', significantDigits: SIGNIFICANT_DIGITS });
}

function createDelayDonut(delays: Delays, oneWayLatency: Decimal): Donut {
  return {
    type: 'donut',
    slices: DONUT_SLICES.map(({ key, color }) => ({
      label: createMessage(`outputs.${key}`),
      color,
      value: delays[key].toNumber(),
      valueText: createDelayOutput(delays[key]),
    })),
    total: { label: createMessage('outputs.oneWayLatency'), valueText: createDelayOutput(oneWayLatency) },
  };
}

export const latency = defineCalculator({
  inputs: {
    distance: defineQuantityInput({
      units: ['kilometer', 'meter', 'mile'],
      min: 0.001,
      max: 1e9,
      example: 1000,
      usUnit: 'mile',
      usExample: 600,
    }),
    medium: defineChoiceInput({ options: ['fiber', 'copper', 'radio'] }),
    linkRate: defineQuantityInput({
      units: ['megabit-per-second', 'kilobit-per-second', 'gigabit-per-second'],
      min: 0.0001,
      max: 1e7,
      example: 100,
    }),
    packetSize: defineQuantityInput({ units: ['byte'], min: 1, max: 1e6, example: 1500, isHalfWidth: true }),
    hopCount: defineIntegerInput({ min: 1, max: 255, example: 1, isHalfWidth: true }),
    perHopDelay: defineOptionalInput(
      defineQuantityInput({ units: ['millisecond', 'microsecond'], min: 0, max: 10_000 }),
    ),
  },
  compute({ distance, medium, linkRate, packetSize, hopCount, perHopDelay = ZERO }) {
    const propagationSeconds = distance.dividedBy(SIGNAL_SPEEDS[medium]);
    const serializationSeconds = convertQuantity(packetSize, 'byte', 'megabit')
      .times(hopCount)
      .dividedBy(linkRate);
    const delays: Delays = {
      propagationDelay: convertQuantity(propagationSeconds, 'second', 'millisecond'),
      serializationDelay: convertQuantity(serializationSeconds, 'second', 'millisecond'),
      processingDelay: perHopDelay.times(hopCount),
    };
    const oneWayLatency = Decimal.sum(...Object.values(delays));

    return {
      primaryKey: 'roundTripTime',
      outputs: {
        roundTripTime: createDelayOutput(oneWayLatency.times(2)),
        oneWayLatency: createDelayOutput(oneWayLatency),
        propagationDelay: createDelayOutput(delays.propagationDelay),
        serializationDelay: createDelayOutput(delays.serializationDelay),
        processingDelay: createDelayOutput(delays.processingDelay),
      },
      summary: createMessage('summary'),
      cardDetail: createMessage('labels.lowerBound'),
      detailKeys: [],
      getVisuals: () => [createDelayDonut(delays, oneWayLatency)],
    };
  },
});
