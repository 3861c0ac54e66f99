import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { DateStyle } from '@/lib/dates/format-date';
import type { Precision } from '@/lib/numbers/format-number';

// These types are locale-neutral and are stored as JSON, so a change to them is a data format change.

type OutputBase = {
  /** Shown instead of `value`, such as the same weight in the unit that the user typed. */
  display?: DisplayText;
  /** A key under `unitLabels` for a small suffix that is not a physical unit: "hosts", "/ month". */
  unitLabel?: string;
};

export type NumberOutput = OutputBase &
  Precision & {
    type: 'number';
    value: string;
    unit?: string;
    /** Writes "+" before a positive value. */
    isSigned?: boolean;
    useGrouping?: boolean;
  };

export type MoneyOutput = OutputBase &
  Precision & {
    type: 'money';
    value: string;
    /** Defaults to the currency of the calculation. */
    currencyCode?: string;
  };

export type DurationOutput = OutputBase & {
  type: 'duration';
  /** Seconds. */
  value: string;
  /** clock: 1:05:30 or 5:30. hoursMinutes: 26 h 5 min. largestUnits: 3 d 4 h, or 470 µs below a second. */
  format: 'clock' | 'hoursMinutes' | 'largestUnits';
  isSigned?: boolean;
};

export type DateOutput = OutputBase & { type: 'date'; value: CalendarDate; style?: DateStyle };

/** `value` is HH:mm. */
export type TimeOutput = OutputBase & { type: 'time'; value: string };

/** `value` is shown verbatim, except that its dots follow the locale when `hasDecimalPoints` is set. */
export type TextOutput = OutputBase & { type: 'text'; value: string; hasDecimalPoints?: boolean };

/** `value` is an id whose label is under `verdicts`. */
export type VerdictOutput = OutputBase & { type: 'verdict'; value: string };

export type OutputValue =
  NumberOutput | MoneyOutput | DurationOutput | DateOutput | TimeOutput | TextOutput | VerdictOutput;

/** A numeric `count` selects the plural form. Strings are inserted verbatim. */
export type MessageParameters = Record<string, DisplayText | string | number>;

/**
 * A translatable sentence. `key` is looked up under the calculator's id, then under its category's
 * `shared`, then in calculator.json. A key of the form "namespace:path" is looked up as written.
 */
export type Message = { type: 'message'; key: string; parameters?: MessageParameters };

/** Values side by side, such as "5 ft 11 in". Never use it to assemble a sentence. */
export type TextList = { type: 'list'; items: DisplayText[]; separator: string };

export type DisplayText = OutputValue | Message | TextList;

export function createMessage(key: string, parameters?: MessageParameters): Message {
  return { type: 'message', key, parameters };
}

export function createTextList(items: DisplayText[], separator = ' · '): TextList {
  return { type: 'list', items, separator };
}

export function createUnitSymbol(unitId: string): Message {
  return createMessage(`units:symbols.${unitId}`);
}
