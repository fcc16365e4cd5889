import type { ForeignItem } from '../backup/foreign-note';
import type { ImportMoment, SourceFile } from '../backup/import-source';
import type { Due, RepeatRule } from '../model/due';
import { PRIORITIES, type Priority } from '../model/note';
import { isBlank } from '../model/note-text';
import { dateOf, type Instant, type LocalDate } from '../model/time';
import { withLineFeeds } from './reading/compose-text';
import { fileImporter } from './reading/file-importer';
import { readYearFirst, toDue, toInstant } from './reading/moments';
import { isPlainText } from './reading/plain-text';
import { REASONS, remarks } from './reading/remarks';
import { repeatRule } from './reading/repeat-rule';
import { readWholeText } from './reading/whole-text';
import { readWrittenDate } from './reading/written-date';

const OWN_NAME = /(?:^|[/._ -])(?:todo|done)\.txt$/i;
const MARKS = /^(?:x |\([A-Z]\) |\d{4}-\d\d-\d\d )|(?:^| )(?:[+@][^\s\d]|due:\d)/;
/** Longer than this, a line is a paragraph. */
const LONGEST_TASK = 200;

/** Any list of short lines is a todo.txt file, but a document is better kept as one note. */
function isTaskList(head: string, { path }: SourceFile): boolean {
  if (!isPlainText(head) || !/\.txt$|^[^.]*$/i.test(path)) return false;
  if (OWN_NAME.test(path)) return true;
  const lines = withLineFeeds(head)
    .split('\n')
    .filter((line) => !isBlank(line));
  if (lines[0]?.trim() === '---') return false;
  const marked = lines.filter((line) => MARKS.test(line)).length;
  const prose = lines.filter((line) => line.length > LONGEST_TASK || /^#+ /.test(line)).length;
  return /\.txt$/i.test(path) ? marked >= prose : marked > lines.length / 2;
}

const FREQUENCIES: Readonly<Record<string, RepeatRule['freq']>> = {
  d: 'daily',
  w: 'weekly',
  m: 'monthly',
  y: 'yearly',
};

/** `rec:2w`, or `rec:+2w` to count from the due date. `b` counts working days. */
function readRepeat(value: string, anchor: LocalDate): RepeatRule | null {
  const [, count, unit = ''] = /^\+?(\d{0,3})([dwmyb])$/.exec(value) ?? [];
  const interval = Number(count || 1);
  if (unit === 'b') return interval === 1 ? repeatRule('weekly', 1, anchor, [1, 2, 3, 4, 5]) : null;
  const freq = FREQUENCIES[unit];
  return freq ? repeatRule(freq, interval, anchor) : null;
}

/** The part of a line that has not yet been given a meaning. */
class Line {
  constructor(public rest: string) {}

  /** What `read` makes of the pattern's group. If that is anything, the match leaves the line. */
  take<Value>(pattern: RegExp, read: (found: string) => Value): Value | undefined {
    const found = pattern.exec(this.rest)?.[1];
    const value = found === undefined ? undefined : read(found);
    if (value) this.rest = this.rest.replace(pattern, '').trim();
    return value;
  }
}

const priorityOf = (letter: string): Priority => PRIORITIES['ABC'.indexOf(letter)] ?? 'low';

/** An `@` or a `+` makes a tag only at the start of a word, and without closing punctuation. */
function tagsOf(text: string): string[] {
  return (text.match(/(?<!\S)[+@]\S+/g) ?? []).flatMap(
    (word) => /^[+@]((?![+@]).*[\p{L}\p{M}\p{N}\p{So}_+#])/u.exec(word)?.[1] ?? [],
  );
}

function readTask(written: string, moment: ImportMoment): ForeignItem {
  const line = new Line(written);
  const takeDate = (): Instant | undefined =>
    line.take(/^(\d{4}-\d\d-\d\d)(?:\s|$)/, (found) => {
      const date = readYearFirst(found);
      return date && toInstant(date, moment.localTime);
    });
  const takePriority = (): Priority | undefined => line.take(/^\(([A-Z])\)\s/, priorityOf);

  const done = !!line.take(/^(x)\s/, Boolean);
  // Apps that keep the priority of a done task put it before or after the day it was done.
  const early = takePriority();
  const doneAt = done ? takeDate() : undefined;
  const priority = early ?? takePriority() ?? line.take(/(?:^|\s)pri:([A-Z])(?!\S)/, priorityOf);
  const createdAt = takeDate();

  const problems: (string | undefined)[] = [];
  const dated = line.take(/(?:^|\s)due:(\S+)/i, (found) => {
    const { written: date, problem } = readWrittenDate(found);
    problems.push(problem);
    return date && toDue(date, moment);
  });
  const from: Due = dated ?? { dueDate: dateOf(moment.now), dueTime: null, repeat: null };
  // The next occurrence of a done task is a line of its own.
  const repeat = line.take(/(?:^|\s)rec:(\S+)/i, (found) => {
    if (done) return null;
    const rule = readRepeat(found, from.dueDate);
    if (!rule) problems.push(REASONS.repeat);
    else if (!found.startsWith('+')) problems.push(REASONS.repeatFromDone);
    return rule;
  });

  const text = isBlank(line.rest) ? written : line.rest;
  return {
    kind: 'note',
    key: written,
    text,
    isTask: true,
    done,
    doneAt,
    createdAt: createdAt ?? doneAt,
    priority,
    due: repeat ? { ...from, repeat } : dated,
    tags: tagsOf(text),
    notKept: remarks(written, problems),
  };
}

export const todoTxt = fileImporter({
  name: 'todo.txt',
  inZip: OWN_NAME,
  begins: isTaskList,
  async *read(file, moment) {
    for (const line of withLineFeeds(await readWholeText(file)).split('\n')) {
      if (!isBlank(line)) yield readTask(line.trim(), moment);
    }
  },
});
