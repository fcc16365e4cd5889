import { readDue } from '../../dates/reader/read-due';
import type { Due } from '../../model/due';
import type { LocalDate } from '../../model/time';
import { firstOccurrenceFrom } from '../../tasks/repeat';
import { REASONS } from '../reading/remarks';
import { readWrittenDate } from '../reading/written-date';
import { toEnglish } from './to-english';

const MAX_LENGTH = 150;
const FILLERS = new Set(['at', 'on', 'the', 'of', 'and', 'in']);

export interface Days {
  readonly today: LocalDate;
  readonly exportedOn: LocalDate;
}

export interface TodoistDate {
  readonly due?: Due | undefined;
  readonly problems: readonly string[];
}

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];

/** What a phrase says if it is understood to the last word: "every 3rd friday" is not "friday". */
function readWhole(phrase: string, from: LocalDate, dayFirst: boolean): Due | undefined {
  const reading = readDue(phrase, `${from}T00:00`, () => dayFirst)?.reading;
  if (!reading) return undefined;
  const used = new Set(wordsOf(reading.phrase));
  const { dueDate, dueTime, repeat } = reading;
  const isWhole = wordsOf(phrase).every((word) => used.has(word) || FILLERS.has(word));
  return isWhole ? { dueDate, dueTime, repeat } : undefined;
}

function readOnce(phrase: string, { exportedOn }: Days, dayFirst: boolean): TodoistDate {
  const reading = readWrittenDate(phrase, { year: exportedOn.slice(0, 4), dayFirst });
  if (reading.written) {
    const { date, time } = reading.written;
    return {
      due: { dueDate: date, dueTime: time?.slice(0, 5) ?? null, repeat: null },
      problems: reading.lacksYear ? ['A date with no year is given the year of the export'] : [],
    };
  }
  const isAmbiguous = reading.problem === REASONS.ambiguousDate;
  const due = isAmbiguous ? undefined : readWhole(phrase, exportedOn, dayFirst);
  if (!due) return { problems: [reading.problem] };
  const relative = 'A date such as “tomorrow” is counted from the day of the export';
  return { due, problems: due.repeat ? [] : [relative] };
}

function readRepeat(phrase: string, days: Days, dayFirst: boolean): TodoistDate {
  const [unended = '', end] = phrase.split(/ (?:ending|for) /);
  const [rule = '', start] = unended.replace('!', '').split(' starting ');
  const from = start === undefined ? undefined : readOnce(start, days, dayFirst).due;
  const isAmbiguous = !dayFirst && /\b(?:0?\d|1[0-2])\/(?:0?\d|1[0-2])\b/.test(rule);
  const first = readWhole(rule, from?.dueDate ?? days.today, dayFirst);
  if (!first?.repeat || isAmbiguous || (start !== undefined && !from)) {
    return { problems: [REASONS.repeat] };
  }
  return {
    due: {
      dueDate: firstOccurrenceFrom(first.repeat, days.today),
      dueTime: first.dueTime ?? from?.dueTime ?? null,
      repeat: first.repeat,
    },
    problems: [
      ...(end ? [REASONS.repeatEnd] : []),
      ...(phrase.includes('!') ? [REASONS.repeatFromDone] : []),
    ],
  };
}

/**
 * A date as it was typed in Todoist. The export has no next date for a repeat, so that is its
 * first occurrence from today. Times stay as written, as they do in Todoist when one travels.
 */
export function readTodoistDate(written: string, language: string, days: Days): TodoistDate {
  if (written === '') return { problems: [] };
  if (written.length > MAX_LENGTH) return { problems: [REASONS.unreadableDate] };
  const phrase = toEnglish(written, language);
  const dayFirst = !/^(?:en|ja|ko|zh|tw|$)/i.test(language);
  return (/^every\b/.test(phrase) ? readRepeat : readOnce)(phrase, days, dayFirst);
}
