import { useSessionState } from '@/context/calculator-session';
import { getFieldText, type FormValues } from '@/lib/calculators/form-values';
import { getDimensionPair, type UnitPair } from '@/lib/units/unit-pairs';
import { isConverterUnitId } from '@/lib/units/unit-table';

const DEFAULT_PAIR = getDimensionPair('length', []);

/** Restored inputs can name a unit that this version lacks; the screen then shows the default with an error. */
export function getUnitPair(formValues: FormValues): UnitPair {
  const fromUnit = getFieldText(formValues.fromUnit);
  const toUnit = getFieldText(formValues.toUnit);
  return {
    fromUnit: isConverterUnitId(fromUnit) ? fromUnit : DEFAULT_PAIR.fromUnit,
    toUnit: isConverterUnitId(toUnit) ? toUnit : DEFAULT_PAIR.toUnit,
  };
}

/** Re-renders when a unit changes, not when the amount does. */
export function useUnitPair(): UnitPair {
  return {
    fromUnit: useSessionState((state) => getUnitPair(state.formValues).fromUnit),
    toUnit: useSessionState((state) => getUnitPair(state.formValues).toUnit),
  };
}
