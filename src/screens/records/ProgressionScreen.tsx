import orderBy from 'lodash/orderBy';
import { useMemo, useState } from 'react';
import { ChipGroup } from '../../components/common/ChipGroup';
import { Text } from '../../components/common/Text';
import { ProgressionCard } from '../../components/records/history/ProgressionCard';
import { ResultFormSheet } from '../../components/records/history/ResultFormSheet';
import { EditablePerformanceRow } from '../../components/records/performances/EditablePerformanceRow';
import {
  formatOccasion,
  formatSeriesName,
} from '../../components/records/performances/formatPerformance';
import { useComparator } from '../../components/records/performances/useComparator';
import { useFormatSubject } from '../../components/records/performances/useFormatSubject';
import { RecordListScreen } from '../../components/records/RecordListScreen';
import { listSubjectIds } from '../../data/records/defaults';
import { getYear } from '../../domain/dates';
import { isCompetitionBest } from '../../domain/records/bests';
import { getSubjectId } from '../../domain/records/performances';
import { calculateProgressions } from '../../domain/records/progression';
import type { HistoryResult } from '../../domain/records/types';
import { useCollection } from '../../hooks/useCollection';
import { t } from '../../i18n';

export function ProgressionScreen() {
  const profile = useCollection('profile');
  const history = useCollection('historyResults');
  const bests = useCollection('bests');
  const comparator = useComparator();
  const formatSubject = useFormatSubject();
  const [selection, setSelection] = useState<{ subjectId?: string; seriesKey?: string }>({});

  const records = useMemo(() => [...history, ...bests.filter(isCompetitionBest)], [history, bests]);
  const subjectIds = useMemo(() => listSubjectIds(records, profile), [records, profile]);
  const subjectId = subjectIds.find((id) => id === selection.subjectId) ?? subjectIds[0];

  const subjectRecords = records.filter((record) => getSubjectId(record) === subjectId);
  const progressions = calculateProgressions(subjectRecords, comparator);
  const progression =
    progressions.find(({ seriesKey }) => seriesKey === selection.seriesKey) ?? progressions[0];

  function showAddedResult(result: HistoryResult) {
    setSelection({ subjectId: getSubjectId(result), seriesKey: comparator.getSeriesKey(result) });
  }

  const filters = progression && (
    <>
      <ChipGroup
        label={t('records.fields.subject')}
        options={subjectIds.map((id) => ({
          value: id,
          label: formatSubject(id),
          testID: `subject-${id}`,
        }))}
        value={subjectId ?? null}
        onChange={(id) => setSelection({ subjectId: id })}
      />
      {progressions.length > 1 && (
        <ChipGroup
          key={subjectId}
          label={t('records.fields.ageGroup')}
          options={progressions.map((series) => ({
            value: series.seriesKey,
            label: formatSeriesName(series, profile),
          }))}
          value={progression.seriesKey}
          onChange={(seriesKey) => setSelection({ subjectId, seriesKey })}
        />
      )}
    </>
  );

  return (
    <RecordListScreen
      tab="progression"
      addSheet={<ResultFormSheet subjectId={subjectId} onSave={showAddedResult} />}
      filterKey={progression?.seriesKey}
      filters={filters}
      header={progression && <ProgressionCard progression={progression} />}
      sections={[{ key: 'years', data: orderBy(progression?.yearBests, 'date', 'desc') }]}
      renderRow={(record) => (
        <EditablePerformanceRow
          record={record}
          title={String(getYear(record.date))}
          subtitle={formatOccasion(record)}
          valueColor={record === progression?.best ? 'accentText' : 'text'}
        />
      )}
      footer={
        progression && (
          <Text variant="caption" color="muted" align="center">
            {t('records.progression.note')}
          </Text>
        )
      }
    />
  );
}
