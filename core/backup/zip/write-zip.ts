import CRC32 from 'crc-32';
import type { LocalTime } from '../../model/time';
import type { Output } from '../buffered-output';
import type { PickedFile } from '../import-source';
import * as zip from './zip-format';

type Field = readonly [bytes: 2 | 4 | 8, value: number];

const VERSION_WITH_ZIP64 = 45;
/** The directory waits in blocks of this size, which hold far less than a list of objects. */
const BLOCK_BYTES = 256 * 1024;

function pack(fields: readonly Field[], ...tails: readonly Uint8Array[]): Uint8Array {
  const fixed = fields.reduce((sum, [size]) => sum + size, 0);
  const bytes = new Uint8Array(tails.reduce((sum, tail) => sum + tail.length, fixed));
  let at = 0;
  for (const [size, value] of fields) {
    for (let rest = value, end = at + size; at < end; rest = Math.floor(rest / 256)) {
      bytes[at++] = rest % 256;
    }
  }
  for (const tail of tails) {
    bytes.set(tail, at);
    at += tail.length;
  }
  return bytes;
}

/** The MS-DOS form, which holds the years 1980 to 2107. */
function dosTime(time: LocalTime): number {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = time.split(/\D/).map(Number);
  const date = (Math.min(Math.max(year - 1980, 0), 127) << 9) | (month << 5) | day;
  return date * 0x10000 + ((hour << 11) | (minute << 5));
}

// prettier-ignore
function endRecords(count: number, start: number, end: number): Uint8Array {
  const size = end - start;
  const entries = Math.min(count, zip.MAX_16);
  const plain = pack([
    [4, zip.END], [4, 0], [2, entries], [2, entries],
    [4, size], [4, Math.min(start, zip.MAX_32)], [2, 0],
  ]);
  if (count < zip.MAX_16 && start < zip.MAX_32) return plain;
  return pack([
    [4, zip.END_64], [8, 44], [2, VERSION_WITH_ZIP64], [2, VERSION_WITH_ZIP64], [8, 0],
    [8, count], [8, count], [8, size], [8, start],
    [4, zip.END_64_LOCATOR], [4, 0], [8, end], [4, 1],
  ], plain);
}

export interface ZipWriter {
  add(path: string, bytes: Uint8Array, modified: LocalTime): Promise<void>;
  /** Reads a file of under 4 GB twice, and never holds all of it. */
  addFile(file: PickedFile, modified: LocalTime): Promise<void>;
  finish(): Promise<void>;
}

async function* blocksOf(file: PickedFile): AsyncGenerator<Uint8Array> {
  for (let at = 0; at < file.size; at += BLOCK_BYTES) yield file.read(at, at + BLOCK_BYTES);
}

/** Entries are stored as they are: photos do not compress, and notes are small. */
export function zipWriter(output: Output): ZipWriter {
  const encoder = new TextEncoder();
  const directory: Uint8Array[] = [];
  let block = new Uint8Array(BLOCK_BYTES);
  let [held, count] = [0, 0];

  function list(header: Uint8Array): void {
    if (held + header.length > BLOCK_BYTES) {
      directory.push(block.subarray(0, held));
      [block, held] = [new Uint8Array(BLOCK_BYTES), 0];
    }
    block.set(header, held);
    held += header.length;
    count++;
  }

  // prettier-ignore
  async function begin(path: string, size: number, crc: number, modified: LocalTime): Promise<void> {
    const name = encoder.encode(path);
    const offset = output.position();
    const far = offset >= zip.MAX_32;
    const extra = pack(far ? [[2, zip.ZIP64_FIELD], [2, 8], [8, offset]] : []);
    const shared: Field[] = [
      [2, far ? VERSION_WITH_ZIP64 : 20], [2, zip.UTF8_NAME], [2, zip.STORED],
      [4, dosTime(modified)], [4, crc >>> 0],
      [4, size], [4, size], [2, name.length],
    ];
    // As made on Unix, or Info-ZIP reads the name in a DOS code page. The mode is rw-r--r--.
    list(pack([
      [4, zip.CENTRAL_HEADER], [2, 0x300 | VERSION_WITH_ZIP64], ...shared, [2, extra.length],
      [2, 0], [2, 0], [2, 0], [4, 0o100644 * 0x10000], [4, Math.min(offset, zip.MAX_32)],
    ], name, extra));
    await output.write(pack([[4, zip.LOCAL_HEADER], ...shared, [2, 0]], name));
  }

  return {
    async add(path, bytes, modified) {
      await begin(path, bytes.length, CRC32.buf(bytes), modified);
      await output.write(bytes);
    },
    async addFile(file, modified) {
      let crc = 0;
      for await (const block of blocksOf(file)) crc = CRC32.buf(block, crc);
      await begin(file.name, file.size, crc, modified);
      for await (const block of blocksOf(file)) await output.write(block);
    },
    async finish() {
      const start = output.position();
      for (const part of [...directory, block.subarray(0, held)]) await output.write(part);
      await output.write(endRecords(count, start, output.position()));
    },
  };
}
