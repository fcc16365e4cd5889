import { isUtf8 } from 'node:buffer';
import { UserError } from '@notesort/core';

/** Far above the longest note, even with every character escaped in JSON. */
const MAX_LINE_BYTES = 1_000_000;

/** Null for a line that is not UTF-8 text. UTF-16 can pass for that, but for its zero bytes. */
function decode(line: string): string | null {
  const bytes = Buffer.from(line, 'latin1');
  return isUtf8(bytes) && !bytes.includes(0) ? bytes.toString().replace(/^\ufeff/, '') : null;
}

/**
 * The lines of a stream, in the groups in which they arrive, so that a slow pipe is not held up.
 * They are split as bytes, so that one which cannot be decoded spoils no other.
 */
export async function* inputLines(input: AsyncIterable<Buffer>): AsyncGenerator<(string | null)[]> {
  let rest = '';
  for await (const chunk of input) {
    const lines = (rest + chunk.toString('latin1')).split(/\r\n|\n|\r(?!$)/);
    rest = lines.pop() ?? '';
    yield lines.map(decode);
    if (rest.length > MAX_LINE_BYTES) {
      throw new UserError('text-too-long', 'A line is over 1 MB long; reading stopped.');
    }
  }
  yield [decode(rest.replace(/\r$/, ''))];
}
