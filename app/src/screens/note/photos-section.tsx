import { MAX_PHOTOS, type Note, type Photo, type Size } from '@notesort/core';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { shownSize } from '../../components/photos/pager-props';
import { PhotoTiles, tileCount } from '../../components/photos/photo-tiles';
import { usePhotoChooser } from '../../components/photos/use-photo-chooser';
import { usePhotoIntake } from '../../components/photos/use-photo-intake';
import { FieldError } from '../../ui/field-error';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { usePane } from '../../ui/use-pane';

const GAP = space.sm;
/** The slip's outline and padding. */
const INSET = 1 + GAP;
const LEAST_TILE = 84;
const MOST_COLUMNS = 5;
const TALLEST = { alone: 460, inRow: 280 };

/** A photo on its own is shown whole. Several are cropped to tiles that share the width. */
function tileSize(measure: number, count: number, first: Photo | undefined): Size {
  const room = measure - 2 * INSET;
  if (count === 1 && first) {
    const { width, height } = shownSize(first, { width: room, height: TALLEST.alone });
    return { width: Math.max(LEAST_TILE, width), height: Math.max(LEAST_TILE, height) };
  }
  const fitting = Math.floor((room + GAP) / (LEAST_TILE + GAP));
  const columns = Math.min(Math.max(2, count), fitting, MOST_COLUMNS);
  const width = Math.floor((room - GAP * (columns - 1)) / columns);
  return { width, height: Math.min(width, TALLEST.inRow) };
}

export function PhotosSection({ note }: { note: Note }): ReactNode {
  const intake = usePhotoIntake({ noteId: note.id }, note.photos);
  const choose = usePhotoChooser(intake);
  const { measure } = usePane();
  const count = tileCount(intake);
  return (
    <View>
      <Group>
        {count > 0 && (
          <View style={[styles.tiles, count === 1 && note.photos.length === 1 && styles.alone]}>
            <PhotoTiles intake={intake} tile={tileSize(measure, count, note.photos[0])} />
          </View>
        )}
        <Row label="Add photo" glyph={ImagePlus} onPress={choose}>
          {note.photos.length > 0 && (
            <Text variant="annotation" color="pencil" style={styles.count}>
              {note.photos.length} of {MAX_PHOTOS}
            </Text>
          )}
        </Row>
      </Group>
      <View style={styles.problem}>
        <FieldError message={intake.problem} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, padding: GAP, marginTop: 1 },
  alone: { justifyContent: 'center' },
  problem: { paddingHorizontal: space.lg },
  count: { paddingRight: space.xs },
});
