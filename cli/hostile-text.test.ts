import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { handWritten, zipOf } from '../core/backup/testing/backup-app';
import { HOSTILE_TEXTS } from '../core/testing/hostile-texts';
import { newDevice } from './testing/notesort';

/** What a terminal acts on, apart from the end of a line. */
const CONTROL = /[^\P{Cc}\n]|\u202e/u;

type Device = ReturnType<typeof newDevice>;

function fileOn({ data }: Device, name: string, content: string | Uint8Array) {
  writeFileSync(join(data, name), content);
  return join(data, name);
}

/** Each text is a note, its tag and the title of its link. */
async function withHostileNotes() {
  const device = newDevice();
  const notes = HOSTILE_TEXTS.map((text) => ({
    text,
    tags: [text],
    url: 'https://a.example/',
    linkTitle: text,
    dueDate: '2026-05-01',
  }));
  await device.json(['import', fileOn(device, 'notes.json', handWritten(notes))]);
  return device;
}

const essence = (notes: Record<string, unknown>[]) =>
  notes.map(({ id, text, tags, linkTitle }) => ({ id, text, tags, linkTitle }));

test('no note drives the terminal, and JSON gives each text back exactly', async () => {
  const { run, json } = await withHostileNotes();
  for (const command of [['list'], ['today'], ['--json', 'list']]) {
    const { stdout } = await run(['--offline', ...command]);
    expect(stdout.trimEnd().split('\n')).toHaveLength(HOSTILE_TEXTS.length);
    expect(stdout).not.toMatch(CONTROL);
  }
  const texts = (await json(['--offline', 'list'])).map(({ text }) => text);
  expect(texts.sort()).toEqual([...HOSTILE_TEXTS].sort());
});

test('a search for SQL, operators or wildcards finds the one note that holds them', async () => {
  const { json } = await withHostileNotes();
  for (const text of HOSTILE_TEXTS.filter((one) => /DROP|NEAR|%/.test(one))) {
    expect(await json(['--offline', 'search', '--', text])).toMatchObject([{ text }]);
  }
});

test('a Markdown backup has plain file names, and its front matter comes back as text', async () => {
  const [device, other] = [await withHostileNotes(), newDevice()];
  const zip = join(device.data, 'backup.zip');
  await device.json(['export', zip]);
  const names = Object.keys(unzipSync(readFileSync(zip))).filter((name) => name.endsWith('.md'));
  expect(names).toHaveLength(HOSTILE_TEXTS.length);
  for (const name of names) expect(name).toMatch(/^(?![.-])[^\p{C}\\/:*?"<>|]+$/u);

  await other.json(['import', zip]);
  const [before, after] = await Promise.all(
    [device, other].map(({ json }) => json(['--offline', 'list'])),
  );
  expect(essence(after!)).toEqual(essence(before!));
});

test('a name inside a zip drives no terminal, in a summary or in a refusal', async () => {
  const device = newDevice();
  const name = HOSTILE_TEXTS.at(-1)!;
  const skipped = fileOn(device, 'a.zip', zipOf({ 'a.md': 'A', [name]: 'B' }));
  const refused = fileOn(device, 'b.zip', zipOf({ [`${name}.md`]: '\0' }));
  for (const command of [[skipped], [skipped, '--json'], [refused]]) {
    const { stdout, stderr } = await device.run(['import', ...command]);
    expect(stdout + stderr).toContain('gpj.exe');
    expect(stdout + stderr).not.toMatch(CONTROL);
  }
});

test('the served app may run only its own scripts', async () => {
  const { headers } = await fetch(await newDevice().serve());
  const policy = headers.get('content-security-policy')!.split('; ');
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(policy).toContain("frame-ancestors 'none'");
});
