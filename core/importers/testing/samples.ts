/** A small export of each format, with the name that the summary gives it. */
export const SAMPLES = [
  {
    format: 'Google Keep',
    name: 'Picnic.json',
    content: JSON.stringify({
      isTrashed: false,
      title: 'Picnic',
      listContent: [{ text: 'Crème fraîche', isChecked: true }],
      createdTimestampUsec: 1700000000000000,
      labels: [{ name: 'Food' }],
    }),
  },
  {
    format: 'Simplenote',
    name: 'notes.json',
    content: JSON.stringify({
      activeNotes: [{ id: 'a', content: 'Oven\r\n180°', creationDate: '2024-03-01T10:00:00Z' }],
      trashedNotes: [],
    }),
  },
  {
    format: 'Evernote',
    name: 'Home.enex',
    content: `<?xml version="1.0" encoding="UTF-8"?>
<en-export>
<note><title>Paint</title><content><![CDATA[<en-note><ul><li>Hall: <a href="https://a.example/7">grey</a></li></ul>
<pre>two
coats</pre><table><tr><td>5 l</td></tr></table></en-note>]]></content><created>20240301T100000Z</created><tag>DIY</tag></note>
<note><title>Fuse</title><content><![CDATA[<en-note><en-todo/>13 A</en-note>]]></content></note>
</en-export>`,
  },
  {
    format: 'iCalendar',
    name: 'tasks.ics',
    content: `BEGIN:VCALENDAR
BEGIN:VTIMEZONE
TZID:Romance Standard Time
BEGIN:STANDARD
DTSTART:19701025T030000
TZOFFSETFROM:+0200
TZOFFSETTO:+0100
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10
END:STANDARD
END:VTIMEZONE
BEGIN:VTODO
UID:1
SUMMARY:Bins\\, both
DUE;TZID=Romance Standard Time:20270111T190000
RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;COUNT=9
END:VTODO
BEGIN:VTODO
UID:2
SUMMARY:Descale
DTSTART:20270111T190000Z
DURATION:PT1H
END:VTODO
END:VCALENDAR`,
  },
  {
    format: 'Bookmarks',
    name: 'bookmarks.html',
    content: `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<DL><p>
<DT><H3>Walks</H3>
<DL><p>
<DT><A HREF="https://a.example/ridge" ADD_DATE="1700000000">The ridge</A>
<DD>Steep
at first
</DL><p>
<DT><A HREF="https://b.example/">Tides</A>
</DL>`,
  },
  {
    format: 'Todoist',
    name: 'Home.csv',
    content: `TYPE,CONTENT,DESCRIPTION,PRIORITY,DATE,DATE_LANG
section,Garden,,,,
task,Prune @outside,"Roses
and vine",1,jeden 2. Tag,de
note,Borrow shears,,,,
task,Sow,,4,9 Apr 2027 17:15,en`,
  },
  {
    format: 'Pocket',
    name: 'part_000000.csv',
    content: `title,url,time_added,tags,status
"On ""slow"" bread",https://a.example/bread,1700000000,food|long read,archive
Moths,https://a.example/moths,1700000100,,unread`,
  },
  {
    format: 'todo.txt',
    name: 'todo.txt',
    content: '(A) 2026-12-01 Ring the vet +Cat due:2027-01-08 rec:+1y\nx 2027-01-02 Buy litter',
  },
  {
    format: 'Markdown',
    name: 'Soup.md',
    content:
      '---\ntitle: Soup\ncreated: 2024-03-01\ntags:\n  - food\n---\n\nLeeks\n![pot](pot.png)',
  },
] as const;
