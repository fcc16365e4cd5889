import fc from 'fast-check';
import { png, zipOf } from '../../../backup/testing/backup-app';
import { SAMPLES } from '../../../importers/testing/samples';
import { address, html, HTML_PIECES, oneOf, several, shaped, wordOf, words } from './grammar';
import { importTarget } from './import-target';

const PICTURE = Buffer.from(png()).toString('base64');

const quoted = (text: fc.Arbitrary<string>) => text.map((value) => JSON.stringify(value));
const cell = (text: fc.Arbitrary<string>) =>
  text.map((value) => `"${value.replaceAll('"', '""')}"`);
const line = words.map((text) => text.replaceAll('\n', ' '));
const stamp = oneOf(
  ...['1700000000', '1700000000000000', '2024-03-01T10:00:00Z', '2027-01-08', '01/02/2024'],
  ...['20240301T100000Z', '3 March 2024 5pm', '1.7E+09', '2024/3/1 9:30 +05:30', ''],
);

const JSON_PIECES = ['[', '{"a":', '"a§",', '{"name":"a§"},', '{},', '\\n', '\\u0000', ' #a§'];
const CSV_PIECES = [',', '""', ';', '|', '\t', '\n', ',a§', 'a§|'];

const rule = shaped`FREQ=${wordOf('DAILY WEEKLY MONTHLY YEARLY HOURLY')};${several(
  wordOf(`INTERVAL=2 COUNT=3 UNTIL=20270301 UNTIL=20270301T040000Z BYDAY=MO,SU BYDAY=-1SU
    BYMONTHDAY=-1 BYMONTHDAY=31 BYMONTH=2 WKST=SU`),
  ';',
  2,
)}`;
const calendarTime = shaped`${oneOf('', ';VALUE=DATE', ';TZID=Asia/Tokyo', ';TZID=Own')}:${wordOf(
  '20270111 20270314T023000 20270111T190000Z 20260131T090000',
)}`;
const property = fc.oneof(
  shaped`${wordOf('DUE DTSTART EXDATE CREATED COMPLETED RECURRENCE-ID')}${calendarTime}`,
  shaped`${wordOf('DESCRIPTION CATEGORIES COMMENT X-ALT-DESC URL ATTACH')}:${line}`,
  shaped`DUE${calendarTime}\nRRULE:${rule}`,
  wordOf('UID:1 STATUS:COMPLETED STATUS:CANCELLED PRIORITY:5 DURATION:P2DT1H'),
  oneOf(`ATTACH;FMTTYPE=image/png;ENCODING=BASE64:${PICTURE}`),
);
const calendar = shaped`BEGIN:VCALENDAR
BEGIN:VTIMEZONE\nTZID:Own\nBEGIN:STANDARD\nDTSTART:19701025T030000\nTZOFFSETFROM:+0200
TZOFFSETTO:+0100\nRRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10\nEND:STANDARD\nEND:VTIMEZONE
${several(shaped`BEGIN:VTODO\nSUMMARY:${line}\n${several(property, '\n')}\nEND:VTODO`, '\n', 3)}
END:VCALENDAR`;

const todoistDate = several(
  oneOf(
    ...['every', 'every!', 'other', '2', 'day', 'month', 'last day', 'mon', '9 Apr', 'at 5pm'],
    ...['until 2027-03-01', 'for 3 weeks', 'starting 2027-02-01', 'jeden Tag', '毎週', '1/2'],
  ),
  ' ',
  3,
);
const todoistRow = shaped`${wordOf('task task note section')},${cell(words)},${wordOf(
  '1 p4 x',
)},${cell(shaped`${oneOf('', 'every ')}${todoistDate}`)},${wordOf('en en de ja xx')}`;

const frontMatter = several(
  fc.oneof(
    shaped`${wordOf('created updated due')}: ${stamp}`,
    shaped`${wordOf('title tags source other')}: ${fc.oneof(line, quoted(words), address)}`,
    oneOf('tags:\n  - a\n  - #b', 'done: yes', 'a: &x [1, {b: c}]', 'b: *x', '? [a]\n: b'),
  ),
  '\n',
);
const embed = oneOf('![[pot.png|9]]', '![a](pot.png "b")', `![](data:image/png;base64,${PICTURE})`);

/** For each format, what its grammar allows, and the marks that mean something in it. */
const GRAMMARS: Record<(typeof SAMPLES)[number]['format'], [fc.Arbitrary<string>, string[]]> = {
  'Google Keep': [
    shaped`{"isTrashed":false,"title":${quoted(words)},"textContentHtml":${quoted(html)},
"labels":[{"name":${quoted(words)}}],"annotations":[{"url":${quoted(address)},"title":"a"}],
"attachments":[{"filePath":"pot.png"}],"userEditedTimestampUsec":${quoted(stamp)}}`,
    [...JSON_PIECES, '<b>', '{"filePath":"a§.png"},', '{"url":"https://a.example/§"},'],
  ],
  Simplenote: [
    shaped`{"activeNotes":[{"id":"a","content":${quoted(words)},"tags":[${quoted(words)}],
"creationDate":${quoted(stamp)},"lastModified":${quoted(stamp)}}]}`,
    JSON_PIECES,
  ],
  Evernote: [
    shaped`<en-export><note><title>Paint</title><content><![CDATA[<en-note>${html}</en-note>]]></content>
<created>${stamp}</created><note-attributes><reminder-time>${stamp}</reminder-time></note-attributes>
<task><title>Sand</title><dueDate>${stamp}</dueDate></task>
<resource><data>${oneOf(PICTURE, 'AAAA')}</data><mime>image/png</mime></resource></note></en-export>`,
    [...HTML_PIECES, '<tag>a§</tag>', '<task/>', '<resource/>', '<!ENTITY a "&a;&a;">', '&a;'],
  ],
  iCalendar: [
    calendar,
    ['BEGIN:A\n', 'END:A\n', '\n ', ';A=b', ';TZID=', 'a§,', '\\,', 'EXDATE:20270111\n', 'A§:b\n'],
  ],
  Bookmarks: [
    shaped`<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><H3>${line}</H3><DL>
<DT><A HREF="${address}" ADD_DATE="${stamp}" TAGS="a,b">${words}</A><DD>${html}</DL></DL>`,
    [...HTML_PIECES, '<DL>', '<DT>', '<DD>', 'a§,'],
  ],
  Todoist: [
    shaped`TYPE,CONTENT,PRIORITY,DATE,DATE_LANG\n${several(todoistRow, '\n')}`,
    [...CSV_PIECES, ' @a§', 'note,a\n', '[[file {', '"url":"'],
  ],
  Pocket: [
    shaped`title,url,time_added,tags\n${cell(words)},${cell(address)},${stamp},${cell(words)}`,
    [...CSV_PIECES, '//', ')'],
  ],
  'todo.txt': [
    several(
      shaped`${oneOf('', 'x ', '(B) ')}2026-12-01 ${line} due:${stamp} rec:${wordOf('1d +2m b 0y')}`,
      '\n',
    ),
    [' +a§', '+', '@', ' due:', ' rec:', '(A) ', 'x '],
  ],
  Markdown: [
    shaped`---\n${frontMatter}\n---\n${words}\n${embed}`,
    ['![', '![[', '![a](', '<img ', '`', '---\n', '- ', 'a§: b\n', '[', '![](a§.png)', ' #a§'],
  ],
};

/** Keep and Markdown come in a zip, beside a picture. */
export const otherApps = Object.fromEntries(
  SAMPLES.map(({ format, name, content }) => {
    const [grammar, pieces] = GRAMMARS[format];
    const valid = fc.oneof(oneOf(content), { weight: 3, arbitrary: grammar });
    const zipped = (input: string) => zipOf({ [name]: input, 'pot.png': png() });
    const isZipped = format === 'Google Keep' || format === 'Markdown';
    return [format, importTarget(name, valid, pieces, isZipped ? zipped : undefined)];
  }),
);
