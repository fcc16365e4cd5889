import type { Note } from '@notesort/core';
import type { ReactNode } from 'react';

import { ChipTarget } from '../ui/chip';
import { CategoryChip, categoryWord } from './category-chip';
import { useCategoryPicker } from './category-picker';

/** The note's category. A tap opens the picker. */
export function CategoryBadge({ note }: { note: Note }): ReactNode {
  const pickCategory = useCategoryPicker();
  return (
    <ChipTarget aria-label={`Category: ${categoryWord(note)}`} onPress={() => pickCategory([note])}>
      <CategoryChip note={note} />
    </ChipTarget>
  );
}
