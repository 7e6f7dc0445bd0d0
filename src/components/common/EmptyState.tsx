import styled from 'styled-components/native';
import { getColor } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; testID?: string };
};

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.lg}px;
  padding: ${spacing.xxl}px ${spacing.xl}px;
`;

const IconCircle = styled.View`
  width: 72px;
  height: 72px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.pill}px;
  background-color: ${getColor('accentTint')};
`;

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Container>
      <IconCircle>
        <Icon name={icon} size={32} color="accentText" />
      </IconCircle>
      <Stack $gap="sm">
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Container>
  );
}
