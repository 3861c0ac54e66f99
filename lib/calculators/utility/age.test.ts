import { evaluateErrors, evaluateNoteKeys, evaluateOutputs } from '@/dev/testing/calculator-assertions';

describe('age', () => {
  it('counts to today when the reference date is empty', () => {
    expect(evaluateOutputs('age', { birthDate: '1990-05-15' }, { today: '2026-03-10' })).toMatchObject({
      years: '35',
      months: '9',
      days: '23',
      totalDays: '13083',
      nextBirthday: '2026-05-15',
      daysUntilBirthday: '66',
      birthWeekday: 'tuesday',
    });
  });

  it('puts a February 29 birthday on February 28 in a common year', () => {
    const outputs = evaluateOutputs('age', { birthDate: '2004-02-29', referenceDate: '2026-02-28' });
    expect(outputs).toMatchObject({ years: '22', nextBirthday: '2026-02-28', daysUntilBirthday: '0' });
  });

  it('notes the legal alternative for a February 29 birthday', () => {
    expect(evaluateNoteKeys('age', { birthDate: '2004-02-29' })).toEqual(['leapDayBirthday']);
  });

  it('does not count the day of birth as a birthday', () => {
    const outputs = evaluateOutputs('age', { birthDate: '2026-06-15' });
    expect(outputs).toMatchObject({ years: '0', nextBirthday: '2027-06-15', daysUntilBirthday: '365' });
  });

  it('omits a next birthday after the year 9999', () => {
    const outputs = evaluateOutputs('age', { birthDate: '1990-05-15', referenceDate: '9999-05-16' });
    expect([outputs.nextBirthday, outputs.daysUntilBirthday]).toEqual([undefined, undefined]);
  });

  it('rejects a birth date after the reference date', () => {
    expect(evaluateErrors('age', { birthDate: '2026-06-16' })).toEqual({ birthDate: 'birthAfterReference' });
  });
});
