import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import { ChipGroup } from '../../components/common/ChipGroup';
import { BestFormSheet } from '../../components/records/bests/BestFormSheet';
import { BestsTotalCard } from '../../components/records/bests/BestsTotalCard';
import { BestTypeChips } from '../../components/records/bests/BestTypeChips';
import { EditablePerformanceRow } from '../../components/records/performances/EditablePerformanceRow';
import { formatOccasion } from '../../components/records/performances/formatPerformance';
import { useComparator } from '../../components/records/performances/useComparator';
import { RecordListScreen } from '../../components/records/RecordListScreen';
import {
  createBlankMark,
  getDefaultDisciplineId,
  sortByDiscipline,
} from '../../data/records/defaults';
import { getYear } from '../../domain/dates';
import { filterBests, findLatestSeason, partitionBests } from '../../domain/records/bests';
import { calculateMargin, getSubjectId, listYears } from '../../domain/records/performances';
import { calculateProgressions } from '../../domain/records/progression';
import { isTotal, type Best, type BestType, type HistoryResult } from '../../domain/records/types';
import { useCollection } from '../../hooks/useCollection';
import { useShowToast } from '../../hooks/useShowToast';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';

export function BestsScreen() {
  const showToast = useShowToast();
  const today = useToday();
  const profile = useCollection('profile');
  const allBests = useCollection('bests');
  const history = useCollection('historyResults');
  const comparator = useComparator();
  const [type, setType] = useState<BestType>('PB');
  const [year, setYear] = useState(() => findLatestSeason(allBests) ?? getYear(today));

  const latestFirst = orderBy(filterBests(allBests, type, year), 'date', 'desc');
  const bests = sortByDiscipline(latestFirst, getSubjectId, profile);
  const { current, superseded } = partitionBests(bests, comparator);
  const totals = type === 'CE' ? history.filter(isTotal) : [];
  const bestTotals = calculateProgressions(totals, comparator).map(({ best }) => best);

  const seasonEnd = year === getYear(today) ? today : `${year}-12-31`;
  const seasonDates = allBests.filter((best) => best.type === 'SB').map(({ date }) => date);
  const years = listYears([today, seasonEnd, ...seasonDates]);
  const blankMark = createBlankMark(
    getDefaultDisciplineId(profile, current.map(getSubjectId)),
    type === 'SB' ? seasonEnd : today,
    profile,
  );

  function showAddedBest(best: Best) {
    const bestYear = getYear(best.date);
    setType(best.type);
    if (best.type === 'SB') setYear(bestYear);
    if (calculateMargin(best, filterBests(allBests, best.type, bestYear), comparator) < 0) {
      showToast({ message: t('records.bests.savedAsSuperseded') });
    }
  }

  return (
    <RecordListScreen<Best | HistoryResult>
      tab="bests"
      addSheet={<BestFormSheet best={{ ...blankMark, type, venue: '' }} onSave={showAddedBest} />}
      filterKey={`${type} ${year}`}
      filters={
        <>
          <BestTypeChips value={type} onChange={setType} />
          {type === 'SB' && (
            <ChipGroup
              label={t('records.fields.year')}
              options={years.map((value) => ({ value, label: String(value) }))}
              value={year}
              onChange={setYear}
            />
          )}
        </>
      }
      header={current.length > 0 ? <BestsTotalCard bests={current} /> : undefined}
      sections={[
        { key: 'totals', title: t('records.bests.totals'), data: bestTotals },
        { key: 'current', data: current },
        { key: 'superseded', title: t('records.bests.superseded'), data: superseded },
      ]}
      renderRow={(record, sectionKey) => (
        <EditablePerformanceRow
          record={record}
          subtitle={formatOccasion(record)}
          valueColor={sectionKey === 'superseded' ? 'muted' : 'text'}
        />
      )}
      emptyState={
        type === 'PB'
          ? undefined
          : {
              title: t(`records.bests.types.${type}.empty.title`, { year }),
              message: t(`records.bests.types.${type}.empty.message`),
            }
      }
    />
  );
}
