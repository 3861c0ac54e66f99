import { normalizeCharacters } from '@/lib/numbers/normalize-characters';

/** A time as its boxes show it. `period` is absent on a 24-hour clock. */
export type ClockParts = { hour: string; minute: string; period?: 'am' | 'pm' };

export function splitClockTime(time: string, usesTwelveHours: boolean): ClockParts {
  const [hour = '', minute = ''] = time.split(':');
  if (!usesTwelveHours) return { hour, minute };
  const hourOfDay = Number(hour);
  return { hour: hour && String(hourOfDay % 12 || 12), minute, period: hourOfDay >= 12 ? 'pm' : 'am' };
}

/** Returns HH:mm, '' for empty boxes, or the invalid text unchanged. Hours from 13 and 0 ignore `period`. */
export function joinClockTime({ hour, minute, period }: ClockParts): string {
  const [hourText, minuteText] = [hour, minute].map(normalizeCharacters);
  if (hourText === '' && minuteText === '') return '';
  if (!/^\d{1,2}$/.test(hourText) || !/^\d{0,2}$/.test(minuteText)) return `${hourText}:${minuteText}`;
  const typedHour = Number(hourText);
  const isTwelveHour = period !== undefined && typedHour >= 1 && typedHour <= 12;
  const hourOfDay = isTwelveHour ? (typedHour % 12) + (period === 'pm' ? 12 : 0) : typedHour;
  return `${String(hourOfDay).padStart(2, '0')}:${minuteText.padStart(2, '0')}`;
}
