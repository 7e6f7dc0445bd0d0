import sum from 'lodash/sum';
import upperFirst from 'lodash/upperFirst';
import { memo, useMemo } from 'react';
import { resolveAthleteParameters } from '../../../data/competitions';
import { scoreAthlete } from '../../../domain/competition/scoreAthlete';
import type { Athlete, Competition } from '../../../domain/competition/types';
import { getElement } from '../../../domain/lists';
import type { EntryStore } from '../../../hooks/useMarkEntry';
import { useProfile } from '../../../hooks/useProfile';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { describeRow } from '../../calculator/describeRow';
import { MarkRow } from '../../marks/MarkRow';
import { BibBadge } from '../BibBadge';
import { formatAge } from '../formatCompetition';

/** The props that every row shares. None of them changes when a mark is stored. */
export type SharedRowProps = Pick<
  Competition,
  'eventId' | 'editionId' | 'handTimedDisciplineIds'
> & {
  rowIndex: number;
  entryStore: EntryStore;
  onSelect: (index: number) => void;
};

type AthleteMarkRowProps = SharedRowProps & {
  athlete: Athlete;
  index: number;
};

/** Scores its own athlete, so that storing a mark rescores one row. */
export const AthleteMarkRow = memo(function AthleteMarkRow({
  eventId,
  editionId,
  handTimedDisciplineIds,
  rowIndex,
  athlete,
  index,
  entryStore,
  onSelect,
}: AthleteMarkRowProps) {
  const units = useProfile((profile) => profile.units);
  const { entries, rowParameters, rowPoints } = useMemo(() => {
    const athleteParameters = resolveAthleteParameters({ eventId, editionId }, athlete.age);
    return scoreAthlete(athlete, athleteParameters, handTimedDisciplineIds);
  }, [athlete, editionId, eventId, handTimedDisciplineIds]);

  const parameters = getElement(rowParameters, rowIndex);
  const entry = entries[parameters.discipline.id];
  const total = sum(rowPoints.slice(0, rowIndex + 1));
  const detail = joinDetails(
    total > 0 && t('competitions.marks.total', { total }),
    formatAge(athlete.age, editionId),
    describeRow(entry, parameters, units),
  );

  return (
    <MarkRow
      id={athlete.id}
      title={athlete.name}
      detail={upperFirst(detail)}
      parameters={parameters}
      entry={entry}
      points={rowPoints[rowIndex] ?? null}
      isHandTimed={handTimedDisciplineIds.includes(parameters.discipline.id)}
      entryStore={entryStore}
      index={index}
      leading={<BibBadge bib={athlete.bib} />}
      onPress={() => onSelect(index)}
    />
  );
});
