import styled from 'styled-components/native';
import { getElement } from '../../../domain/lists';
import { formatTime } from '../../../domain/marks/formatMark';
import type { RunAnalysis } from '../../../domain/training/analyzeRun';
import { t } from '../../../i18n';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/tokens';
import { PaceChart } from '../../charts/PaceChart';
import { Card, type CardTone } from '../../common/Card';
import { EqualColumns } from '../../common/EqualColumns';
import { Stack } from '../../common/Layout';
import { Text } from '../../common/Text';
import { formatDistance } from '../formatSession';
import { describeFade, findExtreme } from './describeAnalysis';

const CompactCard = styled(Card)`
  flex-grow: 1;
  padding: ${spacing.md}px;
`;

type FigureCardProps = {
  name: 'mean' | 'fade' | 'fastest' | 'slowest';
  value: string;
  detail: string;
  tone?: CardTone;
  color?: ColorName;
};

function FigureCard({ name, value, detail, tone, color }: FigureCardProps) {
  return (
    <CompactCard testID={`analysis-${name}`} $tone={tone} accessible>
      <Text variant="label">{t(`training.analysis.${name}`)}</Text>
      <Text
        variant={tone ? 'title' : 'stat'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        isNumeric
      >
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </CompactCard>
  );
}

export function AnalysisSummary({ analysis }: { analysis: RunAnalysis }) {
  const { paces, meanPace, fastestIndex, slowestIndex } = analysis;
  const distance = formatDistance(analysis.paceDistanceM);
  const fade = describeFade(analysis.fadePercent);

  function describeSplit(index: number) {
    return {
      value: formatTime(getElement(paces, index)),
      detail: t('training.analysis.split', { number: index + 1 }),
    };
  }

  return (
    <Stack $gap="sm">
      <EqualColumns>
        <FigureCard
          name="mean"
          value={formatTime(meanPace)}
          detail={t('training.analysis.perDistance', { distance })}
        />
        <FigureCard
          name="fade"
          value={fade.text}
          color={fade.color}
          detail={t(`training.analysis.trends.${fade.trend}`)}
        />
      </EqualColumns>
      <EqualColumns>
        <FigureCard name="fastest" tone="positive" {...describeSplit(fastestIndex)} />
        <FigureCard name="slowest" tone="negative" {...describeSplit(slowestIndex)} />
      </EqualColumns>
      <Card $gap="sm">
        <Text variant="label" role="heading">
          {t('training.analysis.chartTitle', { distance })}
        </Text>
        <PaceChart
          paces={paces}
          meanPace={meanPace}
          getHighlightColor={(index) => findExtreme(analysis, index)?.color}
          label={t('training.analysis.chartLabel', { paces: paces.map(formatTime).join(', ') })}
        />
        <Text variant="caption" color="muted">
          {t('training.analysis.chartHint')}
        </Text>
      </Card>
    </Stack>
  );
}
