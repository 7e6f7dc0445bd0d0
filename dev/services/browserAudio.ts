import { Asset } from 'expo-asset';
import noop from 'lodash/noop';
import type { Audio, AudioClip } from '../../src/services/Audio';
import { audioAssets } from '../../src/services/audioAssets';

function loadClip(clip: AudioClip): HTMLAudioElement {
  return new window.Audio(Asset.fromModule(audioAssets[clip]).uri);
}

function playClip(clip: AudioClip) {
  // A browser rejects playback until the user has interacted with the page.
  loadClip(clip).play().catch(noop);
}

export const browserAudio: Audio = {
  play: playClip,
  openStartChannel() {
    const beep = loadClip('beep');
    return {
      playCommand: playClip,
      async playBeep() {
        await beep.play();
        return performance.now() - beep.currentTime * 1000;
      },
      close: () => beep.pause(),
    };
  },
};
