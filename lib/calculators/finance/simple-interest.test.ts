import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { principal: '5000', annualRatePercent: '4', termMode: 'years', termLength: '3' };

describe('simple-interest', () => {
  it('multiplies principal, rate and years', () => {
    expect(evaluateOutputs('simple-interest', EXAMPLE)).toMatchObject({
      totalInterest: '600.00',
      finalAmount: '5600.00',
      annualInterest: '200.00',
    });
  });

  it('divides months by 12', () => {
    expect(evaluateOutputs('simple-interest', { ...EXAMPLE, termMode: 'months' })).toMatchObject({
      totalInterest: '50.00',
    });
  });

  it('divides days by 360 on the actual/360 basis', () => {
    const inputs = { ...EXAMPLE, termMode: 'days', termLength: '90', dayCountBasis: 'actual360' };
    expect(evaluateOutputs('simple-interest', inputs)).toMatchObject({ totalInterest: '50.00' });
  });

  it('divides a leap year by 365', () => {
    const inputs = { ...EXAMPLE, termMode: 'dateRange', startDate: '2028-01-01', endDate: '2029-01-01' };
    expect(evaluateOutputs('simple-interest', inputs)).toMatchObject({
      dayCount: '366',
      totalInterest: '200.55',
    });
  });

  it('gives no interest for equal dates', () => {
    const inputs = { ...EXAMPLE, termMode: 'dateRange', startDate: '2026-01-01', endDate: '2026-01-01' };
    expect(evaluateOutputs('simple-interest', inputs)).toMatchObject({ totalInterest: '0.00' });
  });

  it('omits the day count outside a date range', () => {
    expect(evaluateOutputs('simple-interest', { ...EXAMPLE, termMode: 'days' })).not.toHaveProperty(
      'dayCount',
    );
  });

  it('rejects an end date before the start date', () => {
    const inputs = { ...EXAMPLE, termMode: 'dateRange', startDate: '2026-07-01', endDate: '2026-06-30' };
    expect(evaluateErrors('simple-interest', inputs)).toEqual({ endDate: 'endBeforeStart' });
  });

  it('rejects a term above 100 years', () => {
    expect(evaluateErrors('simple-interest', { ...EXAMPLE, termLength: '101' })).toEqual({
      termLength: 'termTooLong',
    });
  });

  it('rejects a date range above 100 years', () => {
    const inputs = { ...EXAMPLE, termMode: 'dateRange', startDate: '1900-01-01', endDate: '2026-01-01' };
    expect(evaluateErrors('simple-interest', inputs)).toEqual({ endDate: 'termTooLong' });
  });
});
