import { MAX_PHOTOS, type Note, type Photo, type Size } from '@notesort/core';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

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
const LEAST_TILE = 96;
const LARGEST_TILE = 320;

/** A photo on its own keeps its shape. Several are squares that share the width. */
function tileSize(measure: number, count: number, first: Photo | undefined): Size {
  const room = measure - 2 * INSET;
  if (count === 1 && first) {
    const scale = Math.min(1, room / first.width, LARGEST_TILE / first.height);
    const side = (length: number): number => Math.max(LEAST_TILE, Math.floor(length * scale));
    const fillsWidth = room - side(first.width) < LEAST_TILE * 1.5;
    return { width: fillsWidth ? room : side(first.width), height: side(first.height) };
  }
  const fitting = Math.min(5, Math.floor((room + GAP) / (LEAST_TILE + GAP)));
  const columns = Math.max(Math.ceil(room / LARGEST_TILE), Math.min(count, fitting));
  const side = Math.floor((room - GAP * (columns - 1)) / columns);
  return { width: side, height: side };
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
          <View style={styles.tiles}>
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
      <FieldError message={intake.problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, padding: GAP, marginTop: 1 },
  count: { paddingRight: space.xs },
});
