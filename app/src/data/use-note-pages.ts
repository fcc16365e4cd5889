import type { Core, Note, NotePage } from '@notesort/core';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCore } from './core-provider';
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

type Cursor = NotePage['next'];

/** A live list of notes, read a page at a time. */
export function useNotePages(
  key: QueryKey,
  read: (core: Core, after: Cursor) => Promise<NotePage>,
): NotePages {
  const core = useCore();
  const { data, error, isPlaceholderData, isRefetching, hasNextPage, refetch, fetchNextPage } =
    useInfiniteQuery({
      queryKey: key,
      queryFn: ({ pageParam }) => read(core, pageParam),
      initialPageParam: null as Cursor,
      getNextPageParam: (page) => page.next,
      placeholderData: keepPreviousData,
      // Coming back to a list starts from one fresh page, not from many stale ones.
      gcTime: 0,
    });
  const notes = useMemo(() => data?.pages.flatMap((page) => page.notes), [data]);

  async function loadMore(): Promise<void> {
    if (!hasNextPage) return;
    // Asking for a page would cancel a refresh, and leave the earlier pages stale.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    notes,
    stale: isPlaceholderData,
    hasMore: hasNextPage,
    problem: error ? problemMessage(error) : undefined,
    loadMore: () => void loadMore(),
  };
}
