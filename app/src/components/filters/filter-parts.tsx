import { CATEGORIES, type NoteCounts } from '@notesort/core';
import type { ReactNode } from 'react';

import { ChipChoice, FilterChip } from '../../ui/filter-chips';
import { CATEGORY_LOOKS } from '../category-look';
import { CONTENT_LOOKS, type FilterProps } from './list-filter';

export function CategoryChips(props: FilterProps & { counts?: NoteCounts }): ReactNode {
  const { filter, onChange, counts } = props;
  return (
    <ChipChoice label="Category">
      <FilterChip
        label="All"
        count={counts?.all}
        selected={!filter.category}
        onPress={() => onChange({ category: undefined })}
      />
      {CATEGORIES.map((category) => {
        const { name, glyph, color } = CATEGORY_LOOKS[category];
        const selected = filter.category === category;
        return (
          <FilterChip
            key={category}
            label={name}
            glyph={glyph}
            color={color}
            count={counts?.[category]}
            selected={selected}
            onPress={() => onChange({ category: selected ? undefined : category })}
          />
        );
      })}
    </ChipChoice>
  );
}

/** Links and Photos. A second tap lets go of the filter. */
export function ContentChips({ filter, onChange }: FilterProps): ReactNode {
  return (['link', 'photo'] as const).map((has) => (
    <FilterChip
      key={has}
      role="checkbox"
      {...CONTENT_LOOKS[has]}
      selected={filter.has === has}
      onPress={() => onChange({ has: filter.has === has ? undefined : has })}
    />
  ));
}

export function TagFilterChip({ filter: { tag }, onChange }: FilterProps): ReactNode {
  if (!tag) return null;
  const remove = (): void => onChange({ tag: undefined });
  return <FilterChip selected role="button" label={`#${tag.name}`} onPress={remove} />;
}
