import { getElement } from '../../../domain/lists';
import { formatTime } from '../../../domain/marks/formatMark';
import type { RunAnalysis } from '../../../domain/training/analyzeRun';
import { createSplitDiscipline } from '../../../domain/training/runSplits';
import type { RunSplit } from '../../../domain/training/types';
import { t } from '../../../i18n';
import { formatRangeWarning } from '../../../i18n/formatRangeWarning';
import { joinDetails } from '../../../i18n/formatText';
import { ListRow } from '../../common/ListRow';
import { NumberBadge } from '../../common/NumberBadge';
import { Text } from '../../common/Text';
import { formatDistance } from '../formatSession';
import { findExtreme } from './describeAnalysis';

type SplitRowProps = {
  split: RunSplit;
  index: number;
  analysis: RunAnalysis | null;
  onPress: () => void;
};

export function SplitRow({ split, index, analysis, onPress }: SplitRowProps) {
  const extreme = analysis && findExtreme(analysis, index);
  const paceText =
    analysis &&
    split.distanceM !== analysis.paceDistanceM &&
    t('training.analysis.pace', {
      pace: formatTime(getElement(analysis.paces, index)),
      distance: formatDistance(analysis.paceDistanceM),
    });

  return (
    <ListRow
      testID={`split-${index}`}
      title={formatDistance(split.distanceM)}
      subtitle={joinDetails(
        formatRangeWarning(split.time, createSplitDiscipline(split.distanceM)),
        extreme && t(`training.analysis.${extreme.name}`),
        paceText,
      )}
      leading={<NumberBadge number={index + 1} color={extreme?.color ?? 'muted'} />}
      trailing={
        <Text variant="heading" weight="extraBold" color={extreme?.color} isNumeric>
          {formatTime(split.time)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
