import { screen } from '@testing-library/react-native';
import { press, pressKeys } from '../actions';
import { renderApp } from '../renderApp';

test("opens the profile's main event from Home", async () => {
  await renderApp({ profile: { mainEventId: 'heptathlon-women' } });

  await press('home-main-event');

  expect(screen.getByTestId('row-100m-hurdles')).toBeSelected();
});

test('replaces the main event with the event in progress after the first mark', async () => {
  await renderApp();
  await press('home-main-event');

  await pressKeys('10.50⏎');
  await press('header-back');

  expect(screen.getByTestId('home-resume')).toHaveTextContent(/975/);
  expect(screen.queryByTestId('home-main-event')).not.toBeOnTheScreen();
});

test('does not render a mark on Home while the calculator covers it', async () => {
  await renderApp();
  await press('home-main-event');

  await pressKeys('10.50⏎');

  expect(screen.getByTestId('home-main-event', { includeHiddenElements: true })).toBeOnTheScreen();
});
