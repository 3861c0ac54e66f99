import * as v from 'valibot';
import { isValidDate } from '@/lib/dates/calendar-date';
import { DATE_STYLES } from '@/lib/dates/format-date';
import type { DisplayText, OutputValue } from './display-text';

export const currencyCodeSchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

const decimalSchema = v.pipe(v.string(), v.regex(/^-?\d+(\.\d+)?(e[+-]?\d+)?$/));
const digitCountSchema = v.optional(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)));
const flagSchema = v.optional(v.boolean());

export const displayTextSchema: v.GenericSchema<DisplayText> = v.lazy(() => displayTextVariants);

const baseEntries = { display: v.optional(displayTextSchema), unitLabel: v.optional(v.string()) };
const numericEntries = {
  ...baseEntries,
  value: decimalSchema,
  fractionDigits: digitCountSchema,
  maxFractionDigits: digitCountSchema,
  significantDigits: digitCountSchema,
};

const outputVariants = v.variant('type', [
  v.object({
    ...numericEntries,
    type: v.literal('number'),
    unit: v.optional(v.string()),
    isSigned: flagSchema,
    useGrouping: flagSchema,
  }),
  v.object({ ...numericEntries, type: v.literal('money'), currencyCode: v.optional(currencyCodeSchema) }),
  v.object({
    ...baseEntries,
    type: v.literal('duration'),
    value: decimalSchema,
    format: v.picklist(['clock', 'hoursMinutes', 'largestUnits']),
    isSigned: flagSchema,
  }),
  v.object({
    ...baseEntries,
    type: v.literal('date'),
    value: v.pipe(v.string(), v.check(isValidDate)),
    style: v.optional(v.picklist(DATE_STYLES)),
  }),
  v.object({ ...baseEntries, type: v.literal('time'), value: v.pipe(v.string(), v.isoTime()) }),
  v.object({ ...baseEntries, type: v.literal('text'), value: v.string(), hasDecimalPoints: flagSchema }),
  v.object({ ...baseEntries, type: v.literal('verdict'), value: v.string() }),
]);

export const messageSchema = v.object({
  type: v.literal('message'),
  key: v.string(),
  parameters: v.optional(v.record(v.string(), v.union([v.string(), v.number(), displayTextSchema]))),
});

const displayTextVariants = v.variant('type', [
  outputVariants,
  messageSchema,
  v.object({ type: v.literal('list'), items: v.array(displayTextSchema), separator: v.string() }),
]);

export const outputValueSchema: v.GenericSchema<OutputValue> = outputVariants;
