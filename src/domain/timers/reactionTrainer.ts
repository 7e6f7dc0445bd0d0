import { measureReactionMs, MIN_REACTION_MS } from './reactionTime';

export const TRIAL_COUNT = 10;

const MIN_DELAY_MS = 1500;
const MAX_DELAY_MS = 4000;

export type Trial =
  | { stage: 'idle' | 'paused' | 'finished' }
  | { stage: 'waiting'; wasEarly: boolean }
  /** `flashTimeMs` is null until the flash has been rendered. */
  | { stage: 'flash'; flashTimeMs: number | null };

export type ReactionTrainerState = { trial: Trial; reactionsMs: number[] };

export type ReactionTrainerAction =
  | { type: 'start' | 'cancel' | 'pause' | 'timeout' }
  | { type: 'flashRender' | 'touch'; timeMs: number };

export const INITIAL_REACTION_TRAINER_STATE: ReactionTrainerState = {
  trial: { stage: 'idle' },
  reactionsMs: [],
};

/** Maps `randomNumber` in [0, 1) to the delay before a flash. */
export function getFlashDelayMs(randomNumber: number): number {
  return Math.round(MIN_DELAY_MS + randomNumber * (MAX_DELAY_MS - MIN_DELAY_MS));
}

export function isTrialActive({ stage }: Trial): boolean {
  return stage === 'waiting' || stage === 'flash';
}

/** A touch within `MIN_REACTION_MS` of the flash is a guess, so it also repeats the trial. */
function applyTouch(state: ReactionTrainerState, timeMs: number): ReactionTrainerState {
  const { trial } = state;
  if (!isTrialActive(trial)) return state;

  const flashTimeMs = trial.stage === 'flash' ? trial.flashTimeMs : null;
  const reactionMs = flashTimeMs === null ? null : measureReactionMs(flashTimeMs, timeMs);
  if (reactionMs === null || reactionMs < MIN_REACTION_MS) {
    return { ...state, trial: { stage: 'waiting', wasEarly: true } };
  }

  const reactionsMs = [...state.reactionsMs, reactionMs];
  return reactionsMs.length === TRIAL_COUNT
    ? { reactionsMs, trial: { stage: 'finished' } }
    : { reactionsMs, trial: { stage: 'waiting', wasEarly: false } };
}

/** `start` continues a paused set of trials, and otherwise begins a new one. */
export function reduceReactionTrainer(
  state: ReactionTrainerState,
  action: ReactionTrainerAction,
): ReactionTrainerState {
  const { stage } = state.trial;
  const setTrial = (trial: Trial) => ({ ...state, trial });

  switch (action.type) {
    case 'start':
      return {
        trial: { stage: 'waiting', wasEarly: false },
        reactionsMs: stage === 'paused' ? state.reactionsMs : [],
      };
    case 'cancel':
      return INITIAL_REACTION_TRAINER_STATE;
    case 'pause':
      return isTrialActive(state.trial) ? setTrial({ stage: 'paused' }) : state;
    case 'timeout':
      if (stage === 'waiting') return setTrial({ stage: 'flash', flashTimeMs: null });
      return stage === 'flash' ? setTrial({ stage: 'paused' }) : state;
    case 'flashRender':
      return stage === 'flash' ? setTrial({ stage, flashTimeMs: action.timeMs }) : state;
    case 'touch':
      return applyTouch(state, action.timeMs);
  }
}
