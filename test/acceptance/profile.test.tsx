import { screen } from '@testing-library/react-native';
import { themes } from '../../src/theme/colors';
import { press, pressByName } from '../actions';
import { renderApp } from '../renderApp';

test('onboarding appears only once', async () => {
  const app = await renderApp({ profile: { isOnboarded: false } });
  await press('onboarding-submit');

  await app.restart();

  expect(screen.getByTestId('home-tile-calculators')).toBeOnTheScreen();
});

test('onboarding stores the sex, units and date of birth', async () => {
  const app = await renderApp({ profile: { isOnboarded: false } });

  await pressByName('Women', 'radio');
  await pressByName('Feet and inches', 'radio');
  await app.pickDate('date-of-birth', '1980-02-29');
  await press('onboarding-submit');

  expect(app.readStored('profile')).toMatchObject({
    sex: 'F',
    units: 'imperial',
    dateOfBirth: '1980-02-29',
  });
});

test('the main event follows the sex until one is chosen', async () => {
  await renderApp();
  await press('home-tile-profile');

  await pressByName('Women', 'radio');

  expect(screen.getByTestId('main-event')).toHaveTextContent(/Heptathlon · Women/);
});

test('stores a chosen main event', async () => {
  const app = await renderApp();

  await press('home-tile-profile', 'main-event', 'event-outdoor-pentathlon-men');

  expect(app.readStored('profile').mainEventId).toBe('outdoor-pentathlon-men');
});

test('applies the dark theme', async () => {
  await renderApp();
  await press('home-tile-profile');

  await pressByName('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Profile' })).toHaveStyle({
    color: themes.dark.colors.text,
  });
});

test('the calculator list starts with the events of the profile’s sex', async () => {
  await renderApp({ profile: { sex: 'F' } });

  await press('home-tile-calculators');

  expect(screen.getAllByTestId(/^event-.*men$/)[0]).toHaveTextContent(/HeptathlonWomen/);
});

test('an opened event is listed under Recent', async () => {
  await renderApp();

  await press('home-tile-calculators', 'event-decathlon-men', 'header-back');

  expect(screen.getByTestId('recent-event-decathlon-men')).toBeOnTheScreen();
});
