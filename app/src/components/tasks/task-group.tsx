import type { LocalDate } from '@notesort/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import type { NotePages } from '../../data/use-note-pages';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Group } from '../../ui/group';
import { TaskRow } from './task-row';

type ShownPages = Pick<NotePages, 'notes'> & Partial<NotePages>;

interface Props {
  title?: string;
  pages: ShownPages;
  day: LocalDate;
}

/** Tasks on one slip. Without any it renders nothing. */
export function TaskGroup({ title, pages, day }: Props): ReactNode {
  if (!pages.notes?.length && !pages.problem) return null;
  return (
    <Group title={title}>
      {pages.notes?.map((note) => (
        <TaskRow key={note.id} note={note} day={day} />
      ))}
      <ShowMore pages={pages} />
    </Group>
  );
}

/** The end of a list that may go on. */
export function ShowMore({ pages }: { pages: ShownPages }): ReactNode {
  return (
    <>
      {pages.problem && <FieldError message={pages.problem} />}
      {pages.hasMore && (
        <Button kind="plain" glyph={ChevronDown} label="Show more" onPress={pages.loadMore} />
      )}
    </>
  );
}
