import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import noop from 'lodash/noop';
import type { HapticPattern, Haptics } from '../Haptics';

const PULSE_INTERVAL_MS = 90;

/** One impact lasts about 60 ms, which is too short to notice during exercise. */
async function playPulses(pulseCount: number) {
  for (let index = 0; index < pulseCount; index += 1) {
    await impactAsync(ImpactFeedbackStyle.Heavy);
    await new Promise((resolve) => setTimeout(resolve, PULSE_INTERVAL_MS));
  }
}

const FEEDBACK_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  key: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  warning: () => playPulses(1),
  transition: () => playPulses(5),
  finish: () => playPulses(12),
};

export const nativeHaptics: Haptics = {
  // A device without a vibrator rejects, and no caller depends on the result.
  vibrate: (pattern) => void FEEDBACK_BY_PATTERN[pattern]().catch(noop),
};
