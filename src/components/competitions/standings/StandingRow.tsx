import upperFirst from 'lodash/upperFirst';
import { memo } from 'react';
import styled from 'styled-components/native';
import { getEvent } from '../../../data/events';
import type { LeaderProjection } from '../../../domain/competition/passingMarks';
import type { Standing } from '../../../domain/competition/standings';
import type { Competition } from '../../../domain/competition/types';
import { useProfile } from '../../../hooks/useProfile';
import { t } from '../../../i18n';
import { BLANK_TEXT, joinDetails } from '../../../i18n/formatText';
import type { ColorName } from '../../../theme/colors';
import { radii } from '../../../theme/tokens';
import { Badge } from '../../common/Badge';
import { Stack } from '../../common/Layout';
import { ListRow } from '../../common/ListRow';
import { Text } from '../../common/Text';
import { formatAge, formatBib } from '../formatCompetition';
import { describePassingMark, formatGap, formatTotal, listStandingNotes } from './describeStanding';

const MEDAL_COLORS: Partial<Record<number, ColorName>> = { 1: 'gold', 2: 'muted', 3: 'accentText' };

const Medal = styled(Badge)`
  border-radius: ${radii.pill}px;
  border: 2px solid ${({ theme, $color }) => theme.colors[$color]};
`;

function RankBadge({ rank }: Pick<Standing, 'rank'>) {
  const medalColor = rank === null ? undefined : MEDAL_COLORS[rank];
  return (
    <Medal $color={medalColor ?? 'card'}>
      <Text
        weight="extraBold"
        color={medalColor ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.2}
        aria-label={
          rank === null
            ? t('competitions.standings.unranked')
            : t('competitions.standings.rank', { rank })
        }
        isNumeric
      >
        {rank ?? BLANK_TEXT}
      </Text>
    </Medal>
  );
}

type StandingRowProps = {
  standing: Standing;
  competition: Competition;
  projection: LeaderProjection | null;
  isFinal: boolean;
  onSelect: (athleteId: string) => void;
};

export const StandingRow = memo(function StandingRow({
  standing,
  competition,
  projection,
  isFinal,
  onSelect,
}: StandingRowProps) {
  const units = useProfile((profile) => profile.units);
  const gap =
    isFinal && standing.rank === 1 ? t('competitions.standings.winner') : formatGap(standing);
  const details = joinDetails(
    formatBib(standing.bib),
    formatAge(standing.age, competition.editionId),
    ...listStandingNotes(standing),
    projection &&
      describePassingMark(standing, projection, getEvent(competition.eventId).sex, units),
  );

  return (
    <ListRow
      testID={`standing-${standing.id}`}
      title={standing.name}
      subtitle={upperFirst(details)}
      subtitleLineCount={0}
      leading={<RankBadge rank={standing.rank} />}
      trailing={
        <Stack $align="flex-end">
          <Text
            variant={gap ? 'title' : 'heading'}
            weight="extraBold"
            color={gap ? 'text' : 'muted'}
            isNumeric
          >
            {formatTotal(standing)}
          </Text>
          {gap ? (
            <Text variant="caption" color="muted" isNumeric>
              {gap}
            </Text>
          ) : null}
        </Stack>
      }
      accessibilityHint={t('competitions.standings.scorecardHint')}
      onPress={() => onSelect(standing.id)}
    />
  );
});
