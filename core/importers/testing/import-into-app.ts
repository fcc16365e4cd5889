import { strToU8, zipSync } from 'fflate';
import type { PickedFile } from '../../backup';
import { createFakeClock } from '../../testing/fake-clock';
import { memoryFile } from '../../testing/memory-backups';
import { createTestCore } from '../../testing/test-core';

export function zipFile(
  entries: Record<string, string | Uint8Array>,
  mtime = '1980-06-01T12:00',
): PickedFile {
  const pairs = Object.entries(entries).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return memoryFile('export.zip', zipSync(Object.fromEntries(pairs), { mtime }));
}

/** An empty app on Wednesday 6 January 2027 at 10:00, in New York unless a zone is given. */
export async function emptyApp(zone?: string) {
  const { core } = await createTestCore({ clock: createFakeClock(undefined, zone) });

  /** In the order of their texts, with tags as sorted names. */
  async function allNotes() {
    const notes = await core.notes.getMany(await core.notes.ids({}));
    return notes
      .map((note) => ({ ...note, tags: note.tags.map(({ name }) => name).sort() }))
      .sort((one, other) => (one.text < other.text ? -1 : 1));
  }

  async function bring(...files: PickedFile[]) {
    const summary = (await core.backup.import(files))!;
    const notes = await allNotes();
    const reasons = [...summary.whySkipped, ...summary.notKept].map(({ reason }) => reason);
    return { summary, notes, note: notes[0]!, texts: notes.map(({ text }) => text), reasons };
  }

  return { bring, allNotes };
}

export async function importFiles(...files: PickedFile[]) {
  return (await emptyApp()).bring(...files);
}

export const importText = (name: string, content: string | Uint8Array) =>
  importFiles(memoryFile(name, content));
