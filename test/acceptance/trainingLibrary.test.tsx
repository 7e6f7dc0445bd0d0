import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { press, pressByName, pressKeys, typeText } from '../actions';
import { openTraining } from '../training';
import { CIRCUIT, createPlannedSession, RUN, WEIGHTS } from '../trainingSessions';

async function openLibrary(sessions = [], profile = {}) {
  const app = await openTraining({ sessions }, profile);
  await press('training-sessions');
  return app;
}

async function openEditor(session, profile = {}) {
  const app = await openLibrary([session], profile);
  await press(`library-${session.id}`, 'session-edit');
  return app;
}

async function submitItem(fields) {
  for (const [name, text] of Object.entries(fields)) await typeText(`field-${name}`, text);
  await press('form-submit');
}

test('a new session is in the library after a restart', async () => {
  const app = await openLibrary();
  await press('session-new', 'new-run');
  await typeText('session-name', 'Tempo');
  await press('item-add');
  await submitItem({ reps: '8', distanceM: '200' });
  await press('session-save');

  await app.restart();
  await press('home-tile-training', 'training-sessions');

  expect(screen.getByRole('button', { name: /Tempo/ })).toHaveTextContent(/8 reps · 1600 m/);
});

test.each([
  ['warmup', ['label', 'reps', 'distanceM', 'workS']],
  ['run', ['reps', 'distanceM', 'restS', 'label']],
  ['circuit', ['label', 'workS', 'restS']],
  ['weight', ['label', 'sets', 'reps', 'loadKg', 'restS']],
])('the %s editor shows only its own fields', async (type, fieldNames) => {
  await openLibrary();

  await press('session-new', `new-${type}`, 'item-add');

  const testIds = screen.getAllByTestId(/^field-/).map((field) => field.props.testID);
  expect(testIds).toEqual(fieldNames.map((name) => `field-${name}`));
});

test('a session without items is not saved', async () => {
  const app = await openLibrary();
  await press('session-new', 'new-circuit');
  await typeText('session-name', 'Core');

  await press('session-save');

  expect(screen.getByText('Add at least one station.')).toBeOnTheScreen();
  expect(app.readStored('sessions')).toEqual([]);
});

test('the summary follows an edited work time', async () => {
  await openEditor(CIRCUIT);

  await press('item-0', 'field-workS');
  await pressKeys('100⏎');
  await press('form-submit');

  expect(screen.getByTestId('total-duration')).toHaveTextContent('6:35');
});

test('a new station takes the times of the last one', async () => {
  await openEditor(CIRCUIT);

  await press('item-add');
  await submitItem({ label: 'Burpees' });

  expect(screen.getByTestId('item-2')).toHaveTextContent(/0:45 · 0:10 rest/);
});

test('reordering moves an item with only its own fields', async () => {
  const app = await openEditor(WEIGHTS);

  await pressByName('Move Pull-ups up');
  await press('session-save');

  expect(app.readStored('sessions')[0].items).toEqual([WEIGHTS.items[1], WEIGHTS.items[0]]);
});

test('an item can be deleted', async () => {
  const app = await openEditor(WEIGHTS);

  await press('item-0', 'form-delete', 'session-save');

  expect(app.readStored('sessions')[0].items).toEqual([WEIGHTS.items[1]]);
});

test('an optional field can be cleared', async () => {
  const app = await openEditor(CIRCUIT);

  await press('item-0');
  await pressByName('Clear Rest');
  await press('form-submit', 'session-save');

  expect(app.readStored('sessions')[0].items[0]).toEqual({ label: 'Plank', workS: 40 });
});

test('a full session accepts no further item', async () => {
  await openEditor({ ...RUN, items: times(30, () => RUN.items[0]) });

  expect(screen.queryByTestId('item-add')).toBeNull();
  expect(screen.getByText(/holds up to 30/)).toBeOnTheScreen();
});

test('going back with unsaved changes asks first', async () => {
  await openEditor(WEIGHTS);
  await press('item-1', 'form-delete');

  await press('header-back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding changes returns to the unchanged session', async () => {
  await openEditor(WEIGHTS);

  await press('item-1', 'form-delete', 'header-back', 'confirm-accept');

  expect(screen.getByTestId('library-weights')).toHaveTextContent(/2 exercises/);
});

test('saving returns to the library without a question', async () => {
  await openEditor(RUN);
  await typeText('session-name', 'Special endurance');

  await press('session-save');

  expect(screen.getByTestId('library-run')).toHaveTextContent(/Special endurance/);
});

test('a duplicate is saved beside the original', async () => {
  const app = await openLibrary([RUN]);

  await press('library-run', 'session-duplicate', 'session-save');

  expect(app.readStored('sessions')).toEqual([
    RUN,
    { ...RUN, id: expect.any(String), name: 'Speed endurance (copy)' },
  ]);
});

test('deleting a session also removes its planned days', async () => {
  const app = await openTraining({
    sessions: [RUN],
    scheduledSessions: [createPlannedSession(RUN)],
  });

  await press('training-sessions', 'library-run', 'session-delete', 'confirm-accept');

  expect(app.readStored('sessions')).toEqual([]);
  expect(app.readStored('scheduledSessions')).toEqual([]);
});

test('a long library can be searched', async () => {
  await openLibrary([...times(9, (index) => ({ ...RUN, id: `run-${index}` })), CIRCUIT]);

  await typeText('session-search', 'core');

  expect(screen.getByTestId(/^library-/)).toHaveTextContent(/Core circuit/);
});

test('a load typed in pounds is stored in kilograms and reads back as typed', async () => {
  const app = await openEditor(WEIGHTS, { units: 'imperial' });

  await press('item-0');
  await submitItem({ loadKg: '225' });
  await press('session-save', 'library-weights');

  expect(app.readStored('sessions')[0].items[0].loadKg).toBeCloseTo(102.06);
  expect(screen.getByTestId('item-0')).toHaveTextContent(/4 × 5 · 225 lb/);
});

test('one tap starts the circuit timer with the stations of a session', async () => {
  const app = await openLibrary([CIRCUIT]);

  await pressByName('Start Core circuit');

  expect(screen.getByTestId('tab-CircuitTimer')).toBeSelected();
  expect(app.readStored('intervalRun').plan).toMatchObject({
    roundCount: 3,
    stations: CIRCUIT.items,
  });
});
