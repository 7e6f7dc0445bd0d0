import { screen } from '@testing-library/react-native';
import without from 'lodash/without';
import { LEAD_IN_MS } from '../../src/domain/timers/phases';
import { advanceTime, press, pressByName } from '../actions';
import { THREE_STATIONS } from '../timerPlans';
import { lockPhone, openTimer } from '../timers';
import { CIRCUIT, RUN } from '../trainingSessions';

const FINISH_MS = LEAD_IN_MS + 90_000;

function openCircuit(profile = {}) {
  const timerSettings = { circuit: { stations: THREE_STATIONS, roundCount: 1 } };
  return openTimer('CircuitTimer', { profile, data: { timerSettings } });
}

async function startCircuit(profile) {
  const app = await openCircuit(profile);
  await press('circuit-start');
  return app;
}

function expectPhase(activity, remainingTime) {
  expect(screen.getByTestId('run-activity')).toHaveTextContent(activity);
  expect(screen.getByTestId('run-remaining')).toHaveTextContent(remainingTime);
}

describe('audio cues', () => {
  test('a clip plays at each transition of three stations', async () => {
    const { services } = await startCircuit({ isVoiceOn: true });

    await advanceTime(FINISH_MS);

    expect(without(services.audio.clips, 'three', 'two', 'one').join(' ')).toBe(
      'get-ready work rest next-station work rest next-station work finished',
    );
  });

  test('every clip also vibrates', async () => {
    const { services } = await startCircuit();

    await advanceTime(LEAD_IN_MS);

    expect(services.audio.clips).toEqual(['get-ready', 'three', 'two', 'one', 'work']);
    expect(services.haptics.vibrate).toHaveBeenCalledTimes(5);
  });

  test('cues only vibrate with the voice off', async () => {
    const { services } = await startCircuit({ isVoiceOn: false });

    await advanceTime(LEAD_IN_MS);

    expect(services.audio.clips).toEqual([]);
    expect(services.haptics.vibrate).toHaveBeenCalledTimes(5);
  });

  test('the header button turns the voice off during a run', async () => {
    const { services } = await startCircuit();

    await press('timer-voice');
    await advanceTime(LEAD_IN_MS);

    expect(services.audio.clips).toEqual(['get-ready']);
  });

  test('cues continue after leaving the timers', async () => {
    const { services } = await startCircuit();

    await press('header-back');
    await advanceTime(LEAD_IN_MS + 20_000);

    expect(services.audio.clips.at(-1)).toBe('rest');
  });

  test('cues missed during a lock are not replayed', async () => {
    const app = await startCircuit();

    await lockPhone(app, LEAD_IN_MS + 50_000);
    await advanceTime(10_000);

    expect(app.services.audio.clips).toEqual(['get-ready', 'three', 'two', 'one', 'rest']);
  });

  test('cues missed after a kill are not replayed', async () => {
    const app = await startCircuit();
    app.services.clock.shiftWallTime(LEAD_IN_MS + 50_000);

    await app.restart();
    await advanceTime(10_000);

    expect(app.services.audio.clips).toEqual(['get-ready', 'three', 'two', 'one', 'rest']);
  });

  test('Skip announces the next phase', async () => {
    const { services } = await startCircuit();

    await press('run-skip');

    expect(services.audio.clips).toEqual(['get-ready', 'work']);
  });

  test.each(['run-pause', 'run-end'])('%s cancels later cues', async (testId) => {
    const { services } = await startCircuit();

    await press(testId);
    await advanceTime(FINISH_MS);

    expect(services.audio.clips).toEqual(['get-ready']);
  });
});

describe('a run', () => {
  test('starts from a circuit session', async () => {
    await openTimer('CircuitTimer', { data: { sessions: [RUN, CIRCUIT] } });

    await press('saved-circuits', 'saved-circuit', 'run-skip');

    expectPhase('Plank', '0:40');
  });

  test('resumes from where it was paused', async () => {
    await startCircuit();
    await advanceTime(LEAD_IN_MS + 5000);
    await press('run-pause');
    await advanceTime(60_000);

    await press('run-pause');
    await advanceTime(1000);

    expectPhase('Press-ups', '0:14');
  });

  test('stays paused after Skip', async () => {
    await startCircuit();

    await press('run-pause', 'run-skip');
    await advanceTime(3000);

    expectPhase('Press-ups', '0:20');
  });

  test('shows the right phase after a lock', async () => {
    const app = await startCircuit();

    await lockPhone(app, LEAD_IN_MS + 33_000);

    expectPhase('Side plank', '0:27');
  });

  test('shows on Home after a kill', async () => {
    const app = await startCircuit();
    app.services.clock.shiftWallTime(LEAD_IN_MS + 33_000);

    await app.restart();

    expect(screen.getByTestId('home-interval-run')).toHaveTextContent(/Side plank.*0:27/);
  });

  test('finishes during a lock', async () => {
    const app = await startCircuit();

    await lockPhone(app, 2 * FINISH_MS);

    expect(screen.getByText('Finished')).toBeOnTheScreen();
  });

  test('keeps the screen awake until it finishes', async () => {
    const { services } = await startCircuit();
    expect(services.keepAwake.isActive()).toBe(true);

    await advanceTime(FINISH_MS);

    expect(services.keepAwake.isActive()).toBe(false);
  });

  test('restarts from the finished state', async () => {
    await startCircuit();
    await advanceTime(FINISH_MS);

    await press('run-again');

    expectPhase('Get ready', '0:05');
  });

  test('continues when End is undone', async () => {
    await startCircuit();
    await advanceTime(LEAD_IN_MS + 5000);
    await press('run-end');

    await pressByName('Undo');

    expectPhase('Press-ups', '0:15');
  });

  test('is replaced by another timer only after confirmation', async () => {
    const app = await startCircuit();
    await press('tab-RepeatTimer', 'repeat-start');
    expect(app.readStored('intervalRun').plan.kind).toBe('circuit');

    await press('confirm-accept');

    expect(app.readStored('intervalRun').plan.kind).toBe('repeat');
  });
});
