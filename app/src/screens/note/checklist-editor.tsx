import { blocksOf, withLabel, withoutItem, type ChecklistItem } from '@notesort/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { feel } from '../../adapters/haptics/haptics';
import { ItemBox } from '../../components/checklist/item-box';
import { IconButton } from '../../ui/button';
import { GrowingInput } from '../../ui/growing-input';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { besideFirstLine, radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { NoteText } from './use-note-text';

interface Props extends Pick<NoteText, 'text' | 'type' | 'toggle'> {
  /** The words around the items are edited as plain text. */
  onEditText: () => void;
}

/** A note's items, to tick, reword, add and remove. Each change rewrites a line of the text. */
export function ChecklistEditor({ text, type, toggle, onEditText }: Props): ReactNode {
  const blocks = blocksOf(text);
  const last = blocks.filter((block) => block.kind === 'item').pop();
  // An object, so that asking for the same line twice moves the focus twice.
  const [focus, setFocus] = useState<{ line: number }>();

  function addAfter({ line, label }: ChecklistItem): void {
    if (label !== '') type(withLabel(text, line, `${label}\n`));
    setFocus({ line: label === '' ? line : line + 1 });
  }

  function remove({ line }: ChecklistItem): void {
    type(withoutItem(text, line));
    setFocus(undefined);
  }

  return (
    <View style={styles.blocks}>
      {blocks.map((block) =>
        block.kind === 'prose' ? (
          <Touchable
            key={`prose ${block.line}`}
            accessibilityHint="Edits the note as text"
            onPress={onEditText}
            style={styles.prose}
          >
            <Text variant="reading">{block.text.trim()}</Text>
          </Touchable>
        ) : (
          <View key={block.line}>
            <ItemRow
              item={block}
              focus={focus?.line === block.line ? focus : undefined}
              onToggle={() => toggle(block)}
              onLabel={(label) => type(withLabel(text, block.line, label))}
              onReturn={() => addAfter(block)}
              onRemove={() => remove(block)}
            />
            {block === last && (
              <Touchable onPress={() => addAfter(block)} style={styles.row}>
                <View style={styles.box}>
                  <Icon glyph={Plus} color="accent" />
                </View>
                <Text color="accent" style={styles.add}>
                  Add item
                </Text>
              </Touchable>
            )}
          </View>
        ),
      )}
    </View>
  );
}

interface ItemRowProps {
  item: ChecklistItem;
  focus: object | undefined;
  onToggle: () => void;
  onLabel: (label: string) => void;
  onReturn: () => void;
  onRemove: () => void;
}

function ItemRow({ item, focus, onToggle, onLabel, onReturn, onRemove }: ItemRowProps): ReactNode {
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (focus) input.current?.focus();
  }, [focus]);
  const name = item.label.trim() || 'empty item';

  /** Return on an empty item ends the list. Its row may go on to show the next item. */
  function endList(): void {
    input.current?.blur();
    onRemove();
  }

  return (
    <View style={[styles.row, item.indented && styles.indented]}>
      <Touchable
        role="checkbox"
        aria-checked={item.checked}
        aria-label={name}
        onPress={() => {
          feel('tick');
          onToggle();
        }}
        style={styles.box}
      >
        <ItemBox checked={item.checked} size={22} />
      </Touchable>
      <View style={styles.label}>
        <GrowingInput
          ref={input}
          label="Item"
          placeholder="Item"
          scrollEnabled={false}
          value={item.label}
          onChangeText={onLabel}
          onSubmit={item.label === '' ? endList : onReturn}
          style={[styles.input, item.checked && styles.ticked]}
        />
      </View>
      <IconButton label={`Remove ${name}`} glyph={X} onPress={onRemove} style={styles.box} />
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  blocks: { paddingTop: space.sm, paddingHorizontal: space.xs },
  prose: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.chip },
  row: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: radius.chip },
  indented: { paddingLeft: space.xl },
  box: {
    width: size.touch + 2,
    ...besideFirstLine(rt.fontScale),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.slip,
  },
  label: { flex: 1 },
  input: { paddingTop: 10, paddingBottom: 11 },
  ticked: { color: theme.colors.pencil, textDecorationLine: 'line-through' },
  add: { paddingTop: 10 },
}));
