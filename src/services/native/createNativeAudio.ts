import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import type { Audio, AudioClip, StartChannel } from '../Audio';
import { audioAssets } from '../audioAssets';
import type { Clock } from '../Clock';

const ONSET_POLL_INTERVAL_MS = 10;
const ONSET_TIMEOUT_MS = 1000;

function createPlayer(clip: AudioClip, updateInterval?: number): AudioPlayer {
  // Reactivating the iOS audio session for each clip would delay it.
  return createAudioPlayer(audioAssets[clip], { updateInterval, keepAudioSessionActive: true });
}

function releasePlayer(player: AudioPlayer) {
  player.remove();
  player.release();
}

function setPlaysInSilentMode(playsInSilentMode: boolean): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode, interruptionMode: 'mixWithOthers' });
}

/** expo-audio has no onset event, so the onset is derived from the first playback position. */
function playAndMeasureOnset(player: AudioPlayer, clock: Clock): Promise<number> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`playback did not start within ${ONSET_TIMEOUT_MS} ms`)),
      ONSET_TIMEOUT_MS,
    );
    const subscription = player.addListener('playbackStatusUpdate', ({ playing, currentTime }) => {
      if (!playing || currentTime <= 0) return;
      clearTimeout(timeout);
      subscription.remove();
      resolve(clock.getMonotonicTimeMs() - currentTime * 1000);
    });
    player.play();
  });
}

export function createNativeAudio(clock: Clock): Audio {
  const getPlayer = memoize(createPlayer);
  setPlaysInSilentMode(false).catch(noop);

  async function playClip(clip: AudioClip) {
    const player = getPlayer(clip);
    // On Android, seeking a player that has ended restarts it, even while the device is muted.
    player.pause();
    await player.seekTo(0, 0, 0);
    player.play();
  }

  function openStartChannel(): StartChannel {
    // The beep's player polls for as long as it exists, so it is released after each start.
    const beepPlayerPromise = setPlaysInSilentMode(true).then(() =>
      createPlayer('beep', ONSET_POLL_INTERVAL_MS),
    );
    return {
      playCommand: (clip) => void beepPlayerPromise.then(() => playClip(clip)).catch(noop),
      playBeep: async () => playAndMeasureOnset(await beepPlayerPromise, clock),
      close() {
        beepPlayerPromise.then(releasePlayer).catch(noop);
        setPlaysInSilentMode(false).catch(noop);
      },
    };
  }

  return { play: (clip) => void playClip(clip).catch(noop), openStartChannel };
}
