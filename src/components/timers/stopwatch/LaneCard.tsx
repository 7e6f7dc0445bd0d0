import styled from 'styled-components/native';
import type { StopwatchLane } from '../../../domain/timers/types';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { Row, Stack } from '../../common/Layout';
import { Text } from '../../common/Text';
import { formatLaneStatus } from './formatLaneStatus';
import { LaneControls } from './LaneControls';
import { LapList } from './LapList';
import { StopwatchDigits } from './StopwatchDigits';

const LANE_COLORS = { 1: 'accentText', 2: 'jumps' } as const;

const Container = styled(Card)`
  flex: 1;
  padding: ${spacing.md}px ${spacing.lg}px;
`;

/** One half of the dual stopwatch. */
export function LaneCard({ lane }: { lane: StopwatchLane }) {
  const isShortScreen = useIsShortScreen();
  const { laneNumber, checkpoint, lapsMs } = lane;

  return (
    <Container testID={`lane-${laneNumber}`} $gap="xs">
      <Stack>
        <Row $justify="space-between">
          <Text variant="label" role="heading" color={LANE_COLORS[laneNumber]}>
            {t('timers.stopwatch.lane', { laneNumber })}
          </Text>
          <Text variant="label">{formatLaneStatus(lane)}</Text>
        </Row>
        <StopwatchDigits
          testID={`lane-${laneNumber}-time`}
          checkpoint={checkpoint}
          variant={isShortScreen ? 'display' : 'hero'}
        />
      </Stack>
      <LapList lapsMs={lapsMs} />
      <LaneControls lane={lane} isDual />
    </Container>
  );
}
