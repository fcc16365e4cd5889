import { strict } from 'chrono-node/en';
import type { ImportMoment } from '../../backup/import-source';
import { twoDigits, type Instant } from '../../model/time';
import {
  ifItExists,
  instantFromCount,
  readYearFirst,
  toInstant,
  type WrittenDate,
} from './moments';
import { REASONS } from './remarks';

const MAX_LENGTH = 100;
/** March 1973, in seconds. Less is a bare year, or a spreadsheet's number for a day. */
const LEAST_COUNT = 1e8;
const NUMERIC = /^(\d\d?)([-/.])(\d\d?)(?:\2(\d{4}|\d\d))?\.?,?( .+)?$/;
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
/** A leap year, so that 29 February is read. */
const REFERENCE = new Date(Date.UTC(2000, 5, 15, 12));

interface Known {
  /** The year of a date that names none. Without it, such a date is not read. */
  readonly year?: string;
  readonly dayFirst?: boolean;
}

export type DateReading =
  | { readonly written: WrittenDate; readonly lacksYear?: boolean; readonly problem?: undefined }
  | { readonly written?: undefined; readonly problem: string };

const UNREADABLE: DateReading = { problem: REASONS.unreadableDate };

function readWords(text: string, known: Known): DateReading {
  const [found] = strict.parse(text, REFERENCE);
  if (!found || found.end || found.tags().has('result/relativeDate')) return UNREADABLE;
  const { start } = found;
  const rest = text.replace(found.text, '').replace(/^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '');
  const lacksYear = !start.isCertain('year');
  if (/\w/.test(rest) || !start.isCertain('day') || (lacksYear && !known.year)) return UNREADABLE;

  const part = (name: 'month' | 'day' | 'hour' | 'minute' | 'second'): string =>
    twoDigits(start.get(name) ?? 0);
  const isTimed = start.isCertain('hour');
  const hasOffset = isTimed && start.isCertain('timezoneOffset');
  const written = ifItExists({
    date: `${lacksYear ? known.year : start.get('year')}-${part('month')}-${part('day')}`,
    time: isTimed ? `${part('hour')}:${part('minute')}:${part('second')}` : undefined,
    offsetMinutes: hasOffset ? (start.get('timezoneOffset') ?? 0) : undefined,
  });
  return written ? { written, lacksYear } : UNREADABLE;
}

/** A field that holds one date and nothing else. `01/02/2024` is not guessed at. */
export function readWrittenDate(field: string, known: Known = {}): DateReading {
  if (field.length > MAX_LENGTH) return UNREADABLE;
  // A web server's log writes `10/Oct/2000:13:55:36`, and so do some bookmark files.
  const text = field.trim().replace(/^(\d+)[-/]([a-z]+)[-/](\d{4}):?/i, '$1 $2 $3 ');
  const written = readYearFirst(text);
  if (written) return { written };

  const [, one, separator, other, year = '', time = ''] = NUMERIC.exec(text) ?? [];
  if (!one) return readWords(text, known);
  const [first, second] = [Number(one), Number(other)];
  // Nobody who writes dots puts the month first.
  const dayFirst = second <= 12 && (known.dayFirst || separator === '.' || first > 12);
  if (!dayFirst && second <= 12 && first !== second) return { problem: REASONS.ambiguousDate };
  const [day, month] = dayFirst ? [first, second] : [second, first];
  return readWords(
    `${day} ${MONTHS[month - 1]} ${year.padStart(year ? 4 : 0, '20')}${time}`,
    known,
  );
}

export interface Timestamp {
  readonly at?: Instant | undefined;
  /** Why a field that is not blank gave no moment. */
  readonly problem?: string | undefined;
}

/** When something happened, as a count since 1970 or as a written date. */
export function readTimestamp(
  field: string | number | null | undefined,
  { localTime }: ImportMoment,
): Timestamp {
  const text = `${field ?? ''}`.trim();
  if (text === '') return {};
  // A spreadsheet may have grouped the digits, or given them decimals or an exponent.
  const digits = /^\d{1,3}(?:\D\d{3}){3}/.test(text)
    ? text.replace(/(\d)\D(?=\d{3})/g, '$1')
    : text;
  const count = /^(?:19|20)\d{6}$/.test(text) ? NaN : Number(digits.replace(',', '.'));
  if (count > 0 && count < LEAST_COUNT) return { problem: REASONS.unreadableDate };
  if (!Number.isNaN(count)) return { at: instantFromCount(count) };
  const { written, problem } = readWrittenDate(text);
  return written ? { at: toInstant(written, localTime) } : { problem };
}
