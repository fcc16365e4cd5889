import { tagKey } from '../../model/tag';
import type { Seen, SyncedNote } from '../record';

/** Equality of JSON values, whatever the order of their keys. */
export function same(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return a === b;
  const entries = Object.entries(a);
  return (
    entries.length === Object.keys(b).length &&
    entries.every(([key, value]) => same(value, (b as Record<string, unknown>)[key]))
  );
}

export type Field = keyof SyncedNote;

/** A tag's spelling, a photo's file and the order of either are no change to the note. */
function comparable(note: SyncedNote, field: Field): unknown {
  if (field === 'tags') return note.tags.map(tagKey).sort();
  if (field === 'photos') return note.photos.map(({ id }) => id).sort();
  if (field === 'ticks') return note.ticks.map((tick) => tick.occurrence + tick.doneAt).sort();
  return note[field];
}

export function differIn(a: SyncedNote, b: SyncedNote, fields: readonly Field[]): boolean {
  return fields.some((field) => !same(comparable(a, field), comparable(b, field)));
}

export function sameNote(a: SyncedNote | null | undefined, b: typeof a): boolean {
  return a && b ? !differIn(a, b, Object.keys(a) as Field[]) : a === b;
}

/** Whether a version holds every push that another does. */
export function descendsFrom(later: Seen, earlier: Seen): boolean {
  return Object.entries(earlier).every(([device, stamp]) => (later[device] ?? 0) >= stamp);
}

export function joinSeen(a: Seen, b: Seen): Seen {
  const joined = { ...a };
  for (const [device, stamp] of Object.entries(b)) joined[device] = Math.max(a[device] ?? 0, stamp);
  return joined;
}
