import sum from 'lodash/sum';
import styled from 'styled-components/native';
import { isRunning } from '../../../domain/timers/checkpoint';
import type { StopwatchLane } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { IconBadge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Fill, Row } from '../../common/Layout';
import { Text } from '../../common/Text';
import { formatLaneStatus } from './formatLaneStatus';
import { LapHeader, LapList } from './LapList';
import { StopwatchDigits } from './StopwatchDigits';

const Readout = styled.View`
  height: 28%;
  min-height: 120px;
  align-items: center;
  justify-content: center;
`;

const LapCard = styled(Card)`
  flex: 1;
  padding: 0 ${spacing.lg}px;
`;

export function SingleLane({ lane }: { lane: StopwatchLane }) {
  const { checkpoint, lapsMs } = lane;

  return (
    <>
      <Readout>
        <StopwatchDigits testID="lane-1-time" checkpoint={checkpoint} variant="giant" />
        <Row $gap="sm">
          <Text variant="title" weight="semiBold" color="muted">
            {formatLaneStatus(lane)}
          </Text>
          {isRunning(lane) && (
            <StopwatchDigits
              checkpoint={checkpoint}
              offsetMs={sum(lapsMs)}
              variant="title"
              color="accentText"
            />
          )}
        </Row>
      </Readout>
      <LapCard>
        {lapsMs.length > 0 ? (
          <>
            <LapHeader />
            <LapList lapsMs={lapsMs} />
          </>
        ) : (
          <Fill $gap="md" $align="center" $justify="center">
            <IconBadge icon="stopwatch" />
            <Text color="muted" align="center">
              {t('timers.stopwatch.hint')}
            </Text>
          </Fill>
        )}
      </LapCard>
    </>
  );
}
