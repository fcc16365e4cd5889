import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { picker } from '../../adapters/photos/picker';
import { PhotoTiles, tileCount } from '../../components/photos/photo-tiles';
import { usePhotoChooser } from '../../components/photos/use-photo-chooser';
import { usePhotoIntake, type PhotoIntake } from '../../components/photos/use-photo-intake';
import { useCommands } from '../../data/use-commands';
import { useLive } from '../../data/use-live';
import { IconButton } from '../../ui/button';
import { space } from '../../ui/tokens';

const TILE = { width: 80, height: 80 };

/** The photos that wait in the capture field. */
export function useDraftPhotos(): PhotoIntake {
  const waiting = useLive(['draft-photos'], (core) => core.photos.list('draft'));
  const intake = usePhotoIntake('draft', waiting ?? []);
  const { run } = useCommands();
  const recover = useEffectEvent(() => run(() => picker.recover().then(intake.add)));
  useEffect(() => recover(), []);
  return intake;
}

export function AddPhotoButton({ intake }: { intake: PhotoIntake }): ReactNode {
  const choose = usePhotoChooser(intake);
  return <IconButton label="Add photo" glyph={ImagePlus} onPress={choose} style={styles.add} />;
}

export function DraftPhotos({ intake }: { intake: PhotoIntake }): ReactNode {
  if (tileCount(intake) === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <View style={styles.strip}>
        <PhotoTiles intake={intake} tile={TILE} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  add: { marginBottom: space.xs, marginRight: -space.xs },
  strip: { flexDirection: 'row', gap: space.sm, padding: space.sm, paddingBottom: 2 },
});
