import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Hidden from screen readers; the control that contains it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
