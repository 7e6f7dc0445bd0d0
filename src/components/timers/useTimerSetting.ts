import { DEFAULT_TIMER_SETTINGS } from '../../domain/timers/settings';
import type { TimerSettings } from '../../domain/timers/types';
import { useCollectionSelector, useCollectionStore } from '../../hooks/useCollection';

/** Returns the stored settings of one timer, and a function that changes some of their fields. */
export function useTimerSetting<Name extends keyof TimerSettings>(name: Name) {
  const store = useCollectionStore('timerSettings');

  function selectSetting(settings: Partial<TimerSettings>): TimerSettings[Name] {
    return settings[name] ?? DEFAULT_TIMER_SETTINGS[name];
  }

  function updateSetting(changes: Partial<TimerSettings[Name]>): boolean {
    return store.update((settings) => ({
      ...settings,
      [name]: { ...selectSetting(settings), ...changes },
    }));
  }

  return [useCollectionSelector('timerSettings', selectSetting), updateSetting] as const;
}
