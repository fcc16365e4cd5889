import type { Note } from '@notesort/core';
import type { ReactNode } from 'react';

import { useCommands } from '../data/use-commands';
import { Chip, ChipTarget } from '../ui/chip';
import { categoryWord } from './category-chip';
import { CATEGORY_LOOKS } from './category-look';

/** The likeliest categories of a note that the model was unsure about, one tap each. */
export function CategoryGuesses({ note }: { note: Note }): ReactNode {
  const { runUndoable } = useCommands();
  if (categoryWord(note) !== 'unclassified') return null;
  return note.guesses?.map((guess) => (
    <ChipTarget
      key={guess}
      aria-label={`File as ${guess}`}
      onPress={() => runUndoable(`Filed as ${guess}`, (core) => core.notes.file([note.id], guess))}
    >
      <Chip look="outline" label={`${guess}?`} color={CATEGORY_LOOKS[guess].color} />
    </ChipTarget>
  ));
}
