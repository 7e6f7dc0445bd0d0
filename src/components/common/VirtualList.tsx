import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import type { Identified } from '../../domain/lists';
import { spacing } from '../../theme/tokens';
import { ListCard } from './ListCard';
import {
  BATCH_CHUNK_COUNT,
  countLeadingChunks,
  splitIntoChunks,
  type ListChunk,
  type ListSection,
} from './listChunks';
import { Text } from './Text';
import { WindowedList } from './WindowedList';

const INITIAL_ROW_COUNT = 10;

type VirtualListProps<T> = {
  /** Each non-empty section is drawn as one card. */
  sections: ListSection<T>[];
  /** If its identity is stable, a change of `sections` renders only the new rows. */
  renderRow: (item: T, sectionKey: string) => ReactElement;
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

type RowViewProps<T> = Pick<VirtualListProps<T>, 'renderRow'> & { item: T; sectionKey: string };

function RowView<T>({ item, sectionKey, renderRow }: RowViewProps<T>) {
  return renderRow(item, sectionKey);
}

const MemoizedRowView = memo(RowView) as typeof RowView;

type ChunkViewProps<T> = Pick<VirtualListProps<T>, 'renderRow'> & { chunk: ListChunk<T> };

function ChunkView<T extends Identified>({ chunk, renderRow }: ChunkViewProps<T>) {
  const { section, items, isFirst, isLast } = chunk;
  return (
    <>
      {isFirst && section.title ? (
        <SectionTitle variant="label" role="heading">
          {section.title}
        </SectionTitle>
      ) : null}
      <ListCard hasTopEdge={isFirst} hasBottomEdge={isLast}>
        {items.map((item) => (
          <MemoizedRowView
            key={item.id}
            item={item}
            sectionKey={section.key}
            renderRow={renderRow}
          />
        ))}
      </ListCard>
      {isLast && <SectionGap />}
    </>
  );
}

const MemoizedChunkView = memo(ChunkView) as typeof ChunkView;

/**
 * The scrolling content of a `Screen` or `Sheet` whose `isScrollable` is false. `FlatList` wraps and
 * measures each of its items, so an item is a chunk of rows.
 */
export function VirtualList<T extends Identified>({
  sections,
  renderRow,
  header,
  footer,
  emptyState,
  testID,
}: VirtualListProps<T>) {
  const chunks = splitIntoChunks(sections);
  return (
    <WindowedList
      testID={testID}
      data={chunks}
      renderItem={({ item }) => <MemoizedChunkView chunk={item} renderRow={renderRow} />}
      initialNumToRender={Math.max(1, countLeadingChunks(chunks, INITIAL_ROW_COUNT))}
      maxToRenderPerBatch={BATCH_CHUNK_COUNT}
      // Android clips by default, which detaches a focused field in `header` once it scrolls out.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    />
  );
}
