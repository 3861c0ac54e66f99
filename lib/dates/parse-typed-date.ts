import { memoize } from '@/lib/memoize';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { isValidDate, joinDate, type CalendarDate, type DateParts } from './calendar-date';
import { formatDate } from './format-date';

type DatePartName = keyof DateParts;

export type ParsedDate =
  | { isValid: true; date: CalendarDate }
  | { isValid: false; reason: 'dateFormat' | 'dateYearDigits' | 'dateDoesNotExist' };

const ISO_ORDER: DatePartName[] = ['year', 'month', 'day'];
const SAMPLE_PARTS: DateParts = { year: 2033, month: 11, day: 22 };

const getDatePartOrder = memoize((locale: string): DatePartName[] => {
  const sample = formatDate(joinDate(SAMPLE_PARTS), locale, 'numeric');
  const getIndex = (name: DatePartName): number => sample.indexOf(String(SAMPLE_PARTS[name]));
  return [...ISO_ORDER].sort((left, right) => getIndex(left) - getIndex(right));
});

/** Splits "24.12.2026", "2026年12月24日" or the eight digits "24122026" into three groups of digits. */
function splitDigitGroups(text: string, localeOrder: DatePartName[]): string[] | undefined {
  const pattern = /^\d{8}$/.test(text)
    ? new RegExp(localeOrder.map((name) => (name === 'year' ? '(\\d{4})' : '(\\d{2})')).join(''))
    : /^(\d{1,4}) ?[-./, 年] ?(\d{1,2}) ?[-./, 月] ?(\d{1,4})[.日]?$/;
  return pattern.exec(text)?.slice(1);
}

/** Reads a numeric date in the locale's order, or year-month-day when it starts with four digits. */
export function parseTypedDate(text: string, locale: string): ParsedDate {
  const localeOrder = getDatePartOrder(locale);
  const groups = splitDigitGroups(normalizeCharacters(text), localeOrder);
  if (!groups) return { isValid: false, reason: 'dateFormat' };

  const order = groups[0].length === 4 ? ISO_ORDER : localeOrder;
  const getGroup = (name: DatePartName): string => groups[order.indexOf(name)];
  // "26" could be the year 26, 1926 or 2026.
  if (getGroup('year').length !== 4) return { isValid: false, reason: 'dateYearDigits' };

  const [year, month, day] = ISO_ORDER.map((name) => Number(getGroup(name)));
  const date = joinDate({ year, month, day });
  return isValidDate(date) ? { isValid: true, date } : { isValid: false, reason: 'dateDoesNotExist' };
}
