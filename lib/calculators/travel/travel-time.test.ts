import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  evaluateValid,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  distance: { value: '450', unit: 'kilometer' },
  averageSpeed: { value: '90', unit: 'kilometer-per-hour' },
  breakMinutes: '15',
  breakInterval: '2:00:00',
};

describe('travel-time', () => {
  it('adds a break after each interval', () => {
    expect(evaluateOutputs('travel-time', EXAMPLE)).toMatchObject({
      movingTime: '18000',
      breakCount: '2',
      totalTime: '19800',
    });
  });

  it('takes no break on arrival', () => {
    const inputs = {
      ...EXAMPLE,
      distance: { value: '40', unit: 'nautical-mile' },
      averageSpeed: { value: '10', unit: 'knot' },
    };
    expect(evaluateOutputs('travel-time', inputs)).toMatchObject({ movingTime: '14400', breakCount: '1' });
  });

  it('counts no breaks of 0 minutes', () => {
    const inputs = { ...EXAMPLE, breakMinutes: '0' };
    expect(evaluateOutputs('travel-time', inputs).breakCount).toBe('0');
  });

  it('counts an arrival at midnight as the next day', () => {
    const inputs = { ...EXAMPLE, departureTime: '18:30' };
    expect(evaluateOutputs('travel-time', inputs)).toMatchObject({
      arrivalTime: '00:00',
      arrivalDayOffset: '1',
    });
  });

  it('omits the arrival without a departure time', () => {
    expect(evaluateOutputs('travel-time', EXAMPLE)).not.toHaveProperty('arrivalTime');
  });

  it('suggests a stop above 9 hours of moving time', () => {
    const inputs = { ...EXAMPLE, distance: { value: '811', unit: 'kilometer' } };
    expect(evaluateNoteKeys('travel-time', inputs)).toEqual(['longDrive']);
  });

  it('draws thousands of breaks as one span', () => {
    const inputs = {
      ...EXAMPLE,
      distance: { value: '50000', unit: 'kilometer' },
      averageSpeed: { value: '1', unit: 'kilometer-per-hour' },
    };
    expect(evaluateValid('travel-time', inputs).getVisuals?.()[0]).toMatchObject({
      spans: [{ color: 'accent' }, { color: 'amber' }],
    });
  });

  it('rejects a speed of 0', () => {
    const inputs = { ...EXAMPLE, averageSpeed: { value: '0', unit: 'kilometer-per-hour' } };
    expect(evaluateErrors('travel-time', inputs)).toEqual({ averageSpeed: 'range' });
  });
});
