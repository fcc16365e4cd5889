import type { Core, Note } from '@notesort/core';

export function done(core: Core, note: Note): Promise<unknown> {
  return core.tasks.setDone(note.id, true);
}
