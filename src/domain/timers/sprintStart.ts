import { measureReactionMs, MIN_REACTION_MS } from './reactionTime';
import type { SprintStartSettings } from './types';

const MARKS_DURATION_MS = 3000;
const MIN_HOLD_MS = 1200;
const MAX_HOLD_MS = 2500;

export type StartOutcome =
  | { kind: 'valid' | 'underLimit'; reactionMs: number }
  | { kind: 'beforeBeep' | 'noTouch' | 'beepFailed' };

export type StartAttempt =
  | { stage: 'idle' | 'marks' | 'set' }
  /** The beep has been requested, and its onset is not yet known. */
  | { stage: 'beep'; touchTimeMs: number | null }
  | { stage: 'go'; onsetTimeMs: number }
  | { stage: 'done'; outcome: StartOutcome };

export type SprintStartState = { attempt: StartAttempt; outcomes: StartOutcome[] };

export type SprintStartAction =
  | { type: 'start' | 'cancel' | 'timeout' | 'beepFailure' }
  | { type: 'beepOnset' | 'touch'; timeMs: number };

export const INITIAL_SPRINT_START_STATE: SprintStartState = {
  attempt: { stage: 'idle' },
  outcomes: [],
};

export function getMarksDurationMs({ isHandsFree, preparationS }: SprintStartSettings): number {
  return isHandsFree ? preparationS * 1000 : MARKS_DURATION_MS;
}

/** Maps `randomNumber` in [0, 1) to the delay between "set" and the beep. */
export function getHoldDurationMs(randomNumber: number): number {
  return Math.round(MIN_HOLD_MS + randomNumber * (MAX_HOLD_MS - MIN_HOLD_MS));
}

export function isAttemptActive({ stage }: StartAttempt): boolean {
  return stage !== 'idle' && stage !== 'done';
}

export function isFalseStart({ kind }: StartOutcome): boolean {
  return kind === 'underLimit' || kind === 'beforeBeep';
}

export function listValidReactionsMs(outcomes: StartOutcome[]): number[] {
  return outcomes.flatMap((outcome) => (outcome.kind === 'valid' ? [outcome.reactionMs] : []));
}

export function classifyStart(onsetTimeMs: number, touchTimeMs: number): StartOutcome {
  if (touchTimeMs < onsetTimeMs) return { kind: 'beforeBeep' };
  const reactionMs = measureReactionMs(onsetTimeMs, touchTimeMs);
  return { kind: reactionMs < MIN_REACTION_MS ? 'underLimit' : 'valid', reactionMs };
}

function finishAttempt(outcome: StartOutcome): StartAttempt {
  return { stage: 'done', outcome };
}

function applyTimeout(attempt: StartAttempt): StartAttempt {
  if (attempt.stage === 'marks') return { stage: 'set' };
  if (attempt.stage === 'set') return { stage: 'beep', touchTimeMs: null };
  return attempt.stage === 'go' ? finishAttempt({ kind: 'noTouch' }) : attempt;
}

function applyTouch(attempt: StartAttempt, timeMs: number): StartAttempt {
  if (attempt.stage === 'go') return finishAttempt(classifyStart(attempt.onsetTimeMs, timeMs));
  if (attempt.stage === 'beep') return { ...attempt, touchTimeMs: attempt.touchTimeMs ?? timeMs };
  return isAttemptActive(attempt) ? finishAttempt({ kind: 'beforeBeep' }) : attempt;
}

function applyBeepOnset(attempt: StartAttempt, onsetTimeMs: number): StartAttempt {
  if (attempt.stage !== 'beep') return attempt;
  if (attempt.touchTimeMs === null) return { stage: 'go', onsetTimeMs };
  return finishAttempt(classifyStart(onsetTimeMs, attempt.touchTimeMs));
}

function reduceAttempt(attempt: StartAttempt, action: SprintStartAction): StartAttempt {
  switch (action.type) {
    case 'start':
      return { stage: 'marks' };
    case 'cancel':
      return { stage: 'idle' };
    case 'timeout':
      return applyTimeout(attempt);
    case 'touch':
      return applyTouch(attempt, action.timeMs);
    case 'beepOnset':
      return applyBeepOnset(attempt, action.timeMs);
    case 'beepFailure':
      return attempt.stage === 'beep' ? finishAttempt({ kind: 'beepFailed' }) : attempt;
  }
}

export function reduceSprintStart(
  state: SprintStartState,
  action: SprintStartAction,
): SprintStartState {
  const attempt = reduceAttempt(state.attempt, action);
  if (attempt === state.attempt) return state;
  const outcomes = attempt.stage === 'done' ? [...state.outcomes, attempt.outcome] : state.outcomes;
  return { attempt, outcomes };
}
