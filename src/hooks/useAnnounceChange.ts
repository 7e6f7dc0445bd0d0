import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak `message` when it changes. Live regions exist only on Android. */
export function useAnnounceChange(message: string) {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}
