import type { Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { defineCalculator } from '../define-calculator';
import { defineModeInput, defineQuantityInput } from '../inputs';
import type { ModeValue } from '../inputs/choice-input';
import type { OhmsLawCircuit, OhmsLawQuantity } from './diagrams';
import { createPrefixedOutput } from './si-prefix';

const voltage = defineQuantityInput({
  units: ['volt', 'millivolt', 'kilovolt'],
  min: 1e-9,
  max: 1e6,
  example: 12,
});
const current = defineQuantityInput({
  units: ['ampere', 'milliampere', 'microampere'],
  min: 1e-12,
  max: 1e6,
  example: 20,
  exampleUnit: 'milliampere',
});
const resistance = defineQuantityInput({
  units: ['ohm', 'milliohm', 'kiloohm', 'megaohm'],
  min: 1e-6,
  max: 1e12,
  example: 470,
});
const power = defineQuantityInput({
  units: ['watt', 'milliwatt', 'kilowatt'],
  min: 1e-12,
  max: 1e9,
  example: 0.25,
});

const KNOWN_PAIRS = {
  voltageResistance: { voltage, resistance },
  voltageCurrent: { voltage, current },
  voltagePower: { voltage, power },
  currentResistance: { current, resistance },
  currentPower: { current, power },
  resistancePower: { resistance, power },
};

type Solution = { volts: Decimal; amperes: Decimal; primaryKey: OhmsLawQuantity };

const FORMULAS: Record<keyof typeof KNOWN_PAIRS, OhmsLawCircuit['formulas']> = {
  voltageResistance: { current: 'I = V / R', power: 'P = V² / R' },
  voltageCurrent: { resistance: 'R = V / I', power: 'P = V × I' },
  voltagePower: { current: 'I = P / V', resistance: 'R = V² / P' },
  currentResistance: { voltage: 'V = I × R', power: 'P = I² × R' },
  currentPower: { voltage: 'V = P / I', resistance: 'R = P / I²' },
  resistancePower: { current: 'I = √(P / R)', voltage: 'V = √(P × R)' },
};

function solveCircuit(known: ModeValue<typeof KNOWN_PAIRS>): Solution {
  switch (known.id) {
    case 'voltageResistance':
      return {
        volts: known.voltage,
        amperes: known.voltage.dividedBy(known.resistance),
        primaryKey: 'current',
      };
    case 'voltageCurrent':
      return { volts: known.voltage, amperes: known.current, primaryKey: 'resistance' };
    case 'voltagePower':
      return { volts: known.voltage, amperes: known.power.dividedBy(known.voltage), primaryKey: 'current' };
    case 'currentResistance':
      return { volts: known.current.times(known.resistance), amperes: known.current, primaryKey: 'voltage' };
    case 'currentPower':
      return { volts: known.power.dividedBy(known.current), amperes: known.current, primaryKey: 'voltage' };
    case 'resistancePower': {
      const amperes = known.power.dividedBy(known.resistance).sqrt();
      return { volts: amperes.times(known.resistance), amperes, primaryKey: 'current' };
    }
  }
}

export const ohmsLaw = defineCalculator({
  inputs: { knownPair: defineModeInput({ modes: KNOWN_PAIRS }) },
  compute({ knownPair }) {
    const { volts, amperes, primaryKey } = solveCircuit(knownPair);
    const ohms = 'resistance' in knownPair ? knownPair.resistance : volts.dividedBy(amperes);
    const watts = 'power' in knownPair ? knownPair.power : volts.times(amperes);
    const outputs = {
      current: createPrefixedOutput(amperes, 'ampere'),
      voltage: createPrefixedOutput(volts, 'volt'),
      resistance: createPrefixedOutput(ohms, 'ohm'),
      power: createPrefixedOutput(watts, 'watt'),
    };
    return {
      primaryKey,
      outputs,
      summary: createMessage('labels.dissipation', { resistance: outputs.resistance, power: outputs.power }),
      detailKeys: [],
      getVisuals: () => [{ type: 'ohmsLawCircuit', values: outputs, formulas: FORMULAS[knownPair.id] }],
    };
  },
});
