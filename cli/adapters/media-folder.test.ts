import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MEDIA_CONTRACT } from '@notesort/core/testing/media-contract';
import { createMemoryMedia } from '@notesort/core/testing/memory-media';
import { describe, expect, onTestFinished, test } from 'vitest';
import { mediaFolder } from './media-folder';

function newFolder() {
  const parent = mkdtempSync(join(tmpdir(), 'notesort-media-'));
  onTestFinished(() => rmSync(parent, { recursive: true }));
  return join(parent, 'media');
}

describe.each([
  ['a folder', () => mediaFolder(newFolder())],
  ['memory', createMemoryMedia],
])('media files in %s', (_, create) => {
  test.each(Object.entries(MEDIA_CONTRACT))('%s', async (_, [observe, expected]) => {
    expect(await observe(create())).toEqual(expected);
  });
});

test('a write that fails says so and leaves no part of the file', async () => {
  const folder = newFolder();
  mkdirSync(join(folder, 'taken.jpg'), { recursive: true });
  await expect(mediaFolder(folder).write('taken.jpg', new Uint8Array(9))).rejects.toThrow(
    'could not be saved',
  );
  expect(readdirSync(folder)).toEqual(['taken.jpg']);
});
