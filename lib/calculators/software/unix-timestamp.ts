import { getMagnitude } from '@/lib/numbers/big-integer';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createIntegerOutput, createTextOutput, createVerdictOutput } from '@/lib/text/outputs';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { getFieldText, type FormValues } from '../form-values';
import { createWeekdayOutput } from '../formulas/weekday-output';
import { getSignedRange, isInRange } from '../formulas/word-size';
import {
  acceptValue,
  defineChoiceInput,
  defineDateInput,
  defineIntegerInput,
  defineModeInput,
  defineOptionalInput,
  defineTextInput,
  defineTimeInput,
  rejectValue,
  type ParseResult,
} from '../inputs';
import type { ParsedValues } from '../inputs/input';
import { formatIsoOffset, getInstant, isYearSupported, parseUtcOffset, splitInstant } from './instant';

const NANOSECONDS_PER_UNIT = {
  seconds: 1_000_000_000n,
  milliseconds: 1_000_000n,
  microseconds: 1000n,
  nanoseconds: 1n,
};
type TimestampUnit = keyof typeof NANOSECONDS_PER_UNIT;
const TIMESTAMP_UNITS = Object.keys(NANOSECONDS_PER_UNIT) as TimestampUnit[];

function parseTimestamp(typedText: string): ParseResult<bigint> {
  const text = normalizeCharacters(typedText);
  return /^-?\d{1,21}$/.test(text) ? acceptValue(BigInt(text)) : rejectValue('invalidTimestamp');
}

const inputs = {
  mode: defineModeInput({
    modes: {
      timestampToDate: {
        timestamp: defineTextInput({ keyboard: 'number', example: '1700000000', parseText: parseTimestamp }),
        timestampUnit: defineChoiceInput({
          options: ['automatic', ...TIMESTAMP_UNITS],
          getOptionLabel: (id) =>
            id === 'automatic' ? createMessage('options.automatic') : createVerdictOutput(id),
        }),
      },
      dateToTimestamp: {
        date: defineDateInput({ getExampleDate: (today) => today }),
        time: defineTimeInput({ example: '00:00' }),
        second: defineOptionalInput(defineIntegerInput({ min: 0, max: 59 })),
      },
    },
  }),
  utcOffset: defineOptionalInput(defineTextInput({ keyboard: 'code', parseText: parseUtcOffset })),
};

function detectUnit(timestamp: bigint): TimestampUnit {
  const magnitude = getMagnitude(timestamp);
  if (magnitude < BigInt(1e11)) return 'seconds';
  if (magnitude < BigInt(1e14)) return 'milliseconds';
  return magnitude < BigInt(1e17) ? 'microseconds' : 'nanoseconds';
}

/** BigInt division truncates toward zero; this rounds toward −∞. `divisor` must be positive. */
function divideFloor(dividend: bigint, divisor: bigint): bigint {
  return dividend / divisor - (dividend % divisor < 0n ? 1n : 0n);
}

function readInstant(
  mode: ParsedValues<typeof inputs>['mode'],
  offsetMinutes: number,
): { instant: number; unit?: TimestampUnit } {
  if (mode.id === 'dateToTimestamp') {
    return { instant: getInstant(mode.date, mode.time, offsetMinutes) + (mode.second ?? 0) * 1000 };
  }
  const unit = mode.timestampUnit === 'automatic' ? detectUnit(mode.timestamp) : mode.timestampUnit;
  const nanoseconds = mode.timestamp * NANOSECONDS_PER_UNIT[unit];
  return { instant: Number(divideFloor(nanoseconds, NANOSECONDS_PER_UNIT.milliseconds)), unit };
}

/** Returns the fields that make the form show `instant`, in its current mode, unit and offset. */
export function getInstantFormValues(formValues: FormValues, instant: number): Record<string, string> {
  if (formValues.mode === 'dateToTimestamp') {
    const offset = parseUtcOffset(getFieldText(formValues.utcOffset));
    const { date, time } = splitInstant(instant, offset.isValid ? offset.value : 0);
    return { date, time: time.slice(0, 5), second: String(Number(time.slice(6, 8))) };
  }
  const unit = TIMESTAMP_UNITS.find((id) => id === formValues.timestampUnit) ?? 'seconds';
  const nanoseconds = BigInt(instant) * NANOSECONDS_PER_UNIT.milliseconds;
  return { timestamp: divideFloor(nanoseconds, NANOSECONDS_PER_UNIT[unit]).toString() };
}

function formatDateTime(instant: number, offsetMinutes: number | undefined): string {
  const { date, time } = splitInstant(instant, offsetMinutes ?? 0);
  return `${date}T${time}${offsetMinutes === undefined ? 'Z' : formatIsoOffset(offsetMinutes)}`;
}

export const unixTimestamp = defineCalculator({
  inputs,
  compute({ mode, utcOffset }) {
    const offsetMinutes = utcOffset ?? 0;
    const isFromDate = mode.id === 'dateToTimestamp';
    const { instant, unit } = readInstant(mode, offsetMinutes);
    if (!isYearSupported(instant, 0) || !isYearSupported(instant, offsetMinutes)) {
      return isFromDate
        ? createFieldError('date', 'dateOutsideYears')
        : createFieldError('timestamp', 'timestampOutsideYears');
    }

    const seconds = Math.floor(instant / 1000);
    const utcDateTime = createTextOutput(formatDateTime(instant, undefined));
    const weekday = createWeekdayOutput(splitInstant(instant, offsetMinutes).date);
    return {
      primaryKey: isFromDate ? 'unixSeconds' : 'utcDateTime',
      outputs: {
        unixSeconds: createIntegerOutput(seconds, { useGrouping: false }),
        unixMilliseconds: createIntegerOutput(instant, { useGrouping: false }),
        utcDateTime,
        offsetDateTime:
          utcOffset === undefined ? undefined : createTextOutput(formatDateTime(instant, utcOffset)),
        weekday,
        detectedUnit: unit && createVerdictOutput(unit),
      },
      summary: unit ? createTextList([weekday, createMessage(`readAs.${unit}`)]) : utcDateTime,
      cardDetail: isFromDate ? utcDateTime : weekday,
      detailKeys: [...(isFromDate ? [] : ['unixSeconds']), 'unixMilliseconds', 'offsetDateTime'],
      notes: isInRange(BigInt(seconds), getSignedRange(32)) ? [] : [createNote('warning', 'overflows32Bits')],
      getVisuals: () => [{ type: 'instantTable', instant, offsetMinutes: utcOffset }],
    };
  },
});
