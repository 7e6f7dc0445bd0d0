import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { FixedContent } from '../../components/timers/FixedContent';
import { describeAttempt } from '../../components/timers/reaction/describeAttempt';
import { PreparationCountdown } from '../../components/timers/reaction/PreparationCountdown';
import { ReactionStats } from '../../components/timers/reaction/ReactionStats';
import { PreparationCard, StartModeRow } from '../../components/timers/reaction/SprintStartOptions';
import { TouchPad } from '../../components/timers/reaction/TouchPad';
import { useSprintStart } from '../../components/timers/reaction/useSprintStart';
import { useTimerSetting } from '../../components/timers/useTimerSetting';
import { useVoiceAction } from '../../components/timers/useVoiceAction';
import {
  getMarksDurationMs,
  isFalseStart,
  listValidReactionsMs,
} from '../../domain/timers/sprintStart';
import type { SprintStartSettings } from '../../domain/timers/types';
import { t } from '../../i18n';

export function SprintStartScreen() {
  const voiceAction = useVoiceAction();
  const [settings, updateSettings] = useTimerSetting('sprintStart');
  const { attempt, outcomes, isActive, dispatch } = useSprintStart(settings);
  const { isHandsFree } = settings;
  const reactionsMs = listValidReactionsMs(outcomes);
  const falseStartCount = outcomes.filter(isFalseStart).length;
  const startLabel = t(attempt.stage === 'done' ? 'timers.goAgain' : 'timers.start');

  function changeSettings(changes: Partial<SprintStartSettings>) {
    dispatch({ type: 'cancel' });
    updateSettings(changes);
  }

  return (
    <Screen
      title={t('timers.sprintStart.title')}
      actions={[voiceAction]}
      isScrollable={false}
      footer={
        <Button
          testID="sprint-button"
          variant={isActive ? 'secondary' : 'primary'}
          label={isActive ? t('common.cancel') : startLabel}
          onPress={() => dispatch({ type: isActive ? 'cancel' : 'start' })}
        />
      }
    >
      <FixedContent>
        <StartModeRow settings={settings} onChange={changeSettings} />
        <TouchPad
          {...describeAttempt(attempt, settings)}
          testID="sprint-pad"
          onTouch={
            isActive && !isHandsFree ? (timeMs) => dispatch({ type: 'touch', timeMs }) : undefined
          }
        >
          {isHandsFree && attempt.stage === 'marks' && (
            <PreparationCountdown durationMs={getMarksDurationMs(settings)} />
          )}
        </TouchPad>
        {isHandsFree ? (
          <PreparationCard settings={settings} onChange={changeSettings} />
        ) : (
          <ReactionStats
            reactionsMs={reactionsMs}
            countLabel={t('timers.sprintStart.fairStarts')}
            totalCount={reactionsMs.length + falseStartCount}
          />
        )}
      </FixedContent>
    </Screen>
  );
}
