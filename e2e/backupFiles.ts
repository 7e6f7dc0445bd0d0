import { readFile } from 'node:fs/promises';
import type { AppDriver } from './AppDriver';

/** Exports from Profile and returns the text of the downloaded file. */
export async function exportFile(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await app.press('export', 'export-confirm', 'confirm-accept');
  return readFile(await (await download).path(), 'utf8');
}

/** Presses Import in Profile and picks a file that holds `text`. */
export async function pickFile(app: AppDriver, text: string, name = 'tallymark-2027-06-01.json') {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('import');
  const file = { name, mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
