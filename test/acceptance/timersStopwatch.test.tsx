import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, press, pressByName } from '../actions';
import { createFakeServices } from '../fakes/createFakeServices';
import { lockPhone, openTimer, tapButtons } from '../timers';

const HOUR_MS = 3_600_000;

async function startStopwatch(options) {
  const app = await openTimer('Stopwatch', options);
  await tapButtons('lane-1-main');
  return app;
}

async function openDualStopwatch() {
  const app = await openTimer('Stopwatch');
  await pressByName('Dual', 'radio');
  return app;
}

function expectTime(text, laneNumber = 1) {
  expect(screen.getByTestId(`lane-${laneNumber}-time`)).toHaveTextContent(text);
}

describe('single stopwatch', () => {
  test('records the last lap on Stop', async () => {
    await startStopwatch();
    await advanceTime(61_237);
    await tapButtons('lane-1-main');
    await advanceTime(59_007);

    await tapButtons('lane-1-stop');

    expect(screen.getByTestId('lap-2')).toHaveTextContent(/59\.01.*2:00\.24/);
    expectTime('2:00.24');
  });

  test('excludes the time between Stop and Resume', async () => {
    await startStopwatch();
    await advanceTime(2000);
    await tapButtons('lane-1-stop');
    await advanceTime(5000);

    await tapButtons('lane-1-main');
    await advanceTime(1000);

    expectTime('0:03.00');
  });

  test('starts from a screen reader action', async () => {
    await openTimer('Stopwatch');

    fireEvent(screen.getByRole('button', { name: 'Start' }), 'accessibilityAction');
    await advanceTime(1000);

    expectTime('0:01.00');
  });

  test('refuses to change mode while running', async () => {
    await startStopwatch();

    await pressByName('Dual', 'radio');

    expect(screen.getByRole('radio', { name: 'Single' })).toBeChecked();
    expect(screen.getByText('Stop the stopwatch before you switch.')).toBeOnTheScreen();
  });

  test('keeps the screen awake until it stops', async () => {
    const { services } = await startStopwatch();
    expect(services.keepAwake.isActive()).toBe(true);

    await tapButtons('lane-1-stop');

    expect(services.keepAwake.isActive()).toBe(false);
  });

  test('shows on Home while running', async () => {
    await startStopwatch();
    await advanceTime(65_000);

    await press('header-back');

    expect(screen.getByTestId('home-stopwatch-1')).toHaveTextContent(/1:05/);
  });

  test('runs while storage is unreadable', async () => {
    const services = createFakeServices();
    services.keyValueStore.failingMethods.add('getItem');
    const app = await startStopwatch({ services });

    await lockPhone(app, 4000);

    expectTime('0:04.00');
  });
});

describe('dual stopwatch', () => {
  test('starts both lanes together and stops them apart', async () => {
    await openDualStopwatch();
    await tapButtons('stopwatch-both');
    await advanceTime(10_000);

    await tapButtons('lane-1-stop');
    await advanceTime(1500);

    expectTime('0:10.00', 1);
    expectTime('0:11.50', 2);
  });

  test('starts the lanes apart', async () => {
    await openDualStopwatch();
    await tapButtons('lane-2-main');
    await advanceTime(3000);

    await tapButtons('lane-1-main');
    await advanceTime(1000);

    expectTime('0:01.00', 1);
    expectTime('0:04.00', 2);
  });

  test('saves both lanes as one run', async () => {
    await openDualStopwatch();
    await tapButtons('stopwatch-both');
    await advanceTime(10_000);
    await tapButtons('lane-1-stop');
    await advanceTime(1500);
    await tapButtons('lane-2-stop');

    await press('stopwatch-history');

    expect(screen.getByTestId('stopwatch-run')).toHaveTextContent(/10\.00.*11\.50/);
  });
});

describe('elapsed time', () => {
  test('includes time with the phone locked', async () => {
    const app = await startStopwatch();
    await advanceTime(2000);

    await lockPhone(app, 90_000);

    expectTime('1:32.00');
  });

  test('includes time after the app is killed', async () => {
    const app = await startStopwatch();
    await advanceTime(2000);
    app.services.clock.shiftWallTime(HOUR_MS);

    await app.restart();
    await press('home-stopwatch-1');

    expectTime('1:00:02.00');
  });

  test.each([HOUR_MS, -HOUR_MS])('ignores a wall clock change of %i ms', async (offsetMs) => {
    const app = await startStopwatch();

    app.services.clock.shiftWallTime(offsetMs);
    await advanceTime(2000);

    expectTime('0:02.00');
  });

  test('ignores a wall clock change that precedes a lock', async () => {
    const app = await startStopwatch();
    app.services.clock.shiftWallTime(HOUR_MS);

    await lockPhone(app, 5000);

    expectTime('0:05.00');
  });

  test('counts a negative gap as zero', async () => {
    const app = await startStopwatch();
    await advanceTime(2000);

    await lockPhone(app, -HOUR_MS);
    await advanceTime(1000);

    expectTime('0:03.00');
  });
});
