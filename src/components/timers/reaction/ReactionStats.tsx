import mean from 'lodash/mean';
import { formatReactionTime } from '../../../domain/timers/reactionTime';
import { t } from '../../../i18n';
import { BLANK_TEXT } from '../../../i18n/formatText';
import { Card } from '../../common/Card';
import { StatRow } from '../../common/StatRow';

type ReactionStatsProps = { reactionsMs: number[]; countLabel: string; totalCount: number };

/** The best and the mean of `reactionsMs`, and their count out of `totalCount`. */
export function ReactionStats({ reactionsMs, countLabel, totalCount }: ReactionStatsProps) {
  const formatStat = (reactionMs: number) =>
    reactionsMs.length > 0 ? formatReactionTime(reactionMs) : BLANK_TEXT;

  return (
    <Card>
      <StatRow
        stats={[
          {
            label: t('timers.best'),
            value: formatStat(Math.min(...reactionsMs)),
            testID: 'reaction-best',
          },
          {
            label: t('timers.mean'),
            value: formatStat(mean(reactionsMs)),
            testID: 'reaction-mean',
          },
          {
            label: countLabel,
            value: `${reactionsMs.length}/${totalCount}`,
            testID: 'reaction-count',
          },
        ]}
      />
    </Card>
  );
}
