// The command line cannot edit. This types into one note as the app's editor does, a text for each
// line of input, and prints each once it is saved.
import { createInterface } from 'node:readline';
import { reportFailure } from '../../output';
import { withCore } from '../../with-core';

const LEAVE_EVERY = 4;

await withCore({ data: process.argv[3], offline: true }, async ({ notes }) => {
  const [{ id }] = (await notes.list({}, { limit: 1 })).notes;
  let keys = 0;
  for await (const text of createInterface(process.stdin)) {
    await notes.editText(id, text);
    console.log(JSON.stringify({ id, text }));
    if (++keys % LEAVE_EVERY === 0) await notes.finishEditing(id);
  }
}).catch(reportFailure);
process.stdin.destroy();
