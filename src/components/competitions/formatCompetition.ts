import compact from 'lodash/compact';
import lowerFirst from 'lodash/lowerFirst';
import { getEdition } from '../../data/editions';
import { getEvent, getEventDisciplines } from '../../data/events';
import { getRemainingCapacity } from '../../domain/competition/editCompetition';
import type { Progress } from '../../domain/competition/progress';
import type { Standings } from '../../domain/competition/standings';
import { MAX_ATHLETE_COUNT, type Competition } from '../../domain/competition/types';
import type { CombinedEvent } from '../../domain/events/types';
import { getElement } from '../../domain/lists';
import { t } from '../../i18n';

/** Returns "not started", "after 6 of 7", "provisional" or "final". */
export function formatStage(
  event: CombinedEvent,
  { latestIndex, nextIndex }: Progress,
  requestedIndex: number | null = null,
): string {
  if (latestIndex === null) return t('competitions.stages.notStarted');

  const rowIndex = requestedIndex ?? latestIndex;
  const counts = { doneCount: rowIndex + 1, rowCount: event.rows.length };
  if (rowIndex === nextIndex) return t('competitions.stages.provisional');
  if (counts.doneCount < counts.rowCount) return t('home.progress', counts);
  return t(nextIndex === null ? 'competitions.stages.final' : 'competitions.stages.provisional');
}

export function formatStandingsTitle(
  { eventId }: Competition,
  { rowIndex, missingCount, isFinal }: Standings,
): string {
  if (isFinal) return t('competitions.share.final');

  const disciplines = getEventDisciplines(getEvent(eventId));
  const values = {
    discipline: lowerFirst(getElement(disciplines, rowIndex).name),
    doneCount: rowIndex + 1,
    rowCount: disciplines.length,
  };
  return t(`competitions.share.${missingCount > 0 ? 'provisional' : 'standings'}`, values);
}

/** Lists the settings that a reader needs to reproduce the totals. */
export function listScoringNotes({
  eventId,
  editionId,
  handTimedDisciplineIds,
}: Competition): string[] {
  const event = getEvent(eventId);
  const names = getEventDisciplines(event)
    .filter(({ id }) => handTimedDisciplineIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
  return compact([
    editionId && t('competitions.standings.graded', { edition: getEdition(editionId).name }),
    names && t('competitions.standings.handTimed', { names }),
    event.scoringStatus === 'estimated' && t('competitions.standings.estimated'),
  ]);
}

export function formatBib(bib: string): string | null {
  return bib === '' ? null : t('competitions.bib', { bib });
}

/** Returns null if `editionId` is null, because the age then has no effect. */
export function formatAge(age: number | null, editionId: string | null): string | null {
  if (editionId === null) return null;
  return age === null ? t('competitions.noAge') : t('competitions.age', { age });
}

export function formatAthleteLimit(competition: Competition): string {
  return t('competitions.athletes.limit', {
    max: MAX_ATHLETE_COUNT,
    count: getRemainingCapacity(competition),
  });
}
