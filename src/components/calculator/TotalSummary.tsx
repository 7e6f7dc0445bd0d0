import { memo } from 'react';
import styled from 'styled-components/native';
import type { CombinedEvent } from '../../domain/events/types';
import { formatDelta } from '../../domain/marks/formatMark';
import type { ScorecardSummary } from '../../domain/scorecard/summarizeScorecard';
import { useAnnounceChange } from '../../hooks/useAnnounceChange';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatText';
import { spacing } from '../../theme/tokens';
import { Row, Stack } from '../common/Layout';
import type { Stat } from '../common/StatRow';
import { Text } from '../common/Text';
import { ProgressBar } from './ProgressBar';

type TotalSummaryProps = { event: CombinedEvent; summary: ScorecardSummary; isCompact: boolean };

const WrappingRow = styled(Row)`
  flex-wrap: wrap;
  column-gap: ${spacing.sm}px;
`;

function Figure({ label, value, color, testID, isCompact }: Stat & { isCompact: boolean }) {
  return (
    <Stack accessible $align="flex-end">
      <Text variant="label" allowFontScaling={!isCompact}>
        {label}
      </Text>
      <Text
        testID={testID}
        variant={isCompact ? 'heading' : 'title'}
        weight="extraBold"
        color={color}
        isNumeric
      >
        {value}
      </Text>
    </Stack>
  );
}

export const TotalSummary = memo(function TotalSummary({
  event,
  summary,
  isCompact,
}: TotalSummaryProps) {
  const { rows, total, doneCount, isWithdrawn, targetTotal, projectedTotal, untargetedCount } =
    summary;
  useAnnounceChange(t('calculator.share.total', { total }));
  const hasProjection = summary.remainingRows.length > 0 && rows.some((row) => row.target);
  const progress = isWithdrawn
    ? 'DNF'
    : t('calculator.progress', { doneCount, rowCount: rows.length });
  // A shortfall is not a deficit while rows without a target can still make it up.
  const shortfallColor = untargetedCount > 0 ? 'text' : 'negative';

  return (
    <Stack $gap="xs">
      <WrappingRow $align="flex-end" $justify="space-between">
        <Stack accessible>
          {!isCompact && (
            <Text variant="label">{joinDetails(t('calculator.total'), progress)}</Text>
          )}
          <Row $gap="sm">
            <Text testID="total-points" variant={isCompact ? 'display' : 'hero'} isNumeric>
              {total}
            </Text>
            <Stack>
              {isCompact && (
                <Text variant="label" allowFontScaling={false}>
                  {progress}
                </Text>
              )}
              {event.scoringStatus === 'estimated' && (
                <Text variant="label" color="accentText">
                  {t('calculator.estimated')}
                </Text>
              )}
            </Stack>
          </Row>
        </Stack>
        <Row $gap="md">
          {hasProjection && (
            <Figure
              testID="projected-total"
              label={t('calculator.projected')}
              value={String(projectedTotal)}
              isCompact={isCompact}
            />
          )}
          {targetTotal !== null && (
            <Figure
              testID="target-delta"
              label={t('calculator.targets.figure', { targetTotal })}
              value={formatDelta(projectedTotal - targetTotal)}
              color={projectedTotal < targetTotal ? shortfallColor : 'positive'}
              isCompact={isCompact}
            />
          )}
        </Row>
      </WrappingRow>
      <ProgressBar rows={rows} />
      {(hasProjection || targetTotal !== null) && untargetedCount > 0 && (
        <Text variant="micro" color="muted" align="right">
          {t('calculator.untargeted', { count: untargetedCount })}
        </Text>
      )}
    </Stack>
  );
});
