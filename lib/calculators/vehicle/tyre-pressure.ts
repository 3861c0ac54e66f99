import { removeRoundingError, type Decimal } from '@/lib/numbers/decimal';
import { createMessage, type DisplayText, type Message, type NumberOutput } from '@/lib/text/display-text';
import {
  createNumberOutput,
  createPercentOutput,
  createQuantityOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import type { Gauge, Table } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { calculateChangePercent } from '../formulas/shares';
import { defineOptionalInput, defineQuantityInput } from '../inputs';

const PSI = 'pound-force-per-square-inch';
const PRESSURE_UNITS = ['bar', PSI, 'kilopascal'] as const;
const PRESSURE_OPTIONS = {
  units: PRESSURE_UNITS,
  max: 15,
  example: 2.3,
  usUnit: PSI,
  usExample: 33,
} as const;
const TEMPERATURE_OPTIONS = {
  units: ['celsius', 'fahrenheit'],
  min: -50,
  max: 120,
  usUnit: 'fahrenheit',
  isHalfWidth: true,
} as const;
const FRACTION_DIGITS: Partial<Record<UnitId, number>> = { bar: 2, [PSI]: 1, kilopascal: 0 };
const ATMOSPHERIC_BARS = convertQuantity(1, 'atmosphere', 'bar');

const GAUGE_MIN_PERCENT = -40;
const BANDS = [
  { id: 'severelyUnderinflated', end: -25, color: 'red' },
  { id: 'underinflated', end: -5, color: 'amber' },
  { id: 'withinRange', end: 10, color: 'green' },
  { id: 'overinflated', end: 30, color: 'orange' },
] as const;

/** The gas law holds for absolute pressure, and a gauge reads the pressure above the atmosphere. */
function calculateGaugePressure(bars: Decimal, fromKelvin: Decimal, toKelvin: Decimal): Decimal {
  return bars.plus(ATMOSPHERIC_BARS).times(toKelvin).dividedBy(fromKelvin).minus(ATMOSPHERIC_BARS);
}

function findBandIndex(deviationPercent: Decimal): number {
  const [severe, under, within] = BANDS;
  if (deviationPercent.lte(severe.end)) return 0;
  if (deviationPercent.lessThan(under.end)) return 1;
  return deviationPercent.lte(within.end) ? 2 : 3;
}

function createReading(bars: Decimal, unit: UnitId, isSigned = false): NumberOutput {
  const pressure = removeRoundingError(convertQuantity(bars, 'bar', unit));
  return createNumberOutput(pressure, { unit, isSigned, fractionDigits: FRACTION_DIGITS[unit] });
}

function createDeviationOutput(deviationPercent: Decimal): NumberOutput {
  return { ...createPercentOutput(deviationPercent, 1), isSigned: true };
}

function createGauge(deviationPercent: Decimal): Gauge {
  return {
    type: 'gauge',
    title: createMessage('outputs.deviationPercent'),
    min: GAUGE_MIN_PERCENT,
    value: deviationPercent.toNumber(),
    valueText: createDeviationOutput(deviationPercent),
    bands: BANDS.map(({ id, end, color }) => ({ end, color, label: createVerdictOutput(id) })),
    activeBandIndex: findBandIndex(deviationPercent),
  };
}

function createUnitTable(bars: Decimal, temperature: DisplayText): Table {
  return {
    type: 'table',
    title: createMessage('labels.pressureAt', { temperature }),
    getRows: () =>
      PRESSURE_UNITS.map((unit) => ({
        cells: [createMessage(`units:names.${unit}`), createReading(bars, unit)],
      })),
  };
}

function createInsight(
  reading: { pressure: DisplayText; temperature: DisplayText },
  deviationPercent?: Decimal,
): Message {
  if (!deviationPercent) return createMessage('insights.noRecommendation', reading);
  const wholePercent = deviationPercent.round();
  if (wholePercent.isZero()) return createMessage('insights.asRecommended', reading);
  const key = wholePercent.isNegative() ? 'insights.belowRecommended' : 'insights.aboveRecommended';
  return createMessage(key, { ...reading, deviation: createPercentOutput(wholePercent.abs(), 0) });
}

export const tyrePressure = defineCalculator({
  inputs: {
    measuredPressure: defineQuantityInput({ ...PRESSURE_OPTIONS, min: 0.3 }),
    measuredTemperature: defineQuantityInput({ ...TEMPERATURE_OPTIONS, example: 20, usExample: 70 }),
    targetTemperature: defineQuantityInput({ ...TEMPERATURE_OPTIONS, example: 0, usExample: 32 }),
    recommendedPressure: defineOptionalInput(defineQuantityInput({ ...PRESSURE_OPTIONS, min: 0.5 })),
  },
  compute({ measuredPressure, measuredTemperature, targetTemperature, recommendedPressure }, { getUnit }) {
    const measuredKelvin = convertQuantity(measuredTemperature, 'celsius', 'kelvin');
    const targetKelvin = convertQuantity(targetTemperature, 'celsius', 'kelvin');
    const corrected = calculateGaugePressure(measuredPressure, measuredKelvin, targetKelvin);
    const fill =
      recommendedPressure && calculateGaugePressure(recommendedPressure, targetKelvin, measuredKelvin);
    if ([corrected, fill].some((bars) => bars && removeRoundingError(bars).lte(0))) {
      return createFieldError('targetTemperature', 'temperatureGapTooLarge');
    }

    const displayUnit = getUnit('measuredPressure');
    const createPressureOutput = (bars: Decimal, isSigned = false): NumberOutput => ({
      ...createReading(bars, 'bar', isSigned),
      display: createReading(bars, displayUnit, isSigned),
    });
    const deviation = recommendedPressure && calculateChangePercent(corrected, recommendedPressure);
    const inflationStatus = deviation && createVerdictOutput(BANDS[findBandIndex(deviation)].id);
    const pressure = createPressureOutput(corrected);
    const temperature = createQuantityOutput(targetTemperature, {
      unit: 'celsius',
      displayUnit: getUnit('targetTemperature'),
      maxFractionDigits: 1,
    });

    return {
      primaryKey: 'correctedPressure',
      outputs: {
        correctedPressure: pressure,
        correctedPressurePsi: createReading(corrected, PSI),
        correctedPressureKilopascals: createReading(corrected, 'kilopascal'),
        pressureChange: createPressureOutput(corrected.minus(measuredPressure), true),
        fillPressure: fill && createPressureOutput(fill),
        deviationPercent: deviation && createDeviationOutput(deviation),
        inflationStatus,
      },
      summary: inflationStatus
        ? createMessage('summaryWithStatus', { temperature, status: inflationStatus })
        : createMessage('summary', { temperature }),
      detailKeys: ['pressureChange', 'fillPressure'],
      insight: createInsight({ pressure, temperature }, deviation),
      cardDetail: inflationStatus,
      getVisuals: () => [
        ...(deviation ? [createGauge(deviation)] : []),
        createUnitTable(corrected, temperature),
      ],
    };
  },
});
