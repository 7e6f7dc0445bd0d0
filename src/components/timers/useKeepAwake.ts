import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';

export function useKeepAwake(isEnabled: boolean) {
  const { keepAwake } = useServices();
  useEffect(() => (isEnabled ? keepAwake.acquireLock() : undefined), [keepAwake, isEnabled]);
}
