import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { findNextCue, type AudioCue } from '../../../domain/timers/audioCues';
import { createStoppedCheckpoint, isRunning } from '../../../domain/timers/checkpoint';
import { getFinishMs } from '../../../domain/timers/phases';
import type { IntervalRun } from '../../../domain/timers/types';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import { useProfile } from '../../../hooks/useProfile';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';

/** A cue that is overdue by more than this is dropped. */
const MAX_CUE_DELAY_MS = 750;

/** Plays the cues of `run` while the app is in the foreground, and stops `run` at its finish. */
export function useAudioCues(run: IntervalRun | null) {
  const { audio, haptics } = useServices();
  const { collections, timerClock } = useStores();
  const isVoiceOn = useProfile((profile) => profile.isVoiceOn);
  const [isInBackground, setIsInBackground] = useState(false);

  useAppStateListener((status) => setIsInBackground(status === 'background'));

  const playCue = useLatestCallback(({ clip, kind }: AudioCue) => {
    haptics.vibrate(kind);
    if (isVoiceOn) audio.play(clip);
  });

  useEffect(() => {
    if (!run || !isRunning(run) || isInBackground) return;
    const { plan, checkpoint } = run;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function scheduleNextCue(fromMs: number) {
      const cue = findNextCue(plan, fromMs);
      if (cue) {
        const delayMs = Math.max(0, cue.elapsedMs - timerClock.getElapsedMs(checkpoint));
        timeout = setTimeout(() => handleDueCue(cue), delayMs);
      } else {
        const finishedRun = { plan, checkpoint: createStoppedCheckpoint(getFinishMs(plan)) };
        collections.intervalRun.update(() => finishedRun);
      }
    }

    function handleDueCue(cue: AudioCue) {
      const earliestPlayableMs = timerClock.getElapsedMs(checkpoint) - MAX_CUE_DELAY_MS;
      if (cue.elapsedMs >= earliestPlayableMs) playCue(cue);
      scheduleNextCue(Math.max(cue.elapsedMs + 1, earliestPlayableMs));
    }

    scheduleNextCue(checkpoint.elapsedMs);
    return () => clearTimeout(timeout);
  }, [run, isInBackground, collections, timerClock, playCue]);
}
