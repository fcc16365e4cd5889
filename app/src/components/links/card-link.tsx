import type { Note } from '@notesort/core';
import type { ReactNode } from 'react';

import { CardOpener } from '../card-opener';
import { LinkSummary } from './link-summary';

interface Props {
  note: Note;
  query?: string;
  compact: boolean;
  onOpen: () => void;
}

/** Takes the place of the words on the card of a note that is only a link. */
export function CardLink({ note, query, compact, onOpen }: Props): ReactNode {
  return (
    <CardOpener note={note} onPress={onOpen}>
      <LinkSummary note={note} query={query} shape={compact ? 'tile' : 'row'} />
    </CardOpener>
  );
}
