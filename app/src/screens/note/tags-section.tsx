import type { Note } from '@notesort/core';
import Hash from 'lucide-react-native/icons/hash';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useCore } from '../../data/core-provider';
import { problemMessage } from '../../data/problem-message';
import { useCommands } from '../../data/use-commands';
import { Button } from '../../ui/button';
import { Chip, ChipTarget } from '../../ui/chip';
import { FieldError } from '../../ui/field-error';
import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { Input } from '../../ui/input';
import { space } from '../../ui/tokens';

export function TagsSection({ note }: { note: Note }): ReactNode {
  return (
    <Group title="Tags">
      <NoteTags note={note} />
      <TagField note={note} />
    </Group>
  );
}

function NoteTags({ note }: { note: Note }): ReactNode {
  const { run } = useCommands();
  if (note.tags.length === 0) return null;
  return (
    <View style={[styles.line, styles.tags]}>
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

function TagField({ note }: { note: Note }): ReactNode {
  const core = useCore();
  const { run } = useCommands();
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<string>();
  const typed = name.trim() !== '';

  function add(): void {
    if (!typed) return;
    setName('');
    core.tags.add([note.id], name).catch((error: unknown) => {
      setName(name);
      setProblem(problemMessage(error));
    });
  }

  // A name that was typed but not entered is still meant.
  const addOnLeaving = useEffectEvent(() => {
    if (typed && !problem) run(({ tags }) => tags.add([note.id], name));
  });
  useEffect(() => () => addOnLeaving(), []);

  return (
    <View style={styles.line}>
      <View style={styles.field}>
        <Icon glyph={Hash} />
        <Input
          label="Add a tag"
          placeholder="Add a tag"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          blurOnSubmit={false}
          value={name}
          onChangeText={(next) => {
            setName(next);
            setProblem(undefined);
          }}
          onSubmitEditing={add}
          style={styles.input}
        />
        {typed && <Button kind="plain" label="Add" onPress={add} />}
      </View>
      <FieldError message={problem} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { paddingHorizontal: space.lg, borderTopWidth: 1, borderTopColor: theme.colors.rule },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingVertical: space.md + 2 },
  field: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  input: { flex: 1 },
}));
