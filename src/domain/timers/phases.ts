import sumBy from 'lodash/sumBy';
import type { IntervalPlan } from './types';

/** The duration of the `ready` phase, which precedes the first round. */
export const LEAD_IN_MS = 5000;

/** A part of one round. `index` is that of its station or interval. */
export type Step = {
  kind: 'ready' | 'interval' | 'work' | 'rest';
  index: number;
  durationMs: number;
};

/** One occurrence of a step, covering elapsed times in [`startMs`, `endMs`). */
export type Phase = Step & { roundIndex: number; startMs: number; endMs: number };

const LEAD_IN_STEP: Step = { kind: 'ready', index: 0, durationMs: LEAD_IN_MS };

function createStep(kind: Step['kind'], index: number, durationS: number): Step {
  return { kind, index, durationMs: durationS * 1000 };
}

function createPhase(step: Step, roundIndex: number, startMs: number): Phase {
  return { ...step, roundIndex, startMs, endMs: startMs + step.durationMs };
}

export function listRoundSteps(plan: IntervalPlan): Step[] {
  if (plan.kind === 'repeat') {
    return plan.intervalsS.map((durationS, index) => createStep('interval', index, durationS));
  }
  return plan.stations
    .flatMap(({ workS, restS }, index) => [
      createStep('work', index, workS),
      createStep('rest', index, restS),
    ])
    .filter((step) => step.durationMs > 0);
}

/** Excludes the lead-in, and the rest after the last station of a circuit's last round. */
export function getPlanDurationMs(plan: IntervalPlan): number {
  const steps = listRoundSteps(plan);
  const lastStep = steps.at(-1);
  const omittedMs = lastStep?.kind === 'rest' ? lastStep.durationMs : 0;
  return sumBy(steps, 'durationMs') * plan.roundCount - omittedMs;
}

/** Returns the elapsed time at which `plan` finishes. */
export function getFinishMs(plan: IntervalPlan): number {
  return LEAD_IN_MS + getPlanDurationMs(plan);
}

/** Returns the phase of `plan` at `elapsedMs`, or null once it has finished. */
export function findPhase(plan: IntervalPlan, elapsedMs: number): Phase | null {
  if (elapsedMs < LEAD_IN_MS) return createPhase(LEAD_IN_STEP, 0, 0);
  if (elapsedMs >= getFinishMs(plan)) return null;

  const steps = listRoundSteps(plan);
  const roundMs = sumBy(steps, 'durationMs');
  const roundIndex = Math.floor((elapsedMs - LEAD_IN_MS) / roundMs);
  let startMs = LEAD_IN_MS + roundIndex * roundMs;
  for (const step of steps) {
    if (elapsedMs < startMs + step.durationMs) return createPhase(step, roundIndex, startMs);
    startMs += step.durationMs;
  }
  return null;
}

/** Returns the number of intervals or stations in a round of `plan`. */
export function getItemCount(plan: IntervalPlan): number {
  return plan.kind === 'repeat' ? plan.intervalsS.length : plan.stations.length;
}
