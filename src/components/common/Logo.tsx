import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const LANES_PATH = 'M15 9v46M26.3 9v46M37.7 9v46M49 9v46';
const STROKE_PATH = 'M4 46L60 18';

/** Four lanes crossed by a stroke: a tally of five. Draw it on the background colour. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" strokeLinecap="round" aria-hidden>
      <Path d={LANES_PATH} stroke={colors.text} strokeWidth={6} />
      <Path d={STROKE_PATH} stroke={colors.background} strokeWidth={12} />
      <Path d={STROKE_PATH} stroke={colors.accent} strokeWidth={6.5} />
    </Svg>
  );
}
