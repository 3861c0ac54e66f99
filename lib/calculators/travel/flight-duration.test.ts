import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  departureDate: '2026-06-15',
  departureTime: '18:30',
  departureZone: 'America/New_York',
  arrivalDate: '2026-06-16',
  arrivalTime: '07:45',
  arrivalZone: 'Europe/Paris',
};

describe('flight-duration', () => {
  it('subtracts two local times', () => {
    expect(evaluateOutputs('flight-duration', EXAMPLE)).toMatchObject({
      totalDuration: '26100',
      clockChange: '21600',
      arrivalTimeAtOrigin: '01:45',
    });
  });

  it('accepts an arrival on the previous date across the date line', () => {
    const inputs = {
      ...EXAMPLE,
      departureDate: '2026-01-10',
      departureTime: '00:30',
      departureZone: 'Asia/Tokyo',
      arrivalDate: '2026-01-09',
      arrivalTime: '17:25',
      arrivalZone: 'America/Los_Angeles',
    };
    expect(evaluateOutputs('flight-duration', inputs)).toMatchObject({
      totalDuration: '35700',
      clockChange: '-61200',
    });
  });

  it('leaves layovers out of the flying time', () => {
    const inputs = { ...EXAMPLE, layoverTime: '1:15:00' };
    expect(evaluateOutputs('flight-duration', inputs).flyingDuration).toBe('21600');
  });

  it('takes the earlier instant of a repeated departure', () => {
    const inputs = {
      ...EXAMPLE,
      departureDate: '2025-11-02',
      departureTime: '01:30',
      arrivalDate: '2025-11-02',
      arrivalTime: '14:00',
    };
    expect(evaluateOutputs('flight-duration', inputs).totalDuration).toBe('27000');
  });

  it('takes the later instant of a repeated departure when asked', () => {
    const inputs = {
      ...EXAMPLE,
      departureDate: '2025-11-02',
      departureTime: '01:30',
      arrivalDate: '2025-11-02',
      arrivalTime: '14:00',
      useLaterDeparture: true,
    };
    expect(evaluateOutputs('flight-duration', inputs).totalDuration).toBe('23400');
  });

  it('takes the later instant of a repeated arrival when asked', () => {
    const inputs = {
      ...EXAMPLE,
      departureDate: '2025-10-25',
      departureTime: '13:30',
      arrivalDate: '2025-10-26',
      arrivalTime: '02:30',
      useLaterArrival: true,
    };
    expect(evaluateOutputs('flight-duration', inputs).totalDuration).toBe('28800');
  });

  it('rejects a skipped arrival time on its own field', () => {
    const inputs = {
      ...EXAMPLE,
      departureDate: '2026-03-28',
      arrivalDate: '2026-03-29',
      arrivalTime: '02:30',
    };
    expect(evaluateErrors('flight-duration', inputs)).toEqual({ arrivalTime: 'skippedTime' });
  });

  it('rejects an arrival before the departure', () => {
    const inputs = { ...EXAMPLE, arrivalDate: '2026-06-15' };
    expect(evaluateErrors('flight-duration', inputs)).toEqual({ arrivalDate: 'checkArrivalDate' });
  });

  it('rejects a total above 96 hours', () => {
    const inputs = { ...EXAMPLE, arrivalDate: '2026-06-20', arrivalTime: '00:31' };
    expect(evaluateErrors('flight-duration', inputs)).toEqual({ arrivalDate: 'checkArrivalDate' });
  });

  it('rejects a layover as long as the trip', () => {
    const inputs = { ...EXAMPLE, layoverTime: '7:15:00' };
    expect(evaluateErrors('flight-duration', inputs)).toEqual({ layoverTime: 'layoverTooLong' });
  });
});
