import type { ReactNode } from 'react';

import { categoryWord } from '../../components/category-chip';
import { useLive } from '../../data/use-live';
import { Announcement } from '../../ui/announcement';

/** Says that the note was saved and where it went, which the new card shows to the eye. */
export function SavedAnnouncement({ id }: { id: string | undefined }): ReactNode {
  const note = useLive(['saved', id], async ({ notes }) => (id ? notes.get(id) : null));
  const word = note && categoryWord(note);
  return <Announcement message={word && word !== 'sorting' ? `Saved as ${word}` : undefined} />;
}
