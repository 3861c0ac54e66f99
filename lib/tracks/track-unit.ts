import { isUnitId, type UnitId } from '@/lib/units/unit-table';
import { getTemplateDefaults, type TrackSettings } from './track';

export type TrackUnit =
  | { type: 'physical'; unitId: UnitId }
  | { type: 'count'; key: string }
  | { type: 'currency'; currencyCode: string }
  | { type: 'text'; text: string };

const CURRENCY_CODE_PATTERN = /^[A-Z]{3}$/;

export function getTrackUnit({ unit, template }: Pick<TrackSettings, 'unit' | 'template'>): TrackUnit {
  const templateUnit = template && getTemplateDefaults(template).unit;
  if (unit === undefined && templateUnit !== undefined && templateUnit !== 'currency') {
    return isUnitId(templateUnit)
      ? { type: 'physical', unitId: templateUnit }
      : { type: 'count', key: templateUnit };
  }
  const text = unit ?? '';
  const isCurrency = templateUnit === 'currency' && CURRENCY_CODE_PATTERN.test(text);
  return isCurrency ? { type: 'currency', currencyCode: text } : { type: 'text', text };
}
