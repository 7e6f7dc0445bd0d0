/** Replaces `elements[index]`, appending if `index` is the length and deleting if `element` is null. */
export function replaceElement<T>(elements: T[], index: number, element: T | null): T[] {
  return element === null ? elements.toSpliced(index, 1) : elements.toSpliced(index, 1, element);
}
