import { sortCompetitions } from '../../../domain/competition/editCompetition';
import type { Competition } from '../../../domain/competition/types';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { VirtualList } from '../../common/VirtualList';
import { Sheet } from '../../sheets/Sheet';
import { CompetitionRow } from '../CompetitionRow';
import { CopyAthletesSheet } from './CopyAthletesSheet';

type CopySourceSheetProps = { sources: Competition[]; target: Competition };

export function CopySourceSheet({ sources, target }: CopySourceSheetProps) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();

  function selectSource(source: Competition) {
    closeSheet();
    openSheet(<CopyAthletesSheet source={source} target={target} />);
  }

  return (
    <Sheet title={t('competitions.copy.title')} isScrollable={false} isFullHeight={false}>
      <VirtualList
        sections={[{ key: 'sources', data: sortCompetitions(sources) }]}
        renderRow={(source) => <CompetitionRow competition={source} onSelect={selectSource} />}
      />
    </Sheet>
  );
}
