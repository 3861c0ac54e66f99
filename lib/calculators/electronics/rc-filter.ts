import { Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createDurationOutput, createNumberOutput } from '@/lib/text/outputs';
import type { ChartPoint, LineChart } from '../charts';
import { defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineModeInput, defineOptionalInput, defineQuantityInput } from '../inputs';
import type { ModeValue } from '../inputs/choice-input';
import { createPrefixedOutput } from './si-prefix';

type Filter = { filterType: 'lowPass' | 'highPass'; cutoffHertz: number };

const RADIANS_PER_CYCLE = 2 * Math.PI;
const CHART_DECADE_COUNT = 4;
const CHART_STEP_COUNT = 60;
const FREQUENCY_OPTIONS = { units: ['hertz', 'kilohertz', 'megahertz'], min: 1e-6, max: 1e12 } as const;

const resistance = defineQuantityInput({
  units: ['ohm', 'kiloohm', 'megaohm'],
  min: 0.001,
  max: 1e12,
  example: 10,
  exampleUnit: 'kiloohm',
});
const capacitance = defineQuantityInput({
  units: ['farad', 'microfarad', 'nanofarad', 'picofarad'],
  min: 1e-15,
  max: 1e4,
  example: 100,
  exampleUnit: 'nanofarad',
});
const cutoffFrequency = defineQuantityInput({ ...FREQUENCY_OPTIONS, example: 1, exampleUnit: 'kilohertz' });

const INPUTS_BY_UNKNOWN = {
  cutoffFrequency: { resistance, capacitance },
  resistance: { capacitance, cutoffFrequency },
  capacitance: { resistance, cutoffFrequency },
};

/** 2π·R·C·fc = 1, so each of the three follows from the other two in the same way. */
function calculateUnknown(first: Decimal, second: Decimal): Decimal {
  return Decimal.div(1, first.times(second).times(RADIANS_PER_CYCLE));
}

function solveFilter(
  known: ModeValue<typeof INPUTS_BY_UNKNOWN>,
): Record<keyof typeof INPUTS_BY_UNKNOWN, Decimal> {
  switch (known.id) {
    case 'cutoffFrequency':
      return { ...known, cutoffFrequency: calculateUnknown(known.resistance, known.capacitance) };
    case 'resistance':
      return { ...known, resistance: calculateUnknown(known.capacitance, known.cutoffFrequency) };
    case 'capacitance':
      return { ...known, capacitance: calculateUnknown(known.resistance, known.cutoffFrequency) };
  }
}

function calculateResponse(
  { filterType, cutoffHertz }: Filter,
  hertz: number,
): { decibels: number; degrees: number } {
  const isLowPass = filterType === 'lowPass';
  const ratio = isLowPass ? hertz / cutoffHertz : cutoffHertz / hertz;
  const degrees = (Math.atan(ratio) * 180) / Math.PI;
  return { decibels: (-10 * Math.log1p(ratio ** 2)) / Math.LN10, degrees: isLowPass ? -degrees : degrees };
}

function createGainChart(filter: Filter, signalHertz: number | undefined): LineChart {
  const getPoint = (hertz: number): ChartPoint => ({
    x: hertz,
    y: calculateResponse(filter, hertz).decibels,
  });
  const points = Array.from({ length: CHART_STEP_COUNT + 1 }, (_, step) =>
    getPoint(filter.cutoffHertz * 10 ** (CHART_DECADE_COUNT * (step / CHART_STEP_COUNT - 0.5))),
  );
  const markers: LineChart['markers'] = [
    { ...getPoint(filter.cutoffHertz), label: createMessage('labels.cutoff'), color: 'accent' },
  ];
  if (signalHertz !== undefined && signalHertz >= points[0].x && signalHertz <= points[CHART_STEP_COUNT].x) {
    markers.push({ ...getPoint(signalHertz), label: createMessage('labels.signal'), color: 'amber' });
  }
  return {
    type: 'lineChart',
    title: createMessage('labels.frequencyResponse'),
    xAxis: { isLogarithmic: true, describeTick: (hertz) => createPrefixedOutput(hertz, 'hertz') },
    yAxis: {
      describeTick: (decibels) => createNumberOutput(decibels, { unit: 'decibel', maxFractionDigits: 1 }),
    },
    series: [{ color: 'accent', style: 'line', points }],
    markers,
  };
}

export const rcFilter = defineCalculator({
  inputs: {
    filterType: defineChoiceInput({ options: ['lowPass', 'highPass'] }),
    solveFor: defineModeInput({ modes: INPUTS_BY_UNKNOWN }),
    signalFrequency: defineOptionalInput(defineQuantityInput(FREQUENCY_OPTIONS)),
  },
  compute({ filterType, solveFor, signalFrequency }) {
    const solution = solveFilter(solveFor);
    const seconds = solution.resistance.times(solution.capacitance);
    const filter = { filterType, cutoffHertz: solution.cutoffFrequency.toNumber() };
    const response = signalFrequency && calculateResponse(filter, signalFrequency.toNumber());
    const cutoff = createPrefixedOutput(solution.cutoffFrequency, 'hertz');
    return {
      primaryKey: solveFor.id,
      outputs: {
        cutoffFrequency: cutoff,
        resistance: createPrefixedOutput(solution.resistance, 'ohm'),
        capacitance: createPrefixedOutput(solution.capacitance, 'farad'),
        timeConstant: createDurationOutput(seconds, {
          format: 'largestUnits',
          display: createPrefixedOutput(seconds, 'second'),
        }),
        gainDecibels:
          response && createNumberOutput(response.decibels, { unit: 'decibel', significantDigits: 4 }),
        phaseDegrees:
          response &&
          createNumberOutput(response.degrees, { unit: 'degree', significantDigits: 4, isSigned: true }),
      },
      summary: createMessage(filterType === 'lowPass' ? 'labels.passesBelow' : 'labels.passesAbove', {
        cutoff,
      }),
      detailKeys: ['gainDecibels', 'phaseDegrees', 'timeConstant'],
      getVisuals: () => [createGainChart(filter, signalFrequency?.toNumber())],
    };
  },
});
