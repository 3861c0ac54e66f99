import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { ChartCanvas, ChartCard } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { RingDiagram } from '@/lib/calculators/fashion/diagrams';
import { LabelledFigure, MeasureLabel } from './MeasureLabel';

const CANVAS_HEIGHT = 148;
/** The largest supported ring fills the canvas. Millimeters. */
const MAX_DIAMETER = 24.2;
const BAND_WIDTH = 9;
const GEM_HEIGHT = 20;
/** Its tip is at the origin. */
const GEM_PATH = 'M0 0 L-15 -12 L-8 -20 H8 L15 -12 Z M-15 -12 H15 M0 0 L-5 -12 L0 -20 L5 -12 Z';

export function RingView({
  visual: { diameter, diameterText, circumferenceText },
}: {
  visual: RingDiagram;
}): ReactNode {
  const { translate, formatText } = useFormatter();
  const { colors, chartColors } = useTheme();

  function drawRing(width: number): ReactNode {
    const maxRadius = Math.min(width, CANVAS_HEIGHT - GEM_HEIGHT) / 2 - BAND_WIDTH - 1;
    const radius = (maxRadius * diameter) / MAX_DIAMETER;
    const tip = radius - 2;
    return (
      <G
        transform={`translate(${width / 2} ${(CANVAS_HEIGHT + GEM_HEIGHT) / 2})`}
        fill="none"
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        <Circle r={radius + BAND_WIDTH / 2} stroke={chartColors.mutedAccent} strokeWidth={BAND_WIDTH} />
        <Path
          d={GEM_PATH}
          transform={`translate(0 ${2 - radius - BAND_WIDTH})`}
          fill={colors.card}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
        <Circle r={radius} stroke={colors.accent} strokeWidth={2} />
        <Path
          d={`M${-tip} 0 H${tip} m-6 -5 l6 5 l-6 5 M${6 - tip} -5 l-6 5 l6 5`}
          stroke={chartColors.amber}
          strokeWidth={2.5}
        />
      </G>
    );
  }

  return (
    <ChartCard>
      <LabelledFigure
        figure={
          <ChartCanvas
            height={CANVAS_HEIGHT}
            summary={`${translate('outputs.innerDiameter')}, ${formatText(diameterText)}`}
          >
            {drawRing}
          </ChartCanvas>
        }
      >
        <MeasureLabel color="amber" labelKey="outputs.innerDiameter" value={diameterText} />
        <MeasureLabel color="accent" labelKey="outputs.innerCircumference" value={circumferenceText} />
        <AppText variant="caption" color="secondaryText">
          {translate('labels.notToSize')}
        </AppText>
      </LabelledFigure>
    </ChartCard>
  );
}
