import styled from 'styled-components/native';
import { radii, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Fill } from './Layout';
import { Text } from './Text';

const SEVERITY_STYLES = {
  info: { tone: 'plain', icon: 'information-circle-outline', color: 'muted' },
  warning: { tone: 'accent', icon: 'warning', color: 'accentText' },
  error: { tone: 'negative', icon: 'alert-circle', color: 'negative' },
} as const;

type NoticeProps = {
  message: string;
  severity?: keyof typeof SEVERITY_STYLES;
  action?: { label: string; onPress: () => void };
  testID?: string;
};

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  padding: ${spacing.sm}px ${spacing.md}px;
  border-radius: ${radii.md}px;
`;

export function Notice({ message, severity = 'info', action, testID }: NoticeProps) {
  const { tone, icon, color } = SEVERITY_STYLES[severity];
  return (
    <Container testID={testID} role={severity === 'info' ? 'note' : 'alert'} $tone={tone} $gap="sm">
      <Icon name={icon} color={color} />
      <Fill>
        <Text variant="caption" color={severity === 'info' ? 'muted' : 'text'}>
          {message}
        </Text>
      </Fill>
      {action && <Button variant="link" isCompact {...action} />}
    </Container>
  );
}
