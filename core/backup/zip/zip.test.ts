import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { memoryFile, memorySink } from '../../testing/memory-backups';
import { bufferedOutput } from '../export-job';
import { readText } from '../read-file';
import { readZip } from './read-zip';
import { zipWriter } from './write-zip';

/** A zip of numbered files, written as if `skip` bytes came before it. */
async function numbered(count: number, skip = 0) {
  let file: Uint8Array = new Uint8Array();
  const sink = memorySink((bytes) => (file = bytes));
  const output = bufferedOutput(sink);
  const zip = zipWriter({ ...output, position: () => skip + output.position() });
  for (let at = 0; at < count; at++)
    await zip.add(`${at}.md`, Buffer.from(`é${at}`), '2027-01-06T10:00');
  await zip.finish();
  await output.flush();
  await sink.close();
  return file;
}

test('a zip of more than 65,535 files is read back, also by another reader', async () => {
  const file = await numbered(66_000);
  const entries = await readZip(memoryFile('many.zip', file));
  expect([entries.length, await readText(entries.at(-1)!)]).toEqual([66_000, 'é65999']);
  expect(Object.keys(unzipSync(file))).toHaveLength(66_000);
});

test('files that lie past 4 GB are found', async () => {
  const skip = 2 ** 32 - 50;
  const tail = await numbered(3, skip);
  const read = async (start: number, end: number) =>
    new Uint8Array(Math.min(end, skip + tail.length) - start).map(
      (_, at) => tail[start + at - skip] ?? 0,
    );
  const entries = await readZip({ name: 'large.zip', size: skip + tail.length, read });
  expect(await Promise.all(entries.map(readText))).toEqual(['é0', 'é1', 'é2']);
});
