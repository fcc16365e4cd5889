import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import { useLive } from '../../data/use-live';
import { EmptyState } from '../../ui/empty-state';
import { FilterChip } from '../../ui/filter-chips';

/** The chip for notes with a link, whatever their category. It appears with the first of them. */
export function LinksFilter(props: { selected: boolean; onPress: () => void }): ReactNode {
  const count = useLive(['link-count'], (core) => core.links.count());
  if (!count && !props.selected) return null;
  return <FilterChip label="Links" glyph={Link} count={count} {...props} />;
}

export function NoLinks(): ReactNode {
  return (
    <EmptyState
      glyph={Link}
      title="No links"
      message="Paste an address above, and it is kept with its headline and picture."
    />
  );
}
