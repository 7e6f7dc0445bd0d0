import { expect, test } from './fixtures';

test('times two runs and recalls them after a reload', async ({ app, page }) => {
  await app.launch();
  await app.press('home-tile-timers');
  for (const name of ['Start', 'Lap', 'Stop', 'Resume', 'Stop', 'Reset', 'Start']) {
    await app.pressByName(name);
  }
  await expect(app.getElement('lane-1-time')).not.toHaveText(/^0:00/);

  await page.reload();
  await app.press('home-stopwatch-1', 'lane-1-stop', 'stopwatch-history');

  await expect(app.getElement('stopwatch-run')).toHaveText([/1 lap/, /3 laps/]);
});

test('takes a lap in each lane while both fingers are still down', async ({ app, page }) => {
  await app.launch();
  await app.press('home-tile-timers');
  await app.pressByName('Dual', 'radio');
  await app.pressByName('Start both');

  const session = await page.context().newCDPSession(page);
  const touchPoints = [];
  for (const id of [1, 2]) {
    const { x, y, width, height } = await app.getElement(`lane-${id}-main`).boundingBox();
    touchPoints.push({ id, x: x + width / 2, y: y + height / 2 });
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }

  await expect(app.getElement('lap-1')).toHaveCount(2);
});

test('runs a circuit from its setup to its finish', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-timers', 'tab-CircuitTimer', 'station-add', 'station-work');
  await app.pressKeys('1⏎');
  await app.press('station-rest');
  await app.pressKeys('0⏎');

  await app.press('form-submit', 'circuit-start');

  await expect(app.getElement('run-done')).toBeVisible();
});

test('plays the bundled beep of a sprint start', async ({ app }) => {
  await app.launch();

  await app.press('home-tile-timers', 'tab-SprintStart', 'sprint-button');

  // The attempt would be void if the beep had not played.
  await expect(app.getElement('sprint-pad')).toContainText('No tap');
});

test('repeats a reaction trial after an early tap', async ({ app, page }) => {
  await page.clock.install();
  await app.launch();
  await app.press('home-tile-timers', 'tab-ReactionTrainer');
  await page.clock.pauseAt(Date.now() + 60_000);

  await app.press('reaction-start', 'reaction-pad');

  await expect(app.getElement('reaction-pad')).toContainText('Too early');
});
