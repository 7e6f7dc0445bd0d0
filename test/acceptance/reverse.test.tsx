import { screen } from '@testing-library/react-native';
import { press, pressKeys } from '../actions';
import { renderApp } from '../renderApp';

async function enterPoints(disciplineId, points, profile = {}) {
  await renderApp({ profile });
  await press('home-tile-reverse', `discipline-${disciplineId}`);
  await pressKeys(`${points}⏎`);
}

test('700 points in the 1500 m gives a time and 400 m splits that sum to it', async () => {
  await enterPoints('1500m', 700);

  expect(screen.getByTestId('reverse-mark')).toHaveTextContent('4:36.96');
  const splits = screen.getAllByTestId('split');
  expect(splits[0]).toHaveTextContent(/^300 m55\.39/);
  expect(splits[1]).toHaveTextContent(/^700 m1:13\.86/);
  expect(splits[2]).toHaveTextContent(/^1100 m1:13\.85/);
  expect(splits[3]).toHaveTextContent('1500 m1:13.864:36.96');
});

test('an indoor lap is 200 m', async () => {
  await enterPoints('1000m', 700, { mainEventId: 'indoor-heptathlon-men' });

  expect(screen.getByText('Per 200 m lap')).toBeOnTheScreen();
});

test('honours hand timing', async () => {
  await enterPoints('100m', 800);

  await press('hand-time');

  expect(screen.getByTestId('reverse-mark')).toHaveTextContent('11.0h');
});

test('honours age grading', async () => {
  await enterPoints('1500m', 700, { dateOfBirth: '1972-01-01' });

  await press('age-grading');

  expect(screen.getByTestId('reverse-mark')).toHaveTextContent('5:24.80');
});

test('explains points that no mark reaches', async () => {
  await enterPoints('100m', 9000);

  expect(screen.getByText(/No mark scores that much/)).toBeOnTheScreen();
});

test('the scoring table shows what the next centimetre is worth', async () => {
  await enterPoints('high-jump', 831);

  await press('show-scoring-table');

  expect(screen.getAllByTestId('scoring-row')[4]).toHaveTextContent('2.04+9840');
});
