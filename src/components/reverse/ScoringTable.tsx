import { memo } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { formatDelta, formatMark } from '../../domain/marks/formatMark';
import { findRequiredImperialText } from '../../domain/marks/imperial';
import type { Mark } from '../../domain/marks/types';
import { scoreMark, type ScoringParameters } from '../../domain/scoring/scoreMark';
import { buildScoringTable, type ScoringTableRow } from '../../domain/scoring/scoringTable';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatRowName } from '../../i18n/formatEquipment';
import { spacing } from '../../theme/tokens';
import { Inset } from '../common/Layout';
import { ListCard } from '../common/ListCard';
import { TABLE_ROW_HEIGHT, TableHeader, TableRow } from '../common/TableRow';
import { WindowedList } from '../common/WindowedList';
import { Sheet } from '../sheets/Sheet';

const PREVIEW_RADIUS = 2;
const SHEET_RADIUS = 60;
/** The number of rows above the result when the sheet opens. */
const LEADING_ROW_COUNT = 5;

type ScoringTableProps = { centerMark: Mark; parameters: ScoringParameters; isHandTimed: boolean };

function ScoringHeader({ parameters }: ScoringTableProps) {
  const units = useProfile((profile) => profile.units);
  const hasImperialColumn = units === 'imperial' && parameters.discipline.kind !== 'track';
  return (
    <TableHeader
      labels={[
        t('calculator.columns.mark'),
        ...(hasImperialColumn ? [t('marks.keypad.imperial')] : []),
        t('reverse.change'),
        t('calculator.columns.points'),
      ]}
    />
  );
}

const ScoringRow = memo(function ScoringRow({
  mark,
  points,
  centerMark,
  parameters,
  isHandTimed,
  style,
}: ScoringTableProps & ScoringTableRow & Pick<ViewProps, 'style'>) {
  const units = useProfile((profile) => profile.units);
  const imperialText = findRequiredImperialText(mark, parameters.discipline, units);
  const isResult = mark === centerMark;
  return (
    <TableRow
      testID="scoring-row"
      style={style}
      color={isResult ? 'accentText' : 'text'}
      cells={[
        formatMark(mark, parameters.discipline.kind, isHandTimed),
        ...(imperialText ? [imperialText] : []),
        isResult ? '' : formatDelta(points - scoreMark(centerMark, parameters, isHandTimed)),
        String(points),
      ]}
    />
  );
});

export function ScoringTablePreview(props: ScoringTableProps) {
  const rows = buildScoringTable(
    props.centerMark,
    PREVIEW_RADIUS,
    props.parameters,
    props.isHandTimed,
  );
  return (
    <ListCard>
      <ScoringHeader {...props} />
      {rows.map((row, index) => (
        <ScoringRow key={index} {...props} {...row} />
      ))}
    </ListCard>
  );
}

const SheetRow = styled(ScoringRow)<{ $isResult: boolean }>`
  padding: 0 ${spacing.lg}px;
  background-color: ${({ theme, $isResult }) => theme.colors[$isResult ? 'accentTint' : 'card']};
`;

export function ScoringTableSheet(props: ScoringTableProps) {
  const rows = buildScoringTable(
    props.centerMark,
    SHEET_RADIUS,
    props.parameters,
    props.isHandTimed,
  );
  const resultIndex = rows.findIndex(({ mark }) => mark === props.centerMark);

  return (
    <Sheet
      title={t('reverse.table')}
      subtitle={formatRowName(props.parameters)}
      isScrollable={false}
    >
      <Inset>
        <ScoringHeader {...props} />
      </Inset>
      <WindowedList
        data={rows}
        keyExtractor={({ mark }) => String(mark)}
        renderItem={({ item, index }) => (
          <SheetRow {...props} {...item} $isResult={index === resultIndex} />
        )}
        getItemLayout={(_rows, index) => ({
          index,
          length: TABLE_ROW_HEIGHT,
          offset: index * TABLE_ROW_HEIGHT,
        })}
        initialScrollIndex={Math.max(0, resultIndex - LEADING_ROW_COUNT)}
        initialNumToRender={16}
      />
    </Sheet>
  );
}
