import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { Fill, Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { IntervalRunView } from '../../components/timers/intervals/IntervalRunView';
import { PlanSummary } from '../../components/timers/intervals/PlanSummary';
import { RepeatFields } from '../../components/timers/intervals/RepeatFields';
import { useRepeatPresets } from '../../components/timers/intervals/useRepeatPresets';
import { useStartPlan } from '../../components/timers/intervals/useStartPlan';
import { useTimerSetting } from '../../components/timers/useTimerSetting';
import { useVoiceAction } from '../../components/timers/useVoiceAction';
import type { IntervalPlan } from '../../domain/timers/types';
import { useCollection } from '../../hooks/useCollection';
import { t } from '../../i18n';

function RepeatSetup() {
  const [repeat, updateRepeat] = useTimerSetting('repeat');
  const { presets, selectedPreset, loadPreset, openPresetForm } = useRepeatPresets();
  const voiceAction = useVoiceAction();
  const startPlan = useStartPlan();
  const plan: IntervalPlan = { kind: 'repeat', name: selectedPreset?.name ?? '', ...repeat };

  return (
    <Screen
      title={t('timers.repeat.title')}
      actions={[voiceAction]}
      footer={
        <Row $gap="sm">
          <Button
            testID="preset-form"
            variant="secondary"
            label={t(selectedPreset ? 'timers.presets.edit' : 'timers.presets.save')}
            onPress={openPresetForm}
          />
          <Fill>
            <Button
              testID="repeat-start"
              icon="play"
              label={t('timers.start')}
              onPress={() => startPlan(plan)}
            />
          </Fill>
        </Row>
      }
    >
      {presets.length > 0 && (
        <ChipRow role="radiogroup" aria-label={t('timers.presets.title')}>
          {presets.map((preset) => (
            <Chip
              key={preset.id}
              label={preset.name}
              isSelected={preset === selectedPreset}
              onPress={() => loadPreset(preset)}
            />
          ))}
        </ChipRow>
      )}
      <PlanSummary plan={plan} />
      <RepeatFields value={repeat} onChange={updateRepeat} />
      <Notice message={t('timers.plan.screenOn')} />
    </Screen>
  );
}

export function RepeatTimerScreen() {
  const run = useCollection('intervalRun');
  return run?.plan.kind === 'repeat' ? <IntervalRunView run={run} /> : <RepeatSetup />;
}
