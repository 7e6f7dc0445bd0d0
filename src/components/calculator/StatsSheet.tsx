import round from 'lodash/round';
import type { CombinedEvent } from '../../domain/events/types';
import { calculateStats } from '../../domain/scorecard/calculateStats';
import type { ScoredRow } from '../../domain/scorecard/summarizeScorecard';
import { useDraft } from '../../hooks/useDraft';
import { useCloseSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatRowName } from '../../i18n/formatEquipment';
import { ShareBar } from '../charts/ShareBar';
import { EmptyState } from '../common/EmptyState';
import { ColumnCard, EqualColumns } from '../common/EqualColumns';
import { Row, Stack } from '../common/Layout';
import { Section } from '../common/Section';
import { StatRow } from '../common/StatRow';
import { Text } from '../common/Text';
import { Sheet } from '../sheets/Sheet';

type ExtremeCardProps = {
  label: string;
  tone: 'positive' | 'negative';
  points: number;
  rows: ScoredRow[];
};

function ExtremeCard({ label, tone, points, rows }: ExtremeCardProps) {
  const names = rows
    .filter((row) => row.points === points)
    .map((row) => formatRowName(row.parameters));
  return (
    <ColumnCard testID={`stats-${tone}`} $tone={tone} accessible>
      <Text variant="label" color={tone}>
        {label}
      </Text>
      <Text variant="stat" isNumeric>
        {points}
      </Text>
      <Text variant="caption" color="muted">
        {names.join(', ')}
      </Text>
    </ColumnCard>
  );
}

export function StatsSheet({ event }: { event: CombinedEvent }) {
  const closeSheet = useCloseSheet();
  const { rows } = useDraft(event).summary;
  const stats = calculateStats(rows);

  if (!stats) {
    return (
      <Sheet title={t('calculator.stats.title')}>
        <EmptyState
          icon="stats-chart"
          title={t('calculator.stats.empty.title')}
          message={t('calculator.stats.empty.message')}
          action={{ label: t('calculator.enterMarks'), onPress: closeSheet }}
        />
      </Sheet>
    );
  }
  const axisMaximum = stats.groupShares.some(({ share }) => share > 0.5) ? 1 : 0.5;

  return (
    <Sheet title={t('calculator.stats.title')}>
      <Stack $gap="lg">
        <StatRow
          stats={(['mean', 'median', 'standardDeviation'] as const).map((name) => ({
            label: t(`calculator.stats.${name}`),
            value: String(round(stats[name], 1)),
            testID: `stats-${name}`,
          }))}
        />
        <EqualColumns>
          <ExtremeCard
            label={t('calculator.highest')}
            tone="positive"
            points={stats.maximum}
            rows={rows}
          />
          <ExtremeCard
            label={t('calculator.lowest')}
            tone="negative"
            points={stats.minimum}
            rows={rows}
          />
        </EqualColumns>
        <Section title={t('calculator.stats.share')}>
          <Stack $gap="md">
            {stats.groupShares.map(({ group, points, share }) => (
              <Stack key={group} testID={`stats-${group}`} $gap="xs" accessible>
                <Row $justify="space-between">
                  <Text weight="bold">{t(`marks.groups.${group}`)}</Text>
                  {points === null ? (
                    <Text color="muted">{t('calculator.stats.notScored')}</Text>
                  ) : (
                    <Text color="muted">
                      {points} · <Text weight="bold">{Math.round(share * 100)}%</Text>
                    </Text>
                  )}
                </Row>
                <ShareBar fraction={share / axisMaximum} color={group} />
              </Stack>
            ))}
          </Stack>
        </Section>
      </Stack>
    </Sheet>
  );
}
