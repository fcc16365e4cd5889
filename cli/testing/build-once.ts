import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildCli } from '../../scripts/build-cli';

/** Builds the command once for all tests, inside the checkout so that it finds better-sqlite3. */
export default async function setup({ provide }) {
  mkdirSync('.cache', { recursive: true });
  const folder = mkdtempSync(resolve('.cache/cli-'));
  provide('notesort', await buildCli(folder));
  mkdirSync(join(folder, 'web'));
  writeFileSync(join(folder, 'web/index.html'), '<title>Notesort</title>');
  return () => rmSync(folder, { recursive: true });
}
