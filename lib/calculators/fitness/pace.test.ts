import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = { solveFor: 'pace', distance: { value: '10', unit: 'kilometer' }, elapsedTime: '0:50:00' };

describe('pace', () => {
  it('solves for the pace', () => {
    expect(evaluateOutputs('pace', EXAMPLE)).toEqual({
      pacePerKilometer: '300',
      pacePerMile: '482.8032',
      totalTime: '3000',
      totalDistance: '10',
      speed: '12',
    });
  });

  it('solves for the time from a pace per mile', () => {
    const inputs = {
      solveFor: 'time',
      distance: { value: '42.195', unit: 'kilometer' },
      pace: '0:08:00',
      paceUnit: 'perMile',
    };
    expect(roundOutput(evaluateOutputs('pace', inputs).totalTime, 0)).toBe('12585');
  });

  it('solves for the distance', () => {
    const inputs = { ...EXAMPLE, solveFor: 'distance', pace: '0:10:00', paceUnit: 'perMile' };
    expect(evaluateOutputs('pace', inputs)).toMatchObject({ totalDistance: '8.04672' });
  });

  it.each([
    ['pace', 'pacePerKilometer'],
    ['time', 'totalTime'],
    ['distance', 'totalDistance'],
  ])('makes the value of solveFor=%s primary', (solveFor, expectedKey) => {
    const inputs = { ...EXAMPLE, solveFor, pace: '0:05:00' };
    expect(evaluateValid('pace', inputs).primaryKey).toBe(expectedKey);
  });

  it('leads with the pace per mile for a distance in miles', () => {
    const inputs = { ...EXAMPLE, distance: { value: '6', unit: 'mile' } };
    expect(evaluateValid('pace', inputs).primaryKey).toBe('pacePerMile');
  });

  it('ends the splits with the exact finish', () => {
    const inputs = { ...EXAMPLE, distance: { value: '2.5', unit: 'kilometer' }, elapsedTime: '0:10:00' };
    const [visual] = evaluateValid('pace', inputs).getVisuals();
    expect(visual.getRows().map(({ cells }) => cells.map((cell) => cell.value))).toEqual([
      ['1', '240'],
      ['2', '480'],
      ['2.5', '600'],
    ]);
  });

  it.each([
    ['50', 50],
    ['51', 11],
    ['250', 50],
    ['251', 6],
  ])('splits %s km into %i rows', (kilometers, rowCount) => {
    const inputs = { ...EXAMPLE, distance: { value: kilometers, unit: 'kilometer' } };
    const [visual] = evaluateValid('pace', inputs).getVisuals();
    expect(visual.getRows().length).toEqual(rowCount);
  });

  it('warns above 45 km/h', () => {
    const inputs = { ...EXAMPLE, elapsedTime: '0:13:00' };
    expect(evaluateNoteKeys('pace', inputs)).toEqual(['tooFast']);
  });

  it('rejects a time of zero', () => {
    const inputs = { ...EXAMPLE, elapsedTime: '0:00:00' };
    expect(evaluateErrors('pace', inputs)).toEqual({ elapsedTime: 'range' });
  });
});
