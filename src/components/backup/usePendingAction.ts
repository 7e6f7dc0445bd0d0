import { useState } from 'react';

/** Tracks whether `action`, which must handle its own errors, is in progress. */
export function usePendingAction(action: () => Promise<void>) {
  const [isPending, setIsPending] = useState(false);

  function startAction() {
    setIsPending(true);
    void action().finally(() => setIsPending(false));
  }

  return [isPending, startAction] as const;
}
