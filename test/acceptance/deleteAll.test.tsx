import { screen } from '@testing-library/react-native';
import { advanceTime, press } from '../actions';
import { FIXTURE_VALUES } from '../backups';
import { renderApp } from '../renderApp';

async function openDeleteSheet(data = FIXTURE_VALUES) {
  const app = await renderApp({ data });
  await press('home-tile-profile', 'delete-all');
  return app;
}

test('returns to onboarding with nothing stored', async () => {
  const { services } = await openDeleteSheet();

  await press('delete-all-acknowledge', 'delete-all-confirm');

  expect(screen.getByTestId('onboarding-submit')).toBeOnTheScreen();
  expect(services.keyValueStore.items.size).toBe(0);
});

test('has only the new profile after onboarding again', async () => {
  await openDeleteSheet();

  await press(
    'delete-all-acknowledge',
    'delete-all-confirm',
    'onboarding-submit',
    'home-tile-profile',
    'export',
  );

  expect(screen.getByTestId(/^count-/)).toHaveTextContent(/Profile/);
});

test('disables deletion until it is acknowledged', async () => {
  await openDeleteSheet();

  expect(screen.getByTestId('delete-all-confirm')).toBeDisabled();
});

test('keeps the data on Cancel', async () => {
  const app = await openDeleteSheet();

  await press('delete-all-cancel');

  expect(app.readStored('medications')).toEqual(FIXTURE_VALUES.medications);
});

test('returns to the question after the offered export', async () => {
  const { services } = await openDeleteSheet();

  await press('export-first', 'export-confirm', 'confirm-accept');

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
});

test('removes cached export and import files', async () => {
  const { services } = await openDeleteSheet();

  await press('delete-all-acknowledge', 'delete-all-confirm');

  expect(services.sharing.clearCachedFiles).toHaveBeenCalledTimes(1);
});

test('stops a running timer', async () => {
  const checkpoint = { elapsedMs: 0, wallTimeMs: Date.now() };
  const app = await openDeleteSheet({ intervalRun: { ...FIXTURE_VALUES.intervalRun, checkpoint } });
  const { vibrate } = app.services.haptics;
  await advanceTime(60_000);
  expect(vibrate).toHaveBeenCalled();

  await press('delete-all-acknowledge', 'delete-all-confirm');
  vibrate.mockClear();
  await advanceTime(60_000);
  await app.setAppState('background');

  expect(vibrate).not.toHaveBeenCalled();
  expect(app.services.keyValueStore.items.size).toBe(0);
});

test('reports a failure to delete', async () => {
  const { services } = await openDeleteSheet();
  services.keyValueStore.failingMethods.add('multiRemove');

  await press('delete-all-acknowledge', 'delete-all-confirm');

  expect(screen.getByTestId('toast')).toHaveTextContent(/could not be deleted/);
});

test('reports a cached file that could not be removed', async () => {
  const { services } = await openDeleteSheet();
  services.sharing.clearCachedFiles.mockRejectedValue(new Error('delete failed'));

  await press('delete-all-acknowledge', 'delete-all-confirm');

  expect(screen.getByTestId('toast')).toHaveTextContent(/copy of an export may remain/);
});
