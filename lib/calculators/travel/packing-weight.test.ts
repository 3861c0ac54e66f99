import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  evaluateValid,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  weightLimit: { value: '23', unit: 'kilogram' },
  bagWeight: { value: '3.5', unit: 'kilogram' },
  items: [
    { weight: { value: '200', unit: 'gram' }, itemCount: '7' },
    { weight: { value: '900', unit: 'gram' }, itemCount: '2' },
    { weight: { value: '1.4', unit: 'kilogram' }, itemCount: '1' },
  ],
};

describe('packing-weight', () => {
  it('adds the bag and every piece', () => {
    expect(evaluateOutputs('packing-weight', EXAMPLE)).toMatchObject({
      totalWeight: '8.1',
      remainingWeight: '14.9',
      limitStatus: 'underLimit',
    });
  });

  it('counts 0.5 kg to spare as near the limit', () => {
    const inputs = {
      ...EXAMPLE,
      bagWeight: { value: '0', unit: 'kilogram' },
      items: [{ weight: { value: '22.5', unit: 'kilogram' }, itemCount: '1' }],
    };
    expect(evaluateNoteKeys('packing-weight', inputs)).toEqual(['nearLimit']);
  });

  it('allows a bag exactly at a limit in pounds', () => {
    const inputs = {
      ...EXAMPLE,
      bagWeight: { value: '0', unit: 'kilogram' },
      items: [{ weight: { value: '800', unit: 'ounce' }, itemCount: '1' }],
      weightLimit: { value: '50', unit: 'pound' },
    };
    expect(evaluateOutputs('packing-weight', inputs)).toMatchObject({
      remainingWeight: '0',
      limitStatus: 'nearLimit',
    });
  });

  it('charges a whole kilogram for one gram over', () => {
    const inputs = {
      ...EXAMPLE,
      bagWeight: { value: '0', unit: 'kilogram' },
      items: [{ weight: { value: '23.001', unit: 'kilogram' }, itemCount: '1' }],
      feePerKilogram: '15',
    };
    expect(evaluateOutputs('packing-weight', inputs)).toMatchObject({
      limitStatus: 'overLimit',
      excessFee: '15.00',
    });
  });

  it('shows one gram over with three decimals', () => {
    const inputs = {
      ...EXAMPLE,
      bagWeight: { value: '0', unit: 'kilogram' },
      items: [{ weight: { value: '23.001', unit: 'kilogram' }, itemCount: '1' }],
    };
    expect(evaluateValid('packing-weight', inputs).summary).toMatchObject({
      parameters: { weight: { value: '0.001', maxFractionDigits: 3 } },
    });
  });

  it('charges nothing under the limit', () => {
    const inputs = { ...EXAMPLE, feePerKilogram: '15' };
    expect(evaluateOutputs('packing-weight', inputs).excessFee).toBe('0.00');
  });

  it('omits the fee without a price', () => {
    const inputs = {
      ...EXAMPLE,
      bagWeight: { value: '0', unit: 'kilogram' },
      items: [{ weight: { value: '25', unit: 'kilogram' }, itemCount: '1' }],
    };
    expect(evaluateOutputs('packing-weight', inputs)).not.toHaveProperty('excessFee');
  });

  it('counts an empty bag above the limit as over', () => {
    const inputs = { ...EXAMPLE, weightLimit: { value: '3', unit: 'kilogram' } };
    expect(evaluateOutputs('packing-weight', inputs).limitStatus).toBe('overLimit');
  });

  it('warns about a bag above 32 kg', () => {
    const inputs = {
      ...EXAMPLE,
      bagWeight: { value: '0', unit: 'kilogram' },
      items: [{ weight: { value: '32.001', unit: 'kilogram' }, itemCount: '1' }],
    };
    expect(evaluateNoteKeys('packing-weight', inputs)).toEqual(['tooHeavyForAirlines']);
  });

  it('draws the heaviest load first', () => {
    expect(evaluateValid('packing-weight', EXAMPLE).getVisuals?.()[0]).toMatchObject({
      segments: [{ value: 3.5 }, { value: 1.8 }, { value: 1.4 }, { value: 1.4 }],
    });
  });

  it('rejects a quantity of 0 on its row', () => {
    const inputs = { ...EXAMPLE, items: [{ weight: { value: '200', unit: 'gram' }, itemCount: '0' }] };
    expect(evaluateErrors('packing-weight', inputs)).toEqual({ 'items.0.itemCount': 'range' });
  });
});
