import compact from 'lodash/compact';
import { getEvent } from '../../data/events';
import { scoreScorecard } from '../../data/scorecards';
import type { UnitSystem } from '../../domain/profile';
import type { Scorecard } from '../../domain/scorecard/types';
import { t } from '../../i18n';
import { formatMarkLine } from '../../i18n/formatMarkLine';
import { formatAgeGrading, formatDate, formatEventTitle, joinDetails } from '../../i18n/formatText';

/** Formats `scorecard` for a chat message: one line per mark, with no column alignment. */
export function formatScorecardText(
  scorecard: Scorecard & { name?: string },
  units: UnitSystem,
): string {
  const event = getEvent(scorecard.eventId);
  const { rows, total, doneCount, isWithdrawn, remainingRows } = scoreScorecard(scorecard);

  const headerLines = compact([
    scorecard.name,
    joinDetails(formatEventTitle(event), formatDate(scorecard.date)),
    scorecard.ageGrading && formatAgeGrading(scorecard.ageGrading),
  ]);
  const markLines = rows.flatMap(({ parameters, entry, points }) =>
    entry ? formatMarkLine({ parameters, entry, points }, units) : [],
  );
  const totalLine = joinDetails(
    t('calculator.share.total', { total }),
    isWithdrawn && 'DNF',
    remainingRows.length > 0 && t('home.progress', { doneCount, rowCount: rows.length }),
    event.scoringStatus === 'estimated' && t('calculator.estimated'),
  );
  return [...headerLines, '', ...markLines, '', totalLine].join('\n');
}
