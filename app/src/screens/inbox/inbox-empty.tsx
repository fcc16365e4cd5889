import { CATEGORY_MEANINGS, type Category } from '@notesort/core';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CATEGORY_LOOKS } from '../../components/category-look';
import { CONTENT_LOOKS, SHELF_LOOKS } from '../../components/filters/list-filter';
import type { ListFiltering } from '../../components/filters/use-list-filter';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

const INVITATION = 'Write anything — it sorts itself.';

const EXAMPLES: readonly { text: string; category: Category }[] = [
  { text: 'dentist tue 3pm', category: 'task' },
  { text: 'an app for dog walkers', category: 'idea' },
  { text: 'tyres 33 front 31 rear', category: 'reference' },
  { text: 'see the northern lights', category: 'someday' },
];

const EMPTY_SHELVES = {
  done: { title: 'Nothing done yet', message: 'Tasks that you tick move here.' },
  archived: {
    title: 'Nothing archived',
    message: 'Swipe a card to the right, or select it, to put it away. Search still finds it.',
  },
} as const;

interface Props {
  filtering: ListFiltering;
  untouched: boolean;
}

export function InboxEmpty({ filtering, untouched }: Props): ReactNode {
  const { shelf = 'inbox', category, has, tag } = filtering.filter;
  if (has || tag || (category && shelf !== 'inbox')) {
    return (
      <EmptyState
        glyph={has ? CONTENT_LOOKS[has].glyph : ListFilter}
        title={`No ${has ? CONTENT_LOOKS[has].label.toLowerCase() : 'notes'} here`}
        message={`Nothing in ${SHELF_LOOKS[shelf].label} passes these filters.`}
      >
        <Button label="Clear filters" onPress={filtering.reset} />
      </EmptyState>
    );
  }
  if (shelf !== 'inbox') {
    return <EmptyState glyph={SHELF_LOOKS[shelf].glyph} {...EMPTY_SHELVES[shelf]} />;
  }
  if (category) {
    const { name, glyph, color } = CATEGORY_LOOKS[category];
    return (
      <EmptyState
        glyph={glyph}
        color={color}
        title={`Nothing under ${name}`}
        message={`${CATEGORY_MEANINGS[category]}. Notes like that are filed here.`}
      />
    );
  }
  if (!untouched) {
    return (
      <EmptyState
        glyph={SHELF_LOOKS.inbox.glyph}
        title={INVITATION}
        message="All clear. Done and archived notes are under Filters, and in Search."
      />
    );
  }
  return (
    <EmptyState
      title={INVITATION}
      message="Each note is saved at once, then filed by a model on this device."
    >
      {EXAMPLES.map((example) => (
        <Example key={example.text} {...example} />
      ))}
    </EmptyState>
  );
}

function Example({ text, category }: (typeof EXAMPLES)[number]): ReactNode {
  const { glyph, color } = CATEGORY_LOOKS[category];
  return (
    <View style={styles.example}>
      <Text variant="secondary" color="pencil" style={styles.words}>
        {text}
      </Text>
      <View style={styles.leader} />
      <Chip glyph={glyph} color={color} label={category} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  example: {
    width: '100%',
    maxWidth: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 2,
  },
  words: { flexShrink: 1 },
  leader: { flex: 1, height: 1, backgroundColor: theme.colors.rule },
}));
