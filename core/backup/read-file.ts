import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { SourceFile } from './import-source';
import { LIMITS, sizeInWords } from './limits';
import { notABackup } from './not-a-backup';

const HEAD_LENGTH = 4096;

/** A file of up to `LIMITS.wholeFileBytes`, in one piece. */
export async function readBytes(file: SourceFile): Promise<Uint8Array> {
  refuseIfHuge(file);
  const bytes = new Uint8Array(file.size);
  let length = 0;
  for await (const chunk of file.chunks()) {
    bytes.set(chunk, length);
    length += chunk.length;
  }
  return bytes.subarray(0, length);
}

/** UTF-8, unless a byte order mark says UTF-16, as files saved on Windows may. */
export function decoderFor(start: Uint8Array, fatal: boolean): InstanceType<typeof TextDecoder> {
  return new TextDecoder(getBOMEncoding(start) ?? 'utf-8', { fatal });
}

const notText = ({ path }: SourceFile, cause: unknown): Error =>
  notABackup(`${path} is not UTF-8 text, or is cut short`, cause);

/** All of a file's bytes as text, without its byte order mark. */
export function decodeText(bytes: Uint8Array, file: SourceFile): string {
  try {
    return decoderFor(bytes, true).decode(bytes);
  } catch (cause) {
    throw notText(file, cause);
  }
}

/** A text file of any size in pieces, without its byte order mark. Other bytes are refused. */
export async function* textChunks(file: SourceFile): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  const decode = (chunk: Uint8Array, stream: boolean): string => {
    try {
      return (decoder ??= decoderFor(chunk, true)).decode(chunk, { stream });
    } catch (cause) {
      throw notText(file, cause);
    }
  };
  for await (const chunk of file.chunks()) yield decode(chunk, true);
  yield decode(new Uint8Array(0), false);
}

/** A file of up to `LIMITS.wholeFileBytes` as text, without its byte order mark. */
export async function readText(file: SourceFile): Promise<string> {
  return decodeText(await readBytes(file), file);
}

/** The first 4,096 bytes as text, for recognising a format. Any bytes will do. */
export async function readHead(file: SourceFile): Promise<string> {
  const head = new Uint8Array(Math.min(HEAD_LENGTH, file.size));
  let length = 0;
  for await (const chunk of file.chunks()) {
    head.set(chunk.subarray(0, head.length - length), length);
    length += chunk.length;
    if (length >= HEAD_LENGTH) break;
  }
  return decoderFor(head, false).decode(head, { stream: true });
}

function refuseIfHuge({ path, size }: SourceFile): void {
  if (size > LIMITS.wholeFileBytes) {
    throw notABackup(`${path} is larger than ${sizeInWords(LIMITS.wholeFileBytes)}`);
  }
}
