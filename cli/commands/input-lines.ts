import { UserError } from '@notesort/core';

/** Far above the longest note, even with every character escaped in JSON. */
const MAX_LINE_LENGTH = 1_000_000;

/** The lines of a stream, in the groups in which they arrive, so that a slow pipe is not held up. */
export async function* inputLines(input: AsyncIterable<Uint8Array>): AsyncGenerator<string[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let rest = '';
  for await (const chunk of input) {
    const lines = (rest + decoder.decode(chunk, { stream: true })).split(/\r\n|\n|\r(?!$)/);
    rest = lines.pop() ?? '';
    yield lines;
    if (rest.length > MAX_LINE_LENGTH) {
      throw new UserError('text-too-long', 'A line is over 1,000,000 characters; reading stopped.');
    }
  }
  yield [(rest + decoder.decode()).replace(/\r$/, '')];
}
