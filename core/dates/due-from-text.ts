import type { Category } from '../model/category';
import type { Due } from '../model/due';
import { fileAs } from '../model/filing';
import type { NoteFields, NotePatch } from '../model/note';
import type { LocalDate } from '../model/time';
import { firstOccurrenceFrom, isPastEnd } from '../tasks/repeat';

/** The date in a note's text, while the note has none of its own and the date is not past. */
export function suggestedDue(note: NoteFields, today: LocalDate): Due | null {
  const { dueReading: reading, dueSource, dueDate, done } = note;
  if (!reading || dueSource !== 'none' || dueDate !== null || done) return null;
  const { dueTime, repeat } = reading;
  if (reading.dueDate >= today) return { dueDate: reading.dueDate, dueTime, repeat };
  if (!repeat) return null;
  const next = firstOccurrenceFrom(repeat, today);
  return isPastEnd(repeat, next) ? null : { dueDate: next, dueTime, repeat };
}

/** The date that a note takes as a task without a tap. Text from elsewhere only suggests one. */
export function dueFromText(note: NoteFields, today: LocalDate): NotePatch | null {
  const due = note.origin === 'capture' ? suggestedDue(note, today) : null;
  return due && { ...due, dueSource: 'text' };
}

/** A choice in the category picker. A note that becomes a task takes the date in its text. */
export function fileByHand(note: NoteFields, category: Category, today: LocalDate): NotePatch {
  return { ...fileAs(note, category), ...(category === 'task' && dueFromText(note, today)) };
}
