import { isBlank } from '../../model/note-text';
import type { Instant } from '../../model/time';
import type { NoteBase, NoteRecord, SyncedNote } from '../record';
import { descendsFrom, sameNote } from './compare';
import { mergeFields } from './merge-fields';
import { sameState, stampState, type NoteState, type StampedState } from './stamp';

export interface MergedNote extends NoteState {
  /** A version whose text would otherwise be lost. Its copy is deleted if the note is. */
  readonly copy: SyncedNote | null;
}

/** No push has this stamp. */
const UNSENT = -1;

/** Only a restore, or an edit that the deleter had not seen and that came later, revives a note. */
function outlives(live: StampedState, deleted: StampedState, base: NoteBase | null): boolean {
  const deletedAt = deleted.deletedAt as Instant;
  if (base?.deletedAt === deletedAt) return true;
  const unseen = base ? live.editedAt !== base.editedAt : live.editedAt > deleted.editedAt;
  return unseen && live.editedAt > deletedAt;
}

function mergeDeletion(a: StampedState, b: StampedState, base: NoteBase | null): Instant | null {
  if (a.deletedAt && b.deletedAt) return a.deletedAt > b.deletedAt ? a.deletedAt : b.deletedAt;
  const [live, other] = a.deletedAt ? [b, a] : [a, b];
  return other.deletedAt && !outlives(live, other, base) ? other.deletedAt : null;
}

/** Words that the deleter never saw get 30 days of their own in Recently Deleted. */
function unseenText(
  { note, textStamp }: StampedState,
  deleter: NoteState,
  base: NoteBase | null,
): SyncedNote | null {
  if (!note || isBlank(note.text) || note.text === deleter.note?.text) return null;
  return textStamp === base?.textStamp ? null : note;
}

/** What a note becomes when another device's version arrives. */
export function mergeNote(last: NoteBase | null, here: NoteState, remote: NoteRecord): MergedNote {
  const base = last && descendsFrom(remote.seen, last.seen) ? last : null;
  if (base && sameState(here, base)) return { ...remote, copy: null };
  const local = stampState(here, last, UNSENT);
  const deletedAt = mergeDeletion(local, remote, base);

  if (!local.note || !remote.note) {
    const [eraser, other] = remote.note ? [local, remote] : [remote, local];
    if (!deletedAt) return { note: other.note, deletedAt, copy: null };
    return { note: null, deletedAt, copy: unseenText(other, eraser, base) };
  }

  const { note, loser } = mergeFields(base?.note ?? null, local.note, remote.note);
  // An edit from a slow clock still has to show as an edit, to other devices and to an import.
  const hidden = local.editedAt !== base?.editedAt && note.updatedAt === remote.note.updatedAt;
  // A recovery takes another text of the same age as its backup's for a garbled one.
  const reworded = note.updatedAt === local.note.updatedAt && note.text !== local.note.text;
  if (reworded || (hidden && !sameNote(note, remote.note))) {
    note.updatedAt = new Date(Date.parse(note.updatedAt) + 1).toISOString();
  }

  const [deleter, other] = remote.deletedAt ? [remote, local] : [local, remote];
  const unseen = deletedAt && !other.deletedAt ? unseenText(other, deleter, base) : null;
  if (!unseen || !deleter.note) return { note, deletedAt, copy: loser };
  return { note: { ...note, text: deleter.note.text }, deletedAt, copy: unseen };
}
