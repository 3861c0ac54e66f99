import { MINUTES_PER_DAY } from '@/lib/dates/time-zones';
import { removeRoundingError } from '@/lib/numbers/decimal';
import { createMessage, type DurationOutput } from '@/lib/text/display-text';
import { createDurationOutput, createIntegerOutput, createTimeOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { Timeline } from '../charts';
import { createNote, defineCalculator } from '../define-calculator';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../formulas/time-units';
import {
  defineDurationInput,
  defineIntegerInput,
  defineOptionalInput,
  defineQuantityInput,
  defineTimeInput,
} from '../inputs';

const LONG_DRIVE_SECONDS = 9 * SECONDS_PER_HOUR;
/** More breaks than this would be thinner than a pixel, so they are drawn as one span. */
const MAX_DRAWN_BREAK_COUNT = 24;

type Journey = {
  movingSeconds: number;
  intervalSeconds: number;
  breakSeconds: number;
  breakCount: number;
  totalSeconds: number;
};

function createTimeSpanOutput(seconds: number): DurationOutput {
  return createDurationOutput(seconds, {
    format: seconds < SECONDS_PER_MINUTE ? 'largestUnits' : 'hoursMinutes',
  });
}

function listSpans({
  movingSeconds,
  intervalSeconds,
  breakSeconds,
  breakCount,
  totalSeconds,
}: Journey): Timeline['spans'] {
  const moving = { color: 'accent', label: createMessage('labels.moving') } as const;
  const resting = { color: 'amber', label: createMessage('outputs.breakCount') } as const;
  if (breakCount > MAX_DRAWN_BREAK_COUNT) {
    return [
      { ...moving, start: 0, end: movingSeconds },
      { ...resting, start: movingSeconds, end: totalSeconds },
    ];
  }

  const cycleSeconds = intervalSeconds + breakSeconds;
  const cycleStarts = Array.from({ length: breakCount }, (_, index) => index * cycleSeconds);
  return [
    ...cycleStarts.flatMap((start) => [
      { ...moving, start, end: start + intervalSeconds },
      { ...resting, start: start + intervalSeconds, end: start + cycleSeconds },
    ]),
    { ...moving, start: breakCount * cycleSeconds, end: totalSeconds },
  ];
}

export const travelTime = defineCalculator({
  inputs: {
    distance: defineQuantityInput({
      units: ['kilometer', 'mile', 'nautical-mile'],
      min: 0.1,
      max: 50000,
      example: 450,
      usUnit: 'mile',
      usExample: 300,
    }),
    averageSpeed: defineQuantityInput({
      units: ['kilometer-per-hour', 'mile-per-hour', 'knot'],
      min: 1,
      max: 1200,
      example: 90,
      usUnit: 'mile-per-hour',
      usExample: 60,
    }),
    breakMinutes: defineIntegerInput({ min: 0, max: 720, example: 15, unit: 'minute' }),
    breakInterval: defineDurationInput({
      minSeconds: 15 * SECONDS_PER_MINUTE,
      maxSeconds: 24 * SECONDS_PER_HOUR,
      example: '2:00:00',
    }),
    departureTime: defineOptionalInput(defineTimeInput()),
  },
  compute({ distance, averageSpeed, breakMinutes, breakInterval, departureTime }) {
    const movingSeconds = removeRoundingError(
      convertQuantity(distance.dividedBy(averageSpeed), 'hour', 'second'),
    )
      .round()
      .toNumber();
    const breakCount = breakMinutes === 0 ? 0 : Math.max(0, Math.ceil(movingSeconds / breakInterval) - 1);
    const breakSeconds = breakMinutes * SECONDS_PER_MINUTE;
    const totalSeconds = movingSeconds + breakCount * breakSeconds;
    const arrivalMinutes =
      departureTime === undefined ? undefined : departureTime + Math.round(totalSeconds / SECONDS_PER_MINUTE);
    const dayOffset = Math.floor((arrivalMinutes ?? 0) / MINUTES_PER_DAY);
    const totalTime = createTimeSpanOutput(totalSeconds);
    const arrivalTime = arrivalMinutes === undefined ? undefined : createTimeOutput(arrivalMinutes);
    const journey = { movingSeconds, intervalSeconds: breakInterval, breakSeconds, breakCount, totalSeconds };

    return {
      primaryKey: 'totalTime',
      outputs: {
        totalTime,
        movingTime: createTimeSpanOutput(movingSeconds),
        breakCount: createIntegerOutput(breakCount),
        arrivalTime,
        arrivalDayOffset:
          arrivalTime && createIntegerOutput(dayOffset, { isSigned: true, unitLabel: 'days' }),
      },
      summary:
        breakCount === 0
          ? createMessage('summaries.nonstop')
          : createMessage('summaries.withBreaks', {
              count: breakCount,
              length: createTimeSpanOutput(breakSeconds),
            }),
      detailKeys: ['movingTime', 'breakCount', 'arrivalTime', ...(dayOffset > 0 ? ['arrivalDayOffset'] : [])],
      notes: movingSeconds > LONG_DRIVE_SECONDS ? [createNote('warning', 'longDrive')] : [],
      cardDetail: arrivalTime && createMessage('labels.arriveAt', { arrivalTime }),
      getVisuals: () => [
        {
          type: 'timeline',
          start: 0,
          end: Math.max(totalSeconds, 1),
          spans: listSpans(journey),
          markers: [
            {
              position: 0,
              label: createMessage('labels.departure'),
              detail: departureTime === undefined ? undefined : createTimeOutput(departureTime),
            },
            {
              position: totalSeconds,
              label: createMessage('outputs.arrivalTime'),
              detail: arrivalTime ?? totalTime,
            },
          ],
        },
      ],
    };
  },
});
