import type { CueKind } from '../domain/timers/audioCues';

export type HapticPattern = 'key' | 'success' | 'error' | 'impact' | CueKind;

export type Haptics = {
  vibrate: (pattern: HapticPattern) => void;
};
