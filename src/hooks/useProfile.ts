import type { Profile } from '../domain/profile';
import { useCollectionSelector, useCollectionStore } from './useCollection';

export function useProfile<Selected>(selector: (profile: Profile) => Selected): Selected {
  return useCollectionSelector('profile', selector);
}

export function useUpdateProfile() {
  const store = useCollectionStore('profile');
  return (changes: Partial<Profile>) => store.update((profile) => ({ ...profile, ...changes }));
}
