import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ChartCard } from '@/components/charts/ChartCard';
import { Legend } from '@/components/charts/Legend';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { RightTriangle } from '@/lib/calculators/math/diagrams';
import { createMessage } from '@/lib/text/display-text';
import { Drawing, DRAWING_WIDTH, DrawingLabel } from '../Drawing';

const MAX_WIDTH = 172;
const MAX_HEIGHT = 150;
const TOP = 44;
const CENTERED_LABEL_WIDTH = 130;
const ARC_RADIUS = 20;

export function TriangleDiagram({
  visual: { legRatio, values, enteredMeasures },
}: {
  visual: RightTriangle;
}): ReactNode {
  const { colors } = useTheme();
  const { formatText, translate } = useFormatter();
  const width = Math.min(MAX_WIDTH, MAX_HEIGHT / legRatio);
  const height = width * legRatio;
  const [left, right, bottom] = [(DRAWING_WIDTH - width) / 2, (DRAWING_WIDTH + width) / 2, TOP + height];

  const radius = Math.min(ARC_RADIUS, width * 0.6, height * 0.6);
  const [arcX, arcY] = [width, height].map((leg) => (radius * leg) / Math.hypot(width, height));
  const squareSize = radius * 0.6;
  const angleMarks = [
    `M${left + radius} ${bottom} A${radius} ${radius} 0 0 0 ${left + arcX} ${bottom - arcY}`,
    `M${right} ${TOP + radius} A${radius} ${radius} 0 0 1 ${right - arcX} ${TOP + arcY}`,
    `M${right - squareSize} ${bottom} v${-squareSize} h${squareSize}`,
  ];
  const labels = [
    { measure: 'legA', caption: 'a', x: right + 8, y: TOP + height / 2, anchor: 'start' },
    { measure: 'legB', caption: 'b', x: DRAWING_WIDTH / 2, y: bottom + 20, anchor: 'middle' },
    {
      measure: 'hypotenuse',
      caption: 'c',
      x: DRAWING_WIDTH / 2 - 8,
      y: TOP + height / 2 - 20,
      anchor: 'end',
    },
    { measure: 'angleADegrees', caption: 'A', x: left - 8, y: bottom - 10, anchor: 'end' },
    { measure: 'angleBDegrees', caption: 'B', x: right, y: TOP - 24, anchor: 'middle' },
  ] as const;
  const description = labels.map(
    ({ measure }) => `${translate(`outputs.${measure}`)} ${formatText(values[measure])}`,
  );

  return (
    <ChartCard>
      <Drawing height={bottom + 38} label={description.join(', ')}>
        <Path
          d={`M${left} ${bottom} H${right} V${TOP} Z`}
          fill={colors.accentTint}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path d={angleMarks.join(' ')} fill="none" stroke={colors.accent} strokeWidth={1.5} />
        {labels.map(({ measure, ...label }) => (
          <DrawingLabel
            key={measure}
            {...label}
            maxWidth={label.anchor === 'middle' ? CENTERED_LABEL_WIDTH : left - 10}
            value={formatText(values[measure])}
            isComputed={!enteredMeasures.includes(measure)}
          />
        ))}
      </Drawing>
      <Legend
        items={[
          { color: 'gray', label: createMessage('labels.entered') },
          { color: 'accent', label: createMessage('labels.calculated') },
        ]}
      />
    </ChartCard>
  );
}
