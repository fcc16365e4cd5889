import type { NoteFields } from '../model/note';
import type { Answer } from './sorter';

/** Under the threshold, so that the date in the text tips the note to task. */
const DOUBTFUL = 0.5;
/** Opening hours and timetables score above this; "gym weekdays 7am" does not. */
const SURE_OF_REFERENCE = 0.8;
const ASKS_FOR_REMINDER = /^\W*(please )?(remind me|set (an? )?(alarm|reminder))\b/i;

/**
 * The built-in model reads words, not schedules: "stretch every day" looks like a resolution to it.
 * A time or a repeat is a commitment, so it makes such an answer unsure.
 */
export function weighSchedule(answer: Answer, { text, origin, dueReading }: NoteFields): Answer {
  if (!dueReading || origin !== 'capture' || answer.category === 'task') return answer;
  const scheduled = dueReading.dueTime !== null || dueReading.repeat !== null;
  const contradicted =
    answer.category === 'someday' ||
    (answer.category === 'reference' && answer.confidence < SURE_OF_REFERENCE);
  return (scheduled && contradicted) || ASKS_FOR_REMINDER.test(text)
    ? { ...answer, confidence: Math.min(answer.confidence, DOUBTFUL) }
    : answer;
}
