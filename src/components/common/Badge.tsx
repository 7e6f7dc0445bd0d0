import styled from 'styled-components/native';
import { getTint, type ColorName } from '../../theme/colors';
import { radii } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

/** The tinted square at the start of a list row or tile. */
export const Badge = styled.View<{ $color: ColorName }>`
  width: 38px;
  height: 38px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.sm}px;
  background-color: ${({ theme, $color }) => getTint(theme.colors[$color])};
`;

export function IconBadge({ icon, color = 'accentText' }: { icon: IconName; color?: ColorName }) {
  return (
    <Badge $color={color}>
      <Icon name={icon} color={color} />
    </Badge>
  );
}
