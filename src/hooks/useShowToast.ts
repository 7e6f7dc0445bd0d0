import { useStores } from './useStores';

export function useShowToast() {
  return useStores().toast.showToast;
}
