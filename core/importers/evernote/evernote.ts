import type { ForeignImage, ForeignItem, Remark } from '../../backup/foreign-note';
import type { ImportMoment, SourceFile } from '../../backup/import-source';
import { dateOf } from '../../model/time';
import { checkbox, oneLine, paragraphs } from '../reading/compose-text';
import { fileImporter, MARKDOWN_NAME } from '../reading/file-importer';
import { htmlToText } from '../reading/html-to-text';
import { base64Image } from '../reading/images';
import { dueAt } from '../reading/moments';
import { REASONS, remarks, skipped } from '../reading/remarks';
import { readTimestamp, type Timestamp } from '../reading/written-date';
import {
  childOf,
  childrenOf,
  fieldOf,
  fileNameOf,
  isImage,
  readEnex,
  type Element,
} from './read-enex';

function timeIn(element: Element | undefined, name: string, moment: ImportMoment): Timestamp {
  const written = fieldOf(element, name);
  // Evernote writes the start of 1970 for "never".
  return written.startsWith('19700101T000000') ? {} : readTimestamp(written, moment);
}

/** A note's tasks as checklist lines, by the group that marks their place in the text. */
function taskGroups(note: Element, moment: ImportMoment): Map<string, string[]> {
  const weighed = childrenOf(note, 'task').map((task) => ({
    task,
    weight: fieldOf(task, 'sortweight'),
  }));
  weighed.sort(
    (one, other) => Number(one.weight > other.weight) - Number(one.weight < other.weight),
  );
  const groups = new Map<string, string[]>();
  for (const { task } of weighed) {
    const { at } = timeIn(task, 'duedate', moment);
    const due = at ? ` (due ${dateOf(moment.localTime(at))})` : '';
    const isDone = fieldOf(task, 'taskstatus') === 'completed';
    const id = fieldOf(task, 'taskgroupnotelevelid');
    const lines = groups.get(id) ?? [];
    lines.push(checkbox(isDone) + oneLine(fieldOf(task, 'title')) + due);
    groups.set(id, lines);
  }
  return groups;
}

interface Content {
  readonly images: ForeignImage[];
  readonly lost: Remark[];
}

function attachmentsOf(note: Element, title: string): Content {
  const content: Content = { images: [], lost: [] };
  for (const resource of childrenOf(note, 'resource')) {
    const what = fileNameOf(resource) || title;
    const data = childOf(resource, 'data');
    const image = base64Image(what, data?.text ?? '');
    if (image) content.images.push(image);
    else if (!isImage(resource)) {
      content.lost.push({ reason: REASONS.attachment, what });
    } else {
      const tooLarge = 'An image too large to hold is not kept';
      content.lost.push({ reason: data?.isDropped ? tooLarge : REASONS.damagedImage, what });
    }
  }
  return content;
}

/** The note's text. What else is found in it is added to `content`. */
function bodyOf(note: Element, where: string, content: Content, moment: ImportMoment): string {
  const groups = taskGroups(note, moment);
  const what = fieldOf(note, 'title');
  const body = htmlToText(fieldOf(note, 'content'), where, (name, { style = '', src = '' }) => {
    if (name === 'en-crypt') {
      content.lost.push({ reason: 'Encrypted text is not kept', what });
      return '[encrypted text]';
    }
    if (name === 'img' && /^data:image\/(?!svg)/i.test(src)) {
      const image = base64Image(what, src.slice(src.indexOf(',') + 1));
      if (image) content.images.push(image);
    }
    if (!/--en-task-group: ?true/.test(style)) return undefined;
    const id = /--en-id: ?([^;\s]*)/.exec(style)?.[1] ?? '';
    const lines = groups.get(id) ?? [];
    groups.delete(id);
    return lines.join('\n');
  });
  return paragraphs([body, [...groups.values()].flat().join('\n')]);
}

function toItem(note: Element, file: SourceFile, moment: ImportMoment): ForeignItem {
  const written = oneLine(fieldOf(note, 'title'));
  const content = attachmentsOf(note, written);
  const body = bodyOf(note, `a note in ${file.path}`, content, moment);
  const attributes = childOf(note, 'note-attributes');
  const source = fieldOf(attributes, 'source-url');
  const isWeb = /^https?:/i.test(source);
  const isNamed = !(body && /^Untitled(?: Note)?$/i.test(written)) && body !== written;
  // The source goes before the body, since a note's link is the first address in it.
  const text = paragraphs([isNamed && written, isWeb && body !== source && source, body]);
  const { images, lost } = content;
  if (!text && images.length === 0) return skipped(lost[0]?.reason ?? REASONS.empty, file.path);

  const created = timeIn(note, 'created', moment);
  const updated = timeIn(note, 'updated', moment);
  const reminder = timeIn(attributes, 'reminder-time', moment);
  const doneAt = timeIn(attributes, 'reminder-done-time', moment).at;
  const hasDatedTasks = childrenOf(note, 'task').some((task) => fieldOf(task, 'duedate'));
  return {
    kind: 'note',
    // From the markup, since the dates of tasks in the text depend on the time zone.
    key: [created.at, written, fieldOf(note, 'content').replace(/\s+/g, '')].join('\n'),
    text,
    createdAt: created.at ?? updated.at,
    updatedAt: updated.at,
    tags: childrenOf(note, 'tag').map((tag) => oneLine(tag.text)),
    due: reminder.at ? dueAt(moment.localTime(reminder.at)) : undefined,
    done: !!doneAt,
    doneAt,
    images,
    notKept: [
      ...lost,
      ...remarks(written || text, [
        created.problem,
        updated.problem,
        reminder.problem,
        hasDatedTasks && 'Tasks inside a note become a checklist, with their dates as text',
      ]),
    ],
  };
}

export const evernote = fileImporter({
  name: 'Evernote',
  inZip: /\.enex$/i,
  ownsName: true,
  begins: (head, { path }) =>
    /^\s*</.test(head) && /<(?:!DOCTYPE )?en-export\b/.test(head) && !MARKDOWN_NAME.test(path),
  async *read(file, moment) {
    for await (const note of readEnex(file)) yield toItem(note, file, moment);
  },
});
