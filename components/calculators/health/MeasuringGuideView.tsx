import { curveCatmullRomClosed, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Line, Path } from 'react-native-svg';
import { ChartCard } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { Sex } from '@/lib/calculators/formulas/body-inputs';
import type { MeasuringGuide, MeasuringSite } from '@/lib/calculators/health/diagrams';

/** `x` is the distance from the figure's center line. */
type Point = [x: number, y: number];

type Figure = {
  /** The right half from the neck, around the arm, down to the thigh. */
  outline: Point[];
  /** Where each tape meets the outline. */
  sites: Record<MeasuringSite, Point>;
};

// prettier-ignore
const FIGURES: Record<Sex, Figure> = {
  female: {
    outline: [
      [7, 32], [7, 44], [13, 51], [27, 56], [34, 68], [39, 100], [47, 134], [49, 148], [43, 148], [39, 134], [30, 102],
      [25, 76], [23, 86], [18, 106], [22, 124], [29, 148], [27, 178], [23, 204], [21, 208], [7, 208], [5, 204], [2, 166],
    ],
    sites: { neck: [7, 43], waist: [18, 106], hip: [29, 148] },
  },
  male: {
    outline: [
      [9, 32], [9, 44], [16, 50], [33, 56], [41, 68], [46, 100], [51, 134], [52, 148], [45, 148], [42, 134], [35, 102],
      [29, 76], [27, 90], [24, 114], [25, 130], [27, 150], [26, 178], [24, 204], [22, 208], [7, 208], [5, 204], [2, 166],
    ],
    sites: { neck: [9, 43], waist: [24, 118], hip: [27, 150] },
  },
};

const HEIGHT = 210;
const CENTER_X = 56;
const FIGURE_WIDTH = 124;
/** Aligns the first line of a caption with its tape. */
const CAPTION_OFFSET = 11;

function createOutlinePath(outline: Point[]): string {
  const mirroredOutline = outline.map(([x, y]): Point => [-x, y]).reverse();
  return line().curve(curveCatmullRomClosed)([...outline, ...mirroredOutline]) ?? '';
}

export function MeasuringGuideView({ visual: { title, sex, sites } }: { visual: MeasuringGuide }): ReactNode {
  const { formatText } = useFormatter();
  const { colors, chartColors } = useTheme();
  const figure = FIGURES[sex];
  const captionTops = sites.map(({ id }) => figure.sites[id][1] - CAPTION_OFFSET);
  const bodyStyle = { fill: colors.track, stroke: chartColors.gray, strokeWidth: 1 };

  return (
    <ChartCard title={title}>
      <View style={styles.row}>
        <Svg
          width={FIGURE_WIDTH}
          height={HEIGHT}
          viewBox={`${-CENTER_X} 0 ${FIGURE_WIDTH} ${HEIGHT}`}
          aria-hidden
        >
          <Path d={createOutlinePath(figure.outline)} {...bodyStyle} />
          <Ellipse cy={19} rx={14} ry={17.5} {...bodyStyle} />
          {sites.map(({ id }) => {
            const [x, y] = figure.sites[id];
            return (
              <G key={id} stroke={colors.accent} strokeLinecap="round">
                <Path d={`M${-x} ${y} Q0 ${y + x / 3} ${x} ${y}`} fill="none" strokeWidth={4} />
                <Line x1={x + 5} y1={y} x2={FIGURE_WIDTH - CENTER_X} y2={y} strokeDasharray="2 4" />
              </G>
            );
          })}
        </Svg>
        <View style={[styles.captions, { paddingTop: captionTops[0] }]}>
          {sites.map(({ id, label, instruction }, index) => (
            <View
              key={id}
              accessible
              style={{ minHeight: (captionTops[index + 1] ?? HEIGHT) - captionTops[index] }}
            >
              <AppText variant="strong">{formatText(label)}</AppText>
              <AppText variant="label" color="secondaryText">
                {formatText(instruction)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm }, captions: { flex: 1 } });
