import styled from 'styled-components/native';
import { MAX_FIXED_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = TouchableProps & {
  label: string;
  isSelected: boolean;
  /** `radio` within a group, `switch` for a toggle, `button` if it opens a sheet. */
  role?: 'radio' | 'switch' | 'button';
};

const TouchTarget = styled(Touchable)`
  min-width: ${MIN_TOUCH_SIZE}px;
  padding: ${spacing.xs}px 0;
`;

const Pill = styled(Text)<{ $isSelected: boolean }>`
  overflow: hidden;
  padding: 9px 11px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'raised']};
`;

export function Chip({ label, isSelected, role = 'radio', ...touchableProps }: ChipProps) {
  return (
    <TouchTarget
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...touchableProps}
    >
      <Pill
        $isSelected={isSelected}
        align="center"
        variant="caption"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        weight="semiBold"
        color={isSelected ? 'onAccent' : 'muted'}
        numberOfLines={1}
      >
        {label}
      </Pill>
    </TouchTarget>
  );
}
