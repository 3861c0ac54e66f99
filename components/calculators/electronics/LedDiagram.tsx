import type { ReactNode } from 'react';
import { ChartCard } from '@/components/charts/ChartCard';
import { useFormatter } from '@/context/preferences';
import type { LedCircuit } from '@/lib/calculators/electronics/diagrams';
import { Drawing, DrawingLabel, DrawingText } from '../Drawing';
import { BandedResistor } from './BandedResistor';
import { Battery, Led, Wire } from './CircuitSymbols';

/** The label states the full count. */
const MAX_DRAWN_LED_COUNT = 3;
const LED_PITCH = 28;
const CENTER_Y = 118;

export function LedDiagram({ visual }: { visual: LedCircuit }): ReactNode {
  const { formatText, translate } = useFormatter();
  const supply = { caption: translate('labels.supply'), value: formatText(visual.supplyVoltage) };
  const leds = { caption: translate('labels.leds'), value: formatText(visual.ledVoltage) };
  const current = { caption: translate('outputs.current'), value: formatText(visual.current) };
  const resistance = formatText(visual.resistance);
  const colorNames = visual.bandColors.map((color) => translate(`options.${color}`)).join(' · ');
  const description = [supply, leds, current].map(({ caption, value }) => `${caption} ${value}`);
  const drawnLedCount = Math.min(visual.ledCount, MAX_DRAWN_LED_COUNT);
  return (
    <ChartCard>
      <Drawing height={178} label={[resistance, colorNames, ...description].join(', ')}>
        <Wire path="M82 62 H232 V174 H82 Z" />
        <Battery x={82} y={CENTER_Y} />
        <BandedResistor x={157} y={62} scale={0.42} bandColors={visual.bandColors} />
        {Array.from({ length: drawnLedCount }, (_, index) => (
          <Led key={index} x={232} y={CENTER_Y + (index - (drawnLedCount - 1) / 2) * LED_PITCH} />
        ))}
        <DrawingText x={157} y={16} variant="computedValue" text={resistance} />
        <DrawingText x={157} y={35} variant="caption" text={colorNames} maxWidth={300} />
        <DrawingLabel {...supply} x={62} y={CENTER_Y} anchor="end" maxWidth={62} />
        <DrawingLabel {...current} x={153} y={CENTER_Y} maxWidth={100} isComputed />
        <DrawingLabel {...leds} x={250} y={CENTER_Y} anchor="start" maxWidth={70} />
      </Drawing>
    </ChartCard>
  );
}
