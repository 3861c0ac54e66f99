import { Fragment, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { ChartCard } from '@/components/charts/ChartCard';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { NetworkCircuit } from '@/lib/calculators/electronics/diagrams';
import { Drawing, DrawingLabel, DrawingText } from '../Drawing';
import { Battery, Junction, Resistor, Terminal, Wire } from './CircuitSymbols';

type Props = { resistances: string[]; bottomY: number };

const SOURCE_X = 84;
const TOP_Y = 32;
const ROW_HEIGHT = 52;
const SERIES_X = 200;
const RAILS = { leftX: 140, rightX: 296 };

function SeriesResistors({ resistances, bottomY }: Props): ReactNode {
  return (
    <>
      <Wire path={`M${SOURCE_X} ${TOP_Y} H${SERIES_X} V${bottomY} H${SOURCE_X} Z`} />
      {resistances.map((value, index) => {
        const y = TOP_Y + (index + 0.5) * ROW_HEIGHT;
        return (
          <Fragment key={index}>
            <Resistor x={SERIES_X} y={y} isVertical />
            <DrawingLabel
              x={SERIES_X + 18}
              y={y}
              anchor="start"
              maxWidth={100}
              caption={`R${index + 1}`}
              value={value}
            />
          </Fragment>
        );
      })}
    </>
  );
}

function ParallelResistors({ resistances, bottomY }: Props): ReactNode {
  const { leftX, rightX } = RAILS;
  const centerX = (leftX + rightX) / 2;
  const lastIndex = resistances.length - 1;
  return (
    <>
      <Wire
        path={`M${rightX} ${TOP_Y} V${bottomY} H${SOURCE_X} V${TOP_Y} H${leftX} v${lastIndex * ROW_HEIGHT}`}
      />
      {resistances.map((value, index) => {
        const y = TOP_Y + index * ROW_HEIGHT;
        return (
          <Fragment key={index}>
            <Wire path={`M${leftX} ${y} H${rightX}`} />
            {index < lastIndex && <Junction x={leftX} y={y} />}
            {index > 0 && <Junction x={rightX} y={y} />}
            <Resistor x={centerX} y={y} />
            <DrawingText x={centerX - 26} y={y - 15} anchor="end" variant="caption" text={`R${index + 1}`} />
            <DrawingText
              x={centerX - 20}
              y={y - 15}
              anchor="start"
              maxWidth={92}
              variant="value"
              text={value}
            />
          </Fragment>
        );
      })}
    </>
  );
}

function OpenTerminals({ y }: { y: number }): ReactNode {
  return (
    <>
      <Rect x={SOURCE_X - 4} y={y - 16} width={8} height={32} fill={useTheme().colors.card} />
      <Terminal x={SOURCE_X} y={y - 16} />
      <Terminal x={SOURCE_X} y={y + 16} />
    </>
  );
}

export function NetworkDiagram({ visual }: { visual: NetworkCircuit }): ReactNode {
  const { formatText, translate } = useFormatter();
  const resistances = visual.resistances.map(formatText);
  const bottomY = TOP_Y + resistances.length * ROW_HEIGHT;
  const sourceY = (TOP_Y + bottomY) / 2;
  const Resistors = visual.connection === 'series' ? SeriesResistors : ParallelResistors;
  return (
    <ChartCard>
      <Drawing
        height={bottomY + 12}
        label={[translate(`options.${visual.connection}`), ...resistances].join(', ')}
      >
        <Resistors resistances={resistances} bottomY={bottomY} />
        {visual.supplyVoltage ? <Battery x={SOURCE_X} y={sourceY} /> : <OpenTerminals y={sourceY} />}
        <DrawingLabel
          x={SOURCE_X - 20}
          y={sourceY}
          anchor="end"
          maxWidth={64}
          caption={translate(visual.supplyVoltage ? 'labels.supply' : 'labels.total')}
          value={formatText(visual.supplyVoltage ?? visual.totalResistance)}
          isComputed={!visual.supplyVoltage}
        />
      </Drawing>
    </ChartCard>
  );
}
