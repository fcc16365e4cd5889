import { textProblem, withTick, type ChecklistItem, type Note } from '@notesort/core';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { useCore } from '../../data/core-provider';
import { problemMessage } from '../../data/problem-message';
import { useCommands } from '../../data/use-commands';

const BLANK_NOTE = 'An empty note is not saved. If you leave now, it keeps the text it had.';

/** A phone's field can still report a key on its old text for a moment after it is given another. */
const REDRAW_MS = 1000;

/** The characters of two texts that are not in the start or the end that they share. */
function distance(a: string, b: string): number {
  const most = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < most && a[start] === b[start]) start++;
  while (start + end < most && a[a.length - 1 - end] === b[b.length - 1 - end]) end++;
  return a.length + b.length - 2 * (start + end);
}

/** What the editor takes the database to hold. */
interface Belief {
  /** Once the saves that are under way have ended. */
  expected: string;
  /** If they fail. */
  saved: string;
  /** What the editor had until text from elsewhere took its place, and when that was. */
  replaced?: { text: string; at: number } | undefined;
}

function typedOver({ expected, replaced }: Belief, next: string): string {
  if (!replaced || Date.now() - replaced.at > REDRAW_MS) return expected;
  return distance(next, replaced.text) < distance(next, expected) ? replaced.text : expected;
}

export interface NoteText {
  text: string;
  problem: string | undefined;
  /** The editor holds words that the database does not. */
  unsaved: boolean;
  type: (text: string) => void;
  /** Not an edit: the note is not sorted or read again for it. */
  toggle: (item: ChecklistItem) => void;
}

/** Saves the text as it is typed, and has the note sorted again on leaving. */
export function useNoteText(note: Note): NoteText {
  const core = useCore();
  const { run } = useCommands();
  const [text, setText] = useState(note.text);
  const [failure, setFailure] = useState<string>();
  const [stored, setStored] = useState(note.text);
  // Texts sent to the core that may still come back: an echo must not undo later typing.
  const [echoes, setEchoes] = useState<readonly string[]>([]);
  // An object, so that taking the same text from elsewhere twice is noticed twice.
  const [taken, setTaken] = useState({ text: note.text });
  const belief = useRef<Belief>({ expected: note.text, saved: note.text });
  const turn = useRef(0);
  const refusal = textProblem(text, note.photos.length > 0);

  if (note.text !== stored) {
    setStored(note.text);
    const echo = echoes.indexOf(note.text);
    if (echo >= 0) setEchoes(echoes.slice(echo + 1));
    else if (!refusal && !failure) {
      setText(note.text);
      setTaken({ text: note.text });
      // A save that is still under way replaces this text, and has to be shown in its turn.
      setEchoes([]);
    }
  }

  useLayoutEffect(() => {
    const replaced = { text: belief.current.expected, at: Date.now() };
    belief.current = { expected: taken.text, saved: taken.text, replaced };
  }, [taken]);

  useEffect(() => () => run(({ notes }) => notes.finishEditing(note.id)), [run, note.id]);

  function send(next: string, save: (over: string) => Promise<unknown>): void {
    const mine = ++turn.current;
    const refused = textProblem(next, note.photos.length > 0);
    const known = belief.current;
    const over = typedOver(known, next);
    Object.assign(known, { expected: refused ? over : next, replaced: undefined });
    // The core answers blank text by going back to the text from before the edit.
    const blank = refused?.code === 'blank-text';
    setEchoes((sent) => [...sent, blank ? (note.editedFrom ?? note.text) : next]);
    setText(next);
    save(over).then(
      () => {
        if (!refused) known.saved = next;
        if (mine === turn.current) setFailure(undefined);
      },
      (error: unknown) => {
        if (mine !== turn.current) return;
        if (!refused) known.expected = known.saved;
        setFailure(problemMessage(error));
      },
    );
  }

  const type = (next: string): void =>
    send(next, (over) => core.notes.editText(note.id, next, over));

  function toggle(item: ChecklistItem): void {
    const next = withTick(text, item.line, !item.checked);
    // A tick alone would leave out words that have failed to save.
    if (failure) type(next);
    else send(next, () => core.checklists.tick(note.id, item, !item.checked));
  }

  const problem = refusal?.code === 'blank-text' ? BLANK_NOTE : failure;
  return { text, problem, unsaved: failure !== undefined, type, toggle };
}
