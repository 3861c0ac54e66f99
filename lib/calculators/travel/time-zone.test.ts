import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { date: '2026-06-15', time: '09:00', fromZone: 'America/New_York', toZone: 'Europe/London' };

describe('time-zone', () => {
  it('converts a time between two zones', () => {
    expect(evaluateOutputs('time-zone', EXAMPLE)).toMatchObject({
      convertedTime: '14:00',
      offsetDifference: '18000',
      utcTime: '13:00',
      timeStatus: 'unique',
    });
  });

  it('uses the rules of the chosen date', () => {
    const inputs = { ...EXAMPLE, date: '2026-03-15' };
    expect(evaluateOutputs('time-zone', inputs).convertedTime).toBe('13:00');
  });

  it('spans two calendar days across the date line', () => {
    const inputs = { ...EXAMPLE, time: '23:30', fromZone: 'Pacific/Pago_Pago', toZone: 'Pacific/Kiritimati' };
    expect(evaluateOutputs('time-zone', inputs)).toMatchObject({
      convertedDate: '2026-06-17',
      dayOffset: '2',
    });
  });

  it('takes the earlier instant of a repeated time', () => {
    const inputs = { ...EXAMPLE, date: '2025-11-02', time: '01:30' };
    expect(evaluateOutputs('time-zone', inputs)).toMatchObject({ utcTime: '05:30', timeStatus: 'repeated' });
  });

  it('takes the later instant of a repeated time when asked', () => {
    const inputs = { ...EXAMPLE, date: '2025-11-02', time: '01:30', useLaterOccurrence: true };
    expect(evaluateOutputs('time-zone', inputs).utcTime).toBe('06:30');
  });

  it('ignores the later-instant toggle for a unique time', () => {
    const inputs = { ...EXAMPLE, useLaterOccurrence: true };
    expect(evaluateOutputs('time-zone', inputs).utcTime).toBe('13:00');
  });

  it('names both offsets of a repeated time', () => {
    const { notes } = evaluateValid('time-zone', { ...EXAMPLE, date: '2025-11-02', time: '01:30' });
    expect(notes).toMatchObject([{ text: { parameters: { firstOffset: 'UTC−4', secondOffset: 'UTC−5' } } }]);
  });

  it('accepts equal zones', () => {
    const inputs = { ...EXAMPLE, toZone: 'America/New_York' };
    expect(evaluateOutputs('time-zone', inputs)).toMatchObject({
      convertedTime: '09:00',
      offsetDifference: '0',
    });
  });

  it('accepts a zone id that the picker does not list', () => {
    const inputs = { ...EXAMPLE, toZone: 'Asia/Calcutta' };
    expect(evaluateOutputs('time-zone', inputs).convertedTime).toBe('18:30');
  });

  it('rejects a skipped time', () => {
    const inputs = { ...EXAMPLE, date: '2025-03-09', time: '02:30' };
    expect(evaluateErrors('time-zone', inputs)).toEqual({ time: 'skippedTime' });
  });

  it('rejects an unknown zone on its field', () => {
    const inputs = { ...EXAMPLE, toZone: 'Mars/Olympus' };
    expect(evaluateErrors('time-zone', inputs)).toEqual({ toZone: 'unknownZone' });
  });
});
