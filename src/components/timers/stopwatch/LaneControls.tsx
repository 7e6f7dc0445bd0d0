import styled from 'styled-components/native';
import { isRunning } from '../../../domain/timers/checkpoint';
import { canRecordLap, canStartLane } from '../../../domain/timers/stopwatch';
import type { StopwatchLane } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import { Fill, Row } from '../../common/Layout';
import { TouchDownButton } from './TouchDownButton';
import { useStopwatchActions } from './useStopwatchActions';

const SINGLE_BUTTON_STYLE = { minHeight: 72 };

const MainColumn = styled(Fill)`
  flex: 2;
`;

/** Stop beside Start or Lap. A single stopwatch that has stopped offers Reset instead of Stop. */
export function LaneControls({ lane, isDual }: { lane: StopwatchLane; isDual: boolean }) {
  const { startLanes, recordLaps, stopLanes, resetStopwatch } = useStopwatchActions();
  const { laneNumber } = lane;
  const isLaneRunning = isRunning(lane);
  const isStopped = !isLaneRunning && lane.lapsMs.length > 0;
  const canReset = isStopped && !isDual;
  const startLabel = t(isStopped ? 'timers.resume' : 'timers.start');

  function getButtonProps(label: string) {
    return isDual
      ? { label, 'aria-label': t('timers.stopwatch.laneAction', { label, laneNumber }) }
      : { label, style: SINGLE_BUTTON_STYLE };
  }

  return (
    <Row $gap="sm">
      <Fill>
        <TouchDownButton
          {...getButtonProps(t(canReset ? 'timers.stopwatch.reset' : 'timers.stop'))}
          testID={`lane-${laneNumber}-stop`}
          variant="secondary"
          disabled={!isLaneRunning && !canReset}
          onTouchDown={() => (canReset ? resetStopwatch(false) : stopLanes([laneNumber]))}
        />
      </Fill>
      <MainColumn>
        <TouchDownButton
          {...getButtonProps(isLaneRunning ? t('timers.stopwatch.lap') : startLabel)}
          testID={`lane-${laneNumber}-main`}
          variant={isDual && !isLaneRunning ? 'secondary' : 'primary'}
          disabled={!canRecordLap(lane) && !canStartLane(lane)}
          onTouchDown={() => (isLaneRunning ? recordLaps([laneNumber]) : startLanes([laneNumber]))}
        />
      </MainColumn>
    </Row>
  );
}
