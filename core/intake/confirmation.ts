import { dueFromText, suggestedDue } from '../dates/due-from-text';
import type { NoteFields, NotePatch } from '../model/note';
import type { LocalDate } from '../model/time';

/**
 * Apple's model may refuse to work in the background, and its retry waits for the app to be
 * opened. A dictated time cannot wait, so it tips the note to task, as it does an unsure one.
 */
export function tipToTask(note: NoteFields, today: LocalDate): NotePatch | null {
  const due = note.classifyState === 'failed' ? dueFromText(note, today) : null;
  return due?.dueTime ? { ...due, category: 'task' } : null;
}

/** What Siri says of a dictated note. It promises a reminder only if the system holds one. */
export function confirmation(note: NoteFields, today: LocalDate, rings: boolean): string {
  if (rings) return 'Saved. The reminder is set.';
  const namesTime = note.dueTime ?? suggestedDue(note, today)?.dueTime;
  return namesTime ? 'Saved, but no reminder is set yet. Open Notesort to set it.' : 'Saved.';
}
