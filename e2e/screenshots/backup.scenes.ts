import { createExportText } from '../../test/backups';
import { pickFile } from '../backupFiles';
import { test } from '../fixtures';

test('export and delete all', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-profile');
  await app.getElement('about').scrollIntoViewIfNeeded();
  await app.captureScreenshot('backup-profile');
  await app.press('export');
  await app.captureScreenshot('backup-export');
  await app.press('export-confirm');
  await app.getElement('confirm-accept').waitFor();
  await app.captureScreenshot('backup-export-outcome');
  await app.press('confirm-accept');
  await app.captureScreenshot('backup-profile-exported');
  await app.press('delete-all');
  await app.captureScreenshot('backup-delete');
  await app.press('delete-all-acknowledge', 'delete-all-confirm');
  await app.captureScreenshot('backup-deleted');
});

test('import over existing data', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-profile');
  await pickFile(app, createExportText());
  await app.captureScreenshot('backup-import');
  await app.press('sheet-close');
  await pickFile(
    app,
    createExportText({ 'collections.drafts': undefined, incomplete: ['drafts'] }),
  );
  await app.captureScreenshot('backup-import-incomplete');
});

test('import on a new phone', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-profile');
  await pickFile(app, createExportText({ 'collections.resultSets.data.1.eventId': 'centathlon' }));
  await app.captureScreenshot('backup-import-refused');
  await app.press('sheet-close');
  await pickFile(app, createExportText());
  await app.captureScreenshot('backup-import-new-phone');
});

test('export with an unreadable collection', async ({ app, page }) => {
  await app.launch('sample');
  await page.evaluate(() =>
    localStorage.setItem('tallymark/resultSets', '{"version":99,"data":[]}'),
  );
  await page.reload();
  await app.press('home-tile-profile');
  await app.captureScreenshot('backup-storage-newer');
  await app.press('export');
  await app.captureScreenshot('backup-export-incomplete');
});

test('about', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-profile', 'about');
  await app.captureScreenshot('backup-about');
  await app.getElement('libraries').scrollIntoViewIfNeeded();
  await app.captureScreenshot('backup-about-credits');
  await app.press('license-voice');
  await app.captureScreenshot('backup-about-license');
  await app.press('sheet-close', 'libraries');
  await app.captureScreenshot('backup-about-libraries');
});
