import * as v from 'valibot';

/** Returns undefined when `json` is malformed or does not match `schema`. */
export function parseJson<Value>(schema: v.GenericSchema<Value>, json: string): Value | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}
