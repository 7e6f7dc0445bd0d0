import { screen } from '@testing-library/react-native';
import { press, pressKeys } from '../actions';
import { openTraining } from '../training';

const SIX_BY_300_BOUNDS = {
  'repCount-min': 6,
  'repCount-max': 6,
  'totalDistanceM-min': 1800,
  'totalDistanceM-max': 1800,
};

async function openGenerator(bounds = {}) {
  const app = await openTraining();
  await press('training-tools', 'tool-generator');
  for (const [testId, value] of Object.entries(bounds)) {
    await press(testId);
    await pressKeys(`${value}⏎`);
  }
  return app;
}

test('the session follows the ranges', async () => {
  await openGenerator(SIX_BY_300_BOUNDS);

  expect(screen.getByTestId('generated-name')).toHaveTextContent('6 × 300 m');
});

test('another session differs from the displayed one', async () => {
  await openGenerator();
  const firstName = screen.getByTestId('generated-name').props.children;

  await press('generate-again');

  expect(screen.getByTestId('generated-name')).not.toHaveTextContent(firstName);
});

test('a message replaces the session if none fits', async () => {
  await openGenerator({ 'repDistanceM-max': 60 });

  expect(screen.getByText('No session fits')).toBeOnTheScreen();
  expect(screen.queryByTestId('generated-save')).toBeNull();
});

test('a saved session has the chosen recovery', async () => {
  const app = await openGenerator(SIX_BY_300_BOUNDS);

  await press('recovery-jog', 'generated-save');

  expect(app.readStored('sessions')[0].items).toEqual([
    { label: '', reps: 6, distanceM: 300, restS: 90, recoveryType: 'jog' },
  ]);
});

test('a scheduled session appears in the calendar', async () => {
  await openGenerator(SIX_BY_300_BOUNDS);

  await press('generated-schedule', 'form-submit', 'header-back', 'training-schedule');

  expect(screen.getByRole('checkbox', { name: '6 × 300 m done' })).not.toBeChecked();
});

test('saving and then scheduling adds one library session', async () => {
  const app = await openGenerator();

  await press('generated-save', 'generated-schedule', 'form-submit');

  expect(app.readStored('sessions')).toHaveLength(1);
});
