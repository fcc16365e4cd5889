import type { Note } from '@notesort/core';
import type { ReactNode } from 'react';

import { HighlightedText } from './highlighted-text';

export function CardTags({ note, query }: { note: Note; query?: string }): ReactNode {
  return note.tags.map((tag) => (
    <HighlightedText
      key={tag.id}
      variant="annotation"
      color="pencil"
      numberOfLines={1}
      text={`#${tag.name}`}
      query={query}
    />
  ));
}
