import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { press, pressByName, pressKeys, typeText } from '../actions';
import { THREE_STATIONS } from '../timerPlans';
import { openTimer } from '../timers';

function openCircuit(stations = THREE_STATIONS) {
  const timerSettings = { circuit: { stations, roundCount: 1 } };
  return openTimer('CircuitTimer', { data: { timerSettings } });
}

function readLabels(app) {
  return app.readStored('timerSettings').circuit.stations.map(({ label }) => label);
}

test('adds a station', async () => {
  await openTimer('CircuitTimer');
  await press('station-add');
  await typeText('station-label', 'Burpees');
  await press('station-work');
  await pressKeys('115⏎');
  await press('station-rest');
  await pressKeys('0⏎');

  await press('form-submit');

  expect(screen.getByTestId('station-0')).toHaveTextContent(/Burpees1:15 work · no rest/);
});

test('moves a station', async () => {
  const app = await openCircuit();
  await press('station-2');

  await pressByName('Decrease Position');
  await press('form-submit');

  expect(readLabels(app)).toEqual(['Press-ups', 'Lunges', 'Side plank']);
});

test('deletes a station', async () => {
  const app = await openCircuit();

  await press('station-1', 'form-delete');

  expect(readLabels(app)).toEqual(['Press-ups', 'Lunges']);
});

test('restores a deleted station to its index on Undo', async () => {
  const app = await openCircuit();
  await press('station-1', 'form-delete');

  await pressByName('Undo');

  expect(readLabels(app)).toEqual(['Press-ups', 'Side plank', 'Lunges']);
});

test('refuses an Undo that would restore a 31st station', async () => {
  const app = await openCircuit(times(30, () => THREE_STATIONS[0]));
  await press('station-1', 'form-delete', 'station-add', 'form-submit');

  await pressByName('Undo');

  expect(readLabels(app)).toHaveLength(30);
  expect(screen.getByTestId('toast')).toHaveTextContent(/holds 30 stations/);
});
