import styled from 'styled-components/native';
import { isRunning } from '../../../domain/timers/checkpoint';
import type { IntervalRun } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { FontScaleLimit } from '../../common/FontScaleLimit';
import { Fill, Row, Stack } from '../../common/Layout';
import { Screen } from '../../common/Screen';
import { useVoiceAction } from '../useVoiceAction';
import { CountdownRing } from './CountdownRing';
import { formatPlanName, formatRound } from './describePlan';
import { FinishedRunView } from './FinishedRunView';
import { RunProgress } from './RunProgress';
import { usePhase } from './usePhase';
import { useRunControls } from './useRunControls';

const RingArea = styled(Stack)`
  flex-grow: 1;
`;

/** The screen of a started repeat or circuit timer. */
export function IntervalRunView({ run }: { run: IntervalRun }) {
  const { plan } = run;
  const { togglePause, skipPhase, endRun } = useRunControls(run);
  const voiceAction = useVoiceAction();
  const phase = usePhase(run);
  if (!phase) return <FinishedRunView plan={plan} />;

  return (
    <Screen
      title={formatPlanName(plan)}
      subtitle={formatRound(plan, phase)}
      actions={[voiceAction]}
      footer={
        <Row $gap="sm">
          <Button
            testID="run-end"
            variant="secondary"
            label={t('timers.run.end')}
            onPress={endRun}
          />
          <Fill>
            <Button
              testID="run-pause"
              icon={isRunning(run) ? 'pause' : 'play'}
              label={t(isRunning(run) ? 'timers.pause' : 'timers.resume')}
              onPress={togglePause}
            />
          </Fill>
          <Button
            testID="run-skip"
            variant="secondary"
            label={t('timers.run.skip')}
            onPress={skipPhase}
          />
        </Row>
      }
    >
      <RingArea $align="center" $justify="center">
        <CountdownRing run={run} phase={phase} />
      </RingArea>
      <FontScaleLimit>
        <RunProgress run={run} phase={phase} />
      </FontScaleLimit>
    </Screen>
  );
}
