import { DAILY_FACTS } from '@/constants/daily-facts';
import type { DailyFact } from '@/constants/daily-facts/daily-fact';
import { type CalendarDate, getDayNumber } from '@/lib/dates/calendar-date';

/** Returns the fact at index (days since 1970-01-01 + `factSeed`) mod the fact count. `factSeed` is an integer. */
export function getDailyFact(today: CalendarDate, factSeed: number): DailyFact {
  const factCount = DAILY_FACTS.length;
  const remainder = (getDayNumber(today) + factSeed) % factCount;
  // The remainder is negative when the sum is, as for a date before 1970.
  return DAILY_FACTS[(remainder + factCount) % factCount];
}
