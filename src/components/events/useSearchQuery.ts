import { useCallback, useDeferredValue, useState } from 'react';

/**
 * Holds the `text` of a search field. `query` is its deferred, trimmed value: a memoized list that
 * takes it renders after the key press, and keying the list by it resets the scroll offset.
 */
export function useSearchQuery() {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const clearText = useCallback(() => setText(''), []);
  return { text, setText, query, clearText };
}
