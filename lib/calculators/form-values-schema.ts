import * as v from 'valibot';
import type { FormValues } from './form-values';

export const formValuesSchema: v.GenericSchema<FormValues> = v.record(
  v.string(),
  v.union([
    v.string(),
    v.boolean(),
    v.array(v.lazy(() => formValuesSchema)),
    v.object({ value: v.string(), unit: v.string() }),
  ]),
);
