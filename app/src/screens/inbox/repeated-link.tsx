import { linkOf, type Note } from '@notesort/core';
import type { ReactNode } from 'react';

import { AlreadySaved } from '../../components/links/already-saved';
import { useCommands } from '../../data/use-commands';
import { openNote } from '../../ui/navigation';
import { useOverlays } from '../../ui/overlays';

/** Says, while it is being written, that a link was saved before. Saving it again is allowed. */
export function RepeatedLink({ text }: { text: string }): ReactNode {
  const url = linkOf(text);
  return url !== null && <AlreadySaved url={url} />;
}

/** Says the same after the save, for someone who pasted and saved in one breath. */
export function useRepeatedLinkToast(): (saved: Note) => void {
  const { run } = useCommands();
  const { showToast } = useOverlays();
  return ({ id, url }) =>
    run(async ({ links }) => {
      const first = url === null ? null : await links.firstSavedWith(url);
      if (!first || first.id === id) return;
      const action = { label: 'Show', onPress: () => openNote(first.id) };
      showToast({ message: 'Saved. You had saved this link before.', action });
    });
}
