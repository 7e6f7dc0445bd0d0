import Svg, { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';

const HEIGHT = 10;

/** One horizontal bar of a chart; `fraction` is from 0 to 1. Adjacent text must give the value. */
export function ShareBar({ fraction, color }: { fraction: number; color: ColorName }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={HEIGHT} aria-hidden>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.raised} />
      <Rect width={`${fraction * 100}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors[color]} />
    </Svg>
  );
}
