import { Decimal, sumDecimals, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createTextOutput } from '@/lib/text/outputs';
import type { Table } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineOptionalInput, defineQuantityInput, defineRowsInput } from '../inputs';
import type { NetworkCircuit } from './diagrams';
import { createPrefixedOutput } from './si-prefix';

type ResistorLoad = { volts: Decimal; amperes: Decimal; watts: Decimal };

function combineInParallel(resistances: Decimal[]): Decimal {
  if (resistances.some((ohms) => ohms.isZero())) return ZERO;
  return Decimal.div(1, sumDecimals(resistances.map((ohms) => Decimal.div(1, ohms))));
}

function createResistorLoad(volts: Decimal, amperes: Decimal): ResistorLoad {
  return { volts, amperes, watts: volts.times(amperes) };
}

function createLoadTable(loads: ResistorLoad[], maximumWatts: Decimal): Table {
  return {
    type: 'table',
    headers: [
      createTextOutput(''),
      ...['voltage', 'current', 'power'].map((key) => createMessage(`outputs.${key}`)),
    ],
    getRows: () =>
      loads.map(({ volts, amperes, watts }, index) => ({
        cells: [
          createTextOutput(`R${index + 1}`),
          createPrefixedOutput(volts, 'volt'),
          createPrefixedOutput(amperes, 'ampere'),
          createPrefixedOutput(watts, 'watt'),
        ],
        isHighlighted: watts.equals(maximumWatts),
      })),
  };
}

export const resistorNetwork = defineCalculator({
  inputs: {
    connection: defineChoiceInput({ options: ['series', 'parallel'], example: 'parallel' }),
    resistors: defineRowsInput({
      fields: {
        resistance: defineQuantityInput({ units: ['ohm', 'kiloohm', 'megaohm'], min: 0, max: 1e12 }),
      },
      minRowCount: 2,
      maxRowCount: 20,
      getExampleRows: () => ['100', '220', '470'].map((value) => ({ resistance: { value, unit: 'ohm' } })),
    }),
    supplyVoltage: defineOptionalInput(
      defineQuantityInput({ units: ['volt', 'millivolt'], min: 1e-6, max: 1e6 }),
    ),
  },
  compute({ connection, resistors, supplyVoltage }) {
    const resistances = resistors.map((resistor) => resistor.resistance);
    const isSeries = connection === 'series';
    const totalOhms = isSeries ? sumDecimals(resistances) : combineInParallel(resistances);
    const equivalentResistance = createPrefixedOutput(totalOhms, 'ohm');
    const createCircuit = (): NetworkCircuit => ({
      type: 'networkCircuit',
      connection,
      resistances: resistances.map((ohms) => createPrefixedOutput(ohms, 'ohm')),
      totalResistance: equivalentResistance,
      supplyVoltage: supplyVoltage && createPrefixedOutput(supplyVoltage, 'volt'),
    });
    const calculation = {
      primaryKey: 'equivalentResistance',
      outputs: { equivalentResistance },
      summary: createMessage(isSeries ? 'labels.inSeries' : 'labels.inParallel', {
        count: resistances.length,
      }),
    };
    if (!supplyVoltage) return { ...calculation, getVisuals: () => [createCircuit()] };
    if (totalOhms.isZero()) return createFieldError('supplyVoltage', 'shortCircuit');

    const totalCurrent = supplyVoltage.dividedBy(totalOhms);
    const loads = resistances.map((ohms) =>
      isSeries
        ? createResistorLoad(totalCurrent.times(ohms), totalCurrent)
        : createResistorLoad(supplyVoltage, supplyVoltage.dividedBy(ohms)),
    );
    const maximumWatts = Decimal.max(...loads.map((load) => load.watts));
    return {
      ...calculation,
      outputs: {
        ...calculation.outputs,
        totalCurrent: createPrefixedOutput(totalCurrent, 'ampere'),
        totalPower: createPrefixedOutput(supplyVoltage.times(totalCurrent), 'watt'),
        maximumResistorPower: createPrefixedOutput(maximumWatts, 'watt'),
      },
      getVisuals: () => [createCircuit(), createLoadTable(loads, maximumWatts)],
    };
  },
});
