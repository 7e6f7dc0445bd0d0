import styled from 'styled-components/native';
import { getColor } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import type { MenuItem } from '../sheets/MenuSheet';

const Action = styled(Touchable)`
  flex: 1;
  align-items: center;
  padding: ${spacing.sm}px ${spacing.xs}px;
  border-radius: ${radii.md}px;
  background-color: ${getColor('raised')};
`;

/** A row of equal secondary actions. */
export function ActionBar({ actions }: { actions: MenuItem[] }) {
  return (
    <Row $gap="sm" $align="stretch">
      {actions.map(({ icon, title, isDestructive, onPress, testID }) => {
        const color = isDestructive ? 'negative' : 'text';
        return (
          <Action key={title} testID={testID} onPress={onPress}>
            <Icon name={icon} color={color} />
            <Text variant="caption" weight="semiBold" color={color} align="center">
              {title}
            </Text>
          </Action>
        );
      })}
    </Row>
  );
}
