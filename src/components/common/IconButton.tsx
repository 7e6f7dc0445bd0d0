import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = TouchableProps & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  size?: number;
};

const Container = styled(Touchable)`
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
`;

export function IconButton({ icon, label, color, size = 24, ...touchableProps }: IconButtonProps) {
  return (
    <Container aria-label={label} {...touchableProps}>
      <Icon name={icon} color={color} size={size} />
    </Container>
  );
}
