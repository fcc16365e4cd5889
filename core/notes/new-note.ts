import { NO_PREVIEW } from '../model/address';
import type { NoteFields } from '../model/note';
import { dateOf, type Instant, type LocalTime } from '../model/time';
import { fromText } from './from-text';

/** A note as it is first saved, written at that moment and that local time. */
export function newNote(id: string, text: string, at: Instant, local: LocalTime): NoteFields {
  const blank: NoteFields = {
    id,
    text,
    editedFrom: null,
    origin: 'capture',
    createdAt: at,
    createdOn: dateOf(local),
    updatedAt: at,
    deletedAt: null,
    archivedAt: null,
    pinned: false,
    category: null,
    categorySource: 'none',
    classifyState: 'pending',
    confidence: null,
    sortFailures: 0,
    guesses: null,
    priority: null,
    done: false,
    doneAt: null,
    dueDate: null,
    dueTime: null,
    repeat: null,
    dueSource: 'none',
    dueReading: null,
    dueUnreadAt: null,
    postponedFrom: null,
    snoozedUntil: null,
    url: null,
    ...NO_PREVIEW,
  };
  return Object.assign(blank, fromText(blank, local));
}
