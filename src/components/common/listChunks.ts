import chunk from 'lodash/chunk';

export const CHUNK_ROW_COUNT = 5;
/** For `maxToRenderPerBatch`, whose default would mount 50 rows in one commit. */
export const BATCH_CHUNK_COUNT = 2;

export type ListSection<T> = { key: string; title?: string; data: readonly T[] };

/** Consecutive rows of one section. `isFirst` and `isLast` refer to that section. */
export type ListChunk<T> = {
  key: string;
  section: ListSection<T>;
  items: T[];
  isFirst: boolean;
  isLast: boolean;
};

export function splitIntoChunks<T>(sections: ListSection<T>[]): ListChunk<T>[] {
  return sections.flatMap((section) =>
    chunk(section.data, CHUNK_ROW_COUNT).map((items, index, sectionChunks) => ({
      key: `${section.key}:${index}`,
      section,
      items,
      isFirst: index === 0,
      isLast: index === sectionChunks.length - 1,
    })),
  );
}

/** Returns how many leading `chunks` hold the first `rowCount` rows. A title counts as a row. */
export function countLeadingChunks<T>(chunks: ListChunk<T>[], rowCount: number): number {
  let remainingCount = rowCount;
  for (const [index, { section, items, isFirst }] of chunks.entries()) {
    if (remainingCount <= 0) return index;
    remainingCount -= items.length + (isFirst && section.title ? 1 : 0);
  }
  return chunks.length;
}
