import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import ICAL from 'ical.js';

/** Holds a rule that the parser refuses, which would otherwise cost the whole file. */
export const UNREAD_RULE = 'x-unread-rrule';

const BLANK_PROPERTY = /^(?!BEGIN|END)[\w-]+(?:;[^:]*)?:$/i;
const TIMED =
  /^((?:DUE|DTSTART|DTSTAMP|CREATED|COMPLETED|LAST-MODIFIED)(?:;.{0,200}?)?):(\d{4}-?\d\d-?\d\d(?:T[\d:]+Z?)?)$/i;

const [TAB, LF, CR, SPACE] = [9, 10, 13, 32];

/** Joins folded lines, in place. A fold may fall inside a character, so this comes before decoding. */
export function unfolded(bytes: Uint8Array): Uint8Array {
  if (getBOMEncoding(bytes)?.startsWith('utf-16')) return bytes;
  let length = 0;
  for (let at = 0; at < bytes.length; at++) {
    const isFold = bytes[at] === LF && (bytes[at + 1] === SPACE || bytes[at + 1] === TAB);
    if (!isFold) bytes[length++] = bytes[at] ?? 0;
    else for (at++; bytes[length - 1] === CR || bytes[length - 1] === LF;) length--;
  }
  return bytes.subarray(0, length);
}

function mendRule(written: string): string {
  const rule = written.toUpperCase().replace(/\s+/g, '').replace(/[;,]$/, '');
  try {
    ICAL.parse.property(rule);
    return rule;
  } catch {
    return `${UNREAD_RULE}:${written.slice(written.indexOf(':') + 1)}`;
  }
}

/** The parser cuts a time up by position, so it needs the seconds and no separators. */
function mendTime(_: string, name: string, time: string): string {
  const quoted = name.replace(/;TZID=([^";]*:[^";]*)/i, ';TZID="$1"');
  return `${quoted}:${time.replace(/[-:]/g, '').replace(/T\d{4}(?!\d)/i, '$&00')}`;
}

function mendLine(line: string): string {
  if (/^RRULE[:;]/i.test(line)) return mendRule(line);
  if (/^EXDATE[:;]/i.test(line)) return line.replace(/[;,]$/, '');
  return line.replace(TIMED, mendTime);
}

/** Mends what careless writers make: blank lines and properties, padding, loose rules and times. */
export function mendLines(text: string): string {
  return text
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map((line) => line.trimEnd())
    .filter((line) => line !== '' && !BLANK_PROPERTY.test(line))
    .map(mendLine)
    .join('\n');
}
