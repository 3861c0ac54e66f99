import { scaleLinear, scaleLog } from 'd3-scale';
import { area, line } from 'd3-shape';
import { Fragment, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { ChartAxis, ChartPoint, LineChart } from '@/lib/calculators/charts';
import { createTextList } from '@/lib/text/display-text';
import { createNumberOutput } from '@/lib/text/outputs';
import { ChartCanvas, ChartCard, ChartText } from './ChartCard';
import { clampLabelCenter, getLabelWidth, positionLabels } from './label-layout';
import { Legend } from './Legend';

const HEIGHT = 190;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - 22;
const TICK_FONT_SIZE = 11;
const TICK_COUNT = 4;

function createScale({ isLogarithmic, domain }: ChartAxis, values: number[], isRounded: boolean) {
  const [min, max] = domain ?? [Math.min(...values), Math.max(...values)];
  const scale = (isLogarithmic ? scaleLog() : scaleLinear()).domain([
    min,
    max > min ? max : min + (Math.abs(min) || 1),
  ]);
  if (isRounded && !domain && !isLogarithmic) scale.nice(TICK_COUNT);
  const allTicks = scale.ticks(TICK_COUNT);
  const powersOfTen = allTicks.filter((tick) => /^1e/.test(tick.toExponential()));
  const ticks = isLogarithmic && powersOfTen.length > 1 ? powersOfTen : allTicks;
  const step = Math.ceil(ticks.length / (TICK_COUNT + 2));
  return { scale, ticks: ticks.filter((_, index) => index % step === 0) };
}

function Plot({ chart, width }: { chart: LineChart; width: number }): ReactNode {
  const { xAxis, yAxis, series, regions = [], markers = [] } = chart;
  const { formatText } = useFormatter();
  const { colors, chartColors } = useTheme();
  const clipId = useId();
  const formatTick = (axis: ChartAxis, value: number): string =>
    formatText(axis.describeTick?.(value) ?? createNumberOutput(value, { significantDigits: 6 }));

  const points = [...series.flatMap((entry) => entry.points), ...markers];
  const hasArea = series.some((entry) => entry.style === 'area') && !yAxis.isLogarithmic;
  const x = createScale(
    xAxis,
    points.map((point) => point.x),
    false,
  );
  const y = createScale(yAxis, [...points.map((point) => point.y), ...(hasArea ? [0] : [])], true);
  const plotLeft = Math.min(
    width / 2,
    Math.max(0, ...y.ticks.map((tick) => getLabelWidth(formatTick(yAxis, tick), TICK_FONT_SIZE))) + 8,
  );
  x.scale.range([plotLeft, width - 6]);
  y.scale.range([PLOT_BOTTOM, PLOT_TOP]);

  const toCoordinates = (list: ChartPoint[]) =>
    list.map((point): [number, number] => [x.scale(point.x), y.scale(point.y)]);
  const xLabels = x.ticks.map((tick) => {
    const text = formatTick(xAxis, tick);
    return { text, x: x.scale(tick), width: getLabelWidth(text, TICK_FONT_SIZE) };
  });
  const markerLabels = markers.map((marker) => {
    const text = formatText(marker.label);
    const labelWidth = getLabelWidth(text) + 10;
    return {
      text,
      width: labelWidth,
      x: plotLeft + clampLabelCenter(x.scale(marker.x) - plotLeft, labelWidth, width - plotLeft),
    };
  });

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect
            x={plotLeft - 4}
            y={PLOT_TOP - 4}
            width={width - plotLeft + 4}
            height={PLOT_BOTTOM - PLOT_TOP + 9}
          />
        </ClipPath>
      </Defs>
      {y.ticks.map((tick) => (
        <Fragment key={tick}>
          <Line
            x1={plotLeft}
            x2={width}
            y1={y.scale(tick)}
            y2={y.scale(tick)}
            stroke={tick === 0 ? chartColors.gray : colors.track}
          />
          <ChartText
            text={formatTick(yAxis, tick)}
            x={plotLeft - 6}
            y={y.scale(tick) + 4}
            textAnchor="end"
            fontSize={TICK_FONT_SIZE}
          />
        </Fragment>
      ))}
      {positionLabels(xLabels, width).map(
        (position, index) =>
          position.lineIndex === 0 && (
            <ChartText
              key={index}
              text={xLabels[index].text}
              x={position.x}
              y={HEIGHT - 4}
              fontSize={TICK_FONT_SIZE}
            />
          ),
      )}
      <G clipPath={`url(#${clipId})`}>
        {regions.map((region, index) => (
          <Path
            key={index}
            d={line()(toCoordinates(region.points)) ?? ''}
            fill={chartColors[region.color]}
            opacity={0.2}
          />
        ))}
        {series.map(({ points: seriesPoints, color, style }, index) => {
          const coordinates = toCoordinates(seriesPoints);
          const stroke = chartColors[color];
          if (style === 'dots')
            return coordinates.map(([cx, cy], dotIndex) => (
              <Circle key={`${index} ${dotIndex}`} cx={cx} cy={cy} r={4} fill={stroke} />
            ));
          const areaPath =
            style === 'area' &&
            area()
              .y0(PLOT_BOTTOM)
              .y1((point) => point[1])(coordinates);
          return (
            <Fragment key={index}>
              {areaPath && index > 0 ? <Path d={areaPath} fill={colors.card} /> : null}
              {areaPath ? <Path d={areaPath} fill={stroke} opacity={0.25} /> : null}
              <Path
                d={line()(coordinates) ?? ''}
                fill="none"
                stroke={stroke}
                strokeWidth={2.5}
                strokeLinejoin="round"
                strokeDasharray={style === 'dashed' ? '6 5' : undefined}
              />
            </Fragment>
          );
        })}
      </G>
      {positionLabels(markerLabels, width).map(({ x: labelX, lineIndex }, index) => {
        const [[cx, cy]] = toCoordinates([markers[index]]);
        const { text, width: labelWidth } = markerLabels[index];
        const distance = 18 + lineIndex * 19;
        const labelY = cy - distance < PLOT_TOP ? cy + distance : cy - distance;
        return (
          <Fragment key={index}>
            <Rect
              x={labelX - labelWidth / 2}
              y={labelY - 9}
              width={labelWidth}
              height={18}
              rx={6}
              fill={colors.card}
              opacity={0.88}
            />
            <ChartText text={text} x={labelX} y={labelY + 4} color="text" weight="medium" />
            <Circle
              cx={cx}
              cy={cy}
              r={5}
              fill={chartColors[markers[index].color]}
              stroke={colors.card}
              strokeWidth={2}
            />
          </Fragment>
        );
      })}
    </>
  );
}

export function LineChartView({ visual }: { visual: LineChart }): ReactNode {
  const { title, xAxis, yAxis, series, regions = [], markers = [] } = visual;
  const { formatText } = useFormatter();
  const describeValue = (value: number) =>
    yAxis.describeTick?.(value) ?? createNumberOutput(value, { significantDigits: 4 });
  const seriesSummaries = series.flatMap(({ label = yAxis.label ?? title, points }) => {
    const ends = [points[0], points[points.length - 1]]
      .filter(Boolean)
      .map((point) => describeValue(point.y));
    return label ? [label, createTextList(ends, ' → ')] : [];
  });
  const summary = formatText(
    createTextList([...seriesSummaries, ...markers.map((marker) => marker.label)], ', '),
  );
  return (
    <ChartCard title={title}>
      {yAxis.label && (
        <AppText variant="caption" color="secondaryText" style={styles.yLabel}>
          {formatText(yAxis.label)}
        </AppText>
      )}
      <ChartCanvas height={HEIGHT} summary={summary}>
        {(width) => <Plot chart={visual} width={width} />}
      </ChartCanvas>
      {xAxis.label && (
        <AppText variant="caption" color="secondaryText" style={styles.xLabel}>
          {formatText(xAxis.label)}
        </AppText>
      )}
      <Legend items={[...series, ...regions]} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  yLabel: { marginBottom: -SPACING.sm },
  xLabel: { marginTop: -SPACING.sm, textAlign: 'right' },
});
