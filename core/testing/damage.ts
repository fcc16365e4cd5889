import { closeSync, openSync, readdirSync, readFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';

export const PAGE_BYTES = 4096;

/** Writes over pages of a database's file. The first is page 1. */
export function spoilPages(file: string, pages: readonly number[]) {
  const descriptor = openSync(file, 'r+');
  for (const page of pages) {
    writeSync(descriptor, Buffer.alloc(PAGE_BYTES, 0xa5), 0, PAGE_BYTES, (page - 1) * PAGE_BYTES);
  }
  closeSync(descriptor);
}

/** The pages that hold the rows of a table or an index, in order, in a database that is closed. */
export function leavesOf(file: string, name: string): number[] {
  const database = new Database(file);
  const pages = database.prepare(`SELECT pageno FROM dbstat WHERE name = ? AND pagetype = 'leaf'`);
  const found = pages.pluck().all(name) as number[];
  database.close();
  return found;
}

/** A fingerprint of `notes.db` and its log. */
export function firstDatabase(folder: string) {
  return readdirSync(folder)
    .filter((name) => /^notes\.db(-wal)?$/.test(name))
    .map((name) => [name, readFileSync(join(folder, name)).toString('base64')])
    .filter(([, content]) => content !== '');
}
