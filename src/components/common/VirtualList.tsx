import { memo, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import type { Identified } from '../../domain/lists';
import { spacing } from '../../theme/tokens';
import { ListCardItem } from './ListCard';
import { Text } from './Text';

export type ListSection<T> = { key: string; title?: string; data: readonly T[] };

type VirtualListProps<T> = {
  /** Each non-empty section is drawn as one card. */
  sections: ListSection<T>[];
  renderRow: (item: T, section: ListSection<T>) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  testID?: string;
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { paddingBottom: spacing.md },
  footer: { paddingBottom: spacing.lg },
});

const SectionTitle = styled(Text)`
  padding-bottom: ${spacing.sm}px;
`;

const SectionGap = styled.View`
  height: ${spacing.lg}px;
`;

type CellProps<T> = Pick<VirtualListProps<T>, 'renderRow'> & {
  item: T;
  index: number;
  section: ListSection<T>;
};

function Cell<T>({ item, index, section, renderRow }: CellProps<T>) {
  return (
    <ListCardItem index={index} itemCount={section.data.length}>
      {renderRow(item, section)}
    </ListCardItem>
  );
}

// SectionList calls `renderItem` for every mounted row whenever it adds a batch.
const MemoizedCell = memo(Cell) as typeof Cell;

/** The scrolling content of a `Screen` or `Sheet` whose `isScrollable` is false. */
export function VirtualList<T extends Identified>({
  sections,
  renderRow,
  header,
  footer,
  emptyState,
  testID,
}: VirtualListProps<T>) {
  return (
    <SectionList<T, ListSection<T>>
      testID={testID}
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index, section }) => (
        <MemoizedCell item={item} index={index} section={section} renderRow={renderRow} />
      )}
      renderSectionHeader={({ section }) =>
        section.title ? (
          <SectionTitle variant="label" role="heading">
            {section.title}
          </SectionTitle>
        ) : null
      }
      renderSectionFooter={() => <SectionGap />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      windowSize={3}
    />
  );
}
