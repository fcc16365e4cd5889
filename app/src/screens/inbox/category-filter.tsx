import { CATEGORIES, type Category } from '@notesort/core';
import type { ReactNode } from 'react';

import { CATEGORY_LOOKS } from '../../components/category-look';
import { useLive } from '../../data/use-live';
import { FilterChip, FilterChips } from '../../ui/filter-chips';

interface Props {
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryFilter({ value, onChange }: Props): ReactNode {
  const counts = useLive(['counts'], (core) => core.notes.counts());
  if (!counts || (counts.all === 0 && !value)) return null;
  return (
    <FilterChips label="Show" atStart={!value}>
      <FilterChip
        label="All"
        count={counts.all}
        selected={!value}
        onPress={() => onChange(undefined)}
      />
      {CATEGORIES.map((category) => (
        <FilterChip
          key={category}
          label={CATEGORY_LOOKS[category].name}
          glyph={CATEGORY_LOOKS[category].glyph}
          color={CATEGORY_LOOKS[category].color}
          count={counts[category]}
          selected={value === category}
          onPress={() => onChange(value === category ? undefined : category)}
        />
      ))}
    </FilterChips>
  );
}
