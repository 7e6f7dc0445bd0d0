import type { Station, TimerSettings } from './types';

export const MAX_INTERVAL_COUNT = 4;
export const MAX_STATION_COUNT = 30;
export const MAX_ROUND_COUNT = 99;
export const MAX_PRESET_COUNT = 20;

export const DEFAULT_STATION: Station = { label: '', workS: 40, restS: 20 };

export const DEFAULT_TIMER_SETTINGS: TimerSettings = {
  repeat: { intervalsS: [60, 30], roundCount: 6 },
  circuit: { stations: [], roundCount: 3 },
  sprintStart: { isHandsFree: false, preparationS: 20, isFlashOn: false },
};
