import type { Photo, Size } from '@notesort/core';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../../ui/icon';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';
import { StoredImage } from '../stored-image';
import { PhotoThumbnail } from './photo-thumbnail';
import { PhotoViewer } from './photo-viewer';
import type { PhotoIntake } from './use-photo-intake';

/** A larger tile than this would show that a thumbnail is small. */
const LARGEST_THUMBNAIL = 160;

/** How many tiles `PhotoTiles` draws. */
export function tileCount({ photos, arriving, hovering, room }: PhotoIntake): number {
  return photos.length + arriving + (hovering && room > 0 ? 1 : 0);
}

/** A tile for each photo, for each that is arriving, and for a drop. The parent lays them out. */
export function PhotoTiles({ intake, tile }: { intake: PhotoIntake; tile: Size }): ReactNode {
  const { photos, arriving } = intake;
  const { pencil } = useColors();
  const [opened, setOpened] = useState<number>();
  return (
    <>
      {photos.map((photo, index) => (
        <Tile
          key={photo.id}
          photo={photo}
          name={`photo ${index + 1} of ${photos.length}`}
          tile={tile}
          onOpen={() => {
            Keyboard.dismiss();
            setOpened(index);
          }}
          onRemove={() => intake.remove(photo)}
        />
      ))}
      {Array.from({ length: arriving }, (_, index) => (
        <View key={index} style={[styles.empty, styles.arriving, tile]}>
          <ActivityIndicator aria-label="Adding a photo" color={pencil} />
        </View>
      ))}
      {tileCount(intake) > photos.length + arriving && (
        <View testID="drop-target" style={[styles.empty, styles.target, tile]}>
          <Icon glyph={ImagePlus} color="accent" size={24} />
        </View>
      )}
      {opened !== undefined && (
        <PhotoViewer
          photos={photos}
          first={opened}
          onRemove={intake.remove}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

interface TileProps {
  photo: Photo;
  name: string;
  tile: Size;
  onOpen: () => void;
  onRemove: () => void;
}

function Tile({ photo, name, tile, onOpen, onRemove }: TileProps): ReactNode {
  const frame = [styles.frame, tile];
  return (
    <View>
      <Touchable aria-label={`Open ${name}`} onPress={onOpen} style={styles.open}>
        {Math.max(tile.width, tile.height) > LARGEST_THUMBNAIL ? (
          <StoredImage path={photo.localPath} style={frame} />
        ) : (
          <PhotoThumbnail photo={photo} style={frame} />
        )}
      </Touchable>
      <Touchable aria-label={`Remove ${name}`} onPress={onRemove} style={styles.remove}>
        <View style={styles.cross}>
          <Icon glyph={X} size={14} color="ink" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The picture would cover a focus ring drawn inside it.
  open: { borderRadius: radius.chip, _web: { '_focus-visible': { outlineOffset: 1 } } },
  frame: { borderRadius: radius.chip, borderWidth: 1, borderColor: theme.colors.rule },
  empty: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.chip },
  arriving: { backgroundColor: theme.colors.pressed },
  target: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.colors.accent,
    backgroundColor: theme.washes.accent,
  },
  remove: {
    position: 'absolute',
    top: -space.sm,
    right: -space.sm,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.touch,
  },
  cross: {
    padding: 2,
    borderRadius: size.touch,
    borderWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.slip,
  },
}));
