import { useTranslation } from 'react-i18next';
import { formatReactionTime } from '../../../domain/timers/reactionTime';
import { Row } from '../../common/Layout';
import { Text } from '../../common/Text';

type ReactionTimeProps = { reactionMs: number; variant: 'hero' | 'giant' };

export function ReactionTime({ reactionMs, variant }: ReactionTimeProps) {
  const { t } = useTranslation();
  return (
    <Row $gap="xs" $align="baseline">
      <Text variant={variant} isNumeric>
        {formatReactionTime(reactionMs)}
      </Text>
      <Text color="muted">{t('timers.secondsUnit')}</Text>
    </Row>
  );
}
