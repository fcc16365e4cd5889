import type { Note } from '@notesort/core';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TagField } from '../../components/tags/tag-field';
import { useCommands } from '../../data/use-commands';
import { Chip, ChipTarget } from '../../ui/chip';
import { Group } from '../../ui/group';
import { space } from '../../ui/tokens';

export function TagsSection({ note }: { note: Note }): ReactNode {
  const { run } = useCommands();
  return (
    <Group title="Tags">
      <NoteTags note={note} />
      <TagField
        label="Add a tag"
        action="Add"
        entersOnLeaving
        offers={(tag) => !note.tags.some(({ id }) => id === tag.id)}
        onName={(name) => run(({ tags }) => tags.add([note.id], name))}
      />
    </Group>
  );
}

function NoteTags({ note }: { note: Note }): ReactNode {
  const { run } = useCommands();
  if (note.tags.length === 0) return null;
  return (
    <View style={styles.tags}>
      {note.tags.map((tag) => (
        <ChipTarget
          key={tag.id}
          aria-label={`Remove tag ${tag.name}`}
          onPress={() => run((core) => core.tags.remove(note.id, tag.id))}
        >
          <Chip color="ink" label={`#${tag.name}`} endGlyph={X} />
        </ChipTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md + 2,
  },
});
