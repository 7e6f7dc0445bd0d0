import { formatDuration } from '../../../domain/timers/duration';
import type { Station } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { ListRow } from '../../common/ListRow';
import { NumberBadge } from '../../common/NumberBadge';
import { formatStationName } from './describePlan';

type StationRowProps = { station: Station; index: number; onPress: () => void };

export function StationRow({ station, index, onPress }: StationRowProps) {
  return (
    <ListRow
      testID={`station-${index}`}
      leading={<NumberBadge number={index + 1} color="accent" />}
      title={formatStationName(station, index)}
      subtitle={joinDetails(
        t('timers.circuit.workDuration', { duration: formatDuration(station.workS) }),
        station.restS > 0
          ? t('timers.circuit.restDuration', { duration: formatDuration(station.restS) })
          : t('timers.circuit.noRest'),
      )}
      onPress={onPress}
    />
  );
}
