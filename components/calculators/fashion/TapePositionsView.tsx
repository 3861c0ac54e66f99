import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { ChartCanvas, ChartCard } from '@/components/charts/ChartCard';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { TapePositionsDiagram } from '@/lib/calculators/fashion/diagrams';
import { LabelledFigure, MeasureLabel } from './MeasureLabel';

// A dress form, drawn around x = 0 in a box of FIGURE_WIDTH × FIGURE_HEIGHT.
const FIGURE_WIDTH = 112;
const FIGURE_HEIGHT = 180;
const FORM_PATH =
  'M-11 10 H11 C11 24 14 28 26 32 L42 38 C49 41 47 52 42 60 C47 70 46 82 38 92 C33 104 29 114 31 124 ' +
  'C33 136 42 144 44 158 Q0 168 -44 158 C-42 144 -33 136 -31 124 C-29 114 -33 104 -38 92 ' +
  'C-46 82 -47 70 -42 60 C-47 52 -49 41 -42 38 L-26 32 C-14 28 -11 24 -11 10 Z';
const SEAM_PATH = 'M-36 86 C-28 96 -10 96 -3 84 M36 86 C28 96 10 96 3 84 M-15 26 Q0 36 15 26';
const STAND_PATH = 'M0 3 V9 M0 165 V177 M-20 177 H20';
const TAPES = [
  { color: 'accent', path: 'M-46 73 Q0 81 46 73' },
  { color: 'amber', path: 'M-36 98 Q0 105 36 98' },
] as const;

export function TapePositionsView({
  visual: { bustText, underbustText },
}: {
  visual: TapePositionsDiagram;
}): ReactNode {
  const { translate } = useFormatter();
  const { colors, chartColors } = useTheme();

  function drawFigure(width: number): ReactNode {
    return (
      <G
        transform={`translate(${width / 2} 0) scale(${Math.min(1, width / FIGURE_WIDTH)})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={STAND_PATH} stroke={chartColors.gray} strokeWidth={4} />
        <Path d={FORM_PATH} fill={colors.accentTint} stroke={chartColors.gray} strokeWidth={1.5} />
        <Path d={SEAM_PATH} stroke={chartColors.gray} />
        {TAPES.map(({ color, path }) => (
          <G key={color}>
            <Path d={path} stroke={chartColors[color]} strokeWidth={6} />
            <Path d={path} stroke={colors.card} strokeWidth={3} strokeDasharray="1 5" strokeLinecap="butt" />
          </G>
        ))}
      </G>
    );
  }

  return (
    <ChartCard>
      <LabelledFigure
        figure={
          <ChartCanvas height={FIGURE_HEIGHT} summary={translate('labels.tapePositions')}>
            {drawFigure}
          </ChartCanvas>
        }
      >
        <MeasureLabel color="accent" labelKey="inputs.bust" value={bustText} hintKey="labels.bustTape" />
        <MeasureLabel
          color="amber"
          labelKey="inputs.underbust"
          value={underbustText}
          hintKey="labels.underbustTape"
        />
      </LabelledFigure>
    </ChartCard>
  );
}
