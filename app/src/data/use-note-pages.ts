import type { Core, Note, NotePage } from '@notesort/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useCore } from './core-provider';
import { keepUnchanged, withNewest, type Cursor, type LoadedPages } from './loaded-pages';
import { problemMessage } from './problem-message';

export interface NotePages {
  /** Undefined until the first page is read. While a new key loads, the old notes stay. */
  notes: readonly Note[] | undefined;
  /** The notes belong to an earlier key. */
  stale: boolean;
  hasMore: boolean;
  problem: string | undefined;
  loadMore: () => void;
}

/** A live list of notes, read a page at a time. It rests while its screen is covered. */
export function useNotePages(
  key: QueryKey,
  read: (core: Core, after: Cursor) => Promise<NotePage>,
): NotePages {
  const core = useCore();
  const { data, error, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => read(core, pageParam),
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    structuralSharing: (old, fresh) =>
      keepUnchanged(old as LoadedPages | undefined, fresh as LoadedPages),
    enabled: useIsFocused(),
    // Coming back to a list starts from one fresh page, not from many stale ones.
    gcTime: 0,
  });
  const notes = useMemo(() => data?.pages.flatMap((page) => page.notes), [data]);
  const pagesBefore = data?.pages.length;

  async function loadMore(): Promise<void> {
    if (!hasNextPage) return;
    // Asking for a page would cancel a refresh, and leave the earlier pages stale. So it joins
    // whatever is being read, and asks again if that was a refresh.
    const joined = await fetchNextPage({ cancelRefetch: false });
    const pagesNow = joined.data?.pages.length;
    if (pagesNow === pagesBefore && !joined.isError) await fetchNextPage({ cancelRefetch: false });
  }

  return {
    notes,
    stale: isPlaceholderData,
    hasMore: hasNextPage,
    problem: error ? problemMessage(error) : undefined,
    loadMore: () => void loadMore(),
  };
}

/** Puts a note that has just been saved into a list, which would have it only after its next read. */
export function useShowAsNewest(): (key: QueryKey, note: Note) => void {
  const client = useQueryClient();
  return (key, note) =>
    void client.setQueryData<LoadedPages>(key, (loaded) => loaded && withNewest(loaded, note));
}
