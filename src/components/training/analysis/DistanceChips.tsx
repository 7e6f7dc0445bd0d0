import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { memo } from 'react';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { ChipGroup } from '../../common/ChipGroup';
import { formatDistance } from '../formatSession';
import { DistanceSheet } from './DistanceSheet';

const COMMON_DISTANCES_M = [60, 100, 150, 200, 300, 400, 600, 800, 1000];

type DistanceChipsProps = { value: number; onChange: (distanceM: number) => void };

export const DistanceChips = memo(function DistanceChips({ value, onChange }: DistanceChipsProps) {
  const openSheet = useOpenSheet();
  const label = t('training.analysis.splitDistance');
  const distanceOptions = sortBy(union(COMMON_DISTANCES_M, [value])).map((distanceM) => ({
    value: distanceM,
    label: formatDistance(distanceM),
    testID: `distance-${distanceM}`,
  }));

  return (
    <ChipGroup<number | 'other'>
      label={label}
      options={[
        ...distanceOptions,
        { value: 'other', label: t('training.analysis.otherDistance'), testID: 'distance-other' },
      ]}
      value={value}
      onChange={(choice) =>
        choice === 'other'
          ? openSheet(<DistanceSheet title={label} initialValue={value} onSubmit={onChange} />)
          : onChange(choice)
      }
    />
  );
});
