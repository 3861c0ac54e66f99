import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  stays: [{ entryDate: '2026-03-07', exitDate: '2026-04-05' }],
  plannedEntryDate: '2026-06-15',
};

describe('schengen-stay', () => {
  it('counts both the entry and the exit day', () => {
    expect(evaluateOutputs('schengen-stay', EXAMPLE)).toMatchObject({
      daysUsed: '30',
      maximumStayDays: '60',
      latestExitDate: '2026-08-13',
      stayStatus: 'entryPossible',
    });
  });

  it('allows 90 days without earlier stays', () => {
    const inputs = { ...EXAMPLE, stays: [] };
    expect(evaluateOutputs('schengen-stay', inputs).maximumStayDays).toBe('90');
  });

  it('counts a day in two rows once', () => {
    const inputs = {
      ...EXAMPLE,
      stays: [
        { entryDate: '2026-03-20', exitDate: '2026-04-05' },
        { entryDate: '2026-03-07', exitDate: '2026-03-25' },
      ],
    };
    expect(evaluateOutputs('schengen-stay', inputs).daysUsed).toBe('30');
  });

  it('gains the days that leave the window during the visit', () => {
    const inputs = { ...EXAMPLE, stays: [{ entryDate: '2026-01-01', exitDate: '2026-01-30' }] };
    expect(evaluateOutputs('schengen-stay', inputs)).toMatchObject({ daysUsed: '30', maximumStayDays: '90' });
  });

  it('accepts a planned visit of exactly the maximum', () => {
    const inputs = { ...EXAMPLE, plannedExitDate: '2026-08-13' };
    expect(evaluateOutputs('schengen-stay', inputs).stayStatus).toBe('withinLimit');
  });

  it('finds the first entry date that fits a visit that is too long', () => {
    const inputs = {
      ...EXAMPLE,
      stays: [
        { entryDate: '2026-01-01', exitDate: '2026-01-30' },
        { entryDate: '2026-04-01', exitDate: '2026-04-20' },
      ],
      plannedExitDate: '2026-08-31',
    };
    expect(evaluateOutputs('schengen-stay', inputs)).toMatchObject({
      stayStatus: 'exceedsLimit',
      earliestEntryDate: '2026-07-20',
    });
  });

  it('has no days available straight after 90 days', () => {
    const inputs = { ...EXAMPLE, stays: [{ entryDate: '2026-03-17', exitDate: '2026-06-14' }] };
    expect(evaluateOutputs('schengen-stay', inputs)).toMatchObject({
      stayStatus: 'noDaysAvailable',
      earliestEntryDate: '2026-09-13',
      historyStatus: 'compliant',
    });
  });

  it('omits the latest exit when no days are available', () => {
    const inputs = { ...EXAMPLE, stays: [{ entryDate: '2026-03-17', exitDate: '2026-06-14' }] };
    expect(evaluateOutputs('schengen-stay', inputs)).not.toHaveProperty('latestExitDate');
  });

  it('omits the earliest entry for a visit above 90 days', () => {
    const inputs = { ...EXAMPLE, plannedExitDate: '2026-09-13' };
    expect(evaluateOutputs('schengen-stay', inputs)).not.toHaveProperty('earliestEntryDate');
  });

  it('finds an overstay that has left the window', () => {
    const inputs = { ...EXAMPLE, stays: [{ entryDate: '2020-01-01', exitDate: '2020-03-31' }] };
    expect(evaluateOutputs('schengen-stay', inputs).historyStatus).toBe('pastOverstay');
  });

  it('rejects an exit before its entry', () => {
    const inputs = { ...EXAMPLE, stays: [{ entryDate: '2026-03-10', exitDate: '2026-03-01' }] };
    expect(evaluateErrors('schengen-stay', inputs)).toEqual({ 'stays.0.exitDate': 'exitBeforeEntry' });
  });

  it('rejects an earlier stay that ends after the planned entry', () => {
    const inputs = { ...EXAMPLE, stays: [{ entryDate: '2026-06-10', exitDate: '2026-06-16' }] };
    expect(evaluateErrors('schengen-stay', inputs)).toEqual({ 'stays.0.exitDate': 'exitAfterPlannedEntry' });
  });

  it('rejects a planned exit before the planned entry', () => {
    const inputs = { ...EXAMPLE, plannedExitDate: '2026-06-14' };
    expect(evaluateErrors('schengen-stay', inputs)).toEqual({ plannedExitDate: 'exitBeforeEntry' });
  });
});
