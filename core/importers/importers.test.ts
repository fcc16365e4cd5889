import { describe, expect, test } from 'vitest';
import { memoryFile } from '../testing/memory-backups';
import { emptyApp, importFiles, importText, zipFile } from './testing/import-into-app';
import { SAMPLES } from './testing/samples';

const sample = (format: string) => SAMPLES.find((one) => one.format === format)!;

describe.each(SAMPLES)('$format', ({ format, name, content }) => {
  test('is recognised alone and in a zip', async () => {
    expect((await importText(name, content)).summary.formats).toEqual([format]);
    expect((await importFiles(zipFile({ [name]: content }))).summary.formats).toEqual([format]);
  });

  test('gives the same notes with a byte order mark and CR LF', async () => {
    const { notes } = await importText(name, content);
    const windows = await importText(name, `\ufeff${content.replaceAll('\n', '\r\n')}\r\n`);
    const essence = (all: typeof notes) =>
      all.map(({ id, text, tags, dueDate, createdAt }) => ({ id, text, tags, dueDate, createdAt }));
    expect(essence(windows.notes)).toEqual(essence(notes));
  });

  test('adds nothing the second time, under any name', async () => {
    const app = await emptyApp();
    const { notes } = await app.bring(memoryFile(name, content));
    const { summary } = await app.bring(memoryFile(`copy of ${name}`, content));
    expect(summary).toMatchObject({ new: 0, updated: 0, unchanged: notes.length });
  });
});

test.each(['Google Keep', 'Simplenote', 'Evernote', 'iCalendar', 'Bookmarks'])(
  '%s cut short anywhere is refused, and nothing is imported',
  async (format) => {
    const { name, content } = sample(format);
    const app = await emptyApp();
    for (let length = content.length - 1; length > 0; length -= 3) {
      const cut = memoryFile(name, content.slice(0, length));
      await expect(app.bring(cut), `${length}`).rejects.toThrow('Not a valid backup');
    }
    expect(await app.allNotes()).toEqual([]);
  },
);

test.each(SAMPLES.filter(({ name }) => !/\.(?:md|txt)$/.test(name)))(
  '$format is recognised by its content when it is named as text',
  async ({ format, content }) => {
    expect((await importText('export.txt', content)).summary.formats).toEqual([format]);
  },
);

test.each([
  ['prices.csv', 'item,price\nleek,2'],
  ['page.html', '<html><body><a href="https://a.example">A</a></body></html>'],
  ['package.json', '{"name": "thing"}'],
  ['data.txt', '{"name": "thing"}'],
  ['card.vcf', 'BEGIN:VCARD\nFN:Ada\nEND:VCARD'],
  ['notes.md', '\u0000\u0001\u0002'],
  ['todo.txt', '%PDF-1.7'],
])('%s, which is no export, is refused', async (name, content) => {
  await expect(importText(name, content)).rejects.toThrow('Not a valid backup');
});

test('a vault with a calendar attached is Markdown, and the calendar is reported', async () => {
  const { summary, reasons } = await importFiles(
    zipFile({ 'a.md': 'A', 'b.md': 'B', 'trip.ics': sample('iCalendar').content }),
  );
  expect(summary).toMatchObject({ formats: ['Markdown'], new: 2 });
  expect(reasons).toEqual(['Other files in the zip are not imported']);
});

test('one damaged export in a zip refuses them all', async () => {
  const { content } = sample('Evernote');
  for (const damaged of [content.slice(0, -30), content.slice(0, 20), '']) {
    await expect(importFiles(zipFile({ 'a.enex': content, 'b.enex': damaged }))).rejects.toThrow(
      /Not a valid backup.*b\.enex/,
    );
  }
});

test('picking all of Keep’s folder makes no tasks of its list of labels', async () => {
  const { name, content } = sample('Google Keep');
  const { summary } = await importFiles(
    memoryFile('Labels.txt', 'Home\nWork'),
    memoryFile(name, content),
  );
  expect(summary).toMatchObject({ formats: ['Google Keep'], new: 1, skipped: 1 });
});
