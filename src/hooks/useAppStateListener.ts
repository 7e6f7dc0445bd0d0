import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import useLatestCallback from 'use-latest-callback';

export function useAppStateListener(listener: (status: AppStateStatus) => void) {
  const handleChange = useLatestCallback(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, [handleChange]);
}
