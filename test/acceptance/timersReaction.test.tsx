import { screen } from '@testing-library/react-native';
import { advanceTime, press } from '../actions';
import { lockPhone, openTimer, touchPad } from '../timers';

/** The delay for the fake random number, 0.5. */
const FLASH_DELAY_MS = 2750;

async function startTrainer() {
  const app = await openTimer('ReactionTrainer');
  await press('reaction-start');
  return app;
}

async function performTrial(reactionMs) {
  await advanceTime(FLASH_DELAY_MS);
  await advanceTime(reactionMs);
  await touchPad('reaction-pad');
}

test('shows the mean and the best after ten flashes', async () => {
  await startTrainer();

  for (const reactionMs of [300, 280, 260, 240, 220, 200, 210, 230, 250, 270]) {
    await performTrial(reactionMs);
  }

  expect(screen.getByTestId('trial-results')).toHaveTextContent(/^Mean reaction time0\.246/);
  expect(screen.getByTestId('reaction-best')).toHaveTextContent('0.200');
});

test('draws a new delay for each flash', async () => {
  const { services } = await startTrainer();
  services.getRandomNumber.mockReturnValue(0);
  await performTrial(250);

  await advanceTime(1500);

  expect(screen.getByTestId('reaction-pad')).toHaveTextContent(/Tap!/);
});

test('restarts the delay after an early tap', async () => {
  await startTrainer();
  await advanceTime(FLASH_DELAY_MS - 1);

  await touchPad('reaction-pad');
  await advanceTime(FLASH_DELAY_MS - 1);

  expect(screen.getByTestId('reaction-pad')).toHaveTextContent(/Too early/);
});

test('does not count an early tap as a trial', async () => {
  await startTrainer();
  await touchPad('reaction-pad');

  await performTrial(250);

  expect(screen.getByTestId('reaction-count')).toHaveTextContent('1/10');
});

test('pauses when a flash gets no tap', async () => {
  await startTrainer();
  await advanceTime(FLASH_DELAY_MS);

  await advanceTime(2000);

  expect(screen.getByTestId('reaction-pad')).toHaveTextContent(/Paused/);
});

test('resumes with its results after a lock', async () => {
  const app = await startTrainer();
  await performTrial(200);
  await lockPhone(app, 60_000);

  await press('reaction-start');
  await performTrial(300);

  expect(screen.getByTestId('reaction-mean')).toHaveTextContent('0.250');
});
