export type Identified = { id: string };

/** Replaces the element of `records` that has `record.id`, or appends `record`. */
export function upsertRecord<T extends Identified>(records: T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function removeRecord<T extends Identified>(records: T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}

/** Returns `elements[index]`, and throws if `index` is out of bounds. */
export function getElement<T>(elements: readonly T[], index: number): T {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of bounds for length ${elements.length}`);
  }
  return element;
}
