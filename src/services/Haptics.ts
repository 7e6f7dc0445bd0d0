import type { CueKind } from '../domain/timers/audioCues';

export type HapticPattern = 'key' | 'error' | 'impact' | CueKind;

export type Haptics = {
  vibrate: (pattern: HapticPattern) => void;
};
