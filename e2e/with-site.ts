import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { png } from '../core/testing/png';
import { article, file, html, startSite, type Site } from '../core/links/testing/site';
import { test, type NotesortPage } from './notesort-page';

/** The shared server is `--offline`. These tests have one that fetches, and a site on loopback. */
export const withSite = test.extend<{ site: Site }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  baseURL: async ({}, use, info) => {
    const root = process.env.E2E_WEB_ROOT;
    const command = process.env.E2E_NOTESORT ?? 'dist/notesort.js';
    const options = ['--data', info.outputPath('data'), '--port', '0', '--no-open', '--json'];
    const server = spawn(process.execPath, [command, ...options], {
      env: { ...process.env, ...(root && { NOTESORT_WEB_ROOT: root }) },
    });
    await use(JSON.parse((await once(createInterface(server.stdout), 'line'))[0]).url);
    server.kill();
  },
  // eslint-disable-next-line no-empty-pattern -- as above
  site: async ({}, use) => {
    const site = await startSite({
      '/post': html(article('Notes on sleep', '/cover.png')),
      '/cover.png': file('image/png', png()),
    });
    await use(site);
    await site.close();
  },
});

export const picture = (app: NotesortPage) => app.cards.first().locator('img');
