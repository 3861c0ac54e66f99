import { Decimal } from '@/lib/numbers/decimal';
import {
  createMessage,
  createTextList,
  type DurationOutput,
  type NumberOutput,
} from '@/lib/text/display-text';
import {
  createDurationOutput,
  createNumberOutput,
  createPercentOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { ProgressBar, Table } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineDurationInput, defineOptionalInput, definePercentInput } from '../inputs';

const PERIOD_IDS = ['day', 'week', 'month', 'quarter', 'year'] as const;
type PeriodId = (typeof PERIOD_IDS)[number];

const PERIOD_DAY_COUNTS: Record<PeriodId, number> = { day: 1, week: 7, month: 30, quarter: 90, year: 365 };
const DOWNTIME_UNITS = ['day', 'hour', 'minute'] as const;
const COMMON_TARGETS = ['99', '99.9', '99.99', '99.999'];
const TARGET_FRACTION_DIGITS = 10;

function getPeriodSeconds(periodId: PeriodId): Decimal {
  return convertQuantity(PERIOD_DAY_COUNTS[periodId], 'day', 'second');
}

function calculateAllowedSeconds(uptimePercent: Decimal, periodId: PeriodId): Decimal {
  return getPeriodSeconds(periodId).times(new Decimal(100).minus(uptimePercent)).dividedBy(100);
}

/** Shows every non-zero part from days down to tenths of a second. */
function createDowntimeOutput(seconds: Decimal): DurationOutput {
  const output = createDurationOutput(seconds, { format: 'largestUnits' });
  let remainder = seconds.toDecimalPlaces(1);
  if (remainder.isZero()) return output;

  const parts: NumberOutput[] = [];
  for (const unit of DOWNTIME_UNITS) {
    const unitSeconds = convertQuantity(1, unit, 'second');
    parts.push(createNumberOutput(remainder.divToInt(unitSeconds), { unit, fractionDigits: 0 }));
    remainder = remainder.mod(unitSeconds);
  }
  parts.push(createNumberOutput(remainder, { unit: 'second', maxFractionDigits: 1 }));
  return {
    ...output,
    display: createTextList(
      parts.filter((part) => part.value !== '0'),
      ' ',
    ),
  };
}

/** The display is rounded down, so that a breach never reads as the target. */
function createAchievedOutput(observedSeconds: Decimal, periodId: PeriodId): NumberOutput {
  const percent = new Decimal(100).minus(observedSeconds.times(100).dividedBy(getPeriodSeconds(periodId)));
  const display = createPercentOutput(percent.toDecimalPlaces(4, Decimal.ROUND_DOWN), 4);
  return { ...createPercentOutput(percent, 4), display };
}

function createPeriodTable(uptimePercent: Decimal, selectedPeriodId: PeriodId): Table {
  return {
    type: 'table',
    title: createMessage('outputs.allowedDowntime'),
    getRows: () =>
      PERIOD_IDS.map((periodId) => ({
        cells: [
          createMessage(`options.${periodId}`),
          createDowntimeOutput(calculateAllowedSeconds(uptimePercent, periodId)),
        ],
        isHighlighted: periodId === selectedPeriodId,
      })),
  };
}

function createBudgetBar(observedSeconds: Decimal, allowedSeconds: Decimal): ProgressBar {
  return {
    type: 'progressBar',
    title: createMessage('labels.budgetUsed'),
    max: allowedSeconds.toNumber(),
    segments: [
      { value: observedSeconds.toNumber(), color: observedSeconds.lte(allowedSeconds) ? 'accent' : 'red' },
    ],
    valueText: allowedSeconds.isZero()
      ? undefined
      : createPercentOutput(observedSeconds.times(100).dividedBy(allowedSeconds), 1),
    startLabel: createMessage('labels.used', { time: createDowntimeOutput(observedSeconds) }),
    endLabel: createMessage('labels.allowed', { time: createDowntimeOutput(allowedSeconds) }),
  };
}

export const uptimeSla = defineCalculator({
  inputs: {
    uptimePercent: definePercentInput({
      min: 0,
      max: 100,
      example: 99.9,
      shortcuts: COMMON_TARGETS.map((value) => ({ value })),
    }),
    period: defineChoiceInput({ options: PERIOD_IDS, example: 'month' }),
    observedDowntime: defineOptionalInput(defineDurationInput({ minSeconds: 0, maxSeconds: 8760 * 3600 })),
  },
  compute({ uptimePercent, period, observedDowntime }) {
    const allowedSeconds = calculateAllowedSeconds(uptimePercent, period);
    const outputs = {
      allowedDowntime: createDowntimeOutput(allowedSeconds),
      allowedDowntimePerYear: createDowntimeOutput(calculateAllowedSeconds(uptimePercent, 'year')),
    };
    const target = createMessage(`summaries.${period}`, {
      uptime: createPercentOutput(uptimePercent, TARGET_FRACTION_DIGITS),
    });
    const calculation = { primaryKey: 'allowedDowntime', outputs, summary: target, cardDetail: target };
    if (observedDowntime === undefined) {
      return { ...calculation, detailKeys: [], getVisuals: () => [createPeriodTable(uptimePercent, period)] };
    }

    const observedSeconds = new Decimal(observedDowntime);
    if (observedSeconds.greaterThan(getPeriodSeconds(period))) {
      return createFieldError('observedDowntime', 'longerThanPeriod');
    }
    const isMet = observedSeconds.lte(allowedSeconds);
    const difference = createDowntimeOutput(allowedSeconds.minus(observedSeconds).abs());
    const slaStatus = createVerdictOutput(isMet ? 'met' : 'breached');
    return {
      ...calculation,
      outputs: {
        ...outputs,
        achievedUptimePercent: createAchievedOutput(observedSeconds, period),
        slaStatus,
        remainingDowntime: isMet ? difference : undefined,
        excessDowntime: isMet ? undefined : difference,
      },
      summary: createTextList([target, slaStatus]),
      detailKeys: ['achievedUptimePercent', 'remainingDowntime', 'excessDowntime'],
      getVisuals: () => [
        createBudgetBar(observedSeconds, allowedSeconds),
        createPeriodTable(uptimePercent, period),
      ],
    };
  },
});
