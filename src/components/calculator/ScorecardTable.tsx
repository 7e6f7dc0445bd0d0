import sumBy from 'lodash/sumBy';
import { Fragment, memo } from 'react';
import styled from 'styled-components/native';
import { splitIntoDays } from '../../domain/events/splitIntoDays';
import type { CombinedEvent } from '../../domain/events/types';
import { isRowHandTimed } from '../../domain/scorecard/editScorecard';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatText';
import { spacing } from '../../theme/tokens';
import { Fill, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { POINTS_COLUMN_WIDTH } from '../marks/MarkCells';
import { MarkRowList } from '../marks/MarkRowList';
import { ScorecardRow, TARGET_COLUMN_WIDTH } from './ScorecardRow';
import type { ScorecardEntry } from './useScorecardEntry';

const HeaderRow = styled(Row)`
  padding: ${spacing.sm}px ${spacing.lg}px ${spacing.xs}px;
`;

const ColumnLabel = styled(Text).attrs({ variant: 'label', align: 'right' })<{ $width: number }>`
  min-width: ${({ $width }) => $width}px;
`;

type DayHeaderProps = { title: string; hasTargetColumn: boolean };

const DayHeader = memo(function DayHeader({ title, hasTargetColumn }: DayHeaderProps) {
  return (
    <HeaderRow $gap="sm">
      <Fill>
        <Text variant="label" role="heading">
          {title}
        </Text>
      </Fill>
      <Text variant="label">{t('calculator.columns.mark')}</Text>
      <ColumnLabel $width={POINTS_COLUMN_WIDTH}>{t('calculator.columns.points')}</ColumnLabel>
      {hasTargetColumn && (
        <ColumnLabel $width={TARGET_COLUMN_WIDTH}>{t('calculator.columns.target')}</ColumnLabel>
      )}
    </HeaderRow>
  );
});

type ScorecardTableProps = { event: CombinedEvent; scorecardEntry: ScorecardEntry };

export function ScorecardTable({ event, scorecardEntry }: ScorecardTableProps) {
  const { draft, summary, mode, keypadEntry } = scorecardEntry;

  const hasTargetColumn = mode === 'results' && summary.rows.some((row) => row.target);

  const days = splitIntoDays(event, summary.rows).map(({ dayNumber, firstIndex, rows }) => {
    const subtotal = sumBy(
      rows,
      (row) => (mode === 'results' ? row.points : row.targetPoints) ?? 0,
    );
    const title =
      event.rowCountsByDay.length === 1
        ? t('calculator.columns.discipline')
        : joinDetails(t('calculator.day', { dayNumber }), subtotal > 0 && String(subtotal));
    return { firstIndex, rows, title };
  });

  return (
    <MarkRowList>
      {days.map(({ firstIndex, rows, title }) => (
        <Fragment key={firstIndex}>
          <DayHeader title={title} hasTargetColumn={hasTargetColumn} />
          {rows.map((row, offset) => (
            <ScorecardRow
              key={offset}
              {...row}
              index={firstIndex + offset}
              mode={mode}
              hasTargetColumn={hasTargetColumn}
              isHandTimed={isRowHandTimed(draft, row.parameters.discipline)}
              entryStore={keypadEntry.entryStore}
              onSelect={keypadEntry.selectRow}
            />
          ))}
        </Fragment>
      ))}
    </MarkRowList>
  );
}
