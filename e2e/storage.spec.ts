import type { Page } from '@playwright/test';

import { expect, NotesortPage, test } from './notesort-page';

/** The browser's file pool keeps a header of its own before each file's content. */
const POOL_HEADER = 4096;

/** Leaves the app and reads the database and its log, first writing over the start of each. */
async function databaseFiles(page: Page, overwrite?: string) {
  await page.goto('/metadata.json');
  return page.evaluate(
    ({ position, data }) =>
      navigator.locks.request('notes.db', async () => {
        const root = await navigator.storage.getDirectory();
        const pool = await (
          await root.getDirectoryHandle('notesort')
        ).getDirectoryHandle('.opaque');
        const files: Record<string, string> = {};
        for await (const handle of pool.values()) {
          if (handle.kind !== 'file' || (await handle.getFile()).size <= position) continue;
          if (data) {
            const stream = await handle.createWritable({ keepExistingData: true });
            await stream.write({ type: 'write', position, data });
            await stream.close();
          }
          const file = await (await handle.getFile()).text();
          files[file.slice(0, file.indexOf('\0'))] = file;
        }
        return files;
      }),
    { position: POOL_HEADER, data: overwrite },
  );
}

test('on a full disk the text goes back into the field, and saves once there is room', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await app.capture('buy milk');
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 1 });

  // The browser lends an open file some room in advance, which has to be used up first.
  const padding = Array.from({ length: 3000 }, (_, at) => (at * 7919).toString(36)).join(' ');
  let text = '';
  for (let number = 1; !(await page.getByRole('alert').isVisible()); number++) {
    text = `entry ${number}. ${padding}`;
    await app.field.fill(text);
    await app.field.press('Enter');
    await expect(app.card(`entry ${number}.`).or(page.getByRole('alert')).first()).toBeVisible();
  }
  await expect(page.getByRole('alert')).toContainText('full');
  await expect(app.field).toHaveValue(text);

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
  await app.capture(text);
  await page.reload();
  await expect(app.card(text.slice(0, 20))).toHaveCount(1);
  await app.search('milk');
  await expect(app.card('buy milk')).toBeVisible();
});

test('a second tab says so, and takes over once the first is closed', async ({
  app,
  page,
  context,
}) => {
  await app.capture('buy milk');
  const second = new NotesortPage(await context.newPage());
  await second.page.goto('/');
  await expect(second.page.getByRole('alert')).toContainText('open in another tab');

  await app.capture('call the plumber');
  await page.close();
  await second.page.getByRole('button', { name: 'Try again' }).click();
  await expect(second.cards).toHaveCount(2);
});

test('an unreadable database is reported, and left as it is with its log', async ({
  app,
  page,
}) => {
  await app.capture('buy milk');
  const damaged = await databaseFiles(page, 'this is no longer a database');
  expect(damaged['/notes.db']).toContain('no longer a database');
  expect(damaged['/notes.db-wal']?.includes('buy milk'), 'the log holds the note').toBe(true);

  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('damaged and cannot be read');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('alert')).toContainText('damaged and cannot be read');

  const after = await databaseFiles(page);
  expect(Object.keys(damaged).filter((name) => after[name] !== damaged[name])).toEqual([]);
});
