import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 720;

/** True on small phones, and on larger ones when the system text size is increased. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < SHORT_SCREEN_HEIGHT;
}
