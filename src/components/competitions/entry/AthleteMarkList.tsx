import { memo, useCallback } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';
import styled from 'styled-components/native';
import type { Athlete } from '../../../domain/competition/types';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { Text } from '../../common/Text';
import { WindowedList } from '../../common/WindowedList';
import { AthleteMarkRow, type SharedRowProps } from './AthleteMarkRow';
import { useScrollToActiveItem } from './useScrollToActiveItem';

type AthleteMarkListProps = SharedRowProps & {
  starters: Athlete[];
  withdrawnCount: number;
  activeIndex: number | null;
};

/** The height of a `MarkRow` with one line of title and one of detail. */
const ESTIMATED_ROW_HEIGHT = 49;

const FooterText = styled(Text)`
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

export const AthleteMarkList = memo(function AthleteMarkList({
  starters,
  withdrawnCount,
  activeIndex,
  eventId,
  editionId,
  handTimedDisciplineIds,
  rowIndex,
  entryStore,
  onSelect,
}: AthleteMarkListProps) {
  const { listProps, setItemHeight } = useScrollToActiveItem(
    starters,
    activeIndex,
    ESTIMATED_ROW_HEIGHT,
  );

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Athlete>) => (
      <View onLayout={({ nativeEvent }) => setItemHeight(item.id, nativeEvent.layout.height)}>
        <AthleteMarkRow
          entryStore={entryStore}
          athlete={item}
          index={index}
          eventId={eventId}
          editionId={editionId}
          handTimedDisciplineIds={handTimedDisciplineIds}
          rowIndex={rowIndex}
          onSelect={onSelect}
        />
      </View>
    ),
    [editionId, entryStore, eventId, handTimedDisciplineIds, onSelect, rowIndex, setItemHeight],
  );

  return (
    <WindowedList
      {...listProps}
      data={starters}
      renderItem={renderItem}
      initialNumToRender={8}
      ListFooterComponent={
        withdrawnCount > 0 ? (
          <FooterText variant="caption" color="muted" align="center">
            {t('competitions.marks.withdrawn', { count: withdrawnCount })}
          </FooterText>
        ) : null
      }
    />
  );
});
