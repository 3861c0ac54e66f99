import type { DisplayText } from '@/lib/text/display-text';
import type { BandColor } from './color-code';

export type OhmsLawQuantity = 'current' | 'voltage' | 'resistance' | 'power';

export type OhmsLawCircuit = {
  type: 'ohmsLawCircuit';
  values: Record<OhmsLawQuantity, DisplayText>;
  /** The formulas of the two computed quantities. */
  formulas: Partial<Record<OhmsLawQuantity, string>>;
};

export type DividerCircuit = {
  type: 'dividerCircuit';
  inputVoltage: DisplayText;
  outputVoltage: DisplayText;
  topResistance: DisplayText;
  bottomResistance: DisplayText;
  loadResistance?: DisplayText;
  computedValue: 'outputVoltage' | 'bottomResistance';
};

export type LedCircuit = {
  type: 'ledCircuit';
  supplyVoltage: DisplayText;
  resistance: DisplayText;
  current: DisplayText;
  ledCount: number;
  ledVoltage: DisplayText;
  /** Empty when the resistance is outside the range of the color code. */
  bandColors: BandColor[];
};

export type NetworkCircuit = {
  type: 'networkCircuit';
  connection: 'series' | 'parallel';
  resistances: DisplayText[];
  totalResistance: DisplayText;
  supplyVoltage?: DisplayText;
};

export type ElectronicsDiagram = OhmsLawCircuit | DividerCircuit | LedCircuit | NetworkCircuit;
