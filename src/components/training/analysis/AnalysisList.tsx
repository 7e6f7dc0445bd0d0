import { memo } from 'react';
import { analyzeRun } from '../../../domain/training/analyzeRun';
import type { RunSplit } from '../../../domain/training/types';
import { t } from '../../../i18n';
import { EmptyState } from '../../common/EmptyState';
import { Notice } from '../../common/Notice';
import { VirtualList } from '../../common/VirtualList';
import { AnalysisSummary } from './AnalysisSummary';
import { SplitRow } from './SplitRow';

type AnalysisListProps = { splits: RunSplit[]; onEdit: (index: number) => void };

/** The analysis of `splits`, followed by one row for each. */
export const AnalysisList = memo(function AnalysisList({ splits, onEdit }: AnalysisListProps) {
  const analysis = analyzeRun(splits);
  const rows = splits.map((split, index) => ({ id: String(index), split, index }));
  const summary = analysis ? (
    <AnalysisSummary analysis={analysis} />
  ) : (
    <Notice message={t('training.analysis.needsMore')} />
  );

  return (
    <VirtualList
      sections={[{ key: 'splits', data: rows }]}
      header={splits.length > 0 ? summary : undefined}
      renderRow={({ split, index }) => (
        <SplitRow split={split} index={index} analysis={analysis} onPress={() => onEdit(index)} />
      )}
      emptyState={
        <EmptyState
          icon="analytics"
          title={t('training.analysis.empty.title')}
          message={t('training.analysis.empty.message')}
        />
      }
    />
  );
});
