import { useStore } from 'zustand';
import type { CollectionName, CollectionValues } from '../storage/collections';
import type { CollectionStore } from '../stores/createCollectionStore';
import { useStores } from './useStores';

export function useCollectionStore<Name extends CollectionName>(
  name: Name,
): CollectionStore<CollectionValues[Name]> {
  return useStores().collections[name];
}

/** `selector` must return a primitive or a part of the value, never a new object or array. */
export function useCollectionSelector<Name extends CollectionName, Selected>(
  name: Name,
  selector: (value: CollectionValues[Name]) => Selected,
): Selected {
  return useStore(useCollectionStore(name), (state) => selector(state.value));
}

export function useCollection<Name extends CollectionName>(name: Name): CollectionValues[Name] {
  return useCollectionSelector(name, (value) => value);
}
