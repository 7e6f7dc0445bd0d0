import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { MAX_PRESET_COUNT } from '../../../domain/timers/settings';
import type { RepeatPreset } from '../../../domain/timers/types';
import { useCollection } from '../../../hooks/useCollection';
import { useServices } from '../../../hooks/useServices';
import { useOpenSheet } from '../../../hooks/useSheet';
import { useShowToast } from '../../../hooks/useShowToast';
import { t } from '../../../i18n';
import { useTimerSetting } from '../useTimerSetting';
import { PresetFormSheet } from './PresetFormSheet';

/** A preset is selected while the timer's settings equal it; among equals, the last one loaded. */
export function useRepeatPresets() {
  const { createId } = useServices();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const presets = useCollection('repeatPresets');
  const [repeat, updateRepeat] = useTimerSetting('repeat');
  const [loadedId, setLoadedId] = useState<string | null>(null);

  const matches = presets.filter(({ intervalsS, roundCount }) =>
    isEqual({ intervalsS, roundCount }, repeat),
  );
  const selectedPreset = matches.find(({ id }) => id === loadedId) ?? matches.at(-1);

  function loadPreset({ id, intervalsS, roundCount }: RepeatPreset) {
    setLoadedId(id);
    updateRepeat({ intervalsS, roundCount });
  }

  /** Edits the selected preset, or creates one from the timer's settings. */
  function openPresetForm() {
    if (selectedPreset) {
      openSheet(<PresetFormSheet preset={selectedPreset} isNew={false} />);
    } else if (presets.length < MAX_PRESET_COUNT) {
      openSheet(<PresetFormSheet preset={{ id: createId(), name: '', ...repeat }} isNew />);
    } else {
      showToast({ message: t('timers.presets.limit', { max: MAX_PRESET_COUNT }), isError: true });
    }
  }

  return { presets, selectedPreset, loadPreset, openPresetForm };
}
