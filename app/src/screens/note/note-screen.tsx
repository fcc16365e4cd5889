import type { Note } from '@notesort/core';
import { useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';

import { DateSuggestion } from '../../components/dates/date-suggestion';
import { useLive } from '../../data/use-live';
import { EmptyState } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { ScrollColumn, StackScreen } from '../../ui/screen';
import { CategoryRow } from './category-row';
import { DeleteButton } from './delete-button';
import { DoneRow } from './done-row';
import { DueSection } from './due/due-section';
import { WithLink } from './link/with-link';
import { PhotosSection } from './photos-section';
import { PriorityRow } from './priority-row';
import { ShelveButtons } from './shelve-buttons';
import { TagsSection } from './tags-section';
import { TextSection } from './text-section';

export function NoteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The editor starts from this text, so it must never be a copy kept from an earlier visit.
  const found = useLive(['note', id], (core) => core.notes.get(id), { fresh: true });
  const note = found?.deletedAt ? null : found;
  return (
    <StackScreen
      title="Note"
      actions={
        note && (
          <>
            <ShelveButtons note={note} />
            <DeleteButton note={note} />
          </>
        )
      }
    >
      {note && <Sections key={note.id} note={note} />}
      {note === null && (
        <EmptyState
          glyph={FileQuestionMark}
          title="This note is not here"
          message="It was deleted, or it is on another device."
        />
      )}
    </StackScreen>
  );
}

/** Each section takes the note, and renders nothing where it does not apply. */
function Sections({ note }: { note: Note }): ReactNode {
  return (
    <ScrollColumn>
      <WithLink note={note}>
        <TextSection note={note} />
      </WithLink>
      <PhotosSection note={note} />
      <Group>
        <CategoryRow note={note} />
        <DoneRow note={note} />
        <PriorityRow note={note} />
      </Group>
      <DateSuggestion note={note} />
      <DueSection note={note} />
      <TagsSection note={note} />
    </ScrollColumn>
  );
}
