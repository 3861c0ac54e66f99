import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { ChartCanvas, ChartCard, ChartText } from '@/components/charts/ChartCard';
import { Legend } from '@/components/charts/Legend';
import { CHART_COLORS, SCHEME_COLORS } from '@/constants/colors';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { Barbell, PlateGroup } from '@/lib/calculators/fitness/diagrams';

const HEIGHT = 156;
const CENTER_Y = HEIGHT / 2;
const SHAFT_WIDTH = 52;
const SHOULDER_WIDTH = 12;
const COLLAR_WIDTH = 12;
const SLEEVE_END_WIDTH = 10;
const PLATE_GAP = 2;
const FULL_SIZE_KILOGRAMS = 25;
const MIN_LABELED_THICKNESS = 12;
/** A thinner plate is too narrow for a horizontal label. */
const MIN_UPRIGHT_THICKNESS = 26;

function getPlateSize({ kilograms }: PlateGroup): { diameter: number; thickness: number } {
  const share = Math.min(kilograms / FULL_SIZE_KILOGRAMS, 1);
  return { diameter: 28 + (HEIGHT - 28) * Math.sqrt(share), thickness: 16 + 20 * share };
}

/** Returns the attributes of a rounded rectangle that is centered on the bar. */
function createBox(x: number, width: number, height: number) {
  return { x, y: CENTER_Y - height / 2, width, height, rx: Math.min(4, width / 3) };
}

/** A plate has the same colors in both schemes, like the real one. */
function Plate({ group, x, scale }: { group: PlateGroup; x: number; scale: number }): ReactNode {
  const { formatText } = useFormatter();
  const { diameter, thickness } = getPlateSize(group);
  const width = thickness * scale;
  const text = formatText(group.label);
  const angle = width >= MIN_UPRIGHT_THICKNESS && text.length <= 2 ? 0 : -90;
  return (
    <>
      <Rect {...createBox(x, width, diameter)} fill={CHART_COLORS[group.color][0]} />
      {width >= MIN_LABELED_THICKNESS && (
        <G transform={`translate(${x + width / 2} ${CENTER_Y}) rotate(${angle})`}>
          <ChartText text={text} y={4.5} fontSize={13} weight="bold" fill={SCHEME_COLORS.light.text} />
        </G>
      )}
    </>
  );
}

export function BarbellView({ visual: { title, plateGroups, hasCollar } }: { visual: Barbell }): ReactNode {
  const { formatText } = useFormatter();
  const { colors, chartColors } = useTheme();
  const plates = plateGroups.flatMap((group) => new Array<PlateGroup>(group.count).fill(group));
  const offsets = [0];
  for (const plate of plates)
    offsets.push(offsets[offsets.length - 1] + getPlateSize(plate).thickness + PLATE_GAP);
  const stackWidth = offsets[plates.length];

  function renderBarbell(width: number): ReactNode {
    const stackX = SHAFT_WIDTH + SHOULDER_WIDTH + PLATE_GAP;
    const scale = Math.min(1, (width - stackX - COLLAR_WIDTH - SLEEVE_END_WIDTH) / stackWidth);
    return (
      <>
        <Rect {...createBox(0, stackX, 10)} fill={chartColors.gray} />
        <Rect
          {...createBox(SHAFT_WIDTH, width - SHAFT_WIDTH, 18)}
          fill={chartColors.gray}
          fillOpacity={0.55}
        />
        <Rect {...createBox(SHAFT_WIDTH, SHOULDER_WIDTH, 34)} fill={colors.secondaryText} />
        {plates.map((group, index) => (
          <Plate key={index} group={group} x={stackX + offsets[index] * scale} scale={scale} />
        ))}
        {hasCollar && (
          <Rect {...createBox(stackX + stackWidth * scale, COLLAR_WIDTH, 30)} fill={colors.text} />
        )}
      </>
    );
  }

  const plateTexts = plateGroups.map((group) => formatText(group.legendLabel));
  return (
    <ChartCard title={title}>
      <ChartCanvas height={HEIGHT} summary={[formatText(title), ...plateTexts].join(', ')}>
        {renderBarbell}
      </ChartCanvas>
      <Legend items={plateGroups.map(({ legendLabel, color }) => ({ label: legendLabel, color }))} />
    </ChartCard>
  );
}
