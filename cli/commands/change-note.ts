import { UserError, type Core, type Note } from '@notesort/core';
import type { SharedOptions } from '../options';
import { printNotes } from '../output';

const SHORTEST_ID = 4;

async function findNote(core: Core, typed: string): Promise<Note> {
  const [note, another] = typed.length < SHORTEST_ID ? [] : await core.notes.withIdStart(typed);
  if (!note) throw new UserError('no-such-note', `No note has the id ${JSON.stringify(typed)}.`);
  if (another && note.id !== typed) {
    throw new UserError('bad-input', `Several ids start with ${typed}; see them with list --json.`);
  }
  return note;
}

/** Changes the note with that id, or that start of an id, and prints it as it then is. */
export async function changeNote(
  core: Core,
  typedId: string,
  options: SharedOptions,
  change: (note: Note) => Promise<unknown>,
): Promise<void> {
  const note = await findNote(core, typedId);
  await change(note);
  await core.settled();
  await printNotes(await core.notes.getMany([note.id]), options);
}
