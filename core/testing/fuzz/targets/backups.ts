import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { formatNoteFile } from '../../../backup/markdown/note-file';
import type { NoteRecord } from '../../../backup/records';
import { png, zipOf } from '../../../backup/testing/backup-app';
import { importTarget } from './import-target';
import { FIELD_PIECES, INSTANT, noteFields, TICKS } from './note-fields';

const photo = { id: 'p', width: 4, height: 3, createdAt: INSTANT };

const jsonBackup = fc.tuple(noteFields, noteFields, fc.boolean()).map(([one, other, inLines]) => {
  const text = JSON.stringify({
    version: 1,
    notes: [
      { id: 'a', ...one, completions: TICKS, photoIds: ['p'] },
      { id: 'b', ...other, tagIds: ['t'], dueUnreadAt: '2027-01-02T09:00' },
    ],
    tags: [{ id: 't', name: 'Home', createdAt: INSTANT }],
    photos: [{ ...photo, data: Buffer.from(png()).toString('base64') }],
  });
  return inLines ? text.replaceAll('{"id"', '\n{"id"') : text;
});

const noteFile = noteFields.map((fields) =>
  formatNoteFile({
    record: { id: 'a', ...fields, completions: TICKS } as NoteRecord,
    photos: [{ ...photo, file: 'images/p.png' }],
  }),
);

/** Its bytes as characters, so that it is damaged as a text is. */
const zip = fc.tuple(noteFile, jsonBackup, fc.nat(2)).map(([note, json, kind]) => {
  const vault = { 'é.md': strToU8(note), 'images/p.png': png() };
  const entries = kind === 0 ? { 'backup.json': strToU8(json) } : vault;
  const bytes = zipSync(entries, { level: kind === 1 ? 0 : 6, mtime: '2026-05-01T09:00' });
  return Buffer.from(bytes).toString('latin1');
});

/** Each line stands for ten of the one before. */
const ALIASES = Array.from({ length: 10 }, (_, level) => {
  const items = Array(10).fill(level === 0 ? 'a' : `*a${level - 1}`);
  return `a${level}: &a${level} [${items.join(', ')}]\n`;
}).join('');
const expanding = noteFile.map((file) => file.replace('\ntags:\n', `\n${ALIASES}tags:\n  - *a9\n`));
const markdownNote = fc.oneof({ weight: 9, arbitrary: noteFile }, expanding);

const YAML_PIECES = ['[', '{a: ', '  - a§\n', 'a§: b\n', '&a ', '*a', '!!', '? ', '---\n', '- '];
const ZIP_PIECES = ['PK\x01\x02', 'PK\x03\x04', 'PK\x05\x06', 'PK\x06\x07', '\xff\xff\xff\xff'];

export const backups = {
  'JSON backups': { ...importTarget('backup.json', jsonBackup, FIELD_PIECES), runs: 48 },
  'Markdown backups': importTarget('backup.zip', markdownNote, YAML_PIECES, (input) =>
    zipOf({ 'a.md': input, 'images/p.png': png() }),
  ),
  zips: importTarget('backup.zip', zip, ZIP_PIECES, (input) => Buffer.from(input, 'latin1')),
};
