import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { systolic: '118', diastolic: '76', guideline: 'accAha' };

describe('blood-pressure', () => {
  it('rates 118/76 as normal', () => {
    expect(evaluateOutputs('blood-pressure', EXAMPLE)).toEqual({
      pressureText: '118/76',
      pressureCategory: 'normal',
      careAdvice: 'routine',
      meanArterialPressure: '90',
      pulsePressure: '42',
    });
  });

  it.each([
    ['accAha', '120', '79', 'elevated'],
    ['accAha', '110', '80', 'stage1'],
    ['accAha', '180', '120', 'stage2'],
    ['accAha', '181', '78', 'hypertensiveCrisis'],
    ['accAha', '89', '65', 'low'],
    ['accAha', '125', '55', 'elevated'],
    ['escEsh', '118', '76', 'optimal'],
    ['escEsh', '120', '70', 'normal'],
    ['escEsh', '120', '85', 'highNormal'],
    ['escEsh', '140', '70', 'grade1'],
    ['escEsh', '150', '100', 'grade2'],
    ['escEsh', '180', '90', 'grade3'],
    ['escEsh', '100', '59', 'low'],
  ])('classifies under %s %s/%s as %s', (guideline, systolic, diastolic, pressureCategory) => {
    const inputs = { guideline, systolic, diastolic };
    expect(evaluateOutputs('blood-pressure', inputs)).toMatchObject({ pressureCategory });
  });

  it.each([
    ['180', '90', false, 'urgent'],
    ['150', '110', false, 'urgent'],
    ['160', '90', false, 'seeDoctor'],
    ['160', '90', true, 'urgent'],
    ['130', '90', true, 'contactToday'],
    ['135', '85', true, 'seeDoctor'],
    ['85', '55', false, 'checkSymptoms'],
  ])('advises for %s/%s with isPregnant=%s: %s', (systolic, diastolic, isPregnant, careAdvice) => {
    const inputs = { ...EXAMPLE, systolic, diastolic, isPregnant };
    expect(evaluateOutputs('blood-pressure', inputs)).toMatchObject({ careAdvice });
  });

  it.each([
    [false, 'alerts.urgent'],
    [true, 'alerts.urgentInPregnancy'],
  ])('raises an alert for an urgent reading with isPregnant=%s', (isPregnant, expectedKey) => {
    const inputs = { ...EXAMPLE, systolic: '190', isPregnant };
    expect(evaluateValid('blood-pressure', inputs).alert.key).toBe(expectedKey);
  });

  it('rejects numbers less than 10 apart', () => {
    const inputs = { ...EXAMPLE, diastolic: '109' };
    expect(evaluateErrors('blood-pressure', inputs)).toEqual({ diastolic: 'numbersTooClose' });
  });
});
