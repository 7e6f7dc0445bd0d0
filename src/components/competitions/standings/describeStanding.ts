import compact from 'lodash/compact';
import lowerFirst from 'lodash/lowerFirst';
import { findPassingMark, type LeaderProjection } from '../../../domain/competition/passingMarks';
import type { Standing } from '../../../domain/competition/standings';
import type { Sex } from '../../../domain/events/types';
import { getElement } from '../../../domain/lists';
import { formatDelta, formatMark } from '../../../domain/marks/formatMark';
import { findRequiredImperialText } from '../../../domain/marks/imperial';
import { getMarkStatus } from '../../../domain/marks/types';
import type { UnitSystem } from '../../../domain/profile';
import { isBeyondWorldRecord } from '../../../domain/scoring/worldRecord';
import { t } from '../../../i18n';
import { formatRowName } from '../../../i18n/formatEquipment';
import { BLANK_TEXT, joinDetails } from '../../../i18n/formatText';

function formatRowDiscipline({ rowParameters }: Standing, rowIndex: number): string {
  return lowerFirst(formatRowName(getElement(rowParameters, rowIndex)));
}

function describeMissingMarks(standing: Standing): string | null {
  const count = standing.rowPoints.filter((points) => points === null).length;
  if (count === 0) return null;
  if (count > 1) return t('competitions.standings.missingMarks', { count });
  const discipline = formatRowDiscipline(standing, standing.rowPoints.indexOf(null));
  return t('competitions.standings.missingMark', { discipline });
}

/** Lists what explains a rank: a withdrawal, a tie, mark statuses and missing marks. */
export function listStandingNotes(standing: Standing): string[] {
  const { isWithdrawn, withdrawalIndex, tieOutcome, rowParameters, rowPoints, entries } = standing;
  if (isWithdrawn && withdrawalIndex !== null) {
    const discipline = formatRowDiscipline(standing, withdrawalIndex);
    return [t('competitions.standings.didNotStart', { discipline })];
  }
  if (standing.rank === null) return [t('competitions.standings.noMarks')];

  const statusNotes = rowParameters.slice(0, rowPoints.length).map((parameters, index) => {
    const status = getMarkStatus(entries[parameters.discipline.id]);
    if (!status) return null;
    const discipline = formatRowDiscipline(standing, index);
    return t('competitions.standings.markStatus', { status, discipline });
  });
  return compact([
    tieOutcome && t(`competitions.standings.tieOutcomes.${tieOutcome}`),
    ...statusNotes,
    describeMissingMarks(standing),
  ]);
}

export function formatTotal({ isWithdrawn, rank, total }: Standing): string {
  if (isWithdrawn) return 'DNF';
  return rank === null ? BLANK_TEXT : String(total);
}

export function formatGap({ rank, gap }: Standing): string | null {
  if (gap === null) return null;
  if (gap > 0) return formatDelta(-gap);
  return t(rank === 1 ? 'competitions.standings.leader' : 'competitions.standings.level');
}

export function describePassingMark(
  standing: Standing,
  projection: LeaderProjection,
  sex: Sex,
  units: UnitSystem,
): string | null {
  const required = findPassingMark(standing, projection);
  if (!required) return null;
  if (required.kind !== 'mark') return t(`competitions.passing.${required.kind}`);

  const { isHandTimed, rowIndex } = projection;
  const parameters = getElement(standing.rowParameters, rowIndex);
  const mark = formatMark(required.mark, parameters.discipline.kind, isHandTimed);
  return joinDetails(
    t('competitions.passing.mark', { mark }),
    findRequiredImperialText(required.mark, parameters.discipline, units),
    isBeyondWorldRecord(required.mark, parameters, sex, isHandTimed) && t('reverse.beyondRecord'),
  );
}
