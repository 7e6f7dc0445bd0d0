import lowerFirst from 'lodash/lowerFirst';
import uniq from 'lodash/uniq';
import { getDiscipline } from '../../../data/disciplines';
import { listEntriesOutsideEvent } from '../../../domain/competition/editCompetition';
import type { Athlete } from '../../../domain/competition/types';
import type { CombinedEvent } from '../../../domain/events/types';
import { t } from '../../../i18n';
import { Notice } from '../../common/Notice';

type UnusedMarksNoticeProps = { athletes: Athlete[]; event: CombinedEvent };

/** Names the stored marks that `event` does not score; renders nothing if there are none. */
export function UnusedMarksNotice({ athletes, event }: UnusedMarksNoticeProps) {
  const disciplineIds = listEntriesOutsideEvent(athletes, event);
  if (disciplineIds.length === 0) return null;

  const names = uniq(disciplineIds).map((id) => lowerFirst(getDiscipline(id).name));
  return (
    <Notice
      testID="unused-marks"
      severity="warning"
      message={t('competitions.form.unusedMarks', {
        count: disciplineIds.length,
        names: names.join(', '),
      })}
    />
  );
}
