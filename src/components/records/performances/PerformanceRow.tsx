import compact from 'lodash/compact';
import { getDiscipline } from '../../../data/disciplines';
import { isTotal, type Performance } from '../../../domain/records/types';
import { useCollection } from '../../../hooks/useCollection';
import type { ColorName } from '../../../theme/colors';
import { IconBadge } from '../../common/Badge';
import { Stack } from '../../common/Layout';
import { ListRow } from '../../common/ListRow';
import { Text } from '../../common/Text';
import { GroupBar } from '../../marks/GroupBar';
import {
  formatPerformanceInches,
  formatPerformancePoints,
  formatPerformanceTitle,
  formatPerformanceValue,
} from './formatPerformance';

export type PerformanceRowProps = {
  performance: Performance;
  /** Replaces the name and the marker of the discipline or event. */
  title?: string;
  subtitle?: string;
  valueColor?: ColorName;
  onPress?: () => void;
};

function SubjectMarker({ performance }: { performance: Performance }) {
  if (isTotal(performance)) return <IconBadge icon="trophy" color="gold" />;
  return <GroupBar $group={getDiscipline(performance.disciplineId).group} />;
}

/** A mark with its points, or an event total. */
export function PerformanceRow({
  performance,
  title,
  valueColor,
  ...rowProps
}: PerformanceRowProps) {
  const profile = useCollection('profile');
  const details = compact([
    formatPerformanceInches(performance, profile),
    formatPerformancePoints(performance, profile),
  ]);

  return (
    <ListRow
      {...rowProps}
      testID="performance"
      title={title ?? formatPerformanceTitle(performance, profile)}
      leading={title === undefined && <SubjectMarker performance={performance} />}
      trailing={
        <Stack $align="flex-end">
          <Text variant="title" color={valueColor} isNumeric>
            {formatPerformanceValue(performance)}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption" color="muted" isNumeric>
              {detail}
            </Text>
          ))}
        </Stack>
      }
    />
  );
}
