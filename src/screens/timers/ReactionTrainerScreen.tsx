import times from 'lodash/times';
import { Button } from '../../components/common/Button';
import { Fill, Row } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { SegmentBar } from '../../components/common/SegmentBar';
import { FixedContent } from '../../components/timers/FixedContent';
import { describeTrial } from '../../components/timers/reaction/describeTrial';
import { ReactionStats } from '../../components/timers/reaction/ReactionStats';
import { TouchPad } from '../../components/timers/reaction/TouchPad';
import { TrialResults } from '../../components/timers/reaction/TrialResults';
import { useReactionTrainer } from '../../components/timers/reaction/useReactionTrainer';
import { TRIAL_COUNT } from '../../domain/timers/reactionTrainer';
import { t } from '../../i18n';

export function ReactionTrainerScreen() {
  const { trial, reactionsMs, isActive, dispatch } = useReactionTrainer();
  const isFinished = trial.stage === 'finished';
  const isPaused = trial.stage === 'paused';
  const startLabel = t(isFinished ? 'timers.goAgain' : 'timers.start');

  const stats = (
    <ReactionStats
      reactionsMs={reactionsMs}
      countLabel={t('timers.reaction.trials')}
      totalCount={TRIAL_COUNT}
    />
  );

  return (
    <Screen
      title={t('timers.reaction.title')}
      isScrollable={isFinished}
      footer={
        <Row $gap="sm">
          {(isActive || isPaused) && (
            <Fill>
              <Button
                variant="secondary"
                label={t('common.cancel')}
                onPress={() => dispatch({ type: 'cancel' })}
              />
            </Fill>
          )}
          {!isActive && (
            <Fill>
              <Button
                testID="reaction-start"
                label={isPaused ? t('timers.resume') : startLabel}
                onPress={() => dispatch({ type: 'start' })}
              />
            </Fill>
          )}
        </Row>
      }
    >
      {isFinished ? (
        <>
          <TrialResults reactionsMs={reactionsMs} />
          {stats}
        </>
      ) : (
        <FixedContent>
          <TouchPad
            {...describeTrial(trial, reactionsMs.at(-1))}
            testID="reaction-pad"
            onTouch={isActive ? (timeMs) => dispatch({ type: 'touch', timeMs }) : undefined}
          />
          <SegmentBar
            colors={times(TRIAL_COUNT, (index) =>
              index < reactionsMs.length ? 'accent' : 'raised',
            )}
          />
          {stats}
        </FixedContent>
      )}
    </Screen>
  );
}
