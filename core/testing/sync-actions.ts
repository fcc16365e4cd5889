import { storedAs } from '../backup/testing/backup-app';
import type { Note } from '../index';
import type { Device } from './sync-devices';

/** Whole numbers from 0 to just under the limit. */
export type Random = (limit: number) => number;

export const wordsOf = (text: string): string[] => text.match(/w\d+w/g) ?? [];

/** What a history has to remember of the user's actions, to judge its outcome. */
export interface Witness {
  /** A word that no other note has had, typed into this note. */
  newWord(noteId?: string): string;
  edited(noteId: string): void;
  deleted(note: Note): void;
  /** The user saw these words and got rid of them. */
  discarded(text: string): void;
}

interface Turn {
  readonly core: Device['core'];
  readonly note: Note;
  readonly random: Random;
  readonly witness: Witness;
}

type Action = (turn: Turn) => Promise<unknown>;

const TAGS = ['work', 'Work', 'home', 'HOME', 'trip'];
const STARTS = ['buy milk', 'stretch every day', 'idea: #work', 'dentist tomorrow 3pm #home', 'hm'];

export function capture({ core, random, witness }: Omit<Turn, 'note'>) {
  return core.notes.capture(`${STARTS[random(STARTS.length)]} ${witness.newWord()}`);
}

const type: Action = ({ core, note, witness }) =>
  core.notes.editText(note.id, `${note.text} ${witness.newWord(note.id)}`, note.text);

const append: Action = (turn) => type(turn).then(() => turn.core.notes.finishEditing(turn.note.id));

const EDITS: readonly Action[] = [
  type,
  append,
  append,
  append,
  async ({ core, note, witness }) => {
    witness.discarded(note.text);
    await core.notes.editText(note.id, witness.newWord(note.id), note.text);
    await core.notes.finishEditing(note.id);
  },
  ({ core, note }) => core.notes.setPinned([note.id], !note.pinned),
  ({ core, note }) => core.notes.setArchived([note.id], !note.archivedAt),
  ({ core, note, random }) => core.notes.file([note.id], random(2) ? 'task' : 'journal'),
  ({ core, note }) => core.notes.sortAutomatically([note.id]),
  ({ core, note }) => core.tasks.setDone(note.id, !note.done),
  ({ core, note, random }) => core.tags.add([note.id], TAGS[random(TAGS.length)]!),
  ({ core, note, random }) =>
    core.photos.add({ noteId: note.id }, [storedAs(new Uint8Array([random(256)]))]),
  ({ core, note }) => core.photos.remove({ noteId: note.id }, note.photos[0]?.id ?? ''),
];

const remove: Action = ({ core, note, witness }) => {
  witness.deleted(note);
  return core.notes.remove([note.id]);
};

const erase: Action = ({ core, note, witness }) => {
  witness.discarded(note.text);
  witness.deleted(note);
  return core.trash.erase([note.id]);
};

/** These touch notes, and count as no edit of them. */
const manageTag: Action = async ({ core, note: { tags }, random }) => {
  if (!tags[0]) return;
  await (random(3) ? core.tags.rename(tags[0].id, TAGS[random(5)]!) : core.tags.erase(tags[0].id));
};

/** Something that a user might do to a note. */
export async function actOn(turn: Turn): Promise<unknown> {
  const { core, note, random, witness } = turn;
  if (note.deletedAt) {
    if (random(2)) return erase(turn);
    witness.edited(note.id);
    return core.trash.restore([note.id]);
  }
  const choice = random(EDITS.length + 5);
  const edit = EDITS[choice];
  if (edit) witness.edited(note.id);
  const others = [remove, remove, () => remove(turn).then(() => erase(turn)), manageTag, manageTag];
  return (edit ?? others[choice - EDITS.length]!)(turn);
}
