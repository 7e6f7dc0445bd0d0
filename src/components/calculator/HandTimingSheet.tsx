import type { CombinedEvent } from '../../domain/events/types';
import { formatEntry, formatHundredths } from '../../domain/marks/formatMark';
import { isMeasured } from '../../domain/marks/types';
import { setRowHandTimed } from '../../domain/scorecard/editScorecard';
import { getHandCorrection } from '../../domain/scoring/scoreMark';
import { useDraft } from '../../hooks/useDraft';
import { t } from '../../i18n';
import { formatRowName } from '../../i18n/formatEquipment';
import { joinDetails } from '../../i18n/formatText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../forms/SwitchRow';
import { Sheet } from '../sheets/Sheet';

export function HandTimingSheet({ event }: { event: CombinedEvent }) {
  const { summary, updateDraft } = useDraft(event);
  const raceRows = summary.rows.filter((row) => row.parameters.discipline.kind === 'track');

  return (
    <Sheet title={t('calculator.timing.title')} subtitle={t('calculator.timing.hint')}>
      <ListCard>
        {raceRows.map(({ parameters, entry }) => {
          const { id } = parameters.discipline;
          const title = formatRowName(parameters);
          if (!isMeasured(entry)) {
            return (
              <ListRow
                key={id}
                title={title}
                titleColor="muted"
                subtitle={t('calculator.timing.noTime')}
              />
            );
          }
          const correction = getHandCorrection(parameters);
          return (
            <SwitchRow
              key={id}
              testID={`hand-time-${id}`}
              title={title}
              subtitle={joinDetails(
                formatEntry(entry, 'track'),
                correction > 0 &&
                  t('calculator.timing.correction', { seconds: formatHundredths(correction) }),
              )}
              value={entry.isHandTimed ?? false}
              onChange={(value) => updateDraft((draft) => setRowHandTimed(draft, id, value))}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
