import { useTranslation } from 'react-i18next';
import { resolveScoringParameters } from '../../data/resolveScoringParameters';
import { splitIntoDays } from '../../domain/events/splitIntoDays';
import type { CombinedEvent } from '../../domain/events/types';
import { formatRowName } from '../../i18n/formatEquipment';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

/** Lists the disciplines of `event` in order, by day. */
export function EventOrderCard({ event }: { event: CombinedEvent }) {
  const { t } = useTranslation();
  const days = splitIntoDays(event, resolveScoringParameters(event, null).map(formatRowName));
  return (
    <ListCard>
      {days.map(({ dayNumber, rows }) => (
        <ListRow
          key={dayNumber}
          title={
            days.length === 1 ? t('calculator.about.oneDay') : t('calculator.day', { dayNumber })
          }
          subtitle={rows.join(', ')}
          subtitleLineCount={0}
        />
      ))}
    </ListCard>
  );
}
