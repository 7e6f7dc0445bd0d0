import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAppStateListener } from './useAppStateListener';

/** Calls `listener` on unmount, when the screen loses focus, and when the app is backgrounded. */
export function useLeaveListener(listener: () => void) {
  const handleLeave = useLatestCallback(listener);

  useFocusEffect(useCallback(() => handleLeave, [handleLeave]));

  useAppStateListener((status) => {
    if (status === 'background') handleLeave();
  });
}
