import { expect, test } from 'vitest';
import { importFiles, importText, zipFile } from './testing/import-into-app';

const HEADER = 'title,url,time_added,tags,status';
const ADDED = '2023-11-14T22:13:20.000Z';

test('the zip gives links with their titles, tags, archive and highlights', async () => {
  const { notes } = await importFiles(
    zipFile({
      'part_000000.csv': `${HEADER}\n"Salt, fat",https://a.example/1,1700000000,food|long read,archive`,
      'part_000001.csv': `${HEADER}\nhttps://a.example/2,https://a.example/2,1700000000,,unread`,
      'annotations/part_000000.json': JSON.stringify([
        { url: 'https://a.example/1', highlights: [{ quote: 'Salt early.' }] },
      ]),
    }),
  );
  expect(notes).toMatchObject([
    {
      text: 'https://a.example/1\n\n> Salt early.',
      linkTitle: 'Salt, fat',
      tags: ['food', 'long read'],
      shelf: 'archived',
      createdAt: ADDED,
    },
    { url: 'https://a.example/2', linkTitle: null, category: 'reference', shelf: 'inbox' },
  ]);
});

test.each([
  ['semicolons', 'title;url;time_added\nA, b;https://a.example;1700000000'],
  ['tabs', 'title\turl\ttime_added\nA, b\thttps://a.example\t1700000000'],
  ['another order and case', '"URL","Time Added",Title\nhttps://a.example,1700000000,"A, b"'],
  [
    'a title and blank rows',
    'My list\n\ntitle,url,time_added\n,,\n\n"A, b",https://a.example,1700000000\n\n',
  ],
  ['milliseconds', 'title,url,time_added\n"A, b",https://a.example,1700000000000'],
  ['grouped digits', 'title,url,time_added\n"A, b",https://a.example,"1,700,000,000.00"'],
  ['an exponent', 'title;url;time_added\nA, b;https://a.example;1,7E+09'],
  ['a written date', 'title,url,time_added\n"A, b",https://a.example,2023-11-14 17:13:20'],
])('a spreadsheet saved with %s gives the same link', async (_, csv) => {
  const { notes } = await importText('a.csv', csv);
  expect(notes).toMatchObject([{ url: 'https://a.example', linkTitle: 'A, b', createdAt: ADDED }]);
});

test.each([
  ['"Never closed,https://a.example,1,,unread', 'row 3 of a.csv has no closing quote'],
  ['Salt, fat,https://a.example,1,,unread', 'row 3 of a.csv has more cells than the header'],
  ['Cut,https://a.exa', 'row 3 of a.csv is cut short'],
])('the row %s is refused', async (row, cause) => {
  const csv = `${HEADER}\nFine,https://b.example,1,,unread\n${row}`;
  await expect(importText('a.csv', csv)).rejects.toThrow(cause);
});

test('a date that reads two ways is reported, not guessed', async () => {
  const { note, reasons } = await importText(
    'a.csv',
    `${HEADER}\nA,https://a.example,01/02/2024,,`,
  );
  expect(note.createdOn).toBe('2027-01-06');
  expect(reasons).toEqual([expect.stringContaining('either way round')]);
});

test.each([
  ['https://a.example/wiki/Acme_Inc.', 'https://a.example/wiki/Acme_Inc%2E'],
  ['https://a.example/smile:)/2?x=1', 'https://a.example/smile:%29/2?x=1'],
  ['https://a.example/wiki/Go_(game)', 'https://a.example/wiki/Go_(game)'],
])('the link to %s loses nothing at its end', async (written, url) => {
  const { note } = await importText('a.csv', `${HEADER}\nA,${written},1700000000,,unread`);
  expect(note).toMatchObject({ text: url, url, category: 'reference' });
});
