import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { CollectionName, CollectionValues } from '../storage/collections';
import { useCollectionStore } from './useCollection';

/**
 * Like `useCollection`, but a covered screen renders a change only once it is focused again. Use
 * it for collections that a screen above changes on a key press.
 */
export function useCollectionWhileFocused<Name extends CollectionName>(
  name: Name,
): CollectionValues[Name] {
  const navigation = useNavigation();
  const store = useCollectionStore(name);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => store.getState().value);
}
