import type { ChartColor } from '@/constants/colors';
import type { Decimal } from '@/lib/numbers/decimal';
import { createNumberOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { Gauge } from '../charts';

/** `id` is a key under `verdicts`. `end` belongs to the next band. */
type RatingBand = { id: string; end: number; color: ChartColor };

/** `min` and the last band's `end` limit only the gauge; the outer bands rate every value beyond them. */
export type RatingScale = { min: number; fractionDigits: number; bands: RatingBand[] };

function findBandIndex({ bands }: RatingScale, value: Decimal): number {
  const index = bands.findIndex((band) => value.lessThan(band.end));
  return index === -1 ? bands.length - 1 : index;
}

/** `value` must be rounded as it is displayed, so that the rating never contradicts it. */
export function findRatingId(scale: RatingScale, value: Decimal): string {
  return scale.bands[findBandIndex(scale, value)].id;
}

export function createRatingGauge(scale: RatingScale, value: Decimal): Gauge {
  return {
    type: 'gauge',
    min: scale.min,
    value: value.toNumber(),
    valueText: createNumberOutput(value, { fractionDigits: scale.fractionDigits }),
    bands: scale.bands.map(({ id, end, color }) => ({ end, color, label: createVerdictOutput(id) })),
    activeBandIndex: findBandIndex(scale, value),
  };
}
