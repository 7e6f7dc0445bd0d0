import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { press } from '../actions';
import { renderApp } from '../renderApp';

beforeEach(async () => {
  await renderApp();
  await press('home-tile-profile', 'about');
});

test.each([
  ['the version', `Version ${version}`],
  ['the privacy statement', /never connects to the internet/],
  ['the data sources', /IAAF Scoring Tables/],
])('shows %s', (_description, expectedText) => {
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['voice', /Carnegie Mellon University/],
  ['font', /The Inter Project Authors/],
  ['icons', /Ionic/],
])('opens the %s notice', async (assetId, expectedText) => {
  await press(`license-${assetId}`);

  expect(screen.getByTestId('license-text')).toHaveTextContent(expectedText);
});

test('opens the license of a library', async () => {
  await press('libraries', 'library-@react-navigation/native');

  expect(screen.getByTestId('license-text')).toHaveTextContent(/React Navigation Contributors/);
});
