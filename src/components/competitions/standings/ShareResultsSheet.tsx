import { useMemo } from 'react';
import { getStandings } from '../../../data/competitions';
import type { Competition } from '../../../domain/competition/types';
import { useProfile } from '../../../hooks/useProfile';
import { useShare } from '../../../hooks/useShare';
import { t } from '../../../i18n';
import { MenuSheet } from '../../sheets/MenuSheet';
import { formatStandingsTitle } from '../formatCompetition';
import { useStoredCompetition } from '../useCompetitions';
import { createResultsCsvFile, createResultsTextFile, formatResultsMessage } from './exportResults';

type ShareResultsSheetProps = {
  competition: Competition;
  /** The last row to include; null for the last contested row. */
  rowIndex: number | null;
};

export function ShareResultsSheet({
  competition: initialCompetition,
  rowIndex,
}: ShareResultsSheetProps) {
  const { shareText, shareFile } = useShare();
  const units = useProfile((profile) => profile.units);
  const competition = useStoredCompetition(initialCompetition);
  const standings = useMemo(() => getStandings(competition, rowIndex), [competition, rowIndex]);

  return (
    <MenuSheet
      title={t('competitions.share.title')}
      subtitle={formatStandingsTitle(competition, standings)}
      items={[
        {
          testID: 'share-message',
          icon: 'chatbubble-outline',
          title: t('competitions.share.message'),
          subtitle: t('competitions.share.messageHint'),
          onPress: () => shareText(formatResultsMessage(competition, standings)),
        },
        {
          testID: 'share-text-file',
          icon: 'document-text-outline',
          title: t('competitions.share.textFile'),
          subtitle: t('competitions.share.textFileHint'),
          onPress: () => shareFile(createResultsTextFile(competition, standings, units)),
        },
        {
          testID: 'share-csv-file',
          icon: 'grid-outline',
          title: t('competitions.share.csvFile'),
          subtitle: t('competitions.share.csvFileHint'),
          onPress: () => shareFile(createResultsCsvFile(competition, standings)),
        },
      ]}
    />
  );
}
