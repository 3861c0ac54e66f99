import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ChartCanvas, ChartCard } from '@/components/charts/ChartCard';
import { getLabelWidth } from '@/components/charts/label-layout';
import { Legend } from '@/components/charts/Legend';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { ScaleDrawing } from '@/lib/calculators/home/diagrams';
import { createTextList } from '@/lib/text/display-text';
import { DimensionLine } from './DimensionLine';
import { calculateMargins, createPathData, createProjection, getBounds } from './drawing-layout';

/** The shape's height follows its aspect ratio at a phone's width, within these limits in points. */
const NOMINAL_WIDTH = 330;
const MIN_SHAPE_HEIGHT = 24;
const MAX_SHAPE_HEIGHT = 180;
const FILL_OPACITIES = { light: 0.16, medium: 0.36, dark: 0.6 };
const DENSE_DIVIDER_COUNT = 50;

export function ScaleDrawingView({ visual }: { visual: ScaleDrawing }): ReactNode {
  const { title, faces, dividers = [], dimensions, legend = [] } = visual;
  const { formatText } = useFormatter();
  const { colors, chartColors } = useTheme();
  const texts = dimensions.map(({ label }) => formatText(label));
  const margins = calculateMargins(
    dimensions.map(({ side }, index) => ({ side, width: getLabelWidth(texts[index]) })),
  );
  const bounds = getBounds(faces.flatMap(({ points }) => points));
  const naturalHeight = ((NOMINAL_WIDTH - margins.left - margins.right) * bounds.height) / bounds.width;
  const height =
    Math.min(Math.max(naturalHeight, MIN_SHAPE_HEIGHT), MAX_SHAPE_HEIGHT) + margins.top + margins.bottom;

  function renderDrawing(width: number): ReactNode {
    const projectPoint = createProjection(bounds, { width, height }, margins);
    return (
      <>
        {faces.map(({ points, shade, color = 'accent' }, index) => (
          <Path
            key={index}
            d={`${createPathData(points.map(projectPoint))}Z`}
            fill={chartColors[color]}
            fillOpacity={FILL_OPACITIES[shade]}
            stroke={dividers.length > 0 ? 'none' : chartColors[color]}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        ))}
        {dividers.length > 0 && (
          <Path
            d={dividers.map(({ start, end }) => createPathData([start, end].map(projectPoint))).join('')}
            stroke={colors.card}
            strokeWidth={dividers.length > DENSE_DIVIDER_COUNT ? 0.75 : 2}
          />
        )}
        {dimensions.map(({ start, end, side }, index) => (
          <DimensionLine
            key={index}
            start={projectPoint(start)}
            end={projectPoint(end)}
            side={side}
            text={texts[index]}
            canvasWidth={width}
          />
        ))}
      </>
    );
  }

  return (
    <ChartCard title={title}>
      <ChartCanvas
        height={height}
        summary={formatText(createTextList([title, ...dimensions.map(({ label }) => label)], ', '))}
      >
        {renderDrawing}
      </ChartCanvas>
      <Legend items={legend} />
    </ChartCard>
  );
}
