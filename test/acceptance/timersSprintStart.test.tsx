import { screen } from '@testing-library/react-native';
import { advanceTime, press, pressByName } from '../actions';
import { openTimer, touchPad } from '../timers';

const MARKS_MS = 3000;
/** The hold for the fake random number, 0.5. */
const HOLD_MS = 1850;

async function waitUntilBeep(marksMs = MARKS_MS) {
  await press('sprint-button');
  await advanceTime(marksMs);
  await advanceTime(HOLD_MS);
}

async function performStart(reactionMs) {
  await waitUntilBeep();
  await advanceTime(reactionMs);
  await touchPad('sprint-pad');
}

function expectPad(pattern) {
  expect(screen.getByTestId('sprint-pad')).toHaveTextContent(pattern);
}

describe('result', () => {
  test('a tap 0.099 s after the beep is a false start', async () => {
    await openTimer('SprintStart');

    await performStart(99);

    expectPad(/False start0\.099/);
  });

  test('a tap exactly 0.100 s after the beep is valid', async () => {
    await openTimer('SprintStart');

    await performStart(100);

    expectPad(/Fair start0\.100/);
  });

  test('a tap during the hold is a false start', async () => {
    await openTimer('SprintStart');
    await press('sprint-button');
    await advanceTime(MARKS_MS);

    await touchPad('sprint-pad');

    expectPad(/False start.*before the beep/);
  });

  test('is measured from the onset of the beep, not from its request', async () => {
    const { services } = await openTimer('SprintStart');
    services.audio.beepLatencyMs = 80;

    await performStart(230);

    expectPad(/0\.150/);
  });

  test('is measured to the timestamp of the touch, not to its delivery', async () => {
    await openTimer('SprintStart');
    await waitUntilBeep();
    await advanceTime(200);

    await touchPad('sprint-pad', 60);

    expectPad(/0\.140/);
  });

  test('is void if the beep does not start', async () => {
    const { services } = await openTimer('SprintStart');
    services.audio.isBeepFailing = true;

    await waitUntilBeep();

    expectPad(/Start void.*The beep did not play/);
  });

  test('best and mean exclude false starts', async () => {
    await openTimer('SprintStart');

    for (const reactionMs of [150, 50, 210]) await performStart(reactionMs);

    expect(screen.getByTestId('reaction-best')).toHaveTextContent('0.150');
    expect(screen.getByTestId('reaction-mean')).toHaveTextContent('0.180');
    expect(screen.getByTestId('reaction-count')).toHaveTextContent('2/3');
  });
});

describe('sequence', () => {
  test.each([
    [0, 1200],
    [0.9999, 2500],
  ])('the random number %d holds for %i ms', async (randomNumber, holdMs) => {
    const { services } = await openTimer('SprintStart');
    services.getRandomNumber.mockReturnValue(randomNumber);
    await press('sprint-button');
    await advanceTime(MARKS_MS);

    await advanceTime(holdMs - 1);
    expect(services.audio.clips).toEqual(['on-your-marks', 'set']);
    await advanceTime(1);
    expect(services.audio.clips).toEqual(['on-your-marks', 'set', 'beep']);
  });

  test('tones replace the commands with the voice off', async () => {
    const { services } = await openTimer('SprintStart', { profile: { isVoiceOn: false } });

    await waitUntilBeep();

    expect(services.audio.clips).toEqual(['low-tone', 'low-tone', 'beep']);
  });

  test('the beep is the only signal by default', async () => {
    const { services } = await openTimer('SprintStart');

    await waitUntilBeep();

    expectPad(/Set/);
    expect(services.haptics.vibrate).not.toHaveBeenCalled();
  });

  test('the pad flashes at the beep when chosen', async () => {
    await openTimer('SprintStart');
    await pressByName('Flash with the beep', 'switch');

    await waitUntilBeep();

    expectPad(/Go!/);
  });

  test('leaving the tab cancels it', async () => {
    const { services } = await openTimer('SprintStart');
    await press('sprint-button', 'tab-Stopwatch');

    await advanceTime(MARKS_MS);

    expect(services.audio.clips).toEqual(['on-your-marks']);
  });

  test('a result releases the audio channel and the screen', async () => {
    const { services } = await openTimer('SprintStart');

    await performStart(150);

    expect(services.audio.isStartChannelOpen).toBe(false);
    expect(services.keepAwake.isActive()).toBe(false);
  });
});

describe('hands-free mode', () => {
  test('counts down the chosen time to get into the blocks', async () => {
    await openTimer('SprintStart');
    await pressByName('Hands-free', 'radio');
    await pressByName('Increase Time to get into the blocks');

    await press('sprint-button');
    await advanceTime(21_000);

    expectPad(/On your marks0:04/);
  });

  test('finishes without a touch', async () => {
    const { services } = await openTimer('SprintStart');
    await pressByName('Hands-free', 'radio');

    await waitUntilBeep(20_000);
    await advanceTime(2000);

    expect(services.audio.clips).toEqual(['on-your-marks', 'set', 'beep']);
    expectPad(/Away/);
  });
});
