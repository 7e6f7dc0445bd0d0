import { screen } from '@testing-library/react-native';
import { press, pressByName, typeText } from '../actions';
import { createMedication, createScheduledCompetition } from '../records';
import { expectRows, openRecords } from '../recordScreens';
import { renderApp } from '../renderApp';

describe.each([
  ['Setups', 'setups', 'setup-value', 'note'],
  ['Cues', 'techniqueCues', 'cue-text', 'note'],
  ['Medications', 'medications', 'record-name', 'medication'],
  ['Schedule', 'scheduledCompetitions', 'record-name', 'scheduled-competition'],
])('the %s tab', (tabName, collectionName, fieldTestId, rowTestId) => {
  async function addRecord(text) {
    const app = await openRecords(tabName);
    await press('record-add-first');
    await typeText(fieldTestId, text);
    await press('form-submit');
    return app;
  }

  test('refuses a blank entry', async () => {
    await addRecord('  ');

    expect(screen.getByRole('alert')).toHaveTextContent('Fill this in to save.');
  });

  test('stores an added entry', async () => {
    const app = await addRecord('First');

    expect(app.readStored(collectionName)).toHaveLength(1);
  });

  test('replaces an edited entry', async () => {
    await addRecord('First');

    await press(rowTestId);
    await typeText(fieldTestId, 'Second');
    await press('form-submit');

    expectRows(rowTestId, [/Second/]);
  });

  test('removes a deleted entry', async () => {
    const app = await addRecord('First');

    await press(rowTestId, 'form-delete');

    expect(app.readStored(collectionName)).toEqual([]);
  });
});

describe('medications', () => {
  const ibuprofen = createMedication('Ibuprofen', '2027-05-30', '2027-06-03', {
    dose: '400 mg',
    notes: 'Ankle',
  });
  const cetirizine = createMedication('Cetirizine', '2027-04-01', '2027-05-01');
  const openMedications = (medications) => openRecords('Medications', { data: { medications } });

  test('shares only what was taken in the last seven days', async () => {
    const app = await openMedications([ibuprofen, cetirizine]);

    await press('declaration-open', 'declaration-share');

    expect(app.services.sharing.shareText.mock.lastCall[0].split('\n')).toEqual([
      'Medications and supplements taken, 2 Jun 2027 to 9 Jun 2027',
      '',
      'Ibuprofen (Medication)',
      '400 mg',
      '30 May 2027 to 3 Jun 2027',
      'Ankle',
    ]);
  });

  test('says when nothing was taken in the last seven days', async () => {
    await openMedications([cetirizine]);

    await press('declaration-open');

    expect(screen.getByText('Nothing in the last seven days')).toBeOnTheScreen();
  });

  test('refuses an end date before the start date', async () => {
    const app = await openMedications([ibuprofen]);

    await press('medication');
    await app.pickDate('medication-end', '2027-05-29');
    await press('form-submit');

    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be before/);
  });
});

describe('schedule', () => {
  test.each([
    ['2027-06-21', 'In 12 days: Open'],
    ['2027-06-10', 'Tomorrow: Open'],
    ['2027-06-09', 'Today: Open'],
    ['2027-06-08', 'Day 2: Open'],
    ['2027-06-07', 'Bests, run-ups, results'],
  ])('with a decathlon on %s, Home shows "%s"', async (date, expectedText) => {
    const scheduledCompetitions = [createScheduledCompetition('Open', date, 'decathlon-men')];

    await renderApp({ data: { scheduledCompetitions } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("opens the calculator of a competition's event", async () => {
    const scheduledCompetitions = [
      createScheduledCompetition('Open', '2027-12-01', 'indoor-heptathlon-men'),
    ];
    await openRecords('Schedule', { data: { scheduledCompetitions } });

    await pressByName('Open the calculator for Open');

    expect(screen.getByTestId('row-1000m')).toBeOnTheScreen();
  });
});
