import type { Evaluation, EvaluationContext } from '@/lib/calculators/define-calculator';
import { evaluateCalculator } from '@/lib/calculators/evaluate-calculator';
import type { FormValues } from '@/lib/calculators/form-values';
import { acceptValue, mapParseResult, type ParseResult } from '@/lib/calculators/inputs/input';
import { getRegisteredCalculator } from '@/lib/calculators/registry';
import { createResultSnapshot, type ResultSnapshot } from '@/lib/results/saved-result';
import { createMessage, type Message } from '@/lib/text/display-text';
import { createTextOutput } from '@/lib/text/outputs';
import type { PeriodLog } from './forecast';

export type StoredPeriodLog = PeriodLog & { id: string };

/** A log without an id is new. */
export type PeriodLogDraft = PeriodLog & { id?: string };

export type PeriodHistory<Log extends PeriodLog = StoredPeriodLog> = {
  logs: Log[];
  typicalCycleLength: number;
};

export type PeriodContext = Pick<EvaluationContext, 'today' | 'locale' | 'currencyCode'>;

export const PERIOD_CALCULATOR_ID = 'period';
export const DEFAULT_CYCLE_LENGTH = 28;

export function createPeriodFormValues({ logs, typicalCycleLength }: PeriodHistory<PeriodLog>): FormValues {
  return {
    periodLogs: logs.map(({ startDate, endDate = '' }) => ({ startDate, endDate })),
    typicalCycleLength: String(typicalCycleLength),
  };
}

export function parseCycleLength(text: string, locale: string): ParseResult<number> {
  const { inputs } = getRegisteredCalculator(PERIOD_CALCULATOR_ID).getCalculator();
  return mapParseResult(inputs.typicalCycleLength.parse(text, locale), (value) => acceptValue(Number(value)));
}

function evaluateHistory(history: PeriodHistory<PeriodLog>, context: PeriodContext): Evaluation {
  const formValues = createPeriodFormValues(history);
  return evaluateCalculator(PERIOD_CALCULATOR_ID, formValues, { ...context, currencyRates: [] });
}

/** Applies the calculator's rules to `history` with `log` added, or replacing the log with the same id. */
export function findLogError(
  history: PeriodHistory,
  log: PeriodLogDraft,
  context: PeriodContext,
): { field: keyof PeriodLog; message: Message } | undefined {
  const otherLogs = history.logs.filter(({ id }) => id !== log.id);
  const evaluation = evaluateHistory({ ...history, logs: [...otherLogs, log] }, context);
  if (evaluation.status !== 'invalid') return undefined;

  const [{ path, message }] = evaluation.errors;
  if (path === `periodLogs.${otherLogs.length}.endDate`) return { field: 'endDate', message };
  // The end of another log becomes invalid only when `log` starts inside that period.
  const isInsideOtherPeriod = path.endsWith('.endDate');
  return {
    field: 'startDate',
    message: isInsideOtherPeriod ? createMessage('period:errors.startInsidePeriod') : message,
  };
}

/** An empty history gives a result that says so, which takes the place of the last forecast on Home. */
export function createPeriodSnapshot(history: PeriodHistory, context: PeriodContext): ResultSnapshot {
  const formValues = createPeriodFormValues(history);
  if (history.logs.length === 0) {
    const primaryOutput = createTextOutput('', { display: createMessage('period:noLogs') });
    return {
      calculatorId: PERIOD_CALCULATOR_ID,
      categoryId: getRegisteredCalculator(PERIOD_CALCULATOR_ID).categoryId,
      inputs: {},
      outputs: { nextPeriodDate: primaryOutput },
      primaryKey: 'nextPeriodDate',
      primaryOutput,
      captions: {},
      currencyCode: context.currencyCode,
    };
  }
  const evaluation = evaluateHistory(history, context);
  if (evaluation.status !== 'ok') throw new Error(`Period logs evaluated to status=${evaluation.status}`);
  return createResultSnapshot(PERIOD_CALCULATOR_ID, formValues, evaluation, context);
}
