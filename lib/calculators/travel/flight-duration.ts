import { addDays } from '@/lib/dates/calendar-date';
import { getZonedInstant, getZonedLocalTime } from '@/lib/dates/time-zones';
import { createMessage, type TimeOutput } from '@/lib/text/display-text';
import { createDateOutput, createDurationOutput, createTimeOutput } from '@/lib/text/outputs';
import { createFieldError, defineCalculator } from '../define-calculator';
import { createMinutesOutput } from '../formulas/minute-outputs';
import { MINUTES_PER_HOUR, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../formulas/time-units';
import { defineDurationInput, defineOptionalInput, defineTimeInput } from '../inputs';
import type { RouteEnd } from './diagrams';
import {
  defineLaterOccurrenceInput,
  defineZonedDateInput,
  defineZoneInput,
  describeZone,
  resolveTime,
  type ResolvedTime,
} from './local-time-inputs';

const MAX_TOTAL_MINUTES = 96 * MINUTES_PER_HOUR;
const MAX_LAYOVER_SECONDS = 48 * SECONDS_PER_HOUR;

function createTimeInZone({ instant }: ResolvedTime, zoneId: string): TimeOutput {
  return createTimeOutput(getZonedLocalTime(getZonedInstant(zoneId, instant.epochMinutes)).minuteOfDay);
}

function createRouteEnd(end: ResolvedTime, otherZoneId: string): RouteEnd {
  const { date, minuteOfDay } = getZonedLocalTime(end.instant);
  return {
    city: describeZone(end.zoneId),
    timeText: createTimeOutput(minuteOfDay),
    dateText: createDateOutput(date, 'shortWeekdayMonthDay'),
    otherTimeText: createMessage('labels.timeInCity', {
      time: createTimeInZone(end, otherZoneId),
      city: describeZone(otherZoneId),
    }),
  };
}

export const flightDuration = defineCalculator({
  inputs: {
    departureZone: defineZoneInput('America/New_York'),
    departureDate: defineZonedDateInput((today) => today),
    departureTime: defineTimeInput({ example: '18:30', isHalfWidth: true }),
    useLaterDeparture: defineLaterOccurrenceInput({
      date: 'departureDate',
      time: 'departureTime',
      zone: 'departureZone',
    }),
    arrivalZone: defineZoneInput('Europe/Paris'),
    arrivalDate: defineZonedDateInput((today) => addDays(today, 1)),
    arrivalTime: defineTimeInput({ example: '07:45', isHalfWidth: true }),
    useLaterArrival: defineLaterOccurrenceInput({
      date: 'arrivalDate',
      time: 'arrivalTime',
      zone: 'arrivalZone',
    }),
    layoverTime: defineOptionalInput(defineDurationInput({ minSeconds: 0, maxSeconds: MAX_LAYOVER_SECONDS })),
  },
  compute({ departureZone, arrivalZone, layoverTime = 0, ...values }) {
    const departure = resolveTime(
      {
        date: values.departureDate,
        minuteOfDay: values.departureTime,
        zoneId: departureZone,
        usesLaterOccurrence: values.useLaterDeparture,
      },
      'departureTime',
    );
    const arrival = resolveTime(
      {
        date: values.arrivalDate,
        minuteOfDay: values.arrivalTime,
        zoneId: arrivalZone,
        usesLaterOccurrence: values.useLaterArrival,
      },
      'arrivalTime',
    );
    if ('errors' in departure || 'errors' in arrival) {
      return {
        status: 'invalid',
        errors: [departure, arrival].flatMap((end) => ('errors' in end ? end.errors : [])),
      };
    }

    const totalMinutes = arrival.instant.epochMinutes - departure.instant.epochMinutes;
    if (totalMinutes <= 0 || totalMinutes > MAX_TOTAL_MINUTES)
      return createFieldError('arrivalDate', 'checkArrivalDate');
    const totalDuration = createMinutesOutput(totalMinutes);
    const flyingSeconds = totalMinutes * SECONDS_PER_MINUTE - layoverTime;
    if (flyingSeconds <= 0) return createFieldError('layoverTime', 'layoverTooLong', { totalDuration });

    const clockChangeMinutes = arrival.instant.offsetMinutes - departure.instant.offsetMinutes;
    const clockChangeKey = clockChangeMinutes > 0 ? 'summaries.watchForward' : 'summaries.watchBack';
    return {
      primaryKey: 'totalDuration',
      outputs: {
        totalDuration,
        flyingDuration: createDurationOutput(flyingSeconds, { format: 'hoursMinutes' }),
        clockChange: createMinutesOutput(clockChangeMinutes, { isSigned: true }),
        arrivalTimeAtOrigin: createTimeInZone(arrival, departureZone),
      },
      summary:
        clockChangeMinutes === 0
          ? createMessage('summaries.sameClock')
          : createMessage(clockChangeKey, { change: createMinutesOutput(Math.abs(clockChangeMinutes)) }),
      detailKeys: layoverTime > 0 ? ['flyingDuration'] : [],
      notes: [departure, arrival].flatMap((end) => end.repeatedTimeNote ?? []),
      cardDetail: createMessage('labels.route', {
        origin: describeZone(departureZone),
        destination: describeZone(arrivalZone),
      }),
      getVisuals: () => [
        {
          type: 'flightRoute',
          departure: createRouteEnd(departure, arrivalZone),
          arrival: createRouteEnd(arrival, departureZone),
          durationText: totalDuration,
        },
      ],
    };
  },
});
