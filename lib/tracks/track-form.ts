import type { GoalDirection } from '@/constants/track-templates';
import {
  acceptValue,
  mapParseResult,
  rejectValue,
  type FieldError,
  type ParseResult,
} from '@/lib/calculators/inputs/input';
import type { Formatter } from '@/lib/text/formatter';
import type { TrackSettings } from './track';
import { createTrackTexts } from './track-texts';
import { formatValueField, parseTrackValue, rejectTrackField } from './track-value';

/** Text as typed; `calculatorId` is '' for none. */
export type TrackFormValues = {
  name: string;
  unit: string;
  goal: string;
  direction: GoalDirection;
  calculatorId: string;
};

const MAX_NAME_LENGTH = 40;
const MAX_UNIT_LENGTH = 16;

function parseLabel(text: string, maxLength: number): ParseResult<string> {
  const label = text.replace(/[\s\u200B]+/g, ' ').trim();
  return [...label].length > maxLength ? rejectValue('textTooLong', { maxLength }) : acceptValue(label);
}

function parseName(text: string): ParseResult<string> {
  return mapParseResult(parseLabel(text, MAX_NAME_LENGTH), (name) =>
    name === '' ? rejectTrackField('nameRequired') : acceptValue(name),
  );
}

function parseGoal({ goal, direction }: TrackFormValues, locale: string): ParseResult<number> {
  return mapParseResult(parseTrackValue(goal, locale), (value) =>
    value === 0 && direction === 'atLeast' ? rejectTrackField('goalIsZero') : acceptValue(value),
  );
}

function collectErrors(results: Record<string, ParseResult<unknown>>): FieldError[] {
  return Object.entries(results).flatMap(([path, result]) =>
    result.isValid ? [] : [{ path, message: result.errors[0].message }],
  );
}

/** `settings` is undefined for a blank track. */
export function createTrackFormValues(
  settings: TrackSettings | undefined,
  formatter: Formatter,
): TrackFormValues {
  const { name, unit } = createTrackTexts(settings ?? {}, formatter);
  return {
    name,
    unit,
    goal: formatValueField(settings?.goal, formatter.locale),
    direction: settings?.direction ?? 'atLeast',
    calculatorId: settings?.calculatorId ?? '',
  };
}

/** A name or unit that equals that of `template` is omitted, so that it keeps following the language. */
export function parseTrackForm(
  values: TrackFormValues,
  template: TrackSettings['template'],
  formatter: Formatter,
): ParseResult<TrackSettings> {
  const name = parseName(values.name);
  const unit = parseLabel(values.unit, MAX_UNIT_LENGTH);
  const goal = parseGoal(values, formatter.locale);
  if (!name.isValid || !unit.isValid || !goal.isValid) {
    return { isValid: false, errors: collectErrors({ name, unit, goal }) };
  }

  const templateTexts = template && createTrackTexts({ template }, formatter);
  return acceptValue({
    name: name.value === templateTexts?.name ? undefined : name.value,
    unit: unit.value !== '' && unit.value === templateTexts?.unit ? undefined : unit.value,
    goal: goal.value,
    direction: values.direction,
    template,
    calculatorId: values.calculatorId || undefined,
  });
}
