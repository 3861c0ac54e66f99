import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { uptimePercent: '99.9', period: 'month' };

describe('uptime-sla', () => {
  it('allows 43 min 12 s a month at 99.9%', () => {
    expect(evaluateOutputs('uptime-sla', EXAMPLE)).toMatchObject({
      allowedDowntime: '2592',
      allowedDowntimePerYear: '31536',
    });
  });

  it('allows nothing at 100%', () => {
    expect(evaluateOutputs('uptime-sla', { ...EXAMPLE, uptimePercent: '100' })).toMatchObject({
      allowedDowntime: '0',
    });
  });

  it('is met at exactly the allowed downtime', () => {
    expect(evaluateOutputs('uptime-sla', { ...EXAMPLE, observedDowntime: '0:43:12' })).toMatchObject({
      slaStatus: 'met',
      remainingDowntime: '0',
    });
  });

  it('is breached one second later', () => {
    expect(evaluateOutputs('uptime-sla', { ...EXAMPLE, observedDowntime: '0:43:13' })).toMatchObject({
      slaStatus: 'breached',
      excessDowntime: '1',
    });
  });

  it('never displays a breach as the target', () => {
    const { outputs } = evaluateValid('uptime-sla', { ...EXAMPLE, observedDowntime: '0:43:13' });
    expect(outputs.achievedUptimePercent.display).toMatchObject({ value: '99.8999' });
  });

  it('displays tenths of a second', () => {
    const { outputs } = evaluateValid('uptime-sla', { uptimePercent: '99.9', period: 'day' });
    expect(outputs.allowedDowntime.display).toMatchObject({
      items: [
        { value: '1', unit: 'minute' },
        { value: '26.4', unit: 'second' },
      ],
    });
  });

  it('rejects a downtime longer than the period', () => {
    expect(evaluateErrors('uptime-sla', { ...EXAMPLE, period: 'day', observedDowntime: '24:00:01' })).toEqual(
      { observedDowntime: 'longerThanPeriod' },
    );
  });
});
