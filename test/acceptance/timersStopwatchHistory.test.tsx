import { screen } from '@testing-library/react-native';
import { advanceTime, press, pressByName, typeText } from '../actions';
import { openTimer, tapButtons } from '../timers';

const savedRun = {
  id: 'run',
  startedAt: new Date(2027, 5, 8, 18, 5).getTime(),
  lanes: [{ laneNumber: 1, lapsMs: [66_140, 67_820] }],
};

async function openSavedRun() {
  const app = await openTimer('Stopwatch', { data: { stopwatchRuns: [savedRun] } });
  await press('stopwatch-history', 'stopwatch-run');
  return app;
}

test('lists 30 of 31 runs and drops the first', async () => {
  const app = await openTimer('Stopwatch');
  for (let durationS = 1; durationS <= 31; durationS += 1) {
    await tapButtons('lane-1-main');
    await advanceTime(durationS * 1000);
    // The second tap is Reset.
    await tapButtons('lane-1-stop', 'lane-1-stop');
  }

  await press('stopwatch-history');

  expect(screen.getByText(/^30 of 30 runs/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('stopwatch-run')[0]).toHaveTextContent(/31\.00/);
  expect(app.readStored('stopwatchRuns')[0].lanes[0].lapsMs).toEqual([2000]);
});

test('renames a run', async () => {
  const app = await openSavedRun();

  await pressByName('Rename');
  await typeText('stopwatch-run-name', ' 800 m trial ');
  await press('form-submit');

  expect(app.readStored('stopwatchRuns')).toEqual([{ ...savedRun, name: '800 m trial' }]);
});

test('shares a run as text', async () => {
  const { services } = await openSavedRun();

  await pressByName('Share');

  expect(services.sharing.shareText.mock.lastCall[0].split('\n')).toEqual([
    '2 laps · 8 Jun 2027, 18:05',
    '',
    'Total: 2:13.96',
    'Lap 1: 1:06.14 (1:06.14)',
    'Lap 2: 1:07.82 (2:13.96)',
  ]);
});

test('deletes a run', async () => {
  await openSavedRun();

  await pressByName('Delete');

  expect(screen.getByText('No runs yet')).toBeOnTheScreen();
});

test('restores a deleted run on Undo', async () => {
  const app = await openSavedRun();
  await pressByName('Delete');

  await pressByName('Undo');

  expect(app.readStored('stopwatchRuns')).toEqual([savedRun]);
});
