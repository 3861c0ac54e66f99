import type { Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createPercentOutput } from '@/lib/text/outputs';
import { createFieldError, defineCalculator, type Calculation } from '../define-calculator';
import { defineModeInput, defineOptionalInput, defineQuantityInput } from '../inputs';
import type { DividerCircuit } from './diagrams';
import { createPrefixedOutput } from './si-prefix';

/** Volts and ohms. An undefined `load` is an open circuit. */
type Divider = { inputVoltage: Decimal; top: Decimal; bottom: Decimal; load?: Decimal };

const VOLTAGE_OPTIONS = { units: ['volt', 'millivolt'], min: 1e-6, max: 1e5 } as const;
const RESISTANCE_OPTIONS = {
  units: ['ohm', 'kiloohm', 'megaohm'],
  min: 0.001,
  max: 1e12,
  exampleUnit: 'kiloohm',
} as const;

function analyzeDivider(
  { inputVoltage, top, bottom, load }: Divider,
  computedValue: DividerCircuit['computedValue'],
): Calculation {
  const loadedBottom = load ? bottom.times(load).dividedBy(bottom.plus(load)) : bottom;
  const current = inputVoltage.dividedBy(top.plus(loadedBottom));
  const volts = inputVoltage.times(loadedBottom).dividedBy(top.plus(loadedBottom));
  const circuit: DividerCircuit = {
    type: 'dividerCircuit',
    inputVoltage: createPrefixedOutput(inputVoltage, 'volt'),
    outputVoltage: createPrefixedOutput(volts, 'volt'),
    topResistance: createPrefixedOutput(top, 'ohm'),
    bottomResistance: createPrefixedOutput(bottom, 'ohm'),
    loadResistance: load && createPrefixedOutput(load, 'ohm'),
    computedValue,
  };
  const isBottomComputed = computedValue === 'bottomResistance';
  return {
    primaryKey: isBottomComputed ? 'requiredBottomResistance' : 'outputVoltage',
    outputs: {
      outputVoltage: createPrefixedOutput(volts, 'volt'),
      unloadedVoltage: createPrefixedOutput(inputVoltage.times(bottom).dividedBy(top.plus(bottom)), 'volt'),
      sourceCurrent: createPrefixedOutput(current, 'ampere'),
      topPower: createPrefixedOutput(current.pow(2).times(top), 'watt'),
      bottomPower: createPrefixedOutput(volts.pow(2).dividedBy(bottom), 'watt'),
      requiredBottomResistance: isBottomComputed ? createPrefixedOutput(bottom, 'ohm') : undefined,
    },
    summary: createMessage('labels.outputShare', {
      percent: createPercentOutput(volts.times(100).dividedBy(inputVoltage)),
      voltage: circuit.inputVoltage,
    }),
    detailKeys: ['topPower', 'bottomPower', 'sourceCurrent', ...(load ? ['unloadedVoltage'] : [])],
    getVisuals: () => [circuit],
  };
}

const inputVoltage = defineQuantityInput({ ...VOLTAGE_OPTIONS, example: 12 });
const topResistance = defineQuantityInput({ ...RESISTANCE_OPTIONS, example: 10 });

export const voltageDivider = defineCalculator({
  inputs: {
    mode: defineModeInput({
      modes: {
        findOutputVoltage: {
          inputVoltage,
          topResistance,
          bottomResistance: defineQuantityInput({ ...RESISTANCE_OPTIONS, example: 4.7 }),
        },
        findBottomResistance: {
          inputVoltage,
          topResistance,
          targetVoltage: defineQuantityInput({ ...VOLTAGE_OPTIONS, example: 3.3 }),
        },
      },
    }),
    loadResistance: defineOptionalInput(defineQuantityInput(RESISTANCE_OPTIONS)),
  },
  compute({ mode, loadResistance: load }) {
    const divider = { inputVoltage: mode.inputVoltage, top: mode.topResistance, load };
    if (mode.id === 'findOutputVoltage')
      return analyzeDivider({ ...divider, bottom: mode.bottomResistance }, 'outputVoltage');

    const topVoltage = mode.inputVoltage.minus(mode.targetVoltage);
    if (topVoltage.lte(0)) return createFieldError('targetVoltage', 'targetTooHigh');
    const loadedBottom = mode.topResistance.times(mode.targetVoltage).dividedBy(topVoltage);
    if (load?.lte(loadedBottom)) {
      return createFieldError('loadResistance', 'loadTooLow', {
        resistance: createPrefixedOutput(loadedBottom, 'ohm'),
      });
    }
    const bottom = load ? loadedBottom.times(load).dividedBy(load.minus(loadedBottom)) : loadedBottom;
    return analyzeDivider({ ...divider, bottom }, 'bottomResistance');
  },
});
