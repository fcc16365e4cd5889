import type { LocalDate } from '../../model/time';
import { NAMED_DAY_FORMS, UNKNOWN_DAY_FORMS } from './forms/days';
import { DAY_OF_MONTH_FORMS, NTH_WEEKDAY_FORMS, PLACE_IN_MONTH_FORMS } from './forms/days-of-month';
import { REPEAT_FORMS } from './forms/repeats';
import { SPAN_FORMS } from './forms/spans';
import { findDates, findTimes } from './forms/standard';
import { NAMED_TIME_FORMS, TERSE_TIME_FORMS } from './forms/times';
import { WEEKDAY_FORMS } from './forms/weekdays';
import { isFalseDate } from './guards';
import { ofKind, TAKEN, touch, type Form, type Found, type Part, type Trust } from './part';
import type { PlainText } from './plain-text';
import { isAboutMoving, MONTH } from './vocabulary';

/** How much of the text on each side of a part is looked at. */
const REACH = 60;

/** A note with more is a timetable or a log, and no one date of it is when it is due. */
const MAX_PARTS = 16;

/** Each number costs the parsers time, so reading ends with the last whole word before any more. */
const MAX_NUMBERS = 10;

function withinNumberLimit(text: string): string {
  const tooMany = [...text.matchAll(/\d+/g)][MAX_NUMBERS];
  return tooMany ? text.slice(0, text.lastIndexOf(' ', tooMany.index) + 1) : text;
}

const patterns = new Map<Form, RegExp>();

function matchesOf(form: Form, text: string, today: LocalDate): Found[] {
  const pattern = patterns.get(form) ?? new RegExp(`\\b(?:${form.pattern})(?!\\w)`, 'g');
  patterns.set(form, pattern);
  const found: Found[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const meaning = form.read(match, today);
    const end = match.index + match[0].length;
    if (meaning) found.push({ start: match.index, end, meaning, trust: form.trust });
  }
  return found;
}

const MAY_HOLD_DATE = new RegExp(
  `\\d[/.-]\\d{1,2}[/.-]\\d|\\d/\\d|\\d[a-z -]{0,6}${MONTH}\\b|\\b${MONTH}[ .,/-]{0,2}\\d`,
);
const MAY_HOLD_TIME = /\d ?[ap]m\b|\d:\d\d/;

const mask = (text: string, { start, end }: Found): string =>
  text.slice(0, start) + TAKEN.repeat(end - start) + text.slice(end);

/** Leaves `to` between the two ends of a range and nowhere else. Every word keeps its place. */
function markRanges(text: string): string {
  const ranges = isAboutMoving(text) ? text.replace(/ to /g, ' __ ') : text;
  return ranges.replace(/(between \S+(?: [ap]m)?) and (?=\d)/g, '$1  to ');
}

/** Each form takes its words out of the text, so the more particular forms come first. */
function takeAll(text: string, today: LocalDate, dayFirst: () => boolean): Found[] {
  const found: Found[] = [];
  let rest = markRanges(withinNumberLimit(text));
  function take(candidates: readonly Found[]): void {
    for (const candidate of candidates) {
      const { start, end } = candidate;
      if (rest.slice(start, end).includes(TAKEN)) continue;
      rest = mask(rest, candidate);
      found.push(candidate);
    }
  }
  function takeForms(...forms: readonly Form[]): void {
    for (const form of forms) if (found.length <= MAX_PARTS) take(matchesOf(form, rest, today));
  }

  takeForms(
    ...NTH_WEEKDAY_FORMS,
    ...REPEAT_FORMS,
    ...SPAN_FORMS,
    ...NAMED_DAY_FORMS,
    ...PLACE_IN_MONTH_FORMS,
    ...WEEKDAY_FORMS,
    ...NAMED_TIME_FORMS,
  );
  if (MAY_HOLD_TIME.test(rest)) take(findTimes(rest));
  if (MAY_HOLD_DATE.test(rest)) take(findDates(rest, dayFirst));
  takeForms(...DAY_OF_MONTH_FORMS, ...UNKNOWN_DAY_FORMS, ...TERSE_TIME_FORMS);
  return found;
}

interface Judged {
  readonly found: Found;
  readonly part: Part;
  readonly trust: Trust;
}

/** Looks at each candidate in its surroundings, and keeps those that may be meant as dates. */
function judge(candidates: readonly Found[], text: PlainText): Judged[] {
  const masked = candidates.reduce(mask, text.lower);
  return candidates.flatMap((found) => {
    const { start, end, meaning } = found;
    const part: Part = {
      start,
      end,
      meaning,
      words: text.lower.slice(start, end),
      written: text.written(start, end),
      before: masked.slice(Math.max(0, start - REACH), start),
      after: masked.slice(end, end + REACH),
    };
    const trust = found.trust?.(part) ?? 'sure';
    return trust === 'no' || isFalseDate(part, text) ? [] : [{ found, part, trust }];
  });
}

/** Whether a neighbour shows that a loose part is meant. `night` does for `sat`, but not for `8`. */
function bearsOut(neighbour: Judged, part: Part, all: readonly Part[]): boolean {
  const { kind } = neighbour.part.meaning;
  if (
    [part.meaning.kind, 'nothing', 'shift', 'length'].includes(kind) ||
    !touch(part, neighbour.part)
  )
    return false;
  if (kind !== 'day-part' || part.meaning.kind === 'weekdays') return true;
  const hasDay = ofKind(all, 'weekdays', 'day', 'repeat').some((day) => touch(day, neighbour.part));
  return part.meaning.kind === 'time' && (hasDay || neighbour.trust === 'sure');
}

/** The parts of a text that are meant as a date, a time or a repeat, in the order written. */
export function findParts(text: PlainText, today: LocalDate, dayFirst: () => boolean): Part[] {
  const candidates = takeAll(text.lower, today, dayFirst).sort(
    (one, other) => one.start - other.start,
  );
  if (candidates.length > MAX_PARTS) return [];
  let judged = judge(candidates, text);
  // What was turned down is ordinary words again, which can tell against its neighbours.
  if (judged.length < candidates.length)
    judged = judge(
      judged.map(({ found }) => found),
      text,
    );
  const all = judged.map(({ part }) => part);
  return judged
    .filter(
      ({ part, trust }) => trust === 'sure' || judged.some((other) => bearsOut(other, part, all)),
    )
    .map(({ part }) => part);
}
