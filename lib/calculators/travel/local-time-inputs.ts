import type { CalendarDate } from '@/lib/dates/calendar-date';
import { TIME_ZONE_IDS } from '@/lib/dates/time-zone-ids';
import {
  findZonedInstants,
  formatUtcOffset,
  isKnownTimeZone,
  type ZonedInstant,
} from '@/lib/dates/time-zones';
import { createMessage, type DisplayText } from '@/lib/text/display-text';
import { createTextOutput, createTimeOutput } from '@/lib/text/outputs';
import { createFieldError, createNote, type InvalidEvaluation, type Note } from '../define-calculator';
import { getFieldText, isEmptyField, type FormValue } from '../form-values';
import {
  acceptValue,
  defineDateInput,
  defineTimeInput,
  defineToggleInput,
  rejectValue,
  type ParseResult,
} from '../inputs';
import type { ChoiceInput, DateInput, SimpleInput } from '../inputs/input';

const DATE_RANGE = { min: '2000-01-01', max: '2099-12-31' };
const LISTED_ZONE_IDS = new Set(TIME_ZONE_IDS);

/** Returns the zone's city, or the id of a zone that the picker does not list. */
export function describeZone(zoneId: string): DisplayText {
  return LISTED_ZONE_IDS.has(zoneId) ? createMessage(`timeZones:cities.${zoneId}`) : createTextOutput(zoneId);
}

function parseZoneId(formValue: FormValue | undefined): ParseResult<string> {
  if (isEmptyField(formValue)) return rejectValue('unknownOption');
  const zoneId = getFieldText(formValue).trim();
  return isKnownTimeZone(zoneId) ? acceptValue(zoneId) : rejectValue('unknownZone');
}

export function defineZoneInput(example: string): ChoiceInput<string> {
  return {
    type: 'choice',
    options: TIME_ZONE_IDS,
    getOptionLabel: describeZone,
    getOptionDetail: (zoneId) =>
      LISTED_ZONE_IDS.has(zoneId) ? createMessage(`timeZones:countries.${zoneId}`) : createTextOutput(''),
    getExample: () => example,
    parse: parseZoneId,
    describe: (storedValue) =>
      isEmptyField(storedValue) ? undefined : describeZone(getFieldText(storedValue).trim()),
  };
}

export function defineZonedDateInput(
  getExampleDate: (today: CalendarDate) => CalendarDate,
): DateInput<CalendarDate> {
  return defineDateInput({ ...DATE_RANGE, getExampleDate, isHalfWidth: true });
}

/** A toggle that is shown only when the fields with the given keys name a time that occurs twice. */
export function defineLaterOccurrenceInput(keys: {
  date: string;
  time: string;
  zone: string;
}): SimpleInput<boolean> {
  return defineToggleInput({
    isShown(formValues) {
      const date = defineDateInput(DATE_RANGE).parse(formValues[keys.date], '');
      const time = defineTimeInput().parse(formValues[keys.time], '');
      const zone = parseZoneId(formValues[keys.zone]);
      if (!date.isValid || !time.isValid || !zone.isValid) return false;
      return findZonedInstants(zone.value, { date: date.value, minuteOfDay: time.value }).length > 1;
    },
  });
}

type TypedTime = { date: CalendarDate; minuteOfDay: number; zoneId: string; usesLaterOccurrence: boolean };

/** `repeatedTimeNote` is present when the clock shows the time twice. */
export type ResolvedTime = { instant: ZonedInstant; zoneId: string; repeatedTimeNote?: Note };

/** Returns a message under `timePath` when a clock change skips the time. */
export function resolveTime(typedTime: TypedTime, timePath: string): ResolvedTime | InvalidEvaluation {
  const { zoneId, usesLaterOccurrence } = typedTime;
  const instants = findZonedInstants(zoneId, typedTime);
  const time = createTimeOutput(typedTime.minuteOfDay);
  if (instants.length === 0) return createFieldError(timePath, 'skippedTime', { time });
  if (instants.length === 1) return { instant: instants[0], zoneId };

  const [firstOffset, secondOffset] = instants.map(({ offsetMinutes }) => formatUtcOffset(offsetMinutes));
  const noteKey = usesLaterOccurrence ? 'usesSecondOccurrence' : 'usesFirstOccurrence';
  return {
    instant: instants[usesLaterOccurrence ? 1 : 0],
    zoneId,
    repeatedTimeNote: createNote('warning', noteKey, {
      time,
      city: describeZone(zoneId),
      firstOffset,
      secondOffset,
    }),
  };
}
