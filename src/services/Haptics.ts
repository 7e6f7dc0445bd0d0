export type HapticPattern = 'key' | 'success' | 'error';

export type Haptics = {
  vibrate: (pattern: HapticPattern) => void;
};
