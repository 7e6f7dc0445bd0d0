import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { IconBadge } from '../common/Badge';
import { TouchableCard } from '../common/Card';
import type { IconName } from '../common/Icon';
import { Stack } from '../common/Layout';
import { Text } from '../common/Text';

type HomeTileProps = {
  icon: IconName;
  color: ColorName;
  title: string;
  subtitle: string;
  onPress: () => void;
  testID: string;
};

const Container = styled(TouchableCard)`
  flex: 1;
  padding: 14px;
`;

export function HomeTile({ icon, color, title, subtitle, ...touchableProps }: HomeTileProps) {
  return (
    <Container $gap="lg" {...touchableProps}>
      <IconBadge icon={icon} color={color} />
      <Stack>
        <Text weight="bold">{title}</Text>
        <Text variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      </Stack>
    </Container>
  );
}
