import fc from 'fast-check';
import { calculateMaximumStay, hasOverstay, mergeStays, type DayRange } from './schengen-rule';

const ENTRY_DAY = 400;

const staysArbitrary = fc.array(
  fc
    .tuple(fc.nat(ENTRY_DAY), fc.nat(60))
    .map(([lastDay, extraDayCount]) => ({ firstDay: lastDay - extraDayCount, lastDay })),
  { maxLength: 8 },
);

function collectPresentDays(stays: DayRange[]): Set<number> {
  return new Set(
    stays.flatMap(({ firstDay, lastDay }) =>
      Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index),
    ),
  );
}

function isDayAllowed(presentDays: Set<number>, day: number): boolean {
  return [...presentDays].filter((presentDay) => presentDay <= day && presentDay > day - 180).length <= 90;
}

describe('the Schengen rule, compared with counting day by day', () => {
  it('finds the same maximum stay', () => {
    fc.assert(
      fc.property(staysArbitrary, (stays) => {
        const presentDays = collectPresentDays(stays);
        let day = ENTRY_DAY;
        while (isDayAllowed(presentDays.add(day), day)) day++;
        expect(calculateMaximumStay(mergeStays(stays), ENTRY_DAY)).toBe(day - ENTRY_DAY);
      }),
      { seed: 180, numRuns: 300 },
    );
  });

  it('finds the same overstays', () => {
    fc.assert(
      fc.property(staysArbitrary, (stays) => {
        const presentDays = collectPresentDays(stays);
        const expected = [...presentDays].some((day) => !isDayAllowed(presentDays, day));
        expect(hasOverstay(mergeStays(stays))).toBe(expected);
      }),
      { seed: 180, numRuns: 300 },
    );
  });
});
