import { calculateForecast } from './forecast';

const createLogs = (...startDates) => startDates.map((startDate) => ({ startDate }));

describe('calculateForecast', () => {
  it('predicts three periods', () => {
    const { cycles } = calculateForecast(createLogs('2026-01-01', '2026-01-29', '2026-02-26'), 30);
    expect(cycles.map((cycle) => cycle.period.startDate)).toEqual(['2026-03-26', '2026-04-23', '2026-05-21']);
  });

  it('places the fertile window and the ovulation before each period', () => {
    expect(calculateForecast(createLogs('2026-02-26'), 28).cycles[1]).toEqual({
      period: { startDate: '2026-04-23', endDate: '2026-04-27' },
      fertileWindow: { startDate: '2026-04-04', endDate: '2026-04-10' },
      ovulationDate: '2026-04-09',
    });
  });

  it('sorts the logs by start date', () => {
    const { loggedPeriods } = calculateForecast(createLogs('2026-01-29', '2026-01-01'), 28);
    expect(loggedPeriods).toMatchObject([
      { log: { startDate: '2026-01-01' }, gapDays: undefined },
      { log: { startDate: '2026-01-29' }, gapDays: 28 },
    ]);
  });

  it.each([
    ['2026-01-15', true],
    ['2026-01-16', false],
    ['2026-03-02', false],
    ['2026-03-03', true],
  ])('rates the gap from 2026-01-01 to %s as isIrregular=%s', (startDate, isIrregular) => {
    const { loggedPeriods } = calculateForecast(createLogs('2026-01-01', startDate), 28);
    expect(loggedPeriods.map((period) => period.isIrregular)).toEqual([false, isIrregular]);
  });

  it('uses the typical length when every gap is irregular', () => {
    expect(calculateForecast(createLogs('2026-01-01', '2026-01-10'), 31)).toMatchObject({
      averageCycleLength: 31,
      averageSource: 'typicalLength',
    });
  });

  it('does not replace an irregular gap with one before the last 6 starts', () => {
    const recentStarts = ['2026-01-01', '2026-01-11', '2026-02-10', '2026-03-12', '2026-04-11', '2026-05-11'];
    expect(calculateForecast(createLogs('2025-12-12', ...recentStarts), 28).averageCycleLength).toBe(30);
  });

  it('rounds the mean inclusive period length half-up', () => {
    const logs = [
      { startDate: '2026-01-01', endDate: '2026-01-03' },
      { startDate: '2026-01-29', endDate: '2026-02-01' },
    ];
    expect(calculateForecast(logs, 28).periodLength).toBe(4);
  });

  it('ends an open period before the next start', () => {
    const { loggedPeriods } = calculateForecast(createLogs('2026-01-01', '2026-01-04'), 28);
    expect(loggedPeriods.map(({ period }) => period.endDate)).toEqual(['2026-01-03', '2026-01-08']);
  });
});
