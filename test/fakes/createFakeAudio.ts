/** Records the requested `clips`. The beep starts after `beepLatencyMs`, unless `isBeepFailing`. */
export function createFakeAudio() {
  const audio = {
    clips: [],
    beepLatencyMs: 0,
    isBeepFailing: false,
    isStartChannelOpen: false,
    play: (clip) => void audio.clips.push(clip),
    openStartChannel() {
      audio.isStartChannelOpen = true;
      return { playCommand: audio.play, playBeep, close: closeStartChannel };
    },
  };

  async function playBeep() {
    audio.play('beep');
    if (audio.isBeepFailing) throw new Error('playBeep failed');
    if (audio.beepLatencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, audio.beepLatencyMs));
    }
    return performance.now();
  }

  function closeStartChannel() {
    audio.isStartChannelOpen = false;
  }

  return audio;
}
