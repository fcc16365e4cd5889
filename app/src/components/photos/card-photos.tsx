import { isBlank, type Note } from '@notesort/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { PhotoThumbnail } from './photo-thumbnail';

const SIDE = 72;
const MOST_SHOWN = 4;

interface Props {
  note: Note;
  /** In a narrow column the first photo stands for all. */
  compact: boolean;
  onOpen: () => void;
}

/** Small copies of a note's photos. They are the card's button where the note has no words. */
export function CardPhotos({ note: { photos, text }, compact, onOpen }: Props): ReactNode {
  if (photos.length === 0) return null;
  const shown = photos.slice(0, compact ? 1 : MOST_SHOWN);
  const hidden = photos.length - shown.length;
  return (
    <Touchable
      aria-label={photos.length === 1 ? '1 photo' : `${photos.length} photos`}
      tabIndex={isBlank(text) ? 0 : -1}
      onPress={onOpen}
      style={styles.row}
    >
      {shown.map((photo, index) => (
        // By place and not by id, so that a recycled card keeps its views.
        <View key={index} style={styles.place(compact)}>
          <PhotoThumbnail photo={photo} style={styles.frame(compact)} />
          {hidden > 0 && index === shown.length - 1 && (
            <View style={styles.more}>
              <Text variant="annotation">+{hidden}</Text>
            </View>
          )}
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    gap: space.xs + 2,
    marginVertical: 2,
    borderRadius: radius.chip,
    _web: { '_focus-visible': { outlineOffset: 2 } },
  },
  place: (compact: boolean) => ({ flexShrink: 1, width: compact ? '100%' : SIDE }),
  frame: (compact: boolean) => ({
    aspectRatio: compact ? 4 / 3 : 1,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: theme.colors.rule,
  }),
  more: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: theme.colors.slip,
  },
}));
