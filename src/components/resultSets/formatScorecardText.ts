import compact from 'lodash/compact';
import { getEvent } from '../../data/events';
import { scoreScorecard } from '../../data/scorecards';
import { formatEntry } from '../../domain/marks/formatMark';
import type { Scorecard } from '../../domain/scorecard/types';
import { t } from '../../i18n';
import { formatRowName } from '../../i18n/formatEquipment';
import {
  BLANK_TEXT,
  formatAgeGrading,
  formatDate,
  formatEventTitle,
  joinDetails,
} from '../../i18n/formatText';

/** Formats `scorecard` for a chat message: one line per mark, with no column alignment. */
export function formatScorecardText(scorecard: Scorecard & { name?: string }): string {
  const event = getEvent(scorecard.eventId);
  const { rows, total, doneCount, isWithdrawn, remainingRows } = scoreScorecard(scorecard);

  const headerLines = compact([
    scorecard.name,
    joinDetails(formatEventTitle(event), formatDate(scorecard.date)),
    scorecard.ageGrading && formatAgeGrading(scorecard.ageGrading),
  ]);
  const markLines = rows.flatMap(({ parameters, entry, points }) =>
    entry
      ? t('calculator.share.row', {
          discipline: formatRowName(parameters),
          mark: formatEntry(entry, parameters.discipline.kind),
          points: points ?? BLANK_TEXT,
        })
      : [],
  );
  const totalLine = joinDetails(
    t('calculator.share.total', { total }),
    isWithdrawn && 'DNF',
    remainingRows.length > 0 && t('home.progress', { doneCount, rowCount: rows.length }),
    event.scoringStatus === 'estimated' && t('calculator.estimated'),
  );
  return [...headerLines, '', ...markLines, '', totalLine].join('\n');
}
