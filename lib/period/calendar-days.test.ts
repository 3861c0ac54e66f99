import { getDayKind, listForecastMonths } from './calendar-days';
import { calculateForecast } from './forecast';

const forecast = calculateForecast([{ startDate: '2026-02-26' }], 28);

describe('getDayKind', () => {
  it.each([
    ['2026-03-02', 'logged'],
    ['2026-03-06', undefined],
    ['2026-03-07', 'fertile'],
    ['2026-03-12', 'ovulation'],
    ['2026-03-13', 'fertile'],
    ['2026-03-26', 'predicted'],
    ['2026-05-25', 'predicted'],
  ])('marks %s as %s', (date, expected) => {
    expect(getDayKind(forecast, date)).toBe(expected);
  });

  it('prefers a period day to a fertile day', () => {
    expect(getDayKind(calculateForecast([{ startDate: '2026-01-01' }], 21), '2026-01-04')).toBe('logged');
  });
});

describe('listForecastMonths', () => {
  it('runs from the current month to the end of the third period', () => {
    expect(listForecastMonths(forecast, '2026-02-27')).toEqual([
      '2026-02-01',
      '2026-03-01',
      '2026-04-01',
      '2026-05-01',
    ]);
  });

  it.each(['2020-01-01', '2030-01-01'])('stays with the forecast when today is %s', (today) => {
    expect(listForecastMonths(forecast, today)).toEqual(['2026-03-01', '2026-04-01', '2026-05-01']);
  });

  it('puts the requested earlier months first', () => {
    expect(listForecastMonths(forecast, '2026-03-10', 2).slice(0, 3)).toEqual([
      '2026-01-01',
      '2026-02-01',
      '2026-03-01',
    ]);
  });
});
