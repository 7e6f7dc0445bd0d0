import uniq from 'lodash/uniq';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { formatTime } from '../../domain/marks/formatMark';
import type { Mark } from '../../domain/marks/types';
import type { ColorName } from '../../theme/colors';
import { fonts, spacing, textStyles } from '../../theme/tokens';

const HEIGHT = 164;
const PLOT = { top: 12, bottom: 124, baseline: 142, left: 60, rightInset: 10 };
/** Above this count, only every nth split has a number, and only highlights have a dot. */
const MAX_TICK_COUNT = 12;

type PaceChartProps = {
  /** At least two, in running order. */
  paces: Mark[];
  meanPace: Mark;
  /** Returns the colour of an emphasized point, or undefined for an ordinary one. */
  getHighlightColor: (index: number) => ColorName | undefined;
  /** The text equivalent, for screen readers. */
  label: string;
};

/** A line through `paces` with the fastest at the top, and `meanPace` as a dashed line. */
export function PaceChart({ paces, meanPace, getHighlightColor, label }: PaceChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const minPace = Math.min(...paces);
  const maxPace = Math.max(...paces);
  const right = width - PLOT.rightInset;
  const tickInterval = Math.ceil(paces.length / MAX_TICK_COUNT);
  const labelProps = {
    fill: colors.muted,
    fontFamily: fonts.semiBold,
    fontSize: textStyles.micro.size,
  };

  function getY(pace: Mark): number {
    const fraction = minPace === maxPace ? 0.5 : (pace - minPace) / (maxPace - minPace);
    return PLOT.top + fraction * (PLOT.bottom - PLOT.top);
  }

  function getLineProps(pace: Mark) {
    return { x1: PLOT.left, x2: right, y1: getY(pace), y2: getY(pace) };
  }

  const points = paces.map((pace, index) => ({
    number: index + 1,
    x: PLOT.left + (index / (paces.length - 1)) * (right - PLOT.left),
    y: getY(pace),
    isTick: index % tickInterval === 0,
    highlightColor: getHighlightColor(index),
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <View
      testID="pace-chart"
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {uniq([minPace, maxPace]).map((pace) => (
            <Fragment key={pace}>
              <Line {...getLineProps(pace)} stroke={colors.border} />
              <SvgText x={0} y={getY(pace) + spacing.xs} {...labelProps}>
                {formatTime(pace)}
              </SvgText>
            </Fragment>
          ))}
          <Polygon
            points={`${PLOT.left},${PLOT.baseline} ${linePoints} ${right},${PLOT.baseline}`}
            fill={colors.sprints}
            fillOpacity={0.12}
          />
          <Line {...getLineProps(meanPace)} stroke={colors.muted} strokeDasharray="4 4" />
          <Polyline
            points={linePoints}
            fill="none"
            stroke={colors.sprints}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {points
            .filter(({ highlightColor }) => tickInterval === 1 || highlightColor)
            .map(({ number, x, y, highlightColor }) => (
              <Circle
                key={number}
                cx={x}
                cy={y}
                r={highlightColor ? 7 : 4.5}
                fill={colors[highlightColor ?? 'sprints']}
                stroke={colors.card}
                strokeWidth={2}
              />
            ))}
          {points
            .filter(({ isTick }) => isTick)
            .map(({ number, x }) => (
              <SvgText
                key={number}
                x={x}
                y={HEIGHT - spacing.xs}
                textAnchor="middle"
                {...labelProps}
              >
                {number}
              </SvgText>
            ))}
        </Svg>
      )}
    </View>
  );
}
