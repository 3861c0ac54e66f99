import { evaluateErrors, evaluateNoteKeys, evaluateOutputs } from '@/dev/testing/calculator-assertions';
import { getInstantFormValues } from './unix-timestamp';

describe('unix-timestamp', () => {
  it('converts a timestamp to UTC', () => {
    expect(evaluateOutputs('unix-timestamp', { timestamp: '1700000000' })).toMatchObject({
      utcDateTime: '2023-11-14T22:13:20Z',
      weekday: 'tuesday',
    });
  });

  it('takes the weekday at the offset', () => {
    expect(evaluateOutputs('unix-timestamp', { timestamp: '1700000000', utcOffset: '+05:30' })).toMatchObject(
      { offsetDateTime: '2023-11-15T03:43:20+05:30', weekday: 'wednesday' },
    );
  });

  it.each([
    ['99999999999', 'seconds'],
    ['-100000000000', 'milliseconds'],
    ['100000000000000', 'microseconds'],
    ['100000000000000000', 'nanoseconds'],
  ])('detects %s as %s', (timestamp, expectedUnit) => {
    expect(evaluateOutputs('unix-timestamp', { timestamp }).detectedUnit).toBe(expectedUnit);
  });

  it('floors a negative fraction of a millisecond', () => {
    expect(
      evaluateOutputs('unix-timestamp', { timestamp: '-1', timestampUnit: 'nanoseconds' }),
    ).toMatchObject({ unixSeconds: '-1', unixMilliseconds: '-1', utcDateTime: '1969-12-31T23:59:59.999Z' });
  });

  it('reads a date and time at the offset', () => {
    expect(
      evaluateOutputs('unix-timestamp', {
        mode: 'dateToTimestamp',
        date: '2038-01-19',
        time: '08:44',
        second: '8',
        utcOffset: '+05:30',
      }),
    ).toMatchObject({ unixSeconds: '2147483648' });
  });

  it.each([
    ['2147483647', []],
    ['2147483648', ['overflows32Bits']],
    ['-2147483649', ['overflows32Bits']],
  ])('warns about 32-bit overflow at %s: %j', (timestamp, expectedKeys) => {
    expect(evaluateNoteKeys('unix-timestamp', { timestamp })).toEqual(expectedKeys);
  });

  it('rejects a timestamp after the year 9999', () => {
    expect(
      evaluateErrors('unix-timestamp', { timestamp: '999999999999999999999', timestampUnit: 'seconds' }),
    ).toEqual({ timestamp: 'timestampOutsideYears' });
  });

  it('rejects a date before the year 1 in UTC', () => {
    expect(
      evaluateErrors('unix-timestamp', {
        mode: 'dateToTimestamp',
        date: '0001-01-01',
        time: '00:00',
        utcOffset: '+01:00',
      }),
    ).toEqual({ date: 'dateOutsideYears' });
  });

  it.each([
    ['05:30', 'invalidOffset'],
    ['+05:60', 'invalidOffset'],
    ['+14:01', 'offsetRange'],
    ['-12:01', 'offsetRange'],
  ])('rejects the offset %s with %s', (utcOffset, expectedError) => {
    expect(evaluateErrors('unix-timestamp', { timestamp: '0', utcOffset })).toEqual({
      utcOffset: expectedError,
    });
  });

  it('fills in an instant in the chosen unit', () => {
    expect(getInstantFormValues({ timestampUnit: 'microseconds' }, 1_700_000_000_123)).toEqual({
      timestamp: '1700000000123000',
    });
  });

  it('fills in an instant as the date and time at the offset', () => {
    expect(getInstantFormValues({ mode: 'dateToTimestamp', utcOffset: '+05:30' }, 1_700_000_000_123)).toEqual(
      { date: '2023-11-15', time: '03:43', second: '20' },
    );
  });
});
