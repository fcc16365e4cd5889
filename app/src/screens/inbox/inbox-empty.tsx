import { CATEGORY_MEANINGS, type Category } from '@notesort/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CATEGORY_LOOKS } from '../../components/category-look';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

const EXAMPLES: readonly { text: string; category: Category }[] = [
  { text: 'dentist tue 3pm', category: 'task' },
  { text: 'an app for dog walkers', category: 'idea' },
  { text: 'tyres 33 front 31 rear', category: 'reference' },
  { text: 'see the northern lights', category: 'someday' },
];

export function InboxEmpty({ category }: { category: Category | undefined }): ReactNode {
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
  return (
    <EmptyState
      title="Write anything — it sorts itself."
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
