import styled from 'styled-components/native';
import { getColor } from '../../theme/colors';
import { MAX_FIXED_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import type { OptionControlProps } from './Option';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<T> = OptionControlProps<T> & {
  /** Matches the height of a chip, and sizes each segment to its label. */
  isCompact?: boolean;
};

const TRACK_PADDING = 3;

const Container = styled.View`
  flex-direction: row;
  padding: 0 ${TRACK_PADDING}px;
`;

const Track = styled.View<{ $inset: number }>`
  position: absolute;
  top: ${({ $inset }) => $inset}px;
  bottom: ${({ $inset }) => $inset}px;
  left: 0;
  right: 0;
  border-radius: ${radii.pill}px;
  background-color: ${getColor('raised')};
`;

const Segment = styled(Touchable)<{ $inset: number; $isCompact: boolean }>`
  ${({ $isCompact }) => !$isCompact && 'flex: 1;'}
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: ${({ $inset }) => $inset + TRACK_PADDING}px 0;
`;

const Thumb = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  justify-content: center;
  padding: 0 ${spacing.sm}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'text' : 'raised']};
`;

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<T>) {
  const inset = isCompact ? spacing.xs : 0;
  return (
    <Container role="radiogroup" aria-label={label}>
      <Track $inset={inset} />
      {options.map((option) => (
        <Segment
          key={option.value}
          testID={option.testID}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          $inset={inset}
          $isCompact={isCompact}
        >
          <Thumb $isSelected={option.value === value}>
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              weight="semiBold"
              align="center"
              color={option.value === value ? 'background' : 'muted'}
            >
              {option.label}
            </Text>
          </Thumb>
        </Segment>
      ))}
    </Container>
  );
}
