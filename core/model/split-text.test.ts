import fc from 'fast-check';
import { test } from 'vitest';
import { isTooLong } from './note-text';
import { splitText } from './split-text';

test('the parts of any text are within the limit, split no character, and join into it', () => {
  const run = fc.tuple(fc.constantFrom('a', '🎂', ' ', '\n', 'word. '), fc.nat(25_000));
  const property = fc.property(fc.array(run, { maxLength: 5 }), (runs) => {
    const text = runs.map(([piece, times]) => piece.repeat(times)).join('');
    const parts = splitText(text);
    return (
      parts.join('') === text && !parts.some((part) => isTooLong(part) || /\p{Cs}/u.test(part))
    );
  });
  fc.assert(property, { numRuns: 60, seed: 7 });
});
