import { useEffect, useLayoutEffect, useReducer } from 'react';
import { REACTION_TIMEOUT_MS } from '../../../domain/timers/reactionTime';
import {
  getFlashDelayMs,
  INITIAL_REACTION_TRAINER_STATE,
  isTrialActive,
  reduceReactionTrainer,
} from '../../../domain/timers/reactionTrainer';
import { useLeaveListener } from '../../../hooks/useLeaveListener';
import { useServices } from '../../../hooks/useServices';
import { useKeepAwake } from '../useKeepAwake';

export function useReactionTrainer() {
  const { clock, getRandomNumber } = useServices();
  const [state, dispatch] = useReducer(reduceReactionTrainer, INITIAL_REACTION_TRAINER_STATE);
  const { trial } = state;
  const isActive = isTrialActive(trial);

  useEffect(() => {
    if (!isTrialActive(trial)) return;
    const durationMs =
      trial.stage === 'waiting' ? getFlashDelayMs(getRandomNumber()) : REACTION_TIMEOUT_MS;
    const timeout = setTimeout(() => dispatch({ type: 'timeout' }), durationMs);
    return () => clearTimeout(timeout);
  }, [trial, getRandomNumber]);

  // The clock is read after the commit, so that render time is not counted as reaction time.
  useLayoutEffect(() => {
    if (trial.stage === 'flash') {
      dispatch({ type: 'flashRender', timeMs: clock.getMonotonicTimeMs() });
    }
  }, [trial.stage, clock]);

  useKeepAwake(isActive);
  useLeaveListener(() => dispatch({ type: 'pause' }));

  return { ...state, isActive, dispatch };
}
