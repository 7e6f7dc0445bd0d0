import { memo } from 'react';
import { isBest, type Best, type HistoryResult } from '../../../domain/records/types';
import { useOpenSheet } from '../../../hooks/useSheet';
import { BestFormSheet } from '../bests/BestFormSheet';
import { ResultFormSheet } from '../history/ResultFormSheet';
import { PerformanceRow, type PerformanceRowProps } from './PerformanceRow';

type EditablePerformanceRowProps = Omit<PerformanceRowProps, 'performance' | 'onPress'> & {
  record: Best | HistoryResult;
};

/** Opens the form of `record` when pressed. */
export const EditablePerformanceRow = memo(function EditablePerformanceRow({
  record,
  ...rowProps
}: EditablePerformanceRowProps) {
  const openSheet = useOpenSheet();
  const formSheet = isBest(record) ? (
    <BestFormSheet best={record} />
  ) : (
    <ResultFormSheet result={record} />
  );
  return <PerformanceRow {...rowProps} performance={record} onPress={() => openSheet(formSheet)} />;
});
