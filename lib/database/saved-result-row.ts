import * as v from 'valibot';
import { formValuesSchema } from '@/lib/calculators/form-values-schema';
import type { ResultSnapshot, SavedResult } from '@/lib/results/saved-result';
import {
  currencyCodeSchema,
  displayTextSchema,
  messageSchema,
  outputValueSchema,
} from '@/lib/text/display-text-schema';
import { parseJson } from './parse-json';

type ContentColumns = {
  calculator_id: string;
  category_id: string;
  inputs: string;
  outputs: string;
  captions: string;
  primary_key: string;
  primary_value: string;
  unit: string;
  currency_code: string;
};

export type SavedResultRow = ContentColumns & {
  sequence: number;
  id: string;
  created_at: string;
  note: string | null;
};

/** ISO 4217's code for "no currency". */
const UNKNOWN_CURRENCY_CODE = 'XXX';

const outputsSchema = v.record(v.string(), outputValueSchema);
const captionsSchema = v.object({
  insight: v.optional(messageSchema),
  alert: v.optional(messageSchema),
  cardDetail: v.optional(displayTextSchema),
});

function getUnit({ primaryOutput, currencyCode }: ResultSnapshot): string {
  if (primaryOutput.type === 'money') return primaryOutput.currencyCode ?? currencyCode;
  if (primaryOutput.type === 'duration') return 'second';
  return primaryOutput.type === 'number' ? (primaryOutput.unit ?? '') : '';
}

export function encodeResultContent(snapshot: ResultSnapshot): ContentColumns {
  return {
    calculator_id: snapshot.calculatorId,
    category_id: snapshot.categoryId,
    inputs: JSON.stringify(snapshot.inputs),
    outputs: JSON.stringify(snapshot.outputs),
    captions: JSON.stringify(snapshot.captions),
    primary_key: snapshot.primaryKey,
    primary_value: snapshot.primaryOutput.value,
    unit: getUnit(snapshot),
    currency_code: snapshot.currencyCode,
  };
}

/** Returns an ISO date-time; a damaged one reads as the epoch. */
export function getCreationTime(row: SavedResultRow): string {
  return new Date(Date.parse(row.created_at) || 0).toISOString();
}

/** Never throws: a row with damaged JSON still shows its primary value and can be deleted. */
export function decodeSavedResult(row: SavedResultRow): SavedResult {
  const outputs = parseJson(outputsSchema, row.outputs) ?? {};
  return {
    id: row.id,
    calculatorId: row.calculator_id,
    categoryId: row.category_id,
    inputs: parseJson(formValuesSchema, row.inputs) ?? {},
    outputs,
    primaryKey: row.primary_key,
    primaryOutput: outputs[row.primary_key] ?? { type: 'text', value: row.primary_value },
    captions: parseJson(captionsSchema, row.captions) ?? {},
    currencyCode: v.is(currencyCodeSchema, row.currency_code) ? row.currency_code : UNKNOWN_CURRENCY_CODE,
    createdAt: getCreationTime(row),
    note: row.note ?? undefined,
  };
}
