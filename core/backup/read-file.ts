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

/** A UTF-8 file of any size in pieces, without its byte order mark. Other bytes are refused. */
export async function* textChunks(file: SourceFile): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (chunk?: Uint8Array): string => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch (cause) {
      throw notABackup(`${file.path} is not UTF-8 text, or is cut short`, cause);
    }
  };
  for await (const chunk of file.chunks()) yield decode(chunk);
  yield decode();
}

/** A file of up to `LIMITS.wholeFileBytes` as text, without its byte order mark. */
export async function readText(file: SourceFile): Promise<string> {
  refuseIfHuge(file);
  let text = '';
  for await (const piece of textChunks(file)) text += piece;
  return text;
}

/** The first 4,096 bytes as text, for recognising a format. Any bytes will do. */
export async function readHead(file: SourceFile): Promise<string> {
  const decoder = new TextDecoder();
  let head = '';
  let length = 0;
  for await (const chunk of file.chunks()) {
    head += decoder.decode(chunk.subarray(0, HEAD_LENGTH - length), { stream: true });
    length += chunk.length;
    if (length >= HEAD_LENGTH) break;
  }
  return head;
}

function refuseIfHuge({ path, size }: SourceFile): void {
  if (size > LIMITS.wholeFileBytes) {
    throw notABackup(`${path} is larger than ${sizeInWords(LIMITS.wholeFileBytes)}`);
  }
}
