import type { CalendarDate } from '@/lib/dates/calendar-date';
import {
  createMessage,
  type DisplayText,
  type Message,
  type MessageParameters,
} from '@/lib/text/display-text';
import type { UnitId } from '@/lib/units/unit-table';
import type { FormValue, FormValues } from '../form-values';

export type MeasurementSystem = 'metric' | 'us';

export type ExampleContext = {
  today: CalendarDate;
  measurementSystem: MeasurementSystem;
  /** Translates an example label, such as the name of a budget row. */
  translate: (key: string) => string;
};

/** `path` is relative to the input that reports it: '' for itself, '0.weight' for a field of its rows. */
export type FieldError = { path: string; message: Message };

export type ParseResult<Value> = { isValid: true; value: Value } | { isValid: false; errors: FieldError[] };

/** Options that every input accepts. */
export type FieldOptions = {
  /** Replaces the input's key in the `inputs.<key>` and `hints.<key>` lookups. */
  labelKey?: string;
  /** Two consecutive half-width fields share a line when the screen is wide enough. */
  isHalfWidth?: boolean;
  /** A field that is not shown is parsed as empty, so use this on choices, toggles and optional inputs. */
  isShown?: (formValues: FormValues) => boolean;
};

/** A chip under a field that fills in `value`, which is in stored form. */
export type Shortcut = { value: FormValue; label?: DisplayText };

/**
 * A value has three forms: the form value (as typed, in the user's locale), the stored value (the same
 * shape, locale-neutral) and the parsed value that `compute` receives.
 */
export type InputBase<Value> = FieldOptions & {
  isOptional?: boolean;
  /** Returns a stored value. */
  getExample: (context: ExampleContext) => FormValue;
  parse: (formValue: FormValue | undefined, locale: string) => ParseResult<Value>;
  /** Called with valid form values only. Absent when both forms are equal. */
  toStoredValue?: (formValue: FormValue, locale: string) => FormValue;
  toFormValue?: (storedValue: FormValue, locale: string) => FormValue;
  /** Returns a stored value as History and the exports show it; undefined omits it. */
  describe: (storedValue: FormValue) => DisplayText | undefined;
  /** Returns the parsed value to show under the field when the typed text is not a plain number. */
  getEcho?: (formValue: FormValue, locale: string) => DisplayText | undefined;
};

export type NumberInput<Value> = InputBase<Value> & {
  type: 'number';
  /** Shown at the end of the field. */
  suffix?: DisplayText | 'currency';
  shortcuts?: Shortcut[];
};

export type QuantityInput<Value> = InputBase<Value> & {
  type: 'quantity';
  units: readonly UnitId[];
  shortcuts?: Shortcut[];
  /** Returns the stored example in `unit`. */
  getUnitExample: (unit: UnitId) => FormValue;
};

export type ChoiceInput<Value> = InputBase<Value> & {
  type: 'choice';
  options: readonly string[];
  getOptionLabel: (optionId: string) => DisplayText;
  /** A second line in the picker, which its search also matches. */
  getOptionDetail?: (optionId: string) => DisplayText;
  /** A hexadecimal color, drawn as a swatch beside the label. */
  getOptionColor?: (optionId: string) => string;
  /** Its picker also lists the codes of the user's rate table. */
  isCurrency?: boolean;
  /** The inputs that follow this field, by option id. Present on a mode input only. */
  modes?: Record<string, Inputs>;
};

export type TextInput<Value> = InputBase<Value> & {
  type: 'text';
  /** prose and code use the system keyboard, code without autocorrection; the others use the app's keypad. */
  keyboard: 'prose' | 'code' | 'number' | 'ipv4';
  isMultiline?: boolean;
};

export type DateInput<Value> = InputBase<Value> & { type: 'date' };

export type SimpleInput<Value> = InputBase<Value> & { type: 'toggle' | 'time' | 'duration' };

export type RowsInput<Value> = InputBase<Value> & {
  type: 'rows';
  fields: Inputs;
  minRowCount: number;
  maxRowCount: number;
};

export type Input<Value = unknown> =
  | NumberInput<Value>
  | QuantityInput<Value>
  | ChoiceInput<Value>
  | TextInput<Value>
  | DateInput<Value>
  | SimpleInput<Value>
  | RowsInput<Value>;

export type Inputs = { [key: string]: Input };

/** The parsed values of `Definitions`, as `compute` receives them. */
export type ParsedValues<Definitions extends Inputs> = {
  [Key in keyof Definitions]: Definitions[Key] extends InputBase<infer Value> ? Value : never;
};

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

/** `errorKey` is a key under `errors`. */
export function rejectValue(errorKey: string, parameters?: MessageParameters): ParseResult<never> {
  return { isValid: false, errors: [{ path: '', message: createMessage(`errors.${errorKey}`, parameters) }] };
}

export function mapParseResult<Value, Result>(
  result: ParseResult<Value>,
  transform: (value: Value) => ParseResult<Result>,
): ParseResult<Result> {
  return result.isValid ? transform(result.value) : result;
}
