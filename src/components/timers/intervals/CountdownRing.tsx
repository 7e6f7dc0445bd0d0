import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { isRunning } from '../../../domain/timers/checkpoint';
import { formatRemainingTime } from '../../../domain/timers/duration';
import type { Phase } from '../../../domain/timers/phases';
import type { IntervalRun } from '../../../domain/timers/types';
import { useAnnounceChange } from '../../../hooks/useAnnounceChange';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { t } from '../../../i18n';
import { Text } from '../../common/Text';
import { useElapsedMs } from '../useElapsedMs';
import { formatActivity, formatStepName, getStepColor } from './describePlan';

export const STROKE_WIDTH = 14;

/** `maxGiantDurationMs` is the longest phase whose largest digits fit inside the ring. */
const SMALL_RING = { size: 250, maxGiantDurationMs: 599_000 };
const LARGE_RING = { size: 300, maxGiantDurationMs: 3_599_000 };

type CountdownRingProps = { run: IntervalRun; phase: Phase };

const Container = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
`;

const Activity = styled(Text)`
  max-width: 62%;
`;

function RemainingTime({
  run,
  phase,
  size,
  maxGiantDurationMs,
}: CountdownRingProps & typeof SMALL_RING) {
  const { colors } = useTheme();
  const remainingMs = Math.max(0, phase.endMs - useElapsedMs(run.checkpoint));
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill} aria-hidden>
        <Circle {...circle} stroke={colors.raised} />
        <Circle
          {...circle}
          stroke={colors[isRunning(run) ? getStepColor(phase) : 'muted']}
          strokeLinecap="round"
          strokeDasharray={[(circumference * remainingMs) / phase.durationMs, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Text
        testID="run-remaining"
        role="timer"
        variant={phase.durationMs > maxGiantDurationMs ? 'hero' : 'giant'}
        isNumeric
      >
        {formatRemainingTime(remainingMs)}
      </Text>
    </>
  );
}

export function CountdownRing({ run, phase }: CountdownRingProps) {
  const isShortScreen = useIsShortScreen();
  const ring = isShortScreen ? SMALL_RING : LARGE_RING;
  useAnnounceChange(formatActivity(run.plan, phase));
  const status = phase.kind === 'work' ? formatStepName(phase) : t('timers.run.timeLeft');

  return (
    <Container $size={ring.size}>
      <Text
        testID="run-status"
        variant="label"
        color={phase.kind === 'work' ? 'accentText' : 'muted'}
      >
        {isRunning(run) ? status : t('timers.paused')}
      </Text>
      <RemainingTime run={run} phase={phase} {...ring} />
      <Activity
        testID="run-activity"
        variant={isShortScreen ? 'heading' : 'title'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
      >
        {formatActivity(run.plan, phase)}
      </Activity>
    </Container>
  );
}
