import { useMemo, useState } from 'react';
import type { ListSection } from '../../components/common/listChunks';
import { HistoryFilters } from '../../components/records/history/HistoryFilters';
import { ResultFormSheet } from '../../components/records/history/ResultFormSheet';
import { EditablePerformanceRow } from '../../components/records/performances/EditablePerformanceRow';
import { formatOccasion } from '../../components/records/performances/formatPerformance';
import { RecordListScreen } from '../../components/records/RecordListScreen';
import {
  EMPTY_HISTORY_FILTER,
  groupByCompetition,
  groupByYear,
  matchesFilter,
  type HistoryFilter,
} from '../../domain/records/history';
import type { HistoryResult } from '../../domain/records/types';
import { useCollection } from '../../hooks/useCollection';
import { t } from '../../i18n';
import { formatDate, joinDetails } from '../../i18n/formatText';

/** One discipline or event is listed by year; mixed results are listed by competition. */
function createSections(
  history: HistoryResult[],
  filter: HistoryFilter,
): ListSection<HistoryResult>[] {
  const matches = history.filter((result) => matchesFilter(result, filter));
  if (filter.subjectId !== null) {
    return groupByYear(matches).map(({ year, results }) => ({
      key: year,
      title: year,
      data: results,
    }));
  }
  return groupByCompetition(matches).map(({ key, date, competition, results }) => ({
    key,
    data: results,
    // A getter, so that only the dates of rendered sections are formatted.
    get title() {
      return joinDetails(formatDate(date), competition);
    },
  }));
}

export function HistoryScreen() {
  const history = useCollection('historyResults');
  const [filter, setFilter] = useState(EMPTY_HISTORY_FILTER);
  const sections = useMemo(() => createSections(history, filter), [history, filter]);
  const hasResults = history.length > 0;
  const clearFilter = () => setFilter(EMPTY_HISTORY_FILTER);

  function showAddedResult(result: HistoryResult) {
    if (!matchesFilter(result, filter)) clearFilter();
  }

  const noMatchState = {
    icon: 'funnel',
    title: t('records.history.noMatch.title'),
    message: t('records.history.noMatch.message'),
    action: { label: t('records.history.noMatch.action'), onPress: clearFilter },
  } as const;

  return (
    <RecordListScreen
      tab="history"
      addSheet={<ResultFormSheet subjectId={filter.subjectId} onSave={showAddedResult} />}
      filterKey={`${filter.subjectId} ${filter.year}`}
      filters={hasResults && <HistoryFilters value={filter} onChange={setFilter} />}
      sections={sections}
      renderRow={(result) => (
        <EditablePerformanceRow
          record={result}
          subtitle={filter.subjectId === null ? undefined : formatOccasion(result)}
        />
      )}
      emptyState={hasResults ? noMatchState : undefined}
    />
  );
}
