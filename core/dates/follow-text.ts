import { NO_DUE, type Due, type DueReading } from '../model/due';
import { dueFromText } from './due-from-text';
import type { NoteFields, NotePatch } from '../model/note';
import { dateOf, type LocalTime } from '../model/time';
import { readDue } from './reader/read-due';
import { holdsWords, sameWords } from './reader/same-words';

interface Rereading {
  readonly reading: DueReading | null;
  /** The words that name the day or the repeat are those of the last reading. */
  readonly sameDays: boolean;
}

/** Words that an edit left alone keep the meaning that they had when they were written. */
function reread(
  { text, dueReading: last }: NoteFields,
  at: LocalTime,
  dayFirst: () => boolean,
): Rereading {
  if (!last) return { reading: readDue(text, at, dayFirst)?.reading ?? null, sameDays: false };

  const then = readDue(text, last.writtenAt, dayFirst);
  // `until friday` and `from friday` differ only in a word that is not part of the phrase.
  const asBefore = then?.reading.repeat?.until === last.repeat?.until ? then : null;
  if (asBefore && sameWords(asBefore.reading.phrase, last.phrase)) {
    return { reading: { ...last, phrase: asBefore.reading.phrase }, sameDays: true };
  }
  if (asBefore?.dayWords && (asBefore.reading.repeat || asBefore.reading.dueDate >= dateOf(at))) {
    const lastDayWords = readDue(last.phrase, last.writtenAt, dayFirst)?.dayWords ?? '';
    if (sameWords(asBefore.dayWords, lastDayWords)) {
      return { reading: asBefore.reading, sameDays: true };
    }
  }
  const reading = readDue(text, at, dayFirst)?.reading ?? null;
  const kept = !reading && holdsWords(text, last.phrase);
  return { reading: kept ? last : reading, sameDays: kept };
}

function moveTo(due: Due | typeof NO_DUE): NotePatch {
  const { dueDate, dueTime, repeat } = due;
  const dueSource = dueDate === null ? 'none' : 'text';
  return { dueDate, dueTime, repeat, dueSource, postponedFrom: null, snoozedUntil: null };
}

/** What reading a note's text, as it was written at that time, changes in the note. */
export function followText(
  note: NoteFields,
  writtenAt: LocalTime,
  { now, dayFirst }: { readonly now: LocalTime; readonly dayFirst: () => boolean },
): NotePatch {
  const { reading, sameDays } = reread(note, writtenAt, dayFirst);
  const read = { dueReading: reading, dueUnreadAt: null };
  const last = note.dueReading;

  if (note.dueSource !== 'text' || !last) {
    return {
      ...read,
      ...(note.category === 'task' && dueFromText({ ...note, ...read }, dateOf(now))),
    };
  }
  if (!reading || !sameDays) return { ...read, ...moveTo(reading ?? NO_DUE) };
  if (reading.dueTime === last.dueTime) return read;
  const hasMovedOn = note.dueDate !== last.dueDate;
  return { ...read, ...(hasMovedOn ? { dueTime: reading.dueTime } : moveTo(reading)) };
}
