import type { ReactNode } from 'react';
import { ChartCard } from '@/components/charts/ChartCard';
import { useFormatter } from '@/context/preferences';
import type { OhmsLawCircuit, OhmsLawQuantity } from '@/lib/calculators/electronics/diagrams';
import { Drawing, DrawingLabel } from '../Drawing';
import { Battery, CurrentArrow, Resistor, Wire } from './CircuitSymbols';

const LABEL_PLACEMENTS = [
  { quantity: 'voltage', x: 82, y: 120, anchor: 'end' },
  { quantity: 'current', x: 160, y: 30, anchor: 'middle' },
  { quantity: 'resistance', x: 234, y: 120, anchor: 'start' },
  { quantity: 'power', x: 163, y: 120, anchor: 'middle' },
] as const;

export function OhmsLawDiagram({ visual: { values, formulas } }: { visual: OhmsLawCircuit }): ReactNode {
  const { formatText, translate } = useFormatter();
  const getCaption = (quantity: OhmsLawQuantity): string => translate(`outputs.${quantity}`);
  const description = LABEL_PLACEMENTS.map(
    ({ quantity }) => `${getCaption(quantity)} ${formatText(values[quantity])}`,
  );
  return (
    <ChartCard>
      <Drawing height={176} label={description.join(', ')}>
        <Wire path="M102 68 H218 V172 H102 Z" />
        <Battery x={102} y={120} />
        <CurrentArrow x={160} y={68} />
        <Resistor x={218} y={120} isVertical />
        {LABEL_PLACEMENTS.map(({ quantity, ...placement }) => (
          <DrawingLabel
            key={quantity}
            {...placement}
            maxWidth={76}
            caption={getCaption(quantity)}
            value={formatText(values[quantity])}
            formula={formulas[quantity]}
            isComputed={quantity in formulas}
          />
        ))}
      </Drawing>
    </ChartCard>
  );
}
