import { removeRoundingError, type Decimal } from '@/lib/numbers/decimal';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createNumberOutput, createQuantityOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { Gauge } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineModeInput, defineNumberInput, defineQuantityInput } from '../inputs';
import { calculateGaugeArea, wireGauge } from './wire-gauge';

/** Resistivity in Ω·mm²/m at the reference temperature, and its coefficient per kelvin (IEC 60287-1-1). */
const MATERIALS = {
  copper: { resistivity: 0.017241, temperatureCoefficient: 0.00393 },
  aluminum: { resistivity: 0.028264, temperatureCoefficient: 0.00403 },
};
const REFERENCE_CELSIUS = 20;
const CIRCUITS = {
  directCurrent: { dropFactor: 2, conductorCount: 2 },
  singlePhase: { dropFactor: 2, conductorCount: 2 },
  threePhase: { dropFactor: Math.sqrt(3), conductorCount: 3 },
};
const RECOMMENDED_MAX_PERCENT = 3;
const BANDS = [
  { id: 'low', end: RECOMMENDED_MAX_PERCENT, color: 'green' },
  { id: 'moderate', end: 5, color: 'amber' },
  { id: 'excessive', end: 10, color: 'red' },
] as const;

function findBandIndex(percent: Decimal): number {
  const index = BANDS.findIndex((band) => removeRoundingError(percent).lte(band.end));
  return index === -1 ? BANDS.length - 1 : index;
}

export const voltageDrop = defineCalculator({
  inputs: {
    circuitType: defineChoiceInput({
      options: ['directCurrent', 'singlePhase', 'threePhase'],
      example: 'singlePhase',
    }),
    sourceVoltage: defineNumberInput({ unit: 'volt', min: 0.1, max: 1e5, example: 230, usExample: 120 }),
    loadCurrent: defineQuantityInput({
      units: ['ampere', 'milliampere'],
      min: 1e-6,
      max: 1e4,
      example: 16,
    }),
    oneWayLength: defineQuantityInput({
      units: ['meter', 'foot'],
      min: 0.01,
      max: 1e5,
      example: 25,
      usUnit: 'foot',
      usExample: 50,
    }),
    conductorMaterial: defineChoiceInput({ options: ['copper', 'aluminum'] }),
    sizeSystem: defineModeInput({
      usExample: 'awg',
      modes: {
        metric: {
          crossSection: defineQuantityInput({
            units: ['square-millimeter'],
            min: 0.01,
            max: 2000,
            example: 2.5,
          }),
        },
        awg: { wireGauge },
      },
    }),
    conductorTemperature: defineQuantityInput({
      units: ['celsius', 'fahrenheit'],
      min: -50,
      max: 200,
      example: 70,
      usUnit: 'fahrenheit',
      usExample: 160,
    }),
  },
  compute(values, { getUnit }) {
    const { sourceVoltage, loadCurrent, oneWayLength, sizeSystem } = values;
    const { resistivity, temperatureCoefficient } = MATERIALS[values.conductorMaterial];
    const { dropFactor, conductorCount } = CIRCUITS[values.circuitType];
    const area =
      sizeSystem.id === 'metric' ? sizeSystem.crossSection : calculateGaugeArea(sizeSystem.wireGauge);
    const temperatureFactor = values.conductorTemperature
      .minus(REFERENCE_CELSIUS)
      .times(temperatureCoefficient)
      .plus(1);
    const conductorOhms = temperatureFactor.times(resistivity).times(oneWayLength).dividedBy(area);
    const drop = loadCurrent.times(conductorOhms).times(dropFactor);
    if (drop.gte(sourceVoltage)) return createFieldError('oneWayLength', 'cableTooLong');

    const percent = drop.times(100).dividedBy(sourceVoltage);
    const bandIndex = findBandIndex(percent);
    const outputs = {
      voltageDrop: createNumberOutput(drop, { unit: 'volt', fractionDigits: 2 }),
      voltageDropPercent: createNumberOutput(percent, { unit: 'percent', fractionDigits: 2 }),
      loadVoltage: createNumberOutput(sourceVoltage.minus(drop), { unit: 'volt', fractionDigits: 2 }),
      powerLoss: createNumberOutput(loadCurrent.pow(2).times(conductorOhms).times(conductorCount), {
        unit: 'watt',
        fractionDigits: 2,
      }),
      maximumLength: createQuantityOutput(oneWayLength.times(RECOMMENDED_MAX_PERCENT).dividedBy(percent), {
        unit: 'meter',
        displayUnit: getUnit('oneWayLength'),
        fractionDigits: 2,
      }),
      dropCategory: createVerdictOutput(BANDS[bandIndex].id),
    };
    const createGauge = (): Gauge => ({
      type: 'gauge',
      min: 0,
      value: percent.toNumber(),
      valueText: outputs.voltageDropPercent,
      bands: BANDS.map(({ id, end, color }) => ({ end, color, label: createVerdictOutput(id) })),
      activeBandIndex: bandIndex,
    });
    return {
      primaryKey: 'voltageDrop',
      outputs,
      summary: createTextList([
        createMessage('labels.sourceShare', { percent: outputs.voltageDropPercent }),
        outputs.dropCategory,
      ]),
      cardDetail: createTextList([outputs.voltageDropPercent, outputs.dropCategory]),
      detailKeys: ['loadVoltage', 'powerLoss', 'maximumLength'],
      getVisuals: () => [createGauge()],
    };
  },
});
