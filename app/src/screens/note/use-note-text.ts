import { textProblem, withTick, type ChecklistItem, type Note } from '@notesort/core';
import { useEffect, useRef, useState } from 'react';

import { useCore } from '../../data/core-provider';
import { problemMessage } from '../../data/problem-message';
import { useCommands } from '../../data/use-commands';

const BLANK_NOTE = 'An empty note is not saved. If you leave now, it keeps the text it had.';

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
  const turn = useRef(0);
  const refusal = textProblem(text, note.photos.length > 0);

  if (note.text !== stored) {
    setStored(note.text);
    const echo = echoes.indexOf(note.text);
    if (echo >= 0) setEchoes(echoes.slice(echo + 1));
    else if (!refusal && !failure) setText(note.text);
  }

  useEffect(() => () => run(({ notes }) => notes.finishEditing(note.id)), [run, note.id]);

  function send(next: string, save: () => Promise<unknown>): void {
    const mine = ++turn.current;
    const settle = (message?: string): void => {
      if (mine === turn.current) setFailure(message);
    };
    // The core answers blank text by going back to the text from before the edit.
    const blank = textProblem(next, note.photos.length > 0)?.code === 'blank-text';
    setEchoes((sent) => [...sent, blank ? (note.editedFrom ?? note.text) : next]);
    setText(next);
    save().then(
      () => settle(),
      (error: unknown) => settle(problemMessage(error)),
    );
  }

  const type = (next: string): void => send(next, () => core.notes.editText(note.id, next));

  function toggle(item: ChecklistItem): void {
    const next = withTick(text, item.line, !item.checked);
    // A tick alone would leave out words that have failed to save.
    if (failure) type(next);
    else send(next, () => core.checklists.tick(note.id, item, !item.checked));
  }

  const problem = refusal?.code === 'blank-text' ? BLANK_NOTE : failure;
  return { text, problem, unsaved: failure !== undefined, type, toggle };
}
