import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { databaseFolder } from '../../cli/adapters/database-folder';
import { createRecovery, openNotes, type Core } from '../index';
import { createMemoryCloud } from './memory-cloud';
import { createTestCore } from './test-core';

export const numbered = (word: string, length: number) =>
  Array.from({ length }, (_, at) => `${word} ${at} #tag${at % 3}`);
export const all = async (core: Core) => (await core.notes.list({}, { limit: 9999 })).notes;
export const texts = async (core: Core) => (await all(core)).map(({ text }) => text).sort();

/** A device with 200 notes in its backup, and 30 that were written a minute later. */
export async function device(more: (core: Core) => Promise<unknown> = async () => {}) {
  const folder = mkdtempSync(join(tmpdir(), 'notesort-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const { remote } = createMemoryCloud();
  const seed = await createTestCore({ icloud: () => remote });
  await seed.core.close();
  const ports = { ...seed.ports, databases: databaseFolder(folder) };
  const damages: unknown[] = [];
  async function use<Result>(work: (core: Core) => Promise<Result>) {
    const core = await openNotes(ports, (damage) => damages.push(damage));
    return work(core).finally(core.close);
  }
  const ids = await use(async (core) => {
    const old = await core.notes.captureMany(numbered('old', 200));
    await more(core);
    await core.backup.backUpIfDue();
    await ports.clock.advance(60_000);
    await core.notes.captureMany(numbered('new', 30));
    return old;
  });
  const file = join(folder, 'notes.db');
  return { folder, file, remote, ports, ids, use, damages, recovery: createRecovery(ports) };
}
