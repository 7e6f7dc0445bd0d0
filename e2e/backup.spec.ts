import { exportFile, pickFile } from './backupFiles';
import { expect, test } from './fixtures';

test('restores the sample data after export, delete all and import', async ({ app, page }) => {
  await app.launch('sample');
  await app.press('home-tile-profile');
  const exportText = await exportFile(app);

  await app.press('delete-all', 'delete-all-acknowledge', 'delete-all-confirm');
  await app.getElement('onboarding-submit').waitFor();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);

  await app.press('onboarding-submit', 'home-tile-profile');
  await pickFile(app, exportText);
  await app.press('import-confirm');
  await expect(app.getElement('toast')).toContainText('Your data is imported');
  await page.reload();
  await app.press('home-tile-profile');

  const { collections: expected, exportedAt } = JSON.parse(exportText);
  expected.profile.data.lastExportedAt = Date.parse(exportedAt);
  expect(JSON.parse(await exportFile(app)).collections).toEqual(expected);
});
