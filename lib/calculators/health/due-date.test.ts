import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { method: 'lastPeriod', referenceDate: '2026-04-06', cycleLength: '28' };

describe('due-date', () => {
  it('adds 280 days to the last period', () => {
    expect(evaluateOutputs('due-date', EXAMPLE)).toEqual({
      dueDate: '2027-01-11',
      gestationalWeeks: '10',
      gestationalDays: '0',
      pregnancyStage: 'firstTrimester',
      daysRemaining: '210',
    });
  });

  it('shifts the date by the cycle length', () => {
    const inputs = { ...EXAMPLE, cycleLength: '32' };
    expect(evaluateOutputs('due-date', inputs)).toMatchObject({ dueDate: '2027-01-15' });
  });

  it('adds 266 days to the conception', () => {
    const inputs = { ...EXAMPLE, method: 'conception' };
    expect(evaluateOutputs('due-date', inputs)).toMatchObject({ dueDate: '2026-12-28' });
  });

  it('subtracts the embryo age', () => {
    const inputs = { ...EXAMPLE, method: 'embryoTransfer', embryoAgeDays: '5' };
    expect(evaluateOutputs('due-date', inputs)).toMatchObject({ dueDate: '2026-12-23' });
  });

  it('subtracts the age at the scan', () => {
    const inputs = { ...EXAMPLE, method: 'ultrasound', scanWeeks: '12', scanDays: '3' };
    expect(evaluateOutputs('due-date', inputs)).toMatchObject({ dueDate: '2026-10-16' });
  });

  it('never gives a negative gestational age', () => {
    const inputs = { ...EXAMPLE, referenceDate: '2026-06-15', cycleLength: '45' };
    expect(evaluateOutputs('due-date', inputs)).toMatchObject({
      gestationalWeeks: '0',
      gestationalDays: '0',
      daysRemaining: '297',
    });
  });

  it.each([
    ['2026-03-10', 'firstTrimester'],
    ['2026-03-09', 'secondTrimester'],
    ['2025-12-01', 'thirdTrimester'],
    ['2025-09-08', 'thirdTrimester'],
    ['2025-09-07', 'pastDueDate'],
    ['2025-08-11', 'pastDueDate'],
  ])('puts a last period on %s in %s', (referenceDate, pregnancyStage) => {
    const inputs = { ...EXAMPLE, referenceDate };
    expect(evaluateOutputs('due-date', inputs)).toMatchObject({ pregnancyStage });
  });

  it.each([
    ['2026-06-16', 'futureDate'],
    ['2025-08-10', 'tooLongAgo'],
  ])('rejects a last period on %s', (referenceDate, errorKey) => {
    const inputs = { ...EXAMPLE, referenceDate };
    expect(evaluateErrors('due-date', inputs)).toEqual({ referenceDate: errorKey });
  });
});
