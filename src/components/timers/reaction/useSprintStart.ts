import { useEffect, useReducer, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { REACTION_TIMEOUT_MS } from '../../../domain/timers/reactionTime';
import {
  getHoldDurationMs,
  getMarksDurationMs,
  INITIAL_SPRINT_START_STATE,
  isAttemptActive,
  reduceSprintStart,
} from '../../../domain/timers/sprintStart';
import type { SprintStartSettings } from '../../../domain/timers/types';
import { useLeaveListener } from '../../../hooks/useLeaveListener';
import { useProfile } from '../../../hooks/useProfile';
import { useServices } from '../../../hooks/useServices';
import type { StartChannel } from '../../../services/Audio';
import { useKeepAwake } from '../useKeepAwake';

/** Runs the starter's sequence. It never vibrates, since that could precede the beep. */
export function useSprintStart(settings: SprintStartSettings) {
  const { audio, getRandomNumber } = useServices();
  const isVoiceOn = useProfile((profile) => profile.isVoiceOn);
  const [state, dispatch] = useReducer(reduceSprintStart, INITIAL_SPRINT_START_STATE);
  const channelRef = useRef<StartChannel>(null);
  const { stage } = state.attempt;
  const isActive = isAttemptActive(state.attempt);

  /** Plays the sound of `stage`. Returns the stage's duration, or null if it has no timeout. */
  const enterStage = useLatestCallback((): number | null => {
    const channel = channelRef.current;
    switch (stage) {
      case 'marks':
        channel?.playCommand(isVoiceOn ? 'on-your-marks' : 'low-tone');
        return getMarksDurationMs(settings);
      case 'set':
        channel?.playCommand(isVoiceOn ? 'set' : 'low-tone');
        return getHoldDurationMs(getRandomNumber());
      case 'beep':
        channel?.playBeep().then(
          (timeMs) => dispatch({ type: 'beepOnset', timeMs }),
          () => dispatch({ type: 'beepFailure' }),
        );
        return null;
      case 'go':
        return REACTION_TIMEOUT_MS;
      default:
        return null;
    }
  });

  useEffect(() => {
    if (!isActive) return;
    channelRef.current = audio.openStartChannel();
    return channelRef.current.close;
  }, [audio, isActive]);

  useEffect(() => {
    const durationMs = enterStage();
    if (durationMs === null) return;
    const timeout = setTimeout(() => dispatch({ type: 'timeout' }), durationMs);
    return () => clearTimeout(timeout);
  }, [stage, enterStage]);

  useKeepAwake(isActive);
  useLeaveListener(() => {
    if (isActive) dispatch({ type: 'cancel' });
  });

  return { ...state, isActive, dispatch };
}
