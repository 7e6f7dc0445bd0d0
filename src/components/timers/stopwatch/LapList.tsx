import { memo } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { formatStopwatchTime, listLaps, type Lap } from '../../../domain/timers/stopwatch';
import { t } from '../../../i18n';
import { getColor } from '../../../theme/colors';
import { Row } from '../../common/Layout';
import { Text } from '../../common/Text';
import { WindowedList } from '../../common/WindowedList';

const EXTREME_COLORS = { fastest: 'positive', slowest: 'negative' } as const;

const styles = StyleSheet.create({ list: { flex: 1 } });

const Line = styled(Row)`
  min-height: 38px;
`;

const BorderedLine = styled(Line)`
  border-top-width: 1px;
  border-color: ${getColor('border')};
`;

const Cell = styled(Text).attrs({ maxFontSizeMultiplier: 1.15, isNumeric: true })``;

const ExtremeCell = styled(Cell)`
  flex-shrink: 1;
`;

const TimeCell = styled(Cell)`
  flex-grow: 1;
`;

const TotalCell = styled(Cell)`
  min-width: 84px;
`;

export function LapHeader() {
  return (
    <Line $gap="sm" accessible>
      <Cell variant="label">{t('timers.stopwatch.lap')}</Cell>
      <TimeCell variant="label" align="right">
        {t('timers.stopwatch.time')}
      </TimeCell>
      <TotalCell variant="label" align="right">
        {t('timers.stopwatch.total')}
      </TotalCell>
    </Line>
  );
}

export const LapRow = memo(function LapRow({ lapNumber, lapMs, totalMs, extreme }: Lap) {
  const color = extreme ? EXTREME_COLORS[extreme] : 'text';
  return (
    <BorderedLine testID={`lap-${lapNumber}`} $gap="sm" accessible>
      <Cell color="muted">{t('timers.stopwatch.lapNumber', { lapNumber })}</Cell>
      {extreme && (
        <ExtremeCell variant="label" color={color} numberOfLines={1} allowFontScaling={false}>
          {t(`timers.stopwatch.${extreme}`)}
        </ExtremeCell>
      )}
      <TimeCell weight="bold" color={color} align="right">
        {formatStopwatchTime(lapMs)}
      </TimeCell>
      <TotalCell color="muted" align="right">
        {formatStopwatchTime(totalMs)}
      </TotalCell>
    </BorderedLine>
  );
});

/** Fills its parent with `lapsMs`, latest first. */
export function LapList({ lapsMs }: { lapsMs: number[] }) {
  return (
    <WindowedList
      data={listLaps(lapsMs).reverse()}
      keyExtractor={(lap) => String(lap.lapNumber)}
      renderItem={({ item }) => <LapRow {...item} />}
      style={styles.list}
    />
  );
}
