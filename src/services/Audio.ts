import type { CueClip } from '../domain/timers/audioCues';

export type CommandClip = 'on-your-marks' | 'set' | 'low-tone';

export type AudioClip = CueClip | CommandClip | 'beep';

/** The sounds of one sprint start. They play even while the device is muted. */
export type StartChannel = {
  playCommand: (clip: CommandClip) => void;
  /** Resolves with the monotonic time of the beep's onset. Rejects if playback does not start. */
  playBeep: () => Promise<number>;
  /** Releases the beep, and makes clips respect the silent switch again. */
  close: () => void;
};

/** Plays the bundled clips, mixed with other apps' audio. */
export type Audio = {
  /** Has no effect if the device is muted or `clip` fails to load, so callers also vibrate. */
  play: (clip: CueClip) => void;
  openStartChannel: () => StartChannel;
};
