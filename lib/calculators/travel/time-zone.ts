import { countDays } from '@/lib/dates/calendar-date';
import { getZonedInstant, getZonedLocalTime } from '@/lib/dates/time-zones';
import { createMessage } from '@/lib/text/display-text';
import {
  createDateOutput,
  createIntegerOutput,
  createTimeOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import { defineCalculator } from '../define-calculator';
import { createMinutesOutput } from '../formulas/minute-outputs';
import { defineTimeInput } from '../inputs';
import { createDayStrips } from './day-strips';
import {
  defineLaterOccurrenceInput,
  defineZonedDateInput,
  defineZoneInput,
  describeZone,
  resolveTime,
} from './local-time-inputs';

export const timeZone = defineCalculator({
  inputs: {
    fromZone: defineZoneInput('America/New_York'),
    toZone: defineZoneInput('Europe/London'),
    date: defineZonedDateInput((today) => today),
    time: defineTimeInput({ example: '09:00', isHalfWidth: true }),
    useLaterOccurrence: defineLaterOccurrenceInput({ date: 'date', time: 'time', zone: 'fromZone' }),
  },
  compute({ date, time, fromZone, toZone, useLaterOccurrence }) {
    const source = resolveTime(
      { date, minuteOfDay: time, zoneId: fromZone, usesLaterOccurrence: useLaterOccurrence },
      'time',
    );
    if ('errors' in source) return source;

    const { instant, repeatedTimeNote } = source;
    const target = getZonedInstant(toZone, instant.epochMinutes);
    const converted = getZonedLocalTime(target);
    const dayOffset = countDays(date, converted.date);
    const city = describeZone(toZone);

    return {
      primaryKey: 'convertedTime',
      outputs: {
        convertedTime: createTimeOutput(converted.minuteOfDay),
        convertedDate: createDateOutput(converted.date),
        dayOffset: createIntegerOutput(dayOffset, { isSigned: true, unitLabel: 'days' }),
        offsetDifference: createMinutesOutput(target.offsetMinutes - instant.offsetMinutes, {
          isSigned: true,
        }),
        utcTime: createTimeOutput(instant.epochMinutes),
        timeStatus: createVerdictOutput(repeatedTimeNote ? 'repeated' : 'unique'),
      },
      summary: createMessage('summary', { date: createDateOutput(converted.date, 'weekdayMonthDay'), city }),
      detailKeys: ['offsetDifference', 'utcTime', ...(dayOffset === 0 ? [] : ['dayOffset'])],
      notes: repeatedTimeNote ? [repeatedTimeNote] : [],
      cardDetail: city,
      getVisuals: () => [createDayStrips(instant, [fromZone, toZone])],
    };
  },
});
