import assert from 'node:assert/strict';
import type fc from 'fast-check';
import { checkNotes, refusal, withApp } from '../sound-notes';
import type { Target } from '../target';

/** At this size quadratic time takes many seconds, and linear time a fraction of one. */
const FILE_CHARACTERS = 300_000;

/** Imports each input, under this name, into an app that has a note already. */
export function importTarget(
  name: string,
  valid: fc.Arbitrary<string>,
  pieces: readonly string[],
  toFile: (input: string) => string | Uint8Array = (input) => input,
): Target {
  return {
    size: FILE_CHARACTERS,
    budgetMs: 1500,
    runs: 24,
    valid,
    pieces,
    check: (input) =>
      withApp({}, async (app) => {
        await app.add('kept #home');
        const before = await app.everything();
        const summary = await app.bringIn(toFile(input), name).catch(refusal);
        if (summary) return { accepted: true, notes: await checkNotes(app) };
        assert.deepEqual(await app.everything(), before, 'A refused import changed something');
        return { accepted: false };
      }),
  };
}
