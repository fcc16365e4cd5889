import type { LocalDate } from '../../model/time';
import { DAY_OF_MONTH_FORM, NAMED_DAY_FORMS, NTH_WEEKDAY_FORMS } from './forms/days';
import { REPEAT_FORMS } from './forms/repeats';
import { SPAN_FORMS } from './forms/spans';
import { findDates, findTimes } from './forms/standard';
import { NAMED_TIME_FORMS, TERSE_TIME_FORMS } from './forms/times';
import { WEEKDAY_FORMS } from './forms/weekdays';
import { isFalseDate } from './guards';
import { ofKind, TAKEN, touch, type Form, type Found, type Part } from './part';
import type { PlainText } from './plain-text';
import { MONTH } from './vocabulary';

/** How much of the text on each side of a part is looked at. */
const REACH = 60;

/** A note with more is a timetable or a log, and no one date of it is when it is due. */
const MAX_PARTS = 24;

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

/** Each form takes its words out of the text, so the more particular forms come first. */
function takeAll(
  text: string,
  today: LocalDate,
  dayFirst: () => boolean,
): { found: Found[]; rest: string } {
  const found: Found[] = [];
  let rest = text;
  function take(candidates: readonly Found[]): void {
    for (const candidate of candidates) {
      const { start, end } = candidate;
      if (rest.slice(start, end).includes(TAKEN)) continue;
      rest = rest.slice(0, start) + TAKEN.repeat(end - start) + rest.slice(end);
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
    ...WEEKDAY_FORMS,
    ...NAMED_TIME_FORMS,
  );
  if (MAY_HOLD_TIME.test(rest)) take(findTimes(rest));
  if (MAY_HOLD_DATE.test(rest)) take(findDates(rest, dayFirst));
  takeForms(DAY_OF_MONTH_FORM, ...TERSE_TIME_FORMS);
  return { found, rest };
}

const isWhen = ({ meaning }: Part): boolean =>
  meaning.kind !== 'nothing' && meaning.kind !== 'shift';

/** The parts of a text that are meant as a date, a time or a repeat, in the order written. */
export function findParts(text: PlainText, today: LocalDate, dayFirst: () => boolean): Part[] {
  const { found } = takeAll(text.lower, today, dayFirst);
  if (found.length > MAX_PARTS) return [];
  found.sort((one, other) => one.start - other.start);

  // A plain number is a word like any other to its neighbours, until it proves to be a time.
  let masked = text.lower;
  for (const { start, end } of found) {
    if (
      /^\d+$/.test(text.lower.slice(start, end)) &&
      !/^ ?$|^[.,!]/.test(text.lower.slice(end, end + 2))
    )
      continue;
    masked = masked.slice(0, start) + TAKEN.repeat(end - start) + masked.slice(end);
  }

  const judged = found.flatMap(({ start, end, meaning, trust }) => {
    const part: Part = {
      start,
      end,
      meaning,
      words: text.lower.slice(start, end),
      written: text.written(start, end),
      before: masked.slice(Math.max(0, start - REACH), start),
      after: masked.slice(end, end + REACH),
    };
    const verdict = trust?.(part) ?? 'sure';
    return verdict === 'no' || isFalseDate(part, text) ? [] : [{ part, verdict }];
  });

  const supports = (other: Part, part: Part): boolean =>
    other.meaning.kind !== part.meaning.kind &&
    isWhen(other) &&
    touch(part, other) &&
    (ofKind([part, other], 'day-part', 'time').length < 2 ||
      part.meaning.kind === 'day-part' ||
      /^(?:in the|at) /.test(other.words) ||
      judged.some(
        (third) => third.part !== part && third.verdict === 'sure' && touch(third.part, other),
      ));
  return judged
    .filter(
      ({ part, verdict }) =>
        verdict === 'sure' || judged.some((other) => supports(other.part, part)),
    )
    .map(({ part }) => part);
}
