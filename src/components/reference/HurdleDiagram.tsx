import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import type { HurdleSpecification } from '../../domain/events/equipment';
import { getHurdlePositions } from '../../domain/reference/getHurdlePositions';

/** The colours of the three dimension lines, which the figures below the diagram repeat. */
export const DIMENSION_COLORS = {
  startOffset: 'jumps',
  spacing: 'accentText',
  finishOffset: 'throws',
} as const;

const WIDTH = 300;
const HEIGHT = 52;
const MARGIN = 2;
const TRACK_Y = 34;
const DIMENSION_Y = 45;
const HURDLE_WIDTH = 8;
/** Heights are exaggerated; only horizontal positions are to scale. */
const HEIGHT_PER_METRE = 22;

const TRACK_PATH = `M${MARGIN} ${TRACK_Y - 8} V${TRACK_Y} H${WIDTH - MARGIN} V${MARGIN}`;
const FINISH_FLAG_PATH = `M${WIDTH - MARGIN} ${MARGIN} l-13 5 l13 5 Z`;

const Container = styled.View`
  aspect-ratio: ${WIDTH / HEIGHT};
`;

function createHurdlePath(x: number, height: number): string {
  const leftX = x - HURDLE_WIDTH / 2;
  const frame = `M${leftX} ${TRACK_Y} v${-height} h${HURDLE_WIDTH} v${height}`;
  return `${frame} M${leftX} ${TRACK_Y - height + 1.5} h${HURDLE_WIDTH} v1.5 h${-HURDLE_WIDTH}`;
}

function createDimensionPath(startX: number, endX: number): string {
  const createTick = (x: number) => `M${x} ${DIMENSION_Y - 4} v8`;
  return `${createTick(startX + 1)} ${createTick(endX - 1)} M${startX} ${DIMENSION_Y} H${endX}`;
}

/** A side view of `race` from start to finish. `label` is its text equivalent. */
export function HurdleDiagram({ race, label }: { race: HurdleSpecification; label: string }) {
  const { colors } = useTheme();
  const { distanceM, heightM, hurdleCount, startOffsetM, hurdleSpacingM, finishOffsetM } = race;
  const getX = (positionM: number) => MARGIN + (positionM / distanceM) * (WIDTH - 2 * MARGIN);

  const hurdlesPath = getHurdlePositions(race)
    .map((positionM) => createHurdlePath(getX(positionM), heightM * HEIGHT_PER_METRE))
    .join(' ');
  const middleHurdleM = startOffsetM + Math.floor((hurdleCount - 1) / 2) * hurdleSpacingM;
  const dimensions = [
    { color: DIMENSION_COLORS.startOffset, startM: 0, endM: startOffsetM },
    {
      color: DIMENSION_COLORS.spacing,
      startM: middleHurdleM,
      endM: middleHurdleM + hurdleSpacingM,
    },
    { color: DIMENSION_COLORS.finishOffset, startM: distanceM - finishOffsetM, endM: distanceM },
  ];

  return (
    <Container accessible role="img" aria-label={label}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} fill="none">
        <Path d={hurdlesPath} stroke={colors.text} strokeWidth={1.5} strokeLinejoin="round" />
        <Path d={TRACK_PATH} stroke={colors.muted} strokeWidth={1.5} strokeLinecap="round" />
        <Path d={FINISH_FLAG_PATH} fill={colors.muted} />
        {dimensions.map(({ color, startM, endM }) => (
          <Path
            key={color}
            d={createDimensionPath(getX(startM), getX(endM))}
            stroke={colors[color]}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </Container>
  );
}
