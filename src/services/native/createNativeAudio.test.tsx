import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createNativeAudio } from './createNativeAudio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const NOW_MS = 5000;

function createAudio() {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn().mockResolvedValue(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  createAudioPlayer.mockReturnValue(player);
  setAudioModeAsync.mockReset().mockResolvedValue();
  return { player, audio: createNativeAudio({ getMonotonicTimeMs: () => NOW_MS }) };
}

test('mixes with other audio', () => {
  createAudio();

  expect(setAudioModeAsync.mock.lastCall[0].interruptionMode).toBe('mixWithOthers');
});

test('plays in silent mode only while a start channel is open', () => {
  const { audio } = createAudio();

  audio.openStartChannel().close();

  const values = setAudioModeAsync.mock.calls.map(([mode]) => mode.playsInSilentMode);
  expect(values).toEqual([false, true, false]);
});

test('retries a clip that failed to load', async () => {
  const { audio, player } = createAudio();
  createAudioPlayer.mockImplementationOnce(() => {
    throw new Error('createAudioPlayer failed');
  });

  audio.play('work');
  audio.play('work');
  await jest.advanceTimersByTimeAsync(0);

  expect(player.play).toHaveBeenCalledTimes(1);
});

test('derives the onset from the first non-zero playback position', async () => {
  const { audio, player } = createAudio();
  const onsetPromise = audio.openStartChannel().playBeep();
  await jest.advanceTimersByTimeAsync(0);
  const [, emitStatus] = player.addListener.mock.lastCall;

  emitStatus({ playing: true, currentTime: 0 });
  emitStatus({ playing: true, currentTime: 0.012 });

  await expect(onsetPromise).resolves.toBe(NOW_MS - 12);
});

test('rejects if the beep does not start', async () => {
  const { audio } = createAudio();
  const errorPromise = audio
    .openStartChannel()
    .playBeep()
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(1000);

  expect((await errorPromise).message).toBe('playback did not start within 1000 ms');
});

test('releases the beep when its channel closes', async () => {
  const { audio, player } = createAudio();

  audio.openStartChannel().close();
  await jest.advanceTimersByTimeAsync(0);

  expect(player.release).toHaveBeenCalledTimes(1);
});
