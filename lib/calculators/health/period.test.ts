import { evaluateErrors, evaluateNoteKeys, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const createInputs = (...logs) => ({
  periodLogs: logs.map(([startDate, endDate]) => ({ startDate, endDate })),
  typicalCycleLength: '28',
});
const REGULAR_INPUTS = createInputs(['2026-01-01'], ['2026-01-29'], ['2026-02-26']);

describe('period', () => {
  it('predicts the next period and its fertile window', () => {
    expect(evaluateOutputs('period', REGULAR_INPUTS, { today: '2026-03-01' })).toMatchObject({
      nextPeriodDate: '2026-03-26',
      averageCycleLength: '28',
      ovulationDate: '2026-03-12',
      fertileWindowStart: '2026-03-07',
      fertileWindowEnd: '2026-03-13',
      predictionStatus: 'upcoming',
    });
  });

  it('rounds an average of 28.5 days to 29 once for all three cycles', () => {
    const outputs = evaluateOutputs('period', createInputs(['2026-01-01'], ['2026-01-29'], ['2026-02-27']));
    expect(outputs).toMatchObject({ averageCycleLength: '28.5', thirdPeriodDate: '2026-05-25' });
  });

  it('predicts from the last start even when its gap is irregular', () => {
    const outputs = evaluateOutputs('period', createInputs(['2026-01-01'], ['2026-01-31'], ['2026-05-01']));
    expect(outputs).toMatchObject({ nextPeriodDate: '2026-05-31', irregularGapCount: '1' });
  });

  it('is due today on the predicted date', () => {
    const outputs = evaluateOutputs('period', REGULAR_INPUTS, { today: '2026-03-26' });
    expect(outputs).toMatchObject({ predictionStatus: 'dueToday', daysOverdue: '0' });
  });

  it('keeps the predicted date when it is overdue', () => {
    const outputs = evaluateOutputs('period', REGULAR_INPUTS, { today: '2026-03-29' });
    expect(outputs).toMatchObject({
      nextPeriodDate: '2026-03-26',
      predictionStatus: 'overdue',
      daysOverdue: '3',
    });
  });

  it.each([
    ['2026-04-01', ['overdue']],
    ['2026-04-02', ['overdue', 'possiblePregnancy']],
  ])('mentions a pregnancy test from 7 days overdue (today=%s)', (today, expectedKeys) => {
    expect(evaluateNoteKeys('period', REGULAR_INPUTS, { today })).toEqual(expectedKeys);
  });

  it('accepts a start after today with a note', () => {
    expect(evaluateNoteKeys('period', REGULAR_INPUTS, { today: '2026-02-25' })).toEqual(['futureStart']);
  });

  it('rejects a repeated start on the row entered later', () => {
    const inputs = createInputs(['2026-02-01'], ['2026-01-01'], ['2026-02-01']);
    expect(evaluateErrors('period', inputs)).toEqual({ 'periodLogs.2.startDate': 'repeatedStart' });
  });

  it('rejects an end before its own start', () => {
    const inputs = createInputs(['2026-03-10', '2026-03-08']);
    expect(evaluateErrors('period', inputs)).toEqual({ 'periodLogs.0.endDate': 'endBeforeStart' });
  });

  it('rejects an end on the next start', () => {
    const inputs = createInputs(['2026-02-01'], ['2026-01-01', '2026-02-01']);
    expect(evaluateErrors('period', inputs)).toEqual({ 'periodLogs.1.endDate': 'endOverlapsNextPeriod' });
  });
});
