import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { maximumSource: 'tanaka', age: '30' };

describe('heart-rate-zones', () => {
  it('starts the zones at percentages of the maximum', () => {
    expect(evaluateOutputs('heart-rate-zones', EXAMPLE)).toEqual({
      maximumHeartRate: '187',
      zone1Minimum: '94',
      zone2Minimum: '112',
      zone3Minimum: '131',
      zone4Minimum: '150',
      zone5Minimum: '168',
      zoneMethod: 'percentOfMaximum',
    });
  });

  it('rounds the maximum before the zones', () => {
    const inputs = { ...EXAMPLE, age: '25' };
    expect(evaluateOutputs('heart-rate-zones', inputs)).toMatchObject({
      maximumHeartRate: '191',
      zone1Minimum: '96',
    });
  });

  it('subtracts the age from 220', () => {
    const inputs = { ...EXAMPLE, maximumSource: 'fox' };
    expect(evaluateOutputs('heart-rate-zones', inputs)).toMatchObject({ maximumHeartRate: '190' });
  });

  it('uses the reserve above a resting rate', () => {
    const inputs = { maximumSource: 'measured', measuredMaximumHeartRate: '185', restingHeartRate: '60' };
    expect(evaluateOutputs('heart-rate-zones', inputs)).toMatchObject({
      zone3Minimum: '148',
      zoneMethod: 'heartRateReserve',
    });
  });

  it('ends each zone one beat below the next and the last at the maximum', () => {
    const [visual] = evaluateValid('heart-rate-zones', EXAMPLE).getVisuals();
    expect(visual.getRows().map(({ cells }) => cells[2].items[1].value)).toEqual([
      '111',
      '130',
      '149',
      '167',
      '187',
    ]);
  });

  it('rejects a resting rate less than 30 below the maximum', () => {
    const inputs = { ...EXAMPLE, age: '100', restingHeartRate: '109' };
    expect(evaluateErrors('heart-rate-zones', inputs)).toEqual({ restingHeartRate: 'reserveTooSmall' });
  });
});
