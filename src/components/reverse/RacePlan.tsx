import { useState } from 'react';
import type { Venue } from '../../domain/events/types';
import { formatTime } from '../../domain/marks/formatMark';
import {
  calculateSplits,
  getTimeAt,
  LAP_DISTANCES_M,
  SPLIT_INTERVALS_M,
  type Race,
} from '../../domain/scoring/splits';
import { t } from '../../i18n';
import { Card } from '../common/Card';
import { ListCard } from '../common/ListCard';
import { SegmentedControl } from '../common/SegmentedControl';
import { StatRow } from '../common/StatRow';
import { TableHeader, TableRow } from '../common/TableRow';

/** The pace and even splits of `race`. */
export function RacePlan({ race, venue }: { race: Race; venue: Venue }) {
  const lapDistanceM = LAP_DISTANCES_M[venue];
  const [intervalM, setIntervalM] = useState(lapDistanceM);

  return (
    <>
      <Card>
        <StatRow
          stats={[
            {
              label: t('reverse.perKm'),
              value: formatTime(getTimeAt(1000, race)),
              testID: 'pace-km',
            },
            {
              label: t('reverse.perLap', { lapDistanceM }),
              value: formatTime(getTimeAt(lapDistanceM, race)),
              testID: 'pace-lap',
            },
          ]}
        />
      </Card>
      <SegmentedControl
        label={t('reverse.splitInterval')}
        options={SPLIT_INTERVALS_M.map((value) => ({
          value,
          label: t('marks.units.m', { value }),
          testID: `split-interval-${value}`,
        }))}
        value={intervalM}
        onChange={setIntervalM}
      />
      <ListCard>
        <TableHeader labels={[t('reverse.at'), t('reverse.split'), t('reverse.clock')]} />
        {calculateSplits(race, intervalM).map(({ distanceM, splitTime, cumulativeTime }) => (
          <TableRow
            key={distanceM}
            testID="split"
            cells={[
              t('marks.units.m', { value: distanceM }),
              formatTime(splitTime),
              formatTime(cumulativeTime),
            ]}
          />
        ))}
      </ListCard>
    </>
  );
}
