import type { Circuit } from '../../domain/timers/types';
import { useStartPlan } from './intervals/useStartPlan';

/** Returns a function that starts the circuit timer with `circuit` and navigates to it. */
export function useStartCircuit(): (circuit: Circuit & { name: string }) => void {
  const startPlan = useStartPlan();
  return ({ name, roundCount, stations }) =>
    startPlan({ kind: 'circuit', name, roundCount, stations });
}
