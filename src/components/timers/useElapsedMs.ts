import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { isRunning } from '../../domain/timers/checkpoint';
import type { Checkpoint } from '../../domain/timers/types';
import { useStores } from '../../hooks/useStores';

function getNextSecondMs(elapsedMs: number): number {
  return (Math.floor(elapsedMs / 1000) + 1) * 1000;
}

/**
 * Returns the elapsed time of `checkpoint`. While it runs and the screen is focused, the caller
 * re-renders at the elapsed time that `getNextRenderMs` returns, so call this in a leaf component.
 */
export function useElapsedMs(
  checkpoint: Checkpoint,
  getNextRenderMs: (elapsedMs: number) => number | undefined = getNextSecondMs,
): number {
  const { timerClock } = useStores();
  const isFocused = useIsFocused();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const elapsedMs = timerClock.getElapsedMs(checkpoint);

  useEffect(() => {
    const nextRenderMs = getNextRenderMs(elapsedMs);
    if (!isFocused || !isRunning({ checkpoint }) || nextRenderMs === undefined) return;
    const timeout = setTimeout(requestRender, nextRenderMs - timerClock.getElapsedMs(checkpoint));
    return () => clearTimeout(timeout);
  });

  return elapsedMs;
}
