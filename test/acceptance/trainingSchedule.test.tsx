import { screen } from '@testing-library/react-native';
import { press, pressByName, typeText } from '../actions';
import { renderApp } from '../renderApp';
import { openTraining } from '../training';
import { CIRCUIT, createDoneSession, createPlannedSession, RUN, TODAY } from '../trainingSessions';

const WEEKLY_SESSIONS = ['2027-06-02', TODAY, '2027-06-16'].map((date) => ({
  ...createPlannedSession(RUN, date),
  seriesId: 'series',
}));

const COMPETITION = {
  id: 'county',
  name: 'County Championships',
  date: '2027-06-19',
  eventId: 'decathlon-men',
  location: 'Bedford',
};

function openSchedule(scheduledSessions = []) {
  return openTraining({ sessions: [RUN, CIRCUIT], scheduledSessions });
}

async function completeRun(note) {
  await press('entry-run', 'entry-complete');
  await typeText('entry-note', note);
  await press('form-submit');
}

function readDates(app) {
  return app.readStored('scheduledSessions').map(({ date }) => date);
}

test('a library session is added to the selected day', async () => {
  const app = await openSchedule();

  await press('day-2027-06-15', 'schedule-add', 'picker-run', 'form-submit');

  expect(screen.getByTestId('entry-run')).toHaveTextContent(/Speed endurance/);
  expect(readDates(app)).toEqual(['2027-06-15']);
});

test('a session written from the calendar is scheduled on the selected day', async () => {
  const app = await openTraining();
  await press('day-2027-06-15', 'schedule-add', 'new-warmup');
  await typeText('session-name', 'Drills');
  await press('item-add');
  await typeText('field-label', 'High knees');

  await press('form-submit', 'session-save', 'form-submit');

  expect(readDates(app)).toEqual(['2027-06-15']);
});

test('a weekly repeat adds one scheduled session for each week', async () => {
  const app = await openSchedule();
  await press('training-sessions', 'library-run', 'session-schedule', 'schedule-repeat');
  await pressByName('Decrease Weeks');

  await press('form-submit');

  expect(readDates(app)).toEqual([TODAY, '2027-06-16', '2027-06-23', '2027-06-30', '2027-07-07']);
});

test('the next month shows its own sessions', async () => {
  await openSchedule([createPlannedSession(RUN, '2027-07-20')]);

  await press('calendar-next');

  expect(screen.getByTestId('day-2027-07-20')).toHaveAccessibleName('Tuesday 20 July · Running');
});

test('the Today button returns from another month', async () => {
  await openSchedule();

  await press('calendar-previous', 'calendar-today');

  expect(screen.getByTestId(`day-${TODAY}`)).toBeSelected();
});

test('a scheduled competition is marked and listed on its day', async () => {
  await openTraining({ scheduledCompetitions: [COMPETITION] });

  await pressByName('Saturday 19 June · Competition');

  expect(screen.getByTestId('day-competition')).toHaveTextContent(/Decathlon · Bedford/);
});

test('a scheduled competition opens the competition schedule', async () => {
  await openTraining({ scheduledCompetitions: [COMPETITION] });

  await press('day-2027-06-19', 'day-competition');

  expect(screen.getByTestId('tab-Schedule')).toBeSelected();
});

test('one tap marks a session as done', async () => {
  await openSchedule([createPlannedSession(RUN)]);

  await press('entry-checkbox-run');

  expect(screen.getByTestId('entry-checkbox-run')).toBeChecked();
});

test('a session done with a note keeps it after a restart', async () => {
  const app = await openSchedule([createPlannedSession(RUN)]);
  await completeRun('Windy');

  await app.restart();
  await press('home-tile-training', 'entry-run');

  expect(screen.getByTestId('entry-completion')).toHaveTextContent(/Windy/);
});

describe('after the library session is edited', () => {
  beforeEach(async () => {
    await openSchedule(WEEKLY_SESSIONS);
    await press('entry-checkbox-run', 'training-sessions', 'library-run', 'session-edit', 'item-0');
    await typeText('field-reps', '4');
    await press('form-submit', 'session-save', 'training-schedule');
  });

  test('a done session is unchanged', () => {
    expect(screen.getByTestId('entry-run')).toHaveTextContent(/6 reps · 1800 m/);
  });

  test('a done session is unchanged by a new note', async () => {
    await completeRun('Windy');

    expect(screen.getByTestId('entry-run')).toHaveTextContent(/6 reps · 1800 m · Windy/);
  });

  test('a planned session follows the edit', async () => {
    await press('day-2027-06-16');

    expect(screen.getByTestId('entry-run')).toHaveTextContent(/4 reps · 1200 m/);
  });
});

describe('after the library session is deleted', () => {
  beforeEach(async () => {
    await openSchedule([createDoneSession(RUN)]);
    await press('training-sessions', 'library-run', 'session-delete', 'confirm-accept');
    await press('training-schedule');
  });

  test('a done session remains', () => {
    expect(screen.getByTestId('entry-run')).toHaveTextContent(/6 reps · 1800 m/);
  });

  test('a done session cannot be lost by unticking it', async () => {
    await press('entry-checkbox-run');

    expect(screen.getByTestId('entry-checkbox-run')).toBeChecked();
  });
});

test('Undo restores the note of an unticked session', async () => {
  await openSchedule([createDoneSession(RUN, TODAY, 'Windy')]);
  await press('entry-checkbox-run');

  await pressByName('Undo');

  expect(screen.getByTestId('entry-run')).toHaveTextContent(/Windy/);
});

test('a scheduled session can be moved to another day', async () => {
  const app = await openSchedule([createPlannedSession(RUN)]);
  await press('entry-run', 'entry-move');

  await app.pickDate('schedule-date', '2027-06-11');
  await press('form-submit');

  expect(readDates(app)).toEqual(['2027-06-11']);
});

test('Undo of a move keeps a completion made after the move', async () => {
  const app = await openSchedule([createPlannedSession(RUN)]);
  await press('entry-run', 'entry-move');
  await app.pickDate('schedule-date', '2027-06-11');
  await press('form-submit', 'day-2027-06-11');
  await completeRun('Windy');

  await pressByName('Undo');

  expect(app.readStored('scheduledSessions')).toMatchObject([
    { date: TODAY, completion: { note: 'Windy' } },
  ]);
});

test('Undo of an untick keeps a note written after the untick', async () => {
  await openSchedule([createDoneSession(RUN, TODAY, 'Windy')]);
  await press('entry-checkbox-run');
  await completeRun('Calm');

  await pressByName('Undo');

  expect(screen.getByTestId('entry-run')).toHaveTextContent(/Calm/);
});

test.each([
  ['remove-one', ['2027-06-02', '2027-06-16']],
  ['remove-later', ['2027-06-02']],
])('%s on a weekly repeat leaves %j', async (testId, expectedDates) => {
  const app = await openSchedule(WEEKLY_SESSIONS);

  await press('entry-run', 'entry-remove', testId);

  expect(readDates(app)).toEqual(expectedDates);
});

test('Undo restores removed repeats', async () => {
  const app = await openSchedule(WEEKLY_SESSIONS);
  await press('entry-run', 'entry-remove', 'remove-later');

  await pressByName('Undo');

  expect(app.readStored('scheduledSessions')).toEqual(WEEKLY_SESSIONS);
});

test('a scheduled circuit starts the circuit timer in one tap', async () => {
  const app = await openSchedule([createPlannedSession(CIRCUIT)]);

  await pressByName('Start Core circuit');

  expect(app.readStored('intervalRun').plan.name).toBe('Core circuit');
});

test('Home shows the session of today', async () => {
  await renderApp({ data: { sessions: [RUN], scheduledSessions: WEEKLY_SESSIONS } });

  expect(screen.getByTestId('home-tile-training')).toHaveTextContent(/Today: Speed endurance/);
});
