import { tagKey } from '../../model/tag';
import type { Instant } from '../../model/time';
import type { NoteBase, NoteRecord, SyncedNote } from '../record';
import { differIn, sameNote, type Field } from './compare';

/** A note as one device has it: live, in Recently Deleted, or erased. */
export type NoteState = Pick<NoteRecord, 'note' | 'deletedAt'>;
export type StampedState = NoteState & Pick<NoteRecord, 'editedAt' | 'textStamp'>;

export function sameState(a: NoteState, b: Partial<NoteState>): boolean {
  return a.deletedAt === b.deletedAt && sameNote(a.note, b.note);
}

const BY_HAND: readonly Field[] = [
  'text',
  'pinned',
  'archivedAt',
  'priority',
  'done',
  'ticks',
  'photos',
  'snoozedUntil',
  'linkTitleEdited',
];

/** Renaming, merging or deleting a tag also moves `updatedAt`, on notes the user never opened. */
function wasEdited(before: SyncedNote, after: SyncedNote): boolean {
  if (after.updatedAt === before.updatedAt) return false;
  const fields = [...BY_HAND];
  const keys = after.tags.map(tagKey);
  if (before.tags.every((name) => keys.includes(tagKey(name)))) fields.push('tags');
  if ([before, after].some(({ categorySource }) => categorySource === 'user')) {
    fields.push('category', 'categorySource');
  }
  if (before.dueDate !== null || after.dueSource === 'user') {
    fields.push('dueDate', 'dueTime', 'repeat');
  }
  if (after.linkTitleEdited) fields.push('linkTitle');
  return differIn(before, after, fields);
}

/** Works out when this device's note was last edited, and whether its text is new. */
export function stampState(state: NoteState, base: NoteBase | null, stamp: number): StampedState {
  const { note, deletedAt } = state;
  if (!note) {
    const times = [deletedAt as Instant, base?.editedAt ?? ''];
    return { note, deletedAt, editedAt: times.sort()[1] as Instant, textStamp: 0 };
  }
  if (!base?.note) return { note, deletedAt, editedAt: note.updatedAt, textStamp: stamp };
  const edited = deletedAt !== base.deletedAt || wasEdited(base.note, note);
  return {
    note,
    deletedAt,
    editedAt: edited ? note.updatedAt : base.editedAt,
    textStamp: note.text === base.note.text ? base.textStamp : stamp,
  };
}
