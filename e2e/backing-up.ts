import type { Page } from '@playwright/test';

import { expect, test, type NotesortPage } from './notesort-page';
import { button } from './organising';

export async function exportAs(app: NotesortPage, format: 'JSON' | 'Markdown') {
  await app.goTo('Settings');
  const downloading = app.page.waitForEvent('download');
  await button(app, new RegExp(`^Export as ${format}`)).click();
  const download = await downloading;
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

export async function importFile(app: NotesortPage, file: string | { name: string; text: string }) {
  await app.goTo('Settings');
  const choosing = app.page.waitForEvent('filechooser');
  await button(app, /^Import/).click();
  await (
    await choosing
  ).setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: '', buffer: Buffer.from(file.text) },
  );
}

export async function expectSummary(page: Page, words: string) {
  await expect(page.getByRole('dialog').getByText(words, { exact: true })).toBeVisible({
    timeout: 40_000,
  });
  await page.getByRole('button', { name: 'Done' }).click();
}
