import type { Note } from '@notesort/core';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';

import { CategoryChip, categoryWord } from '../../components/category-chip';
import { useCategoryPicker } from '../../components/category-picker';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';

export function CategoryRow({ note }: { note: Note }): ReactNode {
  const pickCategory = useCategoryPicker();
  return (
    <Row
      label="Category"
      glyph={Folder}
      aria-label={`Category: ${categoryWord(note)}`}
      onPress={() => pickCategory([note])}
    >
      <CategoryChip note={note} />
      <Icon glyph={ChevronsUpDown} size={16} />
    </Row>
  );
}
