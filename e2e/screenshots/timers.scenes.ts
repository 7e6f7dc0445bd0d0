import type { AppDriver } from '../AppDriver';
import { expect, test } from '../fixtures';

const MARKS_MS = 3000;
/** The hold and the flash delay when `Math.random` returns 0.5. */
const HOLD_MS = 1850;
const FLASH_DELAY_MS = 2750;
const RENDER_TIMEOUT_MS = 150;
const ANIMATION_MS = 300;

/** Opens a timer with the page's clock paused, so that every scene shows the same times. */
async function openTimer(app: AppDriver, tabName: string, data?: 'sample' | 'large') {
  await app.page.clock.install();
  await app.launch(data);
  await app.press('home-tile-timers', `tab-${tabName}`);
  await app.page.clock.pauseAt(Date.now() + 60_000);
  await app.page.evaluate(() => {
    Math.random = () => 0.5;
    HTMLMediaElement.prototype.play = () => Promise.resolve();
    Object.defineProperty(Event.prototype, 'timeStamp', { get: () => performance.now() });
  });
}

async function advanceTime(app: AppDriver, ...durationsMs: number[]) {
  for (const durationMs of durationsMs) {
    await app.page.waitForTimeout(RENDER_TIMEOUT_MS);
    await app.page.clock.fastForward(durationMs);
  }
}

async function finishAnimation(app: AppDriver) {
  await app.page.waitForTimeout(RENDER_TIMEOUT_MS);
  await app.page.clock.runFor(ANIMATION_MS);
}

test('single stopwatch', async ({ app }) => {
  await openTimer(app, 'Stopwatch');
  await app.captureScreenshot('timers-stopwatch-ready');
  await app.press('stopwatch-history');
  await app.captureScreenshot('timers-history-empty');
  await app.press('header-back', 'lane-1-main');
  for (const lapMs of [54_820, 75_310, 76_940]) {
    await advanceTime(app, lapMs);
    await app.press('lane-1-main');
  }
  await advanceTime(app, 41_270);
  await app.captureScreenshot('timers-stopwatch-running');
  await advanceTime(app, 2_400_000);
  await app.press('lane-1-stop');
  await app.captureScreenshot('timers-stopwatch-stopped');
  await app.press('lane-1-main');
  await advanceTime(app, 36_000_000);
  await app.captureScreenshot('timers-stopwatch-hours');
});

test('dual stopwatch', async ({ app }) => {
  await openTimer(app, 'Stopwatch', 'sample');
  await app.pressByName('Dual', 'radio');
  await app.captureScreenshot('timers-dual-ready');
  await app.press('stopwatch-both');
  for (const [index, delayMs] of [66_140, 2260, 65_560, 5490].entries()) {
    await advanceTime(app, delayMs);
    await app.press(`lane-${(index % 2) + 1}-main`);
  }
  await advanceTime(app, 12_030);
  await app.captureScreenshot('timers-dual-running');
  await app.press('lane-1-stop', 'tab-CircuitTimer', 'circuit-start', 'header-back');
  await advanceTime(app, 18_000);
  await app.captureScreenshot('timers-home');
});

test('stopwatch history', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-timers', 'stopwatch-history');
  await app.captureScreenshot('timers-history');
  await app.press('stopwatch-run');
  await app.captureScreenshot('timers-history-run');
  await app.pressByName('Rename');
  await app.captureScreenshot('timers-history-rename');
});

test('repeat timer setup', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-timers', 'tab-RepeatTimer');
  await app.captureScreenshot('timers-repeat-default');
  await app.press('interval-0');
  await app.captureScreenshot('timers-duration');
  await app.pressKeys('175⏎');
  await app.captureScreenshot('timers-duration-invalid');
  await app.press('sheet-close', 'preset-form', 'form-submit');
  await app.captureScreenshot('timers-preset-invalid');
});

test('repeat timer', async ({ app }) => {
  await openTimer(app, 'RepeatTimer', 'sample');
  await app.pressByName('Fartlek', 'radio');
  await app.captureScreenshot('timers-repeat-preset');
  await app.press('repeat-start');
  await advanceTime(app, 162_000);
  await app.captureScreenshot('timers-repeat-running');
  await app.press('tab-CircuitTimer', 'circuit-start');
  await finishAnimation(app);
  await app.captureScreenshot('timers-replace');
});

test('circuit timer setup', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-timers', 'tab-CircuitTimer');
  await app.captureScreenshot('timers-circuit-empty');
  await app.press('station-add', 'form-submit', 'station-add', 'form-submit', 'station-1');
  await app.captureScreenshot('timers-circuit-station');
});

test('saved circuits', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-timers', 'tab-CircuitTimer', 'saved-circuits');
  await app.captureScreenshot('timers-circuit-saved');
  await app.press('saved-circuit', 'run-end');
  await app.captureScreenshot('timers-circuit-ended');
});

test('circuit timer', async ({ app }) => {
  await openTimer(app, 'CircuitTimer', 'sample');
  await app.captureScreenshot('timers-circuit-setup');
  await app.press('circuit-start');
  await advanceTime(app, 1000);
  await app.captureScreenshot('timers-circuit-ready');
  await advanceTime(app, 437_000);
  await app.captureScreenshot('timers-circuit-work');
  await advanceTime(app, 33_000);
  await app.captureScreenshot('timers-circuit-rest');
  await app.press('run-pause');
  await app.captureScreenshot('timers-circuit-paused');
  await app.press('run-pause');
  await advanceTime(app, 600_000);
  await app.captureScreenshot('timers-circuit-finished');
});

test('long names and durations', async ({ app }) => {
  await app.launch('large');
  await app.press('home-tile-timers', 'stopwatch-history');
  await app.captureScreenshot('timers-long-history');
  await app.press('stopwatch-run');
  await app.captureScreenshot('timers-long-run');
  await app.press('sheet-close', 'header-back', 'tab-RepeatTimer');
  await app.pressByName('Winter endurance, week 12', 'radio');
  await app.captureScreenshot('timers-long-repeat');
  await app.press('tab-CircuitTimer');
  await app.captureScreenshot('timers-long-circuit');
  await app.press('circuit-start', 'run-skip');
  await app.captureScreenshot('timers-long-work');
});

test('sprint start', async ({ app, page }) => {
  await openTimer(app, 'SprintStart');
  await app.captureScreenshot('timers-sprint-idle');
  await app.press('sprint-button');
  await app.captureScreenshot('timers-sprint-marks');
  await advanceTime(app, MARKS_MS);
  await app.captureScreenshot('timers-sprint-set');
  await advanceTime(app, HOLD_MS, 152);
  await app.press('sprint-pad');
  await app.captureScreenshot('timers-sprint-valid');
  await app.press('sprint-button');
  await advanceTime(app, MARKS_MS, HOLD_MS, 84);
  await app.press('sprint-pad');
  await app.captureScreenshot('timers-sprint-false-start');
  await app.press('sprint-button');
  await advanceTime(app, MARKS_MS, HOLD_MS, 2000);
  await app.captureScreenshot('timers-sprint-no-tap');
  await page.evaluate(() => {
    HTMLMediaElement.prototype.play = () => Promise.reject(new Error('play failed'));
  });
  await app.press('sprint-button');
  await advanceTime(app, MARKS_MS, HOLD_MS);
  await app.captureScreenshot('timers-sprint-void');
});

test('hands-free sprint start', async ({ app }) => {
  await openTimer(app, 'SprintStart');
  await app.pressByName('Hands-free', 'radio');
  await app.pressByName('Flash with the beep', 'switch');
  await app.captureScreenshot('timers-hands-free-idle');
  await app.press('sprint-button');
  await advanceTime(app, 6000);
  await app.captureScreenshot('timers-hands-free-marks');
  await advanceTime(app, 14_000, HOLD_MS);
  await app.captureScreenshot('timers-hands-free-flash');
  await advanceTime(app, 2000);
  await app.captureScreenshot('timers-hands-free-done');
});

test('reaction trainer', async ({ app }) => {
  async function runTrials(reactionsMs: number[]) {
    for (const reactionMs of reactionsMs) {
      await advanceTime(app, FLASH_DELAY_MS);
      await expect(app.getElement('reaction-pad')).toContainText('Tap!');
      await advanceTime(app, reactionMs);
      await app.press('reaction-pad');
    }
  }

  await openTimer(app, 'ReactionTrainer');
  await app.captureScreenshot('timers-reaction-idle');
  await app.press('reaction-start');
  await runTrials([281, 254, 239]);
  await app.captureScreenshot('timers-reaction-waiting');
  await app.press('reaction-pad');
  await app.captureScreenshot('timers-reaction-early');
  await advanceTime(app, FLASH_DELAY_MS);
  await app.captureScreenshot('timers-reaction-flash');
  await advanceTime(app, 2000);
  await app.captureScreenshot('timers-reaction-paused');
  await app.press('reaction-start');
  await runTrials([312, 226, 208, 247, 233, 265, 221]);
  await app.captureScreenshot('timers-reaction-results');
});
