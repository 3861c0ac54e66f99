import type { IconName } from '@/constants/icons';
import { suggestRate, type CurrencyRate } from '@/lib/currency/find-rate';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import {
  createMessage,
  type DisplayText,
  type Message,
  type MessageParameters,
  type OutputValue,
} from '@/lib/text/display-text';
import { isUnitId, type UnitId } from '@/lib/units/unit-table';
import { getValueAtPath, isQuantityValue, type FormValues } from './form-values';
import type { FieldError, Inputs, MeasurementSystem, ParsedValues } from './inputs/input';
import { parseInputs } from './inputs/input-group';
import type { Visual } from './visuals';

export type EvaluationContext = {
  today: CalendarDate;
  locale: string;
  currencyCode: string;
  currencyRates: readonly CurrencyRate[];
  /** Defaults to metric. */
  measurementSystem?: MeasurementSystem;
};

export type ComputeContext = Required<Omit<EvaluationContext, 'locale'>> & {
  /** Returns the unit chosen for the quantity at `path` ('weight', 'sets.0.weight'), which must be filled in. */
  getUnit: (path: string) => UnitId;
};

export type Note = { tone: 'info' | 'warning'; text: DisplayText };

export type Calculation = {
  primaryKey: string;
  /** Labelled by `outputs.<key>`. An undefined output is absent. */
  outputs: Record<string, OutputValue | undefined>;
  /** The line under the primary value. */
  summary?: DisplayText;
  /** The outputs listed under the form; defaults to all but the primary. Omit those that a visual shows. */
  detailKeys?: string[];
  /** Notes about this result. A note that always applies is the calculator's `disclaimer` text instead. */
  notes?: Note[];
  /** An urgent warning, shown above the result and on the dashboard card. */
  alert?: Message;
  /** The line above the cards of the calculator's dashboard section. */
  insight?: Message;
  /** A short line under the value on the dashboard card. */
  cardDetail?: DisplayText;
  /** Called after the result is on screen, so chart data adds nothing to a keystroke's latency. */
  getVisuals?: () => Visual[];
};

export type ValidEvaluation = Omit<Calculation, 'outputs'> & {
  status: 'ok';
  outputs: Record<string, OutputValue>;
};

export type InvalidEvaluation = { status: 'invalid'; errors: FieldError[] };

export type MissingRateEvaluation = {
  status: 'missingRate';
  fromCurrency: string;
  toCurrency: string;
  suggestedRate?: string;
  intermediateCurrency?: string;
};

export type Evaluation = ValidEvaluation | InvalidEvaluation | MissingRateEvaluation;

export type ComputeResult = Calculation | InvalidEvaluation | MissingRateEvaluation;

export type Calculator = {
  inputs: Inputs;
  evaluate: (formValues: FormValues, context: EvaluationContext) => Evaluation;
};

/** A category's registry line. `getCalculator` defers loading the module to its first use. */
export type CalculatorEntry = { icon: IconName; getCalculator: () => Calculator };

/** Returns a message under the field at `path`; `errorKey` is a key under `errors`. */
export function createFieldError(
  path: string,
  errorKey: string,
  parameters?: MessageParameters,
): InvalidEvaluation {
  return { status: 'invalid', errors: [{ path, message: createMessage(`errors.${errorKey}`, parameters) }] };
}

/** `noteKey` is a key under `notes`. */
export function createNote(tone: Note['tone'], noteKey: string, parameters?: MessageParameters): Note {
  return { tone, text: createMessage(`notes.${noteKey}`, parameters) };
}

export function createMissingRate(
  fromCurrency: string,
  toCurrency: string,
  { currencyRates, today }: ComputeContext,
): MissingRateEvaluation {
  const suggestion = suggestRate(currencyRates, fromCurrency, toCurrency, today);
  return {
    status: 'missingRate',
    fromCurrency,
    toCurrency,
    suggestedRate: suggestion?.rate.toString(),
    intermediateCurrency: suggestion?.intermediateCurrency,
  };
}

function getUnitAtPath(formValues: FormValues, path: string): UnitId {
  const value = getValueAtPath(formValues, path);
  if (isQuantityValue(value) && isUnitId(value.unit)) return value.unit;
  throw new Error(`Expected a quantity at path=${path}`);
}

/** `compute` receives parsed, range-checked values and reads no clock, database or translation. */
export function defineCalculator<Definitions extends Inputs>(definition: {
  inputs: Definitions;
  compute: (values: ParsedValues<Definitions>, context: ComputeContext) => ComputeResult;
}): Calculator {
  return {
    inputs: definition.inputs,
    evaluate(formValues, { locale, measurementSystem = 'metric', ...context }) {
      const parsed = parseInputs(definition.inputs, formValues, locale);
      if (!parsed.isValid) return { status: 'invalid', errors: parsed.errors };

      const getUnit = (path: string): UnitId => getUnitAtPath(formValues, path);
      const result = definition.compute(parsed.value, { ...context, measurementSystem, getUnit });
      if ('status' in result) return result;

      const presentOutputs = Object.entries(result.outputs).filter(
        (entry): entry is [string, OutputValue] => entry[1] !== undefined,
      );
      return { ...result, status: 'ok', outputs: Object.fromEntries(presentOutputs) };
    },
  };
}
