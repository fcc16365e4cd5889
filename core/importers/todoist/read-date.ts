import type { ImportMoment } from '../../backup/import-source';
import { readDue } from '../../dates/reader/read-due';
import type { Due, RepeatRule } from '../../model/due';
import type { LocalDate } from '../../model/time';
import { firstOccurrenceFrom } from '../../tasks/repeat';
import { addMonths } from '../../time/calendar-days';
import { toDue } from '../reading/moments';
import { REASONS } from '../reading/remarks';
import { endingOn, lastDayRule } from '../reading/repeat-rule';
import { readWrittenDate } from '../reading/written-date';
import { toEnglish } from './to-english';

const MAX_LENGTH = 150;
const YEAR_OF_EXPORT = 'A date with no year is given the year of the export';
const FILLERS = new Set(['at', 'on', 'the', 'of', 'and', 'in']);

const HOURS = new Map([
  ['morning', '9am'],
  ['afternoon', '12pm'],
  ['evening', '7pm'],
  ['night', '10pm'],
]);
const NAMES_NO_DAY = /(?:week|month|quarter|year)s?(?: at .*| \d\d?:.*)?$/;

export interface Days {
  readonly moment: ImportMoment;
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

function readOnce(phrase: string, { exportedOn, moment }: Days, dayFirst: boolean): TodoistDate {
  const reading = readWrittenDate(phrase, { year: exportedOn.slice(0, 4), dayFirst });
  if (reading.written) {
    return {
      due: toDue(reading.written, moment),
      problems: reading.lacksYear ? [YEAR_OF_EXPORT] : [],
    };
  }
  const isAmbiguous = reading.problem === REASONS.ambiguousDate;
  const due = isAmbiguous ? undefined : readWhole(phrase, exportedOn, dayFirst);
  if (!due) return { problems: [reading.problem] };
  const relative = 'A date such as “tomorrow” is counted from the day of the export';
  return { due, problems: due.repeat ? [] : [relative] };
}

/** "every 15" is a day of the month, and each part of the day has its hour. */
function spelledOut(rule: string): string {
  const hour = HOURS.get(rule.replace('every ', ''));
  return hour ? `every day at ${hour}` : rule.replace(/^every (\d\d?)(?=$| at )/, 'every $1th');
}

/** The first occurrence of a rule. Todoist gives a few forms a meaning of its own. */
function readRule(rule: string, from: LocalDate, dayFirst: boolean): Due | undefined {
  // "every 2nd monday" is monthly there, and "every 3/4" could be either of two days.
  if (/\d(?:st|nd|rd|th) (?:mon(?!th)|tue|wed|thu|fri|sat|sun)/.test(rule)) return undefined;
  if (!dayFirst && /\b(?:0?\d|1[0-2])\/(?:0?\d|1[0-2])\b/.test(rule)) return undefined;
  // The reader wants to be told the day of these two, so their time and interval are read as daily.
  const [, count = '', unit, time] =
    /^every (\d+ |other )?(last day|years?)((?: at)? \d[\d:]* ?(?:[ap]m)?|)$/.exec(rule) ?? [];
  if (!unit) return readWhole(spelledOut(rule), from, dayFirst);
  const daily = readWhole(`every ${count}day${time}`, from, dayFirst);
  if (!daily?.repeat || (count && unit === 'last day')) return undefined;
  const repeat: RepeatRule =
    unit === 'last day' ? lastDayRule(from) : { ...daily.repeat, freq: 'yearly' };
  return { ...daily, repeat };
}

/** The last day that `ending 5 Feb` gives, or `for 3 weeks` if it is known when they begin. */
function readEnd(
  end: string,
  start: LocalDate | undefined,
  days: Days,
  dayFirst: boolean,
): LocalDate | undefined {
  if (end.startsWith('for ')) {
    return start && readWhole(`every day ${end}`, start, dayFirst)?.repeat?.until;
  }
  const { due, problems } = readOnce(end.slice('ending '.length), days, dayFirst);
  // The task was still open when it was exported, so its end was yet to come.
  const isNextYear = due && problems.includes(YEAR_OF_EXPORT) && due.dueDate < days.exportedOn;
  return isNextYear ? addMonths(due.dueDate, 12) : due?.dueDate;
}

function readRepeat(phrase: string, days: Days, dayFirst: boolean): TodoistDate {
  const [rule = '', ...clauses] = phrase.replace('!', '').split(/ (?=(?:starting|ending|for) )/);
  const start = clauses.find((clause) => clause.startsWith('starting '))?.slice('starting '.length);
  const end = clauses.find((clause) => !clause.startsWith('starting '));
  const from = start === undefined ? undefined : readOnce(start, days, dayFirst).due;
  const lastDay = end && readEnd(end, from?.dueDate, days, dayFirst);
  if (lastDay && lastDay < days.today) return { problems: [REASONS.repeatEnded] };
  const first = readRule(rule, from?.dueDate ?? days.today, dayFirst);
  if (!first?.repeat || (start !== undefined && !from)) {
    return { problems: [REASONS.repeat] };
  }
  const dueDate = firstOccurrenceFrom(first.repeat, days.today);
  if (lastDay && lastDay < dueDate) return { problems: [REASONS.repeatEnded] };
  const isUnanchored = !from && (first.repeat.interval > 1 || NAMES_NO_DAY.test(rule));
  return {
    due: {
      dueDate,
      dueTime: first.dueTime ?? from?.dueTime ?? null,
      repeat: endingOn(first.repeat, lastDay),
    },
    problems: [
      ...(isUnanchored
        ? ['The export has no next date for a repeat, so it starts from today']
        : []),
      ...(end && !lastDay ? [REASONS.repeatEnd] : []),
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
