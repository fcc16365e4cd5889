import type { Note } from '@notesort/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { WrittenAt } from '../../components/written-at';
import { FieldError } from '../../ui/field-error';
import { GrowingInput } from '../../ui/growing-input';
import { radius, space } from '../../ui/tokens';
import { useLeaveGuard } from './use-leave-guard';
import { useNoteText } from './use-note-text';

export function TextSection({ note }: { note: Note }): ReactNode {
  const { text, problem, unsaved, type } = useNoteText(note);
  useLeaveGuard(unsaved ? problem : undefined);
  return (
    <View>
      <View style={styles.slip}>
        <GrowingInput
          label="Note text"
          variant="reading"
          placeholder="Write something"
          scrollEnabled={false}
          value={text}
          onChangeText={type}
          style={styles.input}
        />
        <View style={styles.footer}>
          <WrittenAt note={note} full />
        </View>
      </View>
      <FieldError message={problem} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  slip: {
    borderRadius: radius.slip,
    borderWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.slip,
    _web: { '_focus-within': { borderColor: theme.colors.ink } },
  },
  input: {
    minHeight: 116,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.md },
}));
