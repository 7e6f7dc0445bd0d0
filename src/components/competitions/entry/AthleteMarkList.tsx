import { createContext, memo, useCallback, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import styled from 'styled-components/native';
import type { Athlete } from '../../../domain/competition/types';
import type { EntryState } from '../../../domain/marks/entryState';
import { spacing } from '../../../theme/tokens';
import { Text } from '../../common/Text';
import { AthleteMarkRow, type SharedRowProps } from './AthleteMarkRow';
import { useScrollToActiveItem } from './useScrollToActiveItem';

type ActiveInput = Pick<EntryState, 'activeIndex' | 'input'>;

type AthleteMarkListProps = SharedRowProps &
  ActiveInput & { starters: Athlete[]; withdrawnCount: number };

/** The height of a `MarkRow` with one line of title and one of detail. */
const ESTIMATED_ROW_HEIGHT = 49;

/** Passes the input around the list instead of through it, so that typing does not re-render it. */
const ActiveInputContext = createContext<ActiveInput>({ activeIndex: null, input: null });

const FooterText = styled(Text)`
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

function ListItem(props: SharedRowProps & { athlete: Athlete; index: number }) {
  const { activeIndex, input } = useContext(ActiveInputContext);
  const isActive = props.index === activeIndex;
  return <AthleteMarkRow {...props} isActive={isActive} input={isActive ? input : null} />;
}

const List = memo(function List({
  starters,
  withdrawnCount,
  activeIndex,
  eventId,
  editionId,
  handTimedDisciplineIds,
  rowIndex,
  onSelect,
}: Omit<AthleteMarkListProps, 'input'>) {
  const { t } = useTranslation();
  const { listProps, setItemHeight } = useScrollToActiveItem(
    starters,
    activeIndex,
    ESTIMATED_ROW_HEIGHT,
  );

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Athlete>) => (
      <View onLayout={({ nativeEvent }) => setItemHeight(item.id, nativeEvent.layout.height)}>
        <ListItem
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
    [editionId, eventId, handTimedDisciplineIds, onSelect, rowIndex, setItemHeight],
  );

  return (
    <FlatList
      {...listProps}
      data={starters}
      renderItem={renderItem}
      initialNumToRender={8}
      windowSize={3}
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

export function AthleteMarkList({ input, ...listProps }: AthleteMarkListProps) {
  const { activeIndex } = listProps;
  const activeInput = useMemo(() => ({ activeIndex, input }), [activeIndex, input]);
  return (
    <ActiveInputContext value={activeInput}>
      <List {...listProps} />
    </ActiveInputContext>
  );
}
