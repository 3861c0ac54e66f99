import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ChartCard } from '@/components/charts/ChartCard';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { CircleSector } from '@/lib/calculators/math/diagrams';
import { Drawing, DrawingLabel } from '../Drawing';

const RADIUS = 78;
const CENTER = { x: 118, y: 82 };
const LABEL = { x: CENTER.x + RADIUS + 14, anchor: 'start', maxWidth: 108 } as const;

/** Counterclockwise from three o'clock. */
function getCirclePoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${CENTER.x + RADIUS * Math.cos(radians)} ${CENTER.y - RADIUS * Math.sin(radians)}`;
}

function Sector({ degrees }: { degrees: number }): ReactNode {
  const { colors, chartColors } = useTheme();
  // Two half arcs, because a single arc of 360° draws nothing.
  const arcs = [degrees / 2, degrees].map((angle) => `A${RADIUS} ${RADIUS} 0 0 0 ${getCirclePoint(angle)}`);
  return (
    <>
      <Path
        d={`M${CENTER.x} ${CENTER.y} h${RADIUS} ${arcs.join(' ')} Z`}
        fill={chartColors.mutedAccent}
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d={`M${getCirclePoint(0)} L${getCirclePoint(degrees)}`}
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    </>
  );
}

export function CircleDiagram({ visual: { radius, sector } }: { visual: CircleSector }): ReactNode {
  const { colors } = useTheme();
  const { formatText, translate } = useFormatter();
  const radiusLabel = { caption: translate('outputs.radius'), value: formatText(radius) };
  return (
    <ChartCard>
      <Drawing height={2 * CENTER.y} label={`${radiusLabel.caption} ${radiusLabel.value}`}>
        <Circle
          cx={CENTER.x}
          cy={CENTER.y}
          r={RADIUS}
          fill={colors.accentTint}
          stroke={colors.accent}
          strokeWidth={2}
        />
        {sector && (
          <>
            <Sector degrees={sector.degrees} />
            <DrawingLabel
              {...LABEL}
              y={CENTER.y - 52}
              caption={translate('inputs.centralAngle')}
              value={formatText(sector.valueText)}
              isComputed
            />
          </>
        )}
        <Path
          d={`M${CENTER.x} ${CENTER.y} h${RADIUS}`}
          stroke={colors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Circle cx={CENTER.x} cy={CENTER.y} r={4} fill={colors.text} />
        <DrawingLabel {...LABEL} {...radiusLabel} y={CENTER.y} />
      </Drawing>
    </ChartCard>
  );
}
