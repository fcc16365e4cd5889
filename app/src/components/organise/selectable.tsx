import { taskTitle, type Note } from '@notesort/core';
import { useCallback, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { feel } from '../../adapters/haptics/haptics';
import { HoldContext } from '../../ui/hold';
import { cover, radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ItemBox } from '../checklist/item-box';
import { useListSelection } from './use-selection';

const MARK_SIZE = 22;

/** A card's corner while notes are being chosen, so that the mark hides none of its words. */
export const ROOM_FOR_MARK = <View style={{ width: MARK_SIZE }} />;

/** A long press selects the card within. While notes are being chosen, a checkbox covers it. */
export function Selectable({ note, children }: { note: Note; children: ReactNode }): ReactNode {
  const { ids, cardPrefix, toggle } = useListSelection();
  const chosen = ids?.has(note.id) ?? false;
  const held = useRef(false);
  const hold = useCallback(() => {
    held.current = true;
    feel('lift');
    toggle(note.id);
  }, [toggle, note.id]);

  return (
    <View
      id={cardPrefix + note.id}
      onTouchStart={() => (held.current = false)}
      // A browser would click the checkbox that has appeared under the lifting finger.
      onTouchEnd={(event) => held.current && event.cancelable && event.preventDefault()}
    >
      <View
        importantForAccessibility={ids ? 'no-hide-descendants' : 'auto'}
        accessibilityElementsHidden={ids !== null}
        // The same for a browser, under a name that React Native's types lack.
        {...{ inert: ids !== null }}
      >
        <HoldContext value={hold}>{children}</HoldContext>
      </View>
      {ids && (
        <Touchable
          role="checkbox"
          aria-checked={chosen}
          aria-label={`Select ${taskTitle(note)}`}
          onPress={() => {
            feel('tick');
            toggle(note.id);
          }}
          style={[styles.cover, chosen && styles.chosen]}
        >
          <ItemBox checked={chosen} size={MARK_SIZE} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cover: {
    ...cover,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.md,
    borderRadius: radius.slip,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: theme.colors.accent },
}));
