import type { ReactNode } from 'react';
import { ChartCard } from '@/components/charts/ChartCard';
import { useFormatter } from '@/context/preferences';
import type { DividerCircuit } from '@/lib/calculators/electronics/diagrams';
import { Drawing, DrawingLabel } from '../Drawing';
import { Ground, Junction, Resistor, Terminal, Wire } from './CircuitSymbols';

const LEFT_LABEL = { x: 96, anchor: 'end', maxWidth: 94 } as const;
const RIGHT_LABEL = { x: 226, anchor: 'start', maxWidth: 92 } as const;

export function DividerDiagram({ visual }: { visual: DividerCircuit }): ReactNode {
  const { formatText, translate } = useFormatter();
  const input = { caption: translate('labels.input'), value: formatText(visual.inputVoltage) };
  const top = { caption: 'R1', value: formatText(visual.topResistance) };
  const bottom = { caption: 'R2', value: formatText(visual.bottomResistance) };
  const output = { caption: translate('labels.output'), value: formatText(visual.outputVoltage) };
  const load = visual.loadResistance && {
    caption: translate('labels.load'),
    value: formatText(visual.loadResistance),
  };
  const description = [input, top, bottom, output, ...(load ? [load] : [])].map(
    ({ caption, value }) => `${caption} ${value}`,
  );
  return (
    <ChartCard>
      <Drawing height={212} label={description.join(', ')}>
        <Wire path="M114 18 V198 M114 102 H208" />
        {load && (
          <>
            <Wire path="M208 102 V184 H114" />
            <Resistor x={208} y={146} isVertical />
            <Junction x={114} y={184} />
            <DrawingLabel {...RIGHT_LABEL} {...load} y={146} />
          </>
        )}
        <Terminal x={114} y={18} />
        <Resistor x={114} y={62} isVertical />
        <Junction x={114} y={102} />
        <Terminal x={208} y={102} />
        <Resistor x={114} y={146} isVertical />
        <Ground x={114} y={198} />
        <DrawingLabel {...LEFT_LABEL} {...input} y={18} />
        <DrawingLabel {...LEFT_LABEL} {...top} y={62} />
        <DrawingLabel
          {...LEFT_LABEL}
          {...bottom}
          y={146}
          isComputed={visual.computedValue === 'bottomResistance'}
        />
        <DrawingLabel
          {...RIGHT_LABEL}
          {...output}
          y={98}
          isComputed={visual.computedValue === 'outputVoltage'}
        />
      </Drawing>
    </ChartCard>
  );
}
