import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop';
import type { HapticPattern, Haptics } from '../Haptics';

const FEEDBACK_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  key: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  // A device without a vibrator rejects, and no caller depends on the result.
  vibrate: (pattern) => void FEEDBACK_BY_PATTERN[pattern]().catch(noop),
};
