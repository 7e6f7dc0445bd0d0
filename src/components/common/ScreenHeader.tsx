import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { t } from '../../i18n';
import { MAX_FIXED_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export type HeaderAction = { icon: IconName; label: string; onPress: () => void; testID?: string };

export type ScreenHeaderProps = { title: string; subtitle?: string; actions?: HeaderAction[] };

const Container = styled(Row)`
  min-height: 56px;
  padding: 0 ${spacing.xs}px;
`;

// The sides share the spare width equally, which centres the title whenever it fits.
const Side = styled(Row)<{ $buttonCount: number }>`
  flex: 1;
  min-width: ${({ $buttonCount }) => $buttonCount * MIN_TOUCH_SIZE}px;
`;

const Titles = styled.View<{ $maxWidth: number }>`
  max-width: ${({ $maxWidth }) => $maxWidth}px;
`;

export const ScreenHeader = memo(function ScreenHeader({
  title,
  subtitle,
  actions = [],
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const actionCount = Math.max(actions.length, 1);
  const titleWidth = useWindowDimensions().width - (actionCount + 1) * MIN_TOUCH_SIZE - spacing.sm;

  return (
    <Container>
      <Side $buttonCount={1}>
        <IconButton
          testID="header-back"
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </Side>
      <Titles $maxWidth={titleWidth}>
        <Text
          variant="heading"
          align="center"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Titles>
      <Side $buttonCount={actionCount} $justify="flex-end">
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </Side>
    </Container>
  );
});
