import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import noop from 'lodash/noop';
import { Platform, Vibration } from 'react-native';
import type { HapticPattern, Haptics } from '../Haptics';

/** Android alternates pause and vibration durations; iOS takes the delays between vibrations. */
const FINISH_PATTERN_MS = Platform.OS === 'android' ? [0, 400, 200, 400, 200, 400] : [0, 600, 600];

const FEEDBACK_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  key: selectionAsync,
  error: () => notificationAsync(NotificationFeedbackType.Error),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  warning: () => impactAsync(ImpactFeedbackStyle.Heavy),
  // An impact is too short and weak to notice during exercise.
  transition: async () => Vibration.vibrate(),
  finish: async () => Vibration.vibrate(FINISH_PATTERN_MS),
};

export const nativeHaptics: Haptics = {
  // A device without a vibrator rejects, and no caller depends on the result.
  vibrate: (pattern) => void FEEDBACK_BY_PATTERN[pattern]().catch(noop),
};
