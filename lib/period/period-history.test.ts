import { findLogError, parseCycleLength } from './period-history';

const context = { today: '2026-03-01', locale: 'en-US', currencyCode: 'USD' };
const history = {
  logs: [{ id: 'a', startDate: '2026-01-10', endDate: '2026-01-14' }],
  typicalCycleLength: 28,
};

describe('findLogError', () => {
  it.each([
    [{ startDate: '' }, 'startDate', 'errors.dateRequired'],
    [{ startDate: '1899-12-31' }, 'startDate', 'errors.dateRange'],
    [{ startDate: '2026-01-10' }, 'startDate', 'errors.repeatedStart'],
    [{ startDate: '2026-01-14' }, 'startDate', 'period:errors.startInsidePeriod'],
    [{ startDate: '2026-02-10', endDate: '2026-02-09' }, 'endDate', 'errors.endBeforeStart'],
    [{ startDate: '2026-01-05', endDate: '2026-01-10' }, 'endDate', 'errors.endOverlapsNextPeriod'],
  ])('reports %j on %s as %s', (log, field, key) => {
    expect(findLogError(history, log, context)).toMatchObject({ field, message: { key } });
  });

  it('does not compare an edited log with its stored dates', () => {
    expect(findLogError(history, { id: 'a', startDate: '2026-01-11' }, context)).toBeUndefined();
  });
});

describe('parseCycleLength', () => {
  it('accepts a whole number from 21 to 45', () => {
    expect(parseCycleLength(' 45 ', 'en-US')).toEqual({ isValid: true, value: 45 });
  });

  it.each(['', '20', '46', '28.5'])('refuses "%s"', (text) => {
    expect(parseCycleLength(text, 'en-US').isValid).toBe(false);
  });
});
