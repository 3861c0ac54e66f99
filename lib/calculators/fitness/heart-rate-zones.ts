import { createMessage, createTextList, type DisplayText, type NumberOutput } from '@/lib/text/display-text';
import { createIntegerOutput, createPercentOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { Table } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { adultAgeInput } from '../formulas/body-inputs';
import { defineModeInput, defineOptionalInput } from '../inputs';
import { calculateTanakaMaximum, defineHeartRateInput, RESTING_HEART_RATE_RANGE } from './heart-rate';

const ZONES = [
  { id: 'recovery', outputKey: 'zone1Minimum', startPercent: 50, color: 'blue' },
  { id: 'endurance', outputKey: 'zone2Minimum', startPercent: 60, color: 'green' },
  { id: 'tempo', outputKey: 'zone3Minimum', startPercent: 70, color: 'amber' },
  { id: 'threshold', outputKey: 'zone4Minimum', startPercent: 80, color: 'orange' },
  { id: 'maximum', outputKey: 'zone5Minimum', startPercent: 90, color: 'red' },
] as const;
const ZONE_WIDTH_PERCENT = 10;
const MIN_RESERVE = 30;

type MaximumSource =
  { id: 'tanaka' | 'fox'; age: number } | { id: 'measured'; measuredMaximumHeartRate: number };

type Zone = (typeof ZONES)[number] & { minRate: number; maxRate: number };

function calculateMaximum(source: MaximumSource): number {
  if (source.id === 'measured') return source.measuredMaximumHeartRate;
  return source.id === 'fox' ? 220 - source.age : calculateTanakaMaximum(source.age).round().toNumber();
}

/** A `resting` rate of 0 gives plain percentages of `maximum`. */
function calculateZones(maximum: number, resting: number): Zone[] {
  const getRateAt = (percent: number): number => resting + Math.round((percent * (maximum - resting)) / 100);
  return ZONES.map((zone) => {
    const endPercent = zone.startPercent + ZONE_WIDTH_PERCENT;
    const maxRate = endPercent === 100 ? maximum : getRateAt(endPercent) - 1;
    return { ...zone, minRate: getRateAt(zone.startPercent), maxRate };
  });
}

function createRateOutput(rate: number): NumberOutput {
  return createIntegerOutput(rate, { unit: 'beat-per-minute' });
}

function describeRates({ minRate, maxRate }: Zone): DisplayText {
  return createTextList([createIntegerOutput(minRate), createRateOutput(maxRate)], '–');
}

function describeEffort({ startPercent }: Zone): DisplayText {
  const endPercent = createPercentOutput(startPercent + ZONE_WIDTH_PERCENT);
  return createTextList([createIntegerOutput(startPercent), endPercent], '–');
}

function createZoneTable(zones: Zone[], title: DisplayText): Table {
  return {
    type: 'table',
    title,
    headers: ['zone', 'effort', 'heartRate'].map((key) => createMessage(`labels.${key}`)),
    getRows: () =>
      zones.map((zone) => ({
        color: zone.color,
        cells: [createMessage(`zones.${zone.id}`), describeEffort(zone), describeRates(zone)],
      })),
  };
}

export const heartRateZones = defineCalculator({
  inputs: {
    maximumSource: defineModeInput({
      modes: {
        tanaka: { age: adultAgeInput },
        fox: { age: adultAgeInput },
        measured: { measuredMaximumHeartRate: defineHeartRateInput({ min: 100, max: 230, example: 190 }) },
      },
    }),
    restingHeartRate: defineOptionalInput(defineHeartRateInput(RESTING_HEART_RATE_RANGE)),
  },
  compute({ maximumSource, restingHeartRate = 0 }) {
    const maximum = calculateMaximum(maximumSource);
    if (maximum - restingHeartRate < MIN_RESERVE) {
      return createFieldError('restingHeartRate', 'reserveTooSmall', {
        limit: createRateOutput(maximum - MIN_RESERVE),
      });
    }

    const zones = calculateZones(maximum, restingHeartRate);
    const zoneMethod = createVerdictOutput(restingHeartRate > 0 ? 'heartRateReserve' : 'percentOfMaximum');
    const [, enduranceZone] = zones;
    const enduranceText = createMessage('insight', { range: describeRates(enduranceZone) });
    return {
      primaryKey: 'maximumHeartRate',
      outputs: {
        maximumHeartRate: createRateOutput(maximum),
        ...Object.fromEntries(zones.map((zone) => [zone.outputKey, createRateOutput(zone.minRate)])),
        zoneMethod,
      },
      summary: enduranceText,
      detailKeys: [],
      insight: enduranceText,
      cardDetail: createMessage('outputs.maximumHeartRate'),
      getVisuals: () => [createZoneTable(zones, zoneMethod)],
    };
  },
});
