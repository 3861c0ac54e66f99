import {
  formatUtcOffset,
  getZonedInstant,
  getZonedLocalTime,
  MINUTES_PER_DAY,
  type ZonedInstant,
} from '@/lib/dates/time-zones';
import { createMessage } from '@/lib/text/display-text';
import { createTextOutput, createTimeOutput } from '@/lib/text/outputs';
import { MINUTES_PER_HOUR } from '../formulas/time-units';
import type { DayPeriod, DayStrips, HourCell } from './diagrams';
import { describeZone } from './local-time-inputs';

const WAKING_HOURS = { start: 6, end: 22 };
const WORKING_HOURS = { start: 9, end: 17 };
const MINUTES_PER_LABEL = 6 * MINUTES_PER_HOUR;

function classifyHour(hour: number): DayPeriod {
  if (hour >= WORKING_HOURS.start && hour < WORKING_HOURS.end) return 'working';
  return hour >= WAKING_HOURS.start && hour < WAKING_HOURS.end ? 'day' : 'night';
}

/** Reads the zone's clock for each cell, so that a clock change within the 24 hours is drawn. */
function listHourCells(zoneId: string, startEpochMinutes: number): HourCell[] {
  const cells: HourCell[] = [];
  let elapsedMinutes = 0;
  while (elapsedMinutes < MINUTES_PER_DAY) {
    const { minuteOfDay } = getZonedLocalTime(getZonedInstant(zoneId, startEpochMinutes + elapsedMinutes));
    const endMinutes = Math.min(
      elapsedMinutes + MINUTES_PER_HOUR - (minuteOfDay % MINUTES_PER_HOUR),
      MINUTES_PER_DAY,
    );
    cells.push({
      start: elapsedMinutes / MINUTES_PER_DAY,
      end: endMinutes / MINUTES_PER_DAY,
      period: classifyHour(Math.floor(minuteOfDay / MINUTES_PER_HOUR)),
      label: minuteOfDay % MINUTES_PER_LABEL === 0 ? createTimeOutput(minuteOfDay) : undefined,
    });
    elapsedMinutes = endMinutes;
  }
  return cells;
}

/** Returns the same 24 hours in each zone, from midnight in the zone of `chosenInstant`. */
export function createDayStrips(chosenInstant: ZonedInstant, zoneIds: string[]): DayStrips {
  const { minuteOfDay } = getZonedLocalTime(chosenInstant);
  return {
    type: 'dayStrips',
    legend: [
      { period: 'night', label: createMessage('labels.night') },
      { period: 'day', label: createMessage('labels.day') },
      {
        period: 'working',
        label: createMessage('labels.workingHours', {
          start: createTimeOutput(WORKING_HOURS.start * MINUTES_PER_HOUR),
          end: createTimeOutput(WORKING_HOURS.end * MINUTES_PER_HOUR),
        }),
      },
    ],
    position: minuteOfDay / MINUTES_PER_DAY,
    strips: zoneIds.map((zoneId) => {
      const instant = getZonedInstant(zoneId, chosenInstant.epochMinutes);
      return {
        city: describeZone(zoneId),
        offsetText: createTextOutput(formatUtcOffset(instant.offsetMinutes)),
        timeText: createTimeOutput(getZonedLocalTime(instant).minuteOfDay),
        cells: listHourCells(zoneId, chosenInstant.epochMinutes - minuteOfDay),
      };
    }),
  };
}
