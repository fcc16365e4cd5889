import type { Tag } from '@notesort/core';
import { useCallback, useState } from 'react';

import { useLive } from '../../data/use-live';
import type { FilterProps, ListFilter } from './list-filter';

export interface ListFiltering extends FilterProps {
  onTag: (tag: Tag) => void;
  reset: () => void;
}

/** A list's filter. Its tag follows a rename, and lapses while no note carries it. */
export function useListFilter(initial: ListFilter): ListFiltering {
  const [chosen, setChosen] = useState(initial);
  const tagId = chosen.tag?.id;
  const current = useLive(
    ['filter-tag', tagId],
    async ({ tags }) =>
      tagId ? ((await tags.list()).find(({ id }) => id === tagId) ?? null) : null,
    { fresh: true },
  );
  return {
    filter: { ...chosen, tag: current === undefined ? chosen.tag : (current ?? undefined) },
    onChange: (change) => setChosen((before) => ({ ...before, ...change })),
    onTag: useCallback((tag) => setChosen((before) => ({ ...before, tag })), []),
    reset: () => setChosen(initial),
  };
}
