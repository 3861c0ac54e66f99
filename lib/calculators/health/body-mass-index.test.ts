import { evaluateErrors, evaluateNoteKeys, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const createInputs = (kilograms, meters) => ({
  weight: { value: kilograms, unit: 'kilogram' },
  height: { value: meters, unit: 'meter' },
});

describe('body-mass-index', () => {
  it('rates 70 kg at 1.75 m as normal', () => {
    const outputs = evaluateOutputs('body-mass-index', createInputs('70', '1.75'));
    expect(outputs).toMatchObject({ bodyMassIndex: '22.9', weightCategory: 'normal' });
  });

  it('classifies the rounded value', () => {
    const outputs = evaluateOutputs('body-mass-index', createInputs('99.84', '2'));
    expect(outputs).toMatchObject({ bodyMassIndex: '25', weightCategory: 'overweight' });
  });

  it('keeps the maximum healthy weight below the weight that displays as 25.0', () => {
    const outputs = evaluateOutputs('body-mass-index', createInputs('110', '2'));
    expect(outputs).toMatchObject({ maximumHealthyWeight: '99.7', weightToHealthyRange: '-10.3' });
  });

  it('reads stones with pounds and feet with inches', () => {
    const inputs = { weight: { value: '15:7', unit: 'stone' }, height: { value: '5:11', unit: 'foot' } };
    expect(evaluateOutputs('body-mass-index', inputs).bodyMassIndex).toBe('30.3');
  });

  it('gives no category or range below the age of 18', () => {
    const outputs = evaluateOutputs('body-mass-index', { ...createInputs('70', '1.75'), age: '17' });
    expect(outputs).toEqual({ bodyMassIndex: '22.9', weightCategory: 'notRated' });
  });

  it('advises a doctor from 40', () => {
    expect(evaluateNoteKeys('body-mass-index', createInputs('160', '2'))).toEqual(['seeDoctor']);
  });

  it('rejects centimeters typed as meters', () => {
    expect(evaluateErrors('body-mass-index', createInputs('70', '175'))).toEqual({ height: 'range' });
  });
});
