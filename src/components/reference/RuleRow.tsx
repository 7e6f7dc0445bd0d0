import styled from 'styled-components/native';
import type { Rule } from '../../data/reference';
import { spacing } from '../../theme/tokens';
import { Fill, Row, Stack } from '../common/Layout';
import { Text } from '../common/Text';

const Container = styled(Stack)`
  padding: ${spacing.md}px 0;
`;

export function RuleRow({ rule }: { rule: Rule }) {
  return (
    <Container testID={`rule-${rule.id}`} $gap="xs" accessible>
      <Row $gap="md">
        <Fill>
          <Text weight="bold">{rule.title}</Text>
        </Fill>
        {rule.figure !== undefined && (
          <Text variant="heading" weight="extraBold" color="accentText">
            {rule.figure}
          </Text>
        )}
      </Row>
      <Text color="muted">{rule.text}</Text>
    </Container>
  );
}
