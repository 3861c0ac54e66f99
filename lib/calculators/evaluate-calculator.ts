import type { Evaluation, EvaluationContext } from './define-calculator';
import type { FormValues } from './form-values';
import { getRegisteredCalculator } from './registry';

/** The one boundary between typed text and typed outputs, for screens and tests alike. */
export function evaluateCalculator(
  calculatorId: string,
  formValues: FormValues,
  context: EvaluationContext,
): Evaluation {
  return getRegisteredCalculator(calculatorId).getCalculator().evaluate(formValues, context);
}
