import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Rect } from 'react-native-svg';
import { ChartCanvas, ChartCard, ChartText } from '@/components/charts/ChartCard';
import { ValueLegend } from '@/components/charts/Legend';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { SkirtLayoutDiagram, SkirtPiece } from '@/lib/calculators/fashion/diagrams';
import { createMessage } from '@/lib/text/display-text';

const MAX_DRAWING_HEIGHT = 230;
/** Room for the fabric's dimensions, on its left and below it. */
const LABEL_MARGIN = 20;

/** Returns the SVG coordinates, in points, at `radius` centimeters from the piece's center and `share` of its sweep. */
function getPoint(piece: SkirtPiece, radius: number, share: number, scale: number): string {
  const radians = ((piece.startAngle + piece.sweepAngle * share) * Math.PI) / 180;
  return `${(piece.centerX + radius * Math.cos(radians)) * scale} ${(piece.centerY + radius * Math.sin(radians)) * scale}`;
}

/** Each edge is drawn as two arcs, because one SVG arc cannot be a full circle. */
function getSectorPath(
  piece: SkirtPiece,
  { innerRadius, outerRadius }: SkirtLayoutDiagram,
  scale: number,
): string {
  const getEdge = (radius: number, [start, ...ends]: number[]): string => {
    const arc = `A${radius * scale} ${radius * scale} 0 0 ${start === 0 ? 1 : 0}`;
    return [
      getPoint(piece, radius, start, scale),
      ...ends.map((end) => `${arc} ${getPoint(piece, radius, end, scale)}`),
    ].join(' ');
  };
  const joinCommand = piece.sweepAngle === 360 ? 'M' : 'L';
  return `M${getEdge(outerRadius, [0, 0.5, 1])} ${joinCommand}${getEdge(innerRadius, [1, 0.5, 0])} Z`;
}

export function SkirtLayoutView({ visual }: { visual: SkirtLayoutDiagram }): ReactNode {
  const { fabricWidth, fabricLength, fabricLengthText, innerRadius, outerRadius, pieces } = visual;
  const { translate, formatText } = useFormatter();
  const { colors, chartColors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const [firstPiece] = pieces;
  const extentAcross = Math.max(fabricWidth, firstPiece.centerY + outerRadius);
  const scale = Math.min(
    Math.max(0, width - LABEL_MARGIN - 2) / fabricLength,
    MAX_DRAWING_HEIGHT / extentAcross,
  );
  const [fabricX, fabricY] = [fabricLength * scale, fabricWidth * scale];
  const pieceColor = fabricLengthText ? colors.accent : colors.error;
  const getRadiusPath = (radius: number, share: number): string =>
    `M${getPoint(firstPiece, 0, 0, scale)} L${getPoint(firstPiece, radius, share, scale)}`;

  const drawLayout = (): ReactNode => (
    <G
      transform={`translate(${(width - fabricX + LABEL_MARGIN) / 2} 1)`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect width={fabricX} height={fabricY} rx={2} fill={colors.track} stroke={chartColors.gray} />
      {pieces.map((piece, index) => (
        <Path
          key={index}
          d={getSectorPath(piece, visual, scale)}
          fill={pieceColor}
          fillOpacity={0.22}
          stroke={pieceColor}
          strokeWidth={1.5}
        />
      ))}
      <Path d={getRadiusPath(outerRadius, 0.15)} stroke={chartColors.blue} strokeWidth={2.5} />
      <Path d={getRadiusPath(innerRadius, 0.85)} stroke={chartColors.orange} strokeWidth={2.5} />
      <ChartText
        text={formatText(visual.fabricWidthText)}
        transform={`translate(-8 ${Math.max(fabricY / 2, LABEL_MARGIN)}) rotate(-90)`}
      />
      {fabricLengthText && <ChartText text={formatText(fabricLengthText)} x={fabricX / 2} y={fabricY + 16} />}
    </G>
  );

  return (
    <ChartCard title={createMessage('outputs.cuttingLayout')}>
      <View onLayout={handleLayout}>
        <ChartCanvas
          height={extentAcross * scale + LABEL_MARGIN}
          summary={translate('labels.piecesOnFabric')}
        >
          {drawLayout}
        </ChartCanvas>
      </View>
      <ValueLegend
        items={[
          {
            color: 'orange',
            label: createMessage('outputs.waistCuttingRadius'),
            valueText: visual.innerRadiusText,
          },
          {
            color: 'blue',
            label: createMessage('outputs.outerCuttingRadius'),
            valueText: visual.outerRadiusText,
          },
        ]}
      />
    </ChartCard>
  );
}
