import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { AnalysisList } from '../../components/training/analysis/AnalysisList';
import { useSplitActions } from '../../components/training/analysis/useSplitActions';
import { formatDistance } from '../../components/training/formatSession';
import { formatTime } from '../../domain/marks/formatMark';
import { analyzeRun } from '../../domain/training/analyzeRun';
import { MAX_SPLIT_COUNT } from '../../domain/training/limits';
import { useCollection } from '../../hooks/useCollection';
import { useOpenSheet, useTopSheetId } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatText';

export function RunAnalysisScreen() {
  const openSheet = useOpenSheet();
  const splits = useCollection('runSplits');
  const { editSplit, importStopwatchRun, setAllDistances, clearSplits } = useSplitActions();
  const analysis = analyzeRun(splits);
  const isEmpty = splits.length === 0;

  // The list keeps its splits while a sheet covers it, so that typing does not redraw the chart.
  const isCovered = useTopSheetId() !== null;
  const [listedSplits, setListedSplits] = useState(splits);
  if (!isCovered && listedSplits !== splits) setListedSplits(splits);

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
      <AnalysisList splits={listedSplits} onEdit={editSplit} />
    </Screen>
  );
}
