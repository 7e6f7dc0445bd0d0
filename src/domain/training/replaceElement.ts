/** Replaces `elements[index]`, appending if `index` is the length and deleting if `element` is null. */
export function replaceElement<T>(elements: T[], index: number, element: T | null): T[] {
  const replacements = element === null ? [] : [element];
  return [...elements.slice(0, index), ...replacements, ...elements.slice(index + 1)];
}
