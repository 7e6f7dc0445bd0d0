import { formatReactionTime } from '../../../domain/timers/reactionTime';
import { t } from '../../../i18n';
import { Row } from '../../common/Layout';
import { Text } from '../../common/Text';

type ReactionTimeProps = { reactionMs: number; variant: 'hero' | 'giant' };

export function ReactionTime({ reactionMs, variant }: ReactionTimeProps) {
  return (
    <Row $gap="xs" $align="baseline">
      <Text variant={variant} isNumeric>
        {formatReactionTime(reactionMs)}
      </Text>
      <Text color="muted">{t('timers.secondsUnit')}</Text>
    </Row>
  );
}
