import { useMemo } from 'react';
import { getStandings } from '../../../data/competitions';
import { findLeaderProjection } from '../../../domain/competition/passingMarks';
import type { Competition } from '../../../domain/competition/types';
import { t } from '../../../i18n';
import { Stack } from '../../common/Layout';
import { Notice } from '../../common/Notice';
import { Text } from '../../common/Text';
import { VirtualList } from '../../common/VirtualList';
import { listScoringNotes } from '../formatCompetition';
import { useOpenScorecard } from '../useOpenScorecard';
import { LeaderMarkCard } from './LeaderMarkCard';
import { StandingRow } from './StandingRow';

type StandingsListProps = { competition: Competition; rowIndex: number };

export function StandingsList({ competition, rowIndex }: StandingsListProps) {
  const openScorecard = useOpenScorecard(competition.id);
  const standings = useMemo(() => getStandings(competition, rowIndex), [competition, rowIndex]);
  const projection = useMemo(
    () => findLeaderProjection(standings, competition),
    [standings, competition],
  );
  const isProvisional = standings.missingCount > 0;

  const header = (
    <Stack $gap="sm">
      {isProvisional && (
        <Notice
          testID="provisional"
          severity="warning"
          message={t('competitions.standings.provisional', { count: standings.missingCount })}
        />
      )}
      {projection && <LeaderMarkCard competitionId={competition.id} projection={projection} />}
    </Stack>
  );

  return (
    <VirtualList
      sections={[{ key: 'standings', data: standings.rows }]}
      renderRow={(standing) => (
        <StandingRow
          standing={standing}
          competition={competition}
          projection={projection}
          isFinal={standings.isFinal}
          onSelect={openScorecard}
        />
      )}
      header={isProvisional || projection ? header : undefined}
      footer={
        <Text variant="caption" color="muted" align="center">
          {listScoringNotes(competition).join('\n')}
        </Text>
      }
    />
  );
}
