import { isValidDate, MAX_DATE, MIN_DATE, type CalendarDate } from '@/lib/dates/calendar-date';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { createDateOutput, createDurationOutput, createTimeOutput } from '@/lib/text/outputs';
import { getFieldText, isEmptyField, type FormValue } from '../form-values';
import {
  acceptValue,
  mapParseResult,
  rejectValue,
  type DateInput,
  type FieldOptions,
  type ParseResult,
  type SimpleInput,
} from './input';

type DateOptions = FieldOptions & {
  min?: CalendarDate;
  max?: CalendarDate;
  getExampleDate?: (today: CalendarDate) => CalendarDate;
};

export function defineDateInput(options: DateOptions = {}): DateInput<CalendarDate> {
  const { min = MIN_DATE, max = MAX_DATE, getExampleDate } = options;
  return {
    ...options,
    type: 'date',
    getExample: ({ today }) => getExampleDate?.(today) ?? '',
    parse(formValue) {
      const date = getFieldText(formValue);
      if (isEmptyField(date)) return rejectValue('dateRequired');
      if (!isValidDate(date)) return rejectValue('dateDoesNotExist');
      if (date >= min && date <= max) return acceptValue(date);
      return rejectValue('dateRange', { min: createDateOutput(min), max: createDateOutput(max) });
    },
    describe(storedValue) {
      const date = getFieldText(storedValue);
      return isValidDate(date) ? createDateOutput(date) : undefined;
    },
  };
}

function parseTime(formValue: FormValue | undefined): ParseResult<number> {
  if (isEmptyField(formValue)) return rejectValue('required');
  const match = /^([01]?\d|2[0-3]):([0-5]?\d)$/.exec(normalizeCharacters(getFieldText(formValue)));
  return match ? acceptValue(Number(match[1]) * 60 + Number(match[2])) : rejectValue('invalidTime');
}

/** The form value is HH:mm, and the parsed value is the minute of the day. */
export function defineTimeInput(options: FieldOptions & { example?: string } = {}): SimpleInput<number> {
  return {
    ...options,
    type: 'time',
    getExample: () => options.example ?? '',
    parse: parseTime,
    describe(storedValue) {
      const parsed = parseTime(storedValue);
      return parsed.isValid ? createTimeOutput(parsed.value) : undefined;
    },
  };
}

/** An empty box counts as 0. Minutes and seconds may exceed 59 when the boxes before them are 0. */
function parseDuration(formValue: FormValue | undefined): ParseResult<number> {
  if (isEmptyField(formValue)) return rejectValue('required');
  const text = normalizeCharacters(getFieldText(formValue));
  const match = /^ ?(\d{0,7}) ?: ?(\d{0,7}) ?: ?(\d{0,7})$/.exec(text);
  if (!match) return rejectValue('invalidDuration');
  const [hours, minutes, seconds] = match.slice(1).map(Number);
  const hasOverflow = (hours > 0 && minutes > 59) || (hours + minutes > 0 && seconds > 59);
  return hasOverflow
    ? rejectValue('durationPartTooLarge')
    : acceptValue(hours * 3600 + minutes * 60 + seconds);
}

type DurationOptions = FieldOptions & { minSeconds: number; maxSeconds: number; example?: string };

/** The form value is H:MM:SS, and the parsed value is whole seconds. */
export function defineDurationInput(options: DurationOptions): SimpleInput<number> {
  const { minSeconds, maxSeconds, example = '' } = options;
  const describeSeconds = (seconds: number) => createDurationOutput(seconds, { format: 'clock' });
  return {
    ...options,
    type: 'duration',
    getExample: () => example,
    parse: (formValue) =>
      mapParseResult(parseDuration(formValue), (seconds) =>
        seconds >= minSeconds && seconds <= maxSeconds
          ? acceptValue(seconds)
          : rejectValue('range', { min: describeSeconds(minSeconds), max: describeSeconds(maxSeconds) }),
      ),
    describe(storedValue) {
      const parsed = parseDuration(storedValue);
      return parsed.isValid ? describeSeconds(parsed.value) : undefined;
    },
  };
}
