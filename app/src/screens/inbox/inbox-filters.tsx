import type { NoteCounts } from '@notesort/core';
import type { ReactNode } from 'react';

import { CategoryChips, TagFilterChip } from '../../components/filters/filter-parts';
import {
  CONTENT_LOOKS,
  filterKey,
  SHELF_LOOKS,
  type FilterProps,
} from '../../components/filters/list-filter';
import { ChipRow } from '../../ui/chip-row';
import { FilterChip, MoreFiltersChip } from '../../ui/filter-chips';
import { useOverlays } from '../../ui/overlays';
import { FilterSheet } from './filter-sheet';

interface Props extends FilterProps {
  counts: NoteCounts | undefined;
  /** In place of the categories, which a board has as its columns. */
  children?: ReactNode;
}

/** One row: the way to more filters, those in force, then the categories. */
export function InboxFilters({ counts, children, ...props }: Props): ReactNode {
  const { openSheet } = useOverlays();
  const { filter, onChange } = props;
  const { shelf = 'inbox', has, category } = filter;
  const narrowed = shelf !== 'inbox' || has || filter.tag;
  return (
    <ChipRow
      rewindOn={narrowed || !category ? filterKey({ ...filter, category: undefined }) : undefined}
    >
      <MoreFiltersChip onPress={() => openSheet('Filters', <FilterSheet {...props} />)} />
      {shelf !== 'inbox' && (
        <FilterChip
          selected
          role="button"
          {...SHELF_LOOKS[shelf]}
          onPress={() => onChange({ shelf: 'inbox' })}
        />
      )}
      {has && (
        <FilterChip
          selected
          role="button"
          {...CONTENT_LOOKS[has]}
          onPress={() => onChange({ has: undefined })}
        />
      )}
      <TagFilterChip {...props} />
      {children ?? <CategoryChips {...props} counts={counts} />}
    </ChipRow>
  );
}
