import styled from 'styled-components/native';
import { useAnnounceChange } from '../../hooks/useAnnounceChange';
import { t } from '../../i18n';
import { BLANK_TEXT } from '../../i18n/formatText';
import { TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { Text } from '../common/Text';

/** The longest mark that fits beside the points at the larger size: "4:36.96". */
const MAX_HERO_LENGTH = 7;

type RequiredMarkCardProps = {
  pointsText: string;
  markText: string | null;
  detail: string;
  isEditing: boolean;
  onPress: () => void;
};

const PointsInput = styled.View<{ $isEditing: boolean }>`
  min-width: 56px;
  border-bottom-width: 2px;
  border-color: ${({ theme, $isEditing }) => theme.colors[$isEditing ? 'accent' : 'accentBorder']};
`;

export function RequiredMarkCard({
  pointsText,
  markText,
  detail,
  isEditing,
  onPress,
}: RequiredMarkCardProps) {
  useAnnounceChange(markText ?? '');
  const displayedMark = markText ?? BLANK_TEXT;
  return (
    <TouchableCard
      testID="reverse-card"
      accessibilityHint={t('reverse.editHint')}
      onPress={onPress}
      $tone="accent"
    >
      <Row $justify="space-between">
        <Text variant="label">{t('calculator.columns.points')}</Text>
        <Text variant="label">{t('reverse.youNeed')}</Text>
      </Row>
      <Row $justify="space-between" $gap="xs">
        <PointsInput $isEditing={isEditing}>
          <Text
            testID="reverse-points"
            variant="display"
            color={pointsText ? 'text' : 'muted'}
            isNumeric
          >
            {pointsText || '0'}
          </Text>
        </PointsInput>
        <Icon name="arrow-forward" color="muted" />
        <Text
          testID="reverse-mark"
          variant={displayedMark.length > MAX_HERO_LENGTH ? 'display' : 'hero'}
          color={markText ? 'accentText' : 'muted'}

          isNumeric
        >
          {displayedMark}
        </Text>
      </Row>
      {detail ? (
        <Stack $align="flex-end">
          <Text variant="caption" color="muted" align="right">
            {detail}
          </Text>
        </Stack>
      ) : null}
    </TouchableCard>
  );
}
