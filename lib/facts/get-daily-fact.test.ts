import { DAILY_FACTS } from '@/constants/daily-facts';
import { addDays } from '@/lib/dates/calendar-date';

import { getDailyFact } from './get-daily-fact';

describe('getDailyFact', () => {
  it('returns the first fact on 1970-01-01 with seed 0', () => {
    expect(getDailyFact('1970-01-01', 0)).toBe(DAILY_FACTS[0]);
  });

  it('advances the index by one each day', () => {
    expect(getDailyFact('1970-01-02', 0)).toBe(DAILY_FACTS[1]);
  });

  it('adds the seed to the index', () => {
    expect(getDailyFact('1970-01-02', 5)).toBe(DAILY_FACTS[6]);
  });

  it('reduces the index modulo the fact count', () => {
    // 2024-02-29 is day 19782, and (19782 + 1000) mod 120 = 22.
    expect(getDailyFact('2024-02-29', 1000)).toBe(DAILY_FACTS[22]);
  });

  it('returns the last fact on the day before 1970-01-01', () => {
    expect(getDailyFact('1969-12-31', 0)).toBe(DAILY_FACTS.at(-1));
  });

  it('returns every fact once before it repeats one', () => {
    const facts = DAILY_FACTS.map((_, dayCount) => getDailyFact(addDays('2025-11-15', dayCount), 42));

    expect(new Set(facts).size).toBe(DAILY_FACTS.length);
  });
});
