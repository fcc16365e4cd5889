import type { Tag } from '@notesort/core';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLive } from '../../data/use-live';
import { Chip } from '../../ui/chip';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useLatest } from '../../ui/use-latest';

interface Props {
  typed: string;
  /** Which of the matching tags to offer. */
  offers: (tag: Tag) => boolean;
  onPick: (name: string) => void;
}

/** The user's own tags that match what is being typed, one tap each. */
export function TagSuggestions({ typed, offers, onPick }: Props): ReactNode {
  const found = useLive(['tag-suggestions', typed], ({ tags }) => tags.suggest(typed), {
    fresh: true,
  });
  const offered = (useLatest(found) ?? []).filter(offers);
  if (offered.length === 0) return null;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        <View role="group" aria-label="Suggested tags" style={styles.row}>
          {offered.map(({ id, name }) => (
            <Touchable
              key={id}
              aria-label={`Use tag ${name}`}
              onPress={() => onPick(name)}
              style={styles.target}
            >
              <Chip look="outline" color="accent" label={`#${name}`} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  target: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.chip },
});
