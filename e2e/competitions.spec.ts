import { expect, test } from './fixtures';

test('keeps the standings of a pasted field after a reload', async ({ app, page }) => {
  await app.launch();
  await app.press('home-tile-calculators', 'open-competitions', 'competition-create');
  await app.getElement('competition-name').fill('Club Open');
  await app.press('form-submit', 'athletes-paste');
  await app.getElement('athlete-list').fill('14, Athlete A\n7, Athlete B');
  await app.press('athletes-submit', 'competition-tab-marks');
  await app.pressKeys('1100 1050');
  await app.press('competition-tab-standings');

  await page.reload();
  await app.press('home-tile-calculators', 'open-competitions');
  await app.pressByName(/Club Open/);

  await expect(page.getByTestId(/^standing-/)).toHaveText([
    /Athlete B.*975Leader/,
    /Athlete A.*861−114/,
  ]);
});

test.describe('a field of 100 on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test.beforeEach(async ({ app }) => {
    await app.launch('large');
    await app.press(
      'home-tile-calculators',
      'open-competitions',
      'competition-row-schools',
      'enter-next-marks',
    );
  });

  test('scrolls to a bib, down or up the list', async ({ app }) => {
    for (const [bib, athleteId] of [
      ['104', 'athlete-93'],
      ['60', 'athlete-49'],
      ['12', 'athlete-1'],
    ]) {
      await app.press('bib-search');
      await app.pressKeys(`${bib}⏎`);

      await expect(app.getElement(`row-${athleteId}`)).toBeInViewport({ ratio: 1 });
    }
  });

  test('keeps the active athlete in view', async ({ app }) => {
    await app.pressKeys('22150'.repeat(10));

    await expect(app.getElement('row-athlete-10')).toBeInViewport({ ratio: 1 });
  });
});
