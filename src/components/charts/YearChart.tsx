import partition from 'lodash/partition';
import Svg, { Circle, G, Path, Polygon, Text as SvgText } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { getElement } from '../../domain/lists';
import { fonts, textStyles } from '../../theme/tokens';
import {
  BASELINE,
  CHART_HEIGHT,
  CHART_WIDTH,
  layOutYearChart,
  PLOT_TOP,
  type ChartPoint,
  type YearValue,
} from './layOutYearChart';

const GRID_LINE_YS = [0, 1, 2, 3].map((index) => PLOT_TOP + (index * (BASELINE - PLOT_TOP)) / 3);
const GRID_PATH = GRID_LINE_YS.map((y) => `M0 ${y} H${CHART_WIDTH}`).join(' ');
const LABEL_OFFSETS = { above: -11, below: 19 };
/** Above this count, full-size markers would touch. */
const MAX_LARGE_MARKER_COUNT = 16;

const Container = styled.View`
  aspect-ratio: ${CHART_WIDTH / CHART_HEIGHT};
`;

function formatAreaPoints(points: ChartPoint[]): string {
  const start = { x: getElement(points, 0).x, y: BASELINE };
  const end = { x: getElement(points, points.length - 1).x, y: BASELINE };
  return [start, ...points, end].map(({ x, y }) => `${x},${y}`).join(' ');
}

function formatSegmentPath(segments: { start: ChartPoint; end: ChartPoint }[]): string {
  return segments.map(({ start, end }) => `M${start.x} ${start.y} L${end.x} ${end.y}`).join(' ');
}

/** A line chart of one value per year. The line is dashed across years without a value. */
export function YearChart({ values }: { values: YearValue[] }) {
  const { colors } = useTheme();
  const { points, segments, labels, ticks } = layOutYearChart(values);
  const [gapSegments, solidSegments] = partition(segments, 'isGap');
  const maxValue = Math.max(...values.map(({ value }) => value));
  const description = values.map(({ year, label }) => `${year}: ${label}`).join(', ');

  return (
    <Container testID="year-chart" accessible role="img" aria-label={description}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}>
        <Path d={GRID_PATH} stroke={colors.border} />
        <Polygon points={formatAreaPoints(points)} fill={colors.accent} fillOpacity={0.13} />
        <G stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round">
          {solidSegments.length > 0 && <Path d={formatSegmentPath(solidSegments)} />}
          {gapSegments.length > 0 && (
            <Path d={formatSegmentPath(gapSegments)} strokeDasharray={[2, 6]} />
          )}
          {points.map(({ year, value, x, y }) => (
            <Circle
              key={year}
              cx={x}
              cy={y}
              r={points.length > MAX_LARGE_MARKER_COUNT ? 2 : 4.5}
              fill={value === maxValue ? colors.accent : colors.card}
            />
          ))}
        </G>
        {labels.map(({ year, label, x, y, isBelow }) => (
          <SvgText
            key={year}
            x={x}
            y={y + LABEL_OFFSETS[isBelow ? 'below' : 'above']}
            fill={colors.text}
            fontFamily={fonts.bold}
            fontSize={textStyles.micro.size}
            textAnchor="middle"
          >
            {label}
          </SvgText>
        ))}
        {ticks.map(({ year, x }) => (
          <SvgText
            key={year}
            x={x}
            y={BASELINE + LABEL_OFFSETS.below}
            fill={colors.muted}
            fontFamily={fonts.regular}
            fontSize={textStyles.micro.size}
            textAnchor="middle"
          >
            {year}
          </SvgText>
        ))}
      </Svg>
    </Container>
  );
}
