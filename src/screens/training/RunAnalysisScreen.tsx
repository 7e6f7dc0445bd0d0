import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { VirtualList } from '../../components/common/VirtualList';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { AnalysisSummary } from '../../components/training/analysis/AnalysisSummary';
import { SplitRow } from '../../components/training/analysis/SplitRow';
import { useSplitActions } from '../../components/training/analysis/useSplitActions';
import { formatDistance } from '../../components/training/formatSession';
import { formatTime } from '../../domain/marks/formatMark';
import { analyzeRun } from '../../domain/training/analyzeRun';
import { MAX_SPLIT_COUNT } from '../../domain/training/limits';
import { useCollection } from '../../hooks/useCollection';
import { useOpenSheet } from '../../hooks/useSheet';
import { joinDetails } from '../../i18n/formatText';

export function RunAnalysisScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const splits = useCollection('runSplits');
  const { editSplit, importStopwatchRun, setAllDistances, clearSplits } = useSplitActions();
  const analysis = analyzeRun(splits);
  const isEmpty = splits.length === 0;

  const menuSheet = (
    <MenuSheet
      title={t('training.analysis.title')}
      items={[
        {
          testID: 'splits-import',
          icon: 'stopwatch-outline',
          title: t('training.analysis.stopwatch.action'),
          onPress: importStopwatchRun,
        },
        {
          testID: 'splits-set-distance',
          icon: 'resize-outline',
          title: t('training.analysis.setDistances'),
          onPress: setAllDistances,
        },
        {
          testID: 'splits-clear',
          icon: 'trash-outline',
          title: t('training.analysis.clear'),
          isDestructive: true,
          onPress: clearSplits,
        },
      ]}
    />
  );
  const menuAction = {
    testID: 'analysis-menu',
    icon: 'ellipsis-horizontal',
    label: t('common.more'),
    onPress: () => openSheet(menuSheet),
  } as const;

  const footer = (
    <>
      {isEmpty && (
        <Button
          testID="splits-import"
          variant="secondary"
          icon="stopwatch-outline"
          label={t('training.analysis.stopwatch.action')}
          onPress={importStopwatchRun}
        />
      )}
      <Button
        testID="splits-add"
        icon="keypad-outline"
        label={t(isEmpty ? 'training.analysis.enter' : 'training.analysis.add')}
        disabled={splits.length === MAX_SPLIT_COUNT}
        onPress={() => editSplit(splits.length)}
      />
    </>
  );

  const summary = analysis ? (
    <AnalysisSummary analysis={analysis} />
  ) : (
    <Notice message={t('training.analysis.needsMore')} />
  );

  return (
    <Screen
      title={t('training.analysis.title')}
      subtitle={
        analysis
          ? joinDetails(formatDistance(analysis.totalDistanceM), formatTime(analysis.totalTime))
          : undefined
      }
      actions={isEmpty ? undefined : [menuAction]}
      footer={footer}
      isScrollable={false}
    >
      <VirtualList
        sections={[
          {
            key: 'splits',
            data: splits.map((split, index) => ({ id: String(index), split, index })),
          },
        ]}
        header={isEmpty ? undefined : summary}
        renderRow={({ split, index }) => (
          <SplitRow
            split={split}
            index={index}
            analysis={analysis}
            onPress={() => editSplit(index)}
          />
        )}
        emptyState={
          <EmptyState
            icon="analytics"
            title={t('training.analysis.empty.title')}
            message={t('training.analysis.empty.message')}
          />
        }
      />
    </Screen>
  );
}
